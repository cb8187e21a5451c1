import { plural } from "../../utils/numbers";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { useRotaReview } from "./RotaReview";

/** How many shifts the form's rota adds and skips, for the footer. */
export default function RotaCount({ form }) {
  const review = useRotaReview(form);
  return (
    <Stack grow gap={0} testID="rota count" aria-live="polite">
      <Txt variant="title" figures>
        {review ? plural(review.accepted.length, "shift") : "–"}
      </Txt>
      {review?.skipped.length > 0 && (
        <Txt variant="small" color="warning">{`${review.skipped.length} skipped`}</Txt>
      )}
    </Stack>
  );
}
