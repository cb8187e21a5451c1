import { recognizeText } from "expo-mlkit-ocr";
import { Image } from "react-native";

import { typedWords } from "../../../../test/drawnStubs/typedWords";
import { usePdfChannels } from "../pdfChannel";
import { readStub } from "../readStub";
import { discardScan } from "../scanFiles";

const mockFiles = new Set();
let mockSaved = 0;

jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => mockSaved++ }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...parts) {
    const uri = parts.join("/");
    const base64 = async () => "JVBERg==";
    return {
      uri,
      exists: mockFiles.has(uri),
      base64,
      parentDirectory: { create() {} },
      write: () => mockFiles.add(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));
// A saved copy's name records how far it has been turned.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(source) {
      let turn = Number(source.match(/turn(\d+)/)?.[1] ?? 0);
      const saveAsync = async () => {
        const uri = `file:///cache/${mockSaved++}-turn${turn}.jpg`;
        mockFiles.add(uri);
        return { uri };
      };
      return {
        resize() {},
        release() {},
        rotate: (degrees) => (turn += degrees),
        async renderAsync() {
          if (source.endsWith(".txt")) throw new Error("Could not load the image");
          return { width: 3000, height: 4000, saveAsync, release() {} };
        },
      };
    },
  },
}));

const STUB = `
Pay period: 01/05/2026 - 01/11/2026     Pay date: 01/16/2026
Earnings     Hours     Rate    Amount
Regular      10.00    22.05    220.50
Gross pay                      220.50`;
const NEXT_STUB = STUB.replace("01/05/2026 - 01/11", "01/12/2026 - 01/18").replace("01/16", "01/23");
const WORDS = typedWords(STUB);
const textPage = (text, drawn = "shapes") => ({ words: typedWords(text), drawn });
const PROSE = textPage(
  "Staff are paid every week, and overtime is paid for hours over forty.\n".repeat(12) +
    "Regular hours 40 make a week, for which the gross pay is 800",
  "picture",
);
const SCAN = { words: [], drawn: "picture" };
const PHOTO = { uri: "file:///photo.jpg", kind: "image", size: 1000 };
const PDF = { uri: "file:///stub.pdf", kind: "pdf", size: 1000 };

function recognized(words) {
  const elements = words.map(({ text, ...boundingBox }) => ({ text, boundingBox }));
  const lineAt = (y) => ({ elements: elements.filter(({ boundingBox }) => boundingBox.y === y) });
  const boxless = { elements: [{ text: "?", boundingBox: {} }] };
  return { blocks: [{ lines: [...[...new Set(words.map(({ y }) => y))].map(lineAt), boxless] }] };
}

/** Answers the next PDF's requests as the web view would. */
function answerAsWebView(answers) {
  const unsubscribe = usePdfChannels.subscribe(async ([channel]) => {
    unsubscribe();
    for (let answer = null; ;) {
      const { type, pageNumber } = await channel.exchange(answer);
      answer = answers[type]?.(pageNumber) ?? { result: "data:image/jpeg;base64,AAAA" };
    }
  });
}

const answerWithPages = (...pages) =>
  answerAsWebView({
    open: () => ({ result: pages.length }),
    read: (number) => ({ result: pages[number - 1] }),
  });

beforeEach(() => {
  mockFiles.clear();
  jest
    .spyOn(Image, "getSize")
    .mockImplementation(async (uri) =>
      uri.endsWith("huge.png") ? { width: 16000, height: 12000 } : { width: 3000, height: 4000 },
    );
  recognizeText.mockReset().mockResolvedValue(recognized(WORDS));
});

test("an upside-down photo is turned, and leaves only the image to store", async () => {
  const upsideDown = WORDS.map((word) => ({ ...word, x: 900 - word.x - word.width, y: 900 - word.y }));
  recognizeText.mockImplementation(async (uri) => recognized(uri.includes("turn180") ? WORDS : upsideDown));
  const { fields, imageUri } = await readStub(PHOTO);
  expect(fields).toMatchObject({ totalHours: 10, grossMinor: 22050 });
  expect(imageUri).toContain("turn180");
  expect([...mockFiles]).toEqual([imageUri]);
  await discardScan(imageUri);
  expect(mockFiles.size).toBe(0);
});

