// A column's role says what is read from it. Each guess has a rank, and of the columns with one role
// only those of the highest rank keep it: "Clock in" outranks "Scheduled start".

import { bestOf, fold, shareOf } from "../cells/text";
import { punchOf } from "../rows/punches";
import { isTimeOff } from "../rows/sorting";
import { hasAny, wordsOf } from "./topics";

// Several columns can share these: they are paired, added up or joined.
const SHARED_ROLES = ["start", "end", "times", "breakTime", "tips", "cashTips", "person", "note", "kind"];

const guess = (role, rank = 1) => ({ role, rank });

function tipsRole({ topics, heading }) {
  if (hasAny(topics, "share", "hourly", "hours", "rate", "aside")) return null;
  if (/\b(tip(s|ped)? ?outs?|shared?|paid out|given)\b/.test(wordsOf(heading))) return guess("tipOut");
  if (!topics.has("tips")) return guess("tips", 0);
  if (topics.has("card") && !/cash (and|&|\+)|(and|&|\+) cash/i.test(heading)) return guess("tips", 2);
  if (topics.has("cash") && !topics.has("card")) return guess("cashTips");
  return topics.has("paid") ? guess("allTips", 0) : guess("allTips", topics.has("total") ? 2 : 1);
}

function breakRole(column, read) {
  const { topics, values } = column;
  if (hasAny(topics, "money", "rate", "id", "planned", "note", "aside")) return null;
  if (!column.isEmpty && !column.hasBreaks && !column.hasTimes) {
    const saysPay = values.some((cell) => hasAny(read.topics(cell), "paid", "unpaid"));
    return saysPay || topics.has("paid") ? guess("breakPay") : null;
  }
  if (topics.has("paid") && !topics.has("unpaid")) return null;
  const isClock = hasAny(topics, "start", "end", "resume") && !(topics.has("start") && topics.has("end"));
  const isTimeOfDay = (cell) => /^(0?[6-9]|1\d|2[0-3]):\d\d$|\d ?[ap]m$/i.test(cell) && read.time(cell);
  if (isClock || shareOf(values, isTimeOfDay) > 0.5) return column.hasTimes ? guess("breakTime") : null;
  if (topics.has("unpaid")) return guess("break", 3);
  // Beside another column of breaks, "Breaks" is how many there were, and a rest break is the paid one.
  const isCount =
    /breaks/i.test(column.heading) && topics.size === 1 && values.every((cell) => /^[0-4]$/.test(cell));
  if (isCount || /\brest\b/i.test(column.heading)) return guess("break", 0.5);
  return guess("break", topics.has("total") ? 2 : 1);
}

function punchRank({ topics, hasClearTimes, hasSpans }) {
  if (topics.has("planned")) return 0;
  if (hasAny(topics, "rounded", "aside")) return 1;
  if (!hasClearTimes && !hasSpans) return 1.5;
  return topics.has("actual") ? 3 : 2;
}

function edgeRole(column) {
  const { topics } = column;
  if (hasAny(topics, "aside", "overtime", "money", "id") && !column.hasClearTimes) return null;
  if (/period|week|creat|modif|approv|travel/.test(fold(column.heading))) return null;
  const edge = topics.has("end") ? "end" : "start";
  const isDate = column.hasWholeDates || (column.hasDates && hasAny(topics, "date", "day"));
  if (column.hasTimes && (column.hasClearTimes || !isDate)) return guess(edge, punchRank(column));
  return isDate ? guess(edge === "end" ? "endDate" : "date", topics.has("planned") ? 1 : 4) : null;
}

/** The rank of a date that may be of something other than the work, such as "Hire date" or "Date paid". */
export const QUALIFIED_DATE_RANK = 2.5;

function dateRole({ topics, heading, hasWholeDates, hasClearTimes }) {
  const isNamed = topics.has("date") || (topics.has("day") && hasWholeDates);
  if (hasAny(topics, "aside", "money", "total", "rate") || (topics.has("hours") && !isNamed)) return null;
  if (topics.has("date")) {
    const words = wordsOf(heading.replace(/\(.*\)/, ""));
    const isOfWork = hasAny(topics, "hours", "time", "actual") || /work|business|^\S+$/.test(words);
    return guess("date", isOfWork ? 3 : QUALIFIED_DATE_RANK);
  }
  // A form's timestamp is when the row was written, which can be after the day worked.
  if (hasWholeDates) return guess("date", hasClearTimes ? 1.5 : 2);
  return topics.has("day") ? guess("date", 0) : null;
}

