// A file's own hours are the check on how its times and breaks were read.

import { DAY_MINUTES } from "../../utils/calendar";
import { bestOf, shareOf } from "../cells/text";
import { totalOf } from "./lengthColumns";
import { RowProblem } from "./problem";
import { lengthOf, spanBetween } from "./times";

// What dropped seconds and two decimals can account for, and what a tracker's rounding can.
const EXACT = 1.5;
const ROUNDED = 29;
const LONGEST_USUAL_BREAK = 240;
const NAMED_RANK = 3;
const PAID_RANK = 4;

const offStep = (minutes, step) => minutes - step * Math.round(minutes / step);

const isFigure = (value) => typeof value === "number";

/** Each entry's minutes between its times that the hours leave out, where the hours can be read. */
const shortfalls = (entries, hours) =>
  entries.flatMap((entry) => (isFigure(hours.read(entry)) ? [lengthOf(entry) - hours.read(entry)] : []));

function impliedFit(entries, hours) {
  const points = shortfalls(entries, hours).map((short) => {
    if (short < -ROUNDED || short > LONGEST_USUAL_BREAK) return 0;
    return short > -EXACT && Math.abs(offStep(short, 5)) < 1 ? 2 : 1;
  });
  const share = points.filter(Boolean).length / entries.length;
  return { share, points: points.reduce((sum, point) => sum + point, 0) };
}

const breakMinutesIn = (breaks, entry) => {
  const found = breaks.read(entry);
  return found instanceof RowProblem ? NaN : totalOf(found);
};

function withBreaks(entries, allBreaks, allHours) {
  const taken = entries.filter((entry) => breakMinutesIn(allBreaks[0], entry) > 0);
  // Hours that take no notice of the breaks can't tell how to read them.
  const isGross = (hours) => shareOf(shortfalls(taken, hours), (short) => Math.abs(short) <= EXACT) > 0.5;
  const fits = allBreaks.flatMap((breaks) =>
    allHours
      .filter((hours) => !isGross(hours))
      .map((hours) => {
        const misses = entries.map((entry) =>
          Math.abs(lengthOf(entry) - breakMinutesIn(breaks, entry) - (hours.read(entry) ?? NaN)),
        );
        const close = shareOf(misses, (miss) => miss <= ROUNDED);
        const exact = shareOf(misses, (miss) => miss <= EXACT);
        const isSound = breaks === allBreaks[0] ? close >= 0.6 : exact >= 0.8;
        return { breaks, hours, score: isSound ? close + exact : 0 };
      }),
  );
  const [best] = bestOf(fits, ({ score }) => score);
  if (best?.score > 0) return best;
  const hours =
    allHours.find(({ rank }) => rank >= PAID_RANK) ??
    allHours.find(isGross) ??
    withoutBreaks(
      entries,
      allHours.filter(({ rank }) => rank > 0),
    ).hours;
  return { breaks: allBreaks[0], hours, isGross: Boolean(hours) && hours.rank < PAID_RANK && isGross(hours) };
}

/** Whether a column whose heading says nothing follows the times too closely for chance. */
function followsTimes(entries, hours) {
  const shorts = shortfalls(entries, hours);
  const isBreak = (short) => short > -EXACT && short <= 120 && Math.abs(offStep(short, 5)) < EXACT;
  return shareOf(shorts, isBreak) >= 0.9 && new Set(entries.map(hours.read)).size > 1;
}

function withoutBreaks(entries, allHours) {
  const fits = allHours
    .map((hours) => ({ hours, ...impliedFit(entries, hours) }))
    .filter(({ hours, share }) => share >= 0.6 && (hours.rank > 0 || followsTimes(entries, hours)));
  const named = bestOf(fits, ({ hours }) => hours.rank);
  // "Hours" may stop where overtime starts, and so leave a longer break than there was.
  const isRegularOnly = ({ hours }) =>
    hours.columns.length > 1 && shortfalls(entries, hours).every((short) => short > -EXACT);
  const [best] = bestOf(
    bestOf(named, ({ points }) => points),
    (fit) => Number(isRegularOnly(fit)),
  );
  return { breaks: null, hours: best?.hours ?? allHours.find(({ rank }) => rank >= NAMED_RANK) };
}

/** Of the ways to read breaks and hours, the `{ breaks, hours }` that agree best on these entries. */
export function chooseLengths(entries, allBreaks, allHours) {
  const timed = entries.filter((entry) => lengthOf(entry) > 0);
  return allBreaks.length > 0 ? withBreaks(timed, allBreaks, allHours) : withoutBreaks(timed, allHours);
}

/** The most minutes by which a file's hours may fall short of its times through rounding alone. */
export function roundingOf(entries, hours) {
  const shorts = shortfalls(entries, hours).filter((short) => Math.abs(short) <= ROUNDED);
  const isOnStep = (step) =>
    entries.every(
      (entry) => !isFigure(hours.read(entry)) || Math.abs(offStep(hours.read(entry), step)) < 0.01,
    );
  const mostOver = Math.max(0, ...new Set(shorts.map((short) => Math.round(-short))));
  if (mostOver > 3) return mostOver >= 15 && isOnStep(30) ? ROUNDED : 14;
  return isOnStep(15) ? 7.5 : isOnStep(6) ? 3 : EXACT;
}

/** Settles what the times leave open: a shift that ends a whole day on, or in the hour that repeats. */
export function stretchToHours(entry, minutes, clock) {
  if (entry.spans.length !== 1) return;
  const [{ start, end, laterEnd, localStart, clockLength }] = entry.spans;
  const over = minutes - (end - start);
  if (laterEnd > end && over > 30 && over <= 60 + EXACT) entry.spans[0].end = laterEnd;
  if (over > DAY_MINUTES - LONGEST_USUAL_BREAK && over <= DAY_MINUTES + 60 && !entry.dates.endDate) {
    const localEnd = localStart + clockLength + DAY_MINUTES;
    entry.spans = [spanBetween(localStart, localEnd, entry.pairs[0], clock, entry.timezone)];
  }
}

/** The minutes of an entry that its hours leave out. A sheet's formula knows nothing of a change of the clocks. */
export function shortfallOf(entry, minutes) {
  const elapsed = lengthOf(entry) - minutes;
  const onClock = entry.spans.reduce((sum, { clockLength }) => sum + clockLength, 0) - minutes;
  return Math.abs(elapsed) <= EXACT || onClock < -EXACT ? elapsed : onClock;
}

export const disagrees = (shortfall) => Math.abs(shortfall) > ROUNDED;
