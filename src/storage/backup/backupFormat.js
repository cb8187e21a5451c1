// A backup is a zip of uncompressed entries: MARKER, then each table in pages of JSON, then the
// images, then MANIFEST, which lists them all with their counts and checksums.

import { ZipPassThrough } from "fflate";

/** Rises whenever a record's shape changes. The reader must go on accepting every earlier format. */
export const BACKUP_FORMAT = 1;

/** Comes first, so that even a file that is cut short can be told from a foreign one. */
export const MARKER = "hourtally-backup.txt";

export const MANIFEST = "manifest.json";

/** The CRC-32 of some bytes, which fflate offers only as part of an entry. */
export function checksumOf(bytes) {
  const entry = new ZipPassThrough("");
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
