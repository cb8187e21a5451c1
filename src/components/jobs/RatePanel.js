import { useState } from "react";

import { withRaise } from "../../pay/history";
import { rateHint } from "../../words/jobWords";
import RateField from "../forms/RateField";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import JobField, { editJobForm } from "./JobField";
import RaiseSheet from "./RaiseSheet";
import RateHistory from "./RateHistory";
import TermChange from "./TermChange";

/** The job's name and today's rate, with the rate's history folded away. */
export default function RatePanel({ form, isNew, today }) {
  const currency = useFormState(form, ({ typed }) => typed.currency);
  const hint = useFormState(form, ({ record }) => rateHint(record, today));
  const hasRaises = useFormState(form, ({ record }) => record.rateChanges.length > 0);
  const [opened, setOpened] = useState(null);

  /** Puts `next` in place of the `old` rate; either may be null. The starting rate has no `from`. */
  const replace = (old, next) => {
    const { record, errors } = form.getState();
    const others = record.rateChanges.filter(({ from }) => from !== old?.from);
    const rates = {
      currency,
      baseRateMinor: next && !next.from ? next.rateMinor : record.baseRateMinor,
      rateChanges: next?.from ? withRaise(others, next) : others,
    };
    editJobForm(form, { rates });
    // A new job's typed rate is in its history by now.
    if (isNew && !errors.rateMinor) form.update({ rateMinor: null });
    setOpened(null);
  };

  return (
    <Panel>
      <JobField
        form={form}
        name="name"
        label="Job name"
        placeholder="Employer or role"
        autoCapitalize="words"
      />
      <JobField
        form={form}
        name="rateMinor"
        as={RateField}
        label="Hourly rate"
        currency={currency}
        hint={hint}
      />
      <TermChange term="rate" />
      {hasRaises && (
        <RateHistory form={form} today={today} onOpen={setOpened} onRemove={(rate) => replace(rate, null)} />
      )}
      <ActionButton
        title="Add a raise"
        icon="trending-up"
        variant="outline"
        compact
        onPress={() => setOpened({ isNew: true, from: today, rateMinor: null })}
      />
      {opened && (
        <RaiseSheet
          rate={opened}
          currency={currency}
          onSave={(next) => replace(opened.isNew ? null : opened, next)}
          onClose={() => setOpened(null)}
        />
      )}
    </Panel>
  );
}
