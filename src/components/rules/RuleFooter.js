import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { space } from "../../constants/tokens";
import { formatDate, formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { ruleName } from "../../words/ruleWords";
import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import Txt from "../ui/Txt";
import { useRuleOutcome } from "./RulePlan";

const gross = ({ grossEstimate, job }) => formatMoney(grossEstimate, job.currency);

function firstDayIn({ plan, dates }) {
  if (!plan || plan.refusal) return null;
  return plan.notes.find(({ kind }) => kind === "wholePeriods")?.date ?? dates.rules?.from;
}

/** Stays in view while the first day and the preview are scrolled away, or under the keyboard. */
function Amounts() {
  const { effect, preview } = useRuleOutcome();
  const from = firstDayIn(preview);
  if (!effect && !from) return null;
  return (
    <Txt variant="small" figures center>
      {effect
        ? `${formatRange(effect)}: ${gross(effect.before)} → ${gross(effect.after)}`
        : `This applies from ${formatDate(from)}.`}
    </Txt>
  );
}

/** `onSave(leave)` saves the form's `count` rules, and then calls `leave` with them. */
export default function RuleFooter({ isNew, count, onSave }) {
  const navigation = useNavigation();
  // A new rule was reached through the chooser.
  const leave = () => navigation.pop(isNew ? 2 : 1);
  const addAnother = (rules) =>
    navigation.popTo(
      "RuleChooser",
      { added: { id: rules[0].id, names: rules.map(ruleName) } },
      { merge: true },
    );
  return (
    <>
      <Amounts />
      <Inline style={styles.buttons}>
        {isNew ? (
          <ActionButton
            title="Save, add another"
            variant="secondary"
            style={styles.button}
            onPress={() => onSave(addAnother)}
          />
        ) : null}
        <ActionButton
          title={count > 1 ? "Save rules" : "Save rule"}
          icon="checkmark"
          style={styles.button}
          onPress={() => onSave(leave)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flex: 1, paddingHorizontal: space.sm },
});
