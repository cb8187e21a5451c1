import { isDue } from "../../pay/planned";
import { useAppStore } from "../../store/appStore";
import { loadPlansUntil } from "../../store/queries/shiftLookups";
import { useQuery } from "../../store/queries/useQuery";
import { DAY_MS } from "../../utils/calendar";
import DidYouWorkIt from "./DidYouWorkIt";

/** Asks about every job's plans whose time has passed. */
export default function DuePlans() {
  const now = useAppStore((state) => state.now);
  const clock = useAppStore((state) => state.clock);
  // Read once a day, not once a minute.
  const { data: plans = [] } = useQuery(loadPlansUntil, Math.ceil(now / DAY_MS) * DAY_MS);
  // Clocking out will settle a plan that the running shift has run through.
  const isOnClock = (plan) =>
    plan.kind === "work" && plan.jobId === clock?.shift.jobId && plan.end > clock.shift.start;
  return <DidYouWorkIt shifts={plans.filter((plan) => isDue(plan, now) && !isOnClock(plan))} />;
}
