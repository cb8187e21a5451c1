// A shift's time as runs, `{ from, until }`, with their words. `times` writes a run's clock times.

import { listInWords, ordinal } from "../utils/numbers";
import { ruleName } from "./ruleWords";
import { hoursTerm } from "./workings";

/** Joins the segments that touch and have the same `valueOf`, leaving out those for which it is undefined. */
export function runsOf(segments, valueOf) {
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

const past = ({ thresholdHours }) => `past ${hoursTerm(thresholdHours)}`;

function nthDayReason(rule) {
  const day = `at least the ${ordinal(rule.dayNumber)} day ${rule.anyOrder ? "worked that week" : "in a row"}`;
  return rule.thresholdHours ? `${past(rule)}, ${day}` : day;
}

const OVERTIME_REASONS = {
  dailyOT: (rule) => (rule.thresholdHours ? `${past(rule)} that day` : "every hour of that day"),
  weeklyOT: (rule) => `${past(rule)} that week`,
  periodOT: (rule) =>
    `${past(rule)} ${rule.cycleDays ? `in its ${rule.cycleDays}-day cycle` : "that pay period"}`,
  consecutiveDayOT: nthDayReason,
  rollingOT: (rule) => `${past(rule)} within 24 hours`,
  tierOT: (rule) => `${past(rule)} of overtime that day`,
};

const overtimeReason = (rule) =>
  `${OVERTIME_REASONS[rule.type](rule)}${rule.tag ? `, tagged “${rule.tag}”` : ""}`;

const inOrder = (stretches) => stretches.sort((a, b) => a.from - b.from);

export function workedStretches({ bankOvertime }, { segments, breaks }, times) {
  const [group, name] = bankOvertime ? ["banked", "overtime, banked"] : ["overtime", "overtime"];
  const worked = runsOf(segments, ({ overtime }) => overtime).map(({ value: rule, ...run }) =>
    rule
      ? { ...run, group, words: `${times(run)} ${name}: ${overtimeReason(rule)}` }
      : { ...run, group: "regular", words: `${times(run)} regular` },
  );
  const rests = breaks
    .filter(({ from, until }) => until > from)
    .map((run) => ({ ...run, group: "break", words: `${times(run)} unpaid break` }));
  return inOrder([...worked, ...rests]);
}

export function standbyStretches({ start, end, standby: { segments, flat } }, times) {
  const onCall = runsOf(segments, ({ rule }) => rule ?? flat).map(({ value: rule, ...run }) => ({
    ...run,
    group: rule ? "standby" : "break",
    words: `${times(run)} on call${rule ? `: ${ruleName(rule)}` : ", unpaid"}`,
  }));
  const worked = [...onCall, { from: end }]
    .map(({ from }, index) => ({ from: onCall[index - 1]?.until ?? start, until: from }))
    .filter(({ from, until }) => until > from)
    .map((run) => ({ ...run, group: "regular", words: `${times(run)} worked, and paid as its own shift` }));
  return inOrder([...onCall, ...worked]);
}

const rulesIn = (segments) => [
  ...new Set(segments.flatMap(({ differentials }) => differentials.map(({ rule }) => rule))),
];

const entryFor = (segment, rule) => segment.differentials.find((entry) => entry.rule === rule);

/** Each hourly differential that pays, with its `runs`. `cause` gives the words for what set it off, if any. */
export function hourlyDifferentials({ segments }, times, cause) {
  return rulesIn(segments).flatMap((rule) => {
    const runs = runsOf(segments, (segment) => entryFor(segment, rule)?.paid || undefined);
    const words = `${ruleName(rule)}: ${listInWords(runs.map(times))}${cause(rule)}`;
    return runs.length > 0 ? [{ group: "differential", runs, words }] : [];
  });
}

export function outbidNotes({ segments }, times) {
  return rulesIn(segments).flatMap((rule) => {
    const outcome = (segment) => {
      const { beatenBy, paid } = entryFor(segment, rule) ?? {};
      if (!beatenBy) return undefined;
      if (rule.notOnOvertime && segment.overtime) return "is not paid on overtime";
      return paid
        ? `pays only what it exceeds “${ruleName(beatenBy)}” by`
        : `is outbid by “${ruleName(beatenBy)}”`;
    };
    return runsOf(segments, outcome).map((run) => `${times(run)}: “${ruleName(rule)}” ${run.value}.`);
  });
}
