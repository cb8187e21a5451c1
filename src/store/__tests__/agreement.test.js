import { answerEach, openStore } from "../../../test/storeHarness";
import {
  FREQUENCIES,
  OVERTIME_BASES,
  ZONES,
  createDice,
  randomRule,
  randomShift,
} from "../../../test/randomWork";
import { addJob, addRule, editJob, stubAndClose } from "../../../test/storeRecords";
import { readShiftValues, toShiftValues } from "../../components/shifts/shiftForm";
import { previewShift } from "../../pay/previews";
import { statementsOf } from "../../pay/statements";
import { sumTotals } from "../../pay/totals";
import { addDays } from "../../utils/calendar";
import { jobById } from "../appStore";
import { saveBonus } from "../actions/bonuses";
import { loadLedger, loadLedgerAround, loadStatement } from "../queries/ledgers";
import { loadPeriodPage, loadYear } from "../queries/periodLists";
import { InputError } from "../records";
import { setPaySetting } from "../actions/settings";
import { saveShift } from "../actions/shifts";

const figures = (totals) => sumTotals([totals]);

async function fillJob(dice, payFrequency) {
  const job = await addJob({
    payFrequency,
    timezone: dice.pick(ZONES),
    overtimeBase: dice.pick(OVERTIME_BASES),
    dayStartsAt: dice.pick([null, "04:00"]),
  });
  for (let count = 0; count < 5; count += 1) await addRule(job, randomRule(dice));
  const shiftIds = [];
  // Two stretches of work, with months of none between them.
  for (const first of ["2026-02-20", "2026-05-25"]) {
    for (let day = 0; day < 32; day += 1) {
      const shift = randomShift(dice, job, addDays(first, day));
      await saveShift(shift).then(
        () => shiftIds.push(shift.id),
        (error) => expect(error).toBeInstanceOf(InputError),
      );
    }
  }
  await saveBonus({ id: job.id, jobId: job.id, date: "2026-01-10", amountMinor: 12_345, note: "" });
  await stubAndClose(job, "2026-03-05");
  await editJob(job, { rateChanges: [{ from: "2026-03-04", rateMinor: 2137 }] });
  return { job: jobById(job.id), shiftIds };
}

async function scrollShiftsList(jobIds) {
  let page = await loadPeriodPage(jobIds);
  const statements = [...page.statements];
  while (page.hasMore) {
    page = await loadPeriodPage(jobIds, { before: page.from });
    statements.push(...page.statements);
  }
  return statements;
}

test.each([1, 2, 3])(
  "Home, the lists, the editor and Period detail agree to the cent (seed %i)",
  async (seed) => {
    await openStore();
    answerEach(({ choices }) => choices[0].key);
    const dice = createDice(seed);
    await setPaySetting({ rounding: seed % 2 ? "hundredth" : "none", weekStart: seed });
    const filled = [];
    for (const payFrequency of FREQUENCIES) filled.push(await fillJob(dice, payFrequency));

    const listed = await scrollShiftsList(filled.map(({ job }) => job.id));
    const listedIds = listed.flatMap(({ shifts }) => shifts.map(({ shift }) => shift.id));
    expect(listedIds.sort()).toEqual(filled.flatMap(({ shiftIds }) => shiftIds).sort());
    expect(listed.flatMap(({ bonuses }) => bonuses)).toHaveLength(filled.length);

    for (const { job } of filled) {
      const year = await loadYear(job.id, 2026);
      for (const inList of listed.filter((statement) => statement.job.id === job.id)) {
        const detail = await loadStatement(job.id, inList.end);
        const [onHome] = statementsOf(await loadLedger(job.id, inList.start, inList.start));
        const inYear = year.periods.find(({ statement }) => statement.start === inList.start)?.statement;
        const views = [onHome, inList, ...(inList.start <= "2026-06-17" ? [inYear] : [])];
        for (const view of views) expect(figures(view)).toEqual(figures(detail));
        expect(inList.shifts.map(figures)).toEqual(detail.shifts.map(figures));

        for (const totals of detail.shifts) {
          const { record, errors } = readShiftValues(toShiftValues(totals.shift, job), totals.shift, job);
          expect([record, errors]).toEqual([totals.shift, {}]);
          const preview = previewShift(await loadLedgerAround(job.id, record.periodDate), record);
          expect(figures(preview.totals)).toEqual(figures(totals));
        }
      }
    }
  },
);
