import { space } from "../../constants/tokens";
import { plannedTotals } from "../../pay/statements";
import { useAppStore } from "../../store/appStore";
import { formatMoney } from "../../utils/money";
import Stack from "../ui/Stack";
import FigureLine from "./FigureLine";

/** On a navy card: how much of the gross is earned, and how much is still to come. */
export default function PlannedSplit({ statement, today }) {
  const planned = useAppStore(({ now }) => plannedTotals(statement, now, today).grossEstimate);
  if (planned === 0) return null;
  const money = (minor) => formatMoney(minor, statement.job.currency);
  return (
    <Stack gap={space.xs}>
      <FigureLine label="Earned so far" value={money(statement.grossEstimate - planned)} color="onDark" />
      <FigureLine label="Planned" value={money(planned)} color="onDarkSoft" />
    </Stack>
  );
}
