import { space } from "../../constants/tokens";
import { reviewRota } from "../../store/actions/series";
import { useAppStore } from "../../store/appStore";
import { useQuery } from "../../store/queries/useQuery";
import { formatDay } from "../../utils/dates";
import { skipReason } from "../../words/clashWords";
import { rotaSentences } from "../../words/rotaWords";
import { useFormPreview } from "../forms/useForm";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";

/** What saving the form's rota would do; undefined until that is known. */
export function useRotaReview(form) {
  const rota = useFormPreview(form, ({ isValid, record }) => (isValid ? record : null));
  return useQuery(reviewRota, rota).data;
}

/** The shifts that a rota adds, and each one that it skips, with the reason. */
export default function RotaReview({ form }) {
  const jobs = useAppStore((state) => state.jobs);
  const review = useRotaReview(form);
  if (!review || review.accepted.length + review.skipped.length === 0) return null;
  const { skipped } = review;
  return (
    <Panel testID="rota review" style={{ gap: space.sm }}>
      {rotaSentences(review).map((sentence, index) => (
        <Txt key={sentence} variant={index === 0 ? "strong" : "small"}>
          {sentence}
        </Txt>
      ))}
      {skipped.length > 0 && (
        <Notice tone="warning">
          {[
            `Skips ${skipped.length}:`,
            ...skipped.map((skip) => `${formatDay(skip.shift.periodDate)}. ${skipReason(skip, jobs)}`),
          ].join("\n")}
        </Notice>
      )}
    </Panel>
  );
}
