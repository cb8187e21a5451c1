import { File, Paths } from "expo-file-system";

import { filesUnder, fillDiskOnNextWrite, putCachedFile, resetFiles } from "../../../test/memoryFiles";
import {
  deleteImage,
  listImages,
  openImage,
  readImageBytes,
  storeImage,
  storeImageBytes,
} from "../stubImages";

jest.mock("expo-crypto", () => require("node:crypto"));

const PHOTO = Uint8Array.of(0xff, 0xd8, 1, 2, 3);

beforeEach(resetFiles);

test("a stored image is a copy, named relative to the documents folder", async () => {
  const tempUri = putCachedFile("Camera/photo.jpg", PHOTO);
  const name = await storeImage(tempUri);
  new File(tempUri).delete();

  expect(filesUnder(Paths.document)).toEqual([name]);
  expect(await readImageBytes(name)).toEqual(PHOTO);
  expect((await openImage(name)).uri).toBe(Paths.document.uri + name);
});

test("images are listed until deleted, and deleting twice is fine", async () => {
  expect(await listImages()).toEqual([]);
  const [first, second] = [await storeImageBytes(PHOTO), await storeImageBytes(PHOTO)];
  expect(await listImages()).toEqual([first, second]);

  await deleteImage(first);
  await deleteImage(first);
  expect(await listImages()).toEqual([second]);
  await expect(openImage(first)).rejects.toThrow("missing");
});

test("a full disk leaves no part of the image", async () => {
  fillDiskOnNextWrite();
  await expect(storeImageBytes(PHOTO)).rejects.toThrow("No space");
  expect(await listImages()).toEqual([]);
});

test("a name cannot reach outside the image folder", async () => {
  new File(Paths.document, "SQLite/records.db").create({ intermediates: true });
  await deleteImage("paystubs/../SQLite/records.db");
  expect(filesUnder(Paths.document)).toEqual(["SQLite/records.db"]);
});
