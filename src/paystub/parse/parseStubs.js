import { assignColumns } from "./columns";
import { CONFIDENCE } from "./confidence";
import { kindOfDocument } from "./documentKind";
import { readEarningsTable } from "./earningsTable";
import { findGrossPay } from "./grossPay";
import { layOutPage } from "./page";
import { findPaidHours } from "./paidHours";
import { toReading } from "./reading";
import { isSameStub, waysToCut } from "./severalStubs";
import { findStubDates } from "./stubDates";
import { describeLines, readingsOfTable } from "./stubLines";

function readPage(laidOut, hints) {
  const kind = kindOfDocument(laidOut);
  if (kind === "other") return toReading({}, [], laidOut.text);

  const page = assignColumns(laidOut);
  const { gross, table } = findGrossPay(page, readingsOfTable(readEarningsTable(page)));
  const { countsIn, ...hours } = findPaidHours(page, table, gross);
  const grossMinor = gross && { ...gross, value: Math.round(gross.value * 10 ** page.currencyDigits) };
  const findings = Object.entries({ ...findStubDates(page, hints), ...hours, grossMinor });
  const most = kind === "stub" ? 1 : CONFIDENCE.disputed;
  const capped = (found) => found && { ...found, confidence: Math.min(found.confidence, most) };
  return toReading(
    Object.fromEntries(findings.map(([name, found]) => [name, capped(found)])),
    describeLines(page, table, gross, countsIn).map(capped),
    page.text,
  );
}

/**
 * Turns one page's words, `{ text, x, y, width, height, confidence? }` from the top left, into a reading
 * for each stub on it, or one blank reading. Hints, all optional: `today`, `dayFirst`, `currencyDigits`,
 * `payFrequency`, `anchorDate`, and `exactText` for words that come from a PDF's text layer.
 */
export function parseStubs(words, hints = {}) {
  const page = layOutPage(words, { currencyDigits: hints.currencyDigits ?? 2, exactText: hints.exactText });
  for (const parts of waysToCut(page)) {
    const stubs = parts
      .map((part) => readPage(part, hints))
      .filter(({ fields, lines }) => fields.grossMinor !== null && (lines.length > 0 || fields.totalHours))
      .filter((stub, i, all) => !all.slice(0, i).some((earlier) => isSameStub(earlier, stub)));
    if (stubs.length > 1) return stubs;
  }
  return [readPage(page, hints)];
}
