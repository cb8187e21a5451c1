import { space } from "../../constants/tokens";
import { hasEnded } from "../../pay/history";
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

/** A job's rules by kind, with ended ones folded away. `onOpen` gets the rule to edit, or nothing to add one. */
export default function RuleList({ job, rules, onOpen }) {
  const today = useToday(job.timezone);
  const ended = rules.filter((rule) => hasEnded(rule, today));
  const current = rules.filter((rule) => !ended.includes(rule));
  const row = (rule) => (
    <RuleRow
      key={rule.id}
      rule={rule}
      rules={rules}
      job={job}
      today={today}
      hasEnded={ended.includes(rule)}
      onEdit={onOpen}
    />
  );

  return (
    <Panel title="Pay rules">
      {current.length === 0 && (
        <Txt variant="small">
          With no rules, every hour is paid at the hourly rate. Add overtime, nights, weekends and more.
        </Txt>
      )}
      {Object.entries(KIND_LOOKS).map(([kind, { label, icon, tone }]) => {
        const ofKind = current.filter((rule) => kindOf(rule) === kind);
        return (
          ofKind.length > 0 && (
            <Stack key={kind}>
              <Inline gap={space.xs}>
                <Icon name={icon} size={15} color={tone} />
                <Txt variant="label" color={tone}>
                  {label}
                </Txt>
              </Inline>
              {ofKind.map(row)}
            </Stack>
          )
        );
      })}
      {ended.length > 0 && (
        <Fold
          title={`Ended rules (${ended.length})`}
          detail="They still apply to earlier shifts."
          gap={space.sm}
        >
          {ended.map(row)}
        </Fold>
      )}
      <ActionButton title="Add a rule" icon="add" variant="secondary" onPress={() => onOpen()} />
    </Panel>
  );
}
