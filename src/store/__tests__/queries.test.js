import { openStore, relaunch } from "../../../test/storeHarness";

import { NavigationContext } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { addJob, addShift, shiftOn } from "../../../test/storeRecords";
import { RULE } from "../../records/rule";
import { appState } from "../appStore";
import { loadStatement } from "../queries/ledgers";
import { useFailedReads, useQuery } from "../queries/useQuery";
import { commit } from "../records";

/** A screen that can be hidden and shown, as the navigator would tell it. */
function createScreen() {
  let isShown = true;
  const listeners = new Set();
  const navigation = {
    isFocused: () => isShown,
    addListener: (_, listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  return {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
    setShown: (value) =>
      act(async () => {
        isShown = value;
        listeners.forEach((listener) => listener());
      }),
  };
}

let database, cafe, depot, load, shift;
beforeEach(async () => {
  database = await openStore();
  [cafe, depot] = [await addJob(), await addJob({ name: "Depot" })];
  shift = await addShift(cafe, "2026-06-15");
  load = jest.fn(loadStatement);
});

const put = (table, record) => act(() => commit((tx) => tx.put(table, record)));

const expectGross = (result, gross) => waitFor(() => expect(result.current.data?.grossEstimate).toBe(gross));

async function showPeriod(options) {
  const { result } = renderHook(() => useQuery(load, cafe.id, "2026-06-15"), options);
  await expectGross(result, 16_000);
  return result;
}

const overtimeAt = (job) =>
  RULE.blank({
    id: job.id,
    ruleId: job.id,
    jobId: job.id,
    type: "dailyOT",
    thresholdHours: 7,
    multiplier: 2,
  });

test("a write to another job, or to distant dates, reads nothing again", async () => {
  await showPeriod();
  await put("shifts", shiftOn(depot, "2026-06-15"));
  await put("rules", overtimeAt(depot));
  await put("shifts", shiftOn(cafe, "2026-01-15"));
  expect(load).toHaveBeenCalledTimes(1);
});

test("a shift that comes, a rule, and a shift that moves far away each show at once", async () => {
  const result = await showPeriod();
  await put("shifts", shiftOn(cafe, "2026-06-16"));
  await expectGross(result, 32_000);
  await put("rules", overtimeAt(cafe));
  await expectGross(result, 36_000);
  await put("shifts", { ...shiftOn(depot, "2026-01-15"), id: shift.id });
  await expectGross(result, 18_000);
  expect(load).toHaveBeenCalledTimes(4);
});

test("a hidden screen waits until it is shown, and no other opens on its old figure", async () => {
  const { wrapper, setShown } = createScreen();
  const hidden = await showPeriod({ wrapper });
  await setShown(false);
  await put("shifts", shiftOn(cafe, "2026-06-16"));
  expect(load).toHaveBeenCalledTimes(1);

  const opened = renderHook(() => useQuery(load, cafe.id, "2026-06-15")).result;
  expect(opened.current.data).toBeUndefined();
  await expectGross(opened, 32_000);
  await setShown(true);
  await expectGross(hidden, 32_000);
  expect(load).toHaveBeenCalledTimes(2);
});

test("a screen that is left as it saves reads nothing more, and leaves no old figure behind", async () => {
  const { result, unmount } = renderHook(() => useQuery(load, cafe.id, "2026-06-15"));
  await expectGross(result, 16_000);
  await commit((tx) => tx.put("shifts", shiftOn(cafe, "2026-06-16")));
  unmount();
  await new Promise((resolve) => setTimeout(resolve));
  expect(load).toHaveBeenCalledTimes(1);

  const opened = renderHook(() => useQuery(load, cafe.id, "2026-06-15")).result;
  expect(opened.current.data).toBeUndefined();
  await expectGross(opened, 32_000);
});

test("a load that a write overtakes starts again", async () => {
  load.mockImplementationOnce(async (...args) => {
    const overtaken = await loadStatement(...args);
    await commit((tx) => tx.put("jobs", { ...appState().jobs[0], baseRateMinor: 3000 }));
    return overtaken;
  });
  const { result } = renderHook(() => useQuery(load, cafe.id, "2026-06-15"));
  await expectGross(result, 24_000);
});

test("a failed read throws nothing, and can be tried again", async () => {
  await relaunch();
  jest.spyOn(database, "getAllAsync").mockRejectedValueOnce(new Error("disk I/O error"));
  const { result } = renderHook(() => ({ ...useQuery(load, cafe.id, "2026-06-15"), ...useFailedReads() }));
  await waitFor(() => expect(result.current.error?.message).toBe("disk I/O error"));
  await act(() => result.current.retry());
  await expectGross(result, 16_000);
  expect(result.current.error).toBeNull();
});
