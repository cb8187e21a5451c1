import { useNavigation } from "@react-navigation/native";

import { compareWithStubs } from "../../paystub/check/comparison";
import { describeComparison } from "../../words/comparisonWords";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import { toneOf } from "./comparisonLooks";
import StubRow from "./StubRow";
import UnlinkedStubs from "./UnlinkedStubs";

/** A period's stubs, under the way to their comparison, and the unlinked ones whose dates suggest it. */
export default function PeriodStubs({ statement }) {
  const navigation = useNavigation();
  const comparison = compareWithStubs(statement);
  const { job, start: date } = statement;
  return (
    <>
      {comparison && (
        <Panel title="Paystubs" tight>
          <ListRow
            icon="git-compare-outline"
            tone={toneOf(comparison)}
            title="Comparison"
            detail={describeComparison(comparison, job.currency).verdict}
            onPress={() => navigation.navigate("Comparison", { jobId: job.id, date })}
          />
          {statement.stubs.map((stub) => (
            <StubRow key={stub.id} stub={stub} currency={job.currency} date={date} />
          ))}
        </Panel>
      )}
      <UnlinkedStubs job={job} period={statement} />
    </>
  );
}
