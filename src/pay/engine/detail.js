// What an explained estimate says of each shift. Its times are instants.

import { MINUTE_MS } from "../../utils/calendar";
import { isWorked } from "../rules/ruleTypes";
import { nearMissesOf } from "./nearMisses";
import { placeBreaks } from "./paidTime";
import { NONE } from "./spans";
import { roleOf } from "./terms";

const asInstants = ({ from, until }) => ({ from: from * MINUTE_MS, until: until * MINUTE_MS });

/** Records a stretch of a span that one set of rules pays. */
export function addSegment(work, span, secondsBefore, seconds, counts, differentials) {
  const from = span.from * MINUTE_MS + secondsBefore * 1000;
  const endsSpan = secondsBefore + seconds === span.seconds;
  if (work.segments === NONE) work.segments = [];
  work.segments.push({
    from,
    // Rounding to 0.01 h stretches or shrinks the last minute, but not the time on the clock.
    until: Math.min(endsSpan ? Infinity : from + seconds * 1000, span.until * MINUTE_MS),
    seconds,
    workDay: span.workDay,
    overtime: counts.overtime?.rule ?? null,
    countedInWeek: counts.countedInWeek,
    countedInPeriod: counts.countedInPeriod,
    differentials: differentials.map(({ rule, price, beatenBy }) => ({
      rule,
      paid: price !== null,
      beatenBy,
    })),
  });
}

const standbyDetail = ({ standby, terms }) => ({
  hasRules: terms.standby.length > 0,
  flat: standby.flat?.rule ?? null,
  segments: standby.hourly.map(({ span, price }) => ({ ...asInstants(span), rule: price?.rule ?? null })),
});

/** `perShift` are the shift's per-shift payments as priced, and `floor` its week's, if it is settled here. */
export function detailOf(work, context, perShift, floor) {
  const { shift, terms, topUp, stint } = work;
  const worked = isWorked(shift);
  return {
    start: work.start * MINUTE_MS,
    end: work.end * MINUTE_MS,
    breaks: worked ? placeBreaks(work).map(asInstants) : NONE,
    breakMinutes: work.breakMinutes,
    seconds: work.seconds,
    role: roleOf(shift, terms.roles) ?? null,
    autoBreak: work.autoBreak,
    punchRounding: worked ? terms.punchRounding : null,
    lengthRounding: work.lengthMove === 0 ? null : { rule: terms.lengthRounding, minutes: work.lengthMove },
    gapSeconds: stint?.previous ? (stint.start - stint.previous.end) * 60 : null,
    spreadStart: stint ? stint.spreadStart * MINUTE_MS : null,
    segments: work.segments,
    perShift: perShift.map(({ rule, price, seconds, cut }) => ({
      rule,
      amount: price?.rate ?? 0,
      seconds,
      cut,
    })),
    topUp: topUp && { rule: topUp.rule, seconds: topUp.seconds },
    units: work.units.map(({ price, hundredths }) => ({ rule: price.rule, quantity: hundredths / 100 })),
    floor,
    percentages: [],
    standby: work.standby && standbyDetail(work),
    leaveCounts: context.leaveCounts,
    missed: [...work.missed, ...(worked ? nearMissesOf(work, context) : NONE)],
  };
}
