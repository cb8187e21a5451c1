import { allRecords, answerEach, asked, openStore, setNow } from "../../../test/storeHarness";

import { possibleChanges } from "../../../test/randomChanges";
import { createDice } from "../../../test/randomWork";
import { addJob } from "../../../test/storeRecords";
import { isClosed, statementsOf } from "../../pay/statements";
import { DAY_MS, addDays } from "../../utils/calendar";
import { formatRange } from "../../utils/dates";
import { formatMoney, minorPerUnit } from "../../utils/money";
import { carryOut } from "../actions/carryOut";
import { appState, todayFor } from "../appStore";
import { loadLedger } from "../queries/ledgers";
import { loadPlan } from "../queries/plans";

const STEPS = 150;
const SEEDS = (process.env.PLAN_SEEDS ?? "1,2,3").split(",").map(Number);

const keyOf = ({ job, start, end }) => `${job.id} ${start} ${end}`;
const faceValue = (statement) => statement && statement.grossEstimate / minorPerUnit(statement.job.currency);
const holdsRecords = ({ shifts, bonuses, stubs }) => shifts.length + bonuses.length + stubs.length > 0;

/** Every period of every job, read whole, with no help from the plan. */
async function allPeriods() {
  const ledgers = await Promise.all(
    appState().jobs.map(({ id }) => loadLedger(id, "2026-01-01", "2027-03-01")),
  );
  return new Map(
    ledgers.flatMap((ledger) => statementsOf(ledger)).map((statement) => [keyOf(statement), statement]),
  );
}

/** The periods whose gross or dates differ, as `{ before, after }`. An empty one that is redrawn has no amount to name. */
const differences = (before, after) =>
  [...new Set([...before.keys(), ...after.keys()])]
    .map((key) => ({ key, before: before.get(key) ?? null, after: after.get(key) ?? null }))
    .filter((pair) => faceValue(pair.before) !== faceValue(pair.after))
    .filter((pair) => (pair.before && pair.after) || holdsRecords(pair.before ?? pair.after));

function expectAsPreviewed({ effects }, before, after) {
  const previewed = new Map(effects.map((effect) => [keyOf(effect), effect]));
  for (const [key, effect] of previewed) {
    expect([key, faceValue(effect.before), faceValue(effect.after)]).toEqual([
      key,
      faceValue(before.get(key) ?? null),
      faceValue(after.get(key) ?? null),
    ]);
  }
  expect(
    differences(before, after)
      .map(({ key }) => key)
      .filter((key) => !previewed.has(key)),
  ).toEqual([]);
}

function expectEndedNamed(before, after) {
  const rows = asked.flatMap((question) => question.rows).map(({ label, value }) => `${label} ${value}`);
  for (const pair of differences(before, after)) {
    if (!pair.before || pair.before.end >= todayFor(pair.before.job)) continue;
    const amounts = [pair.before, pair.after]
      .filter(Boolean)
      .map((it) => formatMoney(it.grossEstimate, it.job.currency));
    const parts = [formatRange(pair.before), ...amounts];
    expect([parts, rows.some((row) => parts.every((part) => row.includes(part)))]).toEqual([parts, true]);
  }
}

function expectSound(records, before, after) {
  const overlaps = records.rules.filter((a) =>
    records.rules.some(
      (b) =>
        a !== b &&
        a.ruleId === b.ruleId &&
        (a.from ?? "") <= (b.to ?? "9") &&
        (b.from ?? "") <= (a.to ?? "9"),
    ),
  );
  expect(overlaps).toEqual([]);

  const periods = [...after.values()];
  const gaps = periods.filter(
    ({ job, start }, index) =>
      periods[index - 1]?.job.id === job.id && start !== addDays(periods[index - 1].end, 1),
  );
  expect(gaps.map(keyOf)).toEqual([]);
  const ids = (rows) => rows.map(({ id }) => id).sort();
  expect(ids(periods.flatMap(({ shifts }) => shifts.map(({ shift }) => shift)))).toEqual(ids(records.shifts));
  expect(ids(periods.flatMap(({ stubs }) => stubs))).toEqual(ids(records.paystubs));

  const stillClosed = new Set(records.periods.filter(isClosed).map(({ id }) => id));
  const moved = [...before].filter(([key, { saved }]) => stillClosed.has(saved?.id) && !after.has(key));
  expect(moved.map(([key]) => key)).toEqual([]);
}

test.each(SEEDS)(
  `${STEPS} random changes are saved as previewed, cancelled whole or undone whole (seed %i)`,
  async (seed) => {
    await openStore();
    const dice = createDice(seed);
    await addJob();
    await addJob({ name: "Depot", payFrequency: "semimonthly" });
    answerEach(() => (dice.chance(0.15) ? null : "yes"));
    const counts = { saved: 0, cancelled: 0, undone: 0 };

    let [records, periods] = [await allRecords(), await allPeriods()];
    for (let step = 0; step < STEPS; step += 1) {
      if (dice.chance(0.1)) setNow(Date.now() + dice.between(1, 4) * DAY_MS);
      const change = await dice.pickWeighted(possibleChanges(dice, records))();
      if (!change) continue;
      asked.length = 0;
      const plan = await loadPlan(change);
      const undo = plan.refusal ? await expect(carryOut(change)).rejects.toThrow() : await carryOut(change);
      if (!undo) {
        expect(await allRecords()).toEqual(records);
        counts.cancelled += plan.refusal ? 0 : 1;
        continue;
      }

      const [saved, after] = [await allRecords(), await allPeriods()];
      expectAsPreviewed(plan, periods, after);
      expectEndedNamed(periods, after);
      expectSound(saved, periods, after);
      counts.saved += 1;

      if (dice.chance(0.25)) {
        asked.length = 0;
        await undo();
        expect(asked).toEqual([]);
        expect(await allRecords()).toEqual(records);
        counts.undone += 1;
      } else [records, periods] = [saved, after];
    }
    expect(Math.min(...Object.values(counts))).toBeGreaterThan(2);
  },
  120_000,
);
