// A saved job: `{ kind: "job", jobId, set, from: { rate, schedule, options } }`. `set` holds the fields
// that change, or `rateMinor` for the rate from a date on, with amounts in the currency that the job
// will have. `revert` names a term, "schedule" or "options", whose latest change is taken back first.

import { JOB_OPTIONS } from "../../records/job";
import { addDays, later } from "../../utils/calendar";
import {
  PAST_LISTS,
  SCHEDULE_FIELDS,
  raiseOn,
  sinceOf,
  withOptionsFrom,
  withRateFrom,
  withScheduleFrom,
  withoutLatest,
} from "../history";
import { LONGEST_PERIOD_DAYS, periodContaining } from "../periods";
import { relabelNeeds, relabelWrites } from "./currencyChanges";
import { redrawWrites, zoneWrites } from "./redraw";
import {
  chosenDay,
  currentStart,
  earliestOf,
  jobIn,
  periodStartOn,
  todayIn,
  wholePeriodNotes,
} from "./terms";
import { joinWrites, ledgerAfter } from "./writes";

const pick = (set, fields) =>
  Object.fromEntries(Object.entries(set).filter(([field]) => fields.includes(field)));

/** The change's fields by the way each is dated; a term that it leaves alone is null. */
function partsOf({ set = {} }) {
  const { rateMinor = null, payFrequency, anchorDate, ...rest } = set;
  const orNull = (fields) => (Object.keys(fields).length > 0 ? fields : null);
  return {
    rateMinor,
    schedule: orNull(pick(set, SCHEDULE_FIELDS)),
    options: orNull(pick(set, Object.keys(JOB_OPTIONS))),
    undated: pick(
      rest,
      Object.keys(rest).filter((field) => !(field in JOB_OPTIONS)),
    ),
  };
}

/** The job as the change leaves it, and the first day of each term that changes (null for always). */
function applyChange(saved, change, today) {
  const { rateMinor, schedule, options, undated } = partsOf(change);
  const { revert, weekStart } = change;
  let job = { ...(revert ? withoutLatest(saved, PAST_LISTS[revert]) : saved), ...undated };
  const days = {};
  if (rateMinor !== null) {
    days.rate = chosenDay(change, "rate", raiseOn(job, today)?.from ?? null);
    // A raise to come that this same change adds is not among those that the new rate replaces.
    const isAdded = ({ from }) =>
      from > later(days.rate ?? "", today) && !saved.rateChanges.some((old) => old.from === from);
    const added = job.rateChanges.filter(isAdded);
    job = withRateFrom(job, rateMinor, days.rate);
    job = { ...job, rateChanges: [...job.rateChanges, ...added] };
  }
  if (schedule) {
    days.schedule = chosenDay(change, "schedule", null);
    job = withScheduleFrom(job, { ...pick(saved, SCHEDULE_FIELDS), ...schedule }, days.schedule);
    if (weekStart !== undefined) job = withOptionsFrom(job, { weekStart }, days.schedule);
  }
  if (options) {
    days.options = periodStartOn(job, chosenDay(change, "options", sinceOf(job, "pastOptions")));
    job = withOptionsFrom(job, options, days.options);
  }
  if (revert) {
    const since = sinceOf(saved, PAST_LISTS[revert]);
    days[revert] = revert in days ? earliestOf([days[revert], since]) : since;
  }
  return { job, days };
}

/** The first date on which two jobs' histories of rates differ: null for the start, undefined for none. */
function firstRateDifference(a, b) {
  if (a.baseRateMinor !== b.baseRateMinor) return null;
  const keysOf = ({ rateChanges }) =>
    new Set(rateChanges.map(({ from, rateMinor }) => `${from} ${rateMinor}`));
  const [ofA, ofB] = [keysOf(a), keysOf(b)];
  return [...ofA, ...ofB]
    .filter((key) => ofA.has(key) !== ofB.has(key))
    .sort()[0]
    ?.slice(0, 10);
}

