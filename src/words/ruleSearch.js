import MiniSearch from "minisearch";

import { RULE_KINDS } from "./ruleKinds";
import { SITUATIONS } from "./ruleSituations";

export const BARE_KINDS = Object.entries(RULE_KINDS).map(([type, { title, detail }]) => ({
  title,
  detail,
  rules: [{ type }],
}));

const CHOICES = [...SITUATIONS, ...BARE_KINDS];

/** The situation or bare kind with this title. */
export const choiceTitled = (title) => CHOICES.find((choice) => choice.title === title);

let index = null;

function buildIndex() {
  const built = new MiniSearch({ fields: ["title", "detail", "also"] });
  built.addAll(CHOICES.map((choice, id) => ({ ...choice, id })));
  return built;
}

const plain = (words) =>
  words
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();

function closeness({ title, detail, also = "" }, phrase) {
  if (plain(title) === phrase) return 2;
  return [title, detail, also].some((words) => ` ${plain(words)}`.includes(` ${phrase}`)) ? 1 : 0;
}

const MOST_GUESSES = 6;

/**
 * The choices that have every word, even unfinished: first those that have them as typed, then the commonest.
 * Failing that, the best that have any of the words, or one a letter out.
 */
export function searchChoices(query) {
  index ??= buildIndex();
  const phrase = plain(query);
  const matches = index
    .search(query, { prefix: true, combineWith: "AND" })
    .sort((a, b) => closeness(CHOICES[b.id], phrase) - closeness(CHOICES[a.id], phrase) || a.id - b.id);
  const guesses = () =>
    index
      .search(query, { fuzzy: (word) => word.length > 4 && 1, boost: { title: 3 } })
      .slice(0, MOST_GUESSES);
  return (matches.length > 0 ? matches : guesses()).map(({ id }) => CHOICES[id]);
}

export const AVERAGE_RATE_REMARK =
  "To figure overtime on an average rate, or on a minimum rate, open the job's Overtime options.";

const SET_ELSEWHERE = [
  [/\b(average|blended|weighted|regular rate)/, AVERAGE_RATE_REMARK],
  [
    /\b(toil|lieu|comp time|banked)/,
    "Overtime taken as time off is marked on the shift, once the job has an overtime rule.",
  ],
  [
    /\b(tip ?out|cash tips|bonus|sick|pto|paid leave)/,
    "Tips, bonuses and paid leave need no rule: enter them when you log a shift.",
  ],
  [
    /\b(raise|pay rise|weekly pay|four weekly|payday)/,
    "A raise and the pay schedule are set on the job itself.",
  ],
];

/** Where to find what people search for here, but is not a rule; or null. */
export const pointerFor = (query) => SET_ELSEWHERE.find(([words]) => words.test(plain(query)))?.[1] ?? null;
