import { hasOvertimeRule } from "../pay/statements";
import { formatRange } from "../utils/dates";
import { formatMoney } from "../utils/money";
import { plural } from "../utils/numbers";
import { NO_OVERTIME_REMARK } from "./periodSummary";
import { sharedWeekNotes } from "./weekWords";

export const SHARED_ROUNDING =
  "Each line of a period's pay is rounded once and then shared among its shifts, so two equal shifts can differ in the last digit.";

export const ROUNDED_HOURS = "Hours are shown to four decimals. Totals are added up from the exact times.";

export const APART_REMARK = "Time on call and banked overtime are not among the paid hours.";

export const CURRENCIES_APART = "Amounts in different currencies are not added together.";

export const BY_DATE_WORKED =
  "Shifts are included by the date on which they start, not by the date on which they are paid.";

export const cutRemark = ({ job, statement, covered }) =>
  `These dates cut the ${job.name} pay period of ${formatRange(statement)}. Only ${formatRange(covered)} is included, ` +
  `and the whole period comes to ${formatMoney(statement.grossEstimate, job.currency)}.`;

export const plannedRemark = ({ earned, planned }, currency) =>
  `Earned so far: ${formatMoney(earned.grossEstimate, currency)}. Planned: ${formatMoney(planned.grossEstimate, currency)}.`;

export const stubCountRemark = (count) => `${plural(count, "paystub")} are added up.`;

/** What a reader needs to know of how a period was figured. */
const methodRemarks = (statement) =>
  [
    !hasOvertimeRule(statement) && NO_OVERTIME_REMARK,
    statement.shifts.some(({ detail }) => detail.punchRounding || detail.lengthRounding) &&
      "Times are as recorded. Hours are counted after the job's rounding.",
    statement.settings.rounding === "hundredth" && "Each shift's hours are rounded to the nearest 0.01 h.",
    statement.shifts.some(({ shift }) => shift.status === "open") &&
      "A shift that is still on the clock is earned up to the time of this report. Any rest of its plan is planned.",
  ].filter(Boolean);

/** `hours` writes a number of seconds as the report does. */
export const periodRemarks = (statement, hours) => [
  ...methodRemarks(statement),
  ...sharedWeekNotes(statement, hours),
];
