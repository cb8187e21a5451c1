import { parseHours, parseMinutes } from "../hours";
import { parseAmount } from "../money";
import { parseMultiplier } from "../numbers";

const AMOUNTS = {
  USD: {
    "15,50": 1550,
    "$15.50": 1550,
    " 1,234.56": 123456,
    "1.234,56": 123456,
    ".5": 50,
    "US$ 15": 1500,
    "15.50/hr": 1550,
    "19.99 usd": 1999,
    " ": null,
  },
  EUR: { "1 234,56 €": 123456, "15,-": 1500, "1.234.567": 123456700 },
  JPY: { "¥1,200": 1200, "1200円": 1200, "１，２００": 1200 },
  KWD: { "1.250": 1250, "KD 0,750": 750, "KD.500": 500, "١٫٢٥٠": 1250, "1,234.567": 1234567 },
  INR: { "₹1,23,456.50": 12345650, "Rs. 500": 50000, "५००": 50000 },
  SEK: { "150,50 kr": 15050, "150:-": 15000, "1\u00a0500 kr/h": 150000 },
};

describe.each(Object.entries(AMOUNTS))("%s", (currency, spellings) => {
  test.each(Object.entries(spellings))("reads “%s”", (text, value) =>
    expect(parseAmount(text, currency)).toEqual({ value }),
  );
});

test.each([
  ["1,234", "USD", "thousands or decimals"],
  ["1,250", "KWD", "thousands or decimals"],
  ["0.555", "USD", "at most 2 decimals"],
  ["15.5", "JPY", "no decimals"],
  ["$-5", "USD", "negative"],
  ["$", "USD", "in digits"],
  ["15 50", "USD", "Use digits"],
  ["1e3", "USD", "Use digits"],
  ["1,2,3", "USD", "Use digits"],
])("refuses “%s” in %s", (text, currency, reason) =>
  expect(parseAmount(text, currency).error).toMatch(reason),
);

test("hours, minutes and multipliers are read exactly or refused", () => {
  const read = (parse, texts) => texts.map((text) => parse(text).value ?? "refused");
  expect(read(parseHours, ["7,5 h", "7:30", "7h30", "7:20", "7:60"])).toEqual([
    7.5,
    7.5,
    7.5,
    "refused",
    "refused",
  ]);
  expect(read(parseMinutes, ["30 min", "0:45", "1h", "7.5"])).toEqual([30, 45, 60, "refused"]);
  expect(read(parseMultiplier, ["×1.5", "1,125", "2x", "1.00001"])).toEqual([1.5, 1.125, 2, "refused"]);
});
