import { DAY_MS, dayOf, minuteOfClock } from "../../utils/calendar";
import { ZoneClock } from "../../utils/zones";
import { Counts } from "./counts";
import { coverWithDifferentials, priceDifferentials } from "./differentials";
import { OvertimeRates } from "./overtimeRate";
import { NONE, measureWork, minuteOf, workDayAt } from "./paidTime";
import { PeriodBook } from "./periodBook";
import { PriceList } from "./prices";
import { SPAN_NAMES, hasTag } from "../rules/ruleTypes";
import { TermsFinder, weekStartOf } from "./terms";
import { addSegment, describeWeeks, detailOf } from "./timeline";

// How far a work day can be from a shift's dates, through its zone, its length or the hour that days start.
const SPARE_DAYS = 4;

const byStart = (a, b) =>
  a.start - b.start || (b.kind === "leave") - (a.kind === "leave") || a.end - b.end || (a.id < b.id ? -1 : 1);

/** Opens a book for each period, and returns them with a look-up by day. */
function openBooks(periods, context) {
  const books = periods.map((period) => new PeriodBook(period, context));
  const starts = periods.map(({ start }) => dayOf(start));
  const ends = periods.map(({ end }) => dayOf(end));
  const firstDay = starts.reduce((a, b) => Math.min(a, b));
  const lastDay = ends.reduce((a, b) => Math.max(a, b));
  const indexByDay = new Int32Array(lastDay - firstDay + 1).fill(-1);
  books.forEach((_, index) => indexByDay.fill(index, starts[index] - firstDay, ends[index] - firstDay + 1));
  const bookOn = (day) => {
    const index = day < firstDay || day > lastDay ? -1 : indexByDay[day - firstDay];
    return index < 0 ? null : books[index];
  };
  const longestDays = ends.reduce((longest, end, index) => Math.max(longest, end - starts[index] + 1), 0);
  return { books, bookOn, firstDay, lastDay, longestDays };
}

function prepareWork(shift, bookOn, context) {
  const work = measureWork(shift, context);
  work.book = bookOn(shift.periodDate ? dayOf(shift.periodDate) : work.day);
  for (let index = 0; index < work.spans.length; index += 1)
    context.counts.markWorked(work.spans[index].workDay);
  if (work.terms.differentials.length > 0) coverWithDifferentials(work, context.clock);
  context.overtimeRates.addToAverages(work);
  return work;
}

/** Walks a shift's paid time through the counts, and posts it if its period was asked for. */
function postWorkedTime(work, totals, context) {
  const { counts, prices, explain } = context;
  const { book, terms, spans } = work;
  const period = book ?? { countedSeconds: 0 };
  for (let index = 0; index < spans.length; index += 1) {
    const span = spans[index];
    for (let done = 0; done < span.seconds;) {
      const seconds = counts.take(span.workDay, span.seconds - done, terms.overtime, period);
      let differentials = NONE;
      if (book !== null) {
        const quote =
          counts.overtime === null ? null : context.overtimeRates.quote(counts.overtime, work, span);
        const line = book.postTime(totals, quote === null ? terms.regularPrice : quote.price, seconds);
        if (explain && quote !== null && !line.bases.includes(quote.basis)) line.bases.push(quote.basis);
        if (span.differentials !== NONE) {
          differentials = priceDifferentials(span.differentials, quote, prices);
          for (const { price } of differentials) if (price !== null) book.postTime(totals, price, seconds);
        }
      }
      if (explain) addSegment(work, span, done, seconds, counts, differentials);
      done += seconds;
    }
  }
}

function findTopUp({ shift, terms, seconds }) {
  if (shift.kind === "leave" || terms.minimums.length === 0) return null;
  const minimum = terms.minimums.find(({ rule }) => !rule.tag || hasTag(shift, rule.tag));
  return minimum && minimum.seconds > seconds ? { ...minimum, seconds: minimum.seconds - seconds } : null;
}

