import { NO_OVERTIME_REMARK, hasOvertimeRule, isPlanned, plannedTotals, statusOf } from "../pay/statements";
import { PAY_GROUPS, emptyTotals } from "../pay/totals";
import { compareWithStubs } from "../paystub/check/comparison";
import { describeComparison } from "../words/comparisonWords";
import { formatMoney } from "../utils/money";
import { localDate } from "../utils/zones";

export const STATUS_WORDS = {
  open: "Open",
  ended: "Ended",
  stubbed: "Paystub added",
  closed: "Closed",
  match: "Match",
  mismatch: "Mismatch",
  missing: "Missing",
};

const shiftEntry = (totals, now) => ({
  kind: totals.shift.leave ? "Paid leave" : "Shift",
  date: totals.shift.periodDate,
  isPlanned: isPlanned(totals.shift, now),
  // The break that was deducted, which an automatic break can make longer than the recorded one.
  worked: totals.shift.leave ? null : { ...totals.shift, breakMinutes: totals.detail.breakMinutes },
  tags: totals.shift.tags ?? [],
  note: totals.shift.note,
  totals,
});

const bonusEntry = ({ date, amountMinor, note }, today) => ({
  kind: "Bonus",
  date,
  isPlanned: date > today,
  worked: null,
  tags: [],
  note,
  totals: { ...emptyTotals(), bonus: amountMinor, grossEstimate: amountMinor },
});

function remarksOn(statement, now, today) {
  const planned = plannedTotals(statement, now, today).grossEstimate;
  const hasRoundedPunches = statement.shifts.some(({ detail }) => detail.punchRounding);
  return [
    !hasOvertimeRule(statement) && NO_OVERTIME_REMARK,
    planned > 0 &&
      `The estimate includes ${formatMoney(planned, statement.job.currency)} that is planned and not yet earned.`,
    hasRoundedPunches && "Times are as recorded. Hours are counted from the rounded punches.",
    statement.settings.rounding === "hundredth" && "Each shift's hours are rounded to the nearest 0.01 h.",
  ].filter(Boolean);
}

/**
 * What both formats say about an explained statement at the instant `now`. `sections` lists those
 * wanted of "summary", "shifts" and "comparison". Its `entries` add up to the statement.
 */
export function buildReport(statement, sections, now) {
  const { job } = statement;
  const today = localDate(now, job.timezone);
  const comparison = compareWithStubs(statement);
  const entries = [
    ...statement.shifts.map((totals) => shiftEntry(totals, now)),
    ...statement.bonuses.map((bonus) => bonusEntry(bonus, today)),
  ];
  return {
    statement,
    job,
    today,
    title: `${job.name} ${statement.start} to ${statement.end}`,
    status: STATUS_WORDS[statusOf(statement, today)],
    sections: sections.filter((section) => section !== "comparison" || comparison),
    groups: PAY_GROUPS.filter(({ key }) => key !== "leave" || statement.leaveSeconds > 0),
    entries: entries.sort((a, b) => Date.parse(a.date) - Date.parse(b.date)),
    remarks: remarksOn(statement, now, today),
    comparison: comparison && {
      lines: comparison.lines,
      remarks: [
        comparison.stubCount > 1 && `${comparison.stubCount} paystubs are added up.`,
        ...describeComparison(comparison, job.currency).notes,
        describeComparison(comparison, job.currency).method,
      ].filter(Boolean),
    },
  };
}
