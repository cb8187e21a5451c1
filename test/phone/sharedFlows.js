// What must work alike on both phones. Each platform's test file runs these.

import { INBOX, codedError, phone, willAnswerNotifications, willPickFile } from "./nativeModules";
import {
  NOW,
  chooseOption,
  eventually,
  expectText,
  isAndroid,
  launch,
  launchWithJob,
  logUsualShift,
  pickWhen,
  tap,
  type,
} from "./app";

import { readFileSync } from "node:fs";

import DateTimePicker from "@react-native-community/datetimepicker";
import { screen } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import { Appearance, StatusBar, processColor } from "react-native";

import { THEMES } from "../../src/constants/tokens";
import { HOUR_MS } from "../../src/utils/calendar";
import { filesUnder } from "../memoryFiles";

async function share(button) {
  const count = phone.shared.length;
  await tap(button);
  if (isAndroid) await tap("Share with an app");
  await eventually(() => expect(phone.shared).toHaveLength(count + 1));
  return phone.shared.at(-1);
}

const textOf = ({ bytes }) => Buffer.from(bytes).toString();

const reminders = () => [...phone.notifications.triggers.values()].map(({ trigger }) => trigger.timestamp);

export function testSharedFlows() {
  test("a backup brings everything back after Delete all data, and no copy of it is left behind", async () => {
    await launchWithJob();
    await logUsualShift();
    await tap("Settings");
    const backup = await share("Save a backup");
    expect(backup).toMatchObject({ name: "Hourtally backup 2026-06-17.zip", mimeType: "application/zip" });
    await expectText("Last backup: Jun 17, 2026.");

    await tap("Delete all data");
    await type("Type DELETE to confirm", "DELETE");
    await tap("Delete everything");
    await tap("I understand");
    expect(filesUnder(Paths.cache)).toEqual([]);

    await tap("Settings");
    willPickFile(null);
    await tap("Restore a backup");
    willPickFile({ name: "photo.jpg", bytes: Uint8Array.of(1, 2, 3) });
    await tap("Restore a backup");
    await expectText(/not a backup/);
    await tap("OK");
    willPickFile(backup);
    await tap("Restore a backup");
    await tap("Restore backup");
    await expectText("Backup restored.");
    expect([...filesUnder(Paths.cache), ...filesUnder(new Directory(INBOX))]).toEqual([]);
    await tap("Back");
    await tap("Home", "tab");
    await expectText("$160.00");
  });

  test("a share sheet or a file picker that fails says so in plain words, and counts as no backup", async () => {
    await launchWithJob();
    await tap("Settings");
    phone.share.mockRejectedValueOnce(codedError("ERR_SHARING_IN_PROGRESS", "Call to function rejected"));
    await tap("Save a backup");
    if (isAndroid) await tap("Share with an app");
    await expectText(/^The file couldn't be shared/);
    await expectText("No backup has been saved from this device.");
    phone.pickDocument.mockRejectedValueOnce(
      codedError("ERR_FAILED_TO_READ_DOCUMENT", "java.io.IOException"),
    );
    await tap("Restore a backup");
    await expectText(/^This file couldn't be fetched/);
  });

  test("the screens keep one native parent while a question covers them", async () => {
    await launchWithJob();
    await tap("Settings");
    await tap("Delete all data");
    await expectText("Delete all data?");
    expect(screen.UNSAFE_getByProps({ inert: true }).props).toMatchObject({ collapsable: false });
  });

  test("the theme chosen in Settings reaches the system's dialogs, status bar and window", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await launchWithJob();
    await tap("Settings");
    await tap("Dark", "radio");
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
    expect(phone.paintWindow).toHaveBeenLastCalledWith(processColor(THEMES.dark.palette.page));
    await tap("System", "radio");
    expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
  });

  test("an empty date opens on the phone's today, and hours get a keyboard with a colon", async () => {
    await launchWithJob();
    await logUsualShift();
    await tap(/\$160\.00/);
    await tap("Add paystub");
    await tap(/^Enter/);
    // 5pm in Los Angeles, when it is already tomorrow in UTC.
    Date.now.mockReturnValue(Date.parse("2026-06-17T17:00-07:00"));
    const offset = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(420);
    phone.openDialog.mockResolvedValueOnce({ action: "dismissedAction" });
    await tap(/^Pay date/);
    offset.mockRestore();
    const { value } = isAndroid
      ? phone.openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
    expect(new Date(value)).toEqual(new Date("2026-06-17T12:00Z"));
    if (!isAndroid) await tap("Close");

    const { keyboardType, inputMode } = screen.getByLabelText("Regular hours").props;
    expect([keyboardType, inputMode]).toEqual([
      isAndroid ? "visible-password" : "numbers-and-punctuation",
      undefined,
    ]);
  });

  test("the first release's database opens, with its clock still running", async () => {
    await launch(readFileSync("test/fixtures/format-1.db"));
    await tap("End break");
    await expectText("Start break");
  });

  test("a report is printed or written, and shared; a failed print says so and shares nothing", async () => {
    await launchWithJob();
    await logUsualShift();
    await tap(/\$160\.00/);
    await tap("Export report");
    phone.print.mockRejectedValueOnce(codedError("ERR_PRINT_FAILED", "java.io.IOException"));
    await tap("Export PDF");
    await expectText(/PDF could not be made/);
    expect(phone.shared).toEqual([]);

    const pdf = await share("Export PDF");
    expect(pdf).toMatchObject({ name: expect.stringMatching(/\.pdf$/), mimeType: "application/pdf" });
    expect(textOf(pdf)).toMatch(/^%PDF.*\$160\.00/s);
    await tap("CSV", "radio");
    expect(textOf(await share("Export CSV"))).toMatch(/2026-06-17.*160\.00/);
  });

  test("a date and a time from the platform's pickers reach the shift", async () => {
    await launchWithJob();
    await tap("Log a shift by hand");
    await pickWhen("Start date", "2026-06-15T12:00Z");
    await pickWhen("End date", "2026-06-15T12:00Z");
    await pickWhen("End time", "2020-01-01T18:30Z");
    await expectText(/9\.50 h paid/);
    await tap("Save shift");
    await tap(/\$190\.00/);
    await tap(/^Regular/);
    await expectText("9.50 h × $20.00 = $190.00");
  });

  test("the reminder is set by Clock In and taken away by Clock Out", async () => {
    await launchWithJob();
    await tap("Settings");
    await chooseOption("Clock-out reminder", "After 8 hours");
    await tap("Back");
    await tap("Clock In");
    await eventually(() => expect(reminders()).toEqual([NOW + 8 * HOUR_MS]));
    Date.now.mockReturnValue(NOW + HOUR_MS);
    await tap("Clock Out");
    await eventually(() => expect(reminders()).toEqual([]));
  });

  test("refusing notifications turns the reminder off, with a note", async () => {
    await launchWithJob();
    willAnswerNotifications(false);
    await tap("Settings");
    await chooseOption("Clock-out reminder", "After 8 hours");
    await expectText(/notifications are not allowed/);
    await tap("Back");
    await tap("Clock In");
    await expectText("Start break");
    expect(reminders()).toEqual([]);
  });
}
