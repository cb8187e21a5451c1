import { openPdfChannel } from "./pdfChannel";
import { saveScan } from "./scanFiles";

/** Reads a PDF through the web view that StubReaderHost shows. `countPages` comes first. */
export function openPdf(uri) {
  const channel = openPdfChannel();
  return {
    countPages: () => channel.askAboutFile(uri, { type: "open" }),
    readPage: (pageNumber) => channel.ask({ type: "read", pageNumber }),
    renderPage: async (pageNumber) => saveScan(await channel.ask({ type: "render", pageNumber })),
    close: channel.close,
  };
}
