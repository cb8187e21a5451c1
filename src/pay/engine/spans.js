// A "span" is a stretch of paid minutes, `from` and `until` in epoch minutes, within which the same
// differentials hold on the same work day.

import { DAY_MINUTES, modulo } from "../../utils/calendar";

export const NONE = Object.freeze([]);

export const workDayAt = (localMinute, dayStartMinute) =>
  Math.floor((localMinute - dayStartMinute) / DAY_MINUTES);

export const spanOf = (from, until, localMinute, workDay) => ({
  from,
  until,
  seconds: (until - from) * 60,
  localMinute,
  workDay,
  run: null,
  differentials: NONE,
});

/** Adds paid time, cut at the `edges` (minutes of the day, in order) and where the zone's offset changes. */
export function addSpans(work, from, to, edges, { clock, dayStartMinute }) {
  while (from < to) {
    const localMinute = clock.localMinute(from);
    let until = to;
    if (edges !== null) {
      const minuteOfDay = modulo(localMinute, DAY_MINUTES);
      let next = 0;
      while (edges[next] <= minuteOfDay) next += 1;
      until = Math.min(to, clock.offsetUntil, from + edges[next] - minuteOfDay);
    }
    const workDay = dayStartMinute === null ? work.day : workDayAt(localMinute, dayStartMinute);
    work.spans.push(spanOf(from, until, localMinute, workDay));
    from = until;
  }
}

/** Cuts the span that `minute` is inside, if any. The later part keeps a rounded last minute. */
export function cutSpans(spans, minute) {
  const index = spans.findIndex(({ from, until }) => from < minute && minute < until);
  if (index < 0) return;
  const span = spans[index];
  const before = minute - span.from;
  const rest = spanOf(minute, span.until, span.localMinute + before, span.workDay);
  rest.seconds = span.seconds - before * 60;
  rest.run = span.run;
  rest.differentials = span.differentials;
  span.until = minute;
  span.seconds = before * 60;
  spans.splice(index + 1, 0, rest);
}

/** The work day of a shift's first paid minute, or with none, of its start. */
export function firstWorkDay(work, { clock, dayStartMinute }) {
  if (work.spans.length > 0) return work.spans[0].workDay;
  return dayStartMinute === null ? work.day : workDayAt(clock.localMinute(work.start), dayStartMinute);
}
