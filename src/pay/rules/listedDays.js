import { DAY_MS, dayOf, weekdayOfDay } from "../../utils/calendar";

const monthOfDay = (day) => new Date(day * DAY_MS).getUTCMonth() + 1;

/** Whether a day is `{ month, day }`, or `{ month, weekday, nth }` with −1 for the last. */
function fallsOn(entry, day, month, dayOfMonth) {
  if (entry.month !== month) return false;
  if (entry.day != null) return entry.day === dayOfMonth;
  if (entry.weekday !== weekdayOfDay(day)) return false;
  return entry.nth === -1 ? monthOfDay(day + 7) !== month : entry.nth === Math.ceil(dayOfMonth / 7);
}

/** Each minute of a day asks the same question, so the last answer is kept. */
function yearlyFilter(yearly) {
  let [askedDay, answer] = [NaN, false];
  return (day) => {
    if (day === askedDay) return answer;
    const date = new Date(day * DAY_MS);
    const [month, dayOfMonth] = [date.getUTCMonth() + 1, date.getUTCDate()];
    askedDay = day;
    answer = yearly.some((entry) => fallsOn(entry, day, month, dayOfMonth));
    return answer;
  };
}

/** A test of whether a day is in the rule's `weekdays`, `dates` or `yearly`; null when it names none. */
export function dayFilter({ weekdays, dates, yearly }) {
  if (weekdays?.length) return (day) => weekdays.includes(weekdayOfDay(day));
  if (!dates?.length && !yearly?.length) return null;
  const days = new Set(dates?.map(dayOf));
  const isYearly = yearly?.length ? yearlyFilter(yearly) : () => false;
  return (day) => days.has(day) || isYearly(day);
}
