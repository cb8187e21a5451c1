// What an edit (see ruleEdits.js) makes of a rule's versions.

import { addDays } from "../../utils/calendar";
import { needsFirstDay } from "./ruleEdits";
import { differingFields, leadsTo } from "./ruleVersions";

/** What is left of the versions before a date; nothing if that is null. */
function versionsBefore(versions, date) {
  if (date === null) return [];
  return versions
    .filter(({ from }) => !from || from < date)
    .map((version) => (version.to && version.to < date ? version : { ...version, to: addDays(date, -1) }));
}

/** The versions with `next` at their end, as one with the last if it only carries that on. */
function withVersion(versions, next) {
  const last = versions.at(-1);
  const carriesOn = last && leadsTo(last, next) && differingFields(last, next).length === 0;
  return carriesOn ? [...versions.slice(0, -1), { ...last, to: next.to }] : [...versions, next];
}

const endsTooSoon = (from, to) =>
  from && to && to < from ? { refusal: { kind: "endsTooSoon", from, to } } : null;

/** A new name goes to every version that had the old one, and a new last day ends or extends the rule. */
function relabelled({ versions, opened, next, changed, keepsEnd }) {
  const isRenamed = ({ name }) => changed.includes("name") && (name ?? "") === (opened.name ?? "");
  const named = versions.map((version) =>
    isRenamed(version) ? { ...version, name: next.name ?? null } : version,
  );
  if (keepsEnd) return named;
  const endless = [...named.slice(0, -1), { ...named.at(-1), to: null }];
  return next.to ? versionsBefore(endless, addDays(next.to, 1)) : endless;
}

/** A version given only another first day moves. The one that it took over from gives way, or fills the gap. */
function moved(versions, { id }, from) {
  const index = versions.findIndex((version) => version.id === id);
  if (index < 0) return { after: versions };
  const own = versions[index];
  const leading = versions
    .slice(0, index)
    .map((version) => (leadsTo(version, own) ? { ...version, to: null } : version));
  const after = [
    ...withVersion(versionsBefore(leading, from), { ...own, from }),
    ...versions.slice(index + 1),
  ];
  return endsTooSoon(from, own.to) ?? { after };
}

/** A version's days go back to the one that it took over from, as a removed raise's do. */
function takenBack(versions, opened) {
  const index = versions.indexOf(opened);
  const [next, ...rest] = versions.slice(index + 1);
  const leading = versions
    .slice(0, index)
    .map((version) => (leadsTo(version, opened) ? { ...version, to: opened.to } : version));
  return next ? [...withVersion(leading, next), ...rest] : leading;
}

function corrected({ versions, opened, next }) {
  const own = { ...next, id: opened.id, from: opened.from, to: opened.to };
  return versions.map((version) => (version === opened ? own : version));
}

/** `{ after }`, the versions once the edit holds from `from` (null for always), or `{ refusal }`. */
export function versionsAfter(edit, from, only, newId) {
  const { versions, opened, next } = edit;
  if (only && !next) return { after: takenBack(versions, opened) };
  if (only || !needsFirstDay(edit)) {
    const after = only ? corrected(edit) : relabelled(edit);
    if (from !== (opened.from ?? null)) return moved(after, opened, from);
    return endsTooSoon(versions[0].from, next.to) ?? { after };
  }
  const earlierOnes = versionsBefore(versions, from);
  if (!next) return { after: earlierOnes };
  const id = earlierOnes.some((version) => version.id === next.id) ? newId() : next.id;
  return endsTooSoon(from, next.to) ?? { after: withVersion(earlierOnes, { ...next, id, from }) };
}
