import { answerEach, openStore } from "../../../test/storeHarness";
import { addJob, addShift, editJob, linkStub, logShifts, stubAndClose } from "../../../test/storeRecords";
import { calendarMarks } from "../../components/shifts/calendarMarks";
import { toShiftValues } from "../../components/shifts/shiftForm";
import { countEntries } from "../../pay/planned";
import { addDays } from "../../utils/calendar";
import { hoursText, paydayAmount } from "../../words/homeWords";
import { shiftTimesText } from "../../words/shiftRows";
import { saveBonus } from "../actions/bonuses";
import { loadHomeFigures } from "../queries/homeFigures";
import { loadStatement } from "../queries/ledgers";
import { loadYear } from "../queries/periodLists";
import { loadMonth, loadShiftList } from "../queries/shiftLists";
import { loadShiftToEdit } from "../queries/shiftToEdit";

const TODAY = "2026-06-17";

beforeEach(() => openStore());

const listedDates = ({ cards }) => cards.flatMap(({ entries }) => entries.map(({ date }) => date.slice(5)));

test("the list opens just past today, however much is planned", async () => {
  const job = await addJob({ payFrequency: "monthly", anchorDate: "2026-06-01" });
  const ahead = Array.from({ length: 30 }, (_, days) => addDays(TODAY, days + 1));
  await logShifts(job, ["2026-06-16", TODAY]);
  await logShifts(job, ahead, "09:00-17:00", { status: "planned" });
  const list = await loadShiftList([job.id], TODAY, false, null);
  expect([listedDates(list), list.laterCount]).toEqual([["06-19", "06-18", "06-17", "06-16"], 28]);
  expect(listedDates(await loadShiftList([job.id], TODAY, true, null))).toHaveLength(32);
});

test("a short list reaches back past months with no work", async () => {
  const job = await addJob();
  await logShifts(job, ["2025-11-04", "2026-02-03", "2026-06-16"]);
  const list = await loadShiftList([job.id], TODAY, false, null);
  expect([listedDates(list), list.nextFrom]).toEqual([["06-16", "02-03", "11-04"], null]);
});

test("bonuses are listed by date among the shifts, and leave is no shift", async () => {
  const job = await addJob();
  await logShifts(job, ["2026-06-08", "2026-06-12"]);
  await logShifts(job, ["2026-06-09"], "00:00-08:00", { kind: "leave" });
  for (const date of ["2026-06-13", "2026-06-10"])
    await saveBonus({ id: date, jobId: job.id, date, amountMinor: 100, note: "" });
  const list = await loadShiftList([job.id], TODAY, false, null);
  expect(listedDates(list)).toEqual(["06-13", "06-12", "06-10", "06-09", "06-08"]);
  expect(countEntries(list.cards[0].statement)).toEqual({ work: 2, leave: 1, standby: 0, planned: 0 });
});

test("Home's hours say what each part counts", async () => {
  const job = await addJob();
  await addShift(job, "2026-06-15");
  await addShift(job, "2026-06-16", "00:00-03:30", { kind: "leave" });
  await addShift(job, "2026-06-18", "09:00-13:00");
  const { statement } = await loadHomeFigures(job.id, TODAY, TODAY);
  expect(hoursText(statement, TODAY)).toBe("This period: 8.00 h worked, 3.50 h of leave, 4.00 h planned");
});

test.each([
  [{ daysAfter: 5 }, "2026-06-19", "$160.00 gross for Jun 8 – 14, 2026"],
  [{ daysAfter: 3 }, "2026-06-17", "$160.00 gross for Jun 8 – 14, 2026"],
  [{ daysAfter: 2 }, "2026-06-23", "$320.00 gross for Jun 15 – 21, 2026, of which $160.00 is planned"],
  [{ daysAfter: 20 }, "2026-07-04", "$160.00 gross for Jun 8 – 14, 2026"],
  [{ monthDays: [31] }, "2026-06-30", "$480.00 gross for May 25 – Jun 28, 2026, of which $160.00 is planned"],
])("with a payday of %j, the next is %s", async (payday, date, amount) => {
  const job = await addJob({ payday });
  for (const day of ["08", "15", "19"]) await addShift(job, `2026-06-${day}`);
  const figures = await loadHomeFigures(job.id, TODAY, TODAY);
  expect([figures.payday.date, paydayAmount(figures.payday, TODAY)]).toEqual([date, amount]);
});

test("the calendar marks work, plans, leave, periods and paydays, and explains only what it shows", async () => {
  const job = await addJob({ payday: { daysAfter: 5 } });
  await addShift(job, "2026-06-15");
  await addShift(job, "2026-06-16", "00:00-08:00", { kind: "leave" });
  const marksIn = async (month) => calendarMarks(await loadMonth([job.id], month), month);
  const labels = (markers) => markers.map(({ label }) => label);
  expect(labels((await marksIn("2026-06")).legend)).toEqual([
    "Cafe",
    "Paid leave",
    "Pay period starts",
    "Payday",
  ]);

  await addShift(job, "2026-06-19");
  const { marks } = await marksIn("2026-06");
  expect(["05", "15", "19"].map((day) => labels(marks[`2026-06-${day}`]))).toEqual([
    ["Payday"],
    ["Pay period starts", "Cafe"],
    ["Planned at Cafe", "Payday"],
  ]);
});

test.each([
  ["America/New_York", "22:00-06:00", "22:00–06:00 next day"],
  ["America/Detroit", "09:00-17:00", "09:00–17:00"],
  ["America/Los_Angeles", "22:00-06:00", "22:00–06:00 PDT next day"],
  ["Asia/Dubai", "09:00-17:00", "09:00–17:00 UTC+04"],
])("on a phone in New York, a row in %s of %s reads %s", async (timezone, times, text) => {
  const job = await addJob({ timezone });
  expect(shiftTimesText(await addShift(job, "2026-06-15", times), job)).toBe(text);
});

test("after a change of zone, a closed period's shift is edited in the zone that explains it", async () => {
  answerEach(({ choices }) => choices[0].key);
  const job = await addJob();
  const { id } = await addShift(job, "2026-06-08");
  await stubAndClose(job, "2026-06-08");
  await editJob(job, { timezone: "America/Los_Angeles" });
  const { shift, timezone } = await loadShiftToEdit(id);
  expect(timezone).toBe((await loadStatement(job.id, "2026-06-08")).job.timezone);
  expect(toShiftValues(shift, { ...job, timezone })).toMatchObject({ startTime: "09:00", endTime: "17:00" });
});

test("a job's years reach back to a period that has only a paystub, and open on a given date's", async () => {
  const job = await addJob();
  await logShifts(job, ["2026-06-08"]);
  await linkStub(job, "2025-11-04");
  const { year, periods } = await loadYear(job.id, null, "2025-12-02", TODAY);
  expect([year, periods[0].statement.start]).toEqual([2025, "2025-11-03"]);
});
