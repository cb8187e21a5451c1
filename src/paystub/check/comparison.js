import { paidSeconds } from "../../pay/totals";
import { HOUR_SECONDS, formatHours, secondsOf, toHundredths } from "../../utils/hours";
import { formatMoney, formatMoneyChange, minorPerUnit } from "../../utils/money";

export const TOLERANCE_HOURS = 0.05;

// Each unit is compared in whole seconds or minor units, so that the bounds themselves are a match.
const UNITS = {
  hours: {
    toWhole: secondsOf,
    fromWhole: (seconds) => seconds / HOUR_SECONDS,
    tolerance: () => secondsOf(TOLERANCE_HOURS),
  },
  money: { toWhole: (minor) => minor, fromWhole: (minor) => minor, tolerance: minorPerUnit },
};

const hoursLine = (key, label, seconds) => ({
  key,
  label,
  unit: "hours",
  field: key,
  track: (totals) => toHundredths(seconds(totals)),
});

const LINES = [
  hoursLine("regularHours", "Regular hours", (totals) => totals.regularSeconds),
  hoursLine("otHours", "Overtime hours", (totals) => totals.otSeconds),
  hoursLine("totalHours", "Total hours", paidSeconds),
  {
    key: "gross",
    label: "Gross pay",
    unit: "money",
    field: "grossMinor",
    track: (totals) => totals.grossEstimate - totals.cashTips,
  },
];

function compareLine({ field, track, ...line }, statement) {
  const { toWhole, fromWhole, tolerance } = UNITS[line.unit];
  const tracked = track(statement);
  // A bonus-only stub prints no hours, and must not hide those of the regular stub beside it.
  const printed = statement.stubs.map((stub) => stub[field]).filter((value) => value != null);
  if (printed.length === 0) {
    return { ...line, tracked: fromWhole(tracked), stub: null, diff: null, status: "missing" };
  }
  const stub = printed.reduce((sum, value) => sum + toWhole(value), 0);
  return {
    ...line,
    tracked: fromWhole(tracked),
    stub: fromWhole(stub),
    diff: fromWhole(stub - tracked),
    status: Math.abs(stub - tracked) <= tolerance(statement.job.currency) ? "match" : "mismatch",
  };
}

/**
 * A period's stubs, added up, against what was tracked; null if it has none. `diff` is stub minus
 * tracked. Cash tips never reach a paystub, so the tracked gross leaves them out.
 */
export function compareWithStubs(statement) {
  if (statement.stubs.length === 0) return null;
  return {
    lines: LINES.map((line) => compareLine(line, statement)),
    cashTips: statement.cashTips,
    stubCount: statement.stubs.length,
  };
}

const hoursText = (hours) => formatHours(secondsOf(Math.abs(hours)));

const hoursChange = (hours) => `${hours < 0 ? "−" : hours > 0 ? "+" : ""}${hoursText(hours)}`;

/** A line's figures as text, with a dash where the stub has none. */
export function formatComparisonLine({ unit, tracked, stub, diff }, currency) {
  const [plain, change] = unit === "hours" ? [hoursText, hoursChange] : [formatMoney, formatMoneyChange];
  return {
    tracked: plain(tracked, currency),
    stub: stub === null ? "—" : plain(stub, currency),
    diff: diff === null ? "—" : change(diff, currency),
  };
}
