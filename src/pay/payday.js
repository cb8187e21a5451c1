// A job's `payday` is null, `{ daysAfter }` or `{ monthDays }`, where a day past a month's end is its last.

import moment from "moment";

import { addDays, earlier } from "../utils/calendar";

export const MOST_DAYS_TO_PAYDAY = 60;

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

/** The earliest date of a period that can be paid on `date` or later. */
export const firstUnpaidDate = ({ payday }, date) =>
  addDays(date, payday?.monthDays ? -31 : -(payday?.daysAfter ?? 0));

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
