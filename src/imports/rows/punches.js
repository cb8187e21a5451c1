// Some clocks write one row for each punch. An in and the next out then make a shift.

import { hasAny, wordsOf } from "../layout/topics";

const LONGEST_RUN_MINUTES = 24 * 60;
const LONGEST_TASK_MINUTES = 12 * 60;

/** "in", "out" or "break" (its start or its end) for a cell that names a punch; otherwise null. */
export function punchOf(cell, read) {
  const topics = read.topics(cell);
  if (/\d/.test(cell) || cell.length > 24) return null;
  if (hasAny(topics, "break", "resume")) return "break";
  if (topics.has("start") !== topics.has("end")) return topics.has("start") ? "in" : "out";
  return { i: "in", o: "out" }[wordsOf(cell)] ?? null;
}

/** Pairs `punches`, which are entries with a `punch` and an empty span, into entries with whole spans. */
export function pairPunches(punches, skipped) {
  const entries = [];
  let running = null;
  let breakStart = null;
  const skip = ({ line }, reason) => skipped.push({ line, reason });
  const endBreak = (at) => {
    if (breakStart !== null && at > breakStart)
      running.pauses.push({ start: breakStart, minutes: at - breakStart });
    breakStart = null;
  };
  const finish = (at, last) => {
    const [span] = running.spans;
    const length = at - span.start;
    // The hours and tips of a shift are usually written beside its last punch.
    const cells = running.cells.map((cell, index) => cell || (last?.cells[index] ?? ""));
    entries.push({ ...running, cells, spans: [{ ...span, end: at, clockLength: length }] });
  };

  const inOrder =
    punches[0]?.spans[0].start > punches.at(-1)?.spans[0].start ? [...punches].reverse() : [...punches];
  for (const entry of inOrder.sort((a, b) => a.spans[0].start - b.spans[0].start)) {
    const at = entry.spans[0].start;
    const sinceStart = running ? at - running.spans[0].start : 0;
    if (running && sinceStart > LONGEST_RUN_MINUTES) {
      skip(running, "noEnd");
      running = breakStart = null;
    }
    if (entry.punch === "in" && breakStart !== null && at - breakStart < LONGEST_TASK_MINUTES / 3) {
      endBreak(at);
    } else if (entry.punch === "in") {
      // A second in, on another task, ends the first. On the same task, an out is missing.
      const isSwitch = running && running.jobName !== entry.jobName && sinceStart < LONGEST_TASK_MINUTES;
      if (isSwitch) finish(at);
      else if (running) skip(running, "noEnd");
      running = { ...entry, pauses: [] };
      breakStart = null;
    } else if (!running) {
      skip(entry, "noStart");
    } else if (entry.punch === "out") {
      endBreak(at);
      finish(at, entry);
      running = null;
    } else if (breakStart === null) {
      breakStart = entry.isPaidBreak ? null : at;
    } else {
      endBreak(at);
    }
  }
  if (running) skip(running, "noEnd");
  return entries;
}
