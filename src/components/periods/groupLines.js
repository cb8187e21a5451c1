// The lines that each pay group opens into, as PayLine's props.

import { describeLine, formatLineTime } from "../../words/lineWords";
import { formatDay } from "../../utils/dates";
import { HOUR_SECONDS } from "../../utils/hours";
import { formatMoney } from "../../utils/money";

const SHARED_CENTS = "The line is rounded once and shared out, so a shift's last digit can be off by one.";

function hourlyLine(line, currency) {
  const isHourly = line.kind !== "perShift";
  const parts = line.shares.map(({ shift, seconds, pay }) => ({
    key: shift.id,
    label: `${formatDay(shift.periodDate)}${isHourly ? ` · ${formatLineTime(line, seconds)}` : ""}`,
    value: formatMoney(pay, currency),
  }));
  const isShared =
    isHourly &&
    line.shares.some(({ seconds, pay }) => Math.round((seconds * line.rate) / HOUR_SECONDS) !== pay);
  return { ...describeLine(line, currency), parts, footnote: isShared ? SHARED_CENTS : null };
}

/** A line of plain amounts, from `[id, label, minor]` entries; none if they are all zero. */
function amountLine(title, entries, currency, workings) {
  const paid = entries.filter(([, , minor]) => minor > 0);
  const total = paid.reduce((sum, [, , minor]) => sum + minor, 0);
  const parts = paid.map(([key, label, minor]) => ({ key, label, value: formatMoney(minor, currency) }));
  return paid.length > 0 ? [{ title, sum: formatMoney(total, currency), workings, parts }] : [];
}

export function linesOfGroup(key, { lines, shifts, bonuses, job: { currency } }) {
  const perShift = (field) =>
    shifts.map(({ shift }) => [shift.id, formatDay(shift.periodDate), shift[field]]);
  if (key === "tips") {
    return [
      ...amountLine("Tips on paycheck", perShift("tipsMinor"), currency),
      ...amountLine("Cash tips", perShift("cashTipsMinor"), currency, [
        "Left out when comparing with a paystub.",
      ]),
    ];
  }
  if (key === "bonus") {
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
  return lines.filter(({ group }) => group === key).map((line) => hourlyLine(line, currency));
}
