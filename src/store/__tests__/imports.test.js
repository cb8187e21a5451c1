import {
  allRecords,
  answerEach,
  answerWith,
  asked,
  at,
  openStore,
  relaunch,
} from "../../../test/storeHarness";

import { readFileSync } from "node:fs";

import { previewText, reportOn } from "../../../test/shiftFiles";
import { addJob, addRule, addShift, logShifts, shiftOn, stubAndClose } from "../../../test/storeRecords";
import { addDays } from "../../utils/calendar";
import { setRegion } from "../../utils/locale";
import { describeSkip } from "../../words/importWords";
import { saveImport } from "../actions/imports";
import { commit } from "../records";

const FILE = "Date,In,Out,Break\n2026-06-02,09:00,17:00,30\n2026-06-09,22:00,06:00,\n2026-06-16,09:00,13:00,";

const reasons = ({ outcome }) => outcome.skipped.map((skip) => `${skip.line}: ${describeSkip(skip)}`);

async function contents() {
  const { shifts, bonuses } = await allRecords();
  const bare = ({ id: _, jobId: __, ...record }) => record;
  return { shifts: shifts.map(bare).sort((a, b) => a.start - b.start), bonuses: bonuses.map(bare) };
}

let job;

beforeEach(async () => {
  await openStore();
  job = await addJob();
});

test("an import asks one question, adds nothing the second time, and has one undo", async () => {
  await logShifts(job, ["2026-06-01"]);
  await stubAndClose(job, "2026-06-01");
  const before = await allRecords();
  const preview = await previewText(FILE, job);
  expect(preview.outcome.seconds).toBe(19.5 * 3600);

  answerWith(null);
  expect(await saveImport(preview)).toBe(false);
  expect(await allRecords()).toEqual(before);

  asked.length = 0;
  answerEach(() => "yes");
  const undo = await saveImport(preview);
  expect(asked).toHaveLength(1);
  expect((await allRecords()).shifts).toHaveLength(4);
  expect(reasons(await previewText(FILE, job))).toEqual(
    [2, 3, 4].map((line) => `${line}: It is already in your records.`),
  );
  await undo();
  expect(await allRecords()).toEqual(before);
});

test("a worked shift replaces its plan, and a clash is listed by its line", async () => {
  await logShifts(job, ["2026-06-15"], "09:00-17:00", { status: "planned" });
  await logShifts(job, ["2026-06-16"]);
  const rows = [
    "2026-06-15,08:55,17:05",
    "2026-06-15,17:00,18:00",
    "2026-06-16,12:00,20:00",
    "2026-06-20,09:00,17:00",
  ];
  const preview = await previewText(["Date,In,Out", ...rows].join("\n"), job);
  expect(reasons(preview)).toEqual([
    "3: It overlaps line 2.",
    expect.stringMatching(/^4: This overlaps another shift/),
  ]);
  await saveImport(preview);
  expect(
    (await contents()).shifts.map(({ periodDate, status, source }) => [periodDate, status, source]),
  ).toEqual([
    ["2026-06-15", "complete", "import"],
    ["2026-06-16", "complete", "manual"],
    ["2026-06-20", "planned", "import"],
  ]);
});

test("answers are remembered for the layout, and names go to their jobs", async () => {
  const bar = await addJob({ name: "Bär" });
  const file = (date) =>
    `Job,Date,In,Out\nBAR,${date},5:00,9:00\nGym,${date},1:00,2:00\nOther,${date},10:00,11:00`;
  expect((await previewText(file("2026-06-15"), job)).reading.question.ask).toBe("earliestHour");
  await saveImport(
    await previewText(file("2026-06-15"), job, { changes: { earliestHour: 9, jobs: { Gym: null } } }),
  );
  await relaunch();
  const preview = await previewText(file("2026-06-16"), job);
  expect(preview.outcome.shifts.map(({ shift }) => [shift.jobId, shift.start])).toEqual([
    [bar.id, at("2026-06-16 17:00")],
    [job.id, at("2026-06-16 10:00")],
  ]);
  expect(reasons(preview)).toEqual(["3: You left out “Gym”."]);
});

