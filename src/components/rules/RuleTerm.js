import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { RULE_WORDS } from "../../words/ruleWords";
import { ordinal } from "../../utils/numbers";
import Chips from "../forms/Chips";
import Columns from "../ui/Columns";
import SelectField from "../forms/SelectField";
import TextField from "../forms/TextField";
import Toggle from "../forms/Toggle";
import { WEEKDAY_OPTIONS } from "../forms/weekdayOptions";
import WhenField from "../forms/WhenField";
import DatesField from "./DatesField";
import WindowStrip from "./WindowStrip";

const WEEKDAY_CHIPS = WEEKDAY_OPTIONS.map(({ value, label }) => ({
  value,
  name: label,
  label: label.slice(0, 3),
}));

const DAY_NUMBERS = [2, 3, 4, 5, 6, 7].map((value) => ({ value, label: ordinal(value) }));

const COVERAGES = [
  {
    value: "minutes",
    label: "Only the matching time",
    hint: "2 matching hours of an 8-hour shift pay 2 hours.",
  },
  {
    value: "majority",
    label: "Whole shift, if most matches",
    hint: "5 matching hours of 8 pay all 8; 4 of 8 pay none.",
  },
  {
    value: "start",
    label: "Whole shift, if its start matches",
    hint: "A shift that starts in it is paid to its end.",
  },
];

const CONTROLS = {
  thresholdHours: ({ type, own }) => (
    <TextField
      label={RULE_WORDS[type].hoursLabel}
      suffix="h"
      inputMode="decimal"
      hint={RULE_TYPES[type].hours.zero ? "0 means from the first hour." : null}
      {...own}
    />
  ),
  dayNumber: ({ own }) => <Chips label="From which day in a row" options={DAY_NUMBERS} {...own} />,
  acrossWeeks: ({ own }) => (
    <Toggle label="Count across weeks" hint="A run from Thursday to Wednesday is seven days." {...own} />
  ),
  windowStart: ({ own, field }) => {
    const end = field("windowEnd");
    return (
      <>
        <Columns>
          <WhenField mode="time" label="From time" {...own} />
          <WhenField mode="time" label="Until time" {...end} />
        </Columns>
        {own.value && end.value ? <WindowStrip windowStart={own.value} windowEnd={end.value} /> : null}
      </>
    );
  },
  windowEnd: () => null,
  weekdays: ({ type, own, isOption }) => {
    const example =
      type === "timeDiff"
        ? "Friday covers a window from Friday night into Saturday."
        : "Sunday and 0 hours make all of Sunday overtime.";
    return (
      <Chips
        multiple
        label={isOption ? "Only on these days" : "On these days"}
        hint={isOption ? example : "From midnight to midnight."}
        options={WEEKDAY_CHIPS}
        {...own}
      />
    );
  },
  dates: ({ own, isOption }) => (
    <DatesField
      label={isOption ? "Or only on these dates" : "On these dates"}
      hint={isOption ? "A holiday and 0 hours make the whole day overtime." : "From midnight to midnight."}
      {...own}
    />
  ),
  tag: ({ own, isOption }) => (
    <TextField
      label={isOption ? "Only shifts tagged" : "Tag"}
      hint={`${isOption ? "Call-back, say. " : ""}Tag a shift under its More options.`}
      {...own}
    />
  ),
  minutes: ({ type, own }) => {
    const steps = RULE_TYPES[type].minuteSteps?.map((step) => ({
      value: String(step),
      label: `${step} min`,
    }));
    return steps ? (
      <Chips label="Round to the nearest" options={steps} {...own} />
    ) : (
      <TextField label="Break length" suffix="min" inputMode="numeric" {...own} />
    );
  },
  coverage: ({ own }) => (
    <SelectField
      label="What it covers"
      options={COVERAGES}
      hint={COVERAGES.find(({ value }) => value === own.value).hint}
      {...own}
    />
  ),
  minHours: ({ own }) => (
    <TextField
      label="Least matching hours"
      suffix="h"
      inputMode="decimal"
      hint="With 4, a shift with 3 matching hours gets nothing."
      {...own}
    />
  ),
  exclusive: ({ own, field }) =>
    field("pay").value !== "perShiftMinor" && (
      <Toggle
        label="Competes instead of adding"
        hint="Sunday at ×2 and overtime at ×1.5 pay ×2, not ×2.5."
        {...own}
      />
    ),
};

/** The control for one field of a rule type. `field(name)` gives any field's value, error and handler. */
export default function RuleTerm({ type, name, field, isOption = false }) {
  return CONTROLS[name]({ type, own: field(name), field, isOption });
}
