// The second pass over a shift: its time goes through the counts, and its pay into its period's book.

import { addSegment, detailOf } from "./detail";
import { priceDifferentials, pricePerShift } from "./differentials";
import { findTopUp } from "./minimums";
import { overtimeFitting } from "./overtimeRules";
import { NONE } from "./spans";
import { settleFloor } from "./wageFloor";

function noteBasis({ bases }, basis) {
  if (bases !== null && !bases.includes(basis)) bases.push(basis);
}

/** Posts a stretch that one overtime rule, or none, pays. Returns its differentials as priced. */
function postStretch(work, totals, span, seconds, { counts, overtimeRates, prices }) {
  const { book, terms } = work;
  const quote = counts.overtime === null ? null : overtimeRates.quote(counts.overtime, work, span);
  if (quote === null) book.postTime(totals, terms.regularPrice, seconds);
  else if (work.shift.bankOvertime) book.postTime(totals, terms.bankedPrice, seconds);
  else noteBasis(book.postTime(totals, quote.price, seconds), quote.basis);

  if (span.differentials === NONE) return NONE;
  const differentials = priceDifferentials(span.differentials, quote, prices);
  for (const { price } of differentials) if (price !== null) book.postTime(totals, price, seconds);
  return differentials;
}

function walkPaidTime(work, totals, context) {
  const { counts } = context;
  const { terms, spans } = work;
  const ranked = overtimeFitting(work, terms.overtime);
  const tiers = overtimeFitting(work, terms.tiers);
  for (let index = 0; index < spans.length; index += 1) {
    const span = spans[index];
    for (let done = 0; done < span.seconds;) {
      const seconds = counts.take(span, span.seconds - done, work, ranked, tiers);
      const differentials = totals === null ? NONE : postStretch(work, totals, span, seconds, context);
      if (context.explain) addSegment(work, span, done, seconds, counts, differentials);
      done += seconds;
    }
  }
}

function postPerShift(work, totals, { prices }) {
  const payments = work.perShift.map((differential) => pricePerShift(differential, work, prices));
  for (const { price, seconds, cut } of payments) {
    if (price === null) continue;
    const line =
      seconds === null ? work.book.postAmount(totals, price) : work.book.postTime(totals, price, seconds);
    if (cut !== null) noteBasis(line, cut);
  }
  return payments;
}

function postFloor(work, totals, { prices }) {
  const { works } = work.floorWeek;
  if (work !== works[works.length - 1]) return null;
  const { price, basis } = settleFloor(work.floorWeek, prices);
  if (price !== null) noteBasis(work.book.postAmount(totals, price), basis);
  return basis;
}

function postWorked(work, totals, context) {
  const { book, units } = work;
  walkPaidTime(work, totals, context);
  if (work.terms.minimums.length > 0) findTopUp(work);
  context.dates?.delete(work.day);
  if (work.floorWeek !== null) context.floorWeeks.delete(work.floorWeek.firstDay);
  if (totals === null) return;

  const perShift = work.perShift === NONE ? NONE : postPerShift(work, totals, context);
  if (work.topUp !== null) book.postTime(totals, work.topUp.price, work.topUp.seconds);
  for (let index = 0; index < units.length; index += 1)
    book.postUnits(totals, units[index].price, units[index].hundredths);
  const floor = work.floorWeek === null ? null : postFloor(work, totals, context);
  if (context.explain) totals.detail = detailOf(work, context, perShift, floor);
}

function postStandby({ book, standby, seconds }, totals) {
  book.postStandbyTime(totals, seconds);
  if (standby.flat !== null) book.postAmount(totals, standby.flat);
  for (const { span, price } of standby.hourly)
    if (price !== null) book.postTime(totals, price, span.seconds);
}

export function postWork(work, context) {
  const { book, shift } = work;
  const totals = book === null ? null : book.openShift(shift);
  if (work.standby === null && shift.kind !== "leave") return postWorked(work, totals, context);
  if (totals === null) return;

  if (work.standby === null) book.postTime(totals, work.terms.leavePrice, work.seconds);
  else postStandby(work, totals);
  if (context.explain) totals.detail = detailOf(work, context, NONE, null);
}
