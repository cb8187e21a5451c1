import { BARE_KINDS, pointerFor, searchChoices } from "../../words/ruleSearch";
import { SITUATIONS } from "../../words/ruleSituations";
import { useAfterFrame } from "../ui/afterFrame";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { lookOf } from "./kindLooks";

const FIRST_SCREENFUL = 10;
const NO_MATCH = "Nothing matches that. Try another word, or start from one of these kinds of rule.";

function ChoiceRow({ choice: { title, detail, rules }, onChoose }) {
  const { icon, tone } = lookOf(rules[0]);
  return (
    <ListRow
      divided
      icon={icon}
      tone={tone}
      title={title}
      detail={detail}
      label={title}
      accessibilityHint={detail}
      onPress={() => onChoose(title)}
    />
  );
}

function Choices({ title, choices, onChoose }) {
  return (
    <Panel title={title} tight>
      {choices.map((choice) => (
        <ChoiceRow key={choice.title} choice={choice} onChoose={onChoose} />
      ))}
    </Panel>
  );
}

/** The situations that match a `search`, or all of them and then the bare kinds. `onChoose` gets a title. */
export default function RuleChooser({ search, onChoose }) {
  const isWhole = useAfterFrame(true, false);
  const found = search.trim() ? searchChoices(search) : null;
  const remark = pointerFor(search) ?? (found?.length === 0 && NO_MATCH);
  return (
    <>
      <Txt variant="small">These are examples to edit, not advice. Enter what your own job pays.</Txt>
      {remark ? <Notice>{remark}</Notice> : null}
      {found?.length === 0 ? null : (
        <Choices
          title={found ? "Matches" : "Everyday situations"}
          choices={found ?? (isWhole ? SITUATIONS : SITUATIONS.slice(0, FIRST_SCREENFUL))}
          onChoose={onChoose}
        />
      )}
      {isWhole && !found?.length ? (
        <Choices title="Kinds of rule" choices={BARE_KINDS} onChoose={onChoose} />
      ) : null}
    </>
  );
}
