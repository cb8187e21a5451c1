import { space } from "../../constants/tokens";
import { versionOn, versionsByRule } from "../../pay/plan/ruleVersions";
import { kindOf } from "../../pay/rules/ruleTypes";
import { useToday } from "../../store/appStore";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { KIND_LOOKS } from "./kindLooks";
import RuleRow from "./RuleRow";
import { useRuleChange } from "./useRuleChange";

/** Each of a job's rules once, as it stands today. `onOpen` gets the version to edit, or nothing to add a rule. */
export default function RuleList({ job, rules, onOpen }) {
  const today = useToday(job.timezone);
  const { sheet, begin } = useRuleChange(job);

  const all = versionsByRule(rules).map((versions) => ({ versions, rule: versionOn(versions, today) }));
  const hasEnded = ({ rule }) => Boolean(rule.to) && rule.to < today;
  const ended = all.filter(hasEnded);
  const current = all.filter((entry) => !hasEnded(entry));
  const standing = current.map(({ rule }) => rule);

  const onSwitch = (rule, isOn) => begin(isOn ? "on" : "off", rule);
  const row = (entry) => (
    <RuleRow
      key={entry.rule.ruleId}
      {...entry}
      others={standing}
      job={job}
      today={today}
      onOpen={onOpen}
      onSwitch={hasEnded(entry) ? null : onSwitch}
    />
  );

  return (
    <Panel title="Pay rules">
      {current.length === 0 ? (
        <Txt variant="small">
          With no rules, every hour is paid at the hourly rate. Add overtime, nights, weekends and more.
        </Txt>
      ) : null}
      {Object.entries(KIND_LOOKS).map(([kind, { label, icon, tone }]) => {
        const ofKind = current.filter(({ rule }) => kindOf(rule) === kind);
        return ofKind.length === 0 ? null : (
          <Stack key={kind}>
            <Inline gap={space.xs}>
              <Icon name={icon} size={15} color={tone} />
              <Txt variant="label" color={tone}>
                {label}
              </Txt>
            </Inline>
            {ofKind.map(row)}
          </Stack>
        );
      })}
      {ended.length > 0 ? (
        <Fold
          title={`Ended rules (${ended.length})`}
          detail="They still apply to earlier shifts."
          gap={space.sm}
        >
          {ended.map(row)}
        </Fold>
      ) : null}
      <ActionButton title="Add a rule" icon="add" variant="secondary" onPress={() => onOpen()} />
      {sheet}
    </Panel>
  );
}
