import { FREQUENCY_NAMES } from "../../words/jobWords";
import SelectField from "../forms/SelectField";
import { useFormState } from "../forms/useForm";
import WeekStartQuestion from "../forms/WeekStartQuestion";
import WhenField from "../forms/WhenField";
import Panel from "../ui/Panel";
import ComingPeriods from "./ComingPeriods";
import JobField from "./JobField";
import TermChange from "./TermChange";
import TermHistory from "./TermHistory";

const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_NAMES).map(([value, label]) => ({ value, label }));

export default function ScheduleFields({ form, job, isNew, today, children }) {
  const hasAnchor = useFormState(
    form,
    ({ typed, errors }) => typed.payFrequency !== "semimonthly" || Boolean(errors.anchorDate),
  );
  const asksWeekStart = useFormState(form, ({ weekday }) => weekday !== null);
  return (
    <Panel title="Pay schedule">
      <JobField
        form={form}
        name="payFrequency"
        as={SelectField}
        label="Pay frequency"
        options={FREQUENCY_OPTIONS}
        hint={hasAnchor ? null : "The 1st to the 15th, and the 16th to the month's end."}
      />
      {hasAnchor && (
        <JobField
          form={form}
          name="anchorDate"
          as={WhenField}
          label="First day of a pay period"
          hint="Any period will do: see a paystub. This is not the payday."
        />
      )}
      <TermChange term="schedule" />
      <ComingPeriods form={form} isNew={isNew} today={today} />
      {asksWeekStart && <JobField form={form} name="weekStart" as={WeekStartQuestion} />}
      <TermHistory job={job} term="schedule" />
      {children}
    </Panel>
  );
}
