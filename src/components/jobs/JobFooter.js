import { changeJob, saveJob } from "../../store/actions/jobs";
import { effectsInBrief } from "../../words/planWords";
import ActionButton from "../ui/ActionButton";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { TERM_FIELDS } from "./jobForm";
import { useJobPlan } from "./JobPlan";

const changesPay = ({ set }) =>
  Object.values(TERM_FIELDS).some((fields) => fields.some((field) => field in set));

async function saveEdits(change) {
  const undo = await changeJob(change);
  return changesPay(change) ? offerUndo("Job changed", undo) : undo;
}

/** The save button, under what saving does, so that no period is repriced out of sight. */
export default function JobFooter({ form, editor, isNew }) {
  const preview = useJobPlan();
  const brief = effectsInBrief(preview.plan?.effects ?? []);
  const save = (record) => {
    const { change } = form.getState();
    return isNew ? saveJob(record) : !change || saveEdits(preview.complete(change));
  };
  return (
    <>
      {brief && (
        <Txt variant="small" figures center>
          {brief}
        </Txt>
      )}
      <ActionButton title="Save job" icon="checkmark" onPress={() => editor.save(save)} />
    </>
  );
}
