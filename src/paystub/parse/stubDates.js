import { CONFIDENCE, finding, isLegible } from "./confidence";
import { findDateCells } from "./dateLabels";
import {
  dayFirstByCountry,
  isUsualPayDay,
  isUsualPeriod,
  plausibility,
  resolveDate,
  toDayNumber,
  toIsoDate,
} from "./dateOrder";
import { guessDates } from "./guessedDates";

const FIELDS = ["payDate", "periodStart", "periodEnd"];

function resolveAll(page, found, dayFirst, hints) {
  const printed = [...FIELDS.map((field) => found[field]?.cell), ...page.rows.flat()];
  const dated = printed.find((cell) => cell?.parts?.year);
  const today = hints.today ? toDayNumber(hints.today) : null;
  // A stub without a year is far more often from the past months than from the coming ones.
  const nearDay = (dated && resolveDate(dated.parts, dayFirst, null)) ?? (today && today - 150);
  const days = {};
  for (const field of FIELDS) {
    days[field] = found[field] ? resolveDate(found[field].cell.parts, dayFirst, nearDay) : null;
  }
  // A bare "Start date" may be the day of hiring.
  if (!found.periodStart?.isClear && days.periodEnd - days.periodStart > 366) days.periodStart = null;
  const readable = FIELDS.filter((field) => days[field] !== null).length;
  const impossible = page.rows
    .flat()
    .filter((cell) => cell.parts?.year && resolveDate(cell.parts, dayFirst, null) === null).length;
  return {
    days,
    dayFirst,
    hasYear: Boolean(dated),
    score: plausibility(days, hints) + 2 * readable - 2 * impossible,
  };
}

/** Pay date, period start and period end, each `{ value, confidence }` or null. */
export function findStubDates(page, hints) {
  const labelled = findDateCells(page);
  const byCountry = dayFirstByCountry(page);
  const expected = byCountry ?? hints.dayFirst ?? false;
  const [usual, swapped] = [expected, !expected].map((dayFirst) =>
    resolveAll(page, labelled, dayFirst, hints),
  );
  const lead = usual.score - swapped.score;
  const [chosen, other] = lead < (byCountry === null ? 0 : -1) ? [swapped, usual] : [usual, swapped];
  const isOrderSure = Math.abs(lead) >= 2 || (byCountry !== null && lead >= 0);

  const { payDate, periodStart: start, periodEnd: end } = chosen.days;
  const hasPeriod = start !== null && end !== null;
  const isPeriodUsual = hasPeriod && isUsualPeriod(start, end);
  const isPayDayUsual = payDate !== null && end !== null && isUsualPayDay(payDate, end);
  const isPeriodPossible = !hasPeriod || (end >= start && end - start < 35);

  const guesses = guessDates(page, chosen.days, chosen.dayFirst);

  const rate = (field) => {
    const day = chosen.days[field];
    if (day === null)
      return field in guesses ? { value: toIsoDate(guesses[field]), confidence: CONFIDENCE.guessed } : null;
    const { cell, isClear, isDisputed } = labelled[field];
    const isPayDate = field === "payDate";
    const isBacked =
      isPayDate || !hasPeriod ? isPayDayUsual : isPeriodUsual && (isPayDayUsual || payDate === null);
    const isRead = page.exactText ? isPayDate || isPeriodPossible : isBacked;
    const isProven = !isPayDate && isPeriodUsual && isPayDayUsual;
    const isSure =
      chosen.hasYear &&
      !isDisputed &&
      (isOrderSure || other.days[field] === day) &&
      (isProven || (isClear && isRead && isLegible(cell)));
    return finding(toIsoDate(day), isSure);
  };
  return Object.fromEntries(FIELDS.map((field) => [field, rate(field)]));
}
