// A shift as the editor's values, and back.

import { isPlanned } from "../../pay/planned";
import { quantityRule, validateShift } from "../../records/shift";
import { errorsOf } from "../../records/validation";
import { typedDuration } from "../../utils/hours";
import { parseAmount, parseRate, typedAmount, typedRate } from "../../utils/money";
import { parseDecimal, typedNumber } from "../../utils/numbers";
import { parseFields } from "../forms/useForm";
import { partValues, readLeave, readSpan, spanValues, usualTimes } from "./timeValues";

const DEFAULT_LEAVE_HOURS = "8";

const AMOUNTS = ["tipsMinor", "cashTipsMinor", "tipOutMinor", "bonusMinor"];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** `times` stands in for those of a new shift. With `isWorked`, saving a plan records it as worked. */
export function toShiftValues(shift, { timezone, currency }, { times, isWorked = false } = {}) {
  const isLeave = shift.kind === "leave";
  return {
    jobId: shift.jobId,
    timezone,
    kind: shift.kind,
    isWorked,
    ...(times ??
      (isLeave ? usualTimes(null, timezone, shift.start, shift.periodDate) : spanValues(shift, timezone))),
    ...partValues(shift, timezone),
    startPick: shift.start,
    endPick: shift.end,
    leaveHours: isLeave
      ? typedDuration((shift.end - shift.start) / 1000 - shift.breakMinutes * 60)
      : DEFAULT_LEAVE_HOURS,
    ...Object.fromEntries(AMOUNTS.map((field) => [field, typedAmount(shift[field] || null, currency)])),
    rateMinor: typedRate(shift.rateMinor, currency),
    quantities: mapValues(shift.quantities, typedNumber),
    bonusDiscretionary: shift.bonusDiscretionary,
    noAutoBreak: shift.noAutoBreak,
    bankOvertime: shift.bankOvertime,
    tags: shift.tags,
    note: shift.note,
  };
}

function readQuantities(texts, readings) {
  const quantities = [];
  for (const [unit, text] of Object.entries(texts)) {
    const { value, error } = parseDecimal(text, 2);
    const fault = error ?? errorsOf({ value: quantityRule }, { value: value ?? 0 }).value;
    readings[`quantities.${unit}`] = { error: fault };
    if (value && !fault) quantities.push([unit, value]);
  }
  return Object.fromEntries(quantities);
}

const picked = (readings, key) =>
  Object.fromEntries(
    Object.entries(readings).flatMap(([name, reading]) => (reading[key] ? [[name, reading[key]]] : [])),
  );

/**
 * The shift that the values describe, its errors, and for each repeated time the instants it could
 * be. `opened` is the shift and its values when the editor opened.
 */
export function readShiftValues(values, opened, { currency }) {
  const { kind } = values;
  const isWork = kind === "work";
  const money = parseFields(values, {
    ...Object.fromEntries(AMOUNTS.map((field) => [field, (text) => parseAmount(text, currency)])),
    rateMinor: (text) => parseRate(text, currency),
  });
  const { fields, readings } = kind === "leave" ? readLeave(values) : readSpan(values);
  // An untouched start keeps its period, which a change of zone may have held in place.
  const isUnmoved = ["jobId", "kind", "startDate", "startTime"].every(
    (name) => values[name] === opened.values[name],
  );
  const record = {
    ...opened.shift,
    ...fields,
    ...Object.fromEntries(AMOUNTS.map((field) => [field, money.parsed[field] ?? 0])),
    jobId: values.jobId,
    kind,
    status: isPlanned(opened.shift) && !values.isWorked ? "planned" : "complete",
    periodDate: (isUnmoved && opened.shift.periodDate) || values.startDate,
    rateMinor: money.parsed.rateMinor,
    tags: kind === "leave" ? [] : values.tags,
    quantities: isWork ? readQuantities(values.quantities, readings) : {},
    noAutoBreak: isWork && values.noAutoBreak,
    bankOvertime: isWork && values.bankOvertime,
    bonusDiscretionary: values.bonusDiscretionary,
    note: values.note.trim(),
  };
  return {
    record,
    errors: {
      ...validateShift(record, currency, values.timezone),
      ...picked(readings, "error"),
      ...money.errors,
    },
    repeats: picked(readings, "instants"),
  };
}
