import { useAppStore } from "../../store/appStore";
import { WEEKDAY_NAMES } from "../../utils/dates";
import AmountField from "../forms/AmountField";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import SelectField from "../forms/SelectField";
import { WEEKDAY_OPTIONS } from "../forms/weekdayOptions";
import WhenField from "../forms/WhenField";

const OVERTIME_BASES = [
  { value: null, label: "The hourly rate", hint: "At 20 an hour, time and a half adds 10." },
  {
    value: "withDifferentials",
    label: "Rate plus differentials",
    hint: "At 20 with 2 for nights, time and a half adds 11.",
  },
  {
    value: "weekAverage",
    label: "The week's average rate",
    hint: "The week's pay, with differentials and bonuses, over its hours.",
  },
  {
    value: "periodAverage",
    label: "The period's average rate",
    hint: "The period's pay, with differentials and bonuses, over its hours.",
  },
];

/** How this employer counts and prices overtime. */
export default function PayOptions({ form }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const { values, shown } = form;
  const base = OVERTIME_BASES.find(({ value }) => value === values.overtimeBase) ?? OVERTIME_BASES[0];
  return (
    <Panel tight>
      <Fold
        icon="options-outline"
        title="Overtime options"
        detail="Week start, work day, base rate"
        hasError={Boolean(shown.overtimeMinRateMinor)}
      >
        <SelectField
          label="Overtime week starts on"
          options={[
            { value: null, label: `${WEEKDAY_NAMES[weekStart]} (from Settings)` },
            ...WEEKDAY_OPTIONS,
          ]}
          {...form.field("weekStart")}
        />
        <WhenField
          mode="time"
          optional
          label="Work day starts at"
          hint="Midnight splits a night shift into two days. Left blank, a shift stays whole."
          {...form.field("dayStartsAt")}
        />
        <SelectField
          label="Overtime is figured on"
          options={OVERTIME_BASES}
          hint={base.hint}
          {...form.field("overtimeBase")}
        />
        <AmountField
          label="Minimum overtime base"
          currency={values.currency}
          suffix="/h"
          hint="For a tipped wage: at 3 an hour with a base of 8, time and a half adds 4."
          {...form.field("overtimeMinRateMinor")}
        />
      </Fold>
    </Panel>
  );
}
