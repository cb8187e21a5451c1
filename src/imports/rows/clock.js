// A "local" minute is a reading of the calendar and the clock, counted from 1970 as if there were no zones.

import { DAY_MINUTES, DAY_MS, MINUTE_MS, clockOfMinute, dateOf, modulo } from "../../utils/calendar";
import { remembering } from "../../utils/remembering";
import { instantsAt, offsetAt } from "../../utils/zones";

const HALF_DAY = DAY_MINUTES / 2;
const USUAL_EARLIEST_HOUR = 5;

const couldBeEither = ({ date, time }) => !date && !time.hasHalf && time.minute >= 60 && time.minute < 780;

const isDoubtful = ({ start, end }) => {
  const hour = Math.floor(start.time.minute / 60);
  return hour <= 5 || (hour <= 7 && Boolean(end) && end.time.minute > start.time.minute);
};

/**
 * Whether a file's times, as `pairs` of `{ start, end, isFirst }`, leave out am and pm. `doubtful` is a
 * start that could well be either.
 */
export function halfDaysOf(pairs, isUsualHere) {
  // A day off may be written 0:00 to 0:00.
  const moments = pairs
    .filter(({ start, end }) => start.time.minute !== end?.time.minute)
    .flatMap(({ start, end }) => (end ? [start, end] : [start]));
  const isOnWholeDay = moments.some((moment) => !moment.time.hasHalf && !couldBeEither(moment));
  const isTwelveHour =
    !isOnWholeDay &&
    (moments.some(({ time }) => time.hasHalf) ||
      pairs.some(({ start, end }) => end && end.time.minute < start.time.minute) ||
      (isUsualHere && !moments.some(({ time }) => time.isPadded)));
  const isOpen = (pair) => pair.isFirst && couldBeEither(pair.start) && !pair.end?.time.hasHalf;
  return {
    isTwelveHour,
    doubtful: isTwelveHour ? pairs.find((pair) => isOpen(pair) && isDoubtful(pair)) : null,
  };
}

/** Gives a day's offset, or null if the zone's clocks change near it. */
const steadyOffsetsIn = (timezone) =>
  remembering((day) => {
    const before = offsetAt((day - 1) * DAY_MS, timezone);
    return before === offsetAt((day + 2) * DAY_MS, timezone) ? before : null;
  });

/** Places a file's clock times on the calendar. */
export class FileClock {
  constructor(isTwelveHour, earliestHour = USUAL_EARLIEST_HOUR) {
    Object.assign(this, {
      isTwelveHour,
      earliest: earliestHour * 60,
      steadyOffsets: remembering(steadyOffsetsIn),
    });
  }

  stepOf(moment) {
    return this.isTwelveHour && couldBeEither(moment) ? HALF_DAY : DAY_MINUTES;
  }

  /** The first local minute from `local` on at which the clock reads this. */
  next(moment, local) {
    return local + modulo(moment.time.minute - local, this.stepOf(moment));
  }

  /** The local minute of an end that comes after `local`. On any clock, "9:00" to "5:00" is eight hours. */
  endAfter({ start, end }, local) {
    const isShortened =
      couldBeEither(start) && couldBeEither(end) && !end.time.isPadded && end.time.minute < start.time.minute;
    return isShortened ? local + modulo(end.time.minute - local, HALF_DAY) : this.next(end, local);
  }

  /** The local minute of a day's first start. In "4-10pm" the end tells which 4 it is. */
  startOn(day, start, end) {
    const midnight = (day + start.time.daysLater) * DAY_MINUTES;
    if (this.stepOf(start) === DAY_MINUTES) return midnight + start.time.minute;
    if (!end?.time.hasHalf) return this.next(start, midnight + this.earliest);
    return midnight + modulo(this.next(start, end.time.minute - HALF_DAY), DAY_MINUTES);
  }

  /** The epoch minutes of a local minute: none if the zone's clocks skip it, two if they repeat it. */
  epochMinutes(local, offset, timezone) {
    if (offset !== null) return [local - offset];
    const day = Math.floor(local / DAY_MINUTES);
    const steady = this.steadyOffsets(timezone)(day);
    if (steady !== null) return [local - steady];
    const reading = { date: dateOf(day), time: clockOfMinute(local) };
    return instantsAt(reading, timezone).map((instant) => instant / MINUTE_MS);
  }
}
