import { act, renderHook } from "@testing-library/react-native";

import { discardScan, readStub } from "../../../device/stubReader";
import { useStubScan } from "../useStubScan";

jest.mock("../../../device/stubReader", () => ({
  checkFile: async ({ kind }) => (kind === "image" ? 0.75 : null),
  readStub: jest.fn(),
  discardScan: jest.fn(async () => {}),
}));
jest.mock("../../../device/region", () => ({ deviceRegion: () => ({ dayFirst: false }) }));
jest.mock("../../../store/appStore", () => ({ todayFor: () => "2026-06-05" }));

const PDF = { uri: "picked.pdf", kind: "pdf" };
const READING = { imageUri: "scan.jpg" };

const removedFiles = () => discardScan.mock.calls.flat();

function startScan() {
  const onRead = jest.fn();
  const { result, unmount } = renderHook(() => useStubScan({ currency: "USD" }, onRead));
  return {
    result,
    unmount,
    onRead,
    pick: (file) => act(async () => void result.current.begin(async () => file)),
  };
}

function pending() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, finish: (value) => act(async () => resolve(value)) };
}

beforeEach(() => jest.clearAllMocks());

test("a reading hands over its image and removes the picked file", async () => {
  readStub.mockResolvedValue({ ...READING, others: [] });
  const { pick, onRead } = startScan();
  await pick(PDF);
  expect(onRead).toHaveBeenCalledWith(READING);
  expect(removedFiles()).toEqual(["picked.pdf"]);
});

test("a cancelled picker changes nothing", async () => {
  const { pick, result } = startScan();
  await pick(null);
  expect(result.current.step).toBe("choose");
  expect(readStub).not.toHaveBeenCalled();
});

test("a refused file is removed, and the reason is kept", async () => {
  readStub.mockRejectedValue(new Error("Damaged"));
  const { pick, result } = startScan();
  await pick(PDF);
  expect(result.current).toMatchObject({ step: "choose", refusal: { message: "Damaged" } });
  expect(removedFiles()).toEqual(["picked.pdf"]);
});

test("leaving while cropping removes the photo", async () => {
  const { pick, result, unmount } = startScan();
  await pick({ uri: "photo.jpg", kind: "image" });
  expect(result.current).toMatchObject({ step: "crop", aspect: 0.75 });
  unmount();
  expect(removedFiles()).toEqual(["photo.jpg"]);
});

test("leaving while reading stops the reader and removes whatever it still delivers", async () => {
  const reader = pending();
  readStub.mockReturnValue(reader.promise);
  const { pick, unmount, onRead } = startScan();
  await pick(PDF);
  unmount();
  await reader.finish({ ...READING, others: [] });
  expect(readStub.mock.calls[0][1].signal.aborted).toBe(true);
  expect(onRead).not.toHaveBeenCalled();
  expect(removedFiles()).toEqual(["picked.pdf", "scan.jpg"]);
});

test("a file that arrives after leaving is removed unread", async () => {
  const picker = pending();
  const { pick, unmount } = startScan();
  await pick(picker.promise);
  unmount();
  await picker.finish(PDF);
  expect(readStub).not.toHaveBeenCalled();
  expect(removedFiles()).toEqual(["picked.pdf"]);
});
