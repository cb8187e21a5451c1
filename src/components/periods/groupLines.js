// The lines that each pay group opens into, as PayLine's props.

import { formatDay } from "../../utils/dates";
import { formatExactHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import { describeLine, formatQuantity, hasSharedRounding } from "../../words/lineWords";

const SHARED_CENTS = "The line is rounded once and shared out, so a shift's last digit can be off by one.";

function ruleLine(line, currency) {
  const isOnce = line.kind === "perShift" || line.kind === "floor";
  const parts = line.shares.map((share) => ({
    key: share.shift.id,
    label: `${formatDay(share.shift.periodDate)}${isOnce ? "" : ` · ${formatQuantity(line, share, currency)}`}`,
    value: formatMoney(share.pay, currency),
  }));
  const { title, sum, workings } = describeLine(line, currency);
  return { title, sum, workings, parts, footnote: hasSharedRounding(line) ? SHARED_CENTS : null };
}

/** A line of plain amounts, from `[id, label, minor]` entries; none if they are all zero. */
function amountLine(title, entries, currency, workings) {
  const paid = entries.filter(([, , minor]) => minor !== 0);
  const total = paid.reduce((sum, [, , minor]) => sum + minor, 0);
  const parts = paid.map(([key, label, minor]) => ({ key, label, value: formatMoney(minor, currency) }));
  return paid.length > 0 ? [{ title, sum: formatMoney(total, currency), workings, parts }] : [];
}

function enteredLines(key, { shifts, bonuses, job: { currency } }) {
  const perShift = (field, sign = 1) =>
    shifts.map(({ shift }) => [shift.id, formatDay(shift.periodDate), sign * (shift[field] ?? 0)]);
  if (key === "tips") {
    return [
      ...amountLine("Tips on paycheck", perShift("tipsMinor"), currency),
      ...amountLine("Cash tips", perShift("cashTipsMinor"), currency, [
        "Left out when comparing with a paystub.",
      ]),
      ...amountLine("Tip-out", perShift("tipOutMinor", -1), currency, [
        "Passed on to others. It does not come off the paycheck, so it is left out when comparing with a paystub.",
      ]),
    ];
  }
  if (key !== "bonus") return [];
  const dated = bonuses.map(({ id, date, note, amountMinor }) => [
    id,
    [formatDay(date), note].filter(Boolean).join(" · "),
    amountMinor,
  ]);
  return [
    ...amountLine("Bonuses on shifts", perShift("bonusMinor"), currency),
    ...amountLine("Bonuses by date", dated, currency),
  ];
}

export const linesOfGroup = (key, statement) => [
  ...statement.lines
    .filter(({ group }) => group === key)
    .map((line) => ruleLine(line, statement.job.currency)),
  ...enteredLines(key, statement),
];

/** The entries behind one kind of time that is kept apart, as FigureLine's props. */
export const timeByEntry = (field, { shifts }) =>
  shifts
    .filter((totals) => totals[field] > 0)
    .map((totals) => ({
      key: totals.shift.id,
      label: formatDay(totals.shift.periodDate),
      value: formatExactHours(totals[field]),
    }));
