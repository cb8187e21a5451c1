import { DAY_MINUTES, modulo } from "../../utils/calendar";
import { shareOf } from "../cells/text";
import { ownRoles } from "./ownLayout";
import { QUALIFIED_DATE_RANK, columnsWith, guessesFor, keepBest } from "./roles";
import { hasAny } from "./topics";

const saysBreakWasTaken = ({ topics, isEmpty }) =>
  !isEmpty && topics.has("break") && !hasAny(topics, "paid", "money", "note", "aside", "planned");

const has = (roles, role) => roles.includes(role);

/** Drops a pair of times that repeats the first pair, as a second clock or a second format does. */
function dropRepeatedPairs(roles, { sample }, read) {
  const [starts, ends] = ["start", "end"].map((role) => columnsWith(roles, role));
  for (let pair = 1; pair < starts.length; pair += 1) {
    const rows = sample
      .map(({ cells }) =>
        [starts[0], ends[0], starts[pair]].map((index) => read.time(cells[index])?.time.minute),
      )
      .filter((minutes) => !minutes.includes(undefined));
    const isRepeat = ([start, , other]) => modulo(other - start + 30, DAY_MINUTES) <= 60;
    if (shareOf(rows, isRepeat) > 0.5) roles[starts[pair]] = roles[ends[pair] ?? starts[pair]] = null;
  }
}

/** "Clock in" may stand beside a plain "Out", and outrank the second pair's "In". */
function evenPairs(roles, guesses) {
  if (columnsWith(roles, "start").length === columnsWith(roles, "end").length) return;
  guesses.forEach((guess, index) => {
    if (["start", "end"].includes(guess?.role) && guess.rank >= 2) roles[index] = guess.role;
  });
}

/** Gives the times to columns whose headings say nothing, by their order. Returns whether it did. */
function placeUnnamedTimes(roles, { columns }) {
  if (has(roles, "times") || (has(roles, "start") && (has(roles, "end") || has(roles, "punch"))))
    return false;
  const isFree = ({ index, topics }) =>
    !roles[index] ||
    roles[index] === "date" ||
    (roles[index] === "hours" && topics.has("time") && !topics.has("total"));
  const free = columns.filter(
    (column) => column.hasClearTimes && isFree(column) && !hasAny(column.topics, "aside", "break"),
  );
  const wanted = (has(roles, "punch") ? ["start"] : ["start", "end"]).filter((role) => !has(roles, role));
  // A date column may carry a time that means nothing, such as midnight.
  const undated = free.filter(({ index }) => roles[index] !== "date");
  const chosen = undated.length >= wanted.length ? undated : free;
  if (chosen.length < wanted.length && !chosen[0]?.hasDates) return false;
  chosen.slice(0, wanted.length).forEach(({ index }, at) => (roles[index] = wanted[at]));
  return !has(roles, "punch");
}

function settleTips(roles, guesses, { columns }) {
  // Beside cash tips alone, plain "Tips" are the rest. Beside card tips too, they are the sum.
  const all = roles.indexOf("allTips");
  const hasCardTips = guesses.some((guess) => guess?.role === "tips" && guess.rank > 0);
  if (all >= 0 && !hasCardTips) {
    for (const index of columnsWith(roles, "tips")) roles[index] = null;
    if (guesses[all].rank === 1 || !has(roles, "cashTips")) roles[all] = "tips";
  }
  if (roles.some((role) => /tips/i.test(role))) return;
  // In a log of shifts, columns that say only "Cash" and "Card" are tips.
  const amounts = columns.filter(({ topics, hasAmounts }) => hasAmounts && topics.size === 1);
  for (const { index, topics } of amounts.filter(({ heading }) => !heading.includes(" "))) {
    if (hasAny(topics, "cash", "card")) roles[index] = topics.has("cash") ? "cashTips" : "tips";
  }
}

/** Whether another column is as likely to be the day worked: neither is plainly so, or two tables stand side by side. */
function hasRivalDate(roles, guesses) {
  const { rank } = guesses[roles.indexOf("date")] ?? {};
  const isTied = guesses.filter((guess) => guess?.role === "date" && guess.rank === rank).length > 1;
  const startCount = guesses.filter((guess) => guess?.role === "start").length;
  return isTied && (rank === QUALIFIED_DATE_RANK || startCount > 1);
}

/** Which of the columns that shifts need are missing: "date", "start", "end", "break" or null. */
export function missingRole(roles, { columns }, isConfirmed) {
  const timed = columns.filter(({ index }) => ["start", "times"].includes(roles[index]));
  if (!has(roles, "date") && !timed.some(({ hasWholeDates, hasSpans }) => hasWholeDates || hasSpans))
    return "date";
  const hasHours = roles.some((role) => /hours/i.test(role));
  const hasBreaks = has(roles, "break") || columnsWith(roles, "breakTime").length > 1;
  if (!hasBreaks && !hasHours && !isConfirmed && columns.some(saysBreakWasTaken)) return "break";
  if (has(roles, "times")) return null;
  if (!has(roles, "start")) return hasHours && !has(roles, "end") ? null : "start";
  if (!has(roles, "end")) return hasHours || has(roles, "punch") ? null : "end";
  return columnsWith(roles, "start").length === columnsWith(roles, "end").length ? null : "end";
}

/**
 * Guesses each column's role. `ranks` say how well each heading fits it. `isUnnamed` means that the
 * times were found by their values alone, and `isOwn` that this app wrote the file.
 */
export function guessLayout(table, read) {
  const own = ownRoles(table.columns);
  if (own) return { roles: own, ranks: own.map(() => 1), isOwn: true };
  const guesses = guessesFor(table.columns, read);
  const roles = keepBest(guesses);
  evenPairs(roles, guesses);
  dropRepeatedPairs(roles, table, read);
  if (has(roles, "start") && has(roles, "end")) {
    for (const index of [...columnsWith(roles, "times"), ...columnsWith(roles, "punch")]) roles[index] = null;
  }
  const isUnnamed = placeUnnamedTimes(roles, table);
  settleTips(roles, guesses, table);
  if (!has(roles, "date") && has(roles, "endDate") && !table.columns[roles.indexOf("start")]?.hasWholeDates) {
    roles[roles.indexOf("endDate")] = "date";
  }
  return {
    roles,
    ranks: guesses.map((guess) => guess?.rank ?? 0),
    isOwn: false,
    isUnnamed,
    hasRivalDate: hasRivalDate(roles, guesses),
  };
}
