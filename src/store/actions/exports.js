import { csvReport } from "../../reports/csvReport";
import { printedReport } from "../../reports/printedReport";
import { buildReport } from "../../reports/report";
import { loadStatement } from "../queries/ledgers";
import { deliverFile } from "./files";

const SHARERS = {
  csv: (fileName, report) => deliverFile({ fileName, mimeType: "text/csv", text: csvReport(report) }),
  pdf: (fileName, report) =>
    deliverFile({ fileName, mimeType: "application/pdf", html: printedReport(report) }),
};

/** Shares the period around a date as "csv" or "pdf". */
export async function exportReport(jobId, date, { format, sections }) {
  const report = buildReport(await loadStatement(jobId, date), sections, Date.now());
  await SHARERS[format](`${report.title}.${format}`, report);
}
