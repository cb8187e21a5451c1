import { answerEach, answerWith, asked, openStore } from "../../../test/storeHarness";

import { addJob, addRule, grossOn, logShifts, stubAndClose } from "../../../test/storeRecords";
import { versionOn, versionsOf } from "../../pay/plan/ruleVersions";
import { carryOut } from "../actions/carryOut";
import { blankJob, saveJob, setDraftJob } from "../actions/jobs";
import { blankRule } from "../actions/rules";
import { appState, rulesOf } from "../appStore";
import { loadDates, loadPlan } from "../queries/plans";
import { repository } from "../records";

const EVENINGS = { type: "timeDiff", windowStart: "15:00", windowEnd: "23:00", extraPerHourMinor: 200 };
const OVERTIME = { type: "dailyOT", thresholdHours: 8, multiplier: 1.5 };
const CHARGE = { type: "tagDiff", tag: "Charge", extraPerHourMinor: 200 };

beforeEach(() => openStore({ region: { weekStart: 0 } }));

const versions = (rule) => versionsOf(rulesOf(rule.jobId), rule.ruleId);
const current = (rule) => versionOn(versions(rule), "2026-06-17");
const outline = (rule) =>
  versions(rule).map(({ from, to, extraPerHourMinor }) => [from ?? null, to ?? null, extraPerHourMinor]);

const edit = (rule, fields, from, more) => ({
  kind: "rules",
  jobId: rule.jobId,
  put: [{ ...current(rule), ...fields }],
  from: { rules: from },
  ...more,
});
const removal = (rule, from) => ({
  kind: "rules",
  jobId: rule.jobId,
  remove: [current(rule)],
  from: { rules: from },
});
const addition = (job, terms, more) => ({
  kind: "rules",
  jobId: job.id,
  put: [blankRule(job.id, terms)],
  ...more,
});

async function evenings(...dates) {
  const job = await addJob();
  const rule = await addRule(job, EVENINGS);
  await logShifts(job, dates, "15:00-23:00");
  answerEach(() => "yes");
  return { job, rule };
}

describe("a change from a date", () => {
  test("moved to an earlier date replaces the version that it overlaps", async () => {
    const { job, rule } = await evenings("2026-06-08");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-06-14"));
    expect(await grossOn(job, "2026-06-08")).toBe(17600);
    await carryOut(edit(rule, {}, "2026-06-07"));
    expect(await grossOn(job, "2026-06-08")).toBe(18400);
    expect(outline(rule)).toEqual([
      [null, "2026-06-06", 200],
      ["2026-06-07", null, 300],
    ]);
  });

  test("moved to a later date gives the days between back to the version before", async () => {
    const { job, rule } = await evenings("2026-06-15", "2026-06-16");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-06-14"));
    await carryOut(edit(rule, {}, "2026-06-16"));
    expect(await grossOn(job, "2026-06-15")).toBe(36000);
  });

  test("moved later names the ended periods that it gives up, and keeps later versions", async () => {
    const { rule } = await evenings("2026-01-05");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-07-01"));
    await carryOut(edit(rule, {}, "2026-06-14"));
    expect(asked[0].rows).toMatchObject([{ value: "$176.00 → $160.00" }]);
    expect(outline(rule)).toEqual([
      ["2026-06-14", "2026-06-30", 200],
      ["2026-07-01", null, 300],
    ]);
  });

  test("in the middle of a period keeps the earlier version", async () => {
    const { job, rule } = await evenings("2026-06-15", "2026-06-16");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-06-16"));
    expect(await grossOn(job, "2026-06-15")).toBe(36000);
    expect(asked).toEqual([]);
  });

  describe("reaches every later version", () => {
    let job, rule;
    const weeks = async () => [await grossOn(job, "2026-06-01"), await grossOn(job, "2026-06-08")];
    beforeEach(async () => {
      ({ job, rule } = await evenings("2026-06-01", "2026-06-08"));
      await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-06-07"));
    });

    test.each([
      ["a new amount", () => edit(rule, { extraPerHourMinor: 400 }, "2026-06-01"), [19200, 19200]],
      ["a correction everywhere", () => edit(rule, { extraPerHourMinor: 400 }, null), [19200, 19200]],
      ["switching it off", () => edit(rule, { enabled: false }, "2026-06-01"), [16000, 16000]],
      ["deleting it", () => removal(rule, "2026-06-01"), [16000, 16000]],
      ["deleting it later", () => removal(rule, "2026-06-02"), [17600, 16000]],
      ["deleting it everywhere", () => removal(rule, null), [16000, 16000]],
      ["a last day before its latest version", () => edit(rule, { to: "2026-06-03" }), [17600, 16000]],
    ])("with %s, and can be undone", async (_, change, expected) => {
      const before = versions(rule);
      const undo = await carryOut(change());
      expect(await weeks()).toEqual(expected);
      await undo();
      expect(versions(rule)).toEqual(before);
    });

    test("unless only one version is corrected", async () => {
      await carryOut({
        kind: "rules",
        jobId: job.id,
        put: [{ ...versions(rule)[0], extraPerHourMinor: 100 }],
        only: true,
      });
      expect(await weeks()).toEqual([16800, 18400]);
    });

    test("and says so when one of them is still to come", async () => {
      await carryOut(edit(rule, { extraPerHourMinor: 500 }, "2026-07-01"));
      const change = edit(rule, { extraPerHourMinor: 400 }, "2026-06-14");
      expect((await loadPlan(change)).notes).toMatchObject([{ kind: "replaces", date: "2026-07-01" }]);
      await carryOut(change);
      expect(outline(rule).at(-1)).toEqual(["2026-06-14", null, 400]);
    });
  });

  test("back to what it was leaves one version", async () => {
    const { rule } = await evenings("2026-06-08");
    await carryOut(edit(rule, { enabled: false }));
    await carryOut(edit(rule, { enabled: true }));
    expect(outline(rule)).toEqual([[null, null, 200]]);
  });

  test("is refused after the rule's last day", async () => {
    const { rule } = await evenings("2026-06-08");
    await expect(
      carryOut(edit(rule, { extraPerHourMinor: 300, to: "2026-06-10" }, "2026-06-14")),
    ).rejects.toThrow("can't be before the first");
  });

  test("names an ended period that it reaches through a shared week", async () => {
    const job = await addJob({ payFrequency: "semimonthly", overtimeBase: "weekAverage" });
    await addRule(job, OVERTIME);
    await logShifts(job, ["2026-06-15"], "07:00-17:00");
    await logShifts(job, ["2026-06-16"], "15:00-23:00");
    answerWith(null);
    expect(await carryOut(addition(job, EVENINGS, { from: { rules: "2026-06-16" } }))).toBe(false);
    expect(asked[0].rows[0]).toMatchObject({ label: "Jun 1 – 15, 2026 (ended)", value: "$220.00 → $220.89" });
    expect(rulesOf(job.id)).toHaveLength(1);
  });

  test("saves what it previewed", async () => {
    const job = await addJob({ payFrequency: "semimonthly" });
    await addRule(job, { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 });
    await logShifts(job, ["2026-06-14", "2026-06-15", "2026-06-16", "2026-06-17"], "07:00-19:00");
    const change = addition(job, { type: "autoBreak", thresholdHours: 6, minutes: 30 });
    const { effects } = await loadPlan(change);
    expect(effects.map(({ start, after }) => [start, after.grossEstimate])).toEqual([["2026-06-16", 53000]]);
    await carryOut(change);
    expect(await grossOn(job, "2026-06-17")).toBe(53000);
  });
});

