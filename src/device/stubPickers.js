// Each picker resolves to null when cancelled, or to `{ uri, kind, size }`: the app's own temporary
// copy of the file, which the caller removes.

import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

/** The system's photo picker needs no permission on either phone. */
export async function pickStubPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
  return canceled ? null : { uri: assets[0].uri, kind: "image", size: assets[0].fileSize };
}

export async function pickStubFile() {
  const { canceled, assets } = await getDocumentAsync({
    type: ["application/pdf", "image/*"],
    copyToCacheDirectory: true,
    // The browser would otherwise read the whole file, however large.
    base64: false,
  });
  if (canceled || assets.length === 0) return null;
  const [{ uri, name, mimeType, size }] = assets;
  return { uri, kind: mimeType === "application/pdf" || /\.pdf$/i.test(name) ? "pdf" : "image", size };
}
