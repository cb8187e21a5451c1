import { answerEach, openStore } from "../../../test/storeHarness";

import Papa from "papaparse";

import { reportOn } from "../../../test/shiftFiles";
import { addJob, addRule, addShift, grossOn, linkStub, logShifts } from "../../../test/storeRecords";
import { DISCLAIMER } from "../../constants/disclaimer";
import { hourlyPayOf } from "../../pay/hourlyPay";
import { addDays } from "../../utils/calendar";
import { setRegion } from "../../utils/locale";
import { SHARED_ROUNDING } from "../../words/reportWords";
import { loadYear } from "../queries/periodLists";
import { loadOtherJobsPay } from "../queries/reports";

const WEEK = ["2026-06-01", "2026-06-07"];
const PDF = { format: "pdf", sections: ["summary", "shifts", "comparison"] };

const tableOf = (csv, delimiter = ",") =>
  Papa.parse(csv.split("\r\n\r\n")[0], { header: true, delimiter }).data;

const wordsOf = (html) => html.replace(/<style>[^]*<\/style>|<[^>]+>/g, " ").replace(/\s+/g, " ");

let job;

beforeEach(async () => {
  await openStore();
  answerEach(() => "yes");
  job = await addJob();
});

test("a CSV starts with its one table, which has each rule's hours, multiplier, rate and pay", async () => {
  await addRule(job, { type: "dailyOT", thresholdHours: 8, multiplier: 1.5, name: "Over 8" });
  await addRule(job, {
    type: "timeDiff",
    windowStart: "22:00",
    windowEnd: "06:00",
    extraPerHourMinor: 200,
    name: "Nights",
  });
  await logShifts(job, ["2026-06-02"], "16:00-02:00", { tipsMinor: 1000, cashTipsMinor: 500, note: "=1+1" });
  await linkStub(job, WEEK[0], { payDate: "2026-06-12", grossMinor: 23_000 });
  const csv = await reportOn([job], ...WEEK);
  expect(csv).toMatch(/^\uFEFFDate,Job,Type,/);
  expect(csv).toContain(`,"${DISCLAIMER}"\r\n`);
  const [row, total] = tableOf(csv);
  expect(row).toMatchObject({
    Date: "2026-06-02",
    "End date": "2026-06-03",
    "Hourly rate": "20.00",
    "Over 8: hours": "2.00",
    "Over 8: multiplier": "1.5",
    "Over 8: rate": "30.00",
    "Over 8: pay": "60.00",
    "Nights: hours": "4.00",
    "Nights: pay": "8.00",
    "Paycheck tips": "10.00",
    "Cash tips": "5.00",
    "Period status": "Stubbed",
    "Pay date": "2026-06-12",
    Note: "'=1+1",
  });
  expect(total).toMatchObject({ Date: "Total", "Estimated gross": "243.00" });
  expect(await reportOn([job], ...WEEK, { sections: ["comparison"] })).toMatch(
    /,238\.00,230\.00,-8\.00,Mismatch,2026-06-12/,
  );

  const pdf = wordsOf(await reportOn([job], ...WEEK, PDF));
  for (const words of [
    "Status: Stubbed",
    "Pay date: Jun 12, 2026",
    "16:00 – Jun 3, 02:00",
    "2.00 h × $30.00 = $60.00",
    "Nights: $8.00",
    DISCLAIMER,
  ]) {
    expect(pdf).toContain(words);
  }
});

test("a cent between equal shifts is explained, and hours have one form", async () => {
  await logShifts(job, ["2026-06-01", "2026-06-02", "2026-06-03"], "09:00-16:20");
  const rows = tableOf(await reportOn([job], ...WEEK));
  expect(
    rows.map((row) => [row["Paid hours"], row["Regular hours"], row["Regular pay"], row["Shared rounding"]]),
  ).toEqual([
    ["7.3333", "7.3333", "146.67", "0.00"],
    ["7.3333", "7.3333", "146.66", "-0.01"],
    ["7.3333", "7.3333", "146.67", "0.00"],
    ["22.00", "22.00", "440.00", "-0.01"],
  ]);
  const pdf = wordsOf(await reportOn([job], ...WEEK, PDF));
  expect(pdf).toContain("Tue, Jun 2 †");
  expect(pdf).toContain(SHARED_ROUNDING.slice(-40));
  expect(pdf).not.toMatch(/:\d\d h/);
});

test("odd minutes keep one form in a shared week and an average, and a rule's hours total as the row's do", async () => {
  const store = await addJob({ name: "Store", payFrequency: "semimonthly", overtimeBase: "weekAverage" });
  await addRule(store, { type: "weeklyOT", thresholdHours: 40, multiplier: 1.5 });
  await addRule(store, { type: "dailyOT", thresholdHours: 7, multiplier: 1.5, name: "Over 7" });
  await logShifts(store, ["2026-06-15", "2026-06-16", "2026-06-17"], "01:00-08:20", { bonusMinor: 100 });
  await logShifts(store, ["2026-06-18"], "01:00-08:20");
  const dates = ["2026-06-16", "2026-06-30"];
  const [csv, pdf] = [await reportOn([store], ...dates), wordsOf(await reportOn([store], ...dates, PDF))];
  expect(tableOf(csv).at(-1)).toMatchObject({ "Overtime hours": "1.00", "Over 7: hours": "1.00" });
  expect(pdf).toContain("÷ (29 h 20 min) =");
  for (const report of [csv, pdf]) {
    expect(report).toContain("is paid as 7.3333 h (0.3333 h of it overtime) in an earlier period");
    expect(report).not.toMatch(/:\d\d h/);
  }
});

