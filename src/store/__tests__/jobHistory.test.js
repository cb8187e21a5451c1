import { allRecords, answerEach, answerWith, asked, openStore, setNow } from "../../../test/storeHarness";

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
import { weekStartOffer } from "../../pay/plan/weekStart";
import { statementsOf } from "../../pay/statements";
import { carryOut } from "../actions/carryOut";
import { clockIn } from "../actions/clock";
import { changeJob, setArchived } from "../actions/jobs";
import { reopenPeriod } from "../actions/periods";
import { blankRule } from "../actions/rules";
import { changeSettings, setCurrency } from "../actions/settings";
import { appState, jobById } from "../appStore";
import { loadLedger, loadStatement, loadZoneOn } from "../queries/ledgers";
import { currentTerms, loadDates, loadPlan } from "../queries/plans";
import { repository } from "../records";

const DAILY = { type: "dailyOT", thresholdHours: 8, multiplier: 1.5 };
const WEEKLY = { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 };

beforeEach(() => openStore({ region: { weekStart: 0 } }));

const rowsAsked = () => asked.at(-1).rows.map(({ label, value }) => `${label}: ${value}`);

async function periodsOf(job, from, to) {
  const statements = statementsOf(await loadLedger(job.id, from, to));
  return statements.map(({ start, end }) => `${start.slice(5)} ${end.slice(5)}`);
}

describe("the rate", () => {
  async function sharedWeek() {
    const job = await addJob({ payFrequency: "semimonthly", overtimeBase: "weekAverage" });
    await addRule(job, DAILY);
    await logShifts(job, ["2026-06-15"], "07:00-17:00");
    return job;
  }

  test("names an ended period that it reaches through a week's average", async () => {
    const job = await sharedWeek();
    await logShifts(job, ["2026-06-16"]);
    answerWith(null, "yes");
    expect(await editJob(job, { rateMinor: 3000 }, { rate: "2026-06-16" })).toBe(false);
    expect(rowsAsked()).toContain("Jun 1 – 15, 2026 (ended): $220.00 → $224.44");
    expect(await grossOn(job, "2026-06-15")).toBe(22000);
    await editJob(job, { rateMinor: 3000 }, { rate: "2026-06-16" });
    expect(await grossOn(job, "2026-06-15")).toBe(22444);
  });

  test("of a new shift does too, though its own period was shown", async () => {
    const job = await sharedWeek();
    const shifts = [shiftOn(job, "2026-06-16", "09:00-17:00", { rateMinor: 3000 })];
    answerWith("yes");
    await carryOut({ kind: "records", put: { shifts }, shown: true });
    expect(rowsAsked()).toContain("Jun 1 – 15, 2026 (ended): $220.00 → $224.44");
  });

  test("names the period that a removed raise lowers", async () => {
    const job = await addJob({ rateChanges: [{ from: "2026-06-07", rateMinor: 2200 }] });
    await logShifts(job, ["2026-06-01", "2026-06-08"]);
    answerWith("yes");
    await editJob(job, { rateChanges: [], rateMinor: 2200 }, { rate: "2026-06-14" });
    expect(rowsAsked()).toEqual(["Jun 7 – 13, 2026 (ended): $176.00 → $160.00"]);
  });

  test("asks from which date as soon as any shift's pay depends on it", async () => {
    const job = await addJob();
    const change = { kind: "job", jobId: job.id, set: { rateMinor: 2500 } };
    expect((await loadDates(change)).rate.isAsked).toBe(false);
    await logShifts(job, ["2026-06-15"]);
    expect((await loadDates(change)).rate).toMatchObject({ isAsked: true, from: "2026-06-14" });
    await editJob(job, change.set, { rate: "2026-06-17" });
    expect(await grossOn(job, "2026-06-15")).toBe(16000);
  });

  test("is simply corrected while the job has no shifts, to two more decimals than its currency", async () => {
    const job = await addJob();
    await editJob(job, { rateMinor: 4183.75 });
    expect(jobById(job.id)).toMatchObject({ baseRateMinor: 4183.75, rateChanges: [] });
    await expect(editJob(job, { rateMinor: 4183.755 })).rejects.toThrow(/decimals/);
  });

  test("from a date replaces later raises, but not one added with it", async () => {
    const planned = { from: "2026-08-01", rateMinor: 2600 };
    const added = { from: "2026-09-01", rateMinor: 2800 };
    const job = await addJob({ rateChanges: [planned] });
    const change = {
      kind: "job",
      jobId: job.id,
      set: { rateMinor: 2500, rateChanges: [planned, added] },
      from: { rate: "2026-06-14" },
    };
    expect((await loadPlan(change)).notes).toEqual([{ kind: "replaces", term: "rate", date: "2026-08-01" }]);
    await changeJob(change);
    expect(jobById(job.id).rateChanges).toEqual([{ from: "2026-06-14", rateMinor: 2500 }, added]);
  });

  test("has a limit to its raises", async () => {
    const raises = Array.from({ length: 501 }, (_, index) => ({
      from: new Date(Date.UTC(2020, 0, index + 1)).toISOString().slice(0, 10),
      rateMinor: 2000 + index,
    }));
    await expect(editJob(await addJob(), { rateChanges: raises })).rejects.toThrow("at most 500 raises");
  });
});

