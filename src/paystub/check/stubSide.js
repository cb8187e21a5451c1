// What a period's stubs say together about that period.

import { HOUR_FIELDS, backPayIn } from "../../records/paystub";
import { addDays, daysBetween, isWithin } from "../../utils/calendar";
import { BACK_PAY, meaningsOf } from "./labels";
import { sumOf } from "./printings";

export const inHundredths = (hours) => Math.round(hours * 100) / 100;

const hasHours = (stub) => HOUR_FIELDS.some((name) => stub[name] != null);

/** One stub's share of an hours figure. A blank is unknown, unless the stub's other figures settle it. */
function hoursOf(stub, name) {
  const { regularHours, otHours, totalHours } = stub;
  if (stub[name] != null) return { hours: stub[name], isSure: true };
  if (totalHours != null)
    return [regularHours, otHours].includes(totalHours) ? { hours: 0, isSure: true } : null;
  // A correction prints only the kind of hours that it pays, but so may a stub that was half typed in.
  const hours = name === "totalHours" ? (regularHours ?? 0) + (otHours ?? 0) : 0;
  return { hours, isSure: regularHours != null && otHours != null };
}

/** The stubs that pay anything for their own period, which a cheque of back pay alone does not. */
export const payingStubs = (stubs) =>
  stubs.filter((stub) => stub.backPay.length === 0 || stub.grossMinor > backPayIn(stub, "grossMinor"));

/**
 * `{ value, isSure }` for one of the four totals, without back pay for other periods. `value` is null
 * if a stub lacks its part. A stub with no hours at all, such as a bonus, has no part in the hours.
 */
export function stubsTotal(stubs, name) {
  const unknown = { value: null, isSure: true };
  if (stubs.every((stub) => stub[name] == null)) return unknown;
  const backPay = sumOf(stubs, (stub) => (stub[name] == null ? 0 : backPayIn(stub, name)));
  if (name === "grossMinor") {
    if (stubs.some(({ grossMinor }) => grossMinor == null)) return unknown;
    return { value: sumOf(stubs, ({ grossMinor }) => grossMinor) - backPay, isSure: true };
  }
  const shares = stubs.filter(hasHours).map((stub) => hoursOf(stub, name));
  if (shares.includes(null)) return unknown;
  const value = inHundredths(sumOf(shares, ({ hours }) => hours) - backPay);
  return { value, isSure: shares.every(({ isSure }) => isSure) };
}

/** A stub's lines with `isBackPay`; null if back pay is mixed into a line of this period's own pay. */
function linesOf({ lines, backPay }, terms) {
  const isNamed = (line) => meaningsOf(line.label, terms)[0] === BACK_PAY;
  if (lines.some(isNamed)) return lines.map((line) => ({ ...line, isBackPay: isNamed(line) }));
  const amounts = lines.map(({ amountMinor }) => amountMinor);
  const places = backPay.map(({ amountMinor }) => amounts.lastIndexOf(amountMinor));
  return places.includes(-1) ? null : lines.map((line, at) => ({ ...line, isBackPay: places.includes(at) }));
}

/** The earnings lines of all the stubs; null unless they are the whole of what was paid. */
export function stubsLines({ stubs, job, rules }) {
  const lists = payingStubs(stubs).map((stub) => linesOf(stub, { job, rules }));
  return lists.every((lines) => lines?.length > 0) ? lists.flat() : null;
}

/** The date by which back pay finds its period, which then holds even if the job's schedule is corrected. */
export const middleOf = ({ start, end }) => addDays(start, Math.floor(daysBetween(start, end) / 2));

/** The back pay that these stubs give for a period, or with no period for any: `{ stub, part }`. */
export const backPayOf = (stubs, period) =>
  stubs
    .flatMap((stub) => stub.backPay.map((part) => ({ stub, part })))
    .filter(({ part }) => !period || isWithin(middleOf(part), period));