test("a period's heading and remarks never end a page without its shifts", async () => {
  const dates = Array.from({ length: 60 }, (_, index) => addDays("2026-01-05", Math.floor(index * 2.3)));
  await logShifts(job, dates, "09:00-17:00", { tipsMinor: 500 });
  const pages = (await reportOn([job], "2026-01-01", "2026-12-31", PDF)).split("</section>").slice(0, -2);
  expect(pages.length).toBeGreaterThan(3);
  for (const page of pages) expect(page.trim()).toMatch(/<\/table>$/);
});

test("a range that cuts a period says so, and currencies are kept apart", async () => {
  const abroad = await addJob({ name: "Bar <b>", currency: "EUR" });
  await logShifts(job, ["2026-06-01", "2026-06-08", "2026-06-10"]);
  await logShifts(abroad, ["2026-06-02"]);
  const csv = await reportOn([job, abroad], "2026-06-01", "2026-06-09");
  const totals = tableOf(csv).filter((row) => row.Date === "Total");
  expect(totals.map((row) => [row["Estimated gross"], row.Currency])).toEqual([
    ["320.00", "USD"],
    ["160.00", "EUR"],
  ]);
  const html = await reportOn([job, abroad], "2026-06-01", "2026-06-09", PDF);
  for (const report of [csv, html]) expect(report).toContain("cut the Cafe pay period of Jun 8 – 14, 2026");
  expect(html).not.toContain("<b>");
});

test("earned pay is split from planned, and a shared week says where it is paid", async () => {
  const store = await addJob({ name: "Store", payFrequency: "semimonthly" });
  await addRule(store, { type: "weeklyOT", thresholdHours: 15, multiplier: 1.5 });
  await logShifts(store, ["2026-06-15", "2026-06-16"]);
  await addShift(store, "2026-06-25");
  expect(await grossOn(store, "2026-06-16")).toBe(33_000);
  for (const options of [{}, PDF]) {
    const report = await reportOn([store], "2026-06-16", "2026-06-30", options);
    expect(report).toContain("Earned so far: $170.00. Planned: $160.00.");
    expect(report).toContain("8.00 h in an earlier period");
  }
});

test("where the region writes decimal commas, so does the CSV, between semicolons", async () => {
  await logShifts(job, ["2026-06-01"], "09:00-16:30");
  setRegion({ locale: "de-DE", uses24hourClock: true });
  expect(tableOf(await reportOn([job], ...WEEK), ";")[0]).toMatchObject({
    "Paid hours": "7,50",
    "Estimated gross": "150,00",
  });
});

test("every page of a long PDF has its job, dates and number, and the last has more than the small print", async () => {
  const dates = Array.from({ length: 60 }, (_, day) => addDays("2026-04-01", day));
  await logShifts(job, dates, "09:00-17:00", { note: "A note" });
  for (const last of dates.slice(20, 32)) {
    const pages = (await reportOn([job], dates[0], last, PDF)).split('<section class="page">').slice(1);
    expect(pages.length).toBeGreaterThan(1);
    pages.forEach((page, index) =>
      expect(wordsOf(page)).toMatch(
        new RegExp(`^ Cafe · .{5,40}2026 .{0,20}Page ${index + 1} of ${pages.length}`),
      ),
    );
    expect(pages.at(-1)).toContain("<table>");
  }
});

test("the year says what a worked hour paid, with and without tips, by weekday and by job", async () => {
  const bar = await addJob({ name: "Bar", baseRateMinor: 1000 });
  await logShifts(job, ["2026-06-01"], "09:00-13:00", { tipsMinor: 4000 });
  await logShifts(job, ["2026-06-02"], "09:00-13:00");
  await logShifts(job, ["2026-06-03"], "09:00-17:00", { kind: "leave" });
  await addShift(job, "2026-06-19", "09:00-17:00", { tipsMinor: 90_000 });
  await logShifts(bar, ["2026-06-04"]);
  const { periods } = await loadYear(job.id, 2026);
  const { overall, byWeekday } = hourlyPayOf(periods.map(({ statement }) => statement));
  expect(overall).toEqual({ seconds: 8 * 3600, withTips: 2500, withoutTips: 2000 });
  expect(byWeekday.map((pay) => pay?.withTips ?? null)).toEqual([null, 3000, 2000, null, null, null, null]);
  expect(await loadOtherJobsPay(job.id, 2026, "2026-06-17")).toMatchObject([
    { job: bar, pay: { withTips: 1000 } },
  ]);
  expect(await loadOtherJobsPay(job.id, 2025, "2026-06-17")).toEqual([]);
});
