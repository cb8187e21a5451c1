import { useNavigation } from "@react-navigation/native";
import { dequal } from "dequal";

import { isPlanned } from "../../pay/planned";
import { discardRun, resumeRun, undoClockOut } from "../../store/actions/clock";
import { deleteFromSeries, saveEditedShift } from "../../store/actions/series";
import { useLastClockOut } from "../../store/lastClockOut";
import { DISCARDED_MESSAGE } from "../../words/clockWords";
import { jobTimeText } from "../../words/shiftRows";
import { changedMessage, deletedMessage } from "../../words/rotaWords";
import FormField from "../forms/FormField";
import SelectField from "../forms/SelectField";
import { useEditor } from "../forms/useEditor";
import { useForm, useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Inline from "../ui/Inline";
import Later from "../ui/Later";
import Notice from "../ui/Notice";
import Page from "../ui/Page";
import { offerUndo } from "../ui/toasts";
import ShiftAddition from "./ShiftAddition";
import ShiftEstimate from "./ShiftEstimate";
import ShiftFields from "./ShiftFields";
import { readShiftValues } from "./shiftForm";
import ShiftPreview from "./ShiftPreview";
import ShiftZone from "./ShiftZone";
import WorkedToggle from "./WorkedToggle";

/** Edits what `openShift` gave. */
export default function ShiftEditor({ opened, stored, timezone, jobs, usualAt, runProblem }) {
  const navigation = useNavigation();
  const { shift } = opened;
  const jobOf = (jobId) => jobs.find(({ id }) => id === jobId);
  const form = useForm(
    () => opened.values,
    (values) => readShiftValues(values, opened, jobOf(values.jobId)),
    { showsErrors: Boolean(runProblem) },
  );
  const { save, finish } = useEditor(form);
  const job = jobOf(useFormState(form, ({ values }) => values.jobId));
  const isJustClockedOut = useLastClockOut((last) => dequal(last.shift, stored));
  const jobOptions = jobs
    .filter(({ id, archived }) => !archived || id === shift.jobId)
    .map(({ id, name }) => ({ value: id, label: name }));

  const changeJob = (jobId) => {
    const { values } = form.getState();
    const isUntouched = !stored && dequal(values, { ...values, ...usualAt(job) });
    form.update({ jobId, timezone: jobOf(jobId).timezone, ...(isUntouched && usualAt(jobOf(jobId))) });
  };
  const saveRecord = async (record) => {
    const seen = { shifts: stored ? [stored] : [], jobs: [{ id: job.id, currency: job.currency }] };
    const saved = await saveEditedShift(shift, record, seen);
    if (saved && saved.shifts.length > 1) offerUndo(changedMessage(saved.shifts), saved.undo);
    return saved;
  };
  const remove = async () => {
    const deleted = await deleteFromSeries(shift);
    return deleted && offerUndo(deletedMessage(deleted.shifts, { timezone }), deleted.undo);
  };
  const discard = async () => offerUndo(DISCARDED_MESSAGE, await discardRun());

  const footer = (
    <Inline>
      <ShiftAddition isNew={!stored || Boolean(runProblem)} />
      <ActionButton title="Save shift" icon="checkmark" onPress={() => save(saveRecord)} />
    </Inline>
  );

  return (
    <ShiftPreview form={form}>
      <ShiftZone form={form} />
      <Page tag={job.name} title={stored ? "Edit shift" : "New shift"} footer={footer}>
        {runProblem && (
          <Notice
            tone="warning"
            action={{ title: "Keep the clock running", onPress: () => finish(resumeRun) }}
          >
            {`This clocked run is not counted yet. ${runProblem} Enter its real times, or discard it.`}
          </Notice>
        )}
        {isJustClockedOut && (
          <Notice tone="success" action={{ title: "Undo Clock Out", onPress: () => finish(undoClockOut) }}>
            {`Clocked out at ${jobTimeText(shift.end, { timezone })}, and saved.`}
          </Notice>
        )}
        <ShiftFields form={form} shift={shift} job={job}>
          {isPlanned(shift) && <WorkedToggle form={form} />}
          {jobOptions.length > 1 && (
            <FormField
              form={form}
              name="jobId"
              as={SelectField}
              label="Job"
              options={jobOptions}
              onChange={changeJob}
            />
          )}
        </ShiftFields>
        <ShiftEstimate />
        {stored && (
          <Later>
            <Columns>
              {!runProblem && (
                <ActionButton
                  title="Repeat"
                  label="Repeat this shift"
                  icon="repeat"
                  variant="outline"
                  onPress={() => navigation.navigate("Rota", { jobId: shift.jobId, shift })}
                />
              )}
              <ActionButton
                title={runProblem ? "Discard run" : "Delete shift"}
                icon="trash-outline"
                variant="dangerOutline"
                onPress={() => finish(runProblem ? discard : remove)}
              />
            </Columns>
          </Later>
        )}
      </Page>
    </ShiftPreview>
  );
}
