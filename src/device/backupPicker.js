import { getDocumentAsync } from "expo-document-picker";

import { openPickedFile } from "./pickedFile";

/**
 * Resolves to null when cancelled, or to `{ name, size, read(offset, length), close() }`.
 * `read` resolves to fewer bytes than asked for at the end of the file.
 */
export async function pickBackupFile() {
  // Any type may be chosen: mail and cloud apps label a zip in many ways, and restoring checks the contents.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return canceled ? null : { name: assets[0].name, ...openPickedFile(assets[0]) };
}
