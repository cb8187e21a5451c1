import { ruleUses } from "../../pay/ruleUses";
import { useAppStore } from "../../store/appStore";
import { formatRate } from "../../utils/money";
import { shiftTimesText } from "../../words/shiftRows";
import Chips from "../forms/Chips";
import FormField from "../forms/FormField";
import { useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import Columns from "../ui/Columns";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { shiftValues } from "./rotaForm";
import ShiftTags from "./ShiftTags";

function labelOf(shift, job) {
  const { breakMinutes, tags, rateMinor } = shift;
  const extras = [
    breakMinutes > 0 && `${breakMinutes} min break`,
    ...tags,
    rateMinor && formatRate(rateMinor, job.currency),
  ];
  return [shiftTimesText(shift, job), ...extras].filter(Boolean).join(" · ");
}

/** The shift that a rota repeats: one of the `usual` ones, or one with other times. */
export default function RotaShift({ form, job, usual }) {
  const allRules = useAppStore((state) => state.rules);
  const uses = ruleUses(allRules.filter(({ jobId }) => jobId === job.id));
  const shift = useFormState(form, ({ values }) => values.shift);
  const isRetimed = useFormState(form, ({ record }) => record.times !== null);
  const isOvernight = useFormState(form, ({ values }) => values.endTime <= values.startTime);
  if (shift && shift.kind !== "work") {
    return (
      <Panel title="Shift">
        <Txt>{labelOf(shift, job)}</Txt>
      </Panel>
    );
  }

  return (
    <Panel title="Shift">
      {usual.length > 1 && (
        <Chips
          label="Usual shifts"
          options={usual.map((each) => ({ value: each.id, label: labelOf(each, job) }))}
          value={isRetimed ? null : shift?.id}
          onChange={(id) =>
            form.update(
              shiftValues(
                usual.find((each) => each.id === id),
                job.timezone,
              ),
            )
          }
        />
      )}
      <Columns>
        <FormField form={form} name="startTime" as={WhenField} mode="time" label="Start time" />
        <FormField
          form={form}
          name="endTime"
          as={WhenField}
          mode="time"
          label="End time"
          hint={isOvernight ? "The next day." : null}
        />
      </Columns>
      <FormField
        form={form}
        name="breakMinutes"
        label="Unpaid break"
        suffix="min"
        placeholder="0"
        inputMode="numeric"
      />
      <ShiftTags form={form} tags={uses.tags} roles={uses.roles} currency={job.currency} />
      {shift?.rateMinor ? (
        <Txt variant="small">{`Paid at its own rate, ${formatRate(shift.rateMinor, job.currency)}.`}</Txt>
      ) : null}
    </Panel>
  );
}
