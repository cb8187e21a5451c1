import { useNavigation } from "@react-navigation/native";

import { markDifference } from "../../store/actions/differences";
import { hasDifference } from "../../paystub/check/comparison";
import Chips from "../forms/Chips";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import { useAction } from "../ui/useAction";

const STATES = [
  { value: "open", label: "Open" },
  { value: "asked", label: "Asked about" },
  { value: "explained", label: "Explained" },
  { value: "repaid", label: "Repaid" },
];

/** What to do about a difference, and where it stands. */
export default function FollowUp({ statement, comparison }) {
  const navigation = useNavigation();
  const run = useAction();
  const place = { jobId: statement.job.id, date: statement.start };
  const state = comparison.followUp?.state ?? "open";
  return (
    <Panel>
      {hasDifference(comparison) && ["open", "asked"].includes(state) && (
        <ActionButton
          title="Write a query for payroll"
          icon="chatbox-ellipses-outline"
          onPress={() => navigation.navigate("PayrollQuery", place)}
        />
      )}
      <Chips
        label="This difference is"
        options={STATES}
        value={state}
        onChange={(next) => next !== state && run(() => markDifference(place.jobId, place.date, next))}
      />
    </Panel>
  );
}
