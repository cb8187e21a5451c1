// A plan's effects, questions, notes and refusals in words.

import { changesGross, changesStubs } from "../pay/plan/effects";
import { isClosed } from "../pay/statements";
import { addDays, later } from "../utils/calendar";
import { formatDate, formatDay, formatRange, formatTime } from "../utils/dates";
import { formatMoney, minorPerUnit } from "../utils/money";
import { plural } from "../utils/numbers";
import { localDate } from "../utils/zones";

const grossOf = ({ grossEstimate, job }) => formatMoney(grossEstimate, job.currency);

const STATUS_WORDS = { ended: "ended", stubbed: "has a paystub", closed: "closed" };

function amountsOf(effect) {
  const { before, after } = effect;
  if (!before) return `new period, ${grossOf(after)}`;
  if (!after) return `${grossOf(before)}, redrawn`;
  return changesGross(effect) ? `${grossOf(before)} → ${grossOf(after)}` : `stays ${grossOf(after)}`;
}

/** Each effect as `{ key, label, value }`. Jobs are named when there are several. */
export function effectRows(effects) {
  const namesJobs = effects.some(({ job }) => job.id !== effects[0].job.id);
  return effects.map((effect) => {
    const status = effect.before && STATUS_WORDS[effect.status];
    const range = `${formatRange(effect)}${status ? ` (${status})` : ""}`;
    return {
      key: `${effect.job.id} ${effect.start} ${effect.end}`,
      label: namesJobs ? `${effect.job.name}, ${range}` : range,
      value: amountsOf(effect),
    };
  });
}

/** The effects in one line; null if there are none. */
export function effectsInBrief(effects) {
  if (effects.length === 0) return null;
  if (effects.length === 1) return `${formatRange(effects[0])}: ${amountsOf(effects[0])}`;
  const end = effects.map((effect) => effect.end).reduce(later);
  return `This changes pay periods in ${formatRange({ start: effects[0].start, end })}`;
}

/** Why a change from the date `from` reaches the period before it, if a week's average rate is the cause. */
export function sharedWeekRemarks(effects, from) {
  const sharesWeek = ({ before, end }) =>
    before?.job.overtimeBase === "weekAverage" && end < from && from < addDays(end, 7);
  return effects
    .filter((effect) => sharesWeek(effect) && effect.after)
    .map(
      (effect) =>
        `${formatRange(effect)} ends before this date, but its overtime follows the average rate of a week that runs on past it.`,
    );
}

function periodsQuestion({ effects }) {
  const closed = effects.filter(({ status }) => status === "closed");
  if (closed.some(({ after }) => after && !isClosed(after.saved))) {
    const message = "The job's terms have changed since it was closed, so its estimate changes too.";
    return { title: "Reopen this period?", message, action: "Reopen" };
  }
  if (closed.length > 0) {
    const what = closed.some(changesStubs)
      ? "This changes its paystubs."
      : "This changes what it was closed with.";
    const message =
      closed.length === 1
        ? `${formatRange(closed[0])} is closed. ${what}`
        : `${closed.length} of these periods are closed.`;
    return { title: "Change a closed period?", message, action: "Change it" };
  }
  const ended = effects.filter(({ before }) => before).length;
  const isRedrawn = effects.some(({ before, after }) => !before || !after);
  return {
    title: ended > 1 ? `Change ${ended} ended periods?` : "Change an ended period?",
    message: isRedrawn
      ? "This gives new dates to pay periods that have ended."
      : `This changes the estimate of ${ended > 1 ? "pay periods that have" : "a pay period that has"} ended.`,
    action: ended > 1 ? "Change them" : "Change it",
  };
}

function zoneQuestion({ was, becomes, latest, count }) {
  const reading = (timezone) =>
    `${formatDay(localDate(latest, timezone))} at ${formatTime(latest, timezone)}`;
  return {
    title: "Change the time zone?",
    message:
      `Each shift keeps its moment in time, so its clock times move: your latest starts ${reading(was)}, and ` +
      `will read ${reading(becomes)}. ${plural(count, "shift")} will move to another date. Closed periods keep theirs.`,
    action: "Change zone",
  };
}

export function faceValueExample(was, becomes) {
  const twenty = (currency) => formatMoney(20 * minorPerUnit(currency), currency);
  return `Every amount keeps its face value: ${twenty(was)} becomes ${twenty(becomes)}. Nothing is converted.`;
}

const QUESTIONS = {
  periods: periodsQuestion,
  zone: zoneQuestion,
  currency: ({ was, becomes }) => ({
    title: `Relabel this job in ${becomes}?`,
    message: faceValueExample(was, becomes),
    action: "Relabel it",
  }),
  stubsMove: ({ count }) => ({
    title: "Move periods that have a paystub?",
    message: `${plural(count, "paystub")} will go to the new period that has most of its days. Closed periods never move.`,
    action: "Move them",
  }),
};

/** The plan's questions and the caller's own as one confirmation; null if there are none. */
export function planDialog({ questions, effects }, own = []) {
  const all = [...own, ...questions.map((question) => QUESTIONS[question.kind](question))];
  if (all.length === 0) return null;
  return {
    ...all[0],
    message: all.map(({ message }) => message).join("\n\n"),
    rows: questions.length > 0 ? effectRows(effects) : [],
  };
}

const NOTES = {
  wholePeriods: ({ date }) => `This holds for whole pay periods, so it starts on ${formatDate(date)}.`,
  replaces: ({ date }) => `This also replaces the change from ${formatDate(date)}.`,
  renames: ({ was, becomes, keepsOld }) =>
    keepsOld
      ? `Shifts with “${was}” get “${becomes}” too. Another rule still uses “${was}”.`
      : `“${was}” becomes “${becomes}” on your shifts too.`,
};

export function noteSentences(notes) {
  const replaced = notes.filter(({ kind }) => kind === "replaces");
  if (replaced.length < 3) return notes.map((note) => NOTES[note.kind](note));
  const others = notes.filter((note) => !replaced.includes(note));
  return [
    `This also replaces ${replaced.length} later changes, from ${formatDate(replaced[0].date)} on.`,
    ...noteSentences(others),
  ];
}

const RECORD_NAMES = {
  jobs: "job",
  rules: "rule",
  shifts: "shift",
  bonuses: "bonus",
  paystubs: "paystub",
  periods: "period",
};

const recordName = (table) => RECORD_NAMES[table] ?? "record";

const REFUSALS = {
  gone: ({ table }) => `That ${recordName(table)} no longer exists.`,
  stale: ({ table }) =>
    `This ${recordName(table)} has changed since you opened it, so nothing was saved. Go back and open it again.`,
  firstDay: () => "Choose a first day from 2000 to 2099.",
  endsTooSoon: ({ from, to }) =>
    `The last day, ${formatDate(to)}, can't be before the first, ${formatDate(from)}.`,
  decimals: ({ job, currency }) =>
    `${job.name} has amounts with more decimals than ${currency}, and they won't be rounded. Nothing was changed. ` +
    `You can still use ${currency} for new jobs.`,
  tooMany: ({ what, most }) =>
    `A job can have at most ${most} ${LIMIT_NAMES[what]}. Remove some, or start a new job.`,
};

const LIMIT_NAMES = {
  versions: "versions of its rules",
  raises: "raises",
  changes: "changes of schedule or options",
};

export const refusalMessage = (refusal, change) =>
  change?.isUndo
    ? "This can't be undone now, because the records have changed since."
    : REFUSALS[refusal.kind](refusal);