test("aborting during recognition leaves no file", async () => {
  const controller = new AbortController();
  recognizeText.mockImplementation(() => new Promise(() => controller.abort()));
  await expect(readStub(PHOTO, { signal: controller.signal })).rejects.toMatchObject({ code: "aborted" });
  expect(mockFiles.size).toBe(0);
});

test("a stub on a PDF's second page is read from its text layer", async () => {
  answerWithPages(PROSE, { words: WORDS, drawn: "shapes" });
  expect((await readStub(PDF)).fields.grossMinor).toBe(22050);
  expect(recognizeText).not.toHaveBeenCalled();
  expect(usePdfChannels.getState()).toEqual([]);
});

test("a PDF without a text layer is recognised as a picture", async () => {
  answerWithPages(SCAN);
  const { fields, imageUri } = await readStub(PDF);
  expect(fields.grossMinor).toBe(22050);
  expect([...mockFiles]).toEqual([imageUri]);
});

test("twenty pages of sound text that is no stub are not recognised", async () => {
  answerWithPages(...Array(18).fill(PROSE), textPage("Page 19"), { words: [], drawn: "nothing" });
  expect((await readStub(PDF)).confidence).toEqual({});
  expect(recognizeText).not.toHaveBeenCalled();
});

test.each([
  ["garbled", textPage(STUB.replace(/\S/g, (letter) => String.fromCharCode(0xe000 + letter.charCodeAt(0))))],
  ["garbled in its dates", textPage(STUB.replace(/Pay period.*/, "\u0003\u0011 \u0014\u0015"))],
  [
    "lone symbols in place of its pay",
    textPage(STUB.replace(/Earnings[^]*/, '! " # % & ( ) * + , '.repeat(5))),
  ],
  ["only a scanner's stamp", textPage("Scanned with a phone", "picture")],
])("a page whose text is %s is recognised", async (_, page) => {
  answerWithPages(page);
  expect((await readStub(PDF)).fields).toMatchObject({ payDate: "2026-01-16", grossMinor: 22050 });
});

test("each stub of a PDF comes with its own picture, from text or from a scan", async () => {
  recognizeText.mockResolvedValue(recognized(typedWords(NEXT_STUB)));
  answerWithPages(textPage(STUB), PROSE, SCAN);
  const { others, ...first } = await readStub(PDF);
  expect([first, ...others].map(({ fields }) => fields.payDate)).toEqual(["2026-01-16", "2026-01-23"]);
  expect([...mockFiles]).toEqual([first.imageUri, others[0].imageUri]);
});

test("progress through many scanned pages rises evenly, and is whole only at the end", async () => {
  answerWithPages(...Array(20).fill(SCAN));
  const onProgress = jest.fn();
  await readStub(PDF, { onProgress });
  const [last, ...recognitions] = onProgress.mock.calls.flat().slice(20).reverse();
  expect(last).toBe(1);
  expect(recognitions[0]).toBeLessThan(0.99);
  expect(recognitions[10]).toBeCloseTo(0.56, 1);
});

test.each([
  ["tooManyPixels", { ...PHOTO, uri: "file:///huge.png" }, null, /65-megapixel/],
  ["tooLarge", { ...PHOTO, size: 26 * 1024 * 1024 }, null, /25 MB/],
  ["notAnImage", { ...PHOTO, uri: "file:///notes.txt" }, null, /picture/],
  ["tooManyPages", PDF, { result: 21 }, /20-page/],
  ["encrypted", PDF, { errorCode: "encrypted" }, /password/],
])("refuses with %s", async (code, file, opened, message) => {
  if (opened) answerAsWebView({ open: () => opened });
  await expect(readStub(file)).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
  expect(mockFiles.size).toBe(0);
});
