import { allRecords, answerEach, answerWith, asked, openStore, setNow } from "../../../test/storeHarness";
import {
  addJob,
  addRule,
  addShift,
  editJob,
  grossOn,
  linkStub,
  stubAndClose,
} from "../../../test/storeRecords";
import { jobById, rulesOf } from "../appStore";
import { saveJob } from "../actions/jobs";
import { loadStatement } from "../queries/ledgers";
import { loadYear } from "../queries/periodLists";
import { closePeriod, reopenPeriod } from "../actions/periods";
import { deleteRule, saveRules, switchRule } from "../actions/rules";
import { setCurrency, setPaySetting } from "../actions/settings";
import { deleteShift } from "../actions/shifts";

const [ENDED, OPEN] = ["2026-06-08", "2026-06-15"];

let job, rule, endedShift;
const grosses = async () => [await grossOn(job, ENDED), await grossOn(job, OPEN)];
const datesOn = (date) =>
  loadStatement(job.id, date).then(({ start, end }) => `${start.slice(5)} ${end.slice(5)}`);

beforeEach(async () => {
  await openStore();
  job = await addJob();
  rule = await addRule(job, { type: "dailyOT", thresholdHours: 8, multiplier: 1.5 });
  endedShift = await addShift(job, ENDED, "08:00-18:00");
  await addShift(job, OPEN, "08:00-18:00");
});

describe.each([
  ["a new rate", () => editJob(job, { baseRateMinor: 3000 }), 33000],
  ["a changed rule", () => saveRules([{ ...rule, multiplier: 2 }]), 24000],
  ["a new rule", () => addRule(job, { type: "dayDiff", weekdays: [1], extraPerHourMinor: 100 }), 23000],
  ["a rule switched off", () => switchRule(rule, false), 20000],
  ["a deleted rule", () => deleteRule(rule), 20000],
])("%s", (_, change, gross) => {
  test.each([
    ["date", [22000, gross]],
    ["everywhere", [gross, gross]],
    [null, [22000, 22000]],
  ])("answered with %s", async (answer, expected) => {
    answerWith(answer);
    await change();
    expect(await grosses()).toEqual(expected);
  });

  test("reaches a closed period only when it is reopened, which asks", async () => {
    await stubAndClose(job, ENDED);
    answerWith("everywhere", "yes");
    await change();
    expect(await grosses()).toEqual([22000, gross]);
    await reopenPeriod(job.id, ENDED);
    expect(await grosses()).toEqual([gross, gross]);
  });
});

test.each(["date", "everywhere"])("undo restores a rule deleted by %s", async (answer) => {
  answerWith(answer);
  await (
    await deleteRule(rule)
  )();
  expect(rulesOf(job.id)).toEqual([rule]);
});

test("another change of terms says by how much, and asks", async () => {
  answerWith(null);
  await editJob(job, { overtimeMinRateMinor: 3000 });
  expect(asked[0].message).toMatch("Cafe: 1 ended period, +$10.00 in all.");
  expect(await grosses()).toEqual([22000, 22000]);
});

test("ended periods keep their dates through repeated changes of schedule", async () => {
  answerWith("open", "open");
  await editJob(job, { payFrequency: "monthly", anchorDate: "2026-01-01" });
  setNow("2026-07-20 12:00");
  await editJob(job, { payFrequency: "semimonthly" });
  expect(await Promise.all([ENDED, OPEN, "2026-07-01"].map(datesOn))).toEqual([
    "06-08 06-14",
    "06-15 06-30",
    "07-01 07-15",
  ]);
});

test("saving one form twice does not forget the old schedule", async () => {
  const edited = { ...job, payFrequency: "semimonthly" };
  answerWith("open");
  await saveJob(edited);
  await saveJob(edited);
  expect(await datesOn(ENDED)).toBe("06-08 06-14");
});

