import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/tokens";
import { clockIn } from "../../store/actions/clock";
import { useAppStore } from "../../store/appStore";
import SelectField from "../forms/SelectField";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import { useAction } from "../ui/useAction";
import PlanToClock from "./PlanToClock";
import RunningClock from "./RunningClock";
import UndoClockOut from "./UndoClockOut";

/** Home's two ways to record work at `job`, one of `jobs`: the clock, or a shift by hand. */
export default function ClockPanel({ jobs, job, onChooseJob }) {
  const navigation = useNavigation();
  const run = useAction();
  const clock = useAppStore((state) => state.clock);

  return (
    <Panel style={{ gap: space.md }}>
      {clock ? (
        <RunningClock clock={clock} />
      ) : (
        <>
          {jobs.length > 1 && (
            <SelectField
              label="Job"
              options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
              value={job.id}
              onChange={onChooseJob}
            />
          )}
          <ActionButton
            title="Clock In"
            icon="log-in-outline"
            variant="go"
            style={{ minHeight: 64 }}
            onPress={() => run(() => clockIn(job.id))}
          />
          <PlanToClock job={job} />
          <UndoClockOut />
        </>
      )}
      <ActionButton
        title="Log a shift by hand"
        icon="create-outline"
        variant="outline"
        compact
        onPress={() => navigation.navigate("ShiftEditor", { jobId: job.id })}
      />
    </Panel>
  );
}
