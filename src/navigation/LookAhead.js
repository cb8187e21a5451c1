import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { afterFrame } from "../components/ui/afterFrame";
import { usualJobId } from "../store/appStore";
import { prefetchShiftList } from "../store/queries/shiftLists";

const STEPS = [
  () => require("../screens/PeriodDetailScreen"),
  () => require("../screens/ShiftEditorScreen"),
  () => usualJobId() && require("../components/shifts/openShift").openShift({ jobId: usualJobId() }),
  () => require("../screens/ShiftsScreen"),
  prefetchShiftList,
  (tabs) => tabs.preload("Shifts"),
];

/** Readies the likeliest next screens: a step to a frame, so that a tap can get in, and only while the tabs show. */
export default function LookAhead({ tabs }) {
  const isShown = useIsFocused();
  const taken = useRef(0);
  useEffect(() => {
    let isOn = isShown;
    async function takeSteps() {
      while (isOn && taken.current < STEPS.length) {
        const step = STEPS[taken.current];
        taken.current += 1;
        await step(tabs);
        await new Promise(afterFrame);
      }
    }
    // A screen reports its own failure when it is opened.
    afterFrame(() => takeSteps().catch(() => {}));
    return () => void (isOn = false);
  }, [tabs, isShown]);
  return null;
}
