// As SQLite, the file system and the browser each say it. SQLite reports a browser's quota as an I/O error.
const STORAGE_FULL = /disk is full|disk I\/O error|SQLITE_FULL|no space|not enough space|ENOSPC|quota/i;

export const isStorageFull = (error) => STORAGE_FULL.test(`${error.name} ${error.message}`);
