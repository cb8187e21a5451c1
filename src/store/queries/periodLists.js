import { LONGEST_PERIOD_DAYS } from "../../pay/periods";
import { statementsOf } from "../../pay/statements";
import { addDays, earlier, later } from "../../utils/calendar";
import { jobById, todayFor } from "../appStore";
import { repository } from "../records";
import { loadEdgeDate, loadLedger, loadPeriodAt } from "./ledgers";

const yearOf = (date) => Number(date.slice(0, 4));

/** The date of the job's first (or with `latest`, last) shift, bonus or period with a paystub. */
async function loadRecordEdge(jobId, latest) {
  const query = { where: { jobId }, orderBy: "start", descending: latest, limit: 1 };
  const stubbed = (await repository().list("periods", query)).map(({ start }) => start);
  const dates = [await loadEdgeDate(jobId, { latest }), ...stubbed].filter(Boolean);
  return dates.length > 0 ? dates.reduce(latest ? later : earlier) : null;
}

/**
 * The job's periods that end in a year, each with the one before. They run from its first record to
 * the period of `today`, or to the last record of an archived job. With no `chosenYear`, it is the
 * year of the period around `date`, or else of the last one.
 */
export async function loadYear(jobId, chosenYear, date, today) {
  const job = jobById(jobId);
  if (!job) return null;
  const present = today ?? todayFor(job);
  const last = earlier((job.archived && (await loadRecordEdge(jobId, true))) || present, present);
  const first = earlier((await loadRecordEdge(jobId, false)) ?? last, last);
  const [firstYear, lastYear, dateYear] = await Promise.all(
    [first, last, date ?? last].map(async (day) => yearOf((await loadPeriodAt(job, day)).end)),
  );
  const year = Math.max(firstYear, Math.min(chosenYear ?? dateYear, lastYear));

  const from = later(first, addDays(`${year}-01-01`, -LONGEST_PERIOD_DAYS));
  const ledger = await loadLedger(jobId, from, earlier(last, `${year}-12-31`));
  const periods = statementsOf(ledger)
    .map((statement, index, all) => ({ statement, previous: all[index - 1] ?? null }))
    .filter(({ statement }) => yearOf(statement.end) === year);
  return { year, periods, hasEarlier: year > firstYear, hasLater: year < lastYear };
}
