import { saveRules } from "../../store/actions/rules";
import { useEditor } from "../forms/useEditor";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Page from "../ui/Page";
import RuleFooter from "./RuleFooter";
import RuleOutcome from "./RuleOutcome";
import { useRuleAnswers } from "./RulePlan";
import { useRuleChange } from "./useRuleChange";

/** The page around a rule's fields, which saves and deletes. `saved` is the version being edited, if any. */
export default function RulePage({ form, job, today, saved, seen, isOtherVersion, children }) {
  const count = useFormState(form, ({ record }) => record.length);
  const { changeOf, hasAnswered } = useRuleAnswers();
  const editor = useEditor(form, hasAnswered);
  const { sheet, begin } = useRuleChange(job, () => editor.finish(() => true));
  const save = (leave) =>
    editor.save(async (rules) => (await saveRules(rules, { ...changeOf(rules), seen })) && rules, leave);

  return (
    <Page
      tag={job.name || "New job"}
      title={saved ? "Edit pay rule" : "New pay rule"}
      footer={<RuleFooter isNew={!saved} count={count} onSave={save} />}
    >
      {children}
      <RuleOutcome form={form} job={job} today={today} />
      {saved ? (
        <ActionButton
          title={isOtherVersion ? "Delete this version" : "Delete rule"}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => begin(isOtherVersion ? "deleteVersion" : "delete", saved)}
        />
      ) : null}
      {sheet}
    </Page>
  );
}
