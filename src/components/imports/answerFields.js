// The answers that a reading can be given, each with its field. `options(reading, today)` are its choices.

import { formatClock, formatDate } from "../../utils/dates";

const YEARS_OFFERED = 12;

const ORDER_NAMES = { dmy: "Day first", mdy: "Month first", ymd: "Year first" };

const hourOptions = (hours, valueOf) =>
  hours.map((hour) => {
    const time = `${String(hour).padStart(2, "0")}:00`;
    return { value: valueOf(hour, time), label: formatClock(time) };
  });

export const ANSWER_FIELDS = {
  person: {
    label: "Whose shifts",
    isOffered: ({ people }) => people?.length > 1,
    options: ({ people }) => people.map((name) => ({ value: name, label: name })),
  },
  startTime: {
    label: "Each day starts at",
    isOffered: ({ lacksStarts }) => lacksStarts,
    options: () =>
      hourOptions(
        Array.from({ length: 24 }, (_, hour) => hour),
        (_, time) => time,
      ),
  },
  dateOrder: {
    label: "Order of dates",
    isOffered: ({ dates }) => dates?.choices.length > 1,
    guess: ({ dates }) => dates.order,
    options: ({ dates }) =>
      dates.choices.map(({ order, date }) => ({
        value: order,
        label: date ? `${ORDER_NAMES[order]}: ${formatDate(date)}` : ORDER_NAMES[order],
      })),
  },
  year: {
    label: "Year of the first date",
    isOffered: ({ firstYear }) => firstYear !== undefined,
    guess: ({ firstYear }) => firstYear,
    options: (_, today) =>
      Array.from({ length: YEARS_OFFERED }, (__, back) => Number(today.slice(0, 4)) + 1 - back).map(
        (year) => ({ value: year, label: String(year) }),
      ),
  },
  earliestHour: {
    label: "Earliest start",
    isOffered: ({ earliestHour }) => earliestHour !== undefined,
    guess: ({ earliestHour }) => earliestHour,
    options: () => hourOptions([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], (hour) => hour),
  },
  breakUnit: {
    label: "Breaks are written as",
    isOffered: ({ breakUnit, isOwn }) => Boolean(breakUnit) && !isOwn,
    guess: ({ breakUnit }) => breakUnit,
    options: () => [
      { value: "minutes", label: "Minutes: 30 or 0:30" },
      { value: "hours", label: "Hours: 0.5 or 0:30" },
      { value: "minutesOrHours", label: "Minutes, with 1 for an hour" },
      { value: "hoursDotMinutes", label: "Hours and minutes: 0.30" },
      { value: "minutesAndSeconds", label: "Minutes and seconds: 30:00" },
      { value: "seconds", label: "Seconds: 1800" },
      { value: "days", label: "Parts of a day: 0.0208" },
    ],
  },
  trust: {
    label: "Where they differ, go by",
    isOffered: ({ hoursDisagree, answers }) => hoursDisagree || Boolean(answers.trust),
    options: () => [
      { value: "times", label: "The times and breaks" },
      { value: "hours", label: "The hours: the rest is a break" },
    ],
  },
};

export const ROLE_OPTIONS = Object.entries({
  date: "Date",
  start: "Start",
  end: "End",
  endDate: "End date",
  times: "Start and end together",
  punch: "In or out",
  break: "Unpaid break",
  breakTime: "Start or end of a break",
  breakPay: "Whether the break is paid",
  hours: "Paid hours",
  regularHours: "Regular hours",
  overtimeHours: "Overtime hours",
  job: "Job",
  rate: "Hourly rate",
  tips: "Tips on paycheck",
  cashTips: "Cash tips",
  allTips: "Total tips",
  tipOut: "Tip-out",
  bonus: "Bonus",
  note: "Note",
  tags: "Tags",
  kind: "Type or status",
  deleted: "Whether it was deleted",
  person: "Person",
  zone: "Time zone",
}).map(([value, label]) => ({ value, label }));
