import { cancel, permissionState, requestPermission, schedule } from "../device/reminders";
import { HOUR_MS } from "../utils/calendar";
import { appState } from "./appStore";
import { commit, trySetFlags } from "./records";

// Android's prompt sends the app to the back, and its return must not start a second one.
let openRequest = null;

async function checkPermission() {
  let permission = await permissionState();
  if (permission === "undetermined") {
    openRequest ??= requestPermission().finally(() => (openRequest = null));
    permission = await openRequest;
  }
  if (permission === "denied") {
    await commit((tx) => tx.put("settings", { ...appState().settings, reminderHours: null }));
  }
  await trySetFlags({ reminderRefused: permission === "denied" });
}

/** Makes the reminder match the clock and the setting. A refused permission turns the setting off. */
export async function syncReminder() {
  if (appState().settings?.reminderHours) await checkPermission();
  const { clock, settings } = appState();
  if (!clock) return;
  if (settings.reminderHours && clock.stoppedAt === null) {
    await schedule(clock.shiftId, clock.shift.start + settings.reminderHours * HOUR_MS);
  } else {
    await cancel(clock.shiftId);
  }
}
