import { File, Paths } from "expo-file-system";
import { Image } from "react-native";

import { PDF_PAGE_FOLDER } from "../cacheFolders";
import { newId } from "../ids";
import { deleteIfPresent, writeWholeFile } from "../wholeFile";

export const measureFile = async (uri) => new File(uri).size;

/** Both phones read the size from the file's header. */
export const measurePicture = async (uri) => Image.getSize(uri);

async function writeScan(fill) {
  const file = new File(Paths.cache, PDF_PAGE_FOLDER, `${newId()}.jpg`);
  await writeWholeFile(file, () => fill(file));
  return file.uri;
}

export const saveScan = (dataUrl) =>
  writeScan((file) => file.write(dataUrl.slice(dataUrl.indexOf(",") + 1), { encoding: "base64" }));

export const copyScan = (uri) => writeScan((file) => new File(uri).copy(file));

/** Removes a temporary picture or picked file, if there is one. */
export async function discardScan(uri) {
  if (uri) deleteIfPresent(new File(uri));
}
