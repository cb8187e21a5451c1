import { allRecords, answerEach, answerWith, asked, openStore } from "../../../test/storeHarness";

import {
  addJob,
  addRule,
  editJob,
  grossOn,
  linkStub,
  logShifts,
  shiftOn,
  stubAndClose,
} from "../../../test/storeRecords";
import { addDays } from "../../utils/calendar";
import { carryOut } from "../actions/carryOut";
import { deleteJob } from "../actions/jobs";
import { closePeriod } from "../actions/periods";
import { changeSettings, setCurrency } from "../actions/settings";
import { loadYear } from "../queries/periodLists";
import { loadPlan } from "../queries/plans";
import { repository } from "../records";

const [ENDED, OPEN] = ["2026-06-08", "2026-06-15"];

let job, endedShift;
const grosses = async () => [await grossOn(job, ENDED), await grossOn(job, OPEN)];
const putting = (shifts, more) => carryOut({ kind: "records", put: { shifts }, ...more });
const removing = (shifts) => carryOut({ kind: "records", remove: { shifts } });

beforeEach(async () => {
  await openStore();
  job = await addJob();
  await addRule(job, { type: "dailyOT", thresholdHours: 8, multiplier: 1.5 });
  [endedShift] = await logShifts(job, [ENDED, OPEN], "08:00-18:00");
});

describe("a batch", () => {
  test("asks about an ended period unless its amount was on screen", async () => {
    await putting([shiftOn(job, "2026-06-09")], { shown: true });
    expect(asked).toEqual([]);
    answerWith(null);
    expect(await removing([endedShift])).toBe(false);
    expect(asked[0]).toMatchObject({
      title: "Change an ended period?",
      rows: [{ value: "$380.00 → $160.00" }],
    });
  });

  test("asks the caller's questions and its own in one dialog", async () => {
    answerWith("yes");
    await putting([shiftOn(job, "2026-06-09")], {
      questions: [{ title: "Long?", message: "It is long.", action: "Count it" }],
    });
    expect(asked).toMatchObject([
      { title: "Long?", message: expect.stringMatching(/It is long.*has ended/s) },
    ]);
  });

  test("is rolled back whole when its own check fails", async () => {
    const before = await allRecords();
    const verify = () => Promise.reject(new Error("It clashes."));
    await expect(putting([shiftOn(job, "2026-06-16")], { verify })).rejects.toThrow("It clashes.");
    expect(await allRecords()).toEqual(before);
  });

  test("is refused over a record that has changed or gone since its form opened", async () => {
    const seen = { shifts: [endedShift] };
    await putting([{ ...endedShift, note: "First" }], { seen });
    await expect(putting([{ ...endedShift, tipsMinor: 1 }], { seen })).rejects.toThrow(
      "This shift has changed",
    );
    answerWith("yes");
    await removing([endedShift]);
    await expect(putting([endedShift], { seen })).rejects.toThrow("no longer exists");
  });

  test("reads only the weeks around its dates, however far apart they are", async () => {
    await logShifts(
      job,
      Array.from({ length: 300 }, (_, week) => addDays("2020-06-01", 7 * week)),
    );
    const shifts = [shiftOn(job, "2020-06-02"), shiftOn(job, "2026-06-16")];
    const { ledgers } = await loadPlan({ kind: "records", put: { shifts } });
    expect(ledgers.flatMap((ledger) => ledger.shifts).length).toBeLessThan(15);
  });

  test("reaches a period at the far end of a long overtime cycle", async () => {
    await addRule(job, {
      type: "periodOT",
      thresholdHours: 10,
      multiplier: 2,
      cycleDays: 84,
      cycleStart: "2026-03-30",
      from: "2026-06-01",
    });
    const { effects } = await loadPlan({ kind: "records", put: { shifts: [shiftOn(job, "2026-03-31")] } });
    expect(effects.map(({ start }) => start)).toEqual(["2026-03-30", ENDED, OPEN]);
  });

  test("is planned again if another change gets in while it asks", async () => {
    answerEach(() => "yes");
    const [first, second] = ["2026-06-09", "2026-06-10"].map((date) => putting([shiftOn(job, date)]));
    await Promise.all([first, second]);
    expect(asked.at(-1).rows).toMatchObject([{ value: "$380.00 → $540.00" }]);
  });
});

