import { DAY_MINUTES } from "../../utils/calendar";
import { fold, withoutExponent } from "./text";

const NUMBER = "(\\d+(?:[.,]\\d+)?|[.,]\\d+)";
const HOURS = "(?:h[a-z]*|std|stunden?|u|uur|t|tim[a-z]*|or[ae]|godz|ч|時間|小时)\\.?";
const MINUTES = "(?:m|mn|min[a-z]*|мин|分|分钟|['′])\\.?";
const SECONDS = "(?:s|se[ck][a-z]*)\\.?";

const BARE = new RegExp(`^${NUMBER}$`);
const CLOCK = new RegExp(`^(\\d+):(\\d\\d)(?::(\\d\\d)(?:\\.\\d+)?)? ?(?:(${HOURS})|(${MINUTES}))?$`);
const IN_UNITS = new RegExp(
  `^(?:${NUMBER} ?${HOURS},? ?(?:(\\d\\d)$)?)?(?:${NUMBER} ?${MINUTES} ?)?(?:${NUMBER} ?${SECONDS})?$`,
);
const FRACTIONS = { "1⁄2": ".5", "1/2": ".5", "1⁄4": ".25", "3⁄4": ".75" };

const numberOf = (digits = "0") => Number(digits.replace(",", "."));

/**
 * A length of time as written: `{ minutes }` where it names its unit, `{ clock: [7, 30], saysMinutes }`
 * for "7:30", and `{ number }` for bare digits. Null if the text is no length.
 */
export function readLength(cell) {
  const text = withoutExponent(fold(cell))
    .replace(/^[-−]|^pt(?=\d)/, "")
    .replace(/ ?(1[⁄/][24]|3⁄4)/, (whole, fraction) => FRACTIONS[fraction] ?? whole);
  if (text === "" || text.length > 40) return null;
  if (BARE.test(text)) return { number: numberOf(text) };
  const [, first, second, third = 0, saysHours, saysMinutes] = text.match(CLOCK) ?? [];
  if (third || saysHours) return { minutes: first * 60 + Number(second) + third / 60 };
  if (first) return { clock: [Number(first), Number(second)], saysMinutes: Boolean(saysMinutes) };
  const parts = text.match(IN_UNITS)?.slice(1).map(numberOf);
  return parts ? { minutes: parts[0] * 60 + parts[1] + parts[2] + parts[3] / 60 } : null;
}

const hoursAndMinutes = ([hours, minutes]) => hours * 60 + minutes;

/** The ways to take a column's bare numbers and "7:30"s, in minutes. */
const UNITS = {
  hours: { number: (number) => number * 60 },
  minutes: { number: (number) => number },
  // 7.30 for seven and a half hours.
  hoursDotMinutes: { number: (number) => Math.floor(number) * 60 + Math.round((number % 1) * 100) },
  // A hand-kept column of 30, 45 and 1.
  minutesOrHours: { number: (number) => (number <= 2 ? number * 60 : number) },
  minutesAndSeconds: { number: (number) => number, clock: ([minutes, seconds]) => minutes + seconds / 60 },
  seconds: { number: (number) => number / 60 },
  // A spreadsheet's time with its format lost.
  days: { number: (number) => number * DAY_MINUTES },
};

export const LENGTH_UNITS = Object.keys(UNITS);

export function minutesOf(length, unit) {
  // "18:25 min" has seconds, except in a column where "0:30 min" is half an hour.
  if (length.saysMinutes && unit !== "minutes") return UNITS.minutesAndSeconds.clock(length.clock);
  if (length.clock) return (UNITS[unit].clock ?? hoursAndMinutes)(length.clock);
  return length.minutes ?? UNITS[unit].number(length.number);
}

const hundredthsOf = (number) => Math.round((number % 1) * 100);

/** The likeliest unit of a column of breaks, from its lengths and the topics of its heading. */
export function likelyBreakUnit(lengths, topics) {
  const clocks = lengths.filter(({ clock }) => clock);
  const labelled = clocks.filter(({ saysMinutes }) => saysMinutes);
  if (labelled.length > 0) return labelled.some(({ clock }) => clock[0] >= 2) ? "minutesOrHours" : "minutes";
  if (clocks.some(({ clock }) => clock[0] >= 10)) return "minutesAndSeconds";
  const numbers = lengths.map(({ number }) => number).filter((number) => number > 0);
  if (topics.has("seconds") || (numbers.length > 0 && numbers.every((number) => number >= 300)))
    return "seconds";
  if (topics.has("minutes")) return "minutes";
  if (numbers.length > 0 && numbers.every((number) => number < 0.07)) return "days";
  if (numbers.some((number) => number >= 5)) {
    return numbers.every((number) => number <= 2 || number % 5 === 0) ? "minutesOrHours" : "minutes";
  }
  const parts = numbers.map(hundredthsOf).filter(Boolean);
  const areMinutes =
    parts.some((part) => part >= 30) && parts.every((part) => [15, 20, 30, 45].includes(part));
  return areMinutes ? "hoursDotMinutes" : "hours";
}

/** The likeliest unit of a column of hours worked. */
export function likelyHoursUnit(lengths, topics) {
  const numbers = lengths.map(({ number }) => number).filter((number) => number > 0);
  const usual = numbers.sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
  if (topics.has("seconds") || usual > 1440) return "seconds";
  return topics.has("minutes") || usual > 24 ? "minutes" : "hours";
}
