// Rules of one job: `{ kind: "rules", jobId, put, remove, from: { rules } }`. A change from a date
// replaces every version from that date on. `period` is the first day of the period it was made from,
// and `only` corrects, moves or takes back just the version that was opened.

import { withOptionsFrom } from "../history";
import { renameWrites } from "./renames";
import { editsOf, firstDayInPlace, needsFirstDay, usualFirstDay } from "./ruleEdits";
import { chosenDay, currentStart, earliestOf, jobIn, periodStartOn, wholePeriodNotes } from "./terms";
import { versionsAfter } from "./versionsAfter";

function firstDayOf(edit, change, job) {
  if (change.only && !edit.next) return edit.opened.from ?? null;
  const from = chosenDay(change, "rules", firstDayInPlace(edit));
  // A share of a period's pay is paid on the whole period or not at all.
  const isWholePeriods = (edit.next ?? edit.opened)?.type === "percentPay" && from !== firstDayInPlace(edit);
  return isWholePeriods ? periodStartOn(job, from) : from;
}

/** The first date whose pay the edit can change: null for any, and undefined for none. */
function reachOf(edit, change, job) {
  const { versions, opened, next } = edit;
  if (edit.renames.length > 0) return null;
  const [from, was] = [firstDayOf(edit, change, job), firstDayInPlace(edit)];
  const ends = opened && next && !edit.keepsEnd ? [versions.at(-1).to, next.to].filter(Boolean) : [];
  const isMove = next && from !== was && (change.only || !needsFirstDay(edit));
  return earliestOf([...ends, ...(needsFirstDay(edit) ? [from] : []), ...(isMove ? [from, was] : [])]);
}

function planEdit(edit, change, job, newId) {
  const { versions, opened } = edit;
  const from = firstDayOf(edit, change, job);
  const { after = [], refusal } = versionsAfter(edit, from, change.only, newId);
  const isReplaced = (version) =>
    version.from > (opened.from ?? "") && !after.some(({ id }) => id === version.id);
  return {
    put: { rules: after },
    remove: { rules: versions },
    notes: [
      ...wholePeriodNotes(change, "rules", from),
      ...(change.only ? [] : versions)
        .filter(isReplaced)
        .map((version) => ({ kind: "replaces", term: "rules", date: version.from })),
      ...edit.renames.map((rename) => ({ kind: "renames", term: "rules", ...rename })),
    ],
    refusal,
  };
}

/** One version's first day is never asked for, but can be moved. */
function moveOffer({ from, to }) {
  const date = from ?? to;
  return { usual: date, date, isMove: true, isAsked: false, jobIds: [] };
}

export const RULE_CHANGES = {
  firstDays(change, terms) {
    const job = jobIn(terms, change.jobId);
    const edits = editsOf(change, terms);
    if (change.only) {
      const [{ opened, next }] = edits;
      return opened && next ? { rules: moveOffer(opened) } : {};
    }
    const latest = change.period ? [change.period] : [];
    return {
      rules: {
        usual: earliestOf([...edits.map((edit) => usualFirstDay(edit, job, terms)), ...latest]),
        date: earliestOf([currentStart(terms, job), ...latest]),
        isNew: edits.every(({ opened }) => !opened),
        isMove: !edits.some(needsFirstDay),
        isAsked: false,
        // New names and a last day need no first day, though one can be given.
        jobIds: edits.some(needsFirstDay) ? [job.id] : [],
        probe: { ...change, weekStart: undefined, from: { rules: null } },
      },
    };
  },

  needs(change, terms) {
    const job = jobIn(terms, change.jobId);
    const days = editsOf(change, terms)
      .map((edit) => reachOf(edit, change, job))
      .filter((day) => day !== undefined);
    const from = change.weekStart === undefined ? earliestOf(days) : periodStartOn(job, earliestOf(days));
    return { reach: days.length > 0 ? [{ jobId: job.id, from }] : [], rules: change.put };
  },

  plan(change, world) {
    const job = jobIn(world, change.jobId);
    const edits = editsOf(change, world);
    const parts = edits.map((edit) => planEdit(edit, change, job, world.newId));
    const renames = edits.flatMap((edit) => edit.renames);
    if (renames.length > 0) parts.push(...world.ledgers.map((ledger) => renameWrites(renames, ledger)));
    if (change.weekStart !== undefined) {
      const from = periodStartOn(job, earliestOf(edits.map((edit) => firstDayOf(edit, change, job))));
      parts.push({ put: { jobs: [withOptionsFrom(job, { weekStart: change.weekStart }, from)] } });
    }
    return parts;
  },
};
