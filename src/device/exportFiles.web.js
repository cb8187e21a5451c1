import { REPORT_FRAME_ID, clearCachedFiles } from "./cachedFiles.web";

// A browser may start reading a download well after the click.
const DOWNLOAD_GRACE_MS = 60_000;

function download(fileName, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

// The frame stays until the next report, since some browsers return from print() before they print.
function loadReportFrame(html) {
  clearCachedFiles();
  const frame = Object.assign(document.createElement("iframe"), {
    id: REPORT_FRAME_ID,
    srcdoc: html,
    sandbox: "allow-same-origin allow-modals",
    style: "position: fixed; width: 0; height: 0; border: 0; visibility: hidden",
  });
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** Opens the print dialog, whose "Save as PDF" names the file after the page's title. */
async function print(fileName, html) {
  const frame = await loadReportFrame(html);
  const pageTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, "");
  frame.contentWindow.print();
  document.title = pageTitle;
}

export const canSaveToFolder = false;

export async function prepareFile({ fileName, mimeType, text, html, produce }) {
  // As blobs, the chunks leave the JavaScript heap, and the browser may keep them on disk.
  const parts = text === undefined ? [] : [text];
  await produce?.(async (bytes) => void parts.push(new Blob([bytes])));
  return {
    share: async () =>
      html ? print(fileName, html) : download(fileName, new Blob(parts, { type: mimeType })),
    discard() {},
  };
}
