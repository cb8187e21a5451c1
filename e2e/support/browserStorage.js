/** Leaves the app for a plain file of the same origin, so that its database is free to be read. */
const leaveApp = (page) => page.goto("/metadata.json");

/** Every file of the browser's private file system, as Latin-1 text. */
export async function readDatabaseFiles(page) {
  await leaveApp(page);
  return page.evaluate(async () => {
    async function read(handle) {
      if (handle.kind === "file")
        return new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
      return (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join("");
    }
    return read(await navigator.storage.getDirectory());
  });
}

/** Overwrites bytes of the SQLite file, counted from the start of its header. */
export async function patchDatabase(page, offset, bytes) {
  await leaveApp(page);
  const patch = async ([offset, bytes]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of folder.values()) {
      const text = new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
      const header = text.indexOf("SQLite format 3");
      if (header < 0) continue;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write({ type: "write", position: header + offset, data: Uint8Array.from(bytes) });
      await file.close();
    }
  };
  await page.evaluate(patch, [offset, bytes]);
}

function hangInCommit() {
  // expo-sqlite keeps a header of its own in front of each file.
  const FIRST_PAGE_AT = 4096;
  const { prototype } = globalThis.FileSystemSyncAccessHandle;
  const { write } = prototype;
  prototype.write = function (bytes, options) {
    const written = write.call(this, bytes, options);
    if (options.at === FIRST_PAGE_AT && String.fromCharCode(...bytes.subarray(0, 6)) === "SQLite") {
      console.log("hung");
      for (;;);
    }
    return written;
  };
}

/** Has the database's worker hang in its next commit, with the first page changed on disk and the rest not. */
export const hangInNextCommit = (page) => page.workers()[0].evaluate(hangInCommit);

/** The same, for the first commit after the next launch. */
export const hangInCommitAtLaunch = (page) =>
  page.route(
    /\/worker-\w+\.js$/,
    async (route) =>
      route.fulfill({
        contentType: "text/javascript",
        body: `(${hangInCommit})();${await (await route.fetch()).text()}`,
      }),
    { times: 1 },
  );
