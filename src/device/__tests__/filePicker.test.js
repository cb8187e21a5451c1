import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";

import { filesUnder, putCachedFile, resetFiles } from "../../../test/memoryFiles";
import { pickFile } from "../filePicker";

jest.mock("../ids", () => ({ newId: () => "copy" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  resetFiles();
  const uri = putCachedFile("Inbox/backup.zip", Uint8Array.of(10, 11, 12, 13, 14));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "backup.zip", uri }] });
});

test("cancelling gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test("the file is read in any order, and never past either end", async () => {
  const backup = await pickFile();
  expect(backup).toMatchObject({ name: "backup.zip", size: 5 });
  expect(await backup.read(3, 2 ** 32)).toEqual(Uint8Array.of(13, 14));
  expect(await backup.read(0, 2)).toEqual(Uint8Array.of(10, 11));
  expect(await backup.read(5, 1)).toHaveLength(0);
  expect(await backup.read(-17, 22)).toHaveLength(0);
});

test("closing removes the picker's copy", async () => {
  const backup = await pickFile();
  await backup.close();
  expect(filesUnder(Paths.cache)).toEqual([]);
});
