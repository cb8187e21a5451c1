import { chooseLengths, roundingOf } from "./hoursCheck";
import { breakWays, hoursWays } from "./lengthColumns";
import { lengthOf } from "./times";

const LENGTH_ROLES = ["break", "hours", "regularHours", "overtimeHours"];
const SAMPLE_ENTRIES = 120;

/** Each day's first `start`, last `end` and the `length` of its shifts, by day. */
function daysOf(entries) {
  const days = new Map();
  for (const entry of entries) {
    const { start = Infinity, end = -Infinity, length = 0 } = days.get(entry.day) ?? {};
    days.set(entry.day, {
      start: Math.min(start, entry.spans[0].start),
      end: Math.max(end, entry.spans.at(-1).end),
      length: length + lengthOf(entry),
    });
  }
  return days;
}

/** How to read the file's breaks and hours, as `settleBreaks` takes it. */
export function lengthsOf(entries, file, hasEnds) {
  const step = Math.ceil(entries.length / SAMPLE_ENTRIES);
  const sample = entries.filter((_, index) => index % step === 0);
  const [breaks, hours] = [breakWays(sample, file), hoursWays(file)];
  if (!hasEnds || file.isOwn) return { breaks: breaks[0], hours: hours[0] };
  const chosen = chooseLengths(sample, breaks, hours);
  const rounding = chosen.hours ? roundingOf(sample, chosen.hours) : 0;
  return {
    ...chosen,
    rounding,
    days: chosen.hours && daysOf(entries),
    trustsHours: file.answers.trust === "hours",
  };
}

/** The roles, less those of the columns of breaks and hours that were passed over. */
export function rolesInUse({ roles, answers }, { breaks, hours }) {
  const used = [...(breaks?.columns ?? []), ...(hours?.columns ?? [])];
  const inUse = (role, index) =>
    used.includes(index) ? (role ?? "hours") : LENGTH_ROLES.includes(role) ? null : role;
  return answers.roles ?? roles.map(inUse);
}
