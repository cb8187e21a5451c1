import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { space } from "../../constants/tokens";
import { usualJobId, useAppStore } from "../../store/appStore";
import { clockIn } from "../../store/actions/clock";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import SelectField from "../forms/SelectField";
import { useAction } from "../ui/useAction";
import RunningClock from "./RunningClock";

/** Home's two ways to record work at one of `jobs`: the clock, or a shift by hand. */
export default function ClockPanel({ jobs }) {
  const navigation = useNavigation();
  const run = useAction();
  const clock = useAppStore((state) => state.clock);
  const usualId = useAppStore(usualJobId);
  const [chosenId, setChosenId] = useState(null);
  const jobId = jobs.some(({ id }) => id === chosenId) ? chosenId : usualId;

  return (
    <Panel style={{ gap: space.md }}>
      {clock ? (
        <RunningClock clock={clock} />
      ) : (
        <>
          <SelectField
            label="Job"
            options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
            value={jobId}
            onChange={setChosenId}
          />
          <ActionButton
            title="Clock In"
            icon="log-in-outline"
            variant="go"
            style={{ minHeight: 64 }}
            onPress={() => run(() => clockIn(jobId))}
          />
        </>
      )}
      <ActionButton
        title="Log a shift by hand"
        icon="create-outline"
        variant="outline"
        compact
        onPress={() => navigation.navigate("ShiftEditor", { jobId })}
      />
    </Panel>
  );
}
