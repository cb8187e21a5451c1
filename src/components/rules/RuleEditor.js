import { replaceRule } from "../../pay/history";
import { ruleWarnings } from "../../words/ruleWarnings";
import { ruleSentence } from "../../words/ruleWords";
import { rateForRule } from "../../pay/engine/terms";
import { hasErrors } from "../../records/validation";
import { useToday } from "../../store/appStore";
import { deleteRule, saveRules, termsOfJob } from "../../store/actions/rules";
import { formatMoney } from "../../utils/money";
import ActionButton from "../ui/ActionButton";
import Page from "../ui/Page";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useEditor } from "../forms/useEditor";
import { useWholeForm } from "../forms/useForm";
import RuleFields from "./RuleFields";
import { fieldsOfRule, readRulesValues, toRulesValues } from "./ruleForm";
import TermsPreview from "./TermsPreview";
import { useTermsPreview } from "./useTermsPreview";

/** The form for one saved rule, or for the new rules of a starting point. */
export default function RuleEditor({ rules: originals, isNew }) {
  const { job, rules } = termsOfJob(originals[0].jobId);
  const today = useToday(job.timezone);
  const form = useWholeForm(
    () => toRulesValues(originals, job.currency),
    (values) => readRulesValues(values, originals, job),
  );
  const { save, finish } = useEditor(form);

  const valid = form.readings.filter(({ errors }) => !hasErrors(errors)).map(({ record }) => record);
  const edited = valid.reduce((list, rule) => replaceRule(list, rule.id, rule), rules);
  const preview = useTermsPreview({ job, rules }, form.isValid ? { job, rules: edited } : null);
  const gross = ({ grossEstimate }) => formatMoney(grossEstimate, job.currency);

  const remove = async () => offerUndo("Rule deleted", await deleteRule(originals[0]));

  const footer = (
    <>
      {preview && (
        <Txt variant="small" figures center>
          {`${preview.isSample ? "Sample week" : "This period"}: ${gross(preview.before)} → ${gross(preview.after)}`}
        </Txt>
      )}
      <ActionButton
        title={originals.length > 1 ? "Save rules" : "Save rule"}
        icon="checkmark"
        onPress={() => save(saveRules)}
      />
    </>
  );

  return (
    <Page tag={job.name || "New job"} title={isNew ? "New pay rule" : "Edit pay rule"} footer={footer}>
      {form.record.map((rule, index) => {
        const isValid = valid.includes(rule);
        const rate = rateForRule(job, rule, today);
        return (
          <RuleFields
            key={rule.id}
            rule={originals[index]}
            field={fieldsOfRule(form, index)}
            currency={job.currency}
            sentence={isValid && ruleSentence(rule, job, rate)}
            warnings={isValid ? ruleWarnings(rule, edited, rate) : []}
          />
        );
      })}
      {preview && <TermsPreview preview={preview} job={job} />}
      {!isNew && (
        <ActionButton
          title="Delete rule"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => finish(remove)}
        />
      )}
    </Page>
  );
}
