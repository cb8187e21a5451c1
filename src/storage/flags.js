import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "hourtally.flags";

/** Small facts about this device, which are not part of the records or of a backup. */
export const NO_FLAGS = {
  disclaimerAcceptedAt: null,
  reminderRefused: false,
  lastJobId: null,
  theme: "system",
  /** What the user has said of each layout of file, newest first: `{ key, answers }`. */
  importLayouts: [],
  lastBackupAt: null,
  /** When the records first changed after that backup. */
  unsavedSince: null,
};

/** Flags that are damaged must not keep the records from opening. */
export const readFlags = async () => ({
  ...NO_FLAGS,
  ...(await AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(() => null)),
});

export const writeFlags = (flags) => AsyncStorage.setItem(KEY, JSON.stringify(flags));

export const clearFlags = () => AsyncStorage.clear();
