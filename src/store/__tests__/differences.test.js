import { answerEach, openStore, relaunch } from "../../../test/storeHarness";

import { addJob, addShift, grossOn, logShifts } from "../../../test/storeRecords";
import { likelyBackPay, spareOf } from "../../paystub/check/backPay";
import { compareWithStubs } from "../../paystub/check/comparison";
import { jobChoicesOf } from "../../paystub/check/explain/explanations";
import { scheduleFor } from "../../paystub/check/linking";
import { addDays } from "../../utils/calendar";
import { describeOpenItems } from "../../words/comparisonWords";
import { carryOut } from "../actions/carryOut";
import { markDifference, saveBackPay, setLabelMeaning } from "../actions/differences";
import { changeToMatch } from "../actions/jobFixes";
import { deleteStub, draftStub, saveStub } from "../actions/paystubs";
import { jobById } from "../appStore";
import { loadOpenItems, loadRepayable } from "../queries/differences";
import { loadExplanations, loadPayrollQuery, loadWorkedOn } from "../queries/explanations";
import { loadStatement } from "../queries/ledgers";
import { repository } from "../records";

const [FIRST, SECOND] = ["2026-06-01", "2026-06-08"];
const FIRST_WEEK = { start: FIRST, end: "2026-06-07" };

let job;

async function addStub(date, fields) {
  const stub = { ...draftStub(job.id), ...fields };
  await saveStub(stub, { date });
  return stub;
}
const compareOn = async (date) => compareWithStubs(await loadStatement(job.id, date));
const states = async () => [(await compareOn(FIRST)).state, (await compareOn(SECOND)).state];
const homeLine = async () => describeOpenItems(await loadOpenItems());

beforeEach(async () => {
  await openStore();
  answerEach(() => "yes");
  job = await addJob();
});

describe("a period that is one shift short", () => {
  beforeEach(async () => {
    await logShifts(job, ["2026-06-02", "2026-06-03", "2026-06-09"]);
    await addStub(FIRST, { totalHours: 8, grossMinor: 16000 });
  });

  test("is on Home until it is explained or repaid, and again if it is reopened", async () => {
    const lines = [];
    for (const state of ["asked", "explained", "open", "repaid"]) {
      await markDifference(job.id, FIRST, state);
      await relaunch();
      lines.push(await homeLine());
    }
    expect(lines).toEqual([
      "1 paystub difference open: $160.00 short",
      "",
      "1 paystub difference open: $160.00 short",
      "",
    ]);
  });

  test("is settled by back pay on the next stub, and open again when that stub goes", async () => {
    const stub = await addStub(SECOND, { totalHours: 16, grossMinor: 32000 });
    expect(await states()).toEqual(["open", "open"]);

    const statement = await loadStatement(job.id, SECOND);
    const comparison = compareWithStubs(statement);
    const [shortfall] = (await loadRepayable(job.id, SECOND)).shortfalls;
    const likely = likelyBackPay(spareOf(statement, comparison), comparison, shortfall);
    expect(likely).toEqual({ amountMinor: 16000, regularHours: null, otHours: null, totalHours: 8 });
    await saveBackPay(stub, { ...FIRST_WEEK, ...likely });
    expect([await states(), await homeLine()]).toEqual([["repaid", "match"], ""]);

    await saveStub({ ...stub, payDate: "2026-06-19" }, { date: SECOND });
    expect(await states()).toEqual(["repaid", "match"]);
    await deleteStub(stub);
    expect(await homeLine()).toBe("1 paystub difference open: $160.00 short");
  });

  test("can be repaid in part, but by no more than the stub has", async () => {
    const stub = await addStub(SECOND, { grossMinor: 26000 });
    const part = { ...FIRST_WEEK, amountMinor: 10000 };
    await expect(saveBackPay(stub, { ...part, amountMinor: 26001 })).rejects.toThrow(
      "does not have this much",
    );
    await saveBackPay(stub, part);
    expect([await states(), await homeLine()]).toEqual([
      ["open", "match"],
      "1 paystub difference open: $60.00 short",
    ]);
    expect((await loadPayrollQuery(job.id, FIRST)).paragraphs.flat()).toContain(
      "$100.00 has been paid since, which leaves a difference of −$60.00.",
    );

    await expect(saveBackPay(stub, part)).rejects.toThrow("already repays");
    await expect(saveStub({ ...stub, grossMinor: 5000 }, { date: SECOND })).rejects.toThrow(
      "less than the back pay",
    );
    await saveBackPay(stub, null, part);
    expect(await states()).toEqual(["open", "open"]);
  });

  test("is settled by a cheque of back pay alone, which says nothing of its own period", async () => {
    const lines = [{ label: "Retro", amountMinor: 16000 }];
    const cheque = await addStub(SECOND, { grossMinor: 16000, periodEnd: FIRST_WEEK.end, lines });
    await saveBackPay(cheque, { ...FIRST_WEEK, amountMinor: 16000 });
    expect([await states(), await homeLine()]).toEqual([["repaid", "match"], ""]);
    expect((await compareOn(SECOND)).gaps.grossMinor).toBeNull();

    await addStub(SECOND, { totalHours: 8, grossMinor: 15000 });
    expect(await homeLine()).toBe("1 paystub difference open: $10.00 short");
  });

  describe("and was repaid long ago", () => {
    let repaying;

    beforeEach(async () => {
      repaying = await addStub(SECOND, { grossMinor: 32000 });
      await saveBackPay(repaying, { ...FIRST_WEEK, amountMinor: 16000 });
      for (let week = 1; week <= 7; week += 1) {
        await addStub(addDays(SECOND, week * 7), { grossMinor: 0, createdAt: Date.now() + week });
      }
    });

    test.each([
      ["is deleted", () => deleteStub(repaying), "1 paystub difference open: $160.00 short"],
      [
        "is unlinked",
        () => saveStub(repaying, { date: null }),
        "1 paystub difference open: $160.00 short · 1 unlinked paystub",
      ],
      [
        "falls short of a shift that is added to its own period",
        () => addShift(job, addDays(SECOND, 2)),
        "1 paystub difference open: $160.00 short",
      ],
      [
        "moves before it",
        () => saveStub(repaying, { date: "2026-05-25" }),
        "2 paystub differences open: $160.00 short and $320.00 over",
      ],
      [
        "moves to a later period",
        () => saveStub(repaying, { date: "2026-08-03" }),
        "1 paystub difference open: $160.00 over",
      ],
    ])("shows on Home as it then stands when the repaying stub %s", async (_, change, expected) => {
      expect(await homeLine()).toBe("");
      await change();
      expect(await homeLine()).toBe(expected);
    });

    test("stays repaid if the user won't have the back pay removed", async () => {
      answerEach(() => null);
      expect(await saveStub(repaying, { date: FIRST })).toBe(false);
      expect(await states()).toEqual(["repaid", "match"]);
    });
  });

  test("is explained in slices, between which other work runs", async () => {
    let clock = 0;
    const now = jest.spyOn(performance, "now").mockImplementation(() => (clock += 5));
    let turns = 0;
    const timer = setInterval(() => (turns += 1), 0);
    const [[cause]] = await loadExplanations(job.id, FIRST);
    clearInterval(timer);
    now.mockRestore();
    expect([cause.kind, cause.shifts.length]).toEqual(["shiftMissing", 2]);
    expect(turns).toBeGreaterThan(3);
  });
});

