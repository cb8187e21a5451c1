import { space } from "../../constants/tokens";
import { ruleWarnings } from "../../words/ruleWarnings";
import { ruleName, ruleSentence } from "../../words/ruleWords";
import { rateForRule } from "../../pay/engine/terms";
import { switchRule } from "../../store/actions/rules";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import Toggle from "../forms/Toggle";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import { themedStyles } from "../ui/theme";

/** A rule in a job's list: its sentence, which opens it, and unless it `hasEnded` its switch. */
export default function RuleRow({ rule, rules, job, today, hasEnded = false, onEdit }) {
  const styles = useStyles();
  const run = useAction();
  const name = ruleName(rule);
  const rate = rateForRule(job, rule, today);
  const warnings = rule.enabled && !hasEnded ? ruleWarnings(rule, rules, rate) : [];
  return (
    <Stack style={styles.rule}>
      <Inline gap={space.md}>
        <Tappable onPress={() => onEdit(rule)} style={styles.words}>
          <Inline gap={space.xs}>
            <Txt variant="strong" color={rule.enabled ? "text" : "textSoft"} style={styles.name}>
              {rule.enabled ? name : `${name} (off)`}
            </Txt>
            <Icon name="create-outline" size={15} />
          </Inline>
          <Txt variant="small">{ruleSentence(rule, job, rate)}</Txt>
        </Tappable>
        {!hasEnded && (
          <Toggle
            bare
            label={`Use ${name}`}
            value={rule.enabled}
            onChange={(on) => run(() => switchRule(rule, on))}
          />
        )}
      </Inline>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  rule: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.field },
  words: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
}));
