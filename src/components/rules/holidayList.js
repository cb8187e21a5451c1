// Edits to a rule's listed days, `{ dates, yearly }`.

import { inLeapYear, sameYearly, yearlyReadings } from "../../pay/ruleDays";

const inYearOrder = (entry) =>
  inLeapYear({ month: entry.month, day: entry.day ?? (entry.nth === -1 ? 28 : entry.nth * 7 - 3) });

export const withYearly = ({ dates, yearly }, entry) => ({
  dates,
  yearly: [...yearly, entry].sort((a, b) => (inYearOrder(a) < inYearOrder(b) ? -1 : 1)),
});

export const withoutYearly = ({ dates, yearly }, entries) => ({
  dates,
  yearly: yearly.filter((own) => !entries.some((entry) => sameYearly(own, entry))),
});

/** How a date is listed: "once", the yearly entry that falls on it, or null. */
export function listingOf({ dates, yearly }, date) {
  const entry = yearlyReadings(date).find((reading) => yearly.some((own) => sameYearly(own, reading)));
  return entry ?? (dates.includes(date) ? "once" : null);
}

/** The days with a date listed in that way and no other. */
export function withListing(days, date, listing) {
  const { dates, yearly } = withoutYearly(days, yearlyReadings(date));
  const others = dates.filter((other) => other !== date);
  if (listing === "once") return { dates: [...others, date].sort(), yearly };
  return listing ? withYearly({ dates: others, yearly }, listing) : { dates: others, yearly };
}
