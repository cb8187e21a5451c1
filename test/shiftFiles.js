// Exports and imports through the store that `openStore` opened.

import { openSheet } from "../src/imports/sheet";
import { describeReport } from "../src/store/actions/exports";
import { previewImport } from "../src/store/actions/imports";

/** A report's CSV text, or its PDF's markup. */
export async function reportOn(jobs, start, end, { format = "csv", sections = ["shifts"] } = {}) {
  const { text, html } = await describeReport({
    jobIds: jobs.map(({ id }) => id),
    range: { start, end },
    format,
    sections,
  });
  return text ?? html;
}

export function previewText(
  text,
  job,
  { changes = {}, signal = new AbortController().signal, onProgress = () => {} } = {},
) {
  const { rows } = openSheet(new Uint8Array(Buffer.from(text)));
  return previewImport(rows, { jobId: job.id, changes, signal, onProgress });
}
