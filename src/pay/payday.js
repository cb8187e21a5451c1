// A job's `payday` is null, `{ daysAfter }` or `{ monthDays }`, where a day past a month's end is its last.

import moment from "moment";

import { addDays, earlier } from "../utils/calendar";

export const MOST_DAYS_TO_PAYDAY = 60;

const LONGEST_MONTH_DAYS = 31;

function nextMonthDay(day, after) {
  const inMonth = (months) => {
    const month = moment.utc(after).startOf("month").add(months, "months");
    return month.date(Math.min(day, month.daysInMonth())).toISOString().slice(0, 10);
  };
  return inMonth(0) > after ? inMonth(0) : inMonth(1);
}

/** The date on which a period is paid; null if the job does not say. */
export function paydayOf({ payday }, { end }) {
  if (!payday) return null;
  if (!payday.monthDays) return addDays(end, payday.daysAfter);
  return payday.monthDays.map((day) => nextMonthDay(day, end)).reduce(earlier);
}

/** The dates that hold every period paid on the next payday from `date` on. */
export function paidRange({ payday }, date) {
  if (payday?.monthDays)
    return { start: addDays(date, -LONGEST_MONTH_DAYS), end: addDays(date, LONGEST_MONTH_DAYS) };
  return { start: addDays(date, -(payday?.daysAfter ?? 0)), end: date };
}

/** The paydays of a job's statements, in order: `{ date, statements }`, as one may pay several periods. */
export function paydaysOf(job, statements) {
  const paydays = [];
  for (const statement of job.payday ? statements : []) {
    const date = paydayOf(job, statement);
    if (paydays.at(-1)?.date === date) paydays.at(-1).statements.push(statement);
    else paydays.push({ date, statements: [statement] });
  }
  return paydays;
}

/** The first of them from `today` on, passing over one that only pays ended periods with no records. */
export function nextPayday(job, statements, today) {
  const mayPay = ({ end, shifts, bonuses }) => end >= today || shifts.length + bonuses.length > 0;
  return paydaysOf(job, statements).find((it) => it.date >= today && it.statements.some(mayPay)) ?? null;
}
