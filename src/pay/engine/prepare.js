// The first pass over a shift: all that can be known of it without looking at later ones.

import { coverWithDifferentials } from "./differentials";
import { measureLeave, measureWorked, openWork } from "./paidTime";
import { firstWorkDay } from "./spans";
import { measureStandby, priceStandby } from "./standby";
import { findUnits } from "./units";

function joinGroup(groups, key, work) {
  if (!groups.has(key)) groups.set(key, []);
  groups.get(key).push(work);
  return groups.get(key);
}

function placedWork(shift, context) {
  const work = openWork(shift, context);
  context.periodIndex.place(work);
  return work;
}

export function prepareLeave(shift, context) {
  const work = placedWork(shift, context);
  measureLeave(work, context);
  return work;
}

export function prepareStandbyEntry(shift, neighbours, context) {
  const work = placedWork(shift, context);
  measureStandby(work, neighbours, context);
  work.standby = priceStandby(work);
  context.overtimeRates.averages?.addStandby(work);
  return work;
}

export function prepareWorked(shift, context) {
  const { counts, stints, dates, floorWeeks } = context;
  const work = placedWork(shift, context);
  const { terms } = work;
  measureWorked(work, context);
  counts.foresee(work);
  if (dates !== null) work.sameDate = joinGroup(dates, work.day, work);
  if (work.spans.length > 0) {
    if (context.hasRuns) counts.joinRuns(work);
    if (stints !== null) work.stint = stints.enter(work);
    if (terms.differentials.length > 0) coverWithDifferentials(work, context.clock);
  }
  if (terms.units.length > 0) work.units = findUnits(work);
  if (terms.floor !== null) {
    const firstDay = counts.firstDayOfWeek(counts.weekOf(firstWorkDay(work, context)));
    work.floorWeek = { firstDay, works: joinGroup(floorWeeks, firstDay, work) };
  }
  context.overtimeRates.averages?.addWorked(work);
  return work;
}
