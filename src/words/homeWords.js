// A period in a line or two. Each figure says what it counts.

import { splitOf } from "../pay/planned";
import { paidSeconds, workedSeconds } from "../pay/totals";
import { daysBetween } from "../utils/calendar";
import { formatDay, formatRange } from "../utils/dates";
import { formatHours } from "../utils/hours";
import { formatMoney } from "../utils/money";
import { plural } from "../utils/numbers";

/** "$400.00 earned · $160.00 planned"; null for a period with no plans. */
export function splitText(statement, today) {
  const { earned, planned, hasPlans } = splitOf(statement, today);
  const money = ({ grossEstimate }) => formatMoney(grossEstimate, statement.job.currency);
  return hasPlans ? `${money(earned)} earned · ${money(planned)} planned` : null;
}

export const periodRowDetails = (statement, today) => [
  `${statement.job.name} · ${formatHours(paidSeconds(statement))}`,
  splitText(statement, today),
];

export function datesText(statement, today) {
  const daysLeft = daysBetween(today, statement.end);
  const left = daysLeft < 0 ? "ended" : daysLeft === 0 ? "last day" : `${plural(daysLeft, "day")} left`;
  return `${formatRange(statement)} · ${left}`;
}

/** "This period: 24.00 h worked, 3.50 h of leave, 16.00 h planned" */
export function hoursText(statement, today) {
  const { earned, planned } = splitOf(statement, today);
  const parts = [
    [earned.leaveSeconds, "of leave"],
    [earned.standbySeconds, "on call"],
    [workedSeconds(planned) + planned.leaveSeconds, "planned"],
  ].filter(([seconds]) => seconds > 0);
  const list = [[workedSeconds(earned), "worked"], ...parts].map(
    ([seconds, what]) => `${formatHours(seconds)} ${what}`,
  );
  return `This period: ${list.join(", ")}`;
}

const SPAN_WORDS = {
  day: "today",
  rolling: "in these 24 hours",
  week: "this week",
  period: "this period",
  cycle: "this cycle",
};

/** For one of `timeBeforeOvertime`'s spans. */
export function countdownText({ span, seconds, counted }) {
  const count = `${formatHours(counted)} counted`;
  return seconds > 0
    ? `${formatHours(seconds)} before overtime ${SPAN_WORDS[span]} (${count})`
    : `In overtime ${SPAN_WORDS[span]} (${count})`;
}

/** "$800.00 for Jun 7 – 13, 2026", of one of `paydaysOf`. */
export function paydayAmount({ statements }, today) {
  const money = (amountOf) =>
    formatMoney(
      statements.reduce((sum, statement) => sum + amountOf(statement), 0),
      statements[0].job.currency,
    );
  const dates = formatRange({ start: statements[0].start, end: statements.at(-1).end });
  const amount = `${money(({ grossEstimate }) => grossEstimate)} gross for ${dates}`;
  if (!statements.some((statement) => splitOf(statement, today).hasPlans)) return amount;
  return `${amount}, of which ${money((statement) => splitOf(statement, today).planned.grossEstimate)} is planned`;
}

export const paydayTitle = ({ date }, today) =>
  date === today ? "Payday today" : `Payday ${formatDay(date)}`;

export const CLOCK_IN_ENDED_PERIOD = "The shift on the clock counts here, in the period that it began in.";
