import { DISCLAIMER } from "../../constants/disclaimer";
import { paidSeconds } from "../../pay/totals";
import { formatDate, formatRange } from "../../utils/dates";
import { isWholeHundredths } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import { STATUS_NAMES, formatComparisonLine } from "../../words/comparisonWords";
import { ROUNDED_HOURS, SHARED_ROUNDING, plannedRemark } from "../../words/reportWords";
import { GROSS_HEADING } from "../../words/shiftCells";
import { PERIOD_STATUS_NAMES } from "../../words/periodSummary";
import { withTimesSpelt } from "../figures";
import { footnote, heading, paragraph, remark, subheading, tableBlocks } from "./blocks";
import { html, trusted } from "./markup";
import { PAGE_WIDTH, heightOf, printedPages } from "./pages";
import { payTable, periodTable } from "./printedPay";
import { ROUNDING_MARK, printedShifts } from "./printedShifts";
import { PRINT_STYLES } from "./printStyles";

const TITLE_LINE = 25;

const about = (subject, blocks) => blocks.map((block) => ({ ...block, about: subject }));

function masthead({ name, range, isOnePeriod, currencies }) {
  const nameHeight = 2 * heightOf(name, "body", PAGE_WIDTH / 4);
  return {
    height: 50 + Math.max(nameHeight, currencies.length * TITLE_LINE),
    markup: html`
      <header>
        <div>
          <p class="label">${isOnePeriod ? "Pay period report" : "Pay report"}</p>
          <h1>${name}</h1>
          <p class="dates">${formatRange(range)}</p>
        </div>
        <div class="figure">
          <p class="label">${currencies.length > 0 && GROSS_HEADING}</p>
          ${currencies.map(({ totals, job }) => html`<p class="gross">${formatMoney(totals.grossEstimate, job.currency)}</p>`)}
        </div>
      </header>
    `,
  };
}

const termsOf = ({ timezone, currency }) => [`Time zone: ${timezone}`, `Currency: ${currency}`];

const factsOf = ({ status, payDates, job }) => [
  `Status: ${PERIOD_STATUS_NAMES[status]}`,
  ...payDates.map((date) => `Pay date: ${formatDate(date)}`),
  ...termsOf(job),
];

function printedComparison({ comparison, job }) {
  const rows = comparison.lines.map((line) => {
    const { tracked, stub, diff } = formatComparisonLine(line, job.currency);
    return { cells: [line.label, tracked, stub, diff, STATUS_NAMES[line.status]], look: line.status };
  });
  return [
    ...tableBlocks(["Line", "Tracked", "Paystub", "Difference", "Status"], rows),
    ...comparison.remarks.map(footnote),
  ];
}

/** A period's sections, under `title`: the heading of a report's own section, or of one period among many. */
const periodSections = (part, { has }, title) => [
  ...part.remarks.map((text) => ({ ...remark(text), staysWithNext: true })),
  ...(has("sums") ? [title("Summary"), ...payTable(part, part.isCut ? null : part.lines)] : []),
  ...(has("shifts") ? [title("Shifts"), ...printedShifts(part)] : []),
  ...(part.comparison ? [title("Comparison with the paystub"), ...printedComparison(part)] : []),
];

function periodAmongMany(part, report) {
  if (!report.has("sums") && !report.has("shifts") && !part.comparison) return [];
  const subject = `${part.job.name} · ${formatRange(part.covered)}${part.isCut ? " (part of a period)" : ""}`;
  const facts = { ...footnote(factsOf(part).join(" · ")), staysWithNext: true };
  return about(subject, [heading(subject), facts, ...periodSections(part, report, subheading)]);
}

const jobSummary = (sums, { range }) =>
  about(`${sums.job.name} · ${formatRange(range)}`, [
    heading(`Summary for ${sums.job.name}`),
    { ...footnote(termsOf(sums.job).join(" · ")), staysWithNext: true },
    ...payTable(sums),
    subheading("By pay period"),
    ...periodTable(sums),
  ]);

function bodyOf(report) {
  const { parts, isOnePeriod, has } = report;
  if (isOnePeriod) return periodSections(parts[0], report, heading);
  if (parts.length === 0) return [paragraph("There are no shifts on these dates.")];
  return [
    ...(has("summary") ? report.jobs.flatMap((sums) => jobSummary(sums, report)) : []),
    ...parts.flatMap((part) => periodAmongMany(part, report)),
  ];
}

const printedQuery = ({ title, paragraphs }) => [
  heading("Query for payroll"),
  subheading(title),
  ...paragraphs.flatMap((lines) => lines.map(withTimesSpelt).map(paragraph)),
];

/** The small print, which never has a page to itself. */
function closing({ parts, has }) {
  const entries = parts.flatMap((part) => part.entries);
  const notes = [
    has("shifts") && entries.some(({ rounding }) => rounding !== 0) && `${ROUNDING_MARK} ${SHARED_ROUNDING}`,
    entries.some(({ totals }) => !isWholeHundredths(paidSeconds(totals))) && ROUNDED_HOURS,
    parts.find(({ comparison }) => comparison)?.comparison.method,
    DISCLAIMER,
  ];
  return notes.filter(Boolean).map((note) => ({ ...footnote(note), staysWithLast: true }));
}

/** A report as one self-contained HTML page, to be printed to PDF. */
export function printedReport(report) {
  const { name, range, isOnePeriod, parts, query } = report;
  const facts = [...(isOnePeriod ? factsOf(parts[0]) : []), `Prepared ${formatDate(report.today)}`];
  const plans = report.currencies
    .filter(({ hasPlans }) => hasPlans)
    .map((sums) => plannedRemark(sums, sums.job.currency));
  const blocks = [
    masthead(report),
    footnote(facts.join(" · ")),
    ...[...plans, ...report.remarks].map(remark),
    ...bodyOf(report),
    ...(query ? printedQuery(query) : []),
    ...closing(report),
  ];
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <title>${report.title}</title>
        ${trusted(`<style>${PRINT_STYLES}</style>`)}
      </head>
      <body>
        ${printedPages(blocks, `${name} · ${formatRange(range)}`)}
      </body>
    </html>`.text;
}
