// Under Jest, expo-file-system runs on the in-memory disk that its makers ship. These helpers drive that disk.
import { Directory, File, Paths } from "expo-file-system";

export function resetFiles() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Puts a file in the cache, as a picker or the camera would, and returns its URI. */
export function putCachedFile(path, contents) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(contents);
  return file.uri;
}

/** The path of every file below a folder, relative to it and sorted. */
export function filesUnder(folder) {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? filesUnder(entry).map((path) => `${entry.name}/${path}`) : entry.name,
    )
    .sort();
}

/** The next `File.write` stores the start of its contents and then fails, as on a full disk. */
export function fillDiskOnNextWrite() {
  const spy = jest.spyOn(File.prototype, "write").mockImplementation(function (contents) {
    spy.mockRestore();
    this.write(contents.slice(0, 1));
    throw new Error("No space left on device");
  });
}
