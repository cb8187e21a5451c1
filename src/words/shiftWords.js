// One shift of an explained estimate, in words.

import { MINUTE_MS, dateOf } from "../utils/calendar";
import { formatClock, formatDay, formatTime, formatTimes } from "../utils/dates";
import { formatExactHours, formatHours } from "../utils/hours";
import { formatMoney, formatRate } from "../utils/money";
import { listInWords } from "../utils/numbers";
import { localDate, offsetAt, zoneAbbreviation } from "../utils/zones";
import { minuteOf } from "../pay/engine/paidTime";
import { overtimeReason, ruleName } from "./ruleWords";

/** Joins the segments that touch and have the same `valueOf`, leaving out those for which it is undefined. */
function runsOf(segments, valueOf) {
  const runs = [];
  for (const segment of segments) {
    const value = valueOf(segment);
    if (value === undefined) continue;
    const last = runs.at(-1);
    if (last?.value === value && last.until === segment.from) last.until = segment.until;
    else runs.push({ value, from: segment.from, until: segment.until });
  }
  return runs;
}

function stretchesOf({ segments, breakStart, breakMinutes }, times) {
  const worked = runsOf(segments, ({ overtime }) => overtime).map(({ value: rule, ...run }) => ({
    ...run,
    group: rule ? "overtime" : "regular",
    words: `${times(run)} ${rule ? `overtime: ${overtimeReason(rule)}` : "regular"}`,
  }));
  const rest = { from: breakStart, until: breakStart + breakMinutes * MINUTE_MS };
  const breaks = breakMinutes > 0 ? [{ ...rest, group: "break", words: `${times(rest)} unpaid break` }] : [];
  return [...worked, ...breaks].sort((a, b) => a.from - b.from);
}

const rulesIn = (segments) => [
  ...new Set(segments.flatMap(({ differentials }) => differentials.map(({ rule }) => rule))),
];

const entryFor = (segment, rule) => segment.differentials.find((entry) => entry.rule === rule);

function differentialsOf({ segments }, times) {
  return rulesIn(segments).flatMap((rule) => {
    const runs = runsOf(segments, (segment) => entryFor(segment, rule)?.paid || undefined);
    return runs.length > 0 ? [{ runs, words: `${ruleName(rule)}: ${listInWords(runs.map(times))}` }] : [];
  });
}

function outbidNotes({ segments }, times) {
  return rulesIn(segments).flatMap((rule) => {
    const outcome = (segment) => {
      const { beatenBy, paid } = entryFor(segment, rule) ?? {};
      if (!beatenBy) return undefined;
      return paid
        ? `pays only what it exceeds “${ruleName(beatenBy)}” by`
        : `is outbid by “${ruleName(beatenBy)}”`;
    };
    return runsOf(segments, outcome).map((run) => `${times(run)}: “${ruleName(rule)}” ${run.value}.`);
  });
}

const MISSES = {
  minHours: (rule) => `fewer than ${rule.minHours} h of the shift match it`,
  majority: () => "no more than half of the shift matches it",
  start: () => "the shift does not start within it",
};

function breakNote({ breakStart }, detail, timezone) {
  if (detail.breakMinutes === 0) return null;
  const automatic = detail.autoBreak && `An automatic ${detail.breakMinutes}-minute break was taken off.`;
  const isMoved = breakStart != null && minuteOf(breakStart) !== minuteOf(detail.breakStart);
  const placing =
    (breakStart == null && "No break time was entered, so it is placed mid-shift.") ||
    (isMoved && `The break is moved to ${formatTime(detail.breakStart, timezone)} to fit inside the shift.`);
  return [automatic, placing].filter(Boolean).join(" ");
}

function clockNotes(shift, detail, { timezone, dayStartsAt }) {
  const recorded = formatTimes(shift.start, shift.end, timezone);
  const rounded = formatTimes(detail.start, detail.end, timezone);
  const moved = offsetAt(detail.end, timezone) - offsetAt(detail.start, timezone);
  const workDates = [...new Set(detail.segments.map(({ workDay }) => dateOf(workDay)))];
  const isCut = workDates.some((date) => date !== localDate(shift.start, timezone));
  return [
    recorded !== rounded &&
      `Punches are rounded to ${detail.punchRounding.minutes} minutes: ${recorded} counts as ${rounded}.`,
    moved !== 0 &&
      `The clocks went ${moved > 0 ? "forward" : "back"}, so the shift is ${Math.abs(moved)} minutes ${moved > 0 ? "shorter" : "longer"} than its times suggest.`,
    isCut &&
      `Work days start at ${formatClock(dayStartsAt)}, so its hours count toward ${listInWords(workDates.map(formatDay))}.`,
  ];
}

/**
 * The shift's `stretches` of regular time, overtime and break, its hourly `differentials`, and
 * `notes` on all that was assumed, added or adjusted.
 */
export function explainShift({ shift, detail }, job) {
  const { timezone, currency } = job;
  const rateNote =
    shift.rateMinor != null && `Paid at this shift's own rate, ${formatRate(shift.rateMinor, currency)}.`;
  const exactSeconds = (detail.end - detail.start) / 1000 - detail.breakMinutes * 60;
  const roundingNote =
    exactSeconds !== detail.seconds &&
    `Paid time of ${formatExactHours(exactSeconds)} is rounded to ${formatHours(detail.seconds)}.`;
  if (shift.leave) {
    const notes = ["Paid leave earns no differential and counts toward no overtime.", rateNote, roundingNote];
    return { stretches: [], differentials: [], notes: notes.filter(Boolean) };
  }

  // On a night when the clocks change, a time alone could mean either of two.
  const spansClockChange = offsetAt(detail.start, timezone) !== offsetAt(detail.end, timezone);
  const time = (instant) =>
    formatTime(instant, timezone) + (spansClockChange ? ` ${zoneAbbreviation(instant, timezone)}` : "");
  const times = ({ from, until }) => `${time(from)}–${time(until)}`;
  const { topUp } = detail;
  const notes = [
    rateNote,
    ...clockNotes(shift, detail, job),
    breakNote(shift, detail, timezone),
    roundingNote,
    ...detail.perShift.map(
      (rule) => `“${ruleName(rule)}” adds ${formatMoney(rule.perShiftMinor, currency)} for the shift.`,
    ),
    topUp &&
      `“${ruleName(topUp.rule)}” tops it up by ${formatExactHours(topUp.seconds)}, paid as a differential.`,
    ...outbidNotes(detail, times),
    ...detail.missed.map(({ rule, reason }) => `“${ruleName(rule)}” is not paid: ${MISSES[reason](rule)}.`),
  ];
  return {
    stretches: stretchesOf(detail, times),
    differentials: differentialsOf(detail, times),
    notes: notes.filter(Boolean),
  };
}
