import { inflateSync, strFromU8 } from "fflate";
import { unzipRaw } from "unzipit";

import { BACKUP_LIMITS, MARKER } from "./backupFormat";
import { cutShort, damaged, foreign, tooLarge } from "./backupRefusals";

const FIRST_NAME_OFFSET = 30;
const STORED = 0;
// A central directory of the most entries is far smaller, and so is any entry.
const LONGEST_READ = BACKUP_LIMITS.entryBytes;

async function bytesOf(entry) {
  // unzipit's own inflater never returns from some damaged data, so it is asked for the bytes as stored.
  entry._rawEntry.compressionMethod = STORED;
  const bytes = new Uint8Array(await entry.arrayBuffer());
  return entry.compressionMethod === STORED ? bytes : inflateSync(bytes, { out: new Uint8Array(entry.size) });
}

/**
 * The entries beside a backup's marker, wherever in the zip that is. It reads by the zip's directory:
 * a streaming reader would stop at any bytes in an image that look like a header.
 */
export async function openZip(file) {
  if (file.size > BACKUP_LIMITS.fileBytes) throw tooLarge();
  const head = strFromU8(await file.read(0, FIRST_NAME_OFFSET + MARKER.length), true);
  if (!head.startsWith("PK")) throw foreign();

  const reader = {
    getLength: async () => file.size,
    read: async (offset, length) => file.read(offset, Math.min(length, LONGEST_READ)),
  };
  const { entries } = await unzipRaw(reader).catch(() => {
    throw head.endsWith(MARKER) ? cutShort() : foreign();
  });
  const byName = new Map(entries.map((entry) => [entry.name.replaceAll("\\", "/"), entry]));
  const marker = [...byName.keys()].find((name) => `/${name}`.endsWith(`/${MARKER}`));
  if (marker === undefined) throw head.endsWith(MARKER) ? cutShort() : foreign();
  if (entries.reduce((sum, { size }) => sum + size, 0) > BACKUP_LIMITS.fileBytes) throw tooLarge();
  const entryOf = (name) => byName.get(marker.slice(0, -MARKER.length) + name);

  return {
    sizeOf: (name) => entryOf(name)?.size ?? 0,
    async read(name) {
      const entry = entryOf(name);
      if (!entry) throw damaged(name);
      if (entry.size > BACKUP_LIMITS.entryBytes) throw tooLarge();
      return bytesOf(entry).catch(() => Promise.reject(damaged(name)));
    },
  };
}
