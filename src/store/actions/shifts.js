// Every way to save or remove shifts. Each resolves to false if the user says no to its question.

import { newId } from "../../device/ids";
import { rowsAfter, rowsIn } from "../../pay/plan/writes";
import { withSavedStatus } from "../../pay/planned";
import { firstClash, reviewBatch, writesOf } from "../../pay/shifts/clashes";
import { SHIFT } from "../../records/shift";
import { reviewQuestions, skipReason } from "../../words/clashWords";
import { appState } from "../appStore";
import { loadShiftsAround } from "../queries/shiftLookups";
import { InputError, trySetFlags } from "../records";
import { carryOut } from "./carryOut";

export const blankShift = (jobId) => SHIFT.blank({ id: newId(), jobId });

/** A skipped shift's reasons, by the field that each belongs to. */
export const errorsOfSkip = (skip) => skip.errors ?? { start: skipReason(skip, appState().jobs) };

/** What saving the batch would do, as `reviewBatch` says it. Nothing is written. */
export async function reviewShifts(shifts, { remove = [] } = {}) {
  const now = Date.now();
  const removed = new Set(remove.map(({ id }) => id));
  const stored = (await loadShiftsAround(shifts)).filter(({ id }) => !removed.has(id));
  const batch = shifts.map((shift) => withSavedStatus(shift, now));
  return reviewBatch(batch, stored, appState().jobs);
}

const hasEnded = ({ end }) => end !== null;

/** Runs inside the transaction, since the records can change while a question or an undo waits. */
async function refuseClashes(tx, writes) {
  const ended = rowsIn(writes.put, "shifts").filter(hasEnded);
  const stored = await loadShiftsAround(ended, tx);
  const clash = firstClash(ended, rowsAfter(stored, writes, "shifts", hasEnded));
  if (clash) throw new InputError(errorsOfSkip(clash));
}

/** Carries out a change to shifts, and resolves to its undo. `change` is as for `carryOut`. */
export async function changeShifts(change) {
  const undo = await carryOut({ kind: "records", verify: refuseClashes, ...change });
  const explain = (error) => {
    throw error instanceof InputError ? new Error(`That can't be undone. ${error.message}`) : error;
  };
  return undo && (() => undo().catch(explain));
}

/** Saves what a review accepted. Saving the clock's own shift takes it off the clock. */
export async function saveReviewed(review, { remove = [], questions = [], ...change } = {}) {
  const { clock, jobs } = appState();
  const { put, remove: replaced } = writesOf(review);
  const { shift: _, ...clockRow } = clock ?? {};
  const undo = await changeShifts({
    ...change,
    put: { ...change.put, shifts: put },
    remove: {
      shifts: [...remove, ...replaced],
      clock: put.some(({ id }) => id === clock?.shiftId) ? [clockRow] : [],
    },
    questions: [...questions, ...reviewQuestions(review, jobs)],
  });
  const worked = review.accepted.find(({ status }) => status === "complete");
  if (undo && worked) await trySetFlags({ lastJobId: worked.jobId });
  return undo;
}

/** Saves those of a batch that don't clash, and resolves to its review with an `undo`. */
export async function saveShifts(shifts, options = {}) {
  const review = await reviewShifts(shifts, options);
  const undo = await saveReviewed(review, options);
  return undo && { ...review, undo };
}

/** Saves one shift whose effect on its period is on screen, or throws its errors. Resolves to an undo. */
export async function saveShift(shift, { seen } = {}) {
  const review = await reviewShifts([shift]);
  if (review.skipped.length > 0) throw new InputError(errorsOfSkip(review.skipped[0]));
  return saveReviewed(review, { shown: true, seen });
}

export const deleteShifts = (shifts) => changeShifts({ remove: { shifts } });

export const deleteShift = (shift) => deleteShifts([shift]);

/** Records plans as worked, at their planned times. */
export async function confirmPlans(plans) {
  const review = await reviewShifts(plans.map((plan) => ({ ...plan, status: "complete" })));
  if (review.skipped.length > 0) throw new InputError(errorsOfSkip(review.skipped[0]));
  return saveReviewed(review, { shown: true, seen: { shifts: plans } });
}
