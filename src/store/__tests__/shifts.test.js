import { allRecords, answerWith, asked, at, openStore, relaunch, setNow } from "../../../test/storeHarness";
import { addJob, addShift, grossOn, shiftOn } from "../../../test/storeRecords";
import { appState, usualJobId } from "../appStore";
import { deleteBonus, saveBonus } from "../actions/bonuses";
import { clockIn } from "../actions/clock";
import { deleteShift, reviewShifts, saveShift, saveShifts } from "../actions/shifts";
import { loadShiftToEdit } from "../queries/shiftToEdit";

const savedShifts = async () => (await allRecords()).shifts;

describe.each(["sql", "memory"])("shifts on %s storage", (storage) => {
  let job;
  beforeEach(async () => {
    await openStore({ storage });
    job = await addJob();
  });

  test("a saved shift is whole and priced after a relaunch", async () => {
    const shift = await addShift(job, "2026-06-15", "09:00-17:30", { breakMinutes: 30, tags: ["Lead"] });
    await relaunch();
    expect(await savedShifts()).toEqual([shift]);
    expect(await grossOn(job, "2026-06-15")).toBe(16000);
  });

  test.each(["11:00-13:00", "08:00-09:01", "10:00-11:00", "08:00-13:00"])(
    "%s overlaps 09:00-12:00",
    async (times) => {
      await addShift(job, "2026-06-15", "09:00-12:00");
      await expect(addShift(job, "2026-06-15", times)).rejects.toMatchObject({
        fields: { start: "This overlaps another shift at this job: Mon, Jun 15, 09:00–12:00." },
      });
      expect(await savedShifts()).toHaveLength(1);
    },
  );

  test("shifts may touch, and a shift does not overlap its own old times", async () => {
    const shift = await addShift(job, "2026-06-15", "09:00-12:00");
    await addShift(job, "2026-06-15", "12:00-13:00");
    await saveShift({ ...shift, start: at("2026-06-15 08:00") });
    expect(await grossOn(job, "2026-06-15")).toBe(10000);
  });

  test("the longest possible shift is seen from its far end", async () => {
    answerWith("yes");
    await addShift(job, "2026-06-10", "09:00-17:00", { end: at("2026-06-12 09:00"), breakMinutes: 1440 });
    await expect(addShift(job, "2026-06-12", "08:59-10:00")).rejects.toThrow("overlaps");
  });

  test("an overlap with another job warns, but not again for the same times", async () => {
    const other = await addJob({ name: "Depot" });
    await addShift(other, "2026-06-15");
    const shift = shiftOn(job, "2026-06-15", "16:00-18:00");
    answerWith(null, "yes");
    expect(await saveShift(shift)).toBe(false);
    expect(await saveShift(shift)).toBeTruthy();
    expect(await saveShift({ ...shift, tipsMinor: 500 })).toBeTruthy();
    expect(asked.map(({ message }) => message)).toEqual(
      Array(2).fill("You also have a shift at Depot: Mon, Jun 15, 09:00–17:00."),
    );
  });

  test("a running clock holds its time up to now", async () => {
    await clockIn(job.id);
    setNow("2026-06-17 15:00");
    await expect(addShift(job, "2026-06-17", "14:00-16:00")).rejects.toThrow("the shift on the clock");
    await addShift(job, "2026-06-17", "15:00-16:00");
  });

  test("leave may share its time with work, but a date has one entry of it", async () => {
    await addShift(job, "2026-06-15", "00:00-08:00", { kind: "leave" });
    await addShift(job, "2026-06-15", "06:00-10:00");
    await expect(addShift(job, "2026-06-15", "00:00-02:00", { kind: "leave" })).rejects.toThrow(
      "already has paid leave",
    );
    expect(await grossOn(job, "2026-06-15")).toBe(24000);
  });

  test("turning leave into work warns of another job at those times", async () => {
    await addShift(await addJob({ name: "Depot" }), "2026-06-15", "06:00-10:00");
    const leave = await addShift(job, "2026-06-15", "00:00-08:00", { kind: "leave" });
    answerWith(null);
    expect(await saveShift({ ...leave, kind: "work" })).toBe(false);
  });

  test("a double tap on Save keeps one shift", async () => {
    const shift = shiftOn(job, "2026-06-15");
    await Promise.all([saveShift(shift), saveShift(shift)]);
    expect(await savedShifts()).toEqual([shift]);
  });

  test("of two overlapping saves at once, one is refused", async () => {
    const results = await Promise.allSettled([addShift(job, "2026-06-15"), addShift(job, "2026-06-15")]);
    expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
  });

  test("undo restores a shift whole", async () => {
    const extras = {
      breakMinutes: 20,
      breaks: [{ start: at("2026-06-15 12:00"), minutes: 20 }],
      cashTipsMinor: 700,
      note: "Busy",
    };
    const shift = await addShift(job, "2026-06-15", "09:00-17:00", extras);
    const undo = await deleteShift(shift);
    expect(await savedShifts()).toEqual([]);
    await undo();
    expect(await savedShifts()).toEqual([shift]);
  });

  test("undo is refused when the time has been taken", async () => {
    const undo = await deleteShift(await addShift(job, "2026-06-15"));
    const newer = await addShift(job, "2026-06-15", "16:00-20:00");
    await expect(undo()).rejects.toThrow(/can't be undone. This overlaps/);
    expect(await savedShifts()).toEqual([newer]);
  });

  test("a new shift starts from the job last worked at, and its last worked shift", async () => {
    const other = await addJob({ name: "Depot" });
    await addShift(other, "2026-06-16", "00:00-08:00", { kind: "leave" });
    const last = await addShift(other, "2026-06-15");
    await addShift(other, "2026-06-10");
    expect(usualJobId(appState())).toBe(other.id);
    expect((await loadShiftToEdit(null, other.id)).lastShifts).toEqual({ [job.id]: null, [other.id]: last });
  });

  test("a shift over 16 hours is asked about when it gets its times, and not again", async () => {
    await addShift(job, "2026-06-14", "06:00-22:00");
    const shift = shiftOn(job, "2026-06-15", "09:00-08:30");
    answerWith(null, "yes");
    expect(await saveShift(shift)).toBe(false);
    await saveShift(shift);
    await saveShift({ ...shift, note: "Double" });
    expect(asked.map(({ message }) => message)).toEqual(
      Array(2).fill("Mon, Jun 15, 09:00–08:30 next day lasts 23.50 h."),
    );
  });

  test("a job in another zone names its zone in a warning", async () => {
    await addShift(
      await addJob({ name: "Depot", timezone: "America/Los_Angeles" }),
      "2026-06-15",
      "06:00-10:00",
    );
    answerWith(null);
    await addShift(job, "2026-06-15");
    expect(asked[0].message).toBe("You also have a shift at Depot: Mon, Jun 15, 06:00–10:00 PDT.");
  });

  test("time on call may hold work, but not other time on call", async () => {
    await addShift(job, "2026-06-09", "08:00-09:00", { kind: "standby", end: at("2026-06-16 08:00") });
    await addShift(job, "2026-06-15");
    await expect(addShift(job, "2026-06-16", "07:00-09:00", { kind: "standby" })).rejects.toThrow(
      "other time on call",
    );
  });

  test("a batch lists what it skips, saves the rest, and has one undo", async () => {
    const stored = await addShift(job, "2026-06-15");
    const batch = [
      shiftOn(job, "2026-06-15"),
      shiftOn(job, "2026-06-16"),
      shiftOn(job, "2026-06-16", "16:00-20:00"),
      shiftOn(job, "2026-06-17", "06:00-07:00", { breakMinutes: 60 }),
      shiftOn(job, "2026-06-18"),
    ];
    const { accepted, skipped, undo } = await saveShifts(batch);
    expect(skipped.map(({ index, reason }) => [index, reason])).toEqual([
      [0, "duplicate"],
      [2, "overlap"],
      [3, "invalid"],
    ]);
    expect(accepted.map(({ status }) => status)).toEqual(["complete", "planned"]);
    expect(
      (await reviewShifts(batch.map((shift) => ({ ...shift, id: `${shift.id} again` })))).accepted,
    ).toEqual([]);
    await undo();
    expect(await savedShifts()).toEqual([stored]);
  });

  test("a batch puts its doubts and its ended periods in one question", async () => {
    await addShift(await addJob({ name: "Depot" }), "2026-06-08");
    answerWith(null);
    expect(await saveShifts([shiftOn(job, "2026-06-08"), shiftOn(job, "2026-06-09", "06:00-23:00")])).toBe(
      false,
    );
    expect(asked).toHaveLength(1);
    expect(asked[0].message).toMatch(/17\.00 h[^]*Depot/);
    expect(await savedShifts()).toHaveLength(1);
  });

  test("a bonus is added by date, deleted and restored", async () => {
    const bonus = { id: "bonus", jobId: job.id, date: "2026-06-21", amountMinor: 5000, note: "" };
    await expect(saveBonus({ ...bonus, amountMinor: 0 })).rejects.toThrow("above 0");
    await saveBonus(bonus);
    const undo = await deleteBonus(bonus);
    expect(await grossOn(job, "2026-06-15")).toBe(0);
    await undo();
    expect(await grossOn(job, "2026-06-15")).toBe(5000);
  });
});
