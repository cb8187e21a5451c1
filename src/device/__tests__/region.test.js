import { getCalendars, getLocales } from "expo-localization";

import { deviceRegion } from "../region";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function regionWith(locale, calendar) {
  getLocales.mockReturnValue([{ languageCode: "en", regionCode: "US", currencyCode: "USD", ...locale }]);
  getCalendars.mockReturnValue([
    { timeZone: "America/Chicago", firstWeekday: 1, uses24hourClock: false, ...calendar },
  ]);
  return deviceRegion();
}

test("a German phone", () => {
  const region = regionWith(
    { languageCode: "de", regionCode: "DE", currencyCode: "EUR" },
    { timeZone: "Europe/Berlin", firstWeekday: 2, uses24hourClock: true },
  );
  expect(region).toEqual({
    locale: "de-DE",
    currency: "EUR",
    weekStart: 1,
    timezone: "Europe/Berlin",
    uses24hourClock: true,
    dayFirst: true,
  });
});

test("an American phone starts the week on Sunday and writes the month first", () => {
  expect(regionWith()).toMatchObject({ weekStart: 0, dayFirst: false, uses24hourClock: false });
});

test.each([
  ["en", "GB", true],
  ["ja", "JP", false],
  ["ar", "EG", true],
  ["fr", null, true],
])("%s in %s writes the day first: %s", (languageCode, regionCode, dayFirst) => {
  expect(regionWith({ languageCode, regionCode }).dayFirst).toBe(dayFirst);
});

test("a region without a currency gets dollars", () => {
  expect(regionWith({ languageCode: "es", regionCode: "419", currencyCode: null }).currency).toBe("USD");
});
