import { space } from "../../constants/tokens";
import { RULE_TYPES } from "../../pay/rules/ruleTypes";
import { RULE_WORDS } from "../../words/ruleWords";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import Inline from "../ui/Inline";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { KIND_LOOKS } from "./kindLooks";
import { COMMON_TYPES, STARTING_POINTS } from "./startingPoints";

/** Calls `onChoose` with the terms of the rule or rules to start from. */
export default function RuleChooser({ onChoose }) {
  const typeRow = (type) => {
    const { icon, tone } = KIND_LOOKS[RULE_TYPES[type].kind];
    const { title, example } = RULE_WORDS[type];
    return (
      <ListRow
        key={type}
        divided
        icon={icon}
        tone={tone}
        title={title}
        detail={example}
        onPress={() => onChoose([{ type }])}
      />
    );
  };
  return (
    <>
      <Panel title="Choose a kind of rule" tight>
        {COMMON_TYPES.map(typeRow)}
        <Fold divided gap={0} title="More kinds">
          {Object.keys(RULE_TYPES)
            .filter((type) => !COMMON_TYPES.includes(type))
            .map(typeRow)}
        </Fold>
      </Panel>
      <Panel title="Or start from an example" style={{ gap: space.md }}>
        <Txt variant="small">These are examples to edit, not advice. Enter what your own job pays.</Txt>
        <Inline wrap style={{ rowGap: space.sm }}>
          {STARTING_POINTS.map(({ title, rules }) => (
            <ActionButton
              key={title}
              title={title}
              variant="secondary"
              compact
              style={{ maxWidth: "100%" }}
              onPress={() => onChoose(rules)}
            />
          ))}
        </Inline>
      </Panel>
    </>
  );
}
