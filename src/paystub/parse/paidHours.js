import { CONFIDENCE, finding } from "./confidence";
import { isCalledRegular, isTimedKind } from "./earningKinds";
import { MOST_HOURS } from "./earningRow";
import { roundHours, sumOf } from "./figures";
import {
  OVERTIME_LABEL,
  REGULAR_LABEL,
  TOTAL_LABEL,
  findLabelledHours,
  findTotalRowHours,
} from "./printedHours";

const hoursOf = (lines) => roundHours(sumOf(lines.map((line) => line.hours)));
const rateOf = (line) => (line.amount && line.hours ? line.amount / line.hours : line.rate);

/** Sorts the lines that have hours by whether those are new hours, or hours that a premium repeats. */
function sortLines({ lines, anchor }) {
  const timed = lines.filter((line) => line.hours && isTimedKind(line.kind));
  // A salary is often printed as one unit at the whole amount.
  const regular = timed.filter((line) => line.kind === "regular" && line.hours !== 1);
  // Some payrolls name the job or the shift instead.
  if (regular.length === 0 && ["unknown", "shift"].includes(anchor?.kind) && anchor.hours > 1) {
    const isAlike = (line) =>
      line.kind === anchor.kind && Math.abs(Math.log(rateOf(line) / rateOf(anchor))) < 0.34;
    regular.push(
      ...timed
        .filter((line) => line === anchor || isAlike(line))
        .map((line) => ({ ...line, isUnnamed: true })),
    );
  }
  const baseRate = regular.length > 0 ? rateOf(regular[0]) : null;
  const isTopUp = (line) => rateOf(line) < 0.7 * baseRate;
  // "Night Regular" is regular time at another rate.
  const isRegularShift = (line) => line.kind === "shift" && isCalledRegular(line.label) && !isTopUp(line);
  if (anchor?.kind === "regular") regular.push(...timed.filter(isRegularShift));
  const ofKind = (...kinds) => timed.filter((line) => kinds.includes(line.kind));
  const others = ofKind("shift", "unknown", "holidayWork").filter(
    (line) => !regular.some(({ figures }) => figures === line.figures),
  );
  const overtimePremiums = timed.filter(
    (line) =>
      /over.?time|\bot\b/.test(line.label) && /prem/.test(line.label) && !/shift|diff/.test(line.label),
  );
  const overtime = [...new Set([...ofKind("overtime"), ...overtimePremiums])];
  return {
    regular,
    overtime: overtime.filter((line) => !isTopUp(line)),
    overtimeTopUps: overtime.filter(isTopUp),
    leave: ofKind("leave"),
    uncertain: others.filter((line) => !isTopUp(line)),
    repeats: [...ofKind("premium"), ...others.filter(isTopUp)],
    hasFullRatePremium: ofKind("premium").some((line) => !isTopUp(line) && !overtime.includes(line)),
  };
}

