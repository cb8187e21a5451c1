// Adding a paystub from the camera and from both pickers. Each platform's test file runs these.

import { INBOX, USER_FOLDER, codedError, willPickFile } from "./nativeModules";
import { bytesOf, native, pictureOf, willAnswerCamera, willPhotograph, willPickPhoto } from "./stubModules";
import { eventually, expectNoText, expectText, isAndroid, launchWithJob, logUsualShift, tap } from "./app";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Linking } from "react-native";

import { filesUnder } from "../memoryFiles";

const [CAMERA, PHOTO, FILE] = [/^Scan with the camera/, /^Import a photo(?! instead)/, /^Import a file/];

const stubOf = (period, paid) => `Pay period: ${period}     Pay date: ${paid}
Earnings     Hours     Rate    Amount
Regular       8.00    20.00    160.00
Gross pay                      160.00`;
const STUB = stubOf("06/15/2026 - 06/21/2026", "06/26/2026");
const pdfOf = (...pages) => ({
  name: "Stub.PDF",
  bytes: bytesOf({ pages }),
  mimeType: "application/octet-stream",
});

const leftOvers = () => [...filesUnder(Paths.cache), ...filesUnder(new Directory(INBOX))];
const expectNothingLeft = () => eventually(() => expect(leftOvers()).toEqual([]));
const expectRead = () =>
  eventually(() => expect(screen.getByLabelText("Gross pay").props.value).toBe("160.00"));

async function saveStub() {
  await expectRead();
  await tap("Save paystub");
  await expectText("Comparison");
}

export function testStubFlows() {
  beforeEach(async () => {
    await launchWithJob();
    await logUsualShift();
    await tap(/\$160\.00/);
    await tap("Add paystub");
  });

  test("a sideways photograph is cropped with a screen reader, read and stored, and no copy is left", async () => {
    await tap(CAMERA);
    willPhotograph(pictureOf(STUB, { turn: 90 }));
    await tap("Take photo");
    await expectText(/^Drag the corners/);
    fireEvent(screen.getByTestId("crop room"), "layout", {
      nativeEvent: { layout: { width: 340, height: 500 } },
    });
    const corner = () => screen.getByRole("adjustable", { name: "Crop the top left corner" });
    expect(corner().props.accessibilityActions.map(({ label }) => label)).toEqual(["Crop more", "Crop less"]);
    fireEvent(corner(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    expect(corner()).toHaveAccessibilityValue({ now: 5 });
    await tap("Read paystub");
    await saveStub();

    await expectNothingLeft();
    const [stored] = filesUnder(Paths.document).filter((path) => path.endsWith(".jpg"));
    expect(JSON.parse(await new File(Paths.document, stored).text())).toMatchObject({
      turn: 0,
      height: 2000,
    });
  });

  test("a refused camera leaves importing open, and a busy or failing one says so", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    willAnswerCamera("denied", "denied");
    await tap(CAMERA);
    await expectText(/^Scanning is off/);
    expect(screen.getByRole("button", { name: CAMERA })).toBeDisabled();
    expect(screen.getByRole("button", { name: PHOTO })).toBeEnabled();
    await tap("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);

    willAnswerCamera("granted");
    await tap("Open settings");
    await expectNoText(/^Scanning is off/);
    native.isCameraBusy = true;
    await tap(CAMERA);
    await expectText(/^The camera won't start/);
    native.isCameraBusy = false;
    await tap(CAMERA);
    native.takePicture.mockRejectedValueOnce(
      codedError("ERR_CAMERA_IMAGE_CAPTURE", "Image could not be captured"),
    );
    await tap("Take photo");
    await expectText(/^The camera couldn't take the picture/);
  });

  test("the photo picker may be cancelled, fail or give a huge picture, and then a transparent one is read", async () => {
    willPickPhoto(null);
    await tap(PHOTO);
    native.pickPhoto.mockRejectedValueOnce(
      codedError("ERR_FAILED_TO_READ_IMAGE", "Failed to read picked image"),
    );
    await tap(PHOTO);
    await expectText(/^This file couldn't be fetched/);
    willPickPhoto(pictureOf(STUB, { width: 16000, height: 12000 }), "image/png");
    await tap(PHOTO);
    await expectText(/65-megapixel limit/);
    expect(native.manipulate).not.toHaveBeenCalled();
    await expectNothingLeft();

    willPickPhoto(pictureOf(STUB, { isTransparent: true }), "image/png");
    await tap(PHOTO);
    await tap("Skip crop");
    await saveStub();
    await expectNothingLeft();
  });

  test("a failed recognition offers typing instead, and keeps nothing", async () => {
    native.recognizeText.mockRejectedValue(codedError("RECOGNITION_FAILED", "Text recognition failed"));
    willPickPhoto(pictureOf(STUB));
    await tap(PHOTO);
    await tap("Skip crop");
    await tap("Enter the values instead");
    await expectText("Enter paystub");
    await expectNothingLeft();
  });

  test("the file picker may be cancelled or tapped twice, and the user's own file is never touched", async () => {
    willPickFile(null);
    await tap(FILE);
    willPickFile({ name: "cut.pdf", bytes: bytesOf({}) });
    await tap(FILE);
    await expectText(/^This PDF is damaged/);
    await expectNothingLeft();

    willPickFile(pdfOf(STUB));
    native.pickDocument.mockRejectedValueOnce(codedError("ERR_PICKING_IN_PROGRESS", "Picking in progress"));
    const button = screen.getByRole("button", { name: FILE });
    await act(async () => [button, button].forEach((control) => fireEvent.press(control)));
    await saveStub();
    expect(native.recognizeText).not.toHaveBeenCalled();
    await expectNothingLeft();
    expect(filesUnder(new Directory(USER_FOLDER))).toEqual(isAndroid ? ["Stub.PDF", "cut.pdf"] : []);
  });

  test("a PDF of two stubs lists both, and either can be opened again after backing out", async () => {
    willPickFile(pdfOf(stubOf("06/08/2026 - 06/14/2026", "06/19/2026"), STUB));
    await tap(FILE);
    await expectText(/holds 2 paystubs/);
    await tap(/^Paid Jun 26, 2026/);
    await expectRead();
    await tap("Back");
    await tap(/^Discard/);
    await expectNoText("Review paystub");
    await tap(/^Paid Jun 26, 2026/);
    await saveStub();
    await tap("Back");
    await tap(/^Paid Jun 19, 2026/);
    await tap(/^Link to Jun 8/);
    await saveStub();
    await tap("Back");
    await tap("Choose another file");
    await expectNothingLeft();
    expect(filesUnder(Paths.document).filter((path) => path.endsWith(".jpg"))).toHaveLength(2);
  });
}
