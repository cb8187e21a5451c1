export const ownCopy = async ({ uri }) => uri;

export async function openPickedFile({ uri, file }) {
  return {
    size: file.size,
    async read(offset, length) {
      // slice() would count a negative offset from the end.
      if (!(offset >= 0 && length > 0)) return new Uint8Array(0);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },
    async close() {
      URL.revokeObjectURL(uri);
    },
  };
}
