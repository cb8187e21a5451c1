export const FIELD_NAMES = [
  "payDate",
  "periodStart",
  "periodEnd",
  "regularHours",
  "otHours",
  "totalHours",
  "grossMinor",
];
const PAY_FIELDS = ["regularHours", "otHours", "totalHours", "grossMinor"];

/**
 * Builds `{ fields, confidence, workedOut, lines, rawText }` from a `{ value, confidence, isWorkedOut }` for
 * each field found. With no gross and no hours, everything is blank.
 */
export function toReading(findings, lines, rawText) {
  const isStub = PAY_FIELDS.some((name) => findings[name]);
  const found = FIELD_NAMES.filter((name) => isStub && findings[name]);
  return {
    fields: Object.fromEntries(
      FIELD_NAMES.map((name) => [name, found.includes(name) ? findings[name].value : null]),
    ),
    confidence: Object.fromEntries(found.map((name) => [name, findings[name].confidence])),
    workedOut: found.filter((name) => findings[name].isWorkedOut),
    lines: isStub ? lines : [],
    rawText,
  };
}

export const isBlank = (reading) => Object.keys(reading.confidence).length === 0;
