import { DAY_MS, dayOf, minuteOfClock } from "../../utils/calendar";
import { ZoneClock } from "../../utils/zones";
import { isInForce, isWorked, kindOf } from "../rules/ruleTypes";
import { Counts } from "./counts";
import { fraction } from "./fraction";
import { MATCHERS } from "./matchers";
import { OvertimeRates } from "./overtimeRate";
import { PeriodIndex } from "./periodIndex";
import { postWork } from "./post";
import { prepareLeave, prepareStandbyEntry, prepareWorked } from "./prepare";
import { PriceList } from "./prices";
import { Stints } from "./stints";
import { describeCounts } from "./tallies";
import { TermsFinder, weekStartOf } from "./terms";

// How far a work day can be from a shift's dates, through its zone, its length or the hour that days start.
const SPARE_DAYS = 4;

const POSTED_BATCH = 64;

function byStart(a, b) {
  if (a.start !== b.start) return a.start < b.start ? -1 : 1;
  return isWorked(a) - isWorked(b) || a.end - b.end || (a.id < b.id ? -1 : 1);
}

/** What the steps share. A part that none of the job's rules needs is left null, and so costs nothing. */
function openContext({ job, rules: allRules, settings, periods, explain = false }, ordered) {
  const rules = (allRules ?? []).filter(({ enabled }) => enabled !== false);
  const prices = new PriceList(rules);
  const hundredths = settings.rounding === "hundredth";
  const periodIndex = new PeriodIndex(job, rules, periods, { hundredths, explain });
  const hasRuns = rules.some(({ type }) => type === "rollingOT");
  const lastEnd =
    ordered.reduce((last, shift) => (shift.end > last.end ? shift : last), ordered[0])?.end ?? -Infinity;
  const context = {
    explain,
    hundredths,
    rules,
    prices,
    periodIndex,
    hasRuns,
    leaveCounts: Boolean(job.leaveCounts),
    readsClock:
      explain || hasRuns || Boolean(job.dayStartsAt) || rules.some((rule) => kindOf(rule) === "differential"),
    clock: new ZoneClock(job.timezone),
    dayStartMinute: job.dayStartsAt ? minuteOfClock(job.dayStartsAt) : null,
    termsFinder: new TermsFinder(job, rules, prices),
    stints: rules.some(({ type }) => MATCHERS[type]?.needsStints) ? new Stints(rules) : null,
    dates: rules.some((rule) => rule.perDay || rule.oncePerDay || rule.lessPayAboveMinor) ? new Map() : null,
    floorWeeks: new Map(),
    counts: new Counts(
      Math.min(periodIndex.firstDay, Math.floor((ordered[0]?.start ?? Infinity) / DAY_MS)) - SPARE_DAYS,
      Math.max(periodIndex.lastDay, Math.floor(lastEnd / DAY_MS)) + SPARE_DAYS,
      weekStartOf(job, settings),
    ),
    overtimeRates: null,
  };
  context.overtimeRates = new OvertimeRates(job, context);
  return context;
}

function postPercentages({ periodIndex, rules, prices }) {
  const percentages = rules
    .filter(({ type }) => type === "percentPay")
    .map((rule) => prices.get("differential", rule, fraction(rule.percent, 100), "percent"));
  if (percentages.length === 0) return;
  for (const book of periodIndex.books)
    book.postPercentages(percentages.filter(({ rule }) => isInForce(rule, book.period.end)));
}

/** Prepares and posts the shifts in order. Returns their works, which are kept only for an explanation. */
function runBothPasses(ordered, context) {
  // Averages, floors and whole days depend on later shifts of the same week or period, so a shift
  // waits for those before it is paid. Letting it go then keeps a long history's memory flat.
  const waitDays = Math.max(context.periodIndex.longestDays, 7) + SPARE_DAYS;
  const works = [];
  let posted = 0;
  let lastToEnd = null;
  for (let index = 0; index < ordered.length; index += 1) {
    const shift = ordered[index];
    let work;
    if (shift.kind === "leave") work = prepareLeave(shift, context);
    else if (shift.kind === "standby")
      work = prepareStandbyEntry(shift, { ordered, index, lastToEnd }, context);
    else {
      work = prepareWorked(shift, context);
      if (lastToEnd === null || shift.end > lastToEnd.end) lastToEnd = shift;
    }
    works.push(work);
    while (works[posted].day + waitDays < work.day) postWork(works[posted++], context);
    if (posted > POSTED_BATCH && !context.explain) {
      works.splice(0, posted);
      posted = 0;
    }
  }
  while (posted < works.length) postWork(works[posted++], context);
  return works;
}

export function calculate(input) {
  const ordered = (input.shifts ?? []).filter((shift) => shift.end != null).sort(byStart);
  const context = openContext(input, ordered);
  if (context.leaveCounts) {
    for (const shift of ordered)
      if (shift.kind === "leave") context.counts.countLeave(prepareLeave(shift, context));
  }
  const works = runBothPasses(ordered, context);
  postPercentages(context);
  for (const bonus of input.bonuses ?? []) context.periodIndex.bookOn(dayOf(bonus.date))?.postBonus(bonus);
  return { works, context };
}

/**
 * One estimate for each of `periods`, which must not overlap. Each has its totals, its `lines`, and
 * the totals of its `shifts`. With `explain`, lines also list their shifts, shifts have a `detail`,
 * and the estimate has `weeks` and `longCounts`. A shift's `periodDate`, if it has one, picks its period.
 */
export function estimatePeriods(input) {
  if (input.periods.length === 0) return [];
  const { works, context } = calculate(input);
  return context.periodIndex.books.map((book) =>
    context.explain ? { ...book.close(), ...describeCounts(book, works, context) } : book.close(),
  );
}
