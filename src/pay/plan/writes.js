// "Writes" are `{ put, remove }`, each holding lists of whole rows by the name of their table.

import { dequal } from "dequal";

export const rowsIn = (tables, name) => tables?.[name] ?? [];

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

const isEmpty = (tables) => Object.values(tables).every((rows) => rows.length === 0);

export const writesNothing = ({ put, remove }) => isEmpty(put) && isEmpty(remove);

/** `rows` of the table `name` after the writes. New rows join them if they pass `belongs`. */
export function rowsAfter(rows, { put, remove }, name, belongs = () => true) {
  const written = [...rowsIn(put, name), ...rowsIn(remove, name)];
  if (written.length === 0) return rows;
  const ids = new Set(written.map(({ id }) => id));
  return [...rows.filter(({ id }) => !ids.has(id)), ...rowsIn(put, name).filter(belongs)];
}

export const rulesAfter = (rules, writes, jobId) =>
  [...rowsAfter(rules, writes, "rules", (rule) => rule.jobId === jobId)].sort((a, b) => a.order - b.order);

/** The ledger as it will be read once the writes are made. */
export function ledgerAfter(ledger, writes) {
  const { job, settings, clock } = ledger;
  const ofJob = (rows, name) => rowsAfter(rows, writes, name, ({ jobId }) => jobId === job.id);
  return {
    ...ledger,
    job: rowsIn(writes.put, "jobs").find(({ id }) => id === job.id) ?? job,
    settings: rowsIn(writes.put, "settings")[0] ?? settings,
    clock: rowsAfter(clock ? [clock] : [], writes, "clock")[0] ?? null,
    rules: rulesAfter(ledger.rules, writes, job.id),
    saved: ofJob(ledger.saved, "periods"),
    shifts: ofJob(ledger.shifts, "shifts"),
    bonuses: ofJob(ledger.bonuses, "bonuses"),
    stubs: ofJob(ledger.stubs, "paystubs"),
  };
}

const LEDGER_TABLES = { periods: "saved", shifts: "shifts", bonuses: "bonuses", paystubs: "stubs" };

/** Every row of a table that the world holds, by id. */
export function knownRows(world, name) {
  if (name === "settings") return byId([world.settings]);
  if (name === "jobs" || name === "rules") return byId(world[name]);
  const inLedgers = world.ledgers.flatMap((ledger) => ledger[LEDGER_TABLES[name]] ?? []);
  return byId([...inLedgers, ...rowsIn(world.stored, name)]);
}

/** Several parts of one change as one set of writes. Where two write the same row, the later one holds. */
export function joinWrites(parts) {
  const join = (side) => {
    const names = new Set(parts.flatMap((part) => Object.keys(part[side] ?? {})));
    const rowsOf = (name) => [...byId(parts.flatMap((part) => rowsIn(part[side], name))).values()];
    return Object.fromEntries([...names].map((name) => [name, rowsOf(name)]));
  };
  return { put: join("put"), remove: join("remove") };
}

/** Of the wanted writes, those that change something, and the writes that would take them back. */
export function settleWrites(wanted, world) {
  const writes = { put: {}, remove: {} };
  const undoing = { put: {}, remove: {} };
  for (const name of new Set([...Object.keys(wanted.put), ...Object.keys(wanted.remove)])) {
    const known = knownRows(world, name);
    const storedOf = (rows) => rows.flatMap(({ id }) => known.get(id) ?? []);
    const putIds = new Set(rowsIn(wanted.put, name).map(({ id }) => id));
    const put = rowsIn(wanted.put, name).filter((row) => !dequal(row, known.get(row.id)));
    const remove = storedOf(rowsIn(wanted.remove, name).filter(({ id }) => !putIds.has(id)));
    writes.put[name] = put;
    writes.remove[name] = remove;
    undoing.put[name] = [...storedOf(put), ...remove];
    undoing.remove[name] = put.filter(({ id }) => !known.has(id));
  }
  return { writes, undoing };
}
