import { assignColumns } from "./columns";
import { readEarningsTable } from "./earningsTable";
import { findGrossPay } from "./grossPay";
import { layOutPage } from "./page";
import { findPaidHours } from "./paidHours";
import { toReading } from "./reading";
import { findStubDates } from "./stubDates";

export { SURE_CONFIDENCE } from "./confidence";

/**
 * Turns one page's words, `{ text, x, y, width, height, confidence? }` from the top left, into
 * `{ fields, confidence, rawText }`. Hints, all optional: `today`, `dayFirst`, `currencyDigits`,
 * `payFrequency`, `anchorDate`, and `exactText` for words that come from a PDF's text layer.
 */
export function parseStub(words, hints = {}) {
  const currencyDigits = hints.currencyDigits ?? 2;
  const page = assignColumns(layOutPage(words, { currencyDigits, exactText: hints.exactText }));
  const table = readEarningsTable(page);
  const gross = findGrossPay(page, table, currencyDigits);
  const grossMinor = gross && { ...gross, value: Math.round(gross.value * 10 ** currencyDigits) };
  return toReading(
    { ...findStubDates(page, hints), ...findPaidHours(page, table, gross), grossMinor },
    page.text,
  );
}
