// Every change to pay is planned here. The preview, the question, the save and the undo all use the plan.
//
// `terms` are `{ jobs, rules, settings, now }`. The `world` adds what `needsOf` asks to have read,
// as `stored` rows and `ledgers`, and a `newId` function.

import {
  altersShifts,
  changesGross,
  changesStubs,
  effectKey,
  effectsOf,
  isEmptyRedraw,
  reopened,
  reversed,
} from "./effects";
import { JOB_CHANGES } from "./jobChanges";
import { RECORD_CHANGES } from "./recordChanges";
import { firstRefusal, staleRefusal, unsoundRefusal } from "./refusals";
import { RULE_CHANGES } from "./ruleChanges";
import { SETTINGS_CHANGES } from "./settingsChanges";
import { joinWrites, rowsAfter, rowsIn, settleWrites } from "./writes";

const KINDS = { records: RECORD_CHANGES, rules: RULE_CHANGES, job: JOB_CHANGES, settings: SETTINGS_CHANGES };

const UNREAD_TABLES = ["shifts", "bonuses", "periods", "paystubs", "clock"];

const NO_WRITES = { put: {}, remove: {} };

/**
 * What must be read to plan a change: rows by their `ids`, `everyRowOf` some jobs, and ledgers. These
 * lie around `dates` (and those of the rows read), or `reach` from a job's date (null for its first) on.
 */
export function needsOf(change, terms) {
  if (firstRefusal(change, terms)) return { reach: [] };
  const { rules = [], ...needs } = KINDS[change.kind].needs(change, terms);
  const idsIn = (name) =>
    [change.put, change.remove, change.seen].flatMap((tables) => rowsIn(tables, name).map(({ id }) => id));
  return {
    ...needs,
    ids: Object.fromEntries(UNREAD_TABLES.map((name) => [name, [...new Set(idsIn(name))]])),
    rules: reachOfRules(rules),
  };
}

/** Of new rules, only what decides how far around a period must be read, so that typing reads nothing anew. */
export const reachOfRules = (rules) => rules.map(({ type, cycleDays }) => ({ type, cycleDays }));

/**
 * For each dated term that the change touches: the `usual` first day (null for always), a `date` to offer
 * in place of always, and the `probe` that tells whether the answer matters, unless it `isAsked` anyway.
 */
export const firstDaysOf = (change, terms) =>
  firstRefusal({ jobId: change.jobId }, terms) ? {} : KINDS[change.kind].firstDays(change, terms);

/**
 * Whether a term's first day makes a difference to these ledgers. Closed periods count, or reopening
 * one would reprice it. A schedule has no probe, since it matters to any record.
 */
export function mattersTo({ probe, jobIds }, terms, ledgers) {
  const own = ledgers.filter(({ job }) => jobIds.includes(job.id));
  if (!probe)
    return own.some(({ shifts, bonuses, saved }) => shifts.length + bonuses.length + saved.length > 0);
  return own.map(reopened).some((ledger) => {
    const world = { ...terms, ledgers: [ledger], stored: {}, newId: () => "probe" };
    return altersShifts(ledger, joinWrites(KINDS[probe.kind].plan(probe, world)));
  });
}

function needsConsent(effect, { shown, agreed }) {
  if (effect.status === "open") return false;
  // An undo can name empty periods at the edge of the records that its change did not.
  if (agreed && (agreed.has(effectKey(effect)) || isEmptyRedraw(effect))) return false;
  if (effect.status === "closed") return effect.holds || changesGross(effect) || changesStubs(effect);
  return changesGross(effect) && !(shown && effect.holds && effect.before && effect.after);
}

/** The change that takes a plan back, for as long as what it wrote is left as it was. */
function undoOf({ writes, undoing, effects }, change, world) {
  const jobIds = new Set(Object.values(undoing.put).flatMap((rows) => rows.map(({ jobId }) => jobId)));
  const units = rowsAfter(world.jobs, writes, "jobs")
    .filter(({ id }) => jobIds.has(id))
    .map(({ id, currency, timezone }) => ({ id, currency, timezone }));
  return {
    kind: "records",
    isUndo: true,
    ...undoing,
    seen: {
      ...writes.put,
      jobs: [...units, ...rowsIn(writes.put, "jobs")],
      // Whether a stub is watched follows from its period's pay.
      paystubs: rowsIn(writes.put, "paystubs").map(({ isWatched, ...stub }) => stub),
    },
    reach: KINDS[change.kind].needs(change, world).reach,
    agreed: new Set(effects.map((effect) => effectKey(reversed(effect)))),
  };
}

const refused = (refusal) => ({
  refusal,
  writes: NO_WRITES,
  effects: [],
  questions: [],
  notes: [],
  ledgers: [],
});

/**
 * Turns a change into its `writes`, its `effects` on periods, the `ledgers` afterwards, the `questions`
 * that must be agreed to, `notes` for the form, and the change that would `undo` it; or into a `refusal`.
 */
export function planChange(change, world) {
  const early = firstRefusal(change, world) ?? staleRefusal(change, world);
  if (early) return refused(early);
  const parts = KINDS[change.kind].plan(change, world);
  const { writes, undoing } = settleWrites(joinWrites(parts), world);
  const refusal = parts.find((part) => part.refusal)?.refusal ?? unsoundRefusal(writes, world);
  if (refusal) return refused(refusal);

  const isBatch = change.kind === "records" && !change.reach;
  const { effects, ledgers } = effectsOf(world.ledgers, writes, { isBatch });
  const guarded = effects.filter((effect) => needsConsent(effect, change));
  return {
    refusal: null,
    writes,
    effects,
    ledgers,
    notes: parts.flatMap((part) => part.notes ?? []),
    questions: [
      ...parts.flatMap((part) => part.questions ?? []),
      ...(guarded.length > 0 ? [{ kind: "periods", effects: guarded }] : []),
    ],
    undo: undoOf({ writes, undoing, effects }, change, world),
  };
}
