import { workedOf } from "../../pay/planned";
import { paidSeconds, paycheckGross } from "../../pay/totals";
import { HOUR_SECONDS } from "../../utils/hours";
import { minorPerUnit } from "../../utils/money";
import { otherDatesOf } from "./linking";
import { sumOf } from "./printings";
import { backPayOf, inHundredths, payingStubs, stubsTotal } from "./stubSide";

export const TOLERANCE_HOURS = 0.05;

/** Whether a difference, in "hours" or "money", is small enough to be a match. */
export const isWithinTolerance = (diff, unit, currency) =>
  unit === "hours"
    ? Math.abs(inHundredths(diff)) <= TOLERANCE_HOURS
    : Math.abs(diff) <= minorPerUnit(currency);

const hoursLine = (key, label, seconds) => ({
  key,
  label,
  unit: "hours",
  field: key,
  track: (totals) => inHundredths(seconds(totals) / HOUR_SECONDS),
});

const LINES = [
  hoursLine("regularHours", "Regular hours", (totals) => totals.regularSeconds),
  hoursLine("otHours", "Overtime hours", (totals) => totals.otSeconds),
  hoursLine("totalHours", "Total hours", paidSeconds),
  { key: "gross", label: "Gross pay", unit: "money", field: "grossMinor", track: paycheckGross },
];

function compareLine({ track, ...line }, stubs, worked) {
  const tracked = track(worked);
  const { value: stub, isSure } = stubsTotal(stubs, line.field);
  const diff = inHundredths(stub - tracked);
  const isMatch = isWithinTolerance(diff, line.unit, worked.job.currency);
  // A sum that may lack a part is known to be whole only when it accounts for everything tracked.
  if (stub !== null && (isSure || isMatch)) {
    return { ...line, tracked, stub, diff, status: isMatch ? "match" : "mismatch" };
  }
  const isPartial = stubs.some((each) => each[line.field] != null);
  return { ...line, tracked, stub: null, diff: null, status: "missing", isPartial };
}

/** A mark that settles a difference lapses when the figures change, since it was about the old ones. */
function followUpOf(stubs, gaps) {
  const stands = ({ state, gaps: marked }) =>
    state === "asked" || Object.keys(gaps).every((field) => gaps[field] === marked[field]);
  return stubs.map(({ followUp }) => followUp).find((followUp) => followUp && stands(followUp)) ?? null;
}

/**
 * A period's stubs, added up, against what was worked; null if it has none. A `diff` is stub minus
 * tracked. `state` is "match", "open", "asked", "explained", "repaid" or "otherDates". `openMinor` is
 * the gross difference once the back pay that is `received` from later stubs is added. `paidOut` is
 * the back pay that these stubs hold for earlier periods, which their figures here leave out.
 */
export function compareWithStubs(statement) {
  const { stubs, job } = statement;
  if (stubs.length === 0) return null;
  const worked = workedOf(statement);
  const paying = payingStubs(stubs);
  const lines = LINES.map((line) => compareLine(line, paying, worked));
  const gaps = Object.fromEntries(lines.map(({ field, diff }) => [field, diff]));

  const received = backPayOf(statement.repayingStubs ?? [], statement);
  const receivedMinor = sumOf(received, ({ part }) => part.amountMinor);
  const openMinor = gaps.grossMinor === null ? null : gaps.grossMinor + receivedMinor;
  const isRepaid =
    receivedMinor > 0 && openMinor !== null && isWithinTolerance(openMinor, "money", job.currency);
  const otherDates = otherDatesOf(paying, statement);
  const followUp = followUpOf(stubs, gaps);

  const differs = lines.some(({ status }) => status === "mismatch") || (receivedMinor > 0 && !isRepaid);
  const unsettled = followUp?.state ?? (otherDates ? "otherDates" : "open");
  const state = !differs ? "match" : isRepaid ? "repaid" : unsettled;
  return {
    lines: lines.map((line) => (line.status === "mismatch" ? { ...line, status: mismatchIn(state) } : line)),
    state,
    followUp,
    gaps,
    openMinor,
    received,
    receivedMinor,
    isRepaid,
    paidOut: backPayOf(stubs),
    otherDates,
    cashTips: worked.cashTips,
    tipOut: worked.tipOut,
    apartSeconds: worked.standbySeconds + worked.bankedSeconds,
    hasPlans: worked.shifts.length < statement.shifts.length,
    stubCount: stubs.length,
  };
}

/** The status of a figure that differs. */
export const mismatchIn = (state) =>
  ["repaid", "explained", "otherDates"].includes(state) ? state : "mismatch";

export const isOpen = (comparison) => ["open", "asked", "otherDates"].includes(comparison?.state);

/** Whether the stubs' own figures differ from the records of the same dates, whatever became of that. */
export const hasDifference = (comparison) =>
  Boolean(comparison) &&
  comparison.state !== "otherDates" &&
  comparison.lines.some(({ status }) => status !== "match" && status !== "missing");
