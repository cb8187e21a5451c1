import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";

import { space } from "../../constants/tokens";
import { saveStub } from "../../store/actions/paystubs";
import { loadUnlinkedStubs } from "../../store/queries/stubPeriods";
import { useQuery } from "../../store/queries/useQuery";
import { formatRange } from "../../utils/dates";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import { useAction } from "../ui/useAction";
import StubRow from "./StubRow";

/** A job's stubs that are in no period, each with the one that its dates suggest. `period` keeps to its own. */
export default function UnlinkedStubs({ job, period, title = "Unlinked paystubs" }) {
  const navigation = useNavigation();
  const run = useAction();
  const { data = [] } = useQuery(loadUnlinkedStubs, job.id);
  const shown = data.filter(({ suggested }) => !period || suggested?.start === period.start);
  if (shown.length === 0) return null;

  const link = (stub, { start: date }) =>
    run(async () => {
      if (await saveStub(stub, { date })) navigation.navigate("Comparison", { jobId: job.id, date });
    });
  return (
    <Panel title={title} tight>
      {shown.map(({ stub, suggested }) => (
        <Fragment key={stub.id}>
          <StubRow stub={stub} currency={job.currency} />
          {suggested && (
            <ActionButton
              title={`Link to ${formatRange(suggested)}`}
              variant="secondary"
              compact
              style={{ marginBottom: space.sm }}
              onPress={() => link(stub, suggested)}
            />
          )}
        </Fragment>
      ))}
    </Panel>
  );
}
