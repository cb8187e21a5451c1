import BackPayList from "../components/paystubs/BackPayList";
import BackPayOffer from "../components/paystubs/BackPayOffer";
import ComparisonDates from "../components/paystubs/ComparisonDates";
import { toneOf } from "../components/paystubs/comparisonLooks";
import ComparisonTable from "../components/paystubs/ComparisonTable";
import Explanations from "../components/paystubs/Explanations";
import FollowUp from "../components/paystubs/FollowUp";
import LineComparison from "../components/paystubs/LineComparison";
import StubRow from "../components/paystubs/StubRow";
import { usePeriodBeneath } from "../components/paystubs/usePeriodBeneath";
import DidYouWorkIt from "../components/shifts/DidYouWorkIt";
import ActionButton from "../components/ui/ActionButton";
import BlankSlate from "../components/ui/BlankSlate";
import ListRow from "../components/ui/ListRow";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Skeleton from "../components/ui/Skeleton";
import Txt from "../components/ui/Txt";
import { DISCLAIMER } from "../constants/disclaimer";
import { duePlans } from "../pay/planned";
import { compareWithStubs, hasDifference, isOpen } from "../paystub/check/comparison";
import { useAppStore, useJob } from "../store/appStore";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";
import { describeComparison } from "../words/comparisonWords";

/** The stubs of `jobId`'s period around `date`, against what was tracked. */
export default function ComparisonScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const { name, currency } = useJob(jobId);
  const now = useAppStore((state) => state.now);
  const { data: statement } = useQuery(loadStatement, jobId, date);
  const openPeriod = usePeriodBeneath(jobId, date);
  const comparison = statement && compareWithStubs(statement);
  const words = comparison && describeComparison(comparison, currency);
  const unconfirmed = comparison ? duePlans(statement, now) : [];
  // Until the plans are confirmed, a difference may only be a shift that is not counted yet.
  const isSound = unconfirmed.length === 0;
  const open = (screen) => () => navigation.navigate(screen, { jobId, date });
  const followStub = ({ periodStart, periodEnd }) => navigation.setParams({ date: periodStart ?? periodEnd });

  return (
    <Page tag={name} title="Comparison">
      {statement ? (
        <Panel tight>
          <ListRow
            title={formatRange(statement)}
            label={`Open the pay period ${formatRange(statement)}`}
            onPress={openPeriod}
          />
        </Panel>
      ) : (
        <Skeleton />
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
          <DidYouWorkIt shifts={unconfirmed} />
          {isSound && hasDifference(comparison) && (
            <Explanations statement={statement} gaps={comparison.gaps} />
          )}
          {!isSound && (
            <Notice tone="warning">Answer this first. A difference below may only be that work.</Notice>
          )}
          {isSound && comparison.state !== "otherDates" && (
            <Notice tone={toneOf(comparison)}>{words.verdict}</Notice>
          )}
          {comparison.otherDates && (
            <ComparisonDates
              statement={statement}
              printed={comparison.otherDates}
              onFixed={() => followStub(comparison.otherDates)}
            />
          )}
          {isSound && isOpen(comparison) && <BackPayOffer statement={statement} comparison={comparison} />}
          <ComparisonTable lines={comparison.lines} currency={currency} />
          {words.notes.map((note) => (
            <Notice key={note}>{note}</Notice>
          ))}
          {isSound && comparison.state !== "match" && !comparison.isRepaid && (
            <FollowUp statement={statement} comparison={comparison} />
          )}
          <LineComparison statement={statement} comparison={comparison} />
          <BackPayList statement={statement} comparison={comparison} />
          <Txt variant="small">{words.method}</Txt>
          <Panel
            tight
            title={comparison.stubCount > 1 ? `${comparison.stubCount} paystubs, added up` : "Edit paystub"}
          >
            {statement.stubs.map((stub) => (
              <StubRow key={stub.id} stub={stub} currency={currency} date={statement.start} />
            ))}
          </Panel>
          <ActionButton
            title="Export report"
            icon="share-outline"
            variant="outline"
            onPress={open("Export")}
          />
          <Txt variant="small">{DISCLAIMER}</Txt>
        </>
      )}
    </Page>
  );
}
