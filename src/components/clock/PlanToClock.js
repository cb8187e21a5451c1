import { planToTakeOver } from "../../pay/planned";
import { useAppStore } from "../../store/appStore";
import { loadPlansAround } from "../../store/queries/shiftLookups";
import { useQuery } from "../../store/queries/useQuery";
import { DAY_MS } from "../../utils/calendar";
import { shiftTimesText } from "../../words/shiftRows";
import Txt from "../ui/Txt";

/** Names the plan that Clock In would take over, if there is one. */
export default function PlanToClock({ job }) {
  const now = useAppStore((state) => state.now);
  const { data: plans, isStale } = useQuery(loadPlansAround, job.id, Math.round(now / DAY_MS) * DAY_MS);
  const plan = !isStale && planToTakeOver(plans, now);
  return plan ? (
    <Txt variant="small" center>{`Takes over your plan for ${shiftTimesText(plan, job)}.`}</Txt>
  ) : null;
}
