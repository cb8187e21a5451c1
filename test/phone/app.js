// Drives the whole app on a phone's code paths, which the browser flows never take.

import { phone, resetPhone } from "./nativeModules";

import DateTimePicker from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import App from "../../App";
import { useAppStore } from "../../src/store/appStore";

export const NOW = Date.parse("2026-06-17T12:00-04:00");

export const isAndroid = Platform.OS === "android";

// React Native loads its modules on first use, which is slow before Jest has cached them.
const WAIT = { timeout: 60_000 };

export const eventually = (check) => waitFor(check, WAIT);

export async function tap(name, role = "button") {
  const control = (await screen.findAllByRole(role, { name }, WAIT)).at(-1);
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label, {}, WAIT);
  await act(async () => fireEvent.changeText(field, text));
}

export const expectText = async (text) =>
  expect(await screen.findAllByText(text, {}, WAIT)).not.toHaveLength(0);

export const expectNoText = (text) => eventually(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** Chooses from Android's drop-down, or from the wheel in iOS's sheet. */
export async function chooseOption(label, option) {
  if (!isAndroid) await tap(new RegExp(`^${label}:`));
  const picker = await eventually(() => {
    const found = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
    expect(found).toBeDefined();
    return found;
  });
  const { value } = picker.props.children.find(({ props }) => props.label === option).props;
  await act(async () => fireEvent(picker, "valueChange", value));
  if (!isAndroid) await tap("Done");
}

/** Picks a date or a time, given as its instant in UTC, in which the app runs both pickers. */
export async function pickWhen(label, reading) {
  const timestamp = Date.parse(reading);
  if (isAndroid) {
    const action = /date/.test(label) ? "dateSetAction" : "timeSetAction";
    phone.openDialog.mockResolvedValueOnce({ action, timestamp, utcOffset: 0 });
  }
  await tap(new RegExp(`^${label}:`));
  if (isAndroid) return;
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date(timestamp)),
  );
  await tap("Done");
}

/** A fresh install, past its first run. `bytes` is a database file that an earlier version left. */
export async function launch(bytes) {
  jest.spyOn(Date, "now").mockReturnValue(NOW);
  await resetPhone(bytes);
  useAppStore.setState({ ...useAppStore.getInitialState(), now: NOW }, true);
  render(<App />);
  await tap("I understand");
}

/** The same, on Home with one job: Cafe, at 20.00 an hour, weekly from Monday. */
export async function launchWithJob() {
  await launch();
  await tap("Add your first job");
  await type("Job name", "Cafe");
  await type("Hourly rate", "20");
  await tap("Save job");
  await expectNoText("New job");
  await tap("Home", "tab");
}

/** Logs the usual 9 to 5 for today, from Home. */
export async function logUsualShift() {
  await tap("Log a shift by hand");
  await expectText(/8\.00 h paid/);
  await tap("Save shift");
  await expectNoText("New shift");
}