test("a long reading reports its progress, and stops when cancelled", async () => {
  const rows = Array.from({ length: 1200 }, (_, day) => `${addDays("2020-01-01", day)},09:00,17:00`);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  let now = Date.now();
  Date.now = () => (now += 1000);
  expect(
    await previewText(["Date,In,Out", ...rows].join("\n"), job, { signal: controller.signal, onProgress }),
  ).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each(["en-US", "de-DE"])("the app's own CSV comes back whole, written in %s", async (locale) => {
  answerEach(() => "yes");
  await addRule(job, { type: "timeDiff", windowStart: "22:00", windowEnd: "06:00", extraPerHourMinor: 200 });
  await addRule(job, { type: "autoBreak", thresholdHours: 6, minutes: 30 });
  await addRule(job, { type: "unitPay", unit: "mile", perUnitMinor: 65.5 });
  const secondOneThirty = Date.parse("2025-11-02T01:30-05:00");
  await logShifts(job, ["2025-11-01"], "20:00-01:30", {
    end: secondOneThirty,
    breakMinutes: 45,
    breaks: [
      { start: at("2025-11-01 23:00"), minutes: 30 },
      { start: secondOneThirty - 1_500_000, minutes: 15 },
    ],
    timedTags: [{ tag: 'Lead, "acting"', start: at("2025-11-01 21:00"), end: at("2025-11-02 00:30") }],
    tags: ["-Charge", "a, b"],
    quantities: { mile: 12.5, "boxes; big": 3 },
    rateMinor: 1825.5,
    tipsMinor: 123_456,
    cashTipsMinor: 200,
    tipOutMinor: 300,
    bonusMinor: 400,
    bonusDiscretionary: true,
    bankOvertime: true,
    noAutoBreak: true,
    source: "clock",
    seriesId: "series",
    note: `'=1+1, "busy"; Sick\n🍰`,
  });
  await logShifts(job, ["2026-06-01"], "09:00-17:00", { rateMinor: 2000 });
  await logShifts(job, ["2026-06-02"], "00:00-07:20", { kind: "leave" });
  await logShifts(job, ["2026-06-05"], "17:00-08:00", { kind: "standby", end: at("2026-06-08 08:00") });
  await logShifts(job, ["2026-06-10"], "09:00-17:00", { status: "planned" });
  await addShift(job, "2026-06-20");
  const bonus = { jobId: job.id, date: "2026-06-03", amountMinor: 5000, note: "+ thanks" };
  await commit((tx) =>
    tx.putAll(
      "bonuses",
      ["a", "b"].map((id) => ({ ...bonus, id })),
    ),
  );
  const before = await contents();
  setRegion({ locale, uses24hourClock: true });
  const csv = await reportOn([job], "2025-01-01", "2026-12-31", { sections: ["shifts", "summary", "sums"] });
  expect((await previewText(csv, job)).outcome).toMatchObject({ shifts: [], bonuses: [] });

  await openStore();
  answerEach(() => "yes");
  await saveImport(await previewText(csv, await addJob()));
  expect(await contents()).toEqual(before);
});

test("the first version's CSV comes in, with its leave and bonuses", async () => {
  answerEach(() => "yes");
  await saveImport(await previewText(readFileSync("test/fixtures/format-1.csv", "utf8"), job));
  const { shifts, bonuses } = await contents();
  const inChicago = (date, from, until) => ({
    start: at(`${date} ${from}`, "America/Chicago"),
    end: at(until, "America/Chicago"),
  });
  expect(shifts).toMatchObject([
    {
      ...inChicago("2026-06-01", "22:00", "2026-06-02 06:30"),
      breakMinutes: 30,
      tipsMinor: 1200,
      cashTipsMinor: 500,
      tags: ["Charge", "Lead"],
      note: "=busy",
    },
    { ...inChicago("2026-06-03", "00:00", "2026-06-03 07:20"), kind: "leave" },
    { ...inChicago("2026-06-05", "08:00", "2026-06-06 08:00"), breakMinutes: 60, bonusMinor: 2500 },
  ]);
  expect(bonuses).toEqual([{ date: "2026-06-04", amountMinor: 5000, note: "Referral" }]);
});

test("a report in another currency is not taken as this job's", async () => {
  const abroad = await addJob({ name: "Abroad", currency: "EUR" });
  await commit((tx) => tx.put("shifts", shiftOn(abroad, "2026-06-01")));
  const preview = await previewText(await reportOn([abroad], "2026-06-01", "2026-06-07"), job, {
    changes: { jobs: { Abroad: job.id } },
  });
  expect(reasons(preview)[0]).toBe("2: Its amounts are in EUR, and the job's are not.");
});
