import { loadStubPeriods } from "../../store/queries/stubPeriods";
import { useQuery } from "../../store/queries/useQuery";
import { formatRange } from "../../utils/dates";
import Panel from "../ui/Panel";
import SelectField from "../forms/SelectField";
import { UNLINKED } from "./stubForm";

export const NO_PERIOD_FITS = "No tracked period fits these dates. Choose one, or leave the stub unlinked.";

function hintFor({ link, periodStart, periodEnd }, fit) {
  const hasDates = Boolean(periodStart || periodEnd);
  if (link === UNLINKED) return "It is kept with its job, where you can link it later.";
  if (link !== null)
    return hasDates && fit && fit.start !== link ? `Its dates fit ${formatRange(fit)}.` : null;
  if (!fit) return NO_PERIOD_FITS;
  return hasDates ? "Matched by the stub's dates." : "The period that you came from.";
}

/** The period to link to. It follows the stub's dates until the user chooses. */
export default function StubPeriodField({ form, openedOn = null }) {
  const { jobId, link, periodStart, periodEnd } = form.values;
  const { data } = useQuery(loadStubPeriods, jobId, openedOn, { periodStart, periodEnd });
  if (!data) return null;

  const value = link ?? data.fit?.start ?? null;
  const periods = data.periods.map((period) => ({ value: period.start, label: formatRange(period) }));
  const isOffered = value === UNLINKED || periods.some((option) => option.value === value);
  // A choice made near the stub's earlier dates stays on the list after they are changed.
  const current = {
    value,
    label: value ? `From ${formatRange({ start: value, end: value })}` : "Choose a period",
  };
  return (
    <Panel>
      <SelectField
        label="Pay period"
        hint={hintFor(form.values, data.fit)}
        options={[...(isOffered ? [] : [current]), { value: UNLINKED, label: "Leave unlinked" }, ...periods]}
        {...form.field("link")}
        value={value}
      />
    </Panel>
  );
}
