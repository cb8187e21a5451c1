import { previewShift } from "../../pay/shifts/preview";
import { footerTexts } from "../../words/previewWords";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { useShiftPreview } from "./ShiftPreview";

/** What saving adds to the period, for the editor's footer. */
export default function ShiftAddition({ isNew }) {
  const { review, plan, shiftId } = useShiftPreview();
  const preview = plan && previewShift(plan, shiftId);
  const { figure, caption } = preview
    ? footerTexts(preview, isNew)
    : { figure: "–", caption: review?.skipped.length > 0 ? "That time is taken" : "No estimate yet" };
  return (
    <Stack grow gap={0} testID="shift estimate" aria-live="polite">
      <Txt variant="title" figures>
        {figure}
      </Txt>
      <Txt variant="small" figures>
        {caption}
      </Txt>
    </Stack>
  );
}
