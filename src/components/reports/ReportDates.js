import { TAX_YEAR_STARTS } from "../../reports/ranges";
import { FIRST_DATE, LAST_DATE, addDays } from "../../utils/calendar";
import { formatMonth, formatMonthDay, formatRange } from "../../utils/dates";
import Chips from "../forms/Chips";
import SelectField from "../forms/SelectField";
import WhenField from "../forms/WhenField";
import Columns from "../ui/Columns";
import Stepper from "../ui/Stepper";
import { rangeErrors, rangeOf } from "./dateChoice";

const KINDS = [
  { value: "period", label: "Pay period" },
  { value: "month", label: "Month", titleOf: ({ start }) => formatMonth(start) },
  { value: "year", label: "Year", titleOf: ({ start }) => start.slice(0, 4) },
  { value: "taxYear", label: "Tax year", titleOf: formatRange },
  { value: "custom", label: "Custom" },
];

/** Which dates a report covers. Without a `period`, that choice is not offered. */
export default function ReportDates({ period, value, onChange }) {
  const range = rangeOf(value, period);
  const update = (changes) => onChange({ ...value, ...changes });
  const { label, titleOf } = KINDS.find((kind) => kind.value === value.kind);
  const errors = rangeErrors(range);
  const edge = (name, title) => (
    <WhenField
      label={title}
      value={range[name]}
      error={errors[name]}
      onChange={(date) => update({ custom: { ...range, [name]: date } })}
    />
  );
  return (
    <>
      <Chips
        label="Dates"
        options={period ? KINDS : KINDS.slice(1)}
        value={value.kind}
        onChange={(kind) => update({ kind, custom: { start: range.start, end: range.end } })}
      />
      {titleOf && (
        <Stepper
          unit={label.toLowerCase()}
          title={titleOf(range)}
          onEarlier={
            addDays(range.start, -366) >= FIRST_DATE ? () => update({ date: addDays(range.start, -1) }) : null
          }
          onLater={
            addDays(range.end, 366) <= LAST_DATE ? () => update({ date: addDays(range.end, 1) }) : null
          }
        />
      )}
      {value.kind === "taxYear" && (
        <SelectField
          label="Tax year starts on"
          options={TAX_YEAR_STARTS.map((day) => ({ value: day, label: formatMonthDay(`2000-${day}`) }))}
          value={value.taxYearStart}
          onChange={(taxYearStart) => update({ taxYearStart })}
        />
      )}
      {value.kind === "custom" && (
        <Columns>
          {edge("start", "First day")}
          {edge("end", "Last day")}
        </Columns>
      )}
    </>
  );
}
