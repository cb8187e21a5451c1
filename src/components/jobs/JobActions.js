import { useNavigation } from "@react-navigation/native";

import { deleteJob, saveJob, setArchived } from "../../store/actions/jobs";
import UnlinkedStubs from "../paystubs/UnlinkedStubs";
import ActionButton from "../ui/ActionButton";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";

/** What can be done with a saved job. Archiving saves the form first, so that nothing typed is lost. */
export default function JobActions({ job, editor }) {
  const navigation = useNavigation();
  const archive = async (record) => (await saveJob(record)) && setArchived(job.id, !job.archived);
  return (
    <>
      <UnlinkedStubs job={job} />
      <Panel tight>
        <ListRow
          icon="bar-chart-outline"
          title="Past periods"
          onPress={() => navigation.navigate("PastPeriods", { jobId: job.id })}
        />
      </Panel>
      <Stack>
        <ActionButton
          title={job.archived ? "Bring job back" : "Archive job"}
          icon="archive-outline"
          variant="outline"
          onPress={() => editor.save(archive)}
        />
        <ActionButton
          title="Delete job"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => editor.finish(() => deleteJob(job.id))}
        />
      </Stack>
    </>
  );
}
