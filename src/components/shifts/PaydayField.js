import { periodContaining } from "../../pay";
import { MOST_DAYS_TO_PAYDAY, paydayOf } from "../../pay/payday";
import { useToday } from "../../store/appStore";
import { isDate } from "../../utils/calendar";
import { formatDay, formatRange } from "../../utils/dates";
import { ordinal, plural } from "../../utils/numbers";
import SelectField from "../forms/SelectField";
import Columns from "../ui/Columns";
import Txt from "../ui/Txt";

const LAST_DAY = 31;

const STARTING_VALUES = { none: null, daysAfter: { daysAfter: 5 }, monthDays: { monthDays: [15] } };

const KINDS = [
  { value: "none", label: "Not set" },
  { value: "daysAfter", label: "Days after the period ends" },
  { value: "monthDays", label: "Days of the month" },
];

const DAYS_AFTER = Array.from({ length: MOST_DAYS_TO_PAYDAY + 1 }, (_, days) => ({
  value: days,
  label: days === 0 ? "On its last day" : `${plural(days, "day")} after`,
}));

const MONTH_DAYS = Array.from({ length: LAST_DAY }, (_, index) => ({
  value: index + 1,
  label: index + 1 === LAST_DAY ? "Last day" : ordinal(index + 1),
}));

const SECOND_DAYS = [{ value: null, label: "None" }, ...MONTH_DAYS];

/** When `job` pays, as its record's `payday`, with the date that this gives for the current period. */
export default function PaydayField({ job, value, error, onChange }) {
  const today = useToday(job.timezone);
  const kind = value ? (value.monthDays ? "monthDays" : "daysAfter") : "none";
  const [first, second = null] = value?.monthDays ?? [];
  const setDays = (...days) => onChange({ monthDays: days.filter((day) => day !== null) });
  const period = value && isDate(job.anchorDate) ? periodContaining(job, today) : null;

  return (
    <>
      <SelectField
        label="Payday"
        options={KINDS}
        error={error}
        value={kind}
        onChange={(next) => onChange(STARTING_VALUES[next])}
      />
      {kind === "daysAfter" && (
        <SelectField
          label="Paid"
          options={DAYS_AFTER}
          value={value.daysAfter}
          onChange={(daysAfter) => onChange({ daysAfter })}
        />
      )}
      {kind === "monthDays" && (
        <Columns>
          <SelectField
            label="Paid on the"
            options={MONTH_DAYS}
            value={first}
            onChange={(day) => setDays(day, second)}
          />
          <SelectField
            label="And on the"
            options={SECOND_DAYS}
            value={second}
            onChange={(day) => setDays(first, day)}
          />
        </Columns>
      )}
      {period && (
        <Txt variant="small">{`${formatRange(period)} is paid on ${formatDay(paydayOf({ payday: value }, period))}.`}</Txt>
      )}
    </>
  );
}
