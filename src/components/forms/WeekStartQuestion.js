import SelectField from "./SelectField";
import { WEEKDAY_OPTIONS } from "./weekdayOptions";

export default function WeekStartQuestion(props) {
  return (
    <SelectField
      label="Which day does this employer's week start?"
      hint="Weekly overtime is counted from this day. It is usually the day on which pay periods start."
      options={WEEKDAY_OPTIONS}
      {...props}
    />
  );
}