function postWork(work, context) {
  const { book, shift } = work;
  const totals = book === null ? null : book.openShift(shift);
  postWorkedTime(work, totals, context);
  if (book === null) return;

  if (shift.kind === "leave") book.postTime(totals, work.terms.leavePrice, work.seconds);
  for (let index = 0; index < work.perShift.length; index += 1)
    book.postAmount(totals, work.perShift[index].price);
  const topUp = findTopUp(work);
  if (topUp !== null) book.postTime(totals, topUp.price, topUp.seconds);
  if (context.explain) totals.detail = detailOf(work, topUp);
}

function calculate({ job, rules, settings, shifts, bonuses, periods, explain = false }) {
  const ownRules = rules ?? [];
  const prices = new PriceList(ownRules);
  const context = {
    explain,
    prices,
    hundredths: settings.rounding === "hundredth",
    clock: new ZoneClock(job.timezone),
    dayStartMinute: job.dayStartsAt ? minuteOfClock(job.dayStartsAt) : null,
    termsFinder: new TermsFinder(job, ownRules, prices),
    counts: null,
    overtimeRates: null,
  };
  const { books, bookOn, firstDay, lastDay, longestDays } = openBooks(periods, context);

  const ordered = (shifts ?? []).filter((shift) => shift.end != null).sort(byStart);
  const lastEnd = ordered.reduce((latest, { end }) => Math.max(latest, end), -Infinity);
  context.counts = new Counts(
    Math.min(firstDay, Math.floor((ordered[0]?.start ?? Infinity) / DAY_MS)) - SPARE_DAYS,
    Math.max(lastDay, Math.floor(lastEnd / DAY_MS)) + SPARE_DAYS,
    weekStartOf(job, settings),
  );
  context.overtimeRates = new OvertimeRates(job, context);

  // Days in a row and average rates depend on later shifts of the same week or period, so a shift
  // waits for those before it is paid. Letting it go then keeps a long history's memory flat.
  const waitDays = Math.max(longestDays, 7) + SPARE_DAYS;
  const waiting = [];
  const works = [];
  ordered.forEach((shift) => {
    const work = prepareWork(shift, bookOn, context);
    while (waiting.length > 0 && waiting[0].day + waitDays < work.day) postWork(waiting.shift(), context);
    waiting.push(work);
    if (explain) works.push(work);
  });
  waiting.forEach((work) => postWork(work, context));
  for (const bonus of bonuses ?? []) bookOn(dayOf(bonus.date))?.bonuses.push(bonus);
  return { books, works, context };
}

/**
 * One estimate for each of `periods`, which must not overlap. Each has its totals, its `lines`, and
 * the totals of its `shifts`. With `explain`, lines also list their shifts, shifts have a `detail`,
 * and the estimate has `weeks`. A shift's `periodDate`, if it has one, picks its period.
 */
export function estimatePeriods(input) {
  if (input.periods.length === 0) return [];
  const { books, works, context } = calculate(input);
  return books.map((book) => book.toEstimate(context.explain ? describeWeeks(book, works, context) : null));
}

/** For the day, week and period that have an overtime rule: the seconds left before it starts, as of `now`. */
export function timeBeforeOvertime({ period, shifts, ...input }, now) {
  const started = shifts.filter((shift) => shift.start <= now);
  const { books, context } = calculate({ ...input, shifts: started, periods: [period] });
  const { clock, counts, dayStartMinute, termsFinder } = context;
  const minute = minuteOf(now);
  const workDay = workDayAt(clock.localMinute(minute), dayStartMinute ?? 0);
  const { overtime } = termsFinder.find(clock.localDay(minute));
  return SPAN_NAMES.map((name, span) => {
    const watching = overtime.filter((rule) => rule.span === span);
    const left = watching.map((rule) => counts.secondsUntil(rule, workDay, books[0].countedSeconds));
    return { span: name, seconds: Math.max(0, Math.min(...left)) };
  }).filter(({ seconds }) => Number.isFinite(seconds));
}
