import { getDocumentAsync } from "expo-document-picker";

import { openPickedFile } from "./pickedFile";

export { ownCopy } from "./pickedFile";

/** Resolves to null when cancelled, or to `{ uri, name, size, mimeType }`. Pass that to `ownCopy` to read it. */
export async function pickDocument({ type = "*/*" } = {}) {
  // The picker's own copy would hold Android's UI thread, and be a second one on iOS.
  const { canceled, assets } = await getDocumentAsync({ type, copyToCacheDirectory: false });
  return canceled ? null : assets[0];
}

/**
 * Resolves to null when cancelled, or to `{ name, size, read(offset, length), close() }`. `read` resolves
 * to fewer bytes than asked for at the end of the file. Any type may be chosen, because mail and cloud
 * apps label the same file in many ways.
 */
export async function pickFile() {
  const asset = await pickDocument();
  return asset && { name: asset.name, ...(await openPickedFile(asset)) };
}
