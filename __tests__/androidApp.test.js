import { USER_FOLDER, codedError, phone, willPickFile, willPickFolder } from "../test/phone/nativeModules";
import { eventually, expectNoText, expectText, launchWithJob, tap, type } from "../test/phone/app";
import { testSharedFlows } from "../test/phone/sharedFlows";

import { readFileSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { DeviceEventEmitter, Modal } from "react-native";

import { filesUnder } from "../test/memoryFiles";

const pressBack = () => act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));

const userFiles = () => filesUnder(new Directory(USER_FOLDER));

testSharedFlows();

test("a backup is saved to a folder beside an earlier one, and restoring leaves it there", async () => {
  await launchWithJob();
  await tap("Settings");
  async function saveToFolder(isChosen) {
    willPickFolder(isChosen);
    await tap("Save a backup");
    await tap("Save to a folder");
    await eventually(() => expect(filesUnder(Paths.cache)).toEqual([]));
  }
  await saveToFolder(false);
  jest
    .spyOn(File.prototype, "copy")
    .mockRejectedValueOnce(codedError("ERR_ILLEGAL_STATE", "Failed to create file"));
  await saveToFolder(true);
  await expectText(/^The file couldn't be saved in that folder/);
  await expectText("No backup has been saved from this device.");
  await saveToFolder(true);
  await saveToFolder(true);
  await expectText("Backup saved.");
  const names = ["Hourtally backup 2026-06-17 (2).zip", "Hourtally backup 2026-06-17.zip"];
  expect(userFiles()).toEqual(names);

  willPickFile({ name: names[0], bytes: await new File(USER_FOLDER, names[0]).bytes() });
  await tap("Restore a backup");
  await tap("Restore backup");
  await expectText("Backup restored.");
  expect(userFiles()).toEqual(names);
});

test("a backup that a cloud app streams is restored", async () => {
  await launchWithJob();
  await tap("Settings");
  willPickFile({ name: "backup.zip", bytes: readFileSync("test/fixtures/format-1.zip"), isStreamed: true });
  await tap("Restore a backup");
  await expectText(/holds 3 jobs, 6 shifts and 3 paystubs/);
  await tap("Restore backup");
  await expectText("Backup restored.");
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test("the date dialog runs in UTC; dismissing it changes nothing, and a failure says so", async () => {
  await launchWithJob();
  await tap("Log a shift by hand");
  phone.openDialog.mockResolvedValueOnce({ action: "dismissedAction" });
  await tap("Start date: Jun 17, 2026");
  expect(phone.openDialog.mock.lastCall[0]).toMatchObject({
    timeZoneName: "UTC",
    value: Date.parse("2026-06-17T12:00Z"),
  });
  phone.openDialog.mockRejectedValueOnce(new Error("E_NO_ACTIVITY"));
  await tap("Start date: Jun 17, 2026");
  await expectText("The date picker did not open. Try again.");
});

test("Back asks before a form is lost, cancels the question, and then leaves", async () => {
  await launchWithJob();
  await tap("Log a shift by hand");
  await type("Note", "Covered the till");
  await pressBack();
  await expectText("Discard your changes?");
  await pressBack();
  await expectNoText("Discard your changes?");
  await expectText("New shift");
  await pressBack();
  await tap("Discard");
  await expectNoText("New shift");
});

test("Back closes a sheet and stays on its screen", async () => {
  await launchWithJob();
  await tap("Settings");
  await tap(/^Currency/);
  await screen.findByLabelText("Search");
  // Android gives Back to the topmost window, which is the sheet's.
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose"));
  expect(screen.queryByLabelText("Search")).toBeNull();
  await expectText("Delete all data");
  await pressBack();
  await expectNoText("Delete all data");
});
