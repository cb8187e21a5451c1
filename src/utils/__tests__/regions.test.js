import { formatDate, formatDay, formatMonth, formatRange } from "../dates";
import { formatHours, parseDuration, parseMinutes, parseRoundedHours } from "../hours";
import { setRegion } from "../locale";
import { currencySigns, formatMoney, parseAmount, parseRate, typedAmount, typedRate } from "../money";

const goTo = (locale) => setRegion({ locale, uses24hourClock: true });
const plainSpaces = (text) => text.replace(/\s/g, " ");

afterEach(() => {
  jest.restoreAllMocks();
  goTo("en-US");
});

test.each([
  ["en-US", "Jun 1 – 7, 2026", "May 31 – Jun 6, 2026", "€1,395.75"],
  ["en-GB", "1 – 7 Jun 2026", "31 May – 6 Jun 2026", "€1,395.75"],
  ["de-DE", "1. – 7. Juni 2026", "31. Mai – 6. Juni 2026", "1.395,75 €"],
  ["fr-FR", "1 – 7 juin 2026", "31 mai – 6 juin 2026", "1 395,75 €"],
  ["ja-JP", "2026年6月1 – 7日", "2026年5月31日 – 6月6日", "€1,395.75"],
])("%s writes ranges and amounts its own way", (locale, inMonth, acrossMonths, amount) => {
  goTo(locale);
  expect(formatRange({ start: "2026-06-01", end: "2026-06-07" })).toBe(inMonth);
  expect(formatRange({ start: "2026-05-31", end: "2026-06-06" })).toBe(acrossMonths);
  expect(plainSpaces(formatMoney(139575, "EUR"))).toBe(amount);
});

test("days, months and hours follow the region", () => {
  goTo("de-DE");
  expect([formatDay("2026-06-01"), formatMonth("2026-06"), formatHours(26400)]).toEqual([
    "Mo., 1. Juni",
    "Juni 2026",
    "7,33 h",
  ]);
});

test.each(["th-TH", "fa-IR", "ar-EG"])("%s keeps the Gregorian year and plain digits", (locale) => {
  goTo(locale);
  expect(formatDate("2026-06-01")).toContain("2026");
});

test.each(["th-TH", "fa-IR", "ar-EG", "bn-BD"])("%s keeps them where Intl ignores the request", (locale) => {
  for (const name of ["NumberFormat", "DateTimeFormat"]) {
    const Formatter = Intl[name];
    jest.spyOn(Intl, name).mockImplementation((tag, options) => new Formatter(tag.split("-u-")[0], options));
  }
  goTo(locale);
  expect(formatRange({ start: "2026-06-01", end: "2026-06-07" })).toBe("1 – 7 Jun 2026");
  expect(formatMoney(139575, "EUR")).toBe("€1,395.75");
  expect(currencySigns("EUR")).toEqual({ before: "€", after: "" });
});

const LOCALES = [
  "en-US",
  "en-IN",
  "de-DE",
  "de-CH",
  "fr-FR",
  "fr-CA",
  "pt-BR",
  "sv-SE",
  "ja-JP",
  "ar-EG",
  "he-IL",
];

test.each(LOCALES)("in %s, what the app writes reads back the same", (locale) => {
  goTo(locale);
  for (const currency of ["USD", "EUR", "JPY", "KWD", "SEK"]) {
    for (const minor of [0, 5, 1250, 18255, 123456789]) {
      const rate = minor + 0.5;
      expect(parseAmount(typedAmount(minor, currency), currency)).toEqual({ value: minor });
      expect(parseAmount(formatMoney(minor, currency), currency)).toEqual({ value: minor });
      expect(parseRate(typedRate(minor, currency), currency)).toEqual({ value: minor });
      expect(parseRate(typedRate(rate, currency), currency)).toEqual({ value: rate });
    }
  }
});

test("a rate has two more decimals than its currency, and thousands are never taken for decimals", () => {
  expect(parseRate("18.2555", "USD")).toEqual({ value: 1825.55 });
  expect(parseRate("18.25555", "USD").error).toBe("USD rates have at most 4 decimals.");
  expect(parseRate("1,250", "USD").error).toMatch("could be thousands or decimals");
  expect(parseRate("1,250", "JPY")).toEqual({ value: 1250 });
  expect([typedRate(1850, "USD"), typedRate(1825.5, "USD"), typedRate(1200, "JPY")]).toEqual([
    "18.50",
    "18.255",
    "1200",
  ]);
});

test.each(["38:30", "٣٨:٣٠", "３８:３０", "３８：３０", "۳۸:۳۰", "٣٨٫٥ h"])(
  "%s is 38 and a half hours",
  (typed) => {
    expect(parseDuration(typed)).toEqual({ value: 38.5 * 3600 });
  },
);

test("minutes take other digits too, and a stub's hours round to a hundredth", () => {
  expect(parseMinutes("٣٠ min")).toEqual({ value: 30 });
  expect(parseRoundedHours("38:20")).toEqual({ value: 38.33 });
});