describe("a version that is not today's", () => {
  const only = (rule, change) => carryOut({ kind: "rules", jobId: rule.jobId, only: true, ...change });

  test.each([
    ["a new amount", { extraPerHourMinor: 300 }],
    ["switching off", { enabled: false }],
  ])("can be taken back, so that the rule carries on without %s", async (_, fields) => {
    const { rule } = await evenings("2026-06-15");
    await carryOut(edit(rule, fields, "2026-07-01"));
    await only(rule, { remove: [versions(rule)[1]] });
    expect(outline(rule)).toEqual([[null, null, 200]]);
  });

  test("taken back from between two that agree leaves one, and names the ended period", async () => {
    const { rule } = await evenings("2026-06-08");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-06-07"));
    await carryOut(edit(rule, { extraPerHourMinor: 200 }, "2026-06-14"));
    await only(rule, { remove: [versions(rule)[1]] });
    expect(asked.at(-1).rows).toMatchObject([{ value: "$184.00 → $176.00" }]);
    expect(outline(rule)).toEqual([[null, null, 200]]);
  });

  test("can be given another first day and amount at once", async () => {
    const { rule } = await evenings("2026-06-15");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-07-01"));
    await only(rule, {
      put: [{ ...versions(rule)[1], extraPerHourMinor: 350 }],
      from: { rules: "2026-07-05" },
    });
    expect(outline(rule)).toEqual([
      [null, "2026-07-04", 200],
      ["2026-07-05", null, 350],
    ]);
  });
});

