import { DATE_FIELDS, PAY_FIELDS } from "../../records/paystub";

/**
 * Whether two records look like one piece of paper, even where one was misread or corrected. A field
 * that either leaves blank proves nothing.
 */
export function isSameStub(a, b) {
  if (a.rawText && a.rawText === b.rawText) return true;
  const tally = (names) => {
    const shared = names.filter((name) => a[name] != null && b[name] != null);
    const same = shared.filter((name) => a[name] === b[name]).length;
    return { same, other: shared.length - same };
  };
  const [dates, figures] = [tally(DATE_FIELDS), tally(PAY_FIELDS)];
  const coverSameTime = dates.same > 0 || (a.periodId !== null && a.periodId === b.periodId);
  if (!coverSameTime || dates.other > 1) return false;

  // A bonus or a correction shares its dates with the usual stub, but prints other kinds of figure.
  const printSameKinds = PAY_FIELDS.every((name) => (a[name] == null) === (b[name] == null));
  const sameCount = figures.same + (printSameKinds || figures.same > 0 ? dates.same : 0);
  return sameCount > 0 && sameCount >= figures.other + dates.other;
}
