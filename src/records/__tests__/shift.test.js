import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../utils/calendar";
import { SHIFT, validateShift } from "../shift";

const ZONE = "America/New_York";
const start = Date.parse("2026-06-15T09:00-04:00");
const end = start + 8 * HOUR_MS;

const errorsWith = (fields) =>
  validateShift(
    SHIFT.blank({ id: "id", jobId: "job", periodDate: "2026-06-15", start, end, ...fields }),
    "USD",
    ZONE,
  );

test.each([
  [{ end: start }, "end", "after the start"],
  [{ end: start + 24 * HOUR_MS + MINUTE_MS }, "end", "24 paid hours"],
  [{ breakMinutes: 481 }, "breakMinutes", "longer than the shift"],
  [{ breakMinutes: 480 }, "breakMinutes", "no paid time"],
  [{ breaks: [{ start: start - MINUTE_MS, minutes: 5 }] }, "breaks", "during the shift"],
  [{ breaks: Array(13).fill({ start, minutes: 1 }) }, "breaks", "at most 12"],
  [{ timedTags: [{ tag: "Lead", start, end: end + MINUTE_MS }] }, "timedTags", "within the shift"],
  [{ quantities: { mile: 1.234 } }, "quantities", "2 decimals"],
  [{ tipsMinor: -1 }, "tipsMinor", "negative"],
  [{ tipOutMinor: -1 }, "tipOutMinor", "negative"],
  [{ bonusMinor: 1e10 }, "bonusMinor", "The most"],
  [{ rateMinor: 1834.567 }, "rateMinor", "two more decimals"],
  [{ note: "n".repeat(201) }, "note", "200 characters"],
  [{ kind: "standby", end: start + 7 * DAY_MS + MINUTE_MS }, "end", "7 days"],
  [{ kind: "standby", breakMinutes: 30 }, "breakMinutes", "no break"],
])("%j is refused", (fields, field, reason) => {
  expect(errorsWith(fields)).toEqual({ [field]: expect.stringContaining(reason) });
});

test.each([
  { end: start + 25 * HOUR_MS, breakMinutes: 60 },
  { rateMinor: 1834.56, quantities: { mile: 12.5 } },
  { kind: "standby", start: Date.parse("2026-10-26T08:00-04:00"), end: Date.parse("2026-11-02T08:00-05:00") },
])("%j is sound", (fields) => expect(errorsWith(fields)).toEqual({}));
