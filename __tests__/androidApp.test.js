import { expectText, launchIntoNewShift, tap } from "../test/phoneApp";

import { act } from "@testing-library/react-native";
import { BackHandler, TurboModuleRegistry } from "react-native";

jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  const picker = { open: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC.*Picker$/.test(name) ? picker : registry.getEnforcing(name)),
  };
});

test("on Android, the date dialog runs in UTC, and the back button cancels a question", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await launchIntoNewShift();

  const { open } = TurboModuleRegistry.getEnforcing("RNCDatePicker");
  open.mockResolvedValue({
    action: "dateSetAction",
    timestamp: Date.parse("2026-06-15T12:00Z"),
    utcOffset: 0,
  });
  await tap("Start date: Jun 17, 2026");
  expect(open.mock.lastCall[0]).toMatchObject({
    timeZoneName: "UTC",
    value: Date.parse("2026-06-17T12:00Z"),
  });
  await tap("End the same day, Mon, Jun 15");

  await tap("Back");
  await expectText("Discard your changes?");
  const [, onBackPress] = listen.mock.lastCall;
  await act(async () => expect(onBackPress()).toBe(true));
  await tap("Save shift");
  await expectText("$320.00");
});
