import { DAY_MS, HOUR_MS } from "../../utils/calendar";
import { remembering } from "../../utils/remembering";
import { fold } from "./text";

const LANGUAGES = "en de de-AT fr es it pt nl sv da nb pl cs ro tr ru uk fi hu id".split(" ");
// Spreadsheets shorten these in their own way.
const OTHER_MONTHS = { mrz: 3, mrt: 3, maerz: 3 };
const A_SUNDAY = Date.UTC(2023, 0, 1);

const wordOf = (text) =>
  fold(text)
    .replace(/^\d+\.? ?(de )?|[\d.]/g, "")
    .trim();

function namesIn(language, instants, styles) {
  return styles.flatMap((style) => {
    const format = new Intl.DateTimeFormat(language, { ...style, timeZone: "UTC" });
    return instants.map((instant, index) => ({ name: wordOf(format.format(instant)), index }));
  });
}

function finder(languages, instants, styles, shortest) {
  const namesOf = remembering((language) => namesIn(language, instants, styles));
  return remembering((word) => {
    for (const language of word.length >= shortest ? languages : []) {
      const found = namesOf(language).filter(({ name }) => name.startsWith(word));
      if (found.length > 0 && found.every(({ index }) => index === found[0].index)) return found[0].index;
    }
    return null;
  });
}

/**
 * Reads folded names and their abbreviations: `monthOf` gives 1 to 12 and `weekdayOf` 0 (Sunday) to 6,
 * or null. Weekdays' abbreviations clash between languages, so only the locale's and English are read.
 */
export function calendarNames(locale) {
  const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2023, month, 15));
  const days = Array.from({ length: 7 }, (_, day) => A_SUNDAY + day * DAY_MS);
  const monthStyles = [{ month: "long" }, { month: "short" }, { month: "long", day: "numeric" }];
  const findMonth = finder(["en", locale, ...LANGUAGES], months, monthStyles, 3);
  return {
    monthOf: (word) => OTHER_MONTHS[word] ?? (findMonth(word) === null ? null : findMonth(word) + 1),
    weekdayOf: finder([locale, "en"], days, [{ weekday: "long" }, { weekday: "short" }], 2),
  };
}

/** "dmy", "mdy" or "ymd": the order in which the locale writes a date in digits. */
export function dateOrderOf(locale) {
  const options = { year: "numeric", month: "numeric", day: "numeric", timeZone: "UTC" };
  const tag = `${locale.split("-u-")[0]}-u-ca-gregory-nu-latn`;
  const written = new Intl.DateTimeFormat(tag, options).format(Date.UTC(2033, 10, 22));
  if (written.indexOf("33") < written.indexOf("22")) return "ymd";
  return written.indexOf("22") < written.indexOf("11") ? "dmy" : "mdy";
}

export const usesHalfDays = (locale) =>
  !new Intl.DateTimeFormat(locale, { hour: "numeric", timeZone: "UTC" }).format(13 * HOUR_MS).includes("13");
