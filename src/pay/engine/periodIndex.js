import { dateOf, dayOf, modulo } from "../../utils/calendar";
import { periodContaining } from "../periods";
import { OF_CYCLE, OF_PERIOD, countWatchedBy, cycleKeyOf } from "./overtimeRules";
import { PeriodBook } from "./periodBook";

function countIn(counts, key, fields) {
  if (!counts.has(key)) counts.set(key, { ...fields, countedSeconds: 0 });
  return counts.get(key);
}

/** The books of the periods asked for, and the count of every period and cycle, by day. */
export class PeriodIndex {
  constructor(job, rules, periods, options) {
    this.job = job;
    this.books = periods.map((period) => new PeriodBook(period, options));
    const starts = periods.map(({ start }) => dayOf(start));
    const ends = periods.map(({ end }) => dayOf(end));
    this.firstDay = starts.reduce((a, b) => Math.min(a, b));
    this.lastDay = ends.reduce((a, b) => Math.max(a, b));
    this.longestDays = ends.reduce((longest, end, index) => Math.max(longest, end - starts[index] + 1), 0);
    this.bookIndexes = new Int32Array(this.lastDay - this.firstDay + 1).fill(-1);
    starts.forEach((start, index) =>
      this.bookIndexes.fill(index, start - this.firstDay, ends[index] - this.firstDay + 1),
    );

    this.countsPeriods = rules.some((rule) => countWatchedBy(rule) === OF_PERIOD);
    this.otherPeriods = new Map();
    const cycleRules = rules.filter((rule) => countWatchedBy(rule) === OF_CYCLE);
    this.cycles = [...new Map(cycleRules.map((rule) => [cycleKeyOf(rule), rule]))].map(([key, rule]) => ({
      key,
      days: rule.cycleDays,
      anchor: dayOf(rule.cycleStart),
      counts: new Map(),
    }));
  }

  bookOn(day) {
    const index = day < this.firstDay || day > this.lastDay ? -1 : this.bookIndexes[day - this.firstDay];
    return index < 0 ? null : this.books[index];
  }

  /** The count of a period that was not asked for. What it pays as overtime still feeds tiers and cycles. */
  otherCountOn(day) {
    return countIn(
      this.otherPeriods,
      this.countsPeriods ? periodContaining(this.job, dateOf(day)).start : null,
    );
  }

  cycleCountsOn(day) {
    return this.cycles.map(({ key, days, anchor, counts }) => {
      const firstDay = day - modulo(day - anchor, days);
      return countIn(counts, firstDay, { key, firstDay, days });
    });
  }

  /** Gives a work its book, if its period was asked for, and the counts that it adds to. */
  place(work) {
    const { periodDate } = work.shift;
    const day = periodDate ? dayOf(periodDate) : work.day;
    work.book = this.bookOn(day);
    work.periodCount = work.book ?? this.otherCountOn(day);
    if (this.cycles.length > 0) work.cycleCounts = this.cycleCountsOn(work.day);
  }
}
