/** Phones number the weekdays from 1 for Sunday. */
export const regionHabits = ({ currencyCode }, { firstWeekday, uses24hourClock }) => ({
  currency: currencyCode,
  weekStart: firstWeekday - 1,
  uses24hourClock,
});
