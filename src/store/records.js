import { dequal } from "dequal";

import { deviceRegion } from "../device/region";
import { hasErrors } from "../records/validation";
import { writeFlags } from "../storage/flags";
import { isCurrency } from "../utils/money";
import { appState, useAppStore } from "./appStore";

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
  return {
    id: "settings",
    currency: isCurrency(currency) ? currency : "USD",
    weekStart,
    rounding: "none",
    reminderHours: null,
  };
}

async function readClock(reader) {
  const clock = await reader.get("clock", "clock");
  return clock && { ...clock, shift: await reader.get("shifts", clock.shiftId) };
}

async function readSmallTables(reader) {
  return {
    settings: (await reader.get("settings", "settings")) ?? regionSettings(),
    jobs: await reader.list("jobs", { orderBy: "createdAt" }),
    rules: await reader.list("rules", { orderBy: "order" }),
    clock: await readClock(reader),
  };
}

function publish(tables) {
  const state = appState();
  // What has not changed keeps its identity, so its screens do not redraw.
  const changed = Object.entries(tables).filter(([name, value]) => !dequal(value, state[name]));
  useAppStore.setState({ ...Object.fromEntries(changed), revision: state.revision + 1, now: Date.now() });
}

export async function reloadRecords() {
  publish(await readSmallTables(repository()));
}

/** Runs one user action's writes as one transaction, then shows the result everywhere. */
export async function commit(write) {
  const tables = await repository().transaction(async (tx) => {
    await write(tx);
    return readSmallTables(tx);
  });
  publish(tables);
}

export async function setFlags(changes) {
  const flags = { ...appState().flags, ...changes };
  useAppStore.setState({ flags });
  await writeFlags(flags);
}

/** For a flag that is only a convenience, which a full disk must not turn into a failed action. */
export const trySetFlags = (changes) => setFlags(changes).catch(() => {});