function hoursRole({ topics, heading }) {
  if (hasAny(topics, "hourly", "rate", "planned", "aside")) return null;
  if (hasAny(topics, "money", "id") && !/(hours|hrs)$/i.test(heading)) return null;
  if (topics.has("overtime")) return guess("overtimeHours");
  if (topics.has("unpaid")) return guess("break", 0);
  if (topics.has("regular")) return guess("regularHours");
  if (hasAny(topics, "daily", "rounded")) return guess("hours", 1);
  if (hasAny(topics, "paid", "without")) return guess("hours", 4);
  return guess("hours", topics.has("hours") ? 3 : 2);
}

function textRole(column, read) {
  const { topics, values, heading } = column;
  if (topics.has("zone")) return guess("zone");
  if (topics.has("deleted")) return guess("deleted");
  if (topics.has("note")) return guess("note");
  if (topics.has("tags")) return guess("tags");
  if (hasAny(topics, "start", "end") && !column.hasWords) return null;
  if (/^(first|last)$/i.test(heading)) return guess("person", 3);
  if (topics.has("person")) {
    if (hasAny(topics, "kind", "job", "role", "aside")) return null;
    return guess("person", topics.has("id") || !column.hasWords ? 1 : topics.has("name") ? 3 : 2);
  }
  if (!column.hasWords) return null;
  if (topics.has("kind") && !topics.has("role")) return guess("kind");
  if (topics.has("id") && !/job ?code/i.test(heading)) return null;
  if (topics.has("job")) return guess("job", 4);
  if (topics.has("client")) return guess("job", 3);
  if (topics.has("role")) return guess("job", 2);
  const isShiftName = topics.has("time") && !column.hasClearTimes;
  if (isShiftName || values.some((cell) => isTimeOff(cell, read))) return guess("kind");
  if (!topics.has("name") || topics.size > 1) return null;
  const isPerson = (cell) => /\S,? \S/.test(cell) && !hasAny(read.topics(cell), "time", "aside", "day");
  return shareOf(values, isPerson) > 0.5 ? guess("person", 3) : guess("job", 1);
}

function roleOf(column, read) {
  const { topics, values } = column;
  const isFigure = column.hasAmounts || column.isEmpty;
  if (column.hasWords && shareOf(values, (cell) => punchOf(cell, read)) >= 0.8) {
    if (values.some((cell) => punchOf(cell, read) === "out")) return guess("punch");
  }
  if (hasAny(topics, "tips", "gratuity")) return isFigure ? tipsRole(column) : null;
  if (topics.has("break") && !topics.has("without")) return breakRole(column, read);
  const isLabel = hasAny(topics, "note", "id") && !topics.has("date");
  if (column.hasSpans && !isLabel && !(column.hasDates && hasAny(topics, "date", "day", "aside"))) {
    return guess("times", punchRank(column));
  }
  const edge = hasAny(topics, "start", "end") && !isLabel && edgeRole(column);
  if (edge) return edge;
  const date = column.hasDates && !isLabel && dateRole(column);
  if (date) return date;
  if (
    hasAny(topics, "date", "day") &&
    shareOf(values, (cell) => /^\D*([12]?\d|3[01]|0\d)\D*$/.test(cell)) > 0.6
  ) {
    if (!hasAny(topics, "hours", "total", "money", "aside")) return guess("date", -1);
  }
  if (column.hasAmounts && hasAny(topics, "hourly", "rate")) {
    const isOwnRate =
      !hasAny(topics, "overtime", "aside", "id", "total") && !/internal|fixed/i.test(column.heading);
    return isOwnRate ? guess("rate", topics.has("hourly") ? 2 : 1) : null;
  }
  if (column.hasAmounts && topics.has("bonus")) return guess("bonus");
  const isLength = hasAny(
    topics,
    "hours",
    "total",
    "paid",
    "unpaid",
    "regular",
    "overtime",
    "time",
    "minutes",
    "daily",
  );
  return column.hasLengths && isLength ? hoursRole(column) : textRole(column, read);
}

/** A guess `{ role, rank }`, or null, for each column. */
export const guessesFor = (columns, read) => columns.map((column) => roleOf(column, read));

/** The role that each column keeps, or null. Hours and breaks keep theirs until they have been checked. */
export function keepBest(guesses) {
  return guesses.map((own) => {
    if (!own || /hours|^break$/i.test(own.role)) return own?.role ?? null;
    const best = bestOf(
      guesses.filter((other) => other?.role === own.role),
      ({ rank }) => rank,
    );
    return (SHARED_ROLES.includes(own.role) ? best.includes(own) : best[0] === own) ? own.role : null;
  });
}

/** The indexes of the columns that have a role. */
export const columnsWith = (roles, role) => roles.flatMap((own, index) => (own === role ? [index] : []));

/** The roles with one changed by the user. A role that only one column can have leaves the column that had it. */
export function withRole(roles, index, role) {
  const isShared = [...SHARED_ROLES, "break", "overtimeHours", "tipOut", "bonus"].includes(role);
  return roles.map((own, at) => (at === index ? role : own === role && !isShared ? null : own));
}
