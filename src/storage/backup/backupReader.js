import { strFromU8 } from "fflate";
import * as v from "valibot";

import { FORMAT, TABLE_NAMES, upgradeTables } from "../../records";
import { instant } from "../../records/fields";
import { findFault } from "./backupChecks";
import { BACKUP_LIMITS, MANIFEST, checksumOf } from "./backupFormat";
import { damaged, newer, tooLarge, unsound } from "./backupRefusals";
import { openZip } from "./backupZip";

const listed = { name: v.string(), crc: v.number() };
const pages = v.array(v.object({ ...listed, count: v.number() }));

const MANIFEST_SHAPE = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  savedAt: instant.shape,
  tables: v.object(v.entriesFromList(TABLE_NAMES, pages)),
  images: v.pipe(v.array(v.object(listed)), v.maxLength(BACKUP_LIMITS.entries)),
});

function parseJson(bytes, name) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw damaged(name);
  }
}

async function readManifest(zip) {
  const manifest = parseJson(await zip.read(MANIFEST), MANIFEST);
  if (manifest?.format > FORMAT) throw newer();
  if (!v.is(MANIFEST_SHAPE, manifest)) throw damaged(MANIFEST);
  const sizes = TABLE_NAMES.flatMap((table) => manifest.tables[table].map(({ name }) => zip.sizeOf(name)));
  if (sizes.reduce((sum, size) => sum + size, 0) > BACKUP_LIMITS.recordBytes) throw tooLarge();
  return manifest;
}

async function readChecked(zip, { name, crc }) {
  const bytes = await zip.read(name);
  if (checksumOf(bytes) !== crc) throw damaged(name);
  return bytes;
}

async function readTable(zip, listedPages) {
  const read = [];
  for (const page of listedPages) {
    const records = parseJson(await readChecked(zip, page), page.name);
    if (!Array.isArray(records) || records.length !== page.count) throw damaged(page.name);
    read.push(records);
  }
  return read.flat();
}

function upgradedAndChecked(stored, format, now) {
  let tables;
  try {
    tables = upgradeTables(stored, format, now);
  } catch {
    throw unsound(`format ${format}`);
  }
  const fault = findFault(tables);
  if (fault) throw unsound(fault);
  return tables;
}

/**
 * Checks a whole backup, or throws a BackupRefusal. `file` is `{ size, read(offset, length) }`. Resolves to
 * its `tables` in today's format, the `imageNames` that are whole, and `readImage(name)`.
 */
export async function openBackup(file, now) {
  const zip = await openZip(file);
  const manifest = await readManifest(zip);
  const stored = {};
  for (const table of TABLE_NAMES) stored[table] = await readTable(zip, manifest.tables[table]);
  const tables = upgradedAndChecked(stored, manifest.format, now);

  const unchecked = new Set(tables.paystubs.map(({ imageName }) => imageName));
  const imageNames = new Set();
  for (const image of manifest.images) {
    const isWhole = unchecked.delete(image.name) && (await readChecked(zip, image).catch(() => null));
    if (isWhole) imageNames.add(image.name);
  }
  return { savedAt: manifest.savedAt, tables, imageNames, readImage: zip.read };
}
