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
import { previewShift } from "../../pay/shifts/preview";
import { sumTotals } from "../../pay/totals";
import { addDays } from "../../utils/calendar";
import { jobById } from "../appStore";
import { saveBonus } from "../actions/bonuses";
import { loadHomeFigures } from "../queries/homeFigures";
import { loadStatement } from "../queries/ledgers";
import { loadYear } from "../queries/periodLists";
import { loadPlan } from "../queries/plans";
import { loadShiftList } from "../queries/shiftLists";
import { InputError } from "../records";
import { changeSettings } from "../actions/settings";
import { saveShift } from "../actions/shifts";

const TODAY = "2026-06-17";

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
  let list = await loadShiftList(jobIds, TODAY, true, null);
  while (list.nextFrom) list = await loadShiftList(jobIds, TODAY, true, list.nextFrom);
  return list.cards.map(({ statement }) => statement);
}

test.each([1, 2, 3])(
  "Home, the lists, the editor and Period detail agree to the cent (seed %i)",
  async (seed) => {
    await openStore();
    answerEach(({ choices }) => choices[0].key);
    const dice = createDice(seed);
    await changeSettings({ rounding: seed % 2 ? "hundredth" : "none", weekStart: seed });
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
        const { statement: onHome } = await loadHomeFigures(job.id, inList.start, inList.start);
        const inYear = year.periods.find(({ statement }) => statement.start === inList.start)?.statement;
        const views = [onHome, inList, ...(inList.start <= TODAY ? [inYear] : [])];
        for (const view of views) expect(figures(view)).toEqual(figures(detail));
        expect(inList.shifts.map(figures)).toEqual(detail.shifts.map(figures));

        for (const totals of detail.shifts) {
          const opened = { shift: totals.shift, values: toShiftValues(totals.shift, job) };
          const { record, errors } = readShiftValues(opened.values, opened, job);
          expect([record, errors]).toEqual([totals.shift, {}]);
          const preview = previewShift(
            await loadPlan({ kind: "records", put: { shifts: [record] } }),
            record.id,
          );
          expect(figures(preview.totals)).toEqual(figures(totals));
        }
      }
    }
  },
);
