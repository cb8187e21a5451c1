// A backup is a zip: MARKER, then each table in pages of JSON, then the images, then MANIFEST, which
// lists them all with their counts and checksums.

import { ZipPassThrough } from "fflate";

/** Comes first, so that even a file that is cut short can be told from a foreign one. */
export const MARKER = "hourtally-backup.txt";

export const MANIFEST = "manifest.json";

const MEGABYTE = 2 ** 20;

/** The writer keeps to what the reader takes. fflate writes no ZIP64, which bounds the entries. */
export const BACKUP_LIMITS = {
  fileBytes: 2048 * MEGABYTE,
  recordBytes: 200 * MEGABYTE,
  entryBytes: 50 * MEGABYTE,
  entries: 2 ** 16 - 2,
};

export const LIMITS_IN_WORDS =
  "A backup holds at most 2 GB, with 200 MB of records and 50 MB in one picture.";

/** The CRC-32 of some bytes, which fflate offers only as part of an entry. */
export function checksumOf(bytes) {
  const entry = new ZipPassThrough("");
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
