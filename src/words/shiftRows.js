// How a shift is named in a row, a toast or a question.

import { paidSeconds } from "../pay/totals";
import { daysBetween } from "../utils/calendar";
import { formatDay, formatTime, formatTimes } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { homeZone } from "../utils/locale";
import { formatMoney } from "../utils/money";
import { isZone, localDate, offsetAt, zoneAbbreviation } from "../utils/zones";

/** " PDT" when the job's clock then reads differently from the phone's; otherwise "". */
function zoneSuffix(instant, timezone) {
  const home = homeZone();
  if (isZone(home) && offsetAt(instant, home) === offsetAt(instant, timezone)) return "";
  return ` ${zoneAbbreviation(instant, timezone).replace(/^[+-]/, "UTC$&")}`;
}

/** "9:00am", or "9:00am PDT" for a job in another zone. */
export const jobTimeText = (instant, { timezone }) =>
  `${formatTime(instant, timezone)}${zoneSuffix(instant, timezone)}`;

function spanText({ start, end }, { timezone }) {
  const lastDate = localDate(end, timezone);
  const days = daysBetween(localDate(start, timezone), lastDate);
  const times = `${formatTimes(start, end, timezone)}${zoneSuffix(end, timezone)}`;
  if (days === 0) return times;
  return days === 1 ? `${times} next day` : `${times} on ${formatDay(lastDate)}`;
}

/** "10:00pm–6:00am next day", "On call 5:00pm–8:00am on Mon, Jun 8", "Paid leave" */
export function shiftTimesText(shift, job) {
  if (shift.kind === "leave") return "Paid leave";
  if (shift.runsToPlan)
    return `Since ${jobTimeText(shift.start, job)}, planned until ${jobTimeText(shift.end, job)}`;
  if (shift.status === "open") return `Since ${jobTimeText(shift.start, job)}`;
  return shift.kind === "standby" ? `On call ${spanText(shift, job)}` : spanText(shift, job);
}

/** "Mon, Jun 15, 9:00am–5:00pm" */
export function shiftName(shift, job) {
  const date = shift.kind === "leave" ? shift.periodDate : localDate(shift.start, job.timezone);
  const times = shiftTimesText(shift, job);
  return `${formatDay(date)}, ${times[0].toLowerCase()}${times.slice(1)}`;
}

/** The time that an entry's figures stand for: on call for a standby entry, else worked or taken as leave. */
export const entrySeconds = (totals) => paidSeconds(totals) + totals.bankedSeconds + totals.standbySeconds;

/** A shift's date, times, hours and pay, as a ListRow's props. */
export const shiftRowText = (totals, job) => ({
  title: formatDay(totals.shift.periodDate),
  detail: `${shiftTimesText(totals.shift, job)} · ${formatExactHours(entrySeconds(totals)).replace(" ", "\u00a0")}`,
  value: formatMoney(totals.grossEstimate, job.currency),
});
