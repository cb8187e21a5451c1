import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { isAvailableAsync, shareAsync } from "expo-sharing";

import { filesUnder, fillDiskOnNextWrite, putCachedFile, resetFiles } from "../../../test/memoryFiles";
import { DAY_MS } from "../../utils/calendar";
import { clearCachedFiles, sweepCachedFiles } from "../cachedFiles";
import { prepareFile } from "../exportFiles";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn(async () => {}) }));

const CSV = { fileName: "march.csv", text: "\uFEFFJob,Gross\r\nCafé,220.00\r\n" };
const ZIP = { fileName: "backup.zip", mimeType: "application/zip" };

const share = async (description) => (await prepareFile(description)).share();
const shareCsv = (csv) => share({ ...csv, mimeType: "text/csv" });
const sharePdf = (pdf) => share({ ...pdf, mimeType: "application/pdf" });
const shareStream = (zip, produce) => share({ ...zip, produce });

function lastShared() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { fileName: file.name, mimeType, text: Buffer.from(file.bytesSync()).toString() };
}

beforeEach(() => {
  resetFiles();
  shareAsync.mockClear();
  isAvailableAsync.mockResolvedValue(true);
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: putCachedFile("Print/3F2A.pdf", `%PDF ${html}`),
    numberOfPages: 1,
  }));
});

test("a CSV is shared byte for byte", async () => {
  await shareCsv(CSV);
  expect(lastShared()).toEqual({ ...CSV, mimeType: "text/csv" });
});

test("a PDF is shared under its own name, in place of an earlier one", async () => {
  await sharePdf({ fileName: "march.pdf", html: "<p>old</p>" });
  await sharePdf({ fileName: "march.pdf", html: "<p>new</p>" });
  expect(lastShared()).toEqual({
    fileName: "march.pdf",
    mimeType: "application/pdf",
    text: "%PDF <p>new</p>",
  });
  expect(filesUnder(Paths.cache)).toEqual(["Exports/march.pdf"]);
});

test("each chunk of a stream is on disk before the next is made", async () => {
  await shareStream(ZIP, async (write) => {
    await write(Buffer.from("one "));
    expect(new File(Paths.cache, "Exports/backup.zip").size).toBe(4);
    await write(Buffer.from("two"));
  });
  expect(lastShared()).toEqual({ ...ZIP, text: "one two" });
});

test("a job's name cannot turn the file name into a path", async () => {
  await shareCsv({ ...CSV, fileName: "../Bar/Grill#2.csv" });
  expect(filesUnder(Paths.cache)).toEqual(["Exports/..-Bar-Grill-2.csv"]);
});

test("without sharing, the file is kept and the error says so", async () => {
  isAvailableAsync.mockResolvedValue(false);
  await expect(shareCsv(CSV)).rejects.toThrow("march.csv was kept");
  expect(filesUnder(Paths.cache)).toEqual(["Exports/march.csv"]);
});

test("a failed write leaves no file and shares nothing", async () => {
  fillDiskOnNextWrite();
  await expect(shareCsv(CSV)).rejects.toThrow("No space");
  const breakOff = async (write) => {
    await write(Buffer.from("one"));
    throw new Error("Unreadable image");
  };
  await expect(shareStream(ZIP, breakOff)).rejects.toThrow("Unreadable image");

  expect(filesUnder(Paths.cache)).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("clearing removes exports and temporary copies, and spares the fonts", async () => {
  await shareCsv(CSV);
  for (const folder of ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker", "Print"]) {
    putCachedFile(`${folder}/stub.jpg`, "private");
  }
  putCachedFile("ExponentAsset-1.ttf", "font");

  await clearCachedFiles();
  await clearCachedFiles();
  expect(filesUnder(Paths.cache)).toEqual(["ExponentAsset-1.ttf"]);
});

test("a sweep takes files over a day old, and leaves one that another app may still read", async () => {
  await shareCsv(CSV);
  const writtenAt = new File(Paths.cache, "Exports/march.csv").lastModified;
  await sweepCachedFiles(writtenAt + DAY_MS);
  expect(filesUnder(Paths.cache)).toEqual(["Exports/march.csv"]);
  await sweepCachedFiles(writtenAt + DAY_MS + 1);
  expect(filesUnder(Paths.cache)).toEqual([]);
});
