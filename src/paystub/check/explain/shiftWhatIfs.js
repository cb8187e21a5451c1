// What payroll may have done with the shifts and bonuses. `search.js` describes a what-if.

import { MINUTE_MS } from "../../../utils/calendar";
import { midnightCuts } from "./midnightCuts";

const BREAK_MINUTES = [30, 60];

const editShifts = (targets, changesOf) => {
  const ids = new Set(targets.map(({ id }) => id));
  return (input) => ({
    ...input,
    shifts: input.shifts.map((shift) => (ids.has(shift.id) ? { ...shift, ...changesOf(shift) } : shift)),
  });
};

const without = (list, { id }) => list.filter((other) => other.id !== id);

const shiftMissing = (shift) => ({
  cause: { kind: "shiftMissing" },
  member: shift.id,
  moves: "time",
  apply: (input) => ({ ...input, shifts: without(input.shifts, shift) }),
});

const hasNoBreak = (shift, minutes) =>
  (shift.kind ?? "work") === "work" && !shift.breakMinutes && shift.end - shift.start > minutes * MINUTE_MS;

function breaksTaken(minutes, { input, base }, own) {
  const isUnbroken = (shift) => hasNoBreak(shift, minutes);
  const takeOff = (shifts) => editShifts(shifts, () => ({ breakMinutes: minutes }));
  const unbroken = own.filter(isUnbroken);
  const each = unbroken.map((shift) => ({
    cause: { kind: "breakTaken", minutes, all: false },
    member: shift.id,
    moves: "time",
    apply: takeOff([shift]),
  }));
  if (unbroken.length === 0) return each;

  // A shift with an automatic break may count as having none, and those of other periods share weeks.
  const fullyPaid = new Set(base.fullyPaidIds);
  const readings = [
    [unbroken, unbroken],
    [unbroken, input.shifts.filter(isUnbroken)],
    [unbroken.filter(({ id }) => fullyPaid.has(id))],
  ];
  const all = readings
    .filter(([named, changed = named]) => named.length > 0 && changed.length > 1)
    .map(([named, changed = named]) => ({
      cause: { kind: "breakTaken", minutes, all: true, shiftIds: named.map(({ id }) => id) },
      moves: "time",
      shiftCount: changed.length,
      apply: takeOff(changed),
    }));
  return [...each, ...all];
}

function tipsMissing({ input }, own) {
  if (!own.some((shift) => shift.tipsMinor > 0)) return [];
  const readings = [editShifts(own, () => ({ tipsMinor: 0 }))];
  // Under a wage floor, tips that were not paid out may still have counted toward it.
  if (input.rules.some(({ type }) => type === "wageFloor")) {
    const asCash = (shift) => ({
      tipsMinor: 0,
      cashTipsMinor: (shift.cashTipsMinor ?? 0) + (shift.tipsMinor ?? 0),
    });
    readings.push(
      editShifts(input.shifts, () => ({ tipsMinor: 0 })),
      editShifts(own, asCash),
    );
  }
  return readings.map((apply) => ({ cause: { kind: "tipsMissing" }, moves: "pay", apply }));
}

const bonusesMissing = ({ base }, own) => [
  ...own
    .filter((shift) => shift.bonusMinor > 0)
    .map((shift) => ({
      cause: { kind: "bonusMissing" },
      member: shift.id,
      moves: "pay",
      apply: editShifts([shift], () => ({ bonusMinor: 0 })),
    })),
  ...base.estimate.bonuses.map((bonus) => ({
    cause: { kind: "bonusMissing", bonusId: bonus.id },
    moves: "pay",
    apply: (input) => ({ ...input, bonuses: input.bonuses.filter((other) => other !== bonus) }),
  })),
];

export function shiftWhatIfs(context) {
  const own = context.base.estimate.shifts.map(({ shift }) => shift);
  return [
    ...own.map(shiftMissing),
    ...BREAK_MINUTES.flatMap((minutes) => breaksTaken(minutes, context, own)),
    ...tipsMissing(context, own),
    ...bonusesMissing(context, own),
    // Last, since what-ifs are applied in order and a cut doubles shifts that the others name.
    ...midnightCuts(context.input).map((apply) => ({
      cause: { kind: "cutAtMidnight" },
      moves: "time",
      apply,
    })),
  ];
}
