import { FileMode } from "expo-file-system";

export function deleteIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

/** Has `write` produce `file` anew, and leaves no part of it behind if that fails. */
export async function writeWholeFile(file, write) {
  file.parentDirectory.create({ idempotent: true });
  deleteIfPresent(file);
  try {
    await write(file);
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

/**
 * Fills a new file with all that `produce` hands to its `write(bytes)`. On a full disk this throws, where
 * Android's `File.write` would keep what fits of some bytes and say nothing.
 */
export async function writeBytes(file, produce) {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await produce(async (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}
