// Questions about the days that rules list, for the editor's warnings and examples.

import { dayOf, weekdayOf } from "../utils/calendar";
import { dayFilter } from "./rules/listedDays";

// Long enough for February 29 to come round.
const YEARLY_REACH_DAYS = 4 * 366;

/** The first day from `firstDay` to `lastDay` that the rule's weekdays, dates or yearly days allow; or null. */
export function firstListedDay(rule, firstDay, lastDay = Infinity) {
  const isListed = dayFilter(rule) ?? (() => true);
  const dated = (rule.dates ?? []).map(dayOf).filter((day) => day >= firstDay);
  let found = Math.min(...dated);
  if (!rule.dates?.length || rule.yearly?.length) {
    const reach = Math.min(found, firstDay + YEARLY_REACH_DAYS);
    for (let day = firstDay; day < reach && day < found; day += 1) if (isListed(day)) found = day;
  }
  return Number.isFinite(found) && found <= lastDay ? found : null;
}

/** A yearly `{ month, day }` as a date, in a year that has every one of them. */
export const inLeapYear = ({ month, day }) =>
  ["2000", month, day].map((part) => String(part).padStart(2, "0")).join("-");

export const sameYearly = (a, b) =>
  a.month === b.month && (a.day != null ? a.day === b.day : a.weekday === b.weekday && a.nth === b.nth);

/** The weekdays, dates and yearly days that both rules list. */
export function sharedDays(a, b) {
  const lists = (rule, date) => !rule.weekdays?.length && dayFilter(rule)?.(dayOf(date));
  const dates = new Set([...(a.dates ?? []), ...(b.dates ?? [])]);
  return {
    weekdays: (a.weekdays ?? []).filter((weekday) => b.weekdays?.includes(weekday)),
    dates: [...dates].filter((date) => lists(a, date) && lists(b, date)).sort(),
    yearly: (a.yearly ?? []).filter((entry) => b.yearly?.some((other) => sameYearly(entry, other))),
  };
}

/** Whether `wider` lists every day that `rule` does. */
export function listsDaysOf(wider, rule) {
  const isListed = dayFilter(wider);
  if (isListed === null || wider.weekdays?.length === 7) return true;
  if (dayFilter(rule) === null) return false;
  const shared = sharedDays(wider, rule);
  return (
    shared.weekdays.length === (rule.weekdays?.length ?? 0) &&
    shared.yearly.length === (rule.yearly?.length ?? 0) &&
    (rule.dates ?? []).every((date) => isListed(dayOf(date)))
  );
}

/** The ways in which a date can come round each year. */
export function yearlyReadings(date) {
  const day = dayOf(date);
  const [month, dayOfMonth] = [Number(date.slice(5, 7)), Number(date.slice(8))];
  const weekday = weekdayOf(date);
  const byWeekday = [1, 2, 3, 4, -1].map((nth) => ({ month, weekday, nth }));
  return [{ month, day: dayOfMonth }, ...byWeekday.filter((entry) => dayFilter({ yearly: [entry] })(day))];
}
