import { addDays } from "../utils/calendar";

/** The first days, as "MM-DD", of the tax years that a report offers. */
export const TAX_YEAR_STARTS = ["01-01", "03-01", "04-01", "04-06", "07-01"];

const START_BY_COUNTRY = {
  ZA: "03-01",
  HK: "04-01",
  IN: "04-01",
  NZ: "04-01",
  GB: "04-06",
  AU: "07-01",
  BD: "07-01",
  PK: "07-01",
};

export const usualTaxYearStart = (locale) => START_BY_COUNTRY[locale.split("-").at(-1)] ?? "01-01";

/** The twelve months from a `firstDay` ("MM-DD") that hold a date. */
export function yearAround(date, firstDay = "01-01") {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < firstDay ? 1 : 0);
  return { start: `${year}-${firstDay}`, end: addDays(`${year + 1}-${firstDay}`, -1) };
}

export function monthAround(date) {
  const start = `${date.slice(0, 7)}-01`;
  return { start, end: addDays(`${addDays(start, 31).slice(0, 7)}-01`, -1) };
}
