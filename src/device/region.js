import { getCalendars, getLocales } from "expo-localization";

import { regionHabits } from "./regionHabits";

function writesDayFirst({ languageCode, regionCode }) {
  // iOS sets the region apart from the language, and dates follow the region.
  const tag = [languageCode, regionCode, "u-ca-gregory-nu-latn"].filter(Boolean).join("-");
  const written = new Date(2000, 10, 22).toLocaleDateString(tag);
  return written.indexOf("22") < written.indexOf("11");
}

/** The device's own settings. `weekStart` is 0 for Sunday. */
export function deviceRegion() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const { currency, weekStart, uses24hourClock } = regionHabits(locale, calendar);
  return {
    // A locale such as es-419 names no country, and so no currency.
    currency: currency ?? "USD",
    weekStart,
    timezone: calendar.timeZone,
    uses24hourClock,
    dayFirst: writesDayFirst(locale),
  };
}
