import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { failAs } from "../utils/errors";
import { EXPORT_FOLDER } from "./cacheFolders";
import { deleteIfPresent, writeBytes, writeWholeFile } from "./wholeFile";

// A file name may carry a job's name, and a path or a file URI cannot hold these.
const UNSAFE_IN_NAME = /[\\/:*?"<>|%#^`[\]{}]/g;
// In points, for iOS. Android takes its margins from the report's @page rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** The share sheet on iOS has "Save to Files" of its own. */
export const canSaveToFolder = Platform.OS === "android";

const NO_PDF = "The PDF could not be made. Try fewer dates, or a CSV.";
const NOT_SHARED = "The file couldn't be shared. Try again.";
const NOT_SAVED = "The file couldn't be saved in that folder. Choose another, or share it.";

async function fill(file, { text, html, produce }) {
  if (produce) return writeBytes(file, produce);
  if (text !== undefined) return file.write(text);
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS }).catch(failAs(NO_PDF));
  return new File(uri).move(file);
}

/** Never replaces a file: a name that is taken gets a number. */
async function copyInto(folder, file, name, count = 1) {
  try {
    await file.copy(folder);
  } catch (error) {
    if (error.code !== "ERR_DESTINATION_ALREADY_EXISTS") throw error;
    const numbered = new File(file.parentDirectory, name.replace(/\.\w+$/, ` (${count + 1})$&`));
    await file.move(numbered, { overwrite: true });
    await copyInto(folder, file, name, count + 1);
  }
}

/**
 * Writes a file to the cache, from `text`, from `html` printed as a PDF, or from all that `produce` hands
 * to its `write(bytes)`. Resolves to `{ share, saveToFolder, discard }`.
 */
export async function prepareFile({ fileName, mimeType, ...contents }) {
  const name = fileName.replace(UNSAFE_IN_NAME, "-");
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  await writeWholeFile(file, () => fill(file, contents));
  return {
    // The file outlives the share sheet, because on Android the receiving app may read it later.
    async share() {
      if (!(await isAvailableAsync())) {
        throw new Error(`Sharing isn't available on this device. ${name} was kept in the app's storage.`);
      }
      await shareAsync(file.uri, { mimeType, dialogTitle: name }).catch(failAs(NOT_SHARED));
    },

    /** Resolves to whether a folder was chosen. */
    async saveToFolder() {
      try {
        await copyInto(await Directory.pickDirectoryAsync(), file, name);
        return true;
      } catch (error) {
        return error.code === "ERR_PICKER_CANCELLED" ? false : failAs(NOT_SAVED)(error);
      } finally {
        deleteIfPresent(file);
      }
    },

    discard: () => deleteIfPresent(file),
  };
}
