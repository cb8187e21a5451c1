import * as fc from "fast-check";

import { estimatePeriods, periodContaining } from "..";
import { dateOf, dayOf, minuteOf, referencePeriod, wallClock } from "./support/calendar";
import { randomInput } from "./support/randomInput";
import { between, listOf } from "./support/randomValues";
import { HOUR_FIELDS, MONEY_FIELDS, referenceEstimates, sum } from "./support/referenceEstimate";
import { notReached, SITUATIONS } from "./support/situations";

// For a longer search: PAY_SEED=7 PAY_RUNS=5000 npx jest properties
const seed = Number(process.env.PAY_SEED ?? 20260601);
const numRuns = Number(process.env.PAY_RUNS ?? 300);

const forAll = (...argumentsAndCheck) => fc.assert(fc.property(...argumentsAndCheck), { seed, numRuns });

const money = (figures) => Object.fromEntries(MONEY_FIELDS.map((field) => [field, figures[field]]));
const totals = (estimate) => ({
  ...money(estimate),
  ...Object.fromEntries(HOUR_FIELDS.map((field) => [field, estimate[field].toFixed(8)])),
});
const shares = (estimates) =>
  Object.fromEntries(
    estimates.flatMap(({ shifts }) => shifts.map((share) => [share.shift.id, money(share)])),
  );
const figures = (estimates) => ({ totals: estimates.map(totals), shares: shares(estimates) });

const startDay = (shift, job) => wallClock(minuteOf(shift.start), job.timezone).day;

test("every total and every shift's share is the minute-by-minute reference's", () => {
  let untried = SITUATIONS;
  forAll(randomInput, (input) => {
    const reference = referenceEstimates(input);
    untried = notReached(untried, input.job, reference);
    expect(figures(estimatePeriods(input))).toEqual(figures(reference));
  });
  expect(untried.map(([name]) => name)).toEqual([]);
});

test("a date's period is the one found by stepping through the calendar", () => {
  forAll(randomInput, between(-900, 900), ({ job }, offset) => {
    const date = dateOf(dayOf(job.anchorDate) + offset);
    expect(periodContaining(job, date)).toEqual(referencePeriod(job, date));
  });
});

test("shifts and dated bonuses add up to their period", () => {
  forAll(randomInput, (input) => {
    estimatePeriods(input).forEach((estimate, index) => {
      const { start, end } = input.periods[index];
      const dated = (input.bonuses ?? []).filter(({ date }) => start <= date && date <= end);
      const onTop = sum(dated.map(({ amountMinor }) => amountMinor));
      const added = (field) =>
        sum(estimate.shifts.map((share) => share[field])) +
        (field === "bonus" || field === "grossEstimate" ? onTop : 0);

      expect(Object.fromEntries(MONEY_FIELDS.map((field) => [field, added(field)]))).toEqual(money(estimate));
    });
  });
});

test("the order of shifts, bonuses and raises is irrelevant", () => {
  forAll(randomInput, listOf(between(0, 1000), 25, 25), (input, ranks) => {
    const shuffled = (list) =>
      list
        ?.map((item, index) => ({ item, rank: ranks[index] }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item);
    const reordered = {
      ...input,
      job: { ...input.job, rateChanges: shuffled(input.job.rateChanges) },
      shifts: shuffled(input.shifts),
      bonuses: shuffled(input.bonuses),
    };
    expect(figures(estimatePeriods(reordered))).toEqual(figures(estimatePeriods(input)));
  });
});

test("a period is the same alone, with only the shifts within 14 days, as among others", () => {
  forAll(randomInput, (input) => {
    const alone = input.periods.flatMap((period) => {
      const near = (day) => dayOf(period.start) - 14 <= day && day <= dayOf(period.end) + 14;
      const shifts = input.shifts.filter((shift) => near(startDay(shift, input.job)));
      return estimatePeriods({ ...input, shifts, periods: [period] });
    });
    expect(figures(alone)).toEqual(figures(estimatePeriods(input)));
  });
});

test("asking for an explanation changes no figure", () => {
  forAll(randomInput, (input) => {
    expect(figures(estimatePeriods({ ...input, explain: true }))).toEqual(figures(estimatePeriods(input)));
  });
});

test("without an average rate, a later shift never moves an earlier one's cents", () => {
  const withoutAverage = randomInput.filter(({ job }) => !job.overtimeBase?.endsWith("Average"));
  forAll(withoutAverage, between(0, 100), (input, percentKept) => {
    const inOrder = [...input.shifts].sort((a, b) => a.start - b.start);
    const cut = inOrder[Math.floor((inOrder.length * percentKept) / 100)]?.start ?? Infinity;
    const earlier = inOrder.filter((shift) => shift.start < cut);

    expect(shares(estimatePeriods(input))).toMatchObject(
      shares(estimatePeriods({ ...input, shifts: earlier })),
    );
  });
});
