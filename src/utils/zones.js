import moment from "moment-timezone";

import { DAY_MINUTES, MINUTE_MS, clockOfMinute, dateOf, dayOf, minuteOfClock } from "./calendar";
import { remembering } from "./remembering";

const zoneNamed = remembering((name) => moment.tz.zone(name));

export const isZone = (name) => moment.tz.zone(name) !== null;

export const zoneLabel = (name) => name.replace(/_/g, " ");

export const zoneAbbreviation = (instant, timezone) => zoneNamed(timezone).abbr(instant);

/** Reads a zone's clock in epoch minutes. It remembers the last offset, which holds for months on end. */
export class ZoneClock {
  constructor(timezone) {
    this.zone = zoneNamed(timezone);
    if (!this.zone) throw new Error(`Unknown time zone: ${timezone}`);
    this.offset = 0;
    this.offsetFrom = 0;
    this.offsetUntil = 0;
  }

  localMinute(minute) {
    if (minute < this.offsetFrom || minute >= this.offsetUntil) this.findOffset(minute);
    return minute + this.offset;
  }

  localDay(minute) {
    return Math.floor(this.localMinute(minute) / DAY_MINUTES);
  }

  findOffset(minute) {
    const { untils, offsets } = this.zone;
    let index = 0;
    while (untils[index] <= minute * MINUTE_MS) index += 1;
    this.offset = Math.round(0 - offsets[index]);
    this.offsetFrom = index === 0 ? -Infinity : Math.ceil(untils[index - 1] / MINUTE_MS);
    this.offsetUntil = Math.ceil(untils[index] / MINUTE_MS);
  }
}

/** Minutes that the zone's clock is ahead of UTC. */
export const offsetAt = (instant, timezone) => Math.round(0 - zoneNamed(timezone).utcOffset(instant));

const localMinuteAt = (instant, timezone) => Math.floor(instant / MINUTE_MS) + offsetAt(instant, timezone);

const dateOfMinute = (minute) => dateOf(Math.floor(minute / DAY_MINUTES));

/** What a calendar and a clock in the zone read at an instant. */
export function wallClock(instant, timezone) {
  const minute = localMinuteAt(instant, timezone);
  return { date: dateOfMinute(minute), time: clockOfMinute(minute) };
}

export const localDate = (instant, timezone) => dateOfMinute(localMinuteAt(instant, timezone));

/** The instants when the zone's clock reads this: none if the clocks skip it, two if they repeat it. */
export function instantsAt({ date, time }, timezone) {
  const reading = dayOf(date) * DAY_MINUTES + minuteOfClock(time);
  const nearbyOffsets = [-DAY_MINUTES, DAY_MINUTES].map((step) =>
    offsetAt((reading + step) * MINUTE_MS, timezone),
  );
  return [...new Set(nearbyOffsets)]
    .filter((offset) => offsetAt((reading - offset) * MINUTE_MS, timezone) === offset)
    .map((offset) => (reading - offset) * MINUTE_MS);
}

/** One instant for any reading: the first of a repeated one, or as far past a skipped one as the clocks jump. */
export const instantAt = ({ date, time }, timezone) => moment.tz(`${date} ${time}`, timezone).valueOf();

export const firstInstantOf = (date, timezone) => moment.tz(date, timezone).valueOf();
