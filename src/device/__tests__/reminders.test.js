import { createNotifeeNativeModule } from "../../../test/notifeeNativeModule";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// As notifee numbers it.
const SET_AND_ALLOW_WHILE_IDLE = 1;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const inHours = (hours) => Date.now() + hours * 3_600_000;

// notifee reads the platform and its native module once, on import.
function loadOn(platform, permission) {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  const native = createNotifeeNativeModule(permission);
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;
  const fireTimes = () => [...native.triggers.values()].map(({ trigger }) => trigger.timestamp);
  return { reminders: require("../reminders"), native, fireTimes };
}

describe.each([
  ["ios", NOT_DETERMINED],
  ["android", DENIED],
])("on %s", (platform, statusBeforeAsking) => {
  test.each([
    [AUTHORIZED, "granted"],
    [DENIED, "denied"],
  ])("the permission is undetermined until asked, and answer %i makes it %s", async (answer, state) => {
    const { reminders } = loadOn(platform, { status: statusBeforeAsking, answer });
    expect(await reminders.permissionState()).toBe("undetermined");
    expect(await reminders.requestPermission()).toBe(state);
    expect(await reminders.permissionState()).toBe(state);
  });

  test("a shift's new reminder replaces its earlier one", async () => {
    const { reminders, fireTimes } = loadOn(platform, { status: AUTHORIZED });
    const later = inHours(10);
    await reminders.schedule("a", inHours(8));
    await reminders.schedule("a", later);
    expect(fireTimes()).toEqual([later]);
  });

  test("a time already past leaves no reminder", async () => {
    const { reminders, fireTimes } = loadOn(platform, { status: AUTHORIZED });
    await reminders.schedule("a", inHours(8));
    await reminders.schedule("a", inHours(-1));
    await reminders.schedule("b", Date.now());
    expect(fireTimes()).toEqual([]);
  });

  test("nothing is scheduled without permission", async () => {
    const { reminders, fireTimes } = loadOn(platform, { status: DENIED });
    await reminders.schedule("a", inHours(8));
    expect(fireTimes()).toEqual([]);
  });

  test("cancel removes one shift's reminder, and cancelAll the rest", async () => {
    const { reminders, fireTimes } = loadOn(platform, { status: AUTHORIZED });
    const kept = inHours(9);
    await reminders.schedule("a", inHours(8));
    await reminders.schedule("b", kept);
    await reminders.cancel("a");
    expect(fireTimes()).toEqual([kept]);
    await reminders.cancelAll();
    expect(fireTimes()).toEqual([]);
  });
});

test("an Android reminder has a channel, opens the app and needs no exact alarm", async () => {
  const { reminders, native } = loadOn("android", { status: AUTHORIZED });
  await reminders.schedule("a", inHours(8));
  const [{ notification, trigger }] = native.triggers.values();
  expect(native.channels).toContain(notification.android.channelId);
  expect(notification.android.pressAction.launchActivity).toBe("default");
  expect(trigger.alarmManager).toEqual({ type: SET_AND_ALLOW_WHILE_IDLE });
});
