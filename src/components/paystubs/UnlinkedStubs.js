import { loadUnlinkedStubs } from "../../store/actions/paystubs";
import { useQuery } from "../../store/queries/useQuery";
import Panel from "../ui/Panel";
import StubRow from "./StubRow";

export default function UnlinkedStubs({ job }) {
  const { data: stubs = [] } = useQuery(loadUnlinkedStubs, job.id);
  if (stubs.length === 0) return null;
  return (
    <Panel title="Unlinked paystubs" tight>
      {stubs.map((stub) => (
        <StubRow key={stub.id} stub={stub} currency={job.currency} />
      ))}
    </Panel>
  );
}
