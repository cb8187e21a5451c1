// Finds out, and asks, before a change of terms alters periods that have ended. A `change` is a
// function from a job's ledger to that ledger with the new terms.

import { changedShifts, statementsOf } from "../../pay/statements";
import { addDays, later } from "../../utils/calendar";
import { formatMoneyChange } from "../../utils/money";
import { plural } from "../../utils/numbers";
import { todayFor } from "../appStore";
import { loadEdgeDate, loadLedger, loadPeriodAt } from "../queries/ledgers";
import { ask, confirm } from "../questions";

const RECENT_DAYS = 60;

async function endedChanges(job, change, { since, asIfReopened = false } = {}) {
  const today = todayFor(job);
  const first = await loadEdgeDate(job.id);
  const from = first && later(since ?? first, first);
  if (from === null || from >= today) return [];
  let ledger = { ...(await loadLedger(job.id, from, today)), job };
  if (asIfReopened) ledger = { ...ledger, saved: ledger.saved.map((saved) => ({ ...saved, terms: null })) };

  const before = statementsOf(ledger);
  // A new zone can move a shift to the day before the first period.
  const after = statementsOf(change({ ...ledger, from: addDays(before[0].start, -1) }));
  return changedShifts(before, after).filter(({ statement }) => statement.end < today);
}

/** Closed periods count too, or reopening one would reprice it. Recent ones usually settle the matter. */
export async function affectsEndedPeriods(job, change) {
  for (const since of [addDays(todayFor(job), -RECENT_DAYS), undefined]) {
    if ((await endedChanges(job, change, { since, asIfReopened: true })).length > 0) return true;
  }
  return false;
}

/** Resolves to the date on which a change starts, to "everywhere", or to null if the user cancels. */
export async function askFromWhen(job, what) {
  const { start } = await loadPeriodAt(job, todayFor(job));
  const reply = await ask({
    title: "From which date?",
    message: `${what} would alter periods that have ended. Shifts before the date you choose keep their pay.`,
    input: { kind: "date", label: "Starting on", initial: start },
    choices: [
      { key: "date", label: "Apply from this date" },
      { key: "everywhere", label: "Correct a mistake everywhere", variant: "outline" },
    ],
  });
  return reply && (reply.choice === "date" ? reply.value : "everywhere");
}

/** Says by how much a change reprices the jobs' ended periods, and asks. No date before `since` is looked at. */
export async function confirmRepricing(jobs, change, since) {
  const effects = [];
  for (const job of jobs) {
    const changes = await endedChanges(job, change, { since });
    if (changes.length === 0) continue;
    const periods = new Set(changes.map(({ statement }) => statement.start)).size;
    const total = changes.reduce(
      (sum, { before, after }) => sum + after.grossEstimate - before.grossEstimate,
      0,
    );
    effects.push(
      `${job.name}: ${plural(periods, "ended period")}, ${formatMoneyChange(total, job.currency)} in all.`,
    );
  }
  if (effects.length === 0) return true;
  const message = [...effects, "Closed periods keep the terms they were closed on."].join("\n\n");
  return confirm({ title: "Reprice ended periods?", message, action: "Reprice them" });
}
