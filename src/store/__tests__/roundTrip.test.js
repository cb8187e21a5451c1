import { allRecords, answerEach, openStore, setNow } from "../../../test/storeHarness";
import { restore, savedBackup } from "../../../test/backups";

import * as fc from "fast-check";

import { putCachedFile } from "../../../test/memoryFiles";
import { possibleChanges } from "../../../test/randomChanges";
import { createDice, randomShift } from "../../../test/randomWork";
import { addJob, addRule } from "../../../test/storeRecords";
import { newId } from "../../device/ids";
import { readImageBytes } from "../../device/stubImages";
import { randomInput } from "../../pay/__tests__/support/randomInput";
import { findFault } from "../../storage/backup/backupChecks";
import { DAY_MS, MINUTE_MS, addDays } from "../../utils/calendar";
import { carryOut } from "../actions/carryOut";
import {
  clockIn,
  clockOut,
  correctStart,
  discardRun,
  endBreak,
  resumeRun,
  startBreak,
  undoClockOut,
} from "../actions/clock";
import { markDifference, saveBackPay, setLabelMeaning } from "../actions/differences";
import { changeJob, deleteJob, setArchived } from "../actions/jobs";
import { draftStub, saveStub } from "../actions/paystubs";
import { saveRota } from "../actions/series";
import { blankShift, saveShift, saveShifts } from "../actions/shifts";
import { appState, todayFor } from "../appStore";
import { useLastClockOut } from "../lastClockOut";

// For a longer search: BACKUP_SEEDS=$(seq -s, 100) npx jest roundTrip
const SEEDS = (process.env.BACKUP_SEEDS ?? "1,2,3").split(",").map(Number);
const STEPS = 200;

const TODAY = Date.UTC(2026, 5, 17, 16);
const WRONG_TIMES = [0, Date.UTC(1980, 0), Date.UTC(1999, 11, 31, 23), Date.UTC(2100, 0), Date.UTC(2201, 5)];
const ODD_TEXTS = [
  "",
  "constructor",
  "__proto__",
  "12",
  "null",
  "\ud83d",
  "👩‍⚕️ ليل",
  'a"b\\\n\u2028',
  "\ufeffx",
];

/** A refusal is a plain Error. Any other kind is a fault. */
const allowingRefusal = (work) =>
  work.catch((error) => {
    if (error.name !== "Error") throw error;
  });

/** A job with the rules and shifts that the engine's own property tests draw, so far as the store takes them. */
async function addDrawnJob(seed) {
  const [{ job: terms, rules, shifts }] = fc.sample(randomInput, { seed, numRuns: 1 });
  const given = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value != null));
  const job = await addJob(given(terms));
  for (const rule of rules) await allowingRefusal(addRule(job, given(rule)));
  await saveShifts(shifts.map(({ id, ...shift }) => ({ ...blankShift(job.id), ...given(shift) })));
}

function possibleActions(dice, records) {
  const { between, chance, pick } = dice;
  const { jobs, clock } = appState();
  const job = pick(jobs);
  if (!job) return [[1, addJob]];
  const date = () => addDays(todayFor(job), between(-20, 2));
  const stub = pick(records.paystubs);
  const period = records.periods.find(({ id }) => id === stub?.periodId);
  const text = () => pick(ODD_TEXTS);
  const undoSometimes = async (undo) => undo && chance(0.3) && undo();
  const change = async () => {
    // The screens edit the running shift only through the clock.
    const shifts = records.shifts.filter(({ status }) => status !== "open");
    const made = await dice.pickWeighted(possibleChanges(dice, { ...records, shifts }))();
    return made && undoSometimes(await carryOut(made));
  };
  const oddShift = () => ({
    ...randomShift(dice, job, date()),
    note: text(),
    tags: [text()],
    quantities: { [text()]: 1.5 },
  });
  const scanned = () => ({
    ...draftStub(job.id, { rawText: text(), lines: [{ label: text(), hours: -1.5, amountMinor: -3000 }] }),
    grossMinor: between(5000, 99_999),
  });
  const scan = () => ({ date: date(), imageUri: putCachedFile(`Camera/${newId()}.jpg`, newId()) });
  const punches = [startBreak, endBreak, clockOut, resumeRun, discardRun];

  return [
    [30, change],
    [4, () => saveShift(oddShift())],
    [2, () => saveRota({ jobId: job.id, shift: oddShift(), times: null, dates: [0, 1, 2].map(date) })],
    [1, () => changeJob({ jobId: job.id, set: { name: text() } })],
    [1, () => setLabelMeaning(job.id, text(), "regular")],
    [1, () => setArchived(job.id, !job.archived)],
    [0.2, () => deleteJob(job.id)],
    [4, () => saveStub(scanned(), scan())],
    [1, () => stub && saveBackPay(stub, { start: "2026-05-04", end: "2026-05-10", amountMinor: 100 })],
    [2, () => period && markDifference(period.jobId, period.start, pick(["asked", "repaid", "open"]))],
    [8, () => clockIn(job.id)],
    [14, () => clock && pick(punches)()],
    [2, () => clock && correctStart(clock.shift.start + between(-3000, 60) * MINUTE_MS)],
    [2, () => useLastClockOut.getState().shift && undoClockOut()],
    [14, () => setNow(Date.now() + between(-90, 600) * MINUTE_MS + between(0, 59_999))],
    [2, () => setNow(pick(WRONG_TIMES))],
    [5, () => setNow(TODAY + between(-5, 5) * DAY_MS)],
  ];
}

/** A restore gives each image a new name, so its bytes stand in for that. */
async function contents() {
  const records = await allRecords();
  const withImage = async ({ imageName, ...stub }) => ({
    ...stub,
    image: imageName && (await readImageBytes(imageName)),
  });
  return { ...records, paystubs: await Promise.all(records.paystubs.map(withImage)) };
}

test.each(SEEDS)(
  "whatever the app stores, whatever the phone's clock says, it restores (seed %i)",
  async (seed) => {
    await openStore();
    useLastClockOut.setState({ shift: null });
    const dice = createDice(seed);
    answerEach(({ choices }) => (dice.chance(0.1) ? null : dice.pick(choices).key));
    await addJob();
    await addDrawnJob(seed);

    let records = await allRecords();
    let changes = 0;
    for (let step = 0; step < STEPS; step += 1) {
      const [before, action] = [JSON.stringify(records), dice.pickWeighted(possibleActions(dice, records))];
      await allowingRefusal(Promise.resolve().then(action));
      records = await allRecords();
      expect([step, findFault(records)]).toEqual([step, null]);
      if (JSON.stringify(records) !== before) changes += 1;
    }
    expect(changes).toBeGreaterThan(STEPS / 10);

    const stored = await contents();
    const backup = await savedBackup();
    await openStore();
    expect(await restore(backup, "yes")).toBe(true);
    expect(await contents()).toEqual(stored);
  },
);
