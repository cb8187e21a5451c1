// Short ways to put records into the store that `openStore` opened, through its own actions.
import { ZONE, at } from "./storeHarness";

import { newId } from "../src/device/ids";
import { SHIFT } from "../src/records/shift";
import { jobById } from "../src/store/appStore";
import { blankJob, changeJob, saveJob } from "../src/store/actions/jobs";
import { loadStatement, periodRowAt } from "../src/store/queries/ledgers";
import { closePeriod } from "../src/store/actions/periods";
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

/** `from` has the first day of each term, such as `{ rate: "2026-06-07" }`; null is always. */
export const editJob = (job, set, from) => changeJob({ jobId: job.id, set, from });

/** The rule holds from `terms.from`, or else always. */
export async function addRule(job, terms) {
  const rule = blankRule(job.id, terms);
  await saveRules([rule], { from: { rules: terms.from ?? null } });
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

/** Stores worked shifts on these dates, with no questions. */
export async function logShifts(job, dates, times, fields) {
  const shifts = dates.map((date) => SHIFT.blank(shiftOn(job, date, times, fields)));
  await commit((tx) => tx.putAll("shifts", shifts));
  return shifts;
}

/** Links a bare paystub row to the period around a date. */
export async function linkStub(job, date, fields) {
  const stub = { id: newId(), jobId: job.id, rawText: "", confidence: {}, createdAt: Date.now(), ...fields };
  const period = await periodRowAt(jobById(job.id), date);
  await commit(async (tx) => {
    await tx.put("periods", period);
    await tx.put("paystubs", { ...stub, periodId: period.id });
  });
  return stub;
}

export async function stubAndClose(job, date) {
  await linkStub(job, date);
  await closePeriod(job.id, date);
}

export const grossOn = async (job, date) => (await loadStatement(job.id, date)).grossEstimate;
