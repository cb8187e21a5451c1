const DAY_MS = 86_400_000;
const PERIOD_DAYS = { weekly: [7], biweekly: [14], semimonthly: [13, 14, 15, 16], monthly: [28, 29, 30, 31] };
const AMERICAN = /medicare|\bfica\b|social security|oasdi|401\(?k|\bssn\b|\bfitw?\b|fed(eral)? ?(with|w\/h)/i;
const DAY_FIRST =
  /[£€₹]|provident fund|\bird (no|number)|national insurance|\bni (no|number|code)|\bpaye\b|\bpayg\b|superann|\babn\b|kiwisaver|\bprsi\b|tax code/i;

export const toDayNumber = (isoDate) => Date.parse(`${isoDate}T00:00:00Z`) / DAY_MS;
export const toIsoDate = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** The day number of a printed date, or null if no such day exists in that order. */
export function resolveDate(parts, dayFirst, nearDay) {
  const month = Number(parts.month ?? (dayFirst ? parts.second : parts.first));
  const day = Number(parts.day ?? (dayFirst ? parts.first : parts.second));
  const inYear = (year) => {
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() / DAY_MS : null;
  };
  if (parts.year) return inYear(Number(parts.year) + (parts.year.length === 2 ? 2000 : 0));
  if (nearDay === null) return null;
  const year = new Date(nearDay * DAY_MS).getUTCFullYear();
  const options = [year - 1, year, year + 1].map(inYear).filter((option) => option !== null);
  return options.sort((a, b) => Math.abs(a - nearDay) - Math.abs(b - nearDay))[0] ?? null;
}

/** Whether the days span a week, a fortnight, four weeks, a calendar month or half of one. */
export function isUsualPeriod(start, end) {
  const days = end - start + 1;
  const [from, next] = [start, end + 1].map((day) => new Date(day * DAY_MS).getUTCDate());
  if ([7, 14, 28].includes(days)) return true;
  if (days >= 28 && days <= 31) return from === next;
  return days >= 13 && days <= 16 && Math.abs(from - next) === 15;
}

export const isUsualPayDay = (payDate, end) => payDate - end >= -7 && payDate - end <= 21;

/** How much a set of dates looks like a pay period, and like one of this job's. */
export function plausibility({ periodStart: start, periodEnd: end, payDate }, hints) {
  let score = 0;
  if (start !== null && end !== null) {
    if (end >= start && end - start < 35) score += isUsualPeriod(start, end) ? 3 : 2;
    if (PERIOD_DAYS[hints.payFrequency]?.includes(end - start + 1)) score += 1;
  }
  if (payDate !== null && end !== null && isUsualPayDay(payDate, end)) score += 2;
  const cycle = { weekly: 7, biweekly: 14 }[hints.payFrequency];
  if (cycle && hints.anchorDate && end !== null && (end + 1 - toDayNumber(hints.anchorDate)) % cycle === 0) {
    score += 1;
  }
  if (hints.today && (payDate ?? end) > toDayNumber(hints.today) + 21) score -= 1;
  return score;
}

/** Whether the stub's taxes and currency point to day-first dates: true, false, or null for neither. */
export function dayFirstByCountry(page) {
  if (AMERICAN.test(page.text)) return false;
  return page.decimalComma || DAY_FIRST.test(page.text) ? true : null;
}