describe("options", () => {
  async function longDays() {
    const job = await addJob();
    await addRule(job, DAILY);
    await logShifts(job, ["2026-06-01", "2026-06-08", "2026-06-15"], "07:00-17:00");
    return job;
  }
  const weeks = (job) =>
    Promise.all(["2026-06-01", "2026-06-08", "2026-06-15"].map((date) => grossOn(job, date)));

  test("start with the open period, and leave ended ones alone", async () => {
    const job = await longDays();
    await editJob(job, { overtimeMinRateMinor: 3000 });
    expect(await weeks(job)).toEqual([22000, 22000, 23000]);
    expect(asked).toEqual([]);
  });

  test("hold for the whole period of their first day, and keep each other's dates", async () => {
    const job = await longDays();
    await editJob(job, { overtimeMinRateMinor: 3000 });
    answerWith("yes");
    await editJob(job, { dayStartsAt: "16:00" }, { options: "2026-06-10" });
    expect(await weeks(job)).toEqual([22000, 21000, 21500]);
  });

  test("say when they start before the date chosen", async () => {
    const { id: jobId } = await longDays();
    const notesFrom = async (options) =>
      (await loadPlan({ kind: "job", jobId, set: { leaveCounts: true }, from: { options } })).notes;
    expect(await notesFrom("2026-06-10")).toMatchObject([{ kind: "wholePeriods", date: "2026-06-07" }]);
    expect([await notesFrom("2026-06-07"), await notesFrom(null)]).toEqual([[], []]);
  });

  test("can have their latest change moved or taken back", async () => {
    const job = await longDays();
    answerEach(() => "yes");
    const set = { overtimeMinRateMinor: 3000 };
    await editJob(job, set, { options: "2026-06-07" });
    await changeJob({ jobId: job.id, set, revert: "options", from: { options: "2026-06-14" } });
    expect(rowsAsked()).toEqual(["Jun 7 – 13, 2026 (ended): $230.00 → $220.00"]);
    await changeJob({ jobId: job.id, set: {}, revert: "options" });
    expect(jobById(job.id)).toEqual(job);
  });

  test("of Settings start on a day that no job's ended period has", async () => {
    const weekly = await addJob();
    const monthly = await addJob({ payFrequency: "monthly", anchorDate: "2026-06-01" });
    await logShifts(weekly, ["2026-06-08", "2026-06-15"], "09:00-16:20");
    await logShifts(monthly, ["2026-06-09", "2026-07-09"], "09:00-16:20");
    await changeSettings({ rounding: "hundredth" });
    expect(asked).toEqual([]);
    expect([await grossOn(weekly, "2026-06-08"), await grossOn(weekly, "2026-06-15")]).toEqual([
      14667, 14660,
    ]);
    expect([await grossOn(monthly, "2026-06-09"), await grossOn(monthly, "2026-07-09")]).toEqual([
      14667, 14660,
    ]);
  });

  test("of Settings can have their first day moved either way", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"], "09:00-16:20");
    answerEach(() => "yes");
    const set = { rounding: "hundredth" };
    await changeSettings(set, { from: { options: "2026-06-14" } });
    await changeSettings(set, { revert: true, from: { options: "2026-06-07" } });
    expect(rowsAsked()).toEqual([expect.stringContaining("$146.67 → $146.60")]);
    await changeSettings(set, { revert: true, from: { options: "2026-06-21" } });
    expect(rowsAsked()).toEqual([expect.stringContaining("$146.60 → $146.67")]);
  });

  test("are kept by a period that is closed on them", async () => {
    const job = await longDays();
    await editJob(job, { overtimeMinRateMinor: 3000 });
    await stubAndClose(job, "2026-06-08");
    answerEach(() => "yes");
    await editJob(job, { overtimeMinRateMinor: 4000 }, { options: null });
    expect(await weeks(job)).toEqual([24000, 22000, 24000]);
    await reopenPeriod(job.id, "2026-06-08");
    expect(asked.at(-1).title).toBe("Reopen this period?");
    expect(rowsAsked()).toEqual(["Jun 7 – 13, 2026 (closed): $220.00 → $240.00"]);
  });
});

