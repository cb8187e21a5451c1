import { previewShift } from "../../pay/shifts/preview";
import { knockOnSentence, periodSentence, planSentences } from "../../words/previewWords";
import PlanEffects from "../forms/PlanEffects";
import { useAfterFrame } from "../ui/afterFrame";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import ShiftStory from "../ui/ShiftStory";
import Txt from "../ui/Txt";
import { useShiftPreview } from "./ShiftPreview";

function Explanation({ review, preview }) {
  const { statement, totals, knockOns, elsewhere } = preview;
  const remarks = [...planSentences(review, statement.job), ...knockOns.map(knockOnSentence)];
  return (
    <Panel title="How this shift is paid">
      <ShiftStory totals={totals} job={statement.job} />
      {remarks.map((remark, index) => (
        <Notice key={index}>{remark}</Notice>
      ))}
      <Txt variant="small">{periodSentence(preview)}</Txt>
      {elsewhere.length > 0 && <PlanEffects effects={elsewhere} />}
    </Panel>
  );
}

/** The edited shift's real share of its period, and what saving it does to the records around it. */
export default function ShiftEstimate() {
  // The keyboard covers this, so the footer goes first.
  const { review, plan, shiftId } = useAfterFrame(useShiftPreview());
  const preview = plan && previewShift(plan, shiftId, { explain: true });
  return preview && <Explanation review={review} preview={preview} />;
}
