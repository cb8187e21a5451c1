import { useEffect, useState } from "react";

import { useEditor } from "../components/forms/useEditor";
import { useForm, useFormState } from "../components/forms/useForm";
import JobActions from "../components/jobs/JobActions";
import JobDetails from "../components/jobs/JobDetails";
import JobField from "../components/jobs/JobField";
import JobFooter from "../components/jobs/JobFooter";
import { NO_EDITS, readJobEdits } from "../components/jobs/jobForm";
import JobPlan from "../components/jobs/JobPlan";
import PayOptions from "../components/jobs/PayOptions";
import RatePanel from "../components/jobs/RatePanel";
import ScheduleFields from "../components/jobs/ScheduleFields";
import UnlinkedStubs from "../components/paystubs/UnlinkedStubs";
import RuleList from "../components/rules/RuleList";
import PaydayField from "../components/shifts/PaydayField";
import { scrollToFirstError } from "../components/ui/errorScroll";
import Page from "../components/ui/Page";
import { showRefusal } from "../components/ui/toasts";
import { blankJob, dropDraftJob, setDraftJob } from "../store/actions/jobs";
import { useAppStore, useToday } from "../store/appStore";
import { useTerms } from "../store/queries/useTerms";

const hasPayTerms = ({ errors }) =>
  !errors.rateMinor && !errors.rates && !errors.overtimeMinRateMinor && !errors.anchorDate;

/** A new job's rules wait in the store, and follow what is typed here so that they show real amounts. */
function useDraft(form, jobId, isNew) {
  useEffect(() => {
    if (!isNew) return;
    const stop = form.subscribe((state) => {
      if (hasPayTerms(state) && useAppStore.getState().draft?.job.id === jobId) setDraftJob(state.record);
    });
    return () => {
      stop();
      dropDraftJob(jobId);
    };
  }, [form, jobId, isNew]);
}

function Payday({ form }) {
  const job = useFormState(form, ({ record, errors, job: saved }) => {
    const { payFrequency, anchorDate, timezone } = errors.anchorDate ? saved : record;
    return { payFrequency, anchorDate, timezone };
  });
  return <JobField form={form} name="payday" as={PaydayField} job={job} />;
}

export default function JobEditorScreen({ navigation, route }) {
  const isNew = !route.params?.jobId;
  const [blank] = useState(blankJob);
  const jobId = route.params?.jobId ?? blank.id;
  const terms = useTerms(jobId);
  // A deleted job is still drawn while its screen closes.
  const [lastSaved, setLastSaved] = useState(terms.job);
  if (!isNew && terms.job && terms.job !== lastSaved) setLastSaved(terms.job);
  const job = isNew ? blank : (terms.job ?? lastSaved);
  const { rules } = terms;

  const today = useToday(job.timezone);
  const settings = useAppStore((state) => state.settings);
  const form = useForm(
    () => NO_EDITS,
    (edits) => readJobEdits(edits, { job, isNew, rules, settings, today }),
  );
  const editor = useEditor(form, isNew && rules.length > 0);
  useDraft(form, jobId, isNew);

  const openRule = (rule) => {
    if (isNew && !hasPayTerms(form.getState())) {
      form.reveal();
      scrollToFirstError();
      return showRefusal("Enter the hourly rate first, so that rules can show real amounts.");
    }
    if (isNew) setDraftJob(form.getState().record);
    navigation.navigate(rule ? "RuleEditor" : "RuleChooser", { jobId, versionId: rule?.id });
  };

  return (
    <JobPlan form={form}>
      <Page
        tag="Jobs"
        title={isNew ? "New job" : "Edit job"}
        footer={<JobFooter form={form} editor={editor} isNew={isNew} />}
      >
        <RatePanel form={form} isNew={isNew} today={today} />
        <RuleList job={terms.job ?? job} rules={rules} onOpen={openRule} />
        <ScheduleFields form={form} job={job} isNew={isNew} today={today}>
          <Payday form={form} />
        </ScheduleFields>
        <PayOptions form={form} job={job} />
        <JobDetails form={form} />
        {!isNew && <UnlinkedStubs job={job} />}
        {!isNew && <JobActions job={job} form={form} editor={editor} />}
      </Page>
    </JobPlan>
  );
}
