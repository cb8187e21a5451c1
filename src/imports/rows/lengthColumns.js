// The ways to read a file's breaks and hours, likeliest first. Each way has its `columns`, and reads an
// entry: a break's `read` gives `[{ minutes, start }]` and the hours' gives minutes, or null for a blank.
// Either gives a RowProblem for a cell that it can't read.

import { DAY_MINUTES } from "../../utils/calendar";
import { saysPaid } from "../cells/breakCells";
import { LENGTH_UNITS, likelyBreakUnit, likelyHoursUnit, minutesOf } from "../cells/lengths";
import { isBlank, shareOf } from "../cells/text";
import { RowProblem, unreadable } from "./problem";
import { isYes } from "./sorting";

// Below a column of hours, and above a bare "Total".
const REGULAR_RANK = 2.5;

export const totalOf = (breaks) => breaks.reduce((sum, { minutes }) => sum + minutes, 0);

const likeliestFirst = (likeliest) => [likeliest, ...LENGTH_UNITS.filter((unit) => unit !== likeliest)];

/** A break from its clock times, which some sheets write the other way round. */
function timedBreak(moments, entry, clock) {
  const [{ localStart }] = entry.spans;
  const locals = moments.map((moment) => clock.next(moment, localStart)).sort((a, b) => a - b);
  const [start, end] = locals.map(
    (local, index) => clock.epochMinutes(local, moments[index].time.offset, entry.timezone)[0],
  );
  const minutes = end - start;
  return { start, minutes: minutes >= 0 && minutes < DAY_MINUTES ? minutes : locals.at(-1) - locals[0] };
}

function unpaidRows({ cells, breakRows = [] }, { at, columns }) {
  if (at.breakPay.length === 0) return [cells, ...breakRows];
  const heading = columns[at.breakPay[0]].topics;
  const isPaid = (cell = "") =>
    saysPaid(cell) ||
    (heading.has("unpaid") ? /^(no?|false)$/i.test(cell) : heading.has("paid") && isYes(cell));
  return [cells, ...breakRows].filter((row) => !isPaid(row[at.breakPay[0]]));
}

function breakColumn(column, unit, file) {
  const rowsOf = (entry) => (column.topics.has("unpaid") ? [entry.cells] : unpaidRows(entry, file));
  const place = (times, entry) =>
    timedBreak(
      times.map((time) => ({ date: null, time })),
      entry,
      file.clock,
    );
  const read = (entry) => {
    const breaks = [];
    for (const row of rowsOf(entry)) {
      const written = file.read.breaks(row[column.index]);
      if (!written) return unreadable("break", row[column.index]);
      for (const { length, start, end } of written) {
        if (!length) breaks.push(place([start, end], entry));
        else
          breaks.push({
            start: start ? place([start], entry).start : null,
            minutes: minutesOf(length, unit),
          });
      }
    }
    return breaks;
  };
  return { columns: [column.index], unit, read };
}

function breakTimes(file) {
  const { at, read, clock } = file;
  const readRow = (cells, entry) => {
    const filled = at.breakTime.map((index) => cells[index]).filter((cell) => !isBlank(cell));
    const unread = filled.find((cell) => !read.time(cell));
    if (unread || filled.length % 2 === 1) return [unreadable("break", unread ?? filled.at(-1))];
    const moments = filled.map(read.time);
    return moments.flatMap((moment, index) =>
      index % 2 ? [timedBreak([moments[index - 1], moment], entry, clock)] : [],
    );
  };
  return {
    columns: [],
    read(entry) {
      const breaks = unpaidRows(entry, file).flatMap((cells) => readRow(cells, entry));
      return breaks.find((found) => found instanceof RowProblem) ?? breaks;
    },
  };
}

const together = (ways) => ({
  columns: ways.flatMap(({ columns }) => columns),
  unit: ways[0].unit,
  read(entry) {
    const found = ways.map((way) => way.read(entry));
    return found.find((breaks) => breaks instanceof RowProblem) ?? found.flat();
  },
});

