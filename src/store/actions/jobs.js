import { JOB_COLORS } from "../../constants/tokens";
import { newId } from "../../device/ids";
import { deviceRegion } from "../../device/region";
import { cancel } from "../../device/reminders";
import { JOB, validateJob, validateRate } from "../../records/job";
import { fitsCurrency, relabelled } from "../../records/relabel";
import { startOfWeek } from "../../utils/calendar";
import { isCurrency } from "../../utils/money";
import { isZone } from "../../utils/zones";
import { appState, jobById, todayFor, useAppStore } from "../appStore";
import { withImageChanges } from "../images";
import { confirm } from "../questions";
import { InputError, assertValid, commit } from "../records";
import { carryOut } from "./carryOut";
import { clockOut } from "./clock";

export function blankJob() {
  const { jobs, settings } = appState();
  const deviceZone = deviceRegion().timezone;
  const timezone = deviceZone && isZone(deviceZone) ? deviceZone : "UTC";
  return JOB.blank({
    id: newId(),
    color: JOB_COLORS[jobs.length % JOB_COLORS.length].value,
    currency: settings.currency,
    anchorDate: startOfWeek(todayFor({ timezone }), settings.weekStart),
    timezone,
    createdAt: Math.max(Date.now(), ...jobs.map(({ createdAt }) => createdAt + 1)),
  });
}

/** The rules added so far to a job that is not saved yet, in the currency that it has now. */
function draftRulesOf(job) {
  const { draft } = appState();
  return draft?.job.id === job.id ? relabelled(draft.rules, draft.job.currency, job.currency) : [];
}

/** Lets the rule editor work on a job that is not saved yet. */
export const setDraftJob = (job) => useAppStore.setState({ draft: { job, rules: draftRulesOf(job) } });

export function dropDraftJob(jobId) {
  if (appState().draft?.job.id === jobId) useAppStore.setState({ draft: null });
}

/** Saves a new job, with the rules added to it so far. */
export async function saveJob(job) {
  assertValid(validateJob(job));
  if (jobById(job.id)) throw new Error("This job is already saved.");
  const rules = draftRulesOf(job);
  if (!fitsCurrency(rules))
    throw new InputError({ currency: `A pay rule has an amount with more decimals than ${job.currency}.` });
  await commit(async (tx) => {
    await tx.put("jobs", job);
    await tx.putAll("rules", rules);
  });
  dropDraftJob(job.id);
  return true;
}

/** Carries out a change of `kind: "job"`, once the fields that it sets are sound. */
export async function changeJob(change) {
  const { set } = change;
  const next = { ...jobById(change.jobId), ...set };
  if (jobById(change.jobId)) {
    const errors = {
      ...validateJob(next),
      ...(isCurrency(next.currency) && validateRate(set.rateMinor, next.currency)),
    };
    assertValid(Object.fromEntries(Object.entries(errors).filter(([field]) => field in set)));
  }
  return carryOut({ ...change, kind: "job" });
}

const clockOf = (jobId) => (appState().clock?.shift.jobId === jobId ? appState().clock : null);

const CLOCK_QUESTION = {
  title: "Clock out and archive?",
  message: "The clock is running for this job. Its time so far will be kept as a shift.",
  action: "Clock out and archive",
};

/** `edits` are a form's unsaved change, which is saved with it, or not at all if the user says no. */
export async function setArchived(jobId, archived, edits = { jobId, set: {} }) {
  if (!archived || !clockOf(jobId)) return changeJob({ ...edits, set: { ...edits.set, archived } });
  if (!(await changeJob({ ...edits, questions: [CLOCK_QUESTION] }))) return false;
  if (clockOf(jobId)) await clockOut();
  if (clockOf(jobId)) throw new Error("The clocked run needs its real times first. Open it from Home.");
  return changeJob({ jobId, set: { archived } });
}

export async function deleteJob(jobId) {
  const clock = clockOf(jobId);
  const message =
    `Its shifts, rules, periods and paystubs go with it${clock ? ", and so does the time on the clock" : ""}. ` +
    "This can't be undone. To keep the records, archive the job instead.";
  const title = `Delete ${jobById(jobId).name}?`;
  if (!(await confirm({ title, message, action: "Delete job", danger: true }))) return false;

  await withImageChanges(async () => {
    await commit((tx) => tx.delete("jobs", jobId));
    if (clock) await cancel(clock.shiftId);
  });
  return true;
}
