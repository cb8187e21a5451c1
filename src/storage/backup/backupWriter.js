import { Zip, ZipPassThrough, strToU8 } from "fflate";

import { APP_NAME } from "../../constants/disclaimer";
import { FORMAT, TABLE_NAMES } from "../../records";
import { BACKUP_LIMITS, LIMITS_IN_WORDS, MANIFEST, MARKER } from "./backupFormat";

const PAGE_ROWS = 500;
// A zip can date its entries only from 1980 to 2099, and the phone's clock may say anything.
const ENTRY_DATE = Date.UTC(2000, 0, 2);

const MARKER_TEXT = `This is a ${APP_NAME} backup. Restore the zip file from the app's Settings.\n`;

function refuseIf(isTooMuch) {
  if (isTooMuch) throw new Error(`${LIMITS_IN_WORDS} Delete some old paystubs and try again.`);
}

function startZip(write) {
  const chunks = [];
  let size = 0;
  let entries = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function flush() {
    for (const chunk of chunks.splice(0)) {
      size += chunk.length;
      refuseIf(size > BACKUP_LIMITS.fileBytes || entries > BACKUP_LIMITS.entries);
      await write(chunk);
    }
  }
  return {
    async add(name, bytes) {
      refuseIf(bytes.length > BACKUP_LIMITS.entryBytes);
      const entry = Object.assign(new ZipPassThrough(name), { mtime: ENTRY_DATE });
      zip.add(entry);
      entry.push(bytes, true);
      entries += 1;
      await flush();
      return { name, crc: entry.crc >>> 0 };
    },
    end() {
      zip.end();
      return flush();
    },
  };
}

/** Hands a table to `take` in pages. Each page is found by its first id, so none costs more than the first. */
async function forEachPage(records, table, take) {
  let from = null;
  do {
    const rows = await records.list(table, {
      range: { field: "id", from },
      orderBy: "id",
      limit: PAGE_ROWS + 1,
    });
    from = rows[PAGE_ROWS]?.id ?? null;
    if (rows.length > 0) await take(rows.slice(0, PAGE_ROWS));
  } while (from !== null);
}

/**
 * Hands a backup to `write(bytes)` piece by piece. `records` has a repository's `list`, and should be a
 * transaction, so that nothing changes between pages. An image that `readImage(name)` rejects is left
 * out. Resolves to the paystubs whose images were.
 */
export async function writeBackup({ records, readImage, savedAt }, write) {
  const zip = startZip(write);
  await zip.add(MARKER, strToU8(MARKER_TEXT));

  const manifest = { format: FORMAT, savedAt, tables: {}, images: [] };
  const pictured = new Map();
  let recordBytes = 0;
  for (const table of TABLE_NAMES) {
    const pages = (manifest.tables[table] = []);
    await forEachPage(records, table, async (rows) => {
      const bytes = strToU8(JSON.stringify(rows));
      refuseIf((recordBytes += bytes.length) > BACKUP_LIMITS.recordBytes);
      const entry = await zip.add(`records/${table}-${pages.length + 1}.json`, bytes);
      pages.push({ ...entry, count: rows.length });
      for (const row of rows) if (row.imageName) pictured.set(row.imageName, row);
    });
  }
  const unpictured = [];
  for (const [name, stub] of pictured) {
    const bytes = await readImage(name).catch(() => null);
    if (bytes) manifest.images.push(await zip.add(name, bytes));
    else unpictured.push(stub);
  }
  await zip.add(MANIFEST, strToU8(JSON.stringify(manifest)));
  await zip.end();
  return unpictured;
}
