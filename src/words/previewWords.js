// What saving a shift or a bonus would do.

import { isPlanned } from "../pay/planned";
import { formatDay, formatRange } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { formatMoney, formatMoneyChange } from "../utils/money";
import { entrySeconds, shiftName } from "./shiftRows";

function timeText(totals) {
  const hours = formatExactHours(entrySeconds(totals));
  if (totals.shift.kind === "standby") return `${hours} on call`;
  return totals.bankedSeconds > 0 ? `${hours} worked` : `${hours} paid`;
}

/** The editor's footer: what saving adds to the period, over the shift's own time. */
export function footerTexts({ added, totals, statement }, isNew) {
  const { currency } = statement.job;
  if (added === 0 && !isNew) {
    return {
      figure: "No change",
      caption: `${timeText(totals)} · ${formatMoney(totals.grossEstimate, currency)}`,
    };
  }
  return { figure: formatMoneyChange(added, currency), caption: `to the period · ${timeText(totals)}` };
}

export function periodSentence({ added, statement }) {
  const [was, becomes] = [statement.grossEstimate - added, statement.grossEstimate].map((minor) =>
    formatMoney(minor, statement.job.currency),
  );
  return added === 0
    ? `The period ${formatRange(statement)} stays at ${becomes}.`
    : `Saving takes the period ${formatRange(statement)} from ${was} to ${becomes}.`;
}

export function knockOnSentence({ shift, before, after, statement }) {
  const seconds = after.otSeconds - before.otSeconds;
  const what = `${formatExactHours(Math.abs(seconds))} of ${formatDay(shift.periodDate)}`;
  const pay = `${formatMoneyChange(after.grossEstimate - before.grossEstimate, statement.job.currency)} on that shift`;
  return seconds > 0
    ? `This pushes ${what} into overtime (${pay}).`
    : `This takes ${what} out of overtime (${pay}).`;
}

/** What a reviewed shift does to plans, and whether it becomes one. */
export const planSentences = ({ accepted, replacedPlans, shortenedPlans }, job) => [
  ...accepted.filter(isPlanned).map(() => "This is a plan: it is in the period's gross, but not yet earned."),
  ...replacedPlans.map((plan) => `This replaces the plan for ${shiftName(plan, job)}.`),
  ...shortenedPlans.map((plan) => `This shortens a plan to ${shiftName(plan, job)}.`),
];
