// What an edit (see ruleEdits.js) makes of a rule's versions.

import { addDays } from "../../utils/calendar";
import { needsFirstDay } from "./ruleEdits";
import { differingFields } from "./ruleVersions";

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
  const carriesOn = last && addDays(last.to, 1) === next.from && differingFields(last, next).length === 0;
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
    .map((version) => (addDays(version.to, 1) === own.from ? { ...version, to: null } : version));
  const after = [
    ...withVersion(versionsBefore(leading, from), { ...own, from }),
    ...versions.slice(index + 1),
  ];
  return endsTooSoon(from, own.to) ?? { after };
}

/** `{ after }`, the versions once the edit holds from `from` (null for always), or `{ refusal }`. */
export function versionsAfter(edit, from, only, newId) {
  const { versions, opened, next } = edit;
  if (only) {
    const corrected = next ? { ...next, id: opened.id, from: opened.from, to: opened.to } : [];
    return { after: versions.flatMap((version) => (version === opened ? corrected : version)) };
  }
  if (!needsFirstDay(edit)) {
    const after = relabelled(edit);
    if (from !== (opened.from ?? null)) return moved(after, opened, from);
    return endsTooSoon(versions[0].from, next.to) ?? { after };
  }
  const earlierOnes = versionsBefore(versions, from);
  if (!next) return { after: earlierOnes };
  const id = earlierOnes.some((version) => version.id === next.id) ? newId() : next.id;
  return endsTooSoon(from, next.to) ?? { after: withVersion(earlierOnes, { ...next, id, from }) };
}
