/**
 * Takes the place of src/device/reminders:
 *
 *   jest.mock("../../device/reminders", () => require("../../../test/remindersStandIn"));
 */

/** Every accepted `schedule` call, oldest first, as `{ shiftId, fireAt }`. */
export const scheduled = [];
/** The reminders that would still fire: shift id to time. */
export const pending = new Map();

let state = "granted";
let answer = "granted";

/** Forgets everything. `whenAsked` is what the user says if the permission is "undetermined". */
export function resetReminders({ permission = "granted", whenAsked = "granted" } = {}) {
  scheduled.length = 0;
  pending.clear();
  state = permission;
  answer = whenAsked;
}

export const permissionState = async () => state;

export async function requestPermission() {
  if (state === "undetermined") state = answer;
  return state;
}

export async function schedule(shiftId, fireAt) {
  pending.delete(shiftId);
  if (state !== "granted") return;
  scheduled.push({ shiftId, fireAt });
  if (fireAt > Date.now()) pending.set(shiftId, fireAt);
}

export async function cancel(shiftId) {
  pending.delete(shiftId);
}

export async function cancelAll() {
  pending.clear();
}
