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

/** The next write stores only the start of its contents. It then fails, unless it is Android's `File.write` of bytes. */
export function fillDiskOnNextWrite() {
  const { write, open } = File.prototype;
  function fail(file, contents, isSilent) {
    spies.forEach((spy) => spy.mockRestore());
    write.call(file, contents.slice(0, 1));
    if (!isSilent) throw new Error("write failed: ENOSPC (No space left on device)");
  }
  const spies = [
    jest.spyOn(File.prototype, "write").mockImplementation(function (contents) {
      fail(this, contents, typeof contents !== "string");
    }),
    jest.spyOn(File.prototype, "open").mockImplementation(function (mode) {
      return Object.assign(open.call(this, mode), { writeBytes: (bytes) => fail(this, bytes, false) });
    }),
  ];
}
