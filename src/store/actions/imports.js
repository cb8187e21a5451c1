import { pickFile } from "../../device/filePicker";
import { newId } from "../../device/ids";
import { deviceRegion } from "../../device/region";
import { fold } from "../../imports/cells/text";
import { outcomeOf } from "../../imports/outcome";
import { readShifts } from "../../imports/readShifts";
import { openSheet, refusalOfSize } from "../../imports/sheet";
import { earlier, later } from "../../utils/calendar";
import { appState, jobById, todayFor } from "../appStore";
import { repository, trySetFlags } from "../records";
import { reviewShifts, saveReviewed } from "./shifts";

const LAYOUTS_KEPT = 20;
const MS_BETWEEN_DRAWS = 250;
// The rest of the progress bar is for checking the shifts against the stored ones.
const READING_SHARE = 0.8;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Resolves to null when cancelled, or to the chosen file's `name` with what `openSheet` makes of it. */
export async function pickSheet(onPicked) {
  const file = await pickFile();
  if (!file) return null;
  try {
    const refusal = refusalOfSize(file.size);
    if (refusal) return { name: file.name, refusal };
    onPicked();
    await letScreenDraw();
    return { name: file.name, ...openSheet(await file.read(0, file.size)) };
  } finally {
    await file.close();
  }
}

/** The id of the job for what a file calls it: the one chosen (null leaves it out), its namesake, or `usualId`. */
export function jobIdFor(name, { jobs: chosen = {} }, usualId, jobs) {
  const isChosen =
    Object.hasOwn(chosen, name) && (chosen[name] === null || jobs.some(({ id }) => id === chosen[name]));
  return isChosen ? chosen[name] : (jobs.find((job) => fold(job.name) === fold(name))?.id ?? usualId);
}

async function loadBonusesOn(records) {
  const bonuses = records.flatMap(({ bonus }) => bonus ?? []);
  const dates = bonuses.map(({ date }) => date);
  const where = { jobId: [...new Set(bonuses.map(({ jobId }) => jobId))] };
  return dates.length > 0
    ? repository().list("bonuses", {
        where,
        range: { field: "date", from: dates.reduce(earlier), to: dates.reduce(later) },
      })
    : [];
}

/**
 * What importing a sheet's rows would do, as `{ reading, review, outcome, jobs }`, or `{ reading }` alone if it has
 * a question. `changes` are answers given on top of those remembered. Resolves to null once `signal` is aborted.
 */
export async function previewImport(rows, { jobId, changes, signal, onProgress }) {
  const { jobs, flags } = appState();
  let answers;
  const jobsByName = new Map();
  const steps = readShifts(rows, {
    locale: deviceRegion().locale,
    today: todayFor(jobById(jobId)),
    answersFor: (key) =>
      (answers = { ...flags.importLayouts.find((layout) => layout.key === key)?.answers, ...changes }),
    jobFor(name) {
      if (!jobsByName.has(name)) jobsByName.set(name, jobById(jobIdFor(name, answers, jobId, jobs)));
      return jobsByName.get(name);
    },
  });
  let step = steps.next();
  for (let drawnAt = Date.now(); !step.done; step = steps.next()) {
    if (Date.now() - drawnAt < MS_BETWEEN_DRAWS) continue;
    onProgress(step.value * READING_SHARE);
    await letScreenDraw();
    if (signal.aborted) return null;
    drawnAt = Date.now();
  }
  const reading = step.value;
  if (reading.question) return { reading };

  const batchId = newId();
  reading.records.forEach(({ shift, bonus }, index) => ((shift ?? bonus).id = `${batchId}-${index}`));
  const storedBonuses = await loadBonusesOn(reading.records);
  const review = await reviewShifts(reading.records.flatMap(({ shift }) => shift ?? []));
  return signal.aborted
    ? null
    : { reading, review, jobs, outcome: outcomeOf(reading, review, storedBonuses, jobs) };
}

function rememberAnswers({ key, answers: { year: _, ...answers } }) {
  const others = appState().flags.importLayouts.filter((layout) => layout.key !== key);
  return trySetFlags({ importLayouts: [{ key, answers }, ...others].slice(0, LAYOUTS_KEPT) });
}

/** Saves what a preview shows, and keeps its answers for the next file of that layout. Resolves to an undo, or false. */
export async function saveImport({ reading, review, outcome, jobs }) {
  const undo = await saveReviewed(review, {
    put: { bonuses: outcome.bonuses.map(({ bonus }) => bonus) },
    seen: {
      shifts: review.replacedPlans,
      jobs: jobs.map(({ id, currency, timezone }) => ({ id, currency, timezone })),
    },
  });
  if (undo && Object.keys(reading.answers).length > 0) await rememberAnswers(reading);
  return undo;
}
