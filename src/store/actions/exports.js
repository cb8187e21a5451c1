import { csvReport } from "../../reports/csv/csvReport";
import { printedReport } from "../../reports/print/printedReport";
import { buildReport } from "../../reports/report";
import { jobById } from "../appStore";
import { whileBusy } from "../busy";
import { loadPayrollQuery } from "../queries/explanations";
import { loadStatements } from "../queries/reports";
import { deliverFile } from "./files";

const CONTENTS = {
  csv: (report) => ({ mimeType: "text/csv", text: csvReport(report) }),
  pdf: (report) => ({ mimeType: "application/pdf", html: printedReport(report) }),
};

/** A report as `deliverFile` takes it. */
export async function describeReport({ jobIds, range, format, sections }) {
  const report = buildReport({
    jobs: jobIds.map(jobById),
    range,
    statements: await loadStatements(jobIds, range, { explain: true }),
    sections,
    query: sections.includes("query") ? await loadPayrollQuery(jobIds[0], range.start) : null,
    now: Date.now(),
  });
  return { fileName: `${report.title}.${format}`, ...CONTENTS[format](report) };
}

/** Hands over a report of the jobs over a `range` of dates, as "csv" or "pdf". Resolves as `deliverFile` does. */
export const exportReport = async (request) =>
  deliverFile(await whileBusy("Making the report…", () => describeReport(request)));
