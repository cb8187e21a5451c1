import { useNavigation } from "@react-navigation/native";

import { closePeriod, reopenPeriod, whyNotClosable } from "../../store/actions/periods";
import ActionButton from "../ui/ActionButton";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";

export default function PeriodActions({ statement, status }) {
  const navigation = useNavigation();
  const run = useAction();
  const period = { jobId: statement.job.id, date: statement.start };
  const isClosed = status === "closed";
  const refusal = isClosed ? null : whyNotClosable(status);
  return (
    <Stack>
      <ActionButton
        title="Add paystub"
        icon="scan-outline"
        onPress={() => navigation.navigate("StubCapture", period)}
      />
      <ActionButton
        title="Export report"
        icon="share-outline"
        variant="secondary"
        onPress={() => navigation.navigate("Export", period)}
      />
      <ActionButton
        title={isClosed ? "Reopen period" : "Close period"}
        icon={isClosed ? "lock-open-outline" : "lock-closed-outline"}
        variant="outline"
        disabled={refusal !== null}
        onPress={() => run(() => (isClosed ? reopenPeriod : closePeriod)(period.jobId, period.date))}
      />
      <Txt variant="small" center>
        {refusal ?? "A closed period keeps the rates, rules and settings that it was closed on."}
      </Txt>
    </Stack>
  );
}
