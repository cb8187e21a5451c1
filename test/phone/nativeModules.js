// The phone beneath the app. Only native halves are replaced, and each behaves as its Kotlin or Swift
// source does. Import this before anything from src.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { NativeModules, Platform } from "react-native";
import "react-native-gesture-handler/jestSetup";

import { putCachedFile, resetFiles } from "../memoryFiles";
import { createNotifeeNativeModule } from "../notifeeNativeModule";
import { openSqlJsDatabase } from "../sqlJsDatabase";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "US", currencyCode: "USD" }],
  getCalendars: () => [{ timeZone: "America/New_York", firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-system-ui/build/ExpoSystemUI", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock("expo-document-picker/build/ExpoDocumentPicker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  const dialog = { open: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? dialog : registry.getEnforcing(name)),
  };
});

const isAndroid = Platform.OS === "android";

export const codedError = (code, message) => Object.assign(new Error(message), { code });

/** Where Android's file picker points: the user's own files, which the app must never move or delete. */
export const USER_FOLDER = "content://documents/tree/Download";
/** Where iOS leaves its copy of a picked file. */
export const INBOX = "file:///tmp/app.hourtally-Inbox";

export const phone = {
  database: null,
  /** What went to the share sheet, as `{ name, mimeType, bytes }`. */
  shared: [],
  print: require("expo-print/build/ExponentPrint").printToFileAsync,
  share: require("expo-sharing/build/SharingNativeModule").shareAsync,
  pickDocument: require("expo-document-picker/build/ExpoDocumentPicker").getDocumentAsync,
  paintWindow: require("expo-system-ui/build/ExpoSystemUI").setBackgroundColorAsync,
  /** Android's date and time dialogs. */
  openDialog: require("react-native").TurboModuleRegistry.getEnforcing("RNCDatePicker").open,
  /** notifee keeps the module that it first saw, so this one is refilled and never replaced. */
  notifications: (NativeModules.NotifeeApiModule = createNotifeeNativeModule({})),
};

/** What the user will say when asked to allow notifications. Android reports "denied" until it has asked. */
export function willAnswerNotifications(isAllowed) {
  Object.assign(
    phone.notifications,
    createNotifeeNativeModule({ status: isAndroid ? 0 : -1, answer: Number(isAllowed) }),
  );
}

/** Android's originals that come through a pipe, of which `copy` takes nothing. */
const streamed = new Set();

/** The next use of the file picker chooses this file, or with null is cancelled. A cloud app may give no size. */
export function willPickFile(picked) {
  phone.pickDocument.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    if (copyToCacheDirectory)
      throw new Error("This would hold Android's UI thread, and leave iOS two copies.");
    if (!picked) return { canceled: true, assets: null };
    const { name, bytes, mimeType, isStreamed } = picked;
    const file = new File(isAndroid ? USER_FOLDER : INBOX, name);
    file.create({ overwrite: true });
    file.write(bytes);
    if (isStreamed) streamed.add(file.uri);
    const size = isStreamed ? null : bytes.length;
    return { canceled: false, assets: [{ uri: file.uri, name, mimeType, size }] };
  });
}

/** The next use of Android's folder picker chooses USER_FOLDER, or is cancelled, which rejects. */
export function willPickFolder(isChosen) {
  jest.spyOn(Directory, "pickDirectoryAsync").mockImplementationOnce(async () => {
    if (isChosen) return new Directory(USER_FOLDER);
    throw codedError("ERR_PICKER_CANCELLED", "The file picker was cancelled by the user");
  });
}

// The disk that expo-file-system ships for tests throws without the native modules' codes.
const { copySync } = Object.getPrototypeOf(File.prototype);
File.prototype.copySync = function (target, options) {
  if (streamed.has(this.uri)) return target.create();
  try {
    copySync.call(this, target, options);
  } catch (error) {
    throw /already exists/.test(error.message)
      ? codedError("ERR_DESTINATION_ALREADY_EXISTS", error.message)
      : error;
  }
};

/** A phone on which the app has just been installed, or was last left with the database file `bytes`. */
export async function resetPhone(bytes) {
  resetFiles();
  streamed.clear();
  for (const folder of [USER_FOLDER, INBOX].map((uri) => new Directory(uri))) {
    if (folder.exists) folder.delete();
    folder.create({ intermediates: true });
  }
  await AsyncStorage.clear();
  willAnswerNotifications(true);

  phone.database = await openSqlJsDatabase(bytes);
  require("expo-sqlite").openDatabaseAsync.mockResolvedValue(phone.database);
  phone.print.mockImplementation(async ({ html }) => ({
    uri: putCachedFile("Print/printed.pdf", `%PDF ${html}`),
    numberOfPages: 1,
  }));
  phone.openDialog.mockReset();
  phone.shared = [];
  // Both sheets resolve alike whether or not the user picks an app.
  phone.share.mockImplementation(async (uri, { mimeType }) => {
    if (!uri.startsWith(Paths.cache.uri))
      throw codedError("ERR_SHARING_INVALID_ARGS", "Not allowed to read file.");
    const file = new File(uri);
    phone.shared.push({ name: file.name, mimeType, bytes: await file.bytes() });
  });
}
