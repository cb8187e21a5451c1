import { space } from "../../constants/tokens";
import { formatRange } from "../../utils/dates";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import ChangedShifts from "./ChangedShifts";
import PreviewLines from "./PreviewLines";
import RuleExample from "./RuleExample";

function Frame({ title, children }) {
  return (
    <Panel testID="preview" title={title} style={{ gap: space.md }}>
      {children}
    </Panel>
  );
}

/**
 * The edited `rules` on the user's shifts: the `effect` of the edit, or with no edit the lines that they have
 * in the `statement`. Where neither shows them, on an example.
 */
export default function RulePreview({ rules, effect, statement, job, today }) {
  if (effect) {
    return (
      <Frame title="On your shifts">
        <ChangedShifts effect={effect} />
      </Frame>
    );
  }
  const lines = statement?.lines.filter((line) => rules.some(({ id }) => id === line.rule?.id)) ?? [];
  if (lines.length > 0) {
    return (
      <Frame title="On your shifts">
        <Txt variant="small">{formatRange(statement)}</Txt>
        <PreviewLines lines={lines} currency={job.currency} />
      </Frame>
    );
  }
  return (
    <Frame title="On an example">
      {rules.map((rule) => (
        <RuleExample key={rule.id} rule={rule} job={job} today={today} />
      ))}
    </Frame>
  );
}
