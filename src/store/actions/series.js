// Shifts that were added together, and edits that reach "this and later ones".

import { newId } from "../../device/ids";
import { isPlanned } from "../../pay/planned";
import { editedAlike, repeatAt, repeatOn, weekRepeats } from "../../pay/shifts/rota";
import { SHIFT } from "../../records/shift";
import { skippedEditsQuestion } from "../../words/clashWords";
import { changeLaterQuestion, deleteLaterQuestion, nothingToAdd } from "../../words/rotaWords";
import { appState, jobById } from "../appStore";
import { loadLaterInSeries, loadWeekOfShifts } from "../queries/shiftLookups";
import { ask } from "../questions";
import { InputError } from "../records";
import { deleteShifts, errorsOfSkip, reviewShifts, saveReviewed, saveShift } from "./shifts";

const done = (shifts, undo) => undo && { shifts, undo };

/**
 * A rota is `{ jobId, shift, times, dates }`, where `times` is null to keep the shift's own, or
 * `{ jobId, week, range }` to copy the week that starts on that date.
 */
async function loadRepeats({ jobId, shift, times, dates, week, range }) {
  const { timezone } = jobById(jobId);
  if (week) return weekRepeats(await loadWeekOfShifts(jobId, week), range, timezone);
  return dates.map((date) =>
    times ? repeatAt(shift, date, times, timezone) : repeatOn(shift, date, timezone),
  );
}

/** What saving a rota would do. The ids only stand in for those that a save gives. */
export async function reviewRota(rota) {
  const repeats = rota ? await loadRepeats(rota) : [];
  return reviewShifts(repeats.map((fields, index) => SHIFT.blank({ ...fields, id: `repeat ${index}` })));
}

/** Adds a rota's shifts as one series, and resolves to their review with an `undo`. */
export async function saveRota(rota, seen) {
  const seriesId = newId();
  const shifts = (await loadRepeats(rota)).map((fields) => SHIFT.blank({ ...fields, id: newId(), seriesId }));
  const review = await reviewShifts(shifts);
  if (review.accepted.length === 0) throw new Error(nothingToAdd(review));
  const undo = await saveReviewed(review, { seen });
  return undo && { ...review, undo };
}

/** Saves the editor's shift, asking first whether later ones of its series should change with it. Resolves to `{ shifts, undo }`. */
export async function saveEditedShift(opened, edited, seen) {
  const isConfirming = isPlanned(opened) && !isPlanned(edited);
  const later = isConfirming ? [] : await loadLaterInSeries(opened);
  const zones = [opened, edited].map(({ jobId }) => jobById(jobId).timezone);
  const alike = later.length > 0 ? editedAlike(later, opened, edited, ...zones) : [];
  const answer = alike.length > 0 ? await ask(changeLaterQuestion(alike)) : { choice: "one" };
  if (!answer) return false;
  if (answer.choice === "one") return done([edited], await saveShift(edited, { seen }));

  const review = await reviewShifts([edited, ...alike]);
  const { skipped } = review;
  if (skipped[0]?.index === 0) throw new InputError(errorsOfSkip(skipped[0]));
  const questions = skipped.length > 0 ? [skippedEditsQuestion(skipped, appState().jobs)] : [];
  return done(review.accepted, await saveReviewed(review, { seen, questions }));
}

/** Deletes a shift, and if the user wishes, the later ones of its series. Resolves to `{ shifts, undo }`. */
export async function deleteFromSeries(shift) {
  const later = await loadLaterInSeries(shift);
  const answer = later.length > 0 ? await ask(deleteLaterQuestion(later)) : { choice: "one" };
  if (!answer) return false;
  const shifts = answer.choice === "one" ? [shift] : [shift, ...later];
  return done(shifts, await deleteShifts(shifts));
}
