import { DAY_MINUTES, modulo, weekdayOfDay } from "../../utils/calendar";
import { DAY, PERIOD, WEEK } from "../rules/ruleTypes";
import { compare } from "./fraction";
import { OF_CYCLE, OF_DAY, OF_PERIOD, OF_RUN, OF_WEEK } from "./overtimeRules";
import { cutSpans } from "./spans";

/** The counts that overtime rules watch, over a range of work days. A work holds its period's and cycles'. */
export class Counts {
  constructor(firstDay, lastDay, weekStart) {
    // Held as an integer, so that the sums on it are too.
    this.firstDay = (firstDay - modulo(weekdayOfDay(firstDay) - weekStart, 7)) | 0;
    const days = lastDay - this.firstDay + 1;
    this.wholeDaySeconds = new Int32Array(days);
    this.daySeconds = new Int32Array(days);
    this.dayOvertime = new Int32Array(days);
    this.weekSeconds = new Int32Array(Math.ceil(days / 7));
    this.latestRuns = new Map();

    // What the latest `take` found.
    this.overtime = null;
    this.countedInWeek = false;
    this.countedInPeriod = false;
  }

  weekOf(day) {
    return Math.floor((day - this.firstDay) / 7);
  }

  firstDayOfWeek(week) {
    return this.firstDay + week * 7;
  }

  /** Notes a shift's time ahead of counting it, for the rules that look at whole days. */
  foresee({ spans }) {
    for (let index = 0; index < spans.length; index += 1)
      this.wholeDaySeconds[spans[index].workDay - this.firstDay] += spans[index].seconds;
  }

  wholeDay(day) {
    return this.wholeDaySeconds[day - this.firstDay];
  }

  countLeave({ day, seconds, periodCount, cycleCounts }) {
    this.weekSeconds[this.weekOf(day)] += seconds;
    for (const count of [periodCount, ...cycleCounts]) count.countedSeconds += seconds;
  }

  /** Puts each span in its run of 24 hours. Every week opens its own. */
  joinRuns({ spans }) {
    for (let index = 0; index < spans.length; index += 1) {
      const span = spans[index];
      const week = this.weekOf(span.workDay);
      span.run = this.runAt(week, span.from);
      this.latestRuns.set(week, span.run);
      cutSpans(spans, span.run.until);
    }
  }

  runAt(week, minute) {
    const run = this.latestRuns.get(week);
    return run && minute < run.until ? run : { until: minute + DAY_MINUTES, countedSeconds: 0 };
  }

  /** Whether this day, if worked, is at least the `dayNumber`-th in a row. */
  isInARow(day, dayNumber, acrossWeeks) {
    const index = day - this.firstDay;
    if ((acrossWeeks ? index : index % 7) < dayNumber - 1) return false;
    for (let back = 1; back < dayNumber; back += 1)
      if (this.wholeDaySeconds[index - back] === 0) return false;
    return true;
  }

  /** Which worked day of its week this is, if worked. */
  daysWorkedInWeek(day) {
    const index = day - this.firstDay;
    let days = 1;
    for (let back = index % 7; back > 0; back -= 1) if (this.wholeDaySeconds[index - back] > 0) days += 1;
    return days;
  }

  /** The count that an overtime rule watches, at a span of a work. */
  secondsCounted({ count, cycleKey }, span, work) {
    if (count === OF_DAY) return this.daySeconds[span.workDay - this.firstDay];
    if (count === OF_WEEK) return this.weekSeconds[this.weekOf(span.workDay)];
    if (count === OF_PERIOD) return work.periodCount.countedSeconds;
    if (count === OF_RUN) return span.run.countedSeconds;
    if (count === OF_CYCLE) return work.cycleCounts.find(({ key }) => key === cycleKey).countedSeconds;
    return this.dayOvertime[span.workDay - this.firstDay];
  }

  /** Seconds until an overtime rule covers a span: 0 or less once it does. */
  secondsUntil(overtime, span, work) {
    const { threshold, holdsOn, margin } = overtime;
    if (holdsOn !== null && !holdsOn(span.workDay, this)) return Infinity;
    if (margin > 0 && this.wholeDay(span.workDay) <= threshold + margin) return Infinity;
    return threshold - this.secondsCounted(overtime, span, work);
  }

  /**
   * Counts up to `seconds` of a span, stopping where the paying rule could change, and returns how
   * many it took. `ranked` and `tiers` each have the best-paying rule first.
   */
  take(span, seconds, work, ranked, tiers) {
    let paying = null;
    let dayRuleLeads = false;
    let weekLeft = seconds;
    let periodLeft = seconds;
    for (let index = 0; index < ranked.length; index += 1) {
      const overtime = ranked[index];
      const left = this.secondsUntil(overtime, span, work);
      if (left <= 0) {
        paying ??= overtime;
        if (overtime.span === PERIOD) continue;
        dayRuleLeads = overtime.span === DAY;
        break;
      }
      if (left >= seconds) continue;
      if (overtime.span === DAY) seconds = left;
      else if (overtime.span === WEEK) weekLeft = Math.min(weekLeft, left);
      else periodLeft = Math.min(periodLeft, left);
    }

    this.overtime = paying;
    this.countedInWeek = !dayRuleLeads;
    this.countedInPeriod = paying === null || paying.span === PERIOD;
    if (this.countedInPeriod && periodLeft < seconds) seconds = periodLeft;
    if (!dayRuleLeads && weekLeft < seconds) seconds = weekLeft;
    if (paying !== null && tiers.length > 0) seconds = this.raiseToTier(span, seconds, work, tiers);
    this.add(span, seconds, work);
    return seconds;
  }

  raiseToTier(span, seconds, work, tiers) {
    for (const tier of tiers) {
      if (compare(tier.extra, this.overtime.extra) <= 0) break;
      const left = this.secondsUntil(tier, span, work);
      if (left <= 0) this.overtime = tier;
      else seconds = Math.min(seconds, left);
    }
    return seconds;
  }

  add({ workDay, run }, seconds, { periodCount, cycleCounts }) {
    const index = workDay - this.firstDay;
    this.daySeconds[index] += seconds;
    if (run !== null) run.countedSeconds += seconds;
    if (this.overtime !== null) this.dayOvertime[index] += seconds;
    if (this.countedInWeek) this.weekSeconds[(index - (index % 7)) / 7] += seconds;
    if (!this.countedInPeriod) return;
    periodCount.countedSeconds += seconds;
    for (let cycle = 0; cycle < cycleCounts.length; cycle += 1) cycleCounts[cycle].countedSeconds += seconds;
  }
}
