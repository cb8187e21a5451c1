import { Zip, ZipPassThrough, strToU8 } from "fflate";

import { APP_NAME } from "../../constants/disclaimer";
import { BACKUP_FORMAT, MANIFEST, MARKER } from "./backupFormat";
import { TABLES } from "../sql/tables";

const PAGE_ROWS = 500;
// fflate writes no ZIP64, and past these it would wrap around without a word.
const MOST_BYTES = 2 ** 32 - 1;
const MOST_ENTRIES = 2 ** 16 - 2;

const MARKER_TEXT = `This is a ${APP_NAME} backup. Restore the zip file, as it is, from the app's Settings.\n`;

function openZip(write, mtime) {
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
      if (size > MOST_BYTES || entries > MOST_ENTRIES)
        throw new Error("There is too much for one backup file. Delete some old paystubs and try again.");
      await write(chunk);
    }
  }
  return {
    async add(name, bytes) {
      const entry = Object.assign(new ZipPassThrough(name), { mtime });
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
 * transaction, so that nothing changes between pages. `readImage(name)` resolves to null if it is missing.
 */
export async function writeBackup({ records, readImage, savedAt }, write) {
  const zip = openZip(write, savedAt);
  await zip.add(MARKER, strToU8(MARKER_TEXT));

  const manifest = { format: BACKUP_FORMAT, savedAt, tables: {}, images: [] };
  const imageNames = new Set();
  for (const table of Object.keys(TABLES)) {
    const pages = (manifest.tables[table] = []);
    await forEachPage(records, table, async (rows) => {
      const entry = await zip.add(`records/${table}-${pages.length + 1}.json`, strToU8(JSON.stringify(rows)));
      pages.push({ ...entry, count: rows.length });
      for (const { imageName } of rows) if (imageName) imageNames.add(imageName);
    });
  }
  for (const name of imageNames) {
    const bytes = await readImage(name);
    if (bytes) manifest.images.push(await zip.add(name, bytes));
  }
  await zip.add(MANIFEST, strToU8(JSON.stringify(manifest)));
  await zip.end();
}
