import { formatDate } from "../../utils/dates";
import { ruleDates } from "../../words/ruleDays";
import FormField from "../forms/FormField";
import Toggle from "../forms/Toggle";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { keyOf } from "./ruleForm";

/** When a saved version holds, and if it is off, a way to switch it on. */
export default function RuleStatus({ form, rule, isOtherVersion }) {
  const dates = ruleDates(rule);
  return (
    <>
      {isOtherVersion ? (
        <Notice>{`${dates}. A change to this version holds only for its own dates.`}</Notice>
      ) : null}
      {rule.enabled ? (
        dates && !isOtherVersion && <Txt variant="small">{dates}</Txt>
      ) : (
        <Panel>
          <Notice tone="warning">
            {rule.from
              ? `This rule is switched off from ${formatDate(rule.from)}.`
              : "This rule is switched off."}
          </Notice>
          <FormField form={form} name={keyOf(0, "enabled")} as={Toggle} label="Use this rule" />
        </Panel>
      )}
    </>
  );
}
