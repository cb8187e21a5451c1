// The native halves of the camera, the photo picker, the image library, recognition and the web view,
// each behaving as its Kotlin or Swift source does. A picture is a file that describes itself in JSON:
// `{ width, height, text, turn, isTransparent }`. A PDF is `{ pages: [text] }`.

import { codedError, phone } from "./nativeModules";

import { randomUUID } from "node:crypto";

import { File } from "expo-file-system";
import { useEffect, useImperativeHandle } from "react";
import { Platform } from "react-native";

import { typedWords } from "../drawnStubs/typedWords";
import { putCachedFile } from "../memoryFiles";

jest.mock("expo-camera/build/ExpoCameraManager", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-camera/build/ExpoCamera", () => jest.fn());
jest.mock("expo-image-picker/src/ExponentImagePicker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator/src/NativeImageManipulatorModule", () => ({ manipulate: jest.fn() }));
jest.mock("expo-mlkit-ocr/build/ExpoMlkitOcrModule", () => ({ recognizeText: jest.fn() }));
jest.mock("react-native/Libraries/Image/NativeImageLoaderIOS", () => ({ getSize: jest.fn() }));
jest.mock("react-native/Libraries/Image/NativeImageLoaderAndroid", () => ({ getSize: jest.fn() }));
// The page inside the web view is driven in Chromium by `npm run check:phone-pdf`.
jest.mock("../../src/device/stubReader/PdfWebView", () => jest.fn());

const isAndroid = Platform.OS === "android";

// The disk that expo-file-system ships for tests dates its files to 1970, and a launch sweeps old ones away.
Object.defineProperty(File.prototype, "lastModified", { get: () => Date.now() });

export const native = {
  permissions: require("expo-camera/build/ExpoCameraManager"),
  takePicture: jest.fn(),
  pickPhoto: require("expo-image-picker/src/ExponentImagePicker").launchImageLibraryAsync,
  pickDocument: phone.pickDocument,
  manipulate: require("expo-image-manipulator/src/NativeImageManipulatorModule").manipulate,
  recognizeText: require("expo-mlkit-ocr/build/ExpoMlkitOcrModule").recognizeText,
  isCameraBusy: false,
};

export const pictureOf = (text, details) => ({ width: 3000, height: 4000, turn: 0, text, ...details });
export const bytesOf = (contents) => new Uint8Array(Buffer.from(JSON.stringify(contents)));

const cache = (folder, picture) => putCachedFile(`${folder}/${randomUUID()}.jpg`, JSON.stringify(picture));

async function load(uri) {
  const picture = JSON.parse(await new File(uri).text());
  if (!picture.width) throw codedError("ERR_IMAGE_LOADING_FAILED", "Loading bitmap failed");
  return picture;
}

/** The phones have no `extent`, and Android's JPEG puts black where a picture was transparent. */
function manipulate(uri) {
  const steps = [];
  const step = (change) => (options) =>
    void steps.push((picture) => ({ ...picture, ...change(picture, options) }));
  return {
    crop: step((_, { width, height }) => ({ width, height })),
    resize: step((picture, { width, height }) => ({
      width: width ?? Math.round((height * picture.width) / picture.height),
      height: height ?? Math.round((width * picture.height) / picture.width),
    })),
    rotate: step(({ turn }, degrees) => ({ turn: (turn + degrees) % 360 })),
    release() {},
    async renderAsync() {
      const { isTransparent, ...picture } = steps.reduce((before, change) => change(before), await load(uri));
      const saved = { ...picture, text: isTransparent && isAndroid ? "" : picture.text };
      return { ...picture, release() {}, saveAsync: async () => ({ uri: cache("ImageManipulator", saved) }) };
    },
  };
}

/** Neither engine rates its words. A turned page comes back in reading order, with unturned boxes. */
async function recognizeText(uri) {
  const { text, turn } = await load(uri);
  const lines = text.split("\n").map((line, row) => ({
    elements: typedWords(line).map(({ text: word, ...box }) => ({
      text: word,
      boundingBox: turn
        ? { x: row * 26, y: box.x, width: box.height, height: box.width }
        : { ...box, y: row * 26 },
    })),
  }));
  return { text, blocks: [{ lines }] };
}

function CameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => ({ takePicture: native.takePicture }));
  useEffect(() => {
    if (native.isCameraBusy) onMountError({ nativeEvent: { message: "Camera is in use" } });
    else onCameraReady();
  }, [onCameraReady, onMountError]);
  return null;
}

async function answerAsWebView(exchange) {
  let base64 = "";
  const file = () => JSON.parse(Buffer.from(base64, "base64"));
  const asJpeg = (picture) => `data:image/jpeg;base64,${Buffer.from(bytesOf(picture)).toString("base64")}`;
  const handlers = {
    append: (request) => void (base64 += request.base64),
    open: () => file().pages.length,
    read: ({ pageNumber }) => ({ words: typedWords(file().pages[pageNumber - 1]), drawn: "shapes" }),
    render: ({ pageNumber }) => asJpeg(pictureOf(file().pages[pageNumber - 1])),
    whiten: () => asJpeg({ ...file(), isTransparent: false }),
  };
  for (let answer = null; ;) {
    const request = await exchange(answer);
    answer =
      request.type === "open" && !file().pages
        ? { errorCode: "damaged" }
        : { result: handlers[request.type](request) };
  }
}

function WebView({ exchange }) {
  useEffect(() => void answerAsWebView(exchange), [exchange]);
  return null;
}

/** iOS asks once. Android asks again after a first refusal, which it reports as denied too. */
export function willAnswerCamera(...answers) {
  let status = "undetermined";
  const response = () => ({ status, granted: status === "granted", expires: "never" });
  native.permissions.getCameraPermissionsAsync.mockImplementation(async () => response());
  native.permissions.requestCameraPermissionsAsync.mockImplementation(async () => {
    if (status === "undetermined" || (isAndroid && status === "denied")) status = answers.shift() ?? status;
    return response();
  });
}

export const willPhotograph = (picture) =>
  native.takePicture.mockImplementationOnce(async () => ({ uri: cache("Camera", picture), format: "jpg" }));

/** The photo picker hands over a copy of this picture, or with null is cancelled. */
export function willPickPhoto(picture, mimeType = "image/jpeg") {
  native.pickPhoto.mockImplementationOnce(async () => {
    if (!picture) return { canceled: true, assets: null };
    const asset = { uri: cache("ImagePicker", picture), type: "image", mimeType, fileSize: 39_000 };
    return { canceled: false, assets: [asset] };
  });
}

beforeEach(() => {
  [native.takePicture, native.pickPhoto, native.pickDocument].forEach((call) => call.mockReset());
  native.isCameraBusy = false;
  native.manipulate.mockReset().mockImplementation(manipulate);
  native.recognizeText.mockReset().mockImplementation(recognizeText);
  require("expo-camera/build/ExpoCamera").mockImplementation(CameraView);
  require("../../src/device/stubReader/PdfWebView").mockImplementation(WebView);
  require("react-native/Libraries/Image/NativeImageLoaderAndroid").getSize.mockImplementation(load);
  require("react-native/Libraries/Image/NativeImageLoaderIOS").getSize.mockImplementation(async (uri) => {
    const { width, height } = await load(uri);
    return [width, height];
  });
  willAnswerCamera("granted");
});
