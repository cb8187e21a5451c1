import { allRecords, answerEach, openStore, relaunch, setNow } from "../../../test/storeHarness";
import { putCachedFile } from "../../../test/memoryFiles";
import {
  FREQUENCIES,
  OVERTIME_BASES,
  ZONES,
  createDice,
  randomRule,
  randomShift,
} from "../../../test/randomWork";
import { pending } from "../../../test/remindersStandIn";
import { addJob, addRule, editJob } from "../../../test/storeRecords";
import { newId } from "../../device/ids";
import { listImages } from "../../device/stubImages";
import { isClosed, statementsOf } from "../../pay/statements";
import { HOUR_MS, MINUTE_MS, addDays } from "../../utils/calendar";
import { appState, todayFor } from "../appStore";
import { saveBonus } from "../actions/bonuses";
import { clockIn, clockOut, discardRun, endBreak, startBreak } from "../actions/clock";
import { deleteJob, setArchived } from "../actions/jobs";
import { loadLedger } from "../queries/ledgers";
import { deleteStub, draftStub, saveStub } from "../actions/paystubs";
import { closePeriod, reopenPeriod } from "../actions/periods";
import { InputError } from "../records";
import { deleteRule, saveRules, switchRule } from "../actions/rules";
import { changeSettings, setReminderHours } from "../actions/settings";
import { deleteShift, saveShift } from "../actions/shifts";

const STEPS = 500;
const PLAIN_REFUSALS =
  /already running|close it|can be closed|already closed|can't be undone|real times first/;

/** What a user might do, as `[weight, action]`. An action whose subject does not exist does nothing. */
function possibleActions(dice, records) {
  const { between, chance, pick } = dice;
  const { clock, jobs, rules } = appState();
  const job = pick(jobs);
  if (!job) return [[1, addJob]];
  const date = addDays(todayFor(job), between(-30, 3));
  const shift = pick(records.shifts.filter(({ status }) => status === "complete"));
  const [rule, stub, period] = [rules, records.paystubs, records.periods].map(pick);
  const undoSometimes = async (undo) => undo && chance(0.5) && undo();
  const scan = () => ({ date: chance(0.9) ? date : null, imageUri: putCachedFile(`Camera/${newId()}.jpg`) });

  return [
    [25, () => saveShift(randomShift(dice, job, date))],
    [5, () => shift && saveShift({ ...randomShift(dice, job, date), id: shift.id })],
    [4, () => shift && deleteShift(shift).then(undoSometimes)],
    [2, () => saveBonus({ id: newId(), jobId: job.id, date, amountMinor: between(1, 9999), note: "" })],
    [3, () => addRule(job, randomRule(dice))],
    [2, () => rule?.multiplier && saveRules([{ ...rule, multiplier: pick([1.25, 1.75]) }])],
    [1, () => rule && switchRule(rule, !rule.enabled)],
    [2, () => rule && deleteRule(rule).then(undoSometimes)],
    [2, () => editJob(job, { rateMinor: between(1000, 4000) })],
    [3, () => editJob(job, { payFrequency: pick(FREQUENCIES), anchorDate: date })],
    [2, () => editJob(job, { timezone: pick(ZONES) })],
    [1, () => editJob(job, { overtimeBase: pick(OVERTIME_BASES) })],
    [1, () => changeSettings({ weekStart: between(0, 6), rounding: pick(["none", "hundredth"]) })],
    [1, () => setReminderHours(pick([null, 8]))],
    [1, () => jobs.length < 3 && addJob()],
    [1, () => setArchived(job.id, !job.archived)],
    [0.3, () => deleteJob(job.id)],
    [4, () => clockIn(job.id)],
    [2, () => clock?.stoppedAt === null && (clock.breakStartedAt === null ? startBreak() : endBreak())],
    [4, () => clock && (clock.stoppedAt === null ? clockOut() : discardRun())],
    [4, () => saveStub({ ...draftStub(job.id), grossMinor: between(1, 99_999) }, scan())],
    [1, () => stub && saveStub(stub, { date: chance(0.7) ? date : null })],
    [1, () => stub && deleteStub(stub)],
    [4, () => period && closePeriod(period.jobId, period.start)],
    [1, () => isClosed(period) && reopenPeriod(period.jobId, period.start)],
    [12, () => setNow(Date.now() + between(-30, 20 * 60) * MINUTE_MS)],
    [1, () => setNow(Date.now() + 72 * HOUR_MS)],
    [2, relaunch],
  ];
}