test("a stubbed period stays when ended ones are redrawn", async () => {
  await linkStub(job, ENDED);
  answerWith("ended");
  await editJob(job, { payFrequency: "semimonthly" });
  expect(await Promise.all(["2026-06-02", ENDED, OPEN].map(datesOn))).toEqual([
    "06-01 06-07",
    "06-08 06-14",
    "06-15 06-15",
  ]);
});

test("a new zone moves shifts between periods, but not out of a closed one", async () => {
  for (const date of ["2026-06-07", "2026-06-14"]) await addShift(job, date, "20:00-21:00");
  await addShift(job, "2026-05-31", "20:00-21:00");
  await stubAndClose(job, ENDED);
  answerWith("yes");
  await editJob(job, { timezone: "Europe/London" });
  // The held hour now starts on Monday, so it counts toward the overtime of that work day.
  expect([await grossOn(job, "2026-06-01"), ...(await grosses())]).toEqual([4000, 24000, 23000]);
});

test("leave keeps its date, and so its rate, in a new zone", async () => {
  await editJob(job, { rateChanges: [{ from: "2026-06-22", rateMinor: 3000 }] });
  await addShift(job, "2026-06-22", "00:00-08:00", { leave: true });
  answerWith("yes");
  await editJob(job, { timezone: "America/Chicago" });
  expect(await grossOn(job, "2026-06-22")).toBe(24000);
});

test("only an ended period with a paystub closes, and a change to it asks", async () => {
  await expect(closePeriod(job.id, ENDED)).rejects.toThrow("Add this period's paystub");
  await expect(stubAndClose(job, OPEN)).rejects.toThrow("once it has ended");
  await stubAndClose(job, ENDED);
  answerWith(null);
  expect(await deleteShift(endedShift)).toBe(false);
  expect(asked[0].message).toBe("Jun 8 – 14, 2026 is closed. Its estimate goes from $220.00 to $0.00.");
});

test("a shift next door asks before it changes a closed period through their week", async () => {
  await setPaySetting({ weekStart: 0 });
  await addRule(job, { type: "weeklyOT", thresholdHours: 10, multiplier: 1.5 });
  await stubAndClose(job, ENDED);
  answerWith("yes");
  await addShift(job, "2026-06-07", "09:00-13:00");
  expect(asked[0].message).toMatch("from $220.00 to $240.00");
});

test("the employer's week start is asked once, with the period's day preselected", async () => {
  answerWith("use");
  const other = await addJob({ anchorDate: "2026-06-04" });
  await editJob(other, { name: "Depot" });
  expect([jobById(other.id).weekStart, asked.length]).toEqual([4, 1]);
});

test("relabelling keeps face values everywhere, and a paystub's confidences", async () => {
  await linkStub(job, ENDED, { grossMinor: 22000, confidence: { grossMinor: 0.9 } });
  await closePeriod(job.id, ENDED);
  answerEach(() => "relabel");
  for (const [currency, gross] of [
    ["JPY", 220],
    ["KWD", 220000],
    ["USD", 22000],
  ]) {
    await setCurrency(currency);
    expect(await grosses()).toEqual([gross, gross]);
    expect((await allRecords()).paystubs).toMatchObject([
      { grossMinor: gross, confidence: { grossMinor: 0.9 } },
    ]);
  }
});

test("relabelling never rounds, and a refusal changes nothing", async () => {
  await addShift(job, "2026-06-16", "09:00-10:00", { tipsMinor: 50 });
  const before = await allRecords();
  answerWith("relabel");
  await expect(setCurrency("JPY")).rejects.toThrow("won't be rounded");
  expect(await allRecords()).toEqual(before);
});

test("a period belongs to the year it ends in, and knows the one before", async () => {
  await addShift(job, "2025-12-24");
  const [last, current] = [await loadYear(job.id, 2025), await loadYear(job.id)];
  expect(last).toMatchObject({ hasEarlier: false, hasLater: true, periods: [{ previous: null }] });
  expect(current.periods).toHaveLength(25);
  expect(current.periods[0]).toMatchObject({
    statement: { start: "2025-12-29" },
    previous: { grossEstimate: 16000 },
  });
});
