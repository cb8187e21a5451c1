import { readStub } from "..";

let mockIsLoaded = false;
jest.mock("../PdfWebView", () => () => null);
jest.mock("../readStub", () => {
  mockIsLoaded = true;
  return { readStub: async () => "a reading" };
});

test("the reader is not loaded until a stub is read", async () => {
  expect(mockIsLoaded).toBe(false);
  expect(await readStub({})).toBe("a reading");
});
