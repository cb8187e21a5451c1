import { leadsTo } from "../../pay/plan/ruleVersions";
import { saveRules } from "../../store/actions/rules";
import { ruleName } from "../../words/ruleWords";
import { useEditor } from "../forms/useEditor";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Page from "../ui/Page";
import { offerUndo } from "../ui/toasts";
import RuleFooter from "./RuleFooter";
import RuleOutcome from "./RuleOutcome";
import { useRuleAnswers } from "./RulePlan";
import { useRuleChange } from "./useRuleChange";

const REMOVAL_TITLES = {
  delete: "Delete rule",
  deleteVersion: "Delete this version",
  takeBack: "Take this change back",
};

function removalOf(saved, versions, isOtherVersion) {
  if (!isOtherVersion) return "delete";
  return versions.some((version) => leadsTo(version, saved)) ? "takeBack" : "deleteVersion";
}

/** The page around a rule's fields, which saves and deletes. `saved` is the version being edited, if any. */
export default function RulePage({ form, job, today, saved, seen, isOtherVersion, children }) {
  const count = useFormState(form, ({ record }) => record.length);
  const { changeOf, hasAnswered } = useRuleAnswers();
  const editor = useEditor(form, hasAnswered);
  const { sheet, begin } = useRuleChange(job, () => editor.finish(() => true));
  const removal = removalOf(saved, seen.rules, isOtherVersion);
  const write = async (rules) => {
    const undo = await saveRules(rules, { ...changeOf(rules), seen });
    if (saved && (hasAnswered || form.getState().isChanged))
      offerUndo(`“${ruleName(rules[0])}” changed`, undo);
    return undo && rules;
  };
  const save = (leave) => editor.save(write, leave);

  return (
    <Page
      tag={job.name || "New job"}
      title={saved ? "Edit pay rule" : "New pay rule"}
      footer={<RuleFooter isNew={!saved} count={count} onSave={save} />}
    >
      {children}
      <RuleOutcome job={job} today={today} />
      {saved ? (
        <ActionButton
          title={REMOVAL_TITLES[removal]}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => begin(removal, saved)}
        />
      ) : null}
      {sheet}
    </Page>
  );
}
