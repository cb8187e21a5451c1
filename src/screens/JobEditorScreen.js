import { useState } from "react";

import ColorField from "../components/jobs/ColorField";
import JobActions from "../components/jobs/JobActions";
import { readJobValues, toJobValues } from "../components/jobs/jobForm";
import PayOptions from "../components/jobs/PayOptions";
import RaiseList from "../components/jobs/RaiseList";
import ScheduleFields from "../components/jobs/ScheduleFields";
import RuleList from "../components/rules/RuleList";
import ActionButton from "../components/ui/ActionButton";
import AmountField from "../components/forms/AmountField";
import { scrollToFirstError } from "../components/ui/errorScroll";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import TextField from "../components/forms/TextField";
import { showRefusal } from "../components/ui/toasts";
import { useEditor } from "../components/forms/useEditor";
import { useWholeForm } from "../components/forms/useForm";
import { jobById, rulesOf, useAppStore, useToday } from "../store/appStore";
import { blankJob, saveJob, setDraftJob } from "../store/actions/jobs";

export default function JobEditorScreen({ navigation, route }) {
  const [original] = useState(() => jobById(route.params?.jobId) ?? blankJob());
  const isNew = !route.params?.jobId;
  const form = useWholeForm(() => toJobValues(original), readJobValues);
  const { record, errors } = form;
  const today = useToday(record.timezone);

  const draft = useAppStore((state) => (state.draft?.job.id === original.id ? state.draft : null));
  const savedRules = rulesOf(
    original.id,
    useAppStore((state) => state.rules),
  );
  const rules = isNew ? (draft?.rules ?? []) : savedRules;
  const editor = useEditor(form, form.isChanged || (isNew && rules.length > 0));

  const hasPay = !errors.baseRateMinor && !errors.overtimeMinRateMinor;
  const { rateChanges } = record;

  const openRule = (rule) => {
    if (isNew && !hasPay) {
      form.reveal();
      scrollToFirstError();
      return showRefusal("Enter the hourly rate first, so that rules can show real amounts.");
    }
    if (isNew) setDraftJob(record);
    navigation.navigate(rule ? "RuleEditor" : "RuleChooser", { jobId: original.id, versionId: rule?.id });
  };

  return (
    <Page
      tag="Jobs"
      title={isNew ? "New job" : "Edit job"}
      footer={<ActionButton title="Save job" icon="checkmark" onPress={() => editor.save(saveJob)} />}
    >
      <Panel>
        <TextField
          label="Job name"
          placeholder="Employer or role"
          autoCapitalize="words"
          {...form.field("name")}
        />
        <AmountField
          label={rateChanges.length > 0 ? "Starting hourly rate" : "Hourly rate"}
          currency={record.currency}
          suffix="/h"
          hint={
            rateChanges.length > 0 ? "It holds until the first raise. For a new rate, add a raise." : null
          }
          {...form.field("baseRateMinor")}
        />
        <RaiseList currency={record.currency} today={today} {...form.field("rateChanges")} />
        <ColorField {...form.field("color")} />
      </Panel>
      <ScheduleFields form={form} today={today} />
      <RuleList job={hasPay ? record : (draft?.job ?? original)} rules={rules} onOpen={openRule} />
      <PayOptions form={form} />
      {!isNew && <JobActions job={original} editor={editor} />}
    </Page>
  );
}
