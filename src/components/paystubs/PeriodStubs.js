import { useNavigation } from "@react-navigation/native";

import { compareWithStubs } from "../../paystub/check/comparison";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import { verdictOf } from "./comparisonLooks";
import StubRow from "./StubRow";

/** A period's stubs, under the way to their comparison. */
export default function PeriodStubs({ statement }) {
  const navigation = useNavigation();
  const comparison = compareWithStubs(statement);
  if (!comparison) return null;
  const { job, start: date } = statement;
  const verdict = verdictOf(comparison);
  return (
    <Panel title="Paystubs" tight>
      <ListRow
        icon="git-compare-outline"
        tone={verdict.tone}
        title="Comparison"
        detail={verdict.text}
        onPress={() => navigation.navigate("Comparison", { jobId: job.id, date })}
      />
      {statement.stubs.map((stub) => (
        <StubRow key={stub.id} stub={stub} currency={job.currency} date={date} />
      ))}
    </Panel>
  );
}
