// Why a change cannot be made, as facts: `{ kind, … }`.

import { dequal } from "dequal";

import { dateRule, errorsOf } from "../../records/validation";
import { hasOverlap, versionsByRule } from "./ruleVersions";
import { jobIn } from "./terms";
import { knownRows, rowsAfter, rowsIn } from "./writes";

const MOST = { versions: 1000, raises: 500, changes: 200 };

// Storage drops undefined fields, at any depth.
const isAsStored = (value, stored) =>
  value === undefined ||
  dequal(value ?? null, stored ?? null) ||
  dequal(JSON.parse(JSON.stringify(value)), stored);

/** A form saves only over the rows as it `seen` them, which need hold only the fields that it relies on. */
export function staleRefusal({ seen = {} }, world) {
  for (const [table, rows] of Object.entries(seen)) {
    const known = knownRows(world, table);
    for (const row of rows) {
      const stored = known.get(row.id);
      if (!stored) return { kind: "gone", table };
      if (Object.keys(row).some((field) => !isAsStored(row[field], stored[field])))
        return { kind: "stale", table };
    }
  }
  return null;
}

/** What is wrong with a change before anything is read. */
export function firstRefusal(change, terms) {
  if (change.jobId && !jobIn(terms, change.jobId)) return { kind: "gone", table: "jobs" };
  const isUnsound = (date) => date != null && errorsOf({ date: dateRule }, { date }).date;
  const term = Object.keys(change.from ?? {}).find((name) => isUnsound(change.from[name]));
  return term ? { kind: "firstDay", term } : null;
}

function limitRefusal(writes, world) {
  const countsOf = (job, rules) => ({
    versions: rules.filter(({ jobId }) => jobId === job.id).length,
    raises: job.rateChanges.length,
    changes: job.pastSchedules.length + job.pastOptions.length,
  });
  const [jobs, rules] = ["jobs", "rules"].map((name) => rowsAfter(world[name], writes, name));
  for (const job of world.jobs) {
    const [before, after] = [countsOf(job, world.rules), countsOf(jobIn({ jobs }, job.id) ?? job, rules)];
    const what = Object.keys(MOST).find((name) => after[name] > Math.max(MOST[name], before[name]));
    if (what) return { kind: "tooMany", what, most: MOST[what] };
  }
  return null;
}

/** A late undo can meet a job that is gone, or a rule that has been given other versions since. */
export function unsoundRefusal(writes, world) {
  const jobIds = new Set(rowsAfter(world.jobs, writes, "jobs").map(({ id }) => id));
  const isOrphan = ({ jobId }) => jobId !== undefined && !jobIds.has(jobId);
  if (Object.values(writes.put).some((rows) => rows.some(isOrphan))) return { kind: "gone", table: "jobs" };

  const ruleIds = new Set(rowsIn(writes.put, "rules").map(({ ruleId }) => ruleId));
  const touched = rowsAfter(world.rules, writes, "rules").filter(({ ruleId }) => ruleIds.has(ruleId));
  return versionsByRule(touched).some(hasOverlap)
    ? { kind: "stale", table: "rules" }
    : limitRefusal(writes, world);
}
