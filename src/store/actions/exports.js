import { shareCsv, sharePdf } from "../../device/exportFiles";
import { csvReport } from "../../reports/csvReport";
import { printedReport } from "../../reports/printedReport";
import { buildReport } from "../../reports/report";
import { loadStatement } from "../queries/ledgers";

const SHARERS = {
  csv: (fileName, report) => shareCsv({ fileName, text: csvReport(report) }),
  pdf: (fileName, report) => sharePdf({ fileName, html: printedReport(report) }),
};

/** Shares the period around a date as "csv" or "pdf". */
export async function exportReport(jobId, date, { format, sections }) {
  const report = buildReport(await loadStatement(jobId, date), sections, Date.now());
  await SHARERS[format](`${report.title}.${format}`, report);
}