test("Home finds an old open difference without reading the settled periods since", async () => {
  const weeks = Array.from({ length: 40 }, (_, week) => addDays("2025-09-01", week * 7));
  await logShifts(job, weeks);
  for (const [index, date] of weeks.entries()) {
    await addStub(date, { grossMinor: index === 0 ? 15000 : 16000, createdAt: index });
  }
  const list = jest.spyOn(repository(), "list");
  expect(await homeLine()).toBe("1 paystub difference open: $10.00 short");
  const rows = await Promise.all(list.mock.results.map(({ value }) => value));
  const shiftsRead = rows.filter((_, index) => list.mock.calls[index][0] === "shifts").flat();
  expect(shiftsRead.length).toBeGreaterThan(0);
  expect(shiftsRead.length).toBeLessThan(15);
});

test("an old period is on Home again once one of its two stubs is deleted", async () => {
  await logShifts(job, ["2026-06-02"]);
  const correction = await addStub(FIRST, { grossMinor: 1000, createdAt: 0 });
  await addStub(FIRST, { totalHours: 8, grossMinor: 15000, createdAt: 0 });
  for (let week = 0; week < 7; week += 1) await addStub(addDays(SECOND, week * 7), { grossMinor: 0 });
  expect(await homeLine()).toBe("");
  await deleteStub(correction);
  expect(await homeLine()).toBe("1 paystub difference open: $10.00 short");
});

test("the job can be changed to round as the stub does", async () => {
  await logShifts(job, ["2026-06-02", "2026-06-03"], "08:53-17:11");
  await addStub(FIRST, { totalHours: 16.5, grossMinor: 33000 });
  const [[cause]] = await loadExplanations(job.id, FIRST);
  await carryOut(changeToMatch(jobChoicesOf(cause)[0], await loadStatement(job.id, FIRST)).change);
  expect([await grossOn(job, FIRST), await homeLine()]).toEqual([33000, ""]);
});

test("a stub for other dates corrects the schedule, and then matches until that is undone", async () => {
  await logShifts(job, ["2026-06-03", "2026-06-09"]);
  await addStub(FIRST, { periodStart: "2026-06-03", periodEnd: "2026-06-09", grossMinor: 32000 });
  const { state, otherDates } = await compareOn(FIRST);
  expect([state, await loadExplanations(job.id, FIRST)]).toEqual(["otherDates", []]);
  expect(await loadWorkedOn(job.id, "2026-06-03", "2026-06-09")).toEqual({
    seconds: 16 * 3600,
    grossMinor: 32000,
  });

  const undo = await carryOut({
    kind: "job",
    jobId: job.id,
    set: scheduleFor(otherDates, job, FIRST_WEEK),
    from: { schedule: null },
  });
  expect(await compareOn("2026-06-03")).toMatchObject({ state: "match", otherDates: null });

  await undo();
  expect((await compareOn(FIRST)).state).toBe("otherDates");
});

test("a label's meaning is kept with the job, however it is spelled", async () => {
  await setLabelMeaning(job.id, "N.S.D.", "bonus");
  await setLabelMeaning(job.id, "nsd", "differential");
  await relaunch();
  expect(jobById(job.id).stubLabels).toEqual({ nsd: "differential" });
});

test("a label's meaning puts its hours in the totals of the next stub that is read", async () => {
  const reading = {
    fields: { regularHours: 8, otHours: null, totalHours: 10 },
    workedOut: ["totalHours"],
    lines: [
      { label: "Regular", hours: 8, countsIn: "regularHours" },
      { label: "XTR", hours: 2, countsIn: "totalHours" },
    ],
  };
  expect(draftStub(job.id, reading)).toMatchObject({ regularHours: 8, otHours: null, totalHours: 10 });
  await setLabelMeaning(job.id, "XTR", "overtime");
  expect(draftStub(job.id, reading)).toMatchObject({ regularHours: 8, otHours: 2, totalHours: 10 });
});
