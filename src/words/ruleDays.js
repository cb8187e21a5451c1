// The days and dates of a rule, in words.

import { inLeapYear } from "../pay/ruleDays";
import { isSet } from "../records/validation";
import { formatDate, formatMonthDay, formatMonthName, formatWeekdays, weekdayName } from "../utils/dates";
import { listInWords } from "../utils/numbers";

const MOST_DAYS_SPELLED = 3;
const NTH = { 1: "first", 2: "second", 3: "third", 4: "fourth", [-1]: "last" };

/** "Dec 25" or "fourth Thursday of November" */
const yearlyDay = ({ month, day, weekday, nth }) =>
  day == null
    ? `${NTH[nth]} ${weekdayName(weekday)} of ${formatMonthName(month)}`
    : formatMonthDay(inLeapYear({ month, day }));

export const everyYear = (entry) => `Every ${yearlyDay(entry)}`;

export const hasDates = ({ dates, yearly }) => isSet(dates) || isSet(yearly);

/** "on Sat and Sun", "on Dec 25 each year", "on 6 days each year"; "" for any day. */
export function onDays(rule) {
  if (isSet(rule.weekdays)) {
    return rule.weekdays.length === 7 ? "on any day" : `on ${formatWeekdays(rule.weekdays)}`;
  }
  const [dates, yearly] = [rule.dates ?? [], rule.yearly ?? []];
  const count = dates.length + yearly.length;
  if (count === 0) return "";
  if (count <= MOST_DAYS_SPELLED) {
    const once = dates.length > 0 && `on ${listInWords(dates.map(formatDate))}`;
    const days = yearly.map((entry) => (entry.day == null ? `the ${yearlyDay(entry)}` : yearlyDay(entry)));
    const repeated = days.length > 0 && `on ${listInWords(days)} each year`;
    return [once, repeated].filter(Boolean).join(" and ");
  }
  return dates.length === 0 ? `on ${count} days each year` : `on ${count} chosen days`;
}

/** When a version is in force: "From Jun 1, 2026"; null for always. */
export function ruleDates({ from, to }) {
  if (from && to) return from === to ? `On ${formatDate(from)}` : `${formatDate(from)} to ${formatDate(to)}`;
  if (from) return `From ${formatDate(from)}`;
  return to ? `Until ${formatDate(to)}` : null;
}
