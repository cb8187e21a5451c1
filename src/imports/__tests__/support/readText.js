import { wallClock } from "../../../utils/zones";
import { readAllShifts } from "../../readShifts";
import { openSheet } from "../../sheet";

export const bytesOf = (text) => new Uint8Array(Buffer.from(text));

/** Reads a file's text for one job. Lines may be indented. */
export function readText(
  text,
  { locale = "en-US", timezone = "America/Chicago", currency = "USD", answers } = {},
) {
  const job = { id: "job", timezone, currency, baseRateMinor: 2000 };
  const { rows } = openSheet(bytesOf(text.replace(/^ +/gm, "")));
  const reading = readAllShifts(rows, {
    locale,
    today: "2026-12-20",
    jobFor: () => job,
    answersFor: () => answers ?? {},
  });
  // As in "03-02 09:00–17:30 b30 t1250": the break in minutes and all tips, where there are any.
  const shifts = reading.records.map(({ shift: { start, end, breakMinutes, tipsMinor, cashTipsMinor } }) => {
    const [from, until] = [start, end].map((instant) => wallClock(instant, timezone));
    const tips = tipsMinor + cashTipsMinor;
    const days = Math.floor((end - start) / 86_400_000);
    return [
      `${from.date.replace("2026-", "")} ${from.time}–${until.time}`,
      days && `+${days}d`,
      breakMinutes && `b${breakMinutes}`,
      tips && `t${tips}`,
    ]
      .filter(Boolean)
      .join(" ");
  });
  return { ...reading, shifts };
}
