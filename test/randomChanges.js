// Random changes of every kind that the plan takes, for seeded runs on the store.
import { FREQUENCIES, OVERTIME_BASES, ZONES, randomRule, randomShift } from "./randomWork";

import { newId } from "../src/device/ids";
import { termsToSave, withRaise } from "../src/pay/history";
import { BONUS } from "../src/records/bonus";
import { PAYSTUB } from "../src/records/paystub";
import { blankRule } from "../src/store/actions/rules";
import { appState, todayFor } from "../src/store/appStore";
import { loadStatement, periodRowAt } from "../src/store/queries/ledgers";
import { addDays } from "../src/utils/calendar";
import { minorPerUnit } from "../src/utils/money";

const TAGS = ["Charge", "Lead", "Float"];

/** `[weight, make]` for each change that could be made now. `make` resolves to nothing if it has no subject. */
export function possibleChanges(dice, records) {
  const { between, chance, pick } = dice;
  const job = pick(appState().jobs);
  const jobId = job.id;
  const own = (rows) => pick(rows.filter((row) => row.jobId === jobId));
  const [shift, bonus, rule, stub, period] = ["shifts", "bonuses", "rules", "paystubs", "periods"].map(
    (name) => own(records[name]),
  );
  const date = () => addDays(todayFor(job), between(-100, 12));
  const firstDay = () => pick([undefined, null, date(), date()]);
  const rate = () => between(10, 40) * minorPerUnit(job.currency);
  const newShift = () => ({
    ...randomShift(dice, job, date()),
    tags: chance(0.3) ? [pick(TAGS)] : [],
    status: chance(0.1) ? "planned" : "complete",
  });
  const newRule = (place) =>
    blankRule(
      jobId,
      chance(0.2) ? { type: "tagDiff", tag: pick(TAGS), multiplier: 1.2 } : randomRule(dice),
      place,
    );

  const batch = (change) => ({ kind: "records", ...change });
  const ofRules = (change) => ({ kind: "rules", jobId, from: { rules: firstDay() }, ...change });
  const edited = (fields, more) => rule && ofRules({ put: [{ ...rule, ...fields }], ...more });
  const ofJob = (set, more) => ({
    kind: "job",
    jobId,
    set,
    from: { rate: firstDay(), schedule: firstDay(), options: firstDay() },
    ...more,
  });
  const schedule = () => ({ payFrequency: pick(FREQUENCIES), anchorDate: date() });
  const linked = async (paystub) => {
    const row = await periodRowAt(job, date());
    return batch({ put: { periods: [row], paystubs: [{ ...paystub, periodId: row.id }] } });
  };
  const closed = async () => {
    const statement = await loadStatement(jobId, period.start);
    const terms = period.terms ? null : termsToSave(statement);
    return period.end < todayFor(job) && batch({ put: { periods: [{ ...period, terms }] } });
  };

  return [
    [8, () => batch({ put: { shifts: Array.from({ length: between(1, 4) }, newShift) } })],
    [3, () => shift && batch({ put: { shifts: [{ ...newShift(), id: shift.id }] } })],
    [2, () => shift && batch({ remove: { shifts: [shift], bonuses: bonus ? [bonus] : [] } })],
    [
      1,
      () =>
        batch({
          put: {
            bonuses: [
              BONUS.blank({
                id: bonus && chance(0.5) ? bonus.id : newId(),
                jobId,
                date: date(),
                amountMinor: rate(),
              }),
            ],
          },
        }),
    ],
    [3, () => linked(PAYSTUB.blank({ id: newId(), jobId, grossMinor: rate(), createdAt: Date.now() }))],
    [1, () => stub && (chance(0.5) ? linked(stub) : batch({ remove: { paystubs: [stub] } }))],
    [3, () => period && closed()],

    [
      3,
      () =>
        ofRules({
          put: chance(0.3) ? [newRule(0), newRule(1)] : [newRule(0)],
          ...(chance(0.2) && { weekStart: between(0, 6) }),
        }),
    ],
    [4, () => rule?.multiplier && edited({ multiplier: pick([1.25, 1.75, 2]) }, { only: chance(0.15) })],
    [2, () => edited({ enabled: !rule?.enabled })],
    [2, () => edited({}, { only: chance(0.3) })],
    [2, () => edited({ to: pick([null, date()]) })],
    [1, () => edited({ name: pick(["Nights", "Lates"]) })],
    [3, () => rule?.tag && edited({ tag: pick(TAGS) })],
    [2, () => rule && ofRules({ remove: [rule], only: chance(0.15) })],

    [3, () => ofJob({ rateMinor: rate() })],
    [
      2,
      () =>
        ofJob({
          rateChanges: chance(0.6)
            ? withRaise(job.rateChanges, { from: date(), rateMinor: rate() })
            : job.rateChanges.slice(1),
        }),
    ],
    [4, () => ofJob(schedule(), chance(0.2) && { weekStart: between(0, 6) })],
    [2, () => ofJob({ overtimeBase: pick(OVERTIME_BASES), leaveCounts: chance(0.5) })],
    [
      2,
      () =>
        ofJob(
          pick([{ weekStart: between(0, 6) }, { dayStartsAt: "04:00" }, { overtimeMinRateMinor: rate() }]),
        ),
    ],
    [
      1,
      () =>
        ofJob(chance(0.5) ? {} : { payFrequency: job.payFrequency, anchorDate: job.anchorDate }, {
          revert: "schedule",
        }),
    ],
    [1, () => ofJob({}, { revert: "options" })],
    [2, () => ofJob({ timezone: pick(ZONES) })],
    [1, () => ofJob({ currency: pick(["USD", "EUR", "KWD"]) })],
    [1, () => ofJob({ ...schedule(), rateMinor: rate(), weekStart: between(0, 6), timezone: pick(ZONES) })],
    [
      2,
      () => ({
        kind: "settings",
        set: { weekStart: between(0, 6), rounding: pick(["none", "hundredth"]) },
        from: { options: firstDay() },
        revert: chance(0.3),
      }),
    ],
    [0.5, () => ({ kind: "settings", set: { currency: pick(["USD", "KWD"]) }, relabels: true })],
  ];
}
