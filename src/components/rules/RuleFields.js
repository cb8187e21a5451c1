import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { RULE_WORDS } from "../../words/ruleWords";
import { isSet } from "../../records/validation";
import AmountField from "../forms/AmountField";
import Chips from "../forms/Chips";
import Fold from "../ui/Fold";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import TextField from "../forms/TextField";
import WhenField from "../forms/WhenField";
import RuleTerm from "./RuleTerm";

const PAY_LABELS = {
  multiplier: "Multiplier",
  extraPerHourMinor: "Extra per hour",
  perShiftMinor: "Extra per shift",
};
const PAY_CHOICES = { multiplier: "× rate", extraPerHourMinor: "+ per hour", perShiftMinor: "+ per shift" };

/** One rule's form. Once it is valid, it reads back as a `sentence`, with any `warnings`. */
export default function RuleFields({ rule, field, currency, sentence, warnings }) {
  const { type } = rule;
  const { terms, options, pays } = RULE_TYPES[type];
  const pay = field("pay").value;
  const rarer = [...options, "name", "from", "to"];

  return (
    <Panel title={RULE_WORDS[type].title} style={{ paddingBottom: 0 }}>
      {terms.map((name) => (
        <RuleTerm key={name} type={type} name={name} field={field} />
      ))}
      {pays.length > 0 && (
        <>
          <Chips
            label="Paid as"
            options={pays.map((value) => ({ value, label: PAY_CHOICES[value] }))}
            {...field("pay")}
          />
          {pay === "multiplier" ? (
            <TextField
              label={PAY_LABELS[pay]}
              prefix="×"
              inputMode="decimal"
              hint="1.5 is time and a half; 1.1 adds 10%."
              {...field(pay)}
            />
          ) : (
            <AmountField label={PAY_LABELS[pay]} currency={currency} {...field(pay)} />
          )}
        </>
      )}
      {sentence ? <Notice tone="success">{sentence}</Notice> : null}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      <Fold
        divided
        title="More options"
        startsOpen={options.some((name) => isSet(rule[name]))}
        hasError={rarer.some((name) => field(name).error)}
      >
        {options.map((name) => (
          <RuleTerm key={name} type={type} name={name} field={field} isOption />
        ))}
        <TextField
          label="Rule name"
          hint="Labels its line in the breakdown: “Nights”, say."
          {...field("name")}
        />
        <WhenField
          optional
          label="First day in force"
          hint="The day a new contract starts, say."
          {...field("from")}
        />
        <WhenField
          optional
          label="Last day in force"
          hint="The end of a holiday-season premium, say."
          {...field("to")}
        />
      </Fold>
    </Panel>
  );
}
