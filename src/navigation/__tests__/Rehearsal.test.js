import { render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "react-native";

import Rehearsal from "../Rehearsal";

const rehearse = (children, onDone) =>
  render(
    <>
      <Text>Home</Text>
      <Rehearsal onDone={onDone}>{children}</Rehearsal>
    </>,
  );

test("a rehearsed screen is rendered, but runs no effect and shows nothing", () => {
  const [onRender, onEffect, onDone] = [jest.fn(), jest.fn(), jest.fn()];
  function Screen() {
    onRender();
    useEffect(() => void onEffect(), []);
    return <Text>Pay period</Text>;
  }
  rehearse(<Screen />, onDone);
  expect(onRender).toHaveBeenCalled();
  expect(onEffect).not.toHaveBeenCalled();
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(screen.toJSON())).not.toContain("Pay period");
});

test("a screen that fails in rehearsal takes nothing down with it", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function Broken() {
    throw new Error("Unreadable");
  }
  const onDone = jest.fn();
  rehearse(<Broken />, onDone);
  expect(screen.getByText("Home")).toBeTruthy();
  expect(onDone).toHaveBeenCalledTimes(1);
});
