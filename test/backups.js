// Backups as bytes, through the store's own actions. Import it after `storeHarness`.
import { answerWith } from "./storeHarness";

import { readFileSync } from "node:fs";

import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { restoreBackup, saveBackup } from "../src/store/actions/backup";
import { putCachedFile } from "./memoryFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async () => {}),
}));

export const fixture = (name) => Uint8Array.from(readFileSync(`test/fixtures/${name}`));

export function restore(bytes, ...answers) {
  const uri = putCachedFile("Inbox/backup.zip", bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "backup.zip", uri }] });
  answerWith(...answers);
  return restoreBackup();
}

export async function savedBackup(...answers) {
  answerWith(...answers);
  await saveBackup();
  return new File(shareAsync.mock.lastCall[0]).bytes();
}
