import { expectNoText, expectText, launchWithJob, tap, type } from "../../../../test/phone/app";

import { act } from "@testing-library/react-native";

import { blankShift } from "../../../store/actions/shifts";
import { appState } from "../../../store/appStore";
import { loadHomeFigures } from "../../../store/queries/homeFigures";
import { commit, repository } from "../../../store/records";
import Field from "../../forms/Field";
import ListRow from "../../ui/ListRow";
import Page from "../../ui/Page";

function mockCounted(path, name = "default") {
  const module = jest.requireActual(path);
  return { ...module, __esModule: true, [name]: jest.fn(module[name]) };
}
jest.mock("../../forms/Field", () => mockCounted("../../forms/Field"));
jest.mock("../../ui/ListRow", () => mockCounted("../../ui/ListRow"));
jest.mock("../../ui/Page", () => mockCounted("../../ui/Page"));
jest.mock("../../../store/queries/homeFigures", () =>
  mockCounted("../../../store/queries/homeFigures", "loadHomeFigures"),
);

const drawn = (component, prop) => component.mock.calls.map(([props]) => props[prop]).filter(Boolean);

beforeEach(async () => {
  await launchWithJob();
  const shifts = ["2026-06-15", "2026-06-16", "2026-06-17"].map((date) => ({
    ...blankShift(appState().jobs[0].id),
    periodDate: date,
    start: Date.parse(`${date}T03:00-04:00`),
    end: Date.parse(`${date}T11:00-04:00`),
  }));
  await act(() => commit((tx) => tx.putAll("shifts", shifts)));
  await tap("Shifts", "tab");
  await tap(/^Mon, Jun 15/);
  await expectText("No change");
  await expectText("More options");
});

test("a keystroke redraws its own field and the figures, and reads nothing", async () => {
  const list = jest.spyOn(repository(), "list");
  [Field, Page].forEach((component) => component.mockClear());
  await type("Bonus", "5");
  await expectText("+$5.00");
  await expectText(/^Saving takes the period/);
  expect(drawn(Field, "label")).toEqual(["Bonus"]);
  expect(drawn(Page, "title")).toEqual([]);
  expect(list).not.toHaveBeenCalled();
});

test("a save redraws no other shift's row, and leaves Home until it is shown", async () => {
  await type("Bonus", "5");
  await expectText("+$5.00");
  [ListRow, Page].forEach((component) => component.mockClear());
  loadHomeFigures.mockClear();
  await tap("Save shift");
  await expectNoText("Edit shift");
  await expectText("$165.00");
  expect(drawn(ListRow, "title").filter((title) => /^\w+, Jun/.test(title))).toEqual(["Mon, Jun 15"]);
  expect(drawn(Page, "title")).not.toContain("Home");
  expect(loadHomeFigures).not.toHaveBeenCalled();

  await tap("Home", "tab");
  await expectText("$485.00");
  expect(loadHomeFigures).toHaveBeenCalledTimes(1);
});