/** Whether two columns give the same breaks in two forms, such as 0:30 and 0.5. */
function repeats(one, other, entries) {
  const minutesIn = (way, entry) => (Array.isArray(way.read(entry)) ? totalOf(way.read(entry)) : 0);
  const isSame = (entry) =>
    Math.abs(minutesIn(one, entry) - minutesIn(other, entry)) <= 1 &&
    entry.cells[one.columns[0]] !== entry.cells[other.columns[0]];
  return (
    shareOf(
      entries.filter((entry) => minutesIn(one, entry) > 0),
      isSame,
    ) > 0.5
  );
}

export function breakWays(entries, file) {
  const { at, columns, ranks, read, answers } = file;
  const byRank = [...at.break].sort((a, b) => ranks[b] - ranks[a]);
  const inUnits = byRank.map((index) => {
    const lengths = columns[index].values
      .flatMap((cell) => read.breaks(cell) ?? [])
      .flatMap(({ length }) => length ?? []);
    const units = answers.breakUnit
      ? [answers.breakUnit]
      : likeliestFirst(likelyBreakUnit(lengths, columns[index].topics));
    return (file.isOwn ? ["minutes"] : units).map((unit) => breakColumn(columns[index], unit, file));
  });
  const times = at.breakTime.length > 1 ? [breakTimes(file)] : [];
  const best = inUnits.filter((_, index) => ranks[byRank[index]] === ranks[byRank[0]]).map(([way]) => way);
  const isSum = ranks[byRank[0]] > 1;
  const parts = (isSum ? best : [...times, ...best]).filter(
    (way, index, all) => !all.slice(0, index).some((earlier) => repeats(earlier, way, entries)),
  );
  if (parts.length === 0) return [];
  const likeliest = { ...(parts.length > 1 ? together(parts) : parts[0]), times: times[0] };
  return answers.roles && parts.length > 1 ? [likeliest] : [likeliest, ...times, ...inUnits.flat()];
}

const isOfMinutes = (column) => column?.topics.has("minutes") && column.topics.size === 1;

function hoursColumns(indexes, rank, { columns, read }) {
  const lengths = columns[indexes[0]].values.map(read.length).filter(Boolean);
  return likeliestFirst(likelyHoursUnit(lengths, columns[indexes[0]].topics))
    .filter(
      (unit, index) => index === 0 || (rank > 0 && !["minutesOrHours", "minutesAndSeconds"].includes(unit)),
    )
    .map((unit) => ({
      columns: indexes,
      rank,
      read({ cells }) {
        const filled = indexes.filter((index) => !isBlank(cells[index]));
        const unread = filled.find((index) => !read.length(cells[index]));
        if (unread !== undefined) return unreadable("hours", cells[unread]);
        // With no regular hours, the shift was paid as a holiday or under another heading.
        if (rank === REGULAR_RANK && !filled.some((index) => /[1-9]/.test(cells[index]))) return null;
        const minutesIn = (index) =>
          minutesOf(
            read.length(cells[index]),
            index > indexes[0] && isOfMinutes(columns[index]) ? "minutes" : unit,
          );
        return filled.length > 0 ? filled.reduce((sum, index) => sum + minutesIn(index), 0) : null;
      },
    }));
}

export function hoursWays(file) {
  const { at, ranks, columns, roles, answers } = file;
  const unnamed = columns.filter(
    ({ index, topics, hasLengths }) => !roles[index] && hasLengths && topics.size === 0,
  );
  const withOvertime = (index) =>
    at.overtimeHours.length > 0 ? [[[index, ...at.overtimeHours], ranks[index]]] : [];
  const withMinutes = (index) =>
    isOfMinutes(columns[index + 1]) ? [[[index, index + 1], ranks[index]]] : [];
  const sets = [
    ...at.hours.flatMap((index) => [[[index], ranks[index]], ...withOvertime(index), ...withMinutes(index)]),
    ...at.regularHours.map((index) => [[index, ...at.overtimeHours], REGULAR_RANK]),
    ...(answers.roles || file.isOwn ? [] : unnamed.map(({ index }) => [[index], 0])),
  ];
  return sets.sort((a, b) => b[1] - a[1]).flatMap(([indexes, rank]) => hoursColumns(indexes, rank, file));
}
