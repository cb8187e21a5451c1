import { datesNeededFor, estimatePeriods, periodContaining } from "..";
import { dateOf, dayOf, minuteOf, referencePeriod, wallClock } from "./support/calendar";
import { forAll } from "./support/forAll";
import { sum } from "./support/fractions";
import { randomInput } from "./support/randomInput";
import { between, listOf } from "./support/randomValues";
import { HOUR_FIELDS, MONEY_FIELDS, referenceEstimates } from "./support/referenceEstimate";
import { notReached, SITUATIONS } from "./support/situations";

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
  forAll(randomInput, listOf(between(0, 1000), 40, 40), (input, ranks) => {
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

test("a period is the same alone, with only the shifts that it is said to need, as among others", () => {
  forAll(randomInput, (input) => {
    const alone = input.periods.flatMap((period) => {
      const { start, end } = datesNeededFor(period, input.rules);
      const near = (day) => dayOf(start) <= day && day <= dayOf(end);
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

const looksAhead = (rule) =>
  rule.marginMinutes ||
  rule.perDay ||
  rule.lessPayAboveMinor ||
  ["standbyPay", "wageFloor"].includes(rule.type);

test("without terms that look at a whole day or week, a later shift never moves an earlier one's cents", () => {
  const inOrderOnly = randomInput.map(({ job, rules, ...input }) => ({
    ...input,
    job: { ...job, leaveCounts: false, overtimeBase: job.overtimeBase?.replace(/.*Average/, "base") },
    rules: rules.filter((rule) => !looksAhead(rule)),
  }));
  forAll(inOrderOnly, between(0, 100), (input, percentKept) => {
    const inOrder = [...input.shifts].sort((a, b) => a.start - b.start);
    const cut = inOrder[Math.floor((inOrder.length * percentKept) / 100)]?.start ?? Infinity;
    const earlier = inOrder.filter((shift) => shift.start < cut);

    expect(shares(estimatePeriods(input))).toMatchObject(
      shares(estimatePeriods({ ...input, shifts: earlier })),
    );
  });
});
