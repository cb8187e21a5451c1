// Well-known days to pick from, so that they need not be found on a calendar. Which ones a job pays is the
// user's to say.

const on = (name, month, day) => ({ name, entry: { month, day } });
const onWeekday = (name, month, nth, weekday = 1) => ({ name, entry: { month, weekday, nth } });

const NEW_YEAR = on("New Year's Day", 1, 1);
const CHRISTMAS = on("Christmas Day", 12, 25);
const BOXING_DAY = on("Boxing Day", 12, 26);
const ANZAC_DAY = on("Anzac Day", 4, 25);

const BY_CURRENCY = {
  USD: [
    NEW_YEAR,
    onWeekday("MLK Day", 1, 3),
    onWeekday("Presidents' Day", 2, 3),
    onWeekday("Memorial Day", 5, -1),
    on("Juneteenth", 6, 19),
    on("Independence Day", 7, 4),
    onWeekday("Labor Day", 9, 1),
    on("Veterans Day", 11, 11),
    onWeekday("Thanksgiving", 11, 4, 4),
    on("Christmas Eve", 12, 24),
    CHRISTMAS,
  ],
  GBP: [
    NEW_YEAR,
    onWeekday("Early May bank holiday", 5, 1),
    onWeekday("Spring bank holiday", 5, -1),
    onWeekday("Late August bank holiday", 8, -1),
    CHRISTMAS,
    BOXING_DAY,
  ],
  CAD: [
    NEW_YEAR,
    on("Canada Day", 7, 1),
    onWeekday("Labour Day", 9, 1),
    onWeekday("Thanksgiving", 10, 2),
    on("Remembrance Day", 11, 11),
    CHRISTMAS,
    BOXING_DAY,
  ],
  AUD: [NEW_YEAR, on("Australia Day", 1, 26), ANZAC_DAY, CHRISTMAS, BOXING_DAY],
  NZD: [NEW_YEAR, on("Waitangi Day", 2, 6), ANZAC_DAY, onWeekday("Labour Day", 10, 4), CHRISTMAS, BOXING_DAY],
};

/** `{ name, entry }`s, where an entry is one of a rule's `yearly` days. */
export const wellKnownHolidays = (currency) =>
  BY_CURRENCY[currency] ?? [NEW_YEAR, on("May Day", 5, 1), CHRISTMAS];