describe("the first day offered", () => {
  const offered = async (change) => (await loadDates(change)).rules;

  test("gives a job's first rule to all its shifts", async () => {
    const job = await addJob();
    await logShifts(job, ["2026-06-08"], "15:00-23:00");
    answerWith("yes");
    await carryOut(addition(job, EVENINGS));
    expect(await grossOn(job, "2026-06-08")).toBe(17600);
    expect(asked[0].rows[0].value).toBe("$160.00 → $176.00");
  });

  test("is the open period's for a later rule, or that of the period it is added from", async () => {
    const { job } = await evenings();
    await logShifts(job, ["2026-06-08"], "05:00-15:00");
    expect(await offered(addition(job, OVERTIME))).toMatchObject({ from: "2026-06-14", isAsked: true });
    await carryOut(addition(job, OVERTIME, { period: "2026-06-07" }));
    expect(await grossOn(job, "2026-06-08")).toBe(22000);
  });

  test("reaches a forgotten holiday, from the evening before", async () => {
    const job = await addJob();
    const rule = await addRule(job, {
      type: "dateDiff",
      dates: ["2026-07-04"],
      multiplier: 2,
      from: "2026-06-14",
    });
    await logShifts(job, ["2026-06-07"], "20:00-04:00");
    answerWith("yes");
    await carryOut(edit(rule, { dates: ["2026-06-08", "2026-07-04"] }));
    expect(await grossOn(job, "2026-06-08")).toBe(24000);
  });

  test("is not asked for when no shift's pay depends on it", async () => {
    const { job, rule } = await evenings();
    await logShifts(job, ["2026-06-08"], "07:00-15:00");
    expect(await offered(edit(rule, { extraPerHourMinor: 300 }))).toMatchObject({ isAsked: false });
    await carryOut(edit(rule, { extraPerHourMinor: 300 }));
    expect(outline(rule)).toEqual([[null, null, 300]]);
  });

  test("is asked for when only an old or closed period depends on it", async () => {
    const { job, rule } = await evenings("2025-01-06");
    await logShifts(job, ["2026-06-15"], "07:00-15:00");
    await stubAndClose(job, "2025-01-06");
    expect(await offered(edit(rule, { extraPerHourMinor: 300 }))).toMatchObject({
      from: "2026-06-14",
      isAsked: true,
    });
  });

  test("is a period's first day for a share of the period's pay", async () => {
    const { job } = await evenings("2026-06-15");
    const change = addition(job, { type: "percentPay", percent: 10 }, { from: { rules: "2026-06-16" } });
    expect((await loadPlan(change)).notes).toMatchObject([{ kind: "wholePeriods", date: "2026-06-14" }]);
    await carryOut(change);
    expect(rulesOf(job.id).at(-1).from).toBe("2026-06-14");
  });
});

describe("renaming", () => {
  test("a tag renames it on the shifts, and in closed periods", async () => {
    const job = await addJob();
    const rule = await addRule(job, CHARGE);
    await logShifts(job, ["2026-06-01", "2026-06-08"], "09:00-17:00", { tags: ["Charge"] });
    await stubAndClose(job, "2026-06-01");
    await carryOut(edit(rule, { tag: "Lead" }));
    expect([await grossOn(job, "2026-06-01"), await grossOn(job, "2026-06-08")]).toEqual([17600, 17600]);
    expect((await repository().list("shifts")).map(({ tags }) => tags)).toEqual([["Lead"], ["Lead"]]);
    expect(asked).toEqual([]);
  });

  test("a tag that another rule uses keeps both rules paying", async () => {
    const job = await addJob();
    const rule = await addRule(job, CHARGE);
    await addRule(job, { ...CHARGE, extraPerHourMinor: 100 });
    await logShifts(job, ["2026-06-08"], "09:00-17:00", { tags: ["Charge"] });
    await carryOut(edit(rule, { tag: "Lead" }));
    expect(await grossOn(job, "2026-06-08")).toBe(18400);
  });

  test("a unit renames the shifts' quantities", async () => {
    const job = await addJob();
    const rule = await addRule(job, { type: "unitPay", unit: "mile", perUnitMinor: 50 });
    await logShifts(job, ["2026-06-08"], "09:00-17:00", { quantities: { mile: 10 } });
    await carryOut(edit(rule, { unit: "trip" }));
    expect((await repository().list("shifts"))[0].quantities).toEqual({ trip: 10 });
  });

  test("a rule makes no version and drops none", async () => {
    const { rule } = await evenings("2026-06-08");
    await carryOut(edit(rule, { extraPerHourMinor: 300 }, "2026-07-01"));
    await carryOut(edit(rule, { name: "Lates", to: null }));
    expect(versions(rule).map(({ name }) => name)).toEqual(["Lates", "Lates"]);
  });
});

test("a job that is not saved yet keeps its rules until it is", async () => {
  const job = { ...blankJob(), name: "Cafe", baseRateMinor: 2000 };
  setDraftJob(job);
  await carryOut(addition(job, EVENINGS));
  const undo = await carryOut({ kind: "rules", jobId: job.id, remove: appState().draft.rules });
  expect(appState().draft.rules).toEqual([]);
  await undo();
  expect(await repository().list("rules")).toEqual([]);
  await saveJob({ ...job, currency: "KWD", baseRateMinor: 20000 });
  expect(rulesOf(job.id)).toMatchObject([{ extraPerHourMinor: 2000 }]);
});

test("an undo is refused once the rule has other versions", async () => {
  const { rule } = await evenings("2026-06-08");
  const undo = await carryOut(removal(rule, "2026-06-14"));
  await carryOut(edit(rule, { to: null, extraPerHourMinor: 300 }, "2026-06-21"));
  await expect(undo()).rejects.toThrow("can't be undone");
});