/** Regular, overtime and total hours, each `{ value, confidence }` or null, and which each line `countsIn`. */
export function findPaidHours(page, table, gross) {
  const { regular, overtime, overtimeTopUps, leave, uncertain, repeats, hasFullRatePremium } =
    sortLines(table);
  const printedTotal = findLabelledHours(page, TOTAL_LABEL, table.lines) ?? findTotalRowHours(table);
  // Lines that were each rounded may miss their total by a hundredth, and so does a misread digit.
  const slack = page.exactText ? 0.015 : 0.005;
  const counted = [...regular, ...overtime, ...leave, ...uncertain];
  const addsUp = (lines) => printedTotal !== null && Math.abs(hoursOf(lines) - printedTotal.value) < slack;

  // A row that recognition missed leaves the lines short of the gross, and a misread table far over it.
  const isGrossPrinted = gross && !gross.isWorkedOut;
  const isComplete =
    addsUp(counted) || (isGrossPrinted && table.sum > gross.value - 0.02 && table.sum < gross.value * 1.15);
  const isSound = (line) =>
    line.isStated && !line.isUnnamed && (line.pinsHours || page.exactText || addsUp(counted));
  const listsHoursApart = table.lines.some((line) => line.hours && line.amount === null && !line.rate);
  const lacksHours = (kinds) =>
    !listsHoursApart && table.lines.some((line) => kinds.includes(line.kind) && !line.hours);
  // A label that was missed or cut short puts its hours under another kind.
  const mayBeMisnamed =
    counted.some((line) => line.isUnnamed) ||
    regular.some((line) => rateOf(line) > 1.4 * Math.min(...regular.map(rateOf)));
  const rateSum = (lines, kinds) => {
    if (lines.length === 0 || hoursOf(lines) < 0 || hoursOf(lines) > MOST_HOURS) return null;
    const isSure =
      (page.exactText ? isComplete || !isGrossPrinted : isComplete && !mayBeMisnamed) &&
      lines.every(isSound) &&
      !lacksHours(kinds);
    if (!lines.every((line) => line.isProven)) return finding(hoursOf(lines), isSure);
    if (!isSure) return { value: hoursOf(lines), confidence: CONFIDENCE.disputed };
    return { value: hoursOf(lines), confidence: isComplete ? CONFIDENCE.proven : CONFIDENCE.labelled };
  };
  const addLines = (lines, kinds) => {
    const sum = rateSum(lines, kinds);
    return sum && { ...sum, isWorkedOut: lines.length > 1 };
  };
  const doubt = (found, isInDoubt) =>
    found && isInDoubt ? { ...found, ...finding(found.value, false) } : found;

  // An unrecognised row at a full rate may be more regular hours, or another overtime tier.
  const baseRate = regular.length > 0 ? rateOf(regular[0]) : 0;
  const mayBeOvertime = uncertain.some((line) => line.kind === "unknown" && rateOf(line) > 1.4 * baseRate);
  const mayBeRegular = uncertain.some(
    (line) => line.kind !== "holidayWork" && !(rateOf(line) > 1.4 * baseRate),
  );
  const regularHours = doubt(
    addLines(regular, ["regular"]) ?? findLabelledHours(page, REGULAR_LABEL),
    mayBeRegular || (overtimeTopUps.length > 0 && overtime.length === 0),
  );
  const otHours =
    doubt(
      addLines(overtime, ["overtime"]),
      mayBeOvertime || overtimeTopUps.some((line) => !line.isExact || line.isMended),
    ) ??
    doubt(addLines(overtimeTopUps, []), true) ??
    findLabelledHours(page, OVERTIME_LABEL) ??
    (table.hasNoOvertime ? finding(0, isComplete && !mayBeOvertime) : null);

  let added = doubt(
    addLines(counted, ["regular", "overtime", "leave"]),
    uncertain.length > 0 || hasFullRatePremium || !isComplete || regular.length === 0,
  );
  if (regular.length === 0 && regularHours) {
    added = finding(roundHours(regularHours.value + (otHours?.value ?? 0) + hoursOf(leave)), false);
  } else if (overtime.length === 0 && overtimeTopUps.length === 0 && otHours?.value && added) {
    added = finding(roundHours(added.value + otHours.value), false);
  }

  let totalHours = printedTotal ?? (added && { ...added, isWorkedOut: true });
  if (printedTotal && added) {
    const repeated = [...counted, ...repeats, ...overtimeTopUps];
    if (Math.abs(added.value - printedTotal.value) < slack) {
      totalHours = { value: printedTotal.value, confidence: CONFIDENCE.proven };
    } else {
      const isWorkedOut = addsUp(repeated);
      totalHours = { ...finding(isWorkedOut ? added.value : printedTotal.value, false), isWorkedOut };
    }
  }
  const countsIn = new Map([
    ...counted.map(({ figures }) => [figures, "totalHours"]),
    ...regular.map(({ figures }) => [figures, "regularHours"]),
    ...(overtime.length > 0 ? overtime : overtimeTopUps).map(({ figures }) => [figures, "otHours"]),
  ]);
  return { regularHours, otHours, totalHours, countsIn };
}
