import { useAppStore } from "../../store/appStore";
import { weekdayName } from "../../utils/dates";
import { OPTION_NAMES, OVERTIME_BASES } from "../../words/jobWords";
import RateField from "../forms/RateField";
import SelectField from "../forms/SelectField";
import Toggle from "../forms/Toggle";
import { useFormState } from "../forms/useForm";
import { WEEKDAY_OPTIONS } from "../forms/weekdayOptions";
import WhenField from "../forms/WhenField";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import JobField from "./JobField";
import TermChange from "./TermChange";
import TermHistory from "./TermHistory";

function OptionFields({ form }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const currency = useFormState(form, ({ typed }) => typed.currency);
  const base = useFormState(form, ({ typed }) => typed.overtimeBase);
  const option = (name) => ({ form, name, label: OPTION_NAMES[name] });
  return (
    <>
      <JobField
        {...option("weekStart")}
        as={SelectField}
        options={[{ value: null, label: `${weekdayName(weekStart)} (from Settings)` }, ...WEEKDAY_OPTIONS]}
      />
      <JobField
        {...option("dayStartsAt")}
        as={WhenField}
        mode="time"
        optional
        hint="Midnight splits a night shift into two days. Left blank, a shift stays whole."
      />
      <JobField
        {...option("overtimeBase")}
        as={SelectField}
        options={OVERTIME_BASES}
        hint={(OVERTIME_BASES.find(({ value }) => value === base) ?? OVERTIME_BASES[0]).hint}
      />
      <JobField
        {...option("overtimeMinRateMinor")}
        as={RateField}
        currency={currency}
        hint="For a tipped wage: at 3 an hour with a base of 8, time and a half adds 4."
      />
      <JobField
        {...option("leaveCounts")}
        as={Toggle}
        hint="With 8 hours of leave in a week, overtime after 40 starts at 32 hours worked."
      />
    </>
  );
}

/** How this employer counts and prices overtime. */
export default function PayOptions({ form, job }) {
  const hasError = useFormState(form, ({ shown }) => Boolean(shown.overtimeMinRateMinor));
  return (
    <Panel tight>
      <Fold
        icon="options-outline"
        title="Overtime options"
        detail="Week start, work day, base rate, leave"
        hasError={hasError}
      >
        <OptionFields form={form} />
        <TermChange term="options" />
        <TermHistory job={job} term="options" />
      </Fold>
    </Panel>
  );
}
