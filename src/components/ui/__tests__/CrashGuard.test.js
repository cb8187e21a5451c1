import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import CrashGuard from "../CrashGuard";

jest.mock("../Icon", () => () => null);

test("a rendering error is named, and the app can be entered again", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error("No such period");
    return <Text>Home</Text>;
  }
  render(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );
  expect(screen.getByText(/records are safe.*No such period/)).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole("button", { name: "Back to the start" }));
  expect(screen.getByText("Home")).toBeOnTheScreen();
});
