import { otherDatesOf } from "../../paystub/check/linking";
import { loadStubPeriods } from "../../store/queries/stubPeriods";
import { useQuery } from "../../store/queries/useQuery";
import { formatDate, formatRange } from "../../utils/dates";
import { noPeriodReason } from "../../words/stubWords";
import SelectField from "../forms/SelectField";
import { useField, useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import OtherDates from "./OtherDates";
import { UNLINKED } from "./stubForm";

const FIT_REASONS = { dates: "Matched by the stub's dates.", payDate: "Matched by the job's payday." };

function hintFor(link, { fit, basis }, hasOtherDates) {
  if (link === UNLINKED) return "It waits on Home, where you can link it later.";
  if (link !== null) return null;
  if (!fit) return noPeriodReason(basis);
  return hasOtherDates ? "The closest period." : (FIT_REASONS[basis] ?? "The period that you came from.");
}

// A choice made near the stub's earlier dates stays on the list after they are changed.
const unlistedOption = (value) => ({ value, label: value ? `From ${formatDate(value)}` : "Choose a period" });

/** The period to link to. It follows the stub's dates until the user chooses. */
export default function StubPeriodField({ form, job, openedOn = null }) {
  const { value: link, error, onChange } = useField(form, "link");
  const printed = useFormState(form, ({ values: { periodStart, periodEnd, payDate } }) => ({
    periodStart,
    periodEnd,
    payDate,
  }));
  const { data, isStale } = useQuery(loadStubPeriods, job.id, openedOn, printed);
  if (!data) return null;

  const { periods, suggested, fit, basis } = data;
  const value = link ?? fit?.start ?? null;
  const options = periods.map((period) => ({ value: period.start, label: formatRange(period) }));
  const isOffered = value === UNLINKED || options.some((option) => option.value === value);
  const otherDates = !isStale && basis === "dates" && suggested && otherDatesOf([printed], suggested);
  return (
    <Panel>
      <SelectField
        label="Pay period"
        hint={hintFor(link, data, Boolean(otherDates))}
        options={[
          ...(isOffered ? [] : [unlistedOption(value)]),
          { value: UNLINKED, label: "Leave unlinked" },
          ...options,
        ]}
        value={value}
        error={error}
        onChange={onChange}
      />
      {suggested && suggested.start !== value && (
        <ActionButton
          title={`Link to ${formatRange(suggested)}`}
          variant="secondary"
          compact
          onPress={() => onChange(suggested.start)}
        />
      )}
      {otherDates && (
        <OtherDates job={job} printed={otherDates} period={suggested} onFixed={() => onChange(null)} />
      )}
    </Panel>
  );
}
