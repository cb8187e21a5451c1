import { modulo, weekdayOfDay } from "../../utils/calendar";
import { DAY, PERIOD, WEEK } from "../rules/ruleTypes";

/** The day, week and period counts that overtime rules watch, over a range of work days. */
export class Counts {
  constructor(firstDay, lastDay, weekStart) {
    this.firstDay = firstDay - modulo(weekdayOfDay(firstDay) - weekStart, 7);
    const days = lastDay - this.firstDay + 1;
    this.worked = new Uint8Array(days);
    this.daySeconds = new Int32Array(days);
    this.weekSeconds = new Int32Array(Math.ceil(days / 7));

    // What the latest `take` found.
    this.overtime = null;
    this.countedInWeek = false;
  }

  weekOf(day) {
    return Math.floor((day - this.firstDay) / 7);
  }

  firstDayOfWeek(week) {
    return this.firstDay + week * 7;
  }

  markWorked(day) {
    this.worked[day - this.firstDay] = 1;
  }

  /** Which day in a row this is, if worked. No rule looks past the seventh. */
  daysInARow(day, acrossWeeks) {
    const index = day - this.firstDay;
    const most = acrossWeeks ? Math.min(7, index + 1) : (index % 7) + 1;
    let run = 1;
    while (run < most && this.worked[index - run] === 1) run += 1;
    return run;
  }

  /** Seconds until an overtime rule covers work on this day: 0 or less once it does. */
  secondsUntil({ span, threshold, holdsOn }, day, periodSeconds) {
    if (span === WEEK) return threshold - this.weekSeconds[this.weekOf(day)];
    if (span === PERIOD) return threshold - periodSeconds;
    if (holdsOn !== null && !holdsOn(day, this)) return Infinity;
    return threshold - this.daySeconds[day - this.firstDay];
  }

  /**
   * Counts up to `seconds` of work, stopping where the paying rule could change, and returns how
   * many it took. `ranked` has the best-paying rule first; `period` holds the period's count.
   */
  take(day, seconds, ranked, period) {
    let paying = null;
    let dayRuleLeads = false;
    let weekLeft = seconds;
    let periodLeft = seconds;
    for (let index = 0; index < ranked.length; index += 1) {
      const overtime = ranked[index];
      const left = this.secondsUntil(overtime, day, period.countedSeconds);
      if (left <= 0) {
        paying ??= overtime;
        if (overtime.span === PERIOD) continue;
        dayRuleLeads = overtime.span === DAY;
        break;
      }
      if (overtime.span === DAY) seconds = Math.min(seconds, left);
      else if (overtime.span === WEEK) weekLeft = Math.min(weekLeft, left);
      else periodLeft = Math.min(periodLeft, left);
    }

    const countedInPeriod = paying === null || paying.span === PERIOD;
    if (countedInPeriod) seconds = Math.min(seconds, periodLeft);
    if (!dayRuleLeads) seconds = Math.min(seconds, weekLeft);

    this.daySeconds[day - this.firstDay] += seconds;
    if (!dayRuleLeads) this.weekSeconds[this.weekOf(day)] += seconds;
    if (countedInPeriod) period.countedSeconds += seconds;
    this.overtime = paying;
    this.countedInWeek = !dayRuleLeads;
    return seconds;
  }
}
