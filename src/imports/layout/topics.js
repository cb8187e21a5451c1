import { fold } from "../cells/text";
import { VOCABULARY } from "./vocabulary";

const LONGEST_LABEL = 80;
const NO_TOPICS = new Set();

// A file that was not saved as Unicode has a placeholder where each accented letter was.
const patternOf = (word) =>
  fold(word.replace(/[à-ÿ]/g, "[$&\uFFFD]")).replace(/_/g, " ").replace(/\*/g, "\\S*");

const PATTERNS = Object.entries(VOCABULARY).map(([topic, words]) => [
  topic,
  new RegExp(` (?:${words.split(/\s+/).map(patternOf).join("|")}) `),
]);

// Little words that mean "from" or "to" only on their own: "Hora de salida" is an end, "Time in hours" no start.
const LINKS = / (?:de|do|a|van|on|to|till|ab|final) (?=\S)| in (?=h|min|sec|std|dec|dez|eur)/g;

export const wordsOf = (label) =>
  fold(label.replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/[!-@[-`{-~]+/g, " ")
    .replace(/\s+/g, " ")
    .trim();

/** The set of VOCABULARY's topics that a heading or a label touches. */
export function topicsOf(label) {
  if (label.length > LONGEST_LABEL || /^[\d\s.,:/-]*$/.test(label)) return NO_TOPICS;
  const words = ` ${wordsOf(label).replace(LINKS, " ")} `;
  const topics = new Set(PATTERNS.filter(([, pattern]) => pattern.test(words)).map(([topic]) => topic));
  if (/\/ ?(h|hr|hour|std)\b/i.test(label)) topics.add("hourly");
  if (/[$€£¥]/.test(label)) topics.add("money");
  if (label.includes("%")) topics.add("share");
  return topics;
}

export const hasAny = (topics, ...wanted) => wanted.some((topic) => topics.has(topic));
