// As SQLite, Android, iOS and the browser each say it. SQLite reports a browser's quota as an I/O error.
const STORAGE_FULL =
  /disk is full|disk I\/O error|SQLITE_FULL|no space|enough space|out of space|ENOSPC|quota/i;

export const isStorageFull = (error) => STORAGE_FULL.test(`${error.name} ${error.message}`);

export const isForProgrammers = ({ code, name }) =>
  String(code).startsWith("ERR_") || ["TypeError", "RangeError", "SyntaxError"].includes(name);

/** What to tell the user. The app's own errors are worded for them, and a native module's are not. */
export function messageOf(error) {
  if (isStorageFull(error)) return "Storage is full, so nothing was saved. Free some space and try again.";
  return isForProgrammers(error) ? "That didn't work. Try again, or restart the app." : error.message;
}

/** A handler that throws a library's error again in words for the user. A full disk has its own words. */
export const failAs = (message) => (cause) => {
  throw isStorageFull(cause) ? cause : new Error(message, { cause });
};

export const NOT_FETCHED =
  "This file couldn't be fetched. If it is in the cloud, download it first and try again.";