describe("a schedule", () => {
  const MONTHLY = { payFrequency: "monthly", anchorDate: "2026-07-01" };

  test("starts on its own first day, and cuts only the period before it", async () => {
    const job = await addJob();
    await editJob(job, MONTHLY);
    expect(await periodsOf(job, "2026-06-17", "2026-07-01")).toEqual([
      "06-14 06-20",
      "06-21 06-27",
      "06-28 06-30",
      "07-01 07-31",
    ]);
  });

  test("entered late starts on its real date, once the ended periods are named", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-29", "2026-07-02"]);
    setNow("2026-07-08 12:00");
    answerWith("yes");
    await editJob(job, MONTHLY, { schedule: "2026-07-01" });
    expect(rowsAsked()).toEqual([
      "Jun 28 – Jul 4, 2026 (ended): $320.00, redrawn",
      "Jun 28 – 30, 2026: new period, $160.00",
      "Jul 1 – 31, 2026: new period, $160.00",
      "Jul 5 – 11, 2026: $0.00, redrawn",
    ]);
  });

  test("of four weeks runs 28 days from its first day", async () => {
    const job = await addJob({ payFrequency: "fourWeekly", anchorDate: "2026-06-01" });
    expect(await periodsOf(job, "2026-05-31", "2026-06-29")).toEqual([
      "05-04 05-31",
      "06-01 06-28",
      "06-29 07-26",
    ]);
  });

  test("moves a period with a paystub only once told, and leaves no trace when the stub goes", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"]);
    const stub = await linkStub(job, "2026-06-08");
    answerEach(() => "yes");
    await editJob(job, { payFrequency: "semimonthly" }, { schedule: null });
    expect(asked[0].title).toBe("Move periods that have a paystub?");
    expect((await loadStatement(job.id, "2026-06-01")).stubs).toMatchObject([{ id: stub.id }]);
    await carryOut({ kind: "records", remove: { paystubs: [stub] } });
    expect(await periodsOf(job, "2026-06-01", "2026-06-15")).toEqual(["06-01 06-15"]);
    expect(await repository().list("periods")).toEqual([]);
  });

  test("never moves a closed period, which takes its dates once it is reopened and unlinked", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"]);
    await stubAndClose(job, "2026-06-08");
    answerEach(() => "yes");
    await editJob(job, { payFrequency: "semimonthly" }, { schedule: null });
    expect(await periodsOf(job, "2026-06-01", "2026-06-15")).toEqual([
      "06-01 06-06",
      "06-07 06-13",
      "06-14 06-15",
    ]);
    await reopenPeriod(job.id, "2026-06-08");
    const [stub] = await repository().list("paystubs");
    await carryOut({ kind: "records", put: { paystubs: [{ ...stub, periodId: null }] } });
    expect(rowsAsked()).toContain("Jun 1 – 15, 2026: new period, $160.00");
    expect(await periodsOf(job, "2026-06-01", "2026-06-15")).toEqual(["06-01 06-15"]);
  });

  test("names the period after a long one that gives up its dates", async () => {
    const job = await addJob({ payFrequency: "monthly", anchorDate: "2026-04-01" });
    await logShifts(job, ["2026-05-01"]);
    await stubAndClose(job, "2026-04-01");
    answerEach(() => "yes");
    await editJob(job, { payFrequency: "weekly", anchorDate: "2026-06-14" }, { schedule: null });
    await reopenPeriod(job.id, "2026-04-01");
    await carryOut({ kind: "records", remove: { paystubs: await repository().list("paystubs") } });
    expect(rowsAsked()).toContainEqual(
      expect.stringMatching(/^Apr 26\s–\sMay 2, 2026: new period, \$160.00/),
    );
  });

  test("asks about the week's first day only when weekly overtime is first set apart from it", async () => {
    const job = await addJob({ anchorDate: "2026-06-15" });
    const offerFor = (change) => weekStartOffer({ jobId: job.id, ...change }, currentTerms());
    const adding = (terms) => offerFor({ kind: "rules", put: [blankRule(job.id, terms)] });
    const setting = (set) => offerFor({ kind: "job", set });
    expect([setting({ anchorDate: "2026-06-16" }), adding(DAILY), adding(WEEKLY)]).toEqual([null, null, 1]);
    await addRule(job, WEEKLY);
    expect([setting({ name: "Diner" }), setting({ anchorDate: "2026-06-16" }), adding(WEEKLY)]).toEqual([
      null,
      2,
      null,
    ]);
  });
});

