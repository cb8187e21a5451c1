import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { openShift } from "../components/shifts/openShift";
import ShiftEditor from "../components/shifts/ShiftEditor";
import { afterFrame } from "../components/ui/afterFrame";
import PeriodDetailScreen from "../screens/PeriodDetailScreen";
import { jobById, usualJobId } from "../store/appStore";
import { prefetchHomePeriod } from "../store/queries/homeFigures";
import { prefetchShiftList } from "../store/queries/shiftLists";
import { loadLastShift } from "../store/queries/shiftLookups";
import Rehearsal from "./Rehearsal";

const STEPS = [
  async ({ job, rehearse }) => {
    const { start } = await prefetchHomePeriod(job);
    await rehearse(<PeriodDetailScreen route={{ params: { jobId: job.id, date: start } }} />);
  },
  prefetchShiftList,
  ({ tabs }) => tabs.preload("Shifts"),
  async ({ job, rehearse }) => {
    const last = await loadLastShift(job.id);
    await rehearse(<ShiftEditor {...await openShift({ shiftId: last?.id, jobId: job.id })} />);
  },
];

// These are only read. On any other screen the user is typing, or waiting for something.
const QUIET_SCREENS = ["Tabs", "PeriodDetail"];

const untilQuiet = (stack) =>
  new Promise((resolve) => {
    const check = () => {
      if (!QUIET_SCREENS.includes(stack.getState().routes.at(-1).name)) return;
      stop();
      resolve();
    };
    const stop = stack.addListener("state", check);
    check();
  });

/** Readies the likeliest next screens after launch: a step to a frame, so that a tap can get in. */
export default function LookAhead({ tabs }) {
  const stack = useNavigation();
  const [rehearsal, setRehearsal] = useState(null);
  useEffect(() => {
    let isOn = true;
    const rehearse = (children) =>
      new Promise((onDone) => setRehearsal({ children, onDone })).then(() => setRehearsal(null));
    async function takeSteps() {
      for (const step of STEPS) {
        await new Promise(afterFrame);
        await untilQuiet(stack);
        if (isOn && usualJobId()) await step({ tabs, job: jobById(usualJobId()), rehearse });
      }
    }
    // A screen reports its own failure when it is opened.
    takeSteps().catch(() => {});
    return () => void (isOn = false);
  }, [stack, tabs]);
  return rehearsal && <Rehearsal {...rehearsal} />;
}
