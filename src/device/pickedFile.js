import { File, FileMode } from "expo-file-system";

import { deleteIfPresent } from "./wholeFile";

/** Random access to the document picker's cached copy of a file, which `close` removes. */
export function openPickedFile({ uri }) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const { size } = file;
  return {
    size,
    async read(offset, length) {
      // A damaged zip can point anywhere, and iOS crashes on a seek that it cannot make.
      if (!(offset >= 0 && offset < size && length > 0)) return new Uint8Array(0);
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    async close() {
      handle.close();
      deleteIfPresent(file);
    },
  };
}
