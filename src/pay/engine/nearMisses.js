// Rules that matched nothing on a shift but came close, each as `{ rule, reason, seconds }`.

import { hasUntimedMeal, minutesSinceMeal, thresholdMinutes } from "./matchers";
import { overtimeFitting } from "./overtimeRules";
import { FOLLOWS_WITHIN_MINUTES, LONGEST_PAUSE_MINUTES } from "./stints";

// How many minutes from its threshold a rule still counts as close.
const NEAR = { rest: 120, spread: 60, meal: 30 };

const miss = (reason, minutes) => ({ reason, seconds: minutes * 60 });

function nearRest(rule, { stint, start }) {
  if (stint.previous === null || stint.pause <= LONGEST_PAUSE_MINUTES) return null;
  const spare = start - stint.previous.end - thresholdMinutes(rule);
  if (spare >= 0) return spare <= NEAR.rest ? miss("rested", stint.pause) : null;
  return rule.overnightOnly && stint.previous.day >= stint.day ? miss("sameDate", stint.pause) : null;
}

function nearSplit(_, { stint: { followsOn, pause, previous, day } }) {
  if (followsOn || pause <= 0) return null;
  if (pause <= LONGEST_PAUSE_MINUTES) return miss("shortGap", pause);
  return pause >= FOLLOWS_WITHIN_MINUTES && previous?.day === day ? miss("longGap", pause) : null;
}

function nearSpread(rule, { stint, spans }) {
  const spread = spans[spans.length - 1].until - stint.spreadStart;
  const short = thresholdMinutes(rule) - spread;
  return short >= 0 && short <= NEAR.spread ? miss("spread", spread) : null;
}

function nearMeal(rule, work) {
  if (hasUntimedMeal(rule, work)) return miss("untimedBreak", work.breakMinutes);
  const counts = minutesSinceMeal(rule, work);
  const longest = Math.max(...work.spans.map(({ from, until }, index) => counts[index] + until - from));
  const short = thresholdMinutes(rule) - longest;
  return short >= 0 && short <= NEAR.meal ? miss("mealInTime", longest) : null;
}

const FINDERS = { restDiff: nearRest, splitDiff: nearSplit, spreadDiff: nearSpread, mealDiff: nearMeal };

function withinMargins(work, counts) {
  const days = [...new Set(work.spans.map(({ workDay }) => workDay))];
  return overtimeFitting(work, work.terms.overtime).flatMap(({ rule, threshold, margin, holdsOn }) =>
    days
      .filter((day) => holdsOn === null || holdsOn(day, counts))
      .map((day) => ({ rule, reason: "margin", seconds: counts.wholeDay(day) - threshold }))
      .filter(({ seconds }) => seconds > 0 && seconds <= margin),
  );
}

export function nearMissesOf(work, { counts }) {
  if (work.spans.length === 0) return [];
  const differentials = work.terms.differentials.flatMap(({ rule }) => {
    const found = FINDERS[rule.type]?.(rule, work);
    return found ? [{ rule, ...found }] : [];
  });
  return [...withinMargins(work, counts), ...differentials];
}
