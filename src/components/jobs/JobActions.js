import { useNavigation } from "@react-navigation/native";

import { deleteJob, setArchived } from "../../store/actions/jobs";
import ActionButton from "../ui/ActionButton";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import { useJobPlan } from "./JobPlan";

/** Archiving saves the form with it, so that nothing typed is lost. */
function ArchiveButton({ job, form, editor }) {
  const { complete } = useJobPlan();
  const archive = () => {
    const { change } = form.getState();
    return setArchived(job.id, !job.archived, change ? complete(change) : undefined);
  };
  return (
    <ActionButton
      title={job.archived ? "Bring job back" : "Archive job"}
      icon="archive-outline"
      variant="outline"
      onPress={() => editor.save(archive)}
    />
  );
}

/** What can be done with a saved job. */
export default function JobActions({ job, form, editor }) {
  const navigation = useNavigation();
  return (
    <>
      <Panel tight>
        <ListRow
          icon="bar-chart-outline"
          title="Past periods"
          onPress={() => navigation.navigate("PastPeriods", { jobId: job.id })}
        />
      </Panel>
      <Stack>
        <ArchiveButton job={job} form={form} editor={editor} />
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
