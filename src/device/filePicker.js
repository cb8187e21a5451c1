import { getDocumentAsync } from "expo-document-picker";

import { NOT_FETCHED, failAs } from "../utils/errors";
import { openPickedFile } from "./pickedFile";

export { ownCopy } from "./pickedFile";

/** Resolves to null when cancelled, or to `{ uri, name, size, mimeType }`. Pass that to `ownCopy` to read it. */
export async function pickDocument({ type = "*/*" } = {}) {
  // The picker's own copy would hold Android's UI thread, and be a second one on iOS. In the browser it
  // would read a whole file into base64 before its size could be refused.
  const { canceled, assets } = await getDocumentAsync({ type, copyToCacheDirectory: false, base64: false });
  return canceled ? null : assets[0];
}

/**
 * Resolves to null when cancelled, or to `{ name, size, read(offset, length), close() }`. `read` resolves
 * to fewer bytes than asked for at the end of the file. Any type may be chosen, because mail and cloud
 * apps label the same file in many ways.
 */
export async function pickFile() {
  const fail = failAs(NOT_FETCHED);
  const asset = await pickDocument().catch(fail);
  if (!asset) return null;
  const { size, read, close } = await openPickedFile(asset).catch(fail);
  return { name: asset.name, size, read: (offset, length) => read(offset, length).catch(fail), close };
}
