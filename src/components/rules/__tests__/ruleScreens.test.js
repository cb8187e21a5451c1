import {
  expectNoText,
  expectText,
  launchWithJob,
  logUsualShift,
  tap,
  type,
} from "../../../../test/phone/app";

import { act, screen } from "@testing-library/react-native";

import { blankRule } from "../../../store/actions/rules";
import { blankShift } from "../../../store/actions/shifts";
import { appState } from "../../../store/appStore";
import { commit, repository } from "../../../store/records";
import { HOUR_MS, addDays } from "../../../utils/calendar";
import Field from "../../forms/Field";
import Page from "../../ui/Page";

jest.mock("../../forms/Field", () => {
  const module = jest.requireActual("../../forms/Field");
  return { ...module, __esModule: true, default: jest.fn(module.default) };
});
jest.mock("../../ui/Page", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../ui/Page").default),
}));

jest.setTimeout(120_000);

async function choose(situation) {
  await type("Search", situation);
  await tap(situation);
}

async function openJob() {
  await tap("Jobs", "tab");
  await tap(/^Cafe/);
}

test("a keystroke redraws its own field and the figures, and reads nothing", async () => {
  await launchWithJob();
  await logUsualShift();
  await openJob();
  await tap("Add a rule");
  await choose("Evenings");
  await type("Extra per hour", "2");
  await expectText("$164.00");

  const list = jest.spyOn(repository(), "list");
  [Field, Page].forEach((component) => component.mockClear());
  await type("Extra per hour", "25");
  await expectText("$210.00");
  const redrawn = Field.mock.calls.map(([{ label }]) => label);
  expect(redrawn.filter((label) => label === "Extra per hour")).toHaveLength(1);
  expect(redrawn).toEqual(expect.not.arrayContaining(["From time"]));
  expect(redrawn).toEqual(expect.not.arrayContaining(["Paid as"]));
  expect(Page.mock.calls.map(([{ title }]) => title)).toEqual([]);
  expect(list).not.toHaveBeenCalled();
});

test("200 versions of a rule are one row, whose history opens ten at a time", async () => {
  await launchWithJob();
  const rule = blankRule(appState().jobs[0].id, { type: "tagDiff", tag: "Lead" });
  const versions = Array.from({ length: 200 }, (_, index) => {
    const from = addDays("2025-01-01", index);
    return {
      ...rule,
      id: `version ${index}`,
      from,
      to: index < 199 ? from : null,
      extraPerHourMinor: index + 1,
    };
  });
  await act(() => commit((tx) => tx.putAll("rules", versions)));
  await openJob();
  await expectText(/pay \$2\.00\/h on top/);
  expect(screen.getAllByText(/^Hours tagged/)).toHaveLength(1);
  await tap("History of Lead pay");
  expect(screen.getAllByText(/^Hours tagged/)).toHaveLength(11);
});

test("a rule that replaces an ended one is not said to double it", async () => {
  await launchWithJob();
  const weekends = {
    type: "dayDiff",
    weekdays: [6, 0],
    extraPerHourMinor: 200,
    from: null,
    to: "2026-05-31",
  };
  await act(() => commit((tx) => tx.put("rules", blankRule(appState().jobs[0].id, weekends))));
  await openJob();
  await tap("Add a rule");
  await choose("Weekends");
  await type("Extra per hour", "2");
  await expectText(/^Hours worked on Sat and Sun/);
  await expectNoText(/paid twice/);
  await tap("Save, add another");
  await choose("Weekends");
  await type("Extra per hour", "2");
  await expectText(/paid twice/);
});

test("a preview over a year of shifts follows each keystroke too", async () => {
  await launchWithJob();
  const jobId = appState().jobs[0].id;
  const shifts = Array.from({ length: 365 }, (_, index) => {
    const periodDate = addDays("2026-06-16", -index);
    const start = Date.parse(`${periodDate}T23:00Z`);
    return { ...blankShift(jobId), periodDate, start, end: start + HOUR_MS };
  });
  await act(() => commit((tx) => tx.putAll("shifts", shifts)));
  await openJob();
  await tap("Add a rule");
  await choose("Evenings");
  await type("Extra per hour", "2");
  await expectText("Jun 15 – 21, 2026: $40.00 → $44.00");
  await type("Extra per hour", "25");
  await expectText("Jun 15 – 21, 2026: $40.00 → $90.00");
  await expectText("Jun 16 – 22, 2025 (ended)");
});
