import { useEffect } from "react";

import { afterFrame } from "../components/ui/afterFrame";
import { usualJobId } from "../store/appStore";
import { prefetchShiftList } from "../store/queries/shiftLists";

/** Once the first tab is up, readies the likeliest next screens, a step to a frame so that a tap can get in. */
export function useLookAhead(tabs) {
  useEffect(() => {
    const steps = [
      () => require("../screens/PeriodDetailScreen"),
      () => require("../screens/ShiftEditorScreen"),
      () => usualJobId() && require("../components/shifts/openShift").openShift({ jobId: usualJobId() }),
      () => require("../screens/ShiftsScreen"),
      prefetchShiftList,
      () => tabs.preload("Shifts"),
    ];
    let isMounted = true;
    async function takeSteps() {
      for (const step of steps) {
        await new Promise(afterFrame);
        if (isMounted) await step();
      }
    }
    // A screen reports its own failure when it is opened.
    takeSteps().catch(() => {});
    return () => void (isMounted = false);
  }, [tabs]);
}
