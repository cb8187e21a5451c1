import { isCurrency } from "../../utils/money";
import { isZone } from "../../utils/zones";
import { RowProblem } from "./problem";
import { punchOf } from "./punches";
import { ownRowSorter, rowSorter } from "./sorting";
import { datesIn, pairsIn } from "./times";

function placeOf({ cells, jobName }, { at, stated }, jobFor) {
  const written = cells[at.currency[0]] ?? stated.currency;
  const currency = isCurrency(written) ? written : undefined;
  const job = jobFor(jobName, currency);
  if (!job) throw new RowProblem("otherJob", { value: jobName });
  if (currency && currency !== job.currency) throw new RowProblem("otherCurrency", { value: currency });
  const zone = cells[at.zone[0]] ?? stated.zone ?? "";
  // An abbreviation such as EST is a zone of its own, with no daylight saving.
  return { job, timezone: /\/|^UTC$/.test(zone) && isZone(zone) ? zone : job.timezone };
}

/**
 * A reader of rows in order. An "entry" is a row that could be a shift, with its job and zone, and its times
 * and dates as written. What the file calls its jobs is added to the set `jobNames`.
 */
export function entryReader(table, file, jobFor, jobNames) {
  const { at, read } = file;
  const sort = file.isOwn ? ownRowSorter(file) : rowSorter(table, file);
  return (row) => {
    const entry = sort(row);
    if (!entry) return null;
    const pairs = pairsIn(row.cells, file);
    const punch = at.punch.length > 0 ? punchOf(row.cells[at.punch[0]] ?? "", read) : undefined;
    if (punch === null) throw new RowProblem("notShift");
    // An out, or a break, belongs to the job of its shift.
    const isPart = entry.breakLabel || (punch && punch !== "in");
    if (!isPart) jobNames.add(entry.jobName);
    const jobName = isPart && !jobNames.has(entry.jobName) ? ([...jobNames].at(-1) ?? "") : entry.jobName;
    Object.assign(entry, { pairs, punch, jobName, isOwn: file.isOwn });
    return Object.assign(entry, placeOf(entry, file, jobFor), { dates: datesIn(entry, file) });
  };
}
