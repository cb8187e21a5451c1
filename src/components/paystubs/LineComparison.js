import { useState } from "react";

import { space } from "../../constants/tokens";
import { compareLines } from "../../paystub/check/lineComparison";
import { labelText, meaningName, printedFigures, trackedFigures } from "../../words/earningsLineWords";
import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { statusLook } from "./comparisonLooks";
import LabelMeaning from "./LabelMeaning";

/** The stubs' earnings lines beside the breakdown. A label that the job has not met is asked about. */
export default function LineComparison({ statement, comparison }) {
  const [showsLabels, setShowsLabels] = useState(false);
  const { job, rules, stubs } = statement;
  const compared = compareLines(statement, comparison);
  if (!compared) {
    return stubs.some(({ lines }) => lines.length > 0) ? (
      <Txt variant="small">
        Earnings lines are compared only when every paystub here has them, with any back pay on a line of its
        own.
      </Txt>
    ) : null;
  }

  const { rows, labels } = compared;
  return (
    <Panel title="Line by line">
      {rows.map(({ meaning, printedAs, tracked, stub, status }) => (
        <Stack key={meaning} gap={space.xs} testID={`line ${meaningName(meaning, rules)}`}>
          <Inline spread wrap>
            <Txt variant="strong">{meaningName(meaning, rules)}</Txt>
            <Pill {...statusLook(status)} />
          </Inline>
          <Txt variant="small" figures>{`Tracked: ${trackedFigures(tracked, job.currency)}`}</Txt>
          <Txt variant="small" figures>
            {stub
              ? `Paystub (${printedAs.map(labelText).join(", ")}): ${printedFigures(stub, job.currency)}`
              : "Paystub: no such line"}
          </Txt>
        </Stack>
      ))}
      {labels
        .filter(({ meaning }) => showsLabels || !meaning)
        .map((line) => (
          <LabelMeaning key={line.label} line={line} statement={statement} />
        ))}
      {!showsLabels && labels.some(({ meaning }) => meaning) && (
        <ActionButton
          title="Change what a label means"
          variant="outline"
          compact
          onPress={() => setShowsLabels(true)}
        />
      )}
    </Panel>
  );
}