describe("the time zone", () => {
  const WEST = { timezone: "America/Los_Angeles" };

  test("names each period that a shift moves to or from", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"]);
    await logShifts(job, ["2026-06-14"], "01:00-09:00");
    answerWith("yes");
    await editJob(job, WEST);
    expect(rowsAsked()).toEqual([
      "Jun 7 – 13, 2026 (ended): $160.00 → $320.00",
      "Jun 14 – 20, 2026: $160.00 → $0.00",
    ]);
  });

  test("names the new period of a last shift that it moves past a new schedule's seam", async () => {
    const job = await addJob({ payFrequency: "biweekly" });
    await logShifts(job, ["2026-06-20"], "15:00-23:00");
    const set = { timezone: "Pacific/Auckland", payFrequency: "weekly" };
    const { effects } = await loadPlan({ kind: "job", jobId: job.id, set, from: { schedule: null } });
    expect(effects.at(-1)).toMatchObject({ start: "2026-06-21", after: { grossEstimate: 16000 } });
  });

  test("of a closed period's shifts stays as it was closed", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"]);
    await stubAndClose(job, "2026-06-08");
    answerWith("yes");
    await editJob(job, WEST);
    const zones = await Promise.all(
      ["2026-06-08", "2026-06-15"].map((date) => loadZoneOn(jobById(job.id), date)),
    );
    expect(zones).toEqual(["America/New_York", WEST.timezone]);
  });
});

describe("the currency", () => {
  test("of one job keeps face values, in closed periods too, and can be undone", async () => {
    const job = await addJob({ baseRateMinor: 1850 });
    await addRule(job, { type: "dayDiff", weekdays: [1], perShiftMinor: 525 });
    await logShifts(job, ["2026-06-08"], "09:00-17:00", { tipsMinor: 1999 });
    await stubAndClose(job, "2026-06-08");
    const before = await allRecords();
    answerWith("yes");
    const undo = await editJob(job, { currency: "KWD" });
    expect(await grossOn(job, "2026-06-08")).toBe(173240);
    await undo();
    expect(await allRecords()).toEqual(before);
  });

  test("is refused where it would round an amount, and names the estimates that it rounds", async () => {
    const job = await addJob({ baseRateMinor: 1855 });
    const [shift] = await logShifts(job, ["2026-06-08"], "09:00-17:00", { tipsMinor: 150 });
    await expect(editJob(job, { currency: "JPY" })).rejects.toThrow("more decimals than JPY");
    await carryOut({ kind: "records", put: { shifts: [{ ...shift, tipsMinor: 0 }] }, shown: true });
    answerWith("yes");
    await editJob(job, { currency: "JPY" });
    expect(rowsAsked()).toEqual(["Jun 7 – 13, 2026 (ended): $148.40 → ¥148"]);
  });

  test("cannot be put back by a form that was opened before it changed", async () => {
    const job = await addJob({ baseRateMinor: 1850 });
    const [shift] = await logShifts(job, ["2026-06-15"]);
    answerWith("relabel");
    await setCurrency("KWD");
    const seen = { jobs: [{ id: job.id, currency: "USD" }] };
    await expect(changeJob({ jobId: job.id, set: { rateMinor: 1900 }, seen })).rejects.toThrow("has changed");
    await expect(
      carryOut({ kind: "records", put: { shifts: [{ ...shift, tipsMinor: 100 }] }, seen }),
    ).rejects.toThrow("has changed");
    expect(jobById(job.id)).toMatchObject({ currency: "KWD", baseRateMinor: 18500 });
  });
});

describe("archiving while clocked in", () => {
  const archiveRenamed = (job) => setArchived(job.id, true, { jobId: job.id, set: { name: "Diner" } });

  test("saves nothing when it is called off", async () => {
    const job = await addJob();
    await clockIn(job.id);
    answerWith(null);
    expect(await archiveRenamed(job)).toBe(false);
    expect(jobById(job.id)).toEqual(job);
  });

  test("saves the form and the run", async () => {
    const job = await addJob();
    await clockIn(job.id);
    setNow("2026-06-17 14:00");
    answerWith("yes");
    await archiveRenamed(job);
    expect([jobById(job.id), appState().clock]).toMatchObject([{ name: "Diner", archived: true }, null]);
    expect(await grossOn(job, "2026-06-17")).toBe(4000);
  });
});
