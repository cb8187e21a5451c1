// Short ways to put records into the store that `openStore` opened, through its own actions.
import { ZONE, at } from "./storeHarness";

import { newId } from "../src/device/ids";
import { jobById } from "../src/store/appStore";
import { blankJob, saveJob } from "../src/store/actions/jobs";
import { loadStatement } from "../src/store/queries/ledgers";
import { closePeriod, storePeriod } from "../src/store/actions/periods";
import { commit } from "../src/store/records";
import { blankRule, saveRules } from "../src/store/actions/rules";
import { blankShift, saveShift } from "../src/store/actions/shifts";
import { addDays } from "../src/utils/calendar";

/** Pays 20.00 an hour, weekly from Monday, unless `fields` say otherwise. */
export async function addJob(fields) {
  const job = { ...blankJob(), name: "Cafe", baseRateMinor: 2000, ...fields };
  await saveJob(job);
  return jobById(job.id);
}

export const editJob = (job, changes) => saveJob({ ...jobById(job.id), ...changes });

export async function addRule(job, terms) {
  const rule = blankRule(job.id, terms);
  await saveRules([rule]);
  return rule;
}

/** An unsaved shift. An end that is not after its start falls on the next day. */
export function shiftOn(job, date, times = "09:00-17:00", fields = {}) {
  const [from, until] = times.split("-");
  const timezone = jobById(job.id)?.timezone ?? ZONE;
  const start = at(`${date} ${from}`, timezone);
  const end = at(`${addDays(date, until > from ? 0 : 1)} ${until}`, timezone);
  return { ...blankShift(job.id), periodDate: date, start, end, ...fields };
}

export async function addShift(...details) {
  const shift = shiftOn(...details);
  await saveShift(shift);
  return shift;
}

/** Links a bare paystub row to the period around a date. */
export async function linkStub(job, date, fields) {
  const stub = { id: newId(), jobId: job.id, rawText: "", confidence: {}, createdAt: Date.now(), ...fields };
  await commit(async (tx) => {
    const period = await storePeriod(tx, jobById(job.id), date);
    await tx.put("paystubs", { ...stub, periodId: period.id });
  });
  return stub;
}

export async function stubAndClose(job, date) {
  await linkStub(job, date);
  await closePeriod(job.id, date);
}

export const grossOn = async (job, date) => (await loadStatement(job.id, date)).grossEstimate;
