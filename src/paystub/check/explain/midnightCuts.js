import { MINUTE_MS, addDays } from "../../../utils/calendar";
import { firstInstantOf } from "../../../utils/zones";

const minutesBetween = (from, until) => Math.floor(until / MINUTE_MS) - Math.floor(from / MINUTE_MS);

const clamp = (value, most) => Math.min(Math.max(value, 0), most);

const isWork = (shift) => (shift.kind ?? "work") === "work";

/** A shift's breaks with their times: as recorded, or else one in its middle. */
function timedBreaks({ start, end, breaks, breakMinutes }) {
  if (breaks?.length) return breaks;
  const before = Math.floor((minutesBetween(start, end) - breakMinutes) / 2);
  return [{ start: start + before * MINUTE_MS, minutes: breakMinutes }];
}

function minutesBefore(shift, midnight, minutesOf) {
  const breaks = timedBreaks(shift);
  return breaks.reduce((sum, part) => sum + minutesOf(minutesBetween(part.start, midnight), part.minutes), 0);
}

// How many of a shift's break minutes go with its part before midnight.
const BREAK_SHARES = [
  (shift, midnight) => minutesBefore(shift, midnight, clamp),
  (shift, midnight) => minutesBefore(shift, midnight, (lead, minutes) => (lead > 0 ? minutes : 0)),
  (shift) => shift.breakMinutes,
  () => 0,
  ({ start, end, breakMinutes }, midnight) => Math.round((breakMinutes * (midnight - start)) / (end - start)),
];

/** Both parts keep the shift's id. Its tips, bonus and quantities stay with the first. */
function split(shift, { date, instant }, shareOf) {
  const breakMinutes = shift.breakMinutes ?? 0;
  const room = Math.min(breakMinutes, minutesBetween(shift.start, instant));
  const before = clamp(shareOf({ ...shift, breakMinutes }, instant), room);
  const breaks = shift.breaks ?? [];
  return [
    { ...shift, end: instant, breakMinutes: before, breaks: breaks.filter(({ start }) => start < instant) },
    {
      ...shift,
      start: instant,
      periodDate: date,
      breakMinutes: breakMinutes - before,
      breaks: breaks.filter(({ start, minutes }) => start + minutes * MINUTE_MS > instant),
      tipsMinor: 0,
      cashTipsMinor: 0,
      tipOutMinor: 0,
      bonusMinor: 0,
      quantities: {},
    },
  ];
}

const crosses = ({ start, end }, { instant }) => start < instant && instant < end;

const midnightsOf = ({ job, period }) =>
  [period.start, addDays(period.end, 1)].map((date) => ({
    date,
    instant: firstInstantOf(date, job.timezone),
  }));

/** The shifts that cross the period's first or last midnight. Leave is paid by its date. */
export function shiftsOverMidnight(input) {
  const midnights = midnightsOf(input);
  return input.shifts.filter((shift) => shift.kind !== "leave" && midnights.some((it) => crosses(shift, it)));
}

/** The ways to split those shifts: they differ in where a break goes, and in whether standby is split. */
export function midnightCuts(input) {
  const crossing = shiftsOverMidnight(input);
  if (crossing.length === 0) return [];
  const midnights = midnightsOf(input);
  const shares = crossing.some((shift) => shift.breakMinutes > 0) ? BREAK_SHARES : BREAK_SHARES.slice(0, 1);
  const scopes = crossing.every(isWork) ? [isWork] : [(shift) => shift.kind !== "leave", isWork];

  const cut = (isSplit, shareOf) => (shifts, midnight) =>
    shifts.flatMap((shift) =>
      isSplit(shift) && crosses(shift, midnight) ? split(shift, midnight, shareOf) : shift,
    );
  return scopes.flatMap((isSplit) =>
    shares.map((shareOf) => (next) => ({
      ...next,
      shifts: midnights.reduce(cut(isSplit, shareOf), next.shifts),
    })),
  );
}
