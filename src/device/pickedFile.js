import { File, FileMode, Paths } from "expo-file-system";

import { PICKED_FOLDER } from "./cacheFolders";
import { newId } from "./ids";
import { deleteIfPresent, writeBytes, writeWholeFile } from "./wholeFile";

// Android points at the user's own file. iOS hands over a copy, in a folder that nothing would clear.
const isOriginal = (uri) => uri.startsWith("content:");

async function copyOriginal(picked, copy) {
  await picked.copy(copy);
  // A cloud app may stream its file through a pipe. That has no size, so `copy` succeeds with nothing.
  if (copy.size === 0)
    await writeWholeFile(copy, () => writeBytes(copy, (write) => picked.bytes().then(write)));
}

/** Resolves to the URI of a picked file's one copy, in the cache, which is the caller's to delete. */
export async function ownCopy({ uri, name }) {
  const copy = new File(Paths.cache, PICKED_FOLDER, `${newId()}${name.match(/\.\w+$/)?.[0] ?? ""}`);
  const picked = new File(uri);
  await writeWholeFile(copy, () => (isOriginal(uri) ? copyOriginal(picked, copy) : picked.move(copy)));
  return copy.uri;
}

/** Random access to a picked file. An original is copied only once it is read, so a size can be refused first. */
export async function openPickedFile(asset) {
  let file = null;
  let handle = null;
  const fetchCopy = async () => (file ??= new File(await ownCopy(asset)));
  // A cloud app may not know the size.
  const size = (isOriginal(asset.uri) && asset.size) || (await fetchCopy()).size;
  return {
    size,
    async read(offset, length) {
      // A damaged zip can point anywhere, and iOS crashes on a seek that it cannot make.
      if (!(offset >= 0 && offset < size && length > 0)) return new Uint8Array(0);
      handle ??= (await fetchCopy()).open(FileMode.ReadOnly);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    async close() {
      handle?.close();
      if (file) deleteIfPresent(file);
    },
  };
}
