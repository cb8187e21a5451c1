import { JOB_COLORS } from "../../constants/tokens";
import { newId } from "../../device/ids";
import { deviceRegion } from "../../device/region";
import { cancel } from "../../device/reminders";
import { deleteImage } from "../../device/stubImages";
import { validateJob } from "../../records/job";
import { startOfWeek } from "../../utils/calendar";
import { isZone } from "../../utils/zones";
import { appState, jobById, todayFor, useAppStore } from "../appStore";
import { clockOut } from "./clock";
import { withImageChanges } from "../images";
import { planJobSave } from "./jobChanges";
import { confirm } from "../questions";
import { assertValid, commit, repository } from "../records";

export function blankJob() {
  const { jobs, settings } = appState();
  const deviceZone = deviceRegion().timezone;
  const timezone = deviceZone && isZone(deviceZone) ? deviceZone : "UTC";
  return {
    id: newId(),
    name: "",
    color: JOB_COLORS[jobs.length % JOB_COLORS.length].value,
    baseRateMinor: null,
    currency: settings.currency,
    payFrequency: "weekly",
    anchorDate: startOfWeek(todayFor({ timezone }), settings.weekStart),
    timezone,
    createdAt: Math.max(Date.now(), ...jobs.map(({ createdAt }) => createdAt + 1)),
    archived: false,
    rateChanges: [],
    pastSchedules: [],
    weekStart: null,
    dayStartsAt: null,
    overtimeBase: null,
    overtimeMinRateMinor: null,
  };
}

/** Lets the rule editor work on a job that is not saved yet. */
export function setDraftJob(job) {
  const { draft } = appState();
  useAppStore.setState({ draft: { job, rules: draft?.job.id === job.id ? draft.rules : [] } });
}

export async function saveJob(edited) {
  assertValid(validateJob(edited));
  const saved = jobById(edited.id);
  // No form edits these, so its copy may be out of date.
  const { archived, pastSchedules } = saved ?? edited;
  const plan = await planJobSave(saved, { ...edited, archived, pastSchedules });
  if (!plan) return false;

  const { draft } = appState();
  await commit(async (tx) => {
    await tx.put("jobs", plan.job);
    if (!saved && draft?.job.id === edited.id) await tx.putAll("rules", draft.rules);
    for (const { id } of plan.redrawn) await tx.delete("periods", id);
    await tx.putAll("shifts", plan.redated);
  });
  return true;
}

const clockOf = (jobId) => (appState().clock?.shift.jobId === jobId ? appState().clock : null);

export async function setArchived(jobId, archived) {
  if (archived && clockOf(jobId)) {
    const message = "The clock is running for this job. Its time so far will be kept as a shift.";
    if (!(await confirm({ title: "Clock out and archive?", message, action: "Clock out and archive" })))
      return false;
    await clockOut();
    if (clockOf(jobId)) throw new Error("The clocked run needs its real times first. Open it from Home.");
  }
  await commit((tx) => tx.put("jobs", { ...jobById(jobId), archived }));
  return true;
}

export async function deleteJob(jobId) {
  const clock = clockOf(jobId);
  const message =
    `Its shifts, rules, periods and paystubs go with it${clock ? ", and so does the time on the clock" : ""}. ` +
    "This can't be undone. To keep the records, archive the job instead.";
  const title = `Delete ${jobById(jobId).name}?`;
  if (!(await confirm({ title, message, action: "Delete job", danger: true }))) return false;

  await withImageChanges(async () => {
    const stubs = await repository().list("paystubs", { where: { jobId } });
    await commit((tx) => tx.delete("jobs", jobId));
    if (clock) await cancel(clock.shiftId);
    for (const { imageName } of stubs) if (imageName) await deleteImage(imageName);
  });
  return true;
}
