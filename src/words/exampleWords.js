import { dayFilter } from "../pay/rules/listedDays";
import { formatDay, formatTimes, formatWeekday } from "../utils/dates";
import { DAY_MS } from "../utils/calendar";
import { formatNumber } from "../utils/numbers";
import { localDate } from "../utils/zones";
import { hasDates } from "./ruleDays";
import { hoursOf } from "./ruleWords";

function describeRun({ start, end, count, kind, tags, quantities = {} }, rule, isAlone) {
  const lastDate = localDate(start + (count - 1) * DAY_MS, "UTC");
  const day = (hasDates(rule) ? formatDay : formatWeekday)(lastDate);
  const times = formatTimes(start, end, "UTC");
  const needsDay = dayFilter(rule) !== null || !isAlone;
  const what =
    count > 1
      ? `${count} days in a row of ${times}${needsDay ? `, ending ${day}` : ""}`
      : `${kind === "standby" ? "On call" : "A shift"} ${needsDay ? `${day} ` : ""}${times}`;
  return [
    what,
    ...tags.map((tag) => `${rule.type === "roleRate" ? "worked as" : "tagged"} “${tag}”`),
    ...Object.entries(quantities).map(
      ([unit, quantity]) => `with a quantity of ${formatNumber(quantity)} (${unit})`,
    ),
    ...({ mealDiff: ["with no break"], wageFloor: ["with no tips"] }[rule.type] ?? []),
  ].join(", ");
}

/** The lines that tell what the made-up shifts of `ruleExample` are. */
export function describeExample({ runs, firstTier }, rule) {
  return [
    ...runs.map((run) => describeRun(run, rule, runs.length === 1)),
    ...(firstTier ? [`With a lower overtime rate after ${hoursOf(firstTier)} a day`] : []),
  ];
}
