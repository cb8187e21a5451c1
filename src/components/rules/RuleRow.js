import { space } from "../../constants/tokens";
import { rateForRule } from "../../pay/engine/terms";
import { ruleDoubts } from "../../pay/ruleDoubts";
import { ruleSentence } from "../../words/ruleSentence";
import { ruleStanding } from "../../words/ruleStanding";
import { ruleName } from "../../words/ruleWords";
import Toggle from "../forms/Toggle";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import Tappable from "../ui/Tappable";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import RuleHistory from "./RuleHistory";
import RuleWarnings from "./RuleWarnings";

// Two rules often share some hours on purpose, so that is pointed out only while editing.
const isLasting = ({ reason }) => !["sharedHours", "sharedDays", "sharedEntries"].includes(reason);

/** A rule as it stands today among the job's `others`. One that has ended has no `onSwitch`. */
export default function RuleRow({ rule, versions, others, job, today, onOpen, onSwitch }) {
  const styles = useStyles();
  const name = ruleName(rule);
  const rate = rateForRule(job, rule, today);
  const standing = ruleStanding(rule, versions[versions.indexOf(rule) + 1], today);
  const doubts = rule.enabled && onSwitch ? ruleDoubts(rule, others, job, rate).filter(isLasting) : [];
  return (
    <Stack style={styles.rule}>
      <Inline gap={space.md}>
        <Tappable onPress={() => onOpen(rule)} style={styles.words}>
          <Inline gap={space.xs}>
            <Txt variant="strong" color={rule.enabled ? "text" : "textSoft"} style={styles.name}>
              {name}
            </Txt>
            <Icon name="create-outline" size={15} />
          </Inline>
          <Txt variant="small">{ruleSentence(rule, job, rate)}</Txt>
          {standing ? <Txt variant="caption">{standing}</Txt> : null}
        </Tappable>
        {onSwitch ? (
          <Toggle bare label={`Use ${name}`} value={rule.enabled} onChange={(isOn) => onSwitch(rule, isOn)} />
        ) : null}
      </Inline>
      <RuleWarnings doubts={doubts} />
      {versions.length > 1 ? (
        <RuleHistory name={name} versions={versions} job={job} today={today} onOpen={onOpen} />
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  rule: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.field },
  words: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
}));
