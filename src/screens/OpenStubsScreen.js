import { toneOf } from "../components/paystubs/comparisonLooks";
import UnlinkedStubs from "../components/paystubs/UnlinkedStubs";
import BlankSlate from "../components/ui/BlankSlate";
import ListRow from "../components/ui/ListRow";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Skeleton from "../components/ui/Skeleton";
import { useAppStore } from "../store/appStore";
import { loadOpenItems } from "../store/queries/differences";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";
import { formatMoneyChange } from "../utils/money";
import { describeComparison } from "../words/comparisonWords";

/** Every difference that is still open, and every stub that is in no period. */
export default function OpenStubsScreen({ navigation }) {
  const jobs = useAppStore((state) => state.jobs);
  const { data } = useQuery(loadOpenItems);
  const inJob = (text, jobId) =>
    jobs.length > 1 ? `${jobs.find(({ id }) => id === jobId).name}: ${text}` : text;

  return (
    <Page tag="Paystubs" title="Still open">
      {!data && <Skeleton />}
      {data?.open.length === 0 && data.unlinked.length === 0 && (
        <BlankSlate
          icon="checkmark-circle-outline"
          title="Nothing is open"
          message="Every paystub is linked and settled."
        />
      )}
      {data?.open.length > 0 && (
        <Panel title="Differences" tight>
          {data.open.map(({ jobId, currency, start, end, state, openMinor, comparison }) => (
            <ListRow
              key={`${jobId} ${start}`}
              divided
              icon="git-compare-outline"
              tone={toneOf(comparison)}
              title={inJob(formatRange({ start, end }), jobId)}
              value={openMinor && state !== "otherDates" ? formatMoneyChange(openMinor, currency) : null}
              detail={describeComparison(comparison, currency).verdict}
              onPress={() => navigation.navigate("Comparison", { jobId, date: start })}
            />
          ))}
        </Panel>
      )}
      {jobs.map((job) => (
        <UnlinkedStubs key={job.id} job={job} title={inJob("Unlinked paystubs", job.id)} />
      ))}
    </Page>
  );
}
