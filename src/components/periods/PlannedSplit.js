import { space } from "../../constants/tokens";
import { splitOf } from "../../pay/planned";
import { formatMoney } from "../../utils/money";
import FigureLine from "../ui/FigureLine";
import Stack from "../ui/Stack";

/** On a navy card: how much of the gross is earned, and how much is still to come. */
export default function PlannedSplit({ statement, today }) {
  const { earned, planned, hasPlans } = splitOf(statement, today);
  if (!hasPlans) return null;
  const money = ({ grossEstimate }) => formatMoney(grossEstimate, statement.job.currency);
  return (
    <Stack gap={space.xs}>
      <FigureLine label="Earned so far" value={money(earned)} color="onDark" />
      <FigureLine label="Planned" value={money(planned)} color="onDarkSoft" />
    </Stack>
  );
}
