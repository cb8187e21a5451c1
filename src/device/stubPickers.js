// Each picker resolves to null when cancelled, or to `{ uri, kind, size, mimeType }`: the app's own
// temporary copy of the file, which the caller removes. It rejects with a StubRefusal.

import { launchImageLibraryAsync } from "expo-image-picker";

import { ownCopy, pickDocument } from "./filePicker";
import { MAX_BYTES, StubRefusal, refuseAs } from "./stubReader/refusals";

/** The system's photo picker needs no permission on either phone. */
export async function pickStubPhoto() {
  const options = { mediaTypes: ["images"], quality: 1 };
  const { canceled, assets } = await launchImageLibraryAsync(options).catch(refuseAs("notFetched"));
  if (canceled) return null;
  const [{ uri, type, fileSize, mimeType }] = assets;
  // Where Android cannot tell a file's type it makes no copy, and the address is the user's original.
  if (type !== "image") throw new StubRefusal("notAnImage");
  return { uri, kind: "image", size: fileSize, mimeType };
}

export async function pickStubFile() {
  const asset = await pickDocument({ type: ["application/pdf", "image/*"] }).catch(refuseAs("notFetched"));
  if (!asset) return null;
  const { name, mimeType, size } = asset;
  if (size > MAX_BYTES && asset.uri.startsWith("content:")) throw new StubRefusal("tooLarge");
  const uri = await ownCopy(asset).catch(refuseAs("notFetched"));
  return {
    uri,
    kind: mimeType === "application/pdf" || /\.pdf$/i.test(name) ? "pdf" : "image",
    size,
    mimeType,
  };
}
