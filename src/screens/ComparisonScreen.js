import { verdictOf } from "../components/paystubs/comparisonLooks";
import ComparisonTable from "../components/paystubs/ComparisonTable";
import StubRow from "../components/paystubs/StubRow";
import ActionButton from "../components/ui/ActionButton";
import BlankSlate from "../components/ui/BlankSlate";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Txt from "../components/ui/Txt";
import { DISCLAIMER } from "../constants/disclaimer";
import { compareWithStubs } from "../paystub/check/comparison";
import { describeComparison } from "../words/comparisonWords";
import { useJob } from "../store/appStore";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";

/** The stubs of `jobId`'s period around `date`, against what was tracked. */
export default function ComparisonScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const { name, currency } = useJob(jobId);
  const { data: statement } = useQuery(loadStatement, jobId, date);
  const comparison = statement && compareWithStubs(statement);
  const verdict = comparison && verdictOf(comparison);
  const words = comparison && describeComparison(comparison, currency);
  const open = (screen) => () => navigation.navigate(screen, { jobId, date });

  return (
    <Page tag={name} title="Comparison">
      {statement && (
        <Txt variant="heading" center>
          {formatRange(statement)}
        </Txt>
      )}
      {statement && !comparison && (
        <BlankSlate
          icon="document-text-outline"
          title="No paystub here"
          message="Add this period's paystub to compare it with your records."
          action={{ title: "Add paystub", onPress: open("StubCapture") }}
        />
      )}
      {comparison && (
        <>
          <Notice tone={verdict.tone}>{verdict.text}</Notice>
          <ComparisonTable lines={comparison.lines} currency={currency} />
          {words.cashTips && <Notice>{words.cashTips}</Notice>}
          <Txt variant="small">{words.method}</Txt>
          <Panel
            tight
            title={comparison.stubCount > 1 ? `${comparison.stubCount} paystubs, added up` : "Edit paystub"}
          >
            {statement.stubs.map((stub) => (
              <StubRow key={stub.id} stub={stub} currency={currency} date={statement.start} />
            ))}
          </Panel>
          <ActionButton title="Export report" icon="share-outline" onPress={open("Export")} />
          <Txt variant="small">{DISCLAIMER}</Txt>
        </>
      )}
    </Page>
  );
}
