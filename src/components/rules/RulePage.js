import { saveRules } from "../../store/actions/rules";
import { loadStatement } from "../../store/queries/ledgers";
import { usePlan } from "../../store/queries/usePlan";
import { useQuery } from "../../store/queries/useQuery";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import FromWhichDate from "../forms/FromWhichDate";
import { useEditor } from "../forms/useEditor";
import { useFormPreview, useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Page from "../ui/Page";
import Txt from "../ui/Txt";
import RuleFooter from "./RuleFooter";
import RulePreview from "./RulePreview";
import { useRuleChange } from "./useRuleChange";

/** Of the periods that a plan changes, the one around the date, or else the nearest before it. */
function mainEffect(plan, date) {
  const effects = plan?.effects.filter(({ before, after }) => before && after) ?? [];
  return effects.findLast(({ start }) => start <= date) ?? effects[0];
}

/**
 * The page around a rule's fields: its first day, its preview and its footer, which follow the typing while
 * the fields stay as they are. `saved` is the version being edited, and `only` keeps a change to its dates.
 */
export default function RulePage({ form, job, today, saved, seen, period, only, children }) {
  const count = useFormState(form, ({ record }) => record.length);
  const { rules, isChanged } = useFormPreview(form, (state) => ({
    rules: state.isValid ? state.record : null,
    isChanged: state.isChanged,
  }));
  const changeOf = (put) => ({ kind: "rules", jobId: job.id, put, period, only });
  const preview = usePlan(rules && changeOf(rules));
  const effect = mainEffect(preview.plan, period ?? today);
  const { data: statement } = useQuery(loadStatement, job.id, today);

  const editor = useEditor(form, preview.isChanged);
  const { sheet, begin } = useRuleChange(job, () => editor.finish(() => true));
  const save = (leave) =>
    editor.save(
      async (put) => (await saveRules(put, { ...preview.complete(changeOf(put)), seen })) && put,
      leave,
    );

  const gross = ({ grossEstimate }) => formatMoney(grossEstimate, job.currency);
  const footer = (
    <>
      {effect ? (
        <Txt variant="small" figures center>
          {`${formatRange(effect)}: ${gross(effect.before)} → ${gross(effect.after)}`}
        </Txt>
      ) : null}
      <RuleFooter isNew={!saved} count={count} onSave={save} />
    </>
  );

  return (
    <Page tag={job.name || "New job"} title={saved ? "Edit pay rule" : "New pay rule"} footer={footer}>
      {children}
      <FromWhichDate preview={preview} term="rules" />
      {rules && preview.plan && statement !== undefined ? (
        <RulePreview
          rules={rules}
          effect={effect}
          statement={isChanged ? null : statement}
          job={job}
          today={today}
        />
      ) : null}
      {saved ? (
        <ActionButton
          title={only ? "Delete this version" : "Delete rule"}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => begin(only ? "deleteVersion" : "delete", saved)}
        />
      ) : null}
      {sheet}
    </Page>
  );
}
