import { replaceEqualDeep } from "@tanstack/react-query";

import { deviceRegion } from "../device/region";
import { SETTINGS } from "../records/settings";
import { hasErrors } from "../records/validation";
import { writeFlags } from "../storage/flags";
import { dropSeconds } from "../utils/calendar";
import { isCurrency } from "../utils/money";
import { appState, useAppStore } from "./appStore";
import { invalidateAll, invalidateWritten } from "./queries/queryCache";

/** A refused record. `fields` has a message for each field at fault. */
export class InputError extends Error {
  constructor(fields) {
    super(Object.values(fields)[0]);
    this.fields = fields;
  }
}

export function assertValid(errors) {
  if (hasErrors(errors)) throw new InputError(errors);
}

export const repository = () => appState().repository;

function regionSettings() {
  const { currency, weekStart } = deviceRegion();
  return SETTINGS.blank({ currency: isCurrency(currency) ? currency : "USD", weekStart });
}

async function readClock(reader) {
  const clock = await reader.get("clock", "clock");
  return clock && { ...clock, shift: await reader.get("shifts", clock.shiftId) };
}

/** The tables that the store holds whole. */
const HELD = {
  settings: async (reader) => (await reader.get("settings", "settings")) ?? regionSettings(),
  jobs: (reader) => reader.list("jobs", { orderBy: "createdAt" }),
  rules: (reader) => reader.list("rules", { orderBy: "order" }),
  clock: readClock,
};

async function readHeld(reader, names) {
  const held = {};
  for (const name of names) held[name] = await HELD[name](reader);
  return held;
}

/** What has not changed keeps its identity, so its screens do not redraw. Returns the names of what has. */
function publish(held) {
  const state = appState();
  const changed = Object.entries(held)
    .map(([name, value]) => [name, replaceEqualDeep(state[name], value)])
    .filter(([name, value]) => value !== state[name]);
  // Screens go by the minute, and a new `now` has every preview worked out again.
  if (changed.length > 0 || dropSeconds(Date.now()) !== dropSeconds(state.now))
    useAppStore.setState({ ...Object.fromEntries(changed), now: Date.now() });
  return changed.map(([name]) => name);
}

export async function reloadRecords() {
  publish(await readHeld(repository(), Object.keys(HELD)));
  invalidateAll();
}

/** Runs one user action's writes as one transaction, then shows the result everywhere. */
export async function commit(write) {
  const { held, written } = await repository().transaction(async (tx, written) => {
    await write(tx);
    const mayDiffer = (name) =>
      name in written || (name === "clock" && "shifts" in written && appState().clock);
    return { held: await readHeld(tx, Object.keys(HELD).filter(mayDiffer)), written };
  });
  if (publish(held).some((name) => name !== "rules")) invalidateAll();
  else invalidateWritten(written);
  const { lastBackupAt, unsavedSince } = appState().flags;
  if (lastBackupAt !== null && unsavedSince === null) trySetFlags({ unsavedSince: Date.now() });
}

export async function setFlags(changes) {
  const flags = { ...appState().flags, ...changes };
  useAppStore.setState({ flags });
  await writeFlags(flags);
}

/** For a flag that is only a convenience, which a full disk must not turn into a failed action. */
export const trySetFlags = (changes) => setFlags(changes).catch(() => {});
