import { strFromU8 } from "fflate";
import { unzipRaw } from "unzipit";
import * as v from "valibot";

import { APP_NAME } from "../../constants/disclaimer";
import { RecordChecker, instant } from "./backupChecks";
import { BACKUP_FORMAT, MANIFEST, MARKER, checksumOf } from "./backupFormat";
import { TABLES } from "../sql/tables";

const FIRST_NAME_OFFSET = 30;
const UNCOMPRESSED = 0;

/** A file that cannot be restored. Its message says why. */
export class BackupRefusal extends Error {}

const foreign = () => new BackupRefusal(`This file is not a backup made by ${APP_NAME}.`);

const cutShort = () => new BackupRefusal("This backup is cut short or damaged. Copy or download it again.");

const damaged = (name) => new BackupRefusal(`This backup is damaged (${name}). Try another copy of it.`);

const newer = () =>
  new BackupRefusal("This backup is from a newer version of the app. Update the app first.");

const unsound = (problem) => new BackupRefusal(`This backup holds a record that can't be used (${problem}).`);

const listed = { name: v.string(), crc: v.number() };
const pages = v.array(v.object({ ...listed, count: v.number() }));

const MANIFEST_SHAPE = v.object({
  format: v.literal(BACKUP_FORMAT),
  savedAt: instant,
  tables: v.object(Object.fromEntries(Object.keys(TABLES).map((table) => [table, pages]))),
  images: v.array(v.object(listed)),
});

/** Reads by the zip's directory. A streaming reader would stop at any bytes in an image that look like a header. */
async function listEntries(file) {
  const firstName = await file.read(FIRST_NAME_OFFSET, MARKER.length);
  if (strFromU8(firstName, true) !== MARKER) throw foreign();
  const reader = { getLength: async () => file.size, read: (offset, length) => file.read(offset, length) };
  const { entries } = await unzipRaw(reader).catch(() => Promise.reject(cutShort()));
  return new Map(entries.map((entry) => [entry.name, entry]));
}

async function readEntry(entries, name) {
  const entry = entries.get(name);
  if (entry?.compressionMethod !== UNCOMPRESSED) throw damaged(name);
  return new Uint8Array(await entry.arrayBuffer().catch(() => Promise.reject(damaged(name))));
}

function parseJson(bytes, name) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw damaged(name);
  }
}

async function readManifest(entries) {
  const manifest = parseJson(await readEntry(entries, MANIFEST), MANIFEST);
  if (manifest?.format > BACKUP_FORMAT) throw newer();
  if (!v.is(MANIFEST_SHAPE, manifest)) throw damaged(MANIFEST);
  const listedCount = [...Object.values(manifest.tables).flat(), ...manifest.images].length;
  if (entries.size !== listedCount + [MARKER, MANIFEST].length) throw damaged(MANIFEST);
  return manifest;
}

/**
 * Checks every record of a backup, or throws a BackupRefusal. `file` is `{ size, read(offset, length) }`.
 * `forEachPage(take)` hands over `(table, records)`, parents first, and `forEachImage(take)` hands over
 * `(name, bytes)`. Images are checked only then, to spare a second pass over most of the file.
 */
export async function openBackup(file) {
  const entries = await listEntries(file);
  const { savedAt, tables, images } = await readManifest(entries);

  async function readChecked({ name, crc }) {
    const bytes = await readEntry(entries, name);
    if (checksumOf(bytes) !== crc) throw damaged(name);
    return bytes;
  }
  async function forEachPage(take) {
    for (const table of Object.keys(TABLES)) {
      for (const page of tables[table]) {
        const records = parseJson(await readChecked(page), page.name);
        if (!Array.isArray(records) || records.length !== page.count) throw damaged(page.name);
        await take(table, records);
      }
    }
  }
  async function forEachImage(take) {
    for (const image of images) await take(image.name, await readChecked(image));
  }

  const checker = new RecordChecker();
  const refuseIf = (problem) => {
    if (problem) throw unsound(problem);
  };
  await forEachPage((table, records) => records.forEach((record) => refuseIf(checker.add(table, record))));
  refuseIf(checker.finish());

  const countOf = (table) => tables[table].reduce((sum, { count }) => sum + count, 0);
  return { savedAt, countOf, forEachPage, forEachImage };
}
