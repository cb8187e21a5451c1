import { isWorked } from "../rules/ruleTypes";
import { calculate } from "./estimate";
import { COUNT_NAMES, overtimeFitting } from "./overtimeRules";
import { minuteOf, openWork } from "./paidTime";
import { firstWorkDay } from "./spans";

/** The shift under way at `now`, or else an empty one that starts then. */
function workAt(now, works, context) {
  const underWay = works.find(({ shift }) => isWorked(shift) && minuteOf(shift.end) >= minuteOf(now));
  const work = openWork(underWay?.shift ?? { start: now, end: now }, context);
  context.periodIndex.place(work);
  return { ...work, start: minuteOf(now) };
}

/**
 * For each count that an overtime rule watches at `now`, named by its `span` ("day", "rolling", "week",
 * "period" or "cycle"): the `seconds` left before overtime, those `counted`, and the rule's `threshold`.
 */
export function timeBeforeOvertime({ period, shifts, ...input }, now) {
  const known = shifts.filter((shift) => shift.start <= now || shift.kind === "leave");
  const { works, context } = calculate({ ...input, shifts: known, periods: [period], explain: true });
  const { counts } = context;
  const work = workAt(now, works, context);
  const workDay = firstWorkDay(work, context);
  const moment = { workDay, run: counts.runAt(counts.weekOf(workDay), work.start) };

  const countdowns = overtimeFitting(work, work.terms.overtime)
    .filter(({ holdsOn }) => holdsOn === null || holdsOn(workDay, counts))
    .map((overtime) => {
      const { count, threshold, margin } = overtime;
      const counted = counts.secondsCounted(overtime, moment, work);
      return {
        span: COUNT_NAMES[count],
        seconds: Math.max(0, threshold + margin - counted),
        counted,
        threshold,
      };
    })
    .sort((a, b) => a.seconds - b.seconds || a.threshold - b.threshold);
  return COUNT_NAMES.flatMap((name) => countdowns.find(({ span }) => span === name) ?? []);
}
