import { Directory, File, Paths } from "expo-file-system";

import { DAY_MS } from "../utils/calendar";
import { CACHE_FOLDERS } from "./cacheFolders";
import { deleteIfPresent } from "./wholeFile";

const folders = () => CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name));

/** Removes every export, and every temporary copy of a paystub or a backup. */
export async function clearCachedFiles() {
  folders().forEach(deleteIfPresent);
}

/** Leaves the last day's files, because on Android the app that one was shared with may read it later. */
export async function sweepCachedFiles(now) {
  const entries = folders().flatMap((folder) => (folder.exists ? folder.list() : []));
  for (const entry of entries) {
    if (entry instanceof File && Math.abs(now - entry.lastModified) > DAY_MS) entry.delete();
  }
}
