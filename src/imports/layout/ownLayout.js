import { FIELD_CELLS, GROSS_HEADING, HEADINGS } from "../../words/shiftCells";

const ROLE_BY_HEADING = new Map([
  ...Object.entries(HEADINGS).map(([role, heading]) => [heading, role]),
  ...Object.entries(FIELD_CELLS).map(([field, { heading }]) => [heading, field]),
]);

/** The roles of the columns of this app's own CSV, of either version; null for any other file. */
export function ownRoles(columns) {
  const headings = columns.map(({ heading }) => heading);
  const isOwn = headings.includes(HEADINGS.start) && headings.includes(GROSS_HEADING);
  return isOwn ? headings.map((heading) => ROLE_BY_HEADING.get(heading) ?? null) : null;
}

/** The job, zone and currency that the first version's CSV states above its table, by role. */
export function ownTitles(titles) {
  const stated = titles.map(({ cells }) => [ROLE_BY_HEADING.get(cells[0]), cells[1]]);
  return Object.fromEntries(stated.filter(([role]) => ["job", "zone", "currency"].includes(role)));
}
