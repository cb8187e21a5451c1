import { formatDate } from "../utils/dates";

/** Where a rule stands today, from the `version` on show and the one after it; null when there is nothing to tell. */
export function ruleStanding(version, next, today) {
  const { enabled, from, to } = version;
  if (to && to < today) return `Ended on ${formatDate(to)}`;
  if (!enabled) {
    if (next?.enabled) return `Off until ${formatDate(to)}`;
    return from ? `Off ${from > today ? "from" : "since"} ${formatDate(from)}` : "Off";
  }
  if (from > today) return `Starts on ${formatDate(from)}`;
  if (next) return `${next.enabled ? "Changes on" : "Off from"} ${formatDate(next.from)}`;
  if (to) return `Until ${formatDate(to)}`;
  return from ? `Since ${formatDate(from)}` : null;
}
