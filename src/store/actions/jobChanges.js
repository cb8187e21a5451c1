// The questions that saving a job can raise. Each step takes the plan so far, `{ job, baseline,
// redrawn, redated }`, and returns it with the user's answer worked in, or null if they cancel.
// `baseline` is the saved job plus whatever the user has already agreed to.

import { dequal } from "dequal";

import { hasNewSchedule, payFieldsOf, retireSchedule } from "../../pay/history";
import { CONTEXT_DAYS, isClosed } from "../../pay/statements";
import { weekStartOf } from "../../pay/engine/terms";
import { addDays, earlier, isWithin, weekdayOf } from "../../utils/calendar";
import { WEEKDAY_NAMES, formatDay, formatRange, formatTime } from "../../utils/dates";
import { plural } from "../../utils/numbers";
import { localDate } from "../../utils/zones";
import { appState, todayFor } from "../appStore";
import { loadEdgeDate, loadPeriodAt } from "../queries/ledgers";
import { ask, confirm } from "../questions";
import { repository } from "../records";
import { affectsEndedPeriods, askFromWhen, confirmRepricing } from "./repricing";

const periodWeekday = (job) =>
  ["weekly", "biweekly"].includes(job.payFrequency) ? weekdayOf(job.anchorDate) : null;

async function settleWeekStart(plan) {
  const { job, baseline } = plan;
  const [periodDay, weekDay] = [periodWeekday(job), weekStartOf(job, appState().settings)];
  const isChosen =
    job.weekStart !== null &&
    (job.weekStart !== baseline?.weekStart || periodDay === periodWeekday(baseline));
  if (periodDay === null || periodDay === weekDay || isChosen) return plan;

  const reply = await ask({
    title: "Which day does this employer's week start?",
    message:
      `Pay periods start on ${WEEKDAY_NAMES[periodDay]}, but weekly overtime would be counted from ` +
      `${WEEKDAY_NAMES[weekDay]}. The day you choose can change the estimate.`,
    input: { kind: "weekday", label: "Overtime week starts on", initial: periodDay },
    choices: [{ key: "use", label: "Use this day" }],
  });
  return reply && { ...plan, job: { ...job, weekStart: reply.value } };
}

/** A new rate typed over the only one is most likely a raise. */
async function settleRate(plan) {
  const { job, baseline } = plan;
  const { baseRateMinor } = job;
  if (baseRateMinor === baseline.baseRateMinor || job.rateChanges.length > 0) return plan;
  const change = (ledger) => ({ ...ledger, job: { ...baseline, baseRateMinor } });
  if (!(await affectsEndedPeriods(baseline, change))) return plan;

  const from = await askFromWhen(baseline, "The new rate");
  if (from === null) return null;
  const rates =
    from === "everywhere"
      ? { baseRateMinor, rateChanges: [] }
      : { baseRateMinor: baseline.baseRateMinor, rateChanges: [{ from, rateMinor: baseRateMinor }] };
  return { ...plan, job: { ...job, ...rates }, baseline: { ...baseline, ...rates } };
}

async function settleSchedule(plan) {
  const { job, baseline } = plan;
  if (!hasNewSchedule(baseline, job)) return plan;
  const current = await loadPeriodAt(baseline, todayFor(baseline));
  const first = await loadEdgeDate(job.id);

  let redrawsEnded = true;
  if (first !== null && first < current.start) {
    const reply = await ask({
      title: "Redraw which periods?",
      message:
        `The new schedule can start with the open period (${formatRange(current)}), so ended periods keep their ` +
        "dates. If the old schedule was a mistake, redraw them too. Periods with a paystub, and closed ones, never move.",
      choices: [
        { key: "open", label: "Open periods only" },
        { key: "ended", label: "Ended periods too", variant: "outline" },
      ],
    });
    if (!reply) return null;
    redrawsEnded = reply.choice === "ended";
  }

  const where = { jobId: job.id };
  const stubbed = new Set((await repository().list("paystubs", { where })).map(({ periodId }) => periodId));
  const redrawn = (await repository().list("periods", { where })).filter(
    (saved) => !isClosed(saved) && !stubbed.has(saved.id) && (redrawsEnded || saved.end >= current.start),
  );
  const pastSchedules = redrawsEnded ? [] : retireSchedule(baseline, current.start);
  return { ...plan, job: { ...job, pastSchedules }, redrawn, redrawsEnded };
}

/** Shifts keep their instants. Their dates follow the new zone, but none enters or leaves a closed period. */
async function settleZone(plan) {
  const { job, baseline } = plan;
  if (job.timezone === baseline.timezone) return plan;
  const shifts = await repository().list("shifts", {
    where: { jobId: job.id, leave: false },
    orderBy: "start",
  });
  if (shifts.length === 0) return plan;

  const closed = (await repository().list("periods", { where: { jobId: job.id } })).filter(isClosed);
  const isHeld = (date) => closed.some((period) => isWithin(date, period));
  const redated = shifts.flatMap((shift) => {
    const periodDate = localDate(shift.start, job.timezone);
    const stays = periodDate === shift.periodDate || isHeld(periodDate) || isHeld(shift.periodDate);
    return stays ? [] : [{ ...shift, periodDate }];
  });

  const { start } = shifts.at(-1);
  const reading = ({ timezone }) =>
    `${formatDay(localDate(start, timezone))} at ${formatTime(start, timezone)}`;
  const message =
    `Each shift keeps its moment in time, so its clock times move: your latest starts ${reading(baseline)}, and ` +
    `will read ${reading(job)}. ${plural(redated.length, "shift")} will move to another date. Closed periods keep theirs.`;
  return (await confirm({ title: "Change the time zone?", message, action: "Change zone" }))
    ? { ...plan, redated }
    : null;
}

/** When only raises differ, nothing much before the first of them can change. */
function firstDateAffected(baseline, job) {
  const isNew = (raise, others) => !others.some((other) => dequal(raise, other));
  const dates = [
    ...job.rateChanges.filter((raise) => isNew(raise, baseline.rateChanges)),
    ...baseline.rateChanges.filter((raise) => isNew(raise, job.rateChanges)),
  ].map(({ from }) => from);
  const onlyRaises = dequal(
    payFieldsOf({ ...job, rateChanges: null }),
    payFieldsOf({ ...baseline, rateChanges: null }),
  );
  return onlyRaises && dates.length > 0 ? addDays(dates.reduce(earlier), -CONTEXT_DAYS) : undefined;
}

async function settleRepricing(plan) {
  const { job, baseline, redrawn, redated, redrawsEnded } = plan;
  if (!redrawsEnded && dequal(payFieldsOf(job), payFieldsOf(baseline))) return plan;
  const redatedById = new Map(redated.map((shift) => [shift.id, shift]));
  const change = (ledger) => ({
    ...ledger,
    job,
    saved: ledger.saved.filter((saved) => !redrawn.some(({ id }) => id === saved.id)),
    shifts: ledger.shifts.map((shift) => redatedById.get(shift.id) ?? shift),
  });
  const since = redrawsEnded ? undefined : firstDateAffected(baseline, job);
  return (await confirmRepricing([baseline], change, since)) ? plan : null;
}

/** What saving `job` over `saved` (undefined for a new job) must write; null if the user cancels. */
export async function planJobSave(saved, job) {
  const steps = [
    settleWeekStart,
    ...(saved ? [settleRate, settleSchedule, settleZone, settleRepricing] : []),
  ];
  let plan = { job, baseline: saved, redrawn: [], redated: [], redrawsEnded: false };
  for (const step of steps) plan &&= await step(plan);
  return plan;
}