describe("an undo", () => {
  test("asks about a period that was closed since", async () => {
    answerWith("yes", "yes");
    const undo = await removing([endedShift]);
    await editJob(job, { rateMinor: 3000 }, { rate: null });
    await stubAndClose(job, ENDED);
    await undo();
    expect(asked.at(-1)).toMatchObject({
      title: "Change a closed period?",
      rows: [{ value: "$0.00 → $330.00" }],
    });
  });

  test.each([
    ["relabelled", () => setCurrency("KWD")],
    ["deleted", () => deleteJob(job.id)],
  ])("is refused once the job is %s", async (_, change) => {
    answerEach(({ choices }) => choices[0].key);
    const undo = await removing([endedShift]);
    await change();
    await expect(undo()).rejects.toThrow("can't be undone");
  });
});

describe("a closed period", () => {
  test("must have ended, and have a paystub", async () => {
    await expect(closePeriod(job.id, ENDED)).rejects.toThrow("Add this period's paystub");
    await expect(stubAndClose(job, OPEN)).rejects.toThrow("once it has ended");
  });

  test("asks before any of its shifts changes, even by a note that was on screen", async () => {
    await stubAndClose(job, ENDED);
    answerWith(null);
    expect(await putting([{ ...endedShift, note: "Late" }], { shown: true })).toBe(false);
    expect(asked[0]).toMatchObject({ title: "Change a closed period?", rows: [{ value: "stays $220.00" }] });
  });

  test("asks before a shift next door changes it through their week", async () => {
    await changeSettings({ weekStart: 0 });
    await addRule(job, { type: "weeklyOT", thresholdHours: 10, multiplier: 1.5 });
    await stubAndClose(job, ENDED);
    answerWith("yes");
    await putting([shiftOn(job, "2026-06-07", "09:00-13:00")], { shown: true });
    expect(asked[0].rows).toContainEqual(expect.objectContaining({ value: "$220.00 → $240.00" }));
  });

  test("keeps its shifts when a new zone would move them", async () => {
    await logShifts(job, ["2026-05-31", "2026-06-07", "2026-06-14"], "20:00-21:00");
    await stubAndClose(job, ENDED);
    answerWith("yes");
    await editJob(job, { timezone: "Europe/London" });
    // The held hour now starts on Monday, so it counts toward the overtime of that work day.
    expect([await grossOn(job, "2026-06-01"), ...(await grosses())]).toEqual([4000, 24000, 23000]);
  });

  test("is relabelled with its paystubs, whose confidences are no amounts", async () => {
    await linkStub(job, ENDED, { grossMinor: 22000, confidence: { grossMinor: 0.9 } });
    await closePeriod(job.id, ENDED);
    answerEach(() => "relabel");
    for (const [currency, gross] of Object.entries({ JPY: 220, KWD: 220000, USD: 22000 })) {
      await setCurrency(currency);
      expect(await grosses()).toEqual([gross, gross]);
      expect(await repository().list("paystubs")).toMatchObject([
        { grossMinor: gross, confidence: { grossMinor: 0.9 } },
      ]);
    }
  });
});

test("leave keeps its date, and so its rate, in a new zone", async () => {
  await editJob(job, { rateChanges: [{ from: "2026-06-22", rateMinor: 3000 }] });
  await logShifts(job, ["2026-06-22"], "00:00-08:00", { kind: "leave" });
  answerWith("yes");
  await editJob(job, { timezone: "America/Chicago" });
  expect(await grossOn(job, "2026-06-22")).toBe(24000);
});

test("a period belongs to the year it ends in, and knows the one before", async () => {
  await logShifts(job, ["2025-12-24"]);
  const [last, current] = [await loadYear(job.id, 2025), await loadYear(job.id)];
  expect(last).toMatchObject({ hasEarlier: false, hasLater: true, periods: [{ previous: null }] });
  expect(current.periods).toHaveLength(25);
  expect(current.periods[0]).toMatchObject({
    statement: { start: "2025-12-29" },
    previous: { grossEstimate: 16000 },
  });
});
