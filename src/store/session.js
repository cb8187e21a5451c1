import { sweepCachedFiles } from "../device/cachedFiles";
import { keepStorage } from "../device/keepStorage";
import { deviceRegion } from "../device/region";
import { claimRecords } from "../device/singleInstance";
import { openRepository } from "../storage/sql/database";
import { readFlags } from "../storage/flags";
import { setRegion } from "../utils/locale";
import { NewerFormatError } from "../storage/sql/migrate";
import { appState, useAppStore } from "./appStore";
import { settleImages } from "./images";
import { forgetUnseen, invalidateWritten, withReadsLogged } from "./queries/queryCache";
import { withRowsCached } from "./queries/rowCache";
import { commit, reloadRecords, setFlags } from "./records";
import { syncReminder } from "./reminder";

const OTHER_TAB = {
  title: "Open in another tab",
  message: "Only one tab can use your records at a time. Close the other one, then try again.",
};

const NEWER_FORMAT = {
  title: "Update the app",
  message:
    "Your records were saved by a newer version of the app. They are untouched, and will open after an update.",
};

const wontOpen = (error) => ({
  title: "Your records won't open",
  message: `Nothing has been changed or deleted. Free some storage or restart the device, then try again. (${error.message})`,
});

async function open() {
  useAppStore.setState({ failure: null });
  try {
    if (!(await claimRecords())) return useAppStore.setState({ failure: OTHER_TAB });
    const [opened, flags] = await Promise.all([openRepository(), readFlags(), setRegion(deviceRegion())]);
    useAppStore.setState({ repository: withReadsLogged(withRowsCached(opened)), flags });
    await reloadRecords();
  } catch (error) {
    useAppStore.setState({ failure: error instanceof NewerFormatError ? NEWER_FORMAT : wontOpen(error) });
  }
}

let opening = null;

export const openApp = () => (opening ??= open().finally(() => (opening = null)));

/** What can wait until the first screen is up. Whatever fails is tried again at the next launch. */
export const tidyUp = () => Promise.allSettled([settleImages(), sweepCachedFiles(Date.now()), keepStorage()]);

/** The settings are saved now, so that a later change of the phone's region cannot reprice anything. */
export async function acceptDisclaimer() {
  await commit((tx) => tx.put("settings", appState().settings));
  await setFlags({ disclaimerAcceptedAt: Date.now() });
}

export function tick() {
  const { clock } = appState();
  useAppStore.setState({ now: Date.now() });
  forgetUnseen();
  // A running shift has grown.
  if (clock) invalidateWritten({ shifts: [{ after: clock.shift }] });
}

/** The date, and the permission to remind, may have changed while the app was away. */
export async function resume() {
  tick();
  await syncReminder();
}
