import { ZONE, allRecords, answerWith, asked, openStore, setNow } from "../../../test/storeHarness";
import { addJob, addShift, shiftOn } from "../../../test/storeRecords";
import { readRotaValues, toRotaValues } from "../../components/shifts/rotaForm";
import { wallClock } from "../../utils/zones";
import { deleteFromSeries, saveEditedShift, saveRota } from "../actions/series";

let job;
beforeEach(async () => {
  await openStore({ now: "2026-10-25 12:00" });
  job = await addJob();
});

const read = (values, shift) =>
  readRotaValues(
    { ...toRotaValues({ job, shift, after: "2026-10-25", week: "2026-10-19" }), ...values },
    job,
  );

const addRota = (...details) => saveRota(read(...details).record);

const savedShifts = async () => (await allRecords()).shifts.sort((a, b) => a.start - b.start);

const timesOf = ({ periodDate, start, end }) =>
  `${periodDate.slice(5)} ${wallClock(start, ZONE).time}-${wallClock(end, ZONE).time}`;

const savedTimes = async () => (await savedShifts()).map(timesOf);

test("a cycle of nights keeps its clock times when the clocks go back", async () => {
  const nights = { pattern: "cycle", daysOn: "2", daysOff: "3", startTime: "22:00", endTime: "06:00" };
  await addRota({ ...nights, lastDate: "2026-11-05" });
  expect(await savedTimes()).toEqual(
    ["10-26", "10-27", "10-31", "11-01", "11-05"].map((day) => `${day} 22:00-06:00`),
  );
  expect((await savedShifts()).map(({ start, end }) => (end - start) / 3_600_000)).toEqual([8, 8, 9, 8, 8]);
});

test("a repeat keeps tags, rate and timed breaks, and leaves the day's own tips and note", async () => {
  const shift = shiftOn(job, "2026-10-20", "09:00-17:00", {
    tags: ["Lead"],
    rateMinor: 2500,
    tipsMinor: 900,
    note: "Busy",
  });
  await addRota(
    { pattern: "days", dates: ["2026-11-03"] },
    { ...shift, breakMinutes: 30, breaks: [{ start: shift.start + 3_600_000, minutes: 30 }] },
  );
  const [copy] = await savedShifts();
  expect(copy).toMatchObject({ status: "planned", tags: ["Lead"], rateMinor: 2500, tipsMinor: 0, note: "" });
  expect([timesOf(copy), wallClock(copy.breaks[0].start, ZONE).time]).toEqual(["11-03 09:00-17:00", "10:00"]);
});

test("a week is copied by weekday, its clashes are skipped, and one undo takes it all back", async () => {
  await addShift(job, "2026-10-19");
  await addShift(job, "2026-10-22", "15:00-23:00");
  await addShift(job, "2026-11-02", "08:00-10:00");
  const before = await savedShifts();
  const { accepted, skipped, undo } = await addRota({ pattern: "week", lastDate: "2026-11-08" });
  expect(accepted.map(timesOf)).toEqual(["10-26 09:00-17:00", "10-29 15:00-23:00", "11-05 15:00-23:00"]);
  expect(skipped).toMatchObject([{ reason: "overlap", shift: { periodDate: "2026-11-02" } }]);
  await undo();
  expect(await savedShifts()).toEqual(before);
});

test("a rota that adds nothing says so", async () => {
  await addRota({});
  await expect(addRota({})).rejects.toThrow("Nothing was added");
});

test.each([
  [{ lastDate: "2027-10-25" }, {}],
  [{ lastDate: "2027-10-26" }, { lastDate: "Add at most a year at once." }],
  [{ pattern: "days", dates: ["2026-01-01", "2027-06-01"] }, { dates: "Add at most a year at once." }],
  [{ lastDate: "2026-10-01" }, { lastDate: "The last day can't be before the first." }],
  [{ firstDate: null }, { firstDate: "Choose a date." }],
  [{ weekdays: [] }, { weekdays: "Choose at least one day of the week." }],
  [{ pattern: "cycle", daysOn: "0" }, { daysOn: "Enter 1 to 60 days." }],
  [{ breakMinutes: "480" }, { breakMinutes: "The break leaves no paid time." }],
])("the form with %j", (values, errors) => expect(read(values).errors).toEqual(errors));

describe("this and later ones", () => {
  const retimed = (shift, date, times) => {
    const { start, end, periodDate } = shiftOn(job, date, times);
    return { ...shift, start, end, periodDate };
  };
  let shifts;
  beforeEach(async () => {
    await addRota({ lastDate: "2026-11-03", weekdays: [1, 2] });
    shifts = await savedShifts();
  });

  test("take only what the edit changed", async () => {
    await saveEditedShift(shifts[3], { ...shifts[3], tags: ["Lead"], note: "Keys" });
    answerWith("later");
    await saveEditedShift(shifts[1], { ...retimed(shifts[1], "2026-10-27", "10:00-17:00"), tipsMinor: 100 });
    expect(await savedTimes()).toEqual([
      "10-26 09:00-17:00",
      "10-27 10:00-17:00",
      "11-02 10:00-17:00",
      "11-03 10:00-17:00",
    ]);
    expect((await savedShifts())[3]).toMatchObject({ tags: ["Lead"], note: "Keys", tipsMinor: 0 });
  });

  test("can move by a day, onto each other's old dates", async () => {
    answerWith("later");
    await saveEditedShift(shifts[0], retimed(shifts[0], "2026-10-27", "09:00-17:00"));
    expect((await savedShifts()).map(({ periodDate }) => periodDate.slice(5))).toEqual([
      "10-27",
      "10-28",
      "11-03",
      "11-04",
    ]);
  });

  test("leave one that would clash as it is, and name it", async () => {
    await addShift(job, "2026-11-02", "17:00-19:00");
    answerWith("later", "yes");
    await saveEditedShift(shifts[1], retimed(shifts[1], "2026-10-27", "09:00-18:00"));
    expect(asked[1].message).toMatch("Mon, Nov 2: This overlaps");
    expect((await savedTimes()).slice(2)).toEqual([
      "11-02 09:00-17:00",
      "11-02 17:00-19:00",
      "11-03 09:00-18:00",
    ]);
  });

  test("are not asked about for a note, or when a plan is confirmed at other times", async () => {
    await saveEditedShift(shifts[1], { ...shifts[1], note: "Keys" });
    setNow("2026-10-26 20:00");
    await saveEditedShift(shifts[0], {
      ...retimed(shifts[0], "2026-10-26", "09:00-18:00"),
      status: "complete",
    });
    expect(asked).toEqual([]);
  });

  test("are deleted together, or not at all", async () => {
    answerWith(null, "later");
    expect(await deleteFromSeries(shifts[1])).toBe(false);
    const { undo } = await deleteFromSeries(shifts[1]);
    expect(await savedShifts()).toEqual([shifts[0]]);
    await undo();
    expect(await savedShifts()).toEqual(shifts);
  });
});
