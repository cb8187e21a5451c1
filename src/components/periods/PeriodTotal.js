import { entriesSummary, timeApartSummary } from "../../words/periodSummary";
import HeroPanel from "../ui/HeroPanel";
import Inline from "../ui/Inline";
import Txt from "../ui/Txt";
import GrossSplit from "./GrossSplit";
import PeriodStatus from "./PeriodStatus";
import PlannedSplit from "./PlannedSplit";

export default function PeriodTotal({ statement, status, today }) {
  const apart = timeApartSummary(statement);
  return (
    <HeroPanel testID="period total">
      <Inline spread wrap>
        <Txt variant="small" color="onDark">
          {entriesSummary(statement)}
        </Txt>
        <PeriodStatus status={status} />
      </Inline>
      <GrossSplit totals={statement} currency={statement.job.currency} />
      <PlannedSplit statement={statement} today={today} />
      {apart ? (
        <Txt variant="small" color="onDarkSoft">
          {apart}
        </Txt>
      ) : null}
    </HeroPanel>
  );
}
