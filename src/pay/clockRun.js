// The arithmetic of a clocked shift. `clock` is its record, with the open `shift`.

import { MINUTE_MS, dropSeconds } from "../utils/calendar";

const runningBreakMs = ({ breakStartedAt }, now) =>
  breakStartedAt === null ? 0 : Math.max(0, now - breakStartedAt);

export const breakMsAt = (clock, now) => clock.breakMs + runningBreakMs(clock, now);

export const workedMsAt = (clock, now) => Math.max(0, now - clock.shift.start - breakMsAt(clock, now));

export function withBreakEnded(clock, now) {
  if (clock.breakStartedAt === null) return clock;
  const breakMs = breakMsAt(clock, now);
  const breakCount = clock.breakCount + 1;
  const shift = {
    ...clock.shift,
    breakMinutes: Math.round(breakMs / MINUTE_MS),
    breakStart: breakCount === 1 ? dropSeconds(clock.breakStartedAt) : null,
  };
  return { ...clock, shift, breakMs, breakCount, breakStartedAt: null };
}

/** The complete shift of a run that stopped at `now`. Even the shortest run keeps one paid minute. */
export function finishedShift({ shift }, now) {
  const start = dropSeconds(shift.start);
  const end = now < shift.start ? dropSeconds(now) : Math.max(dropSeconds(now), start + MINUTE_MS);
  const breakMinutes =
    end > start ? Math.min(shift.breakMinutes, (end - start) / MINUTE_MS - 1) : shift.breakMinutes;
  return {
    ...shift,
    start,
    end,
    breakMinutes,
    breakStart: breakMinutes ? shift.breakStart : null,
    status: "complete",
  };
}
