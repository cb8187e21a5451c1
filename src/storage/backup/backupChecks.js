import { dequal } from "dequal";
import * as v from "valibot";

import { RECORDS, TABLE_NAMES } from "../../records";
import { dayOf } from "../../utils/calendar";

function recordFault(table, record, seen) {
  const { shape, fields, faultOf } = RECORDS[table];
  const { issues } = v.safeParse(shape, record, { abortEarly: true });
  if (issues) return v.getDotPath(issues[0]) ?? "not a record";
  if (seen[table].has(record.id)) return "id";
  for (const field in fields) {
    const { parent } = fields[field];
    if (!parent || record[field] === null) continue;
    const owner = seen[parent].get(record[field]);
    if (!owner || (owner.jobId && record.jobId && owner.jobId !== record.jobId)) return field;
  }
  return faultOf?.(record, seen.jobs.get(record.jobId));
}

function periodsOverlap(periods) {
  const lastEnds = new Map();
  return [...periods]
    .sort((a, b) => dayOf(a.start) - dayOf(b.start))
    .some(({ jobId, start, end }) => start <= lastEnds.get(jobId) || !lastEnds.set(jobId, end));
}

/** Where a backup's records are not what the screens can draw, such as "shifts: end"; null if nowhere. */
export function findFault(tables) {
  const seen = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
  for (const table of TABLE_NAMES) {
    for (const record of tables[table]) {
      const fault = recordFault(table, record, seen);
      if (fault) return `${table}: ${fault}`;
      seen[table].set(record.id, record);
    }
  }
  const running = tables.shifts.filter(({ end }) => end === null).map(({ id }) => id);
  const clocked = tables.clock.map(({ shiftId }) => shiftId);
  if (!dequal(running, clocked)) return "clock: shiftId";
  return periodsOverlap(tables.periods) ? "periods: start" : null;
}
