import { ruleUses } from "../../pay/ruleUses";
import { LIMITS } from "../../records/validation";
import { useAppStore } from "../../store/appStore";
import { isDate } from "../../utils/calendar";
import AmountField from "../forms/AmountField";
import Chips from "../forms/Chips";
import FormField from "../forms/FormField";
import HoursField from "../forms/HoursField";
import { useFormState } from "../forms/useForm";
import WhenField from "../forms/WhenField";
import Columns from "../ui/Columns";
import Later from "../ui/Later";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import ShiftBreaks from "./ShiftBreaks";
import ShiftExtras from "./ShiftExtras";
import ShiftQuantities from "./ShiftQuantities";
import ShiftTags from "./ShiftTags";
import ShiftTimes from "./ShiftTimes";

const KINDS = [
  { value: "work", label: "Worked" },
  { value: "leave", label: "Paid leave" },
  { value: "standby", label: "On call" },
];

const NO_ROLES = [];

/** The fields of `shift` that the job's rules use on its date. `children` go at the top of the first card. */
export default function ShiftFields({ form, shift, job, children }) {
  const allRules = useAppStore((state) => state.rules);
  const rules = allRules.filter(({ jobId }) => jobId === job.id);
  const uses = useFormState(form, ({ values }) =>
    ruleUses(rules, isDate(values.startDate) ? values.startDate : null),
  );
  const kind = useFormState(form, ({ values }) => values.kind);
  const isWork = kind === "work";
  const hasStandby = ruleUses(rules).hasStandby || [kind, shift.kind].includes("standby");
  const amount = { form, as: AmountField, currency: job.currency };

  return (
    <>
      <Panel>
        {children}
        {shift.source !== "clock" && (
          <FormField
            form={form}
            name="kind"
            as={Chips}
            label="Kind"
            options={hasStandby ? KINDS : KINDS.slice(0, 2)}
          />
        )}
        {kind === "leave" ? (
          <Columns>
            <FormField form={form} name="startDate" errorName="start" as={WhenField} label="Date" />
            <FormField form={form} name="leaveHours" errorName="end" as={HoursField} label="Hours of leave" />
          </Columns>
        ) : (
          <ShiftTimes form={form} />
        )}
        {isWork && <ShiftBreaks form={form} needsTimes={uses.needsBreakTimes} />}
        {kind === "standby" && !uses.hasStandby && (
          <Notice tone="warning">
            This job has no on-call rule on this date, so this time pays nothing.
          </Notice>
        )}
        {kind !== "leave" && (
          <ShiftTags
            form={form}
            tags={isWork ? uses.tags : uses.standbyTags}
            roles={isWork ? uses.roles : NO_ROLES}
            currency={job.currency}
          />
        )}
      </Panel>
      <Panel>
        {isWork && <ShiftQuantities form={form} units={uses.units} />}
        <Columns>
          <FormField {...amount} name="tipsMinor" label="Tips on paycheck" />
          <FormField {...amount} name="cashTipsMinor" label="Cash tips" />
        </Columns>
        {uses.hasWageFloor && (
          <FormField {...amount} name="tipOutMinor" label="Tip-out" hint="Tips that you passed on." />
        )}
        <FormField {...amount} name="bonusMinor" label="Bonus" />
        <FormField form={form} name="note" label="Note" multiline hint={`Up to ${LIMITS.note} characters.`} />
      </Panel>
      <Later>
        <ShiftExtras form={form} job={job} uses={uses} isWork={isWork} />
      </Later>
    </>
  );
}
