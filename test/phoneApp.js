// Renders the whole app on a phone's code paths, which the browser flows never take.

import { ON_SCREEN, answerEach, openStore } from "./storeHarness";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

import App from "../App";
import { addJob, addShift } from "./storeRecords";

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
jest.mock("expo-mlkit-ocr", () => ({}));
jest.mock("../src/device/stubReader/PdfWebView", () => () => null);

// React Native loads its modules on first use, which is slow before Jest has cached them.
const WAIT = { timeout: 90_000 };

export async function tap(name) {
  const button = await screen.findByRole("button", { name }, WAIT);
  await act(async () => fireEvent.press(button));
}

export const expectText = async (text) =>
  expect(await screen.findAllByText(text, {}, WAIT)).not.toHaveLength(0);

/** Launches with two jobs and one shift, and opens a new shift. */
export async function launchIntoNewShift() {
  await openStore();
  await addShift(await addJob(), "2026-06-16");
  await addJob({ name: "Depot", baseRateMinor: 3000 });
  answerEach(ON_SCREEN);
  render(<App />);
  await tap("Log a shift by hand");
  await expectText("8.00 h paid");
}