const sorted = (list) => [...list].sort();

/** Checks one job's invariants, and returns what each of its closed periods holds. */
async function checkJob(job, records) {
  const shifts = records.shifts.filter(({ jobId, status }) => jobId === job.id && status === "complete");
  const worked = shifts.filter(({ kind }) => kind === "work").sort((a, b) => a.start - b.start);
  expect(worked.filter((shift, index) => shift.start < worked[index - 1]?.end)).toEqual([]);

  const statements = statementsOf(await loadLedger(job.id, "2026-05-10", addDays(todayFor(job), 10)));
  expect(
    statements.filter(({ start }, index) => index > 0 && start !== addDays(statements[index - 1].end, 1)),
  ).toEqual([]);
  const counted = statements.flatMap((statement) =>
    statement.shifts.flatMap(({ shift }) => (shift.status === "complete" ? shift.id : [])),
  );
  expect(sorted(counted)).toEqual(sorted(shifts.map(({ id }) => id)));
  const linked = records.paystubs.filter(({ jobId, periodId }) => jobId === job.id && periodId);
  expect(statements.flatMap(({ stubs }) => stubs)).toHaveLength(linked.length);

  return statements
    .filter(({ saved }) => isClosed(saved))
    .map(({ saved, start, end, grossEstimate, shifts: own }) => [
      saved.id,
      `${start} ${end} ${grossEstimate} ${own.length}`,
    ]);
}

async function checkInvariants(database, records) {
  const open = records.shifts.filter(({ status }) => status === "open").map(({ id }) => id);
  expect(records.clock.map(({ shiftId }) => shiftId)).toEqual(open);
  expect([...pending.keys()].filter((id) => !open.includes(id))).toEqual([]);
  expect(await database.getAllAsync("PRAGMA foreign_key_check")).toEqual([]);
  expect(sorted(await listImages())).toEqual(sorted(records.paystubs.map(({ imageName }) => imageName)));
  return new Map((await Promise.all(records.jobs.map((job) => checkJob(job, records)))).flat());
}

test.each([12, 13])(
  `${STEPS} random actions keep every invariant (seed %i)`,
  async (seed) => {
    const database = await openStore();
    const dice = createDice(seed);
    let agreedToChangeClosed = false;
    answerEach(({ rows = [], choices }) => {
      if (dice.chance(0.15)) return null;
      agreedToChangeClosed ||= rows.some(({ label }) => label.endsWith("(closed)"));
      return dice.pick(choices).key;
    });

    let records = await allRecords();
    let closed = new Map();
    let mostClosed = 0;
    for (let step = 0; step < STEPS; step += 1) {
      agreedToChangeClosed = false;
      try {
        await dice.pickWeighted(possibleActions(dice, records))();
      } catch (error) {
        if (!(error instanceof InputError) && !PLAIN_REFUSALS.test(error.message)) throw error;
      }
      records = await allRecords();
      const closedNow = await checkInvariants(database, records);
      const changed = [...closedNow].filter(
        ([id, contents]) => closed.has(id) && closed.get(id) !== contents,
      );
      if (!agreedToChangeClosed) expect(changed).toEqual([]);
      closed = closedNow;
      mostClosed = Math.max(mostClosed, closed.size);
    }
    expect(mostClosed).toBeGreaterThan(2);
  },
  300_000,
);
