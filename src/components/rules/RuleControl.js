import Chips from "../forms/Chips";
import FormField from "../forms/FormField";
import { useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import Columns from "../ui/Columns";
import HolidayPicker from "./HolidayPicker";
import { keyOf } from "./ruleForm";
import { payChoices } from "./ruleLayout";
import RuleTerm from "./RuleTerm";
import WindowStrip from "./WindowStrip";

const PAY_NAMES = {
  multiplier: "× rate",
  extraPerHourMinor: "+ per hour",
  extraShare: "+ %",
  perShiftMinor: "+ per shift",
  perShiftHours: "+ hours of pay",
};

const STANDBY_PAY_NAMES = {
  perHourMinor: "Per hour",
  shareOfRate: "% of rate",
  perShiftMinor: "Flat amount",
};

const DAY_CHOICES = [
  { value: "any", label: "Every day" },
  { value: "weekdays", label: "Some weekdays" },
  { value: "dates", label: "Holidays" },
];

function PayControl(props) {
  const { form, place, type } = props;
  const pay = useFormState(form, ({ values }) => values[keyOf(place, "pay")]);
  const names = type === "standbyPay" ? STANDBY_PAY_NAMES : PAY_NAMES;
  const options = payChoices(type).map((value) => ({ value, label: names[value] }));
  return (
    <>
      <FormField form={form} name={keyOf(place, "pay")} as={Chips} label="Paid as" options={options} />
      <RuleTerm key={pay} {...props} field={pay} />
    </>
  );
}

function WindowControl({ form, place }) {
  const [from, until] = [keyOf(place, "windowStart"), keyOf(place, "windowEnd")];
  const [windowStart, windowEnd] = useFormState(form, ({ values }) => [values[from], values[until]]);
  return (
    <>
      <Columns>
        <FormField form={form} name={from} as={WhenField} mode="time" label="From time" />
        <FormField form={form} name={until} as={WhenField} mode="time" label="Until time" />
      </Columns>
      {windowStart && windowEnd ? <WindowStrip windowStart={windowStart} windowEnd={windowEnd} /> : null}
    </>
  );
}

function DaysControl(props) {
  const name = keyOf(props.place, "days");
  const hasDates = useFormState(props.form, ({ values }) => values[name] === "dates");
  return (
    <>
      <FormField form={props.form} name={name} as={Chips} label="Which days" options={DAY_CHOICES} />
      {hasDates ? <HolidayPicker {...props} /> : <RuleTerm {...props} field="weekdays" />}
    </>
  );
}

function CycleControl(props) {
  return (
    <>
      <RuleTerm {...props} field="cycleDays" />
      <RuleTerm {...props} field="cycleStart" />
    </>
  );
}

const COMPOUNDS = {
  pay: PayControl,
  windowStart: WindowControl,
  days: DaysControl,
  dates: HolidayPicker,
  cycleDays: CycleControl,
};

/** One of the controls that `layoutOf` names: a single term, or a few that belong together. */
export default function RuleControl({ control, ...props }) {
  const Control = COMPOUNDS[control] ?? RuleTerm;
  return <Control {...props} field={control} />;
}
