import { dequal } from "dequal";

import { previewShift } from "../../pay/previews";
import { paidSeconds } from "../../pay/totals";
import { LIMITS } from "../../records/validation";
import { appState, jobById, rulesOf, useAppStore } from "../../store/appStore";
import { discardRun } from "../../store/actions/clock";
import { loadLedgerAround } from "../../store/queries/ledgers";
import { deleteShift, saveShift } from "../../store/actions/shifts";
import { useQuery } from "../../store/queries/useQuery";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import ActionButton from "../ui/ActionButton";
import AmountField from "../forms/AmountField";
import Chips from "../forms/Chips";
import Columns from "../ui/Columns";
import Inline from "../ui/Inline";
import Notice from "../ui/Notice";
import Page from "../ui/Page";
import Panel from "../ui/Panel";
import SelectField from "../forms/SelectField";
import Stack from "../ui/Stack";
import TextField from "../forms/TextField";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useEditor } from "../forms/useEditor";
import { useWholeForm } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import ShiftEstimate from "./ShiftEstimate";
import ShiftExtras from "./ShiftExtras";
import { readShiftValues, toShiftValues, usualTimes } from "./shiftForm";
import ShiftTimes from "./ShiftTimes";

const KINDS = [
  { value: false, label: "Worked" },
  { value: true, label: "Paid leave" },
];

const loadSurroundings = async (jobId, date) => date && loadLedgerAround(jobId, date);

/**
 * The form for `shift`. A new one comes with `lastShifts` (by job) to start from, and perhaps a
 * `date`. A clocked run that broke a limit comes with the `runProblem`.
 */
export default function ShiftEditor({ shift, lastShifts, date, runProblem }) {
  const jobs = useAppStore((state) => state.jobs);
  const isNew = Boolean(lastShifts);
  const usualFor = (jobId) => usualTimes(lastShifts[jobId], jobById(jobId).timezone, appState().now, date);
  const form = useWholeForm(
    () => toShiftValues(shift, jobById(shift.jobId), isNew ? usualFor(shift.jobId) : null),
    (values) => readShiftValues(values, shift, jobById(values.jobId)),
    { showsErrors: Boolean(runProblem) },
  );
  const { save, finish } = useEditor(form);
  const { values, record, errors } = form;
  const job = jobById(values.jobId);

  const { data: ledger, isStale } = useQuery(
    loadSurroundings,
    job.id,
    errors.periodDate ? null : record.periodDate,
  );
  const preview = form.isValid && ledger && !isStale ? previewShift(ledger, record) : null;

  const changeJob = (jobId) => {
    const isUntouched = isNew && dequal(values, { ...values, ...usualFor(job.id) });
    form.update({ jobId, ...(isUntouched && usualFor(jobId)) });
  };
  const remove = async () => offerUndo("Shift deleted", await deleteShift(shift));

  const footer = (
    <Inline>
      <Stack grow gap={0} testID="shift estimate" aria-live="polite">
        <Txt variant="title" figures>
          {preview ? formatMoney(preview.totals.grossEstimate, job.currency) : "–"}
        </Txt>
        <Txt variant="small" figures>
          {preview ? `${formatHours(paidSeconds(preview.totals))} paid` : "No estimate yet"}
        </Txt>
      </Stack>
      <ActionButton title="Save shift" icon="checkmark" onPress={() => save(saveShift)} />
    </Inline>
  );

  return (
    <Page tag={job.name} title={isNew ? "New shift" : "Edit shift"} footer={footer}>
      {runProblem && (
        <Notice tone="warning">{`This clocked run is not counted yet. ${runProblem} Enter its real times, or discard it.`}</Notice>
      )}
      <Panel>
        <SelectField
          label="Job"
          options={jobs
            .filter(({ id, archived }) => !archived || id === shift.jobId)
            .map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field("jobId")}
          onChange={changeJob}
        />
        {shift.source === "manual" && <Chips label="Kind" options={KINDS} {...form.field("leave")} />}
        {values.leave ? (
          <Columns>
            <WhenField label="Date" {...form.field("startDate")} error={form.shown.start} />
            <TextField
              label="Hours of leave"
              suffix="h"
              keyboardType="numbers-and-punctuation"
              {...form.field("leaveHours")}
              error={form.shown.end}
            />
          </Columns>
        ) : (
          <ShiftTimes form={form} timezone={job.timezone} />
        )}
      </Panel>
      <Panel>
        <Columns>
          <AmountField label="Tips on paycheck" currency={job.currency} {...form.field("tipsMinor")} />
          <AmountField label="Cash tips" currency={job.currency} {...form.field("cashTipsMinor")} />
        </Columns>
        <AmountField label="Bonus" currency={job.currency} {...form.field("bonusMinor")} />
        <TextField label="Note" multiline hint={`Up to ${LIMITS.note} characters.`} {...form.field("note")} />
      </Panel>
      <ShiftExtras form={form} job={job} rules={rulesOf(job.id)} />
      {preview && <ShiftEstimate preview={preview} />}
      {!isNew && (
        <ActionButton
          title={runProblem ? "Discard run" : "Delete shift"}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => finish(runProblem ? discardRun : remove)}
        />
      )}
    </Page>
  );
}
