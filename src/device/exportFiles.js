import { Directory, File, FileMode, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";

import { deleteIfPresent, writeWholeFile } from "./wholeFile";

const EXPORT_FOLDER = "Exports";
export const PDF_PAGE_FOLDER = "PdfPages";
// Where the app and Expo's modules leave copies. The rest of the cache holds fonts and the system's own files.
const CACHE_FOLDERS = [
  EXPORT_FOLDER,
  PDF_PAGE_FOLDER,
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];
// A file name may carry a job's name, and a path or a file URI cannot hold these.
const UNSAFE_IN_NAME = /[\\/:*?"<>|%#^`[\]{}]/g;
// In points, for iOS. Android takes its margins from the report's @page rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

// The file outlives the share sheet, because on Android the receiving app may read it later.
async function writeAndShare({ fileName, mimeType }, write) {
  const safeName = fileName.replace(UNSAFE_IN_NAME, "-");
  const file = new File(Paths.cache, EXPORT_FOLDER, safeName);
  await writeWholeFile(file, write);
  if (!(await isAvailableAsync())) {
    throw new Error(`Sharing isn't available on this device. ${safeName} was kept in the app's storage.`);
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: safeName });
}

export const shareCsv = ({ fileName, text }) =>
  writeAndShare({ fileName, mimeType: "text/csv" }, (file) => file.write(text));

export const sharePdf = ({ fileName, html }) =>
  writeAndShare({ fileName, mimeType: "application/pdf" }, async (file) => {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    await new File(uri).move(file);
  });

/** Shares all that `produce` hands to `write`. Each chunk goes straight to disk. */
export const shareStream = ({ fileName, mimeType }, produce) =>
  writeAndShare({ fileName, mimeType }, async (file) => {
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await produce(async (bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
  });

/** Removes every export, and every temporary copy of a paystub or a backup. */
export async function clearCachedFiles() {
  for (const name of CACHE_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
}