/** A new schedule starts on the first day given for it if that is still to come, or else with its next period. */
function usualScheduleDay(job, schedule, start) {
  const next = { ...job, ...schedule };
  if (schedule.anchorDate >= start && next.payFrequency !== "semimonthly") return schedule.anchorDate;
  const notBefore = later(start, sinceOf(job, "pastSchedules") ?? start);
  return addDays(periodContaining(next, addDays(notBefore, -1)).end, 1);
}

function laterChanges(saved, change, days, today) {
  const isReplaced = (term, date) =>
    term in days && term !== change.revert && date > later(days[term] ?? "", today);
  const dates = {
    rate: saved.rateChanges.map(({ from }) => from),
    schedule: saved.pastSchedules.map(({ until }) => addDays(until, 1)),
  };
  return Object.entries(dates).flatMap(([term, own]) =>
    own.filter((date) => isReplaced(term, date)).map((date) => ({ kind: "replaces", term, date })),
  );
}

export const JOB_CHANGES = {
  firstDays(change, terms) {
    const job = jobIn(terms, change.jobId);
    const { rateMinor, schedule, options, undated } = partsOf(change);
    const [today, start] = [todayIn(terms, job), currentStart(terms, job)];
    const offer = (term, usual, set) => ({
      usual: change.revert === term ? sinceOf(job, PAST_LISTS[term]) : usual,
      date: usual,
      isAsked: change.revert === term,
      jobIds: [job.id],
      probe: set && { kind: "job", jobId: job.id, set, from: { [term]: null } },
    });
    const days = {};
    if (rateMinor !== null) {
      const since = raiseOn({ ...job, ...undated }, today)?.from;
      days.rate = offer("rate", later(start, since ?? start), { rateMinor });
    }
    if (options) days.options = offer("options", later(start, sinceOf(job, "pastOptions") ?? start), options);
    if (schedule) {
      days.schedule = offer("schedule", usualScheduleDay(job, schedule, start), null);
      days.schedule.isAsked ||= schedule.anchorDate > today;
    }
    return days;
  },

  needs(change, terms) {
    const saved = jobIn(terms, change.jobId);
    const { job, days } = applyChange(saved, change, todayIn(terms, saved));
    const relabelling = relabelNeeds([saved], job.currency);
    if (relabelling.reach.length > 0) return relabelling;
    const firstDays = [
      job.timezone === saved.timezone ? undefined : null,
      firstRateDifference(saved, { ...saved, ...change.set }),
      days.rate,
      days.options,
      // The period that a new schedule cuts short is redrawn too.
      days.schedule && addDays(days.schedule, -LONGEST_PERIOD_DAYS),
    ].filter((day) => day !== undefined);
    return { reach: firstDays.length > 0 ? [{ jobId: job.id, from: earliestOf(firstDays) }] : [] };
  },

  plan(change, world) {
    const saved = jobIn(world, change.jobId);
    const { currency = saved.currency } = change.set ?? {};
    const today = todayIn(world, saved);
    const parts = [];
    if (currency !== saved.currency) {
      const questions = [{ kind: "currency", was: saved.currency, becomes: currency }];
      parts.push({ ...relabelWrites(saved, currency, world), questions });
    }
    const { job, days } = applyChange(parts[0]?.put.jobs[0] ?? saved, change, today);
    for (const ledger of world.ledgers.map((each) => ledgerAfter(each, joinWrites(parts)))) {
      if (job.timezone !== saved.timezone) parts.push(zoneWrites(saved.timezone, job.timezone, ledger));
      if ("schedule" in days) parts.push(redrawWrites(job, days.schedule, ledger, world.newId));
    }
    const { options } = partsOf(change);
    const notes = [
      ...laterChanges(saved, change, days, today),
      ...wholePeriodNotes(change, "options", options && periodStartOn(job, change.from?.options)),
    ];
    return [...parts, { put: { jobs: [job] }, notes }];
  },
};
