import { getCalendars, getLocales } from "expo-localization";

import { regionHabits } from "./regionHabits";

function writesDayFirst(tag) {
  const written = new Date(2000, 10, 22).toLocaleDateString(`${tag}-u-ca-gregory-nu-latn`);
  return written.indexOf("22") < written.indexOf("11");
}

/** The device's own settings. `weekStart` is 0 for Sunday. */
export function deviceRegion() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const { currency, weekStart, uses24hourClock } = regionHabits(locale, calendar);
  // iOS sets the region apart from the language, and dates follow the region.
  const tag = [locale.languageCode, locale.regionCode].filter(Boolean).join("-");
  return {
    locale: tag,
    // A locale such as es-419 names no country, and so no currency.
    currency: currency ?? "USD",
    weekStart,
    timezone: calendar.timeZone,
    uses24hourClock,
    dayFirst: writesDayFirst(tag),
  };
}
