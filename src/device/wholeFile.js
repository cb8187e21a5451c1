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
