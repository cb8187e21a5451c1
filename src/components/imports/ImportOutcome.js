import { useState } from "react";

import { describeDoubt, describeSkip, importedRow, outcomeSummary } from "../../words/importWords";
import { plural } from "../../utils/numbers";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";

const FIRST_ROWS = 10;
const ROWS_PER_TAP = 100;

const ROUTINE_REASONS = [
  "title",
  "heading",
  "total",
  "summary",
  "notShift",
  "noTimes",
  "exists",
  "otherPerson",
  "otherJob",
];

const isRoutine = ({ reason }) => ROUTINE_REASONS.includes(reason);

const troubleFirst = (skipped) => [
  ...skipped.filter((skip) => !isRoutine(skip)),
  ...skipped.filter(isRoutine),
];

/** The start of a long list, and more on request. Only the rows shown are put into words. */
function SomeRows({ items, rowOf }) {
  const [most, setMost] = useState(FIRST_ROWS);
  const hidden = items.length - most;
  return (
    <Stack gap={0}>
      {items.slice(0, most).map((item, index) => (
        <ListRow key={index} divided {...rowOf(item)} />
      ))}
      {hidden > 0 && (
        <ActionButton
          title={`Show ${Math.min(hidden, ROWS_PER_TAP)} more`}
          variant="outline"
          compact
          onPress={() => setMost(most + ROWS_PER_TAP)}
        />
      )}
    </Stack>
  );
}

/** The shifts as they were read, the rows to look at again, and every row that stays out. */
export default function ImportOutcome({ preview: { outcome, review, jobs } }) {
  const records = [...outcome.shifts, ...outcome.bonuses];
  const doubted = outcome.shifts.filter(({ doubts }) => doubts.length > 0);
  const { title, detail } = outcomeSummary(outcome, review);
  return (
    <Panel testID="import outcome">
      <Stack gap={2}>
        <Txt variant="heading" role="heading" aria-level={2} figures>
          {title}
        </Txt>
        {detail ? <Txt variant="small">{detail}</Txt> : null}
      </Stack>
      <Stack gap={0}>
        {doubted.length > 0 && (
          <Fold divided icon="warning" tone="warning" title={`${plural(doubted.length, "row")} to check`}>
            <SomeRows
              items={doubted}
              rowOf={({ line, doubts }) => ({
                title: `Line ${line}`,
                detail: doubts.map(describeDoubt).join(" "),
              })}
            />
          </Fold>
        )}
        {outcome.skipped.length > 0 && (
          <Fold
            divided
            icon="remove-circle"
            tone="warning"
            title={`${plural(outcome.skipped.length, "row")} not imported`}
            startsOpen={records.length === 0}
          >
            <SomeRows
              items={troubleFirst(outcome.skipped)}
              rowOf={(skip) => ({ title: `Line ${skip.line}`, detail: describeSkip(skip) })}
            />
          </Fold>
        )}
        <SomeRows items={records} rowOf={(record) => importedRow(record, jobs)} />
      </Stack>
    </Panel>
  );
}
