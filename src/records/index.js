import { BONUS } from "./bonus";
import { CLOCK } from "./clock";
import { JOB } from "./job";
import { PAYSTUB } from "./paystub";
import { PERIOD } from "./period";
import { RULE } from "./rule";
import { SETTINGS } from "./settings";
import { SHIFT } from "./shift";

/** Of the database and the backup file alike. It rises whenever a released record's shape changes. */
export const FORMAT = 2;

/** Each kind of record by the name of its table, parents first. */
export const RECORDS = {
  settings: SETTINGS,
  jobs: JOB,
  rules: RULE,
  shifts: SHIFT,
  clock: CLOCK,
  bonuses: BONUS,
  periods: PERIOD,
  paystubs: PAYSTUB,
};

export const TABLE_NAMES = Object.keys(RECORDS);

const mapTables = (take) => Object.fromEntries(TABLE_NAMES.map((name) => [name, take(RECORDS[name], name)]));

/** Brings `{ table: records }` from an earlier format to today's. `now` is the moment of the upgrade. */
export function upgradeTables(tables, format, now) {
  const recordsOf = (name) => tables[name] ?? [];
  if (format === FORMAT) return mapTables(({ asStored }, name) => recordsOf(name).map(asStored));
  const upgraded = mapTables(
    ({ upgrades }, name) => upgrades[format + 1]?.(recordsOf(name), { now, tables }) ?? recordsOf(name),
  );
  return upgradeTables(upgraded, format + 1, now);
}
