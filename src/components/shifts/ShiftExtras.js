import { useState } from "react";

import AmountField from "../forms/AmountField";
import FormField from "../forms/FormField";
import RateField from "../forms/RateField";
import Toggle from "../forms/Toggle";
import { useFormState } from "../forms/useForm";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import TimedTags from "./TimedTags";

const averages = ({ overtimeBase }) => Boolean(overtimeBase?.endsWith("Average"));

const inUse = (values) => ({
  rate: values.rateMinor !== "",
  timedTags: values.timedTags.length > 0,
  tipOut: values.tipOutMinor !== "",
  noAutoBreak: values.noAutoBreak,
  bankOvertime: values.bankOvertime,
  discretionary: values.bonusDiscretionary,
});

/** The shift's rarer options, one tap away. Those that neither the job's rules nor the shift use are left out. */
export default function ShiftExtras({ form, job, uses, isWork }) {
  const [opened] = useState(() => inUse(form.getState().values));
  const used = useFormState(form, ({ values }) => inUse(values));
  const hasTips = useFormState(form, ({ values }) => values.tipsMinor !== "" || values.cashTipsMinor !== "");
  const hasError = useFormState(form, ({ shown }) =>
    Object.keys(shown).some(
      (name) => /^(rateMinor|timedTags)/.test(name) || (name === "tipOutMinor" && !uses.hasWageFloor),
    ),
  );
  const offers = (option, isUseful) => isUseful || used[option] || opened[option];
  const offered = {
    timedTags: isWork && offers("timedTags", uses.timedTags.length > 0),
    tipOut: !uses.hasWageFloor && offers("tipOut", hasTips),
    noAutoBreak: isWork && offers("noAutoBreak", uses.hasAutoBreak),
    bankOvertime: isWork && offers("bankOvertime", uses.hasOvertime),
    discretionary: isWork && offers("discretionary", [job, ...job.pastOptions].some(averages)),
  };
  const detail = [
    "Other rate",
    offered.timedTags && "tag for part of it",
    offered.tipOut && "tip-out",
    offered.noAutoBreak && "no break",
  ];

  return (
    <Panel tight>
      <Fold
        icon="options-outline"
        title="More options"
        detail={detail.filter(Boolean).join(", ")}
        startsOpen={Object.values({ ...opened, tipOut: opened.tipOut && offered.tipOut }).some(Boolean)}
        hasError={hasError}
      >
        {offered.timedTags && <TimedTags form={form} tags={uses.timedTags} />}
        {offered.tipOut && (
          <FormField
            form={form}
            name="tipOutMinor"
            as={AmountField}
            label="Tip-out"
            hint="Tips that you passed on."
            currency={job.currency}
          />
        )}
        {offered.noAutoBreak && (
          <FormField
            form={form}
            name="noAutoBreak"
            as={Toggle}
            label="Worked through the break"
            hint="No automatic break is taken off."
          />
        )}
        {offered.bankOvertime && (
          <FormField
            form={form}
            name="bankOvertime"
            as={Toggle}
            label="Bank the overtime"
            hint="Its overtime hours are taken as time off, not paid."
          />
        )}
        {offered.discretionary && (
          <FormField
            form={form}
            name="bonusDiscretionary"
            as={Toggle}
            label="Discretionary bonus"
            hint="Keeps this bonus out of an average overtime rate."
          />
        )}
        <FormField
          form={form}
          name="rateMinor"
          as={RateField}
          label="Other hourly rate"
          currency={job.currency}
          hint="For this entry only. Left blank, the usual rate applies."
        />
      </Fold>
    </Panel>
  );
}
