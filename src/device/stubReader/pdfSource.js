import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import { PDF_PAGE_FOLDER } from "../cacheFolders";
import { writeWholeFile } from "../wholeFile";
import { openPdfChannel } from "./pdfChannel";

// Requests reach the web view as injected script, so a large file goes in pieces.
const BASE64_PIECE = 1024 * 1024;

/** Reads a PDF through the web view that StubReaderHost shows. `countPages` comes first. */
export function openPdf(uri) {
  const channel = openPdfChannel();
  return {
    async countPages() {
      const base64 = await new File(uri).base64();
      for (let start = 0; start < base64.length; start += BASE64_PIECE) {
        await channel.ask({ type: "append", base64: base64.slice(start, start + BASE64_PIECE) });
      }
      return channel.ask({ type: "open" });
    },
    readWords: (pageNumber) => channel.ask({ type: "words", pageNumber }),
    async renderPage(pageNumber) {
      const dataUrl = await channel.ask({ type: "render", pageNumber });
      const file = new File(Paths.cache, PDF_PAGE_FOLDER, `${randomUUID()}.jpg`);
      const base64 = dataUrl.slice(dataUrl.indexOf(",") + 1);
      await writeWholeFile(file, () => file.write(base64, { encoding: "base64" }));
      return file.uri;
    },
    close: channel.close,
  };
}
