import { USER_FOLDER, phone, willPickFile, willPickFolder } from "../test/phone/nativeModules";
import { eventually, expectNoText, expectText, launchWithJob, tap, type } from "../test/phone/app";
import { testSharedFlows } from "../test/phone/sharedFlows";

import { act } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { DeviceEventEmitter } from "react-native";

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
