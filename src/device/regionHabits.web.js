import countryToCurrency from "country-to-currency";

/** In the browser expo-localization gives null for all three, so they come from the language tag. */
export function regionHabits({ languageTag }) {
  const locale = new Intl.Locale(languageTag).maximize();
  // Intl numbers Monday 1 to Sunday 7. Not every browser has week data.
  const firstDay = locale.getWeekInfo?.().firstDay ?? 7;
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions();
  return { currency: countryToCurrency[locale.region], weekStart: firstDay % 7, uses24hourClock: !hour12 };
}
