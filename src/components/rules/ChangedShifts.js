import { space } from "../../constants/tokens";
import { changedShifts } from "../../pay/statements";
import { formatDay, formatRange } from "../../utils/dates";
import { formatMoney, formatMoneyChange } from "../../utils/money";
import { plural } from "../../utils/numbers";
import { shiftTimesText } from "../../words/shiftRows";
import FigureLine from "../ui/FigureLine";
import Later from "../ui/Later";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";

const MOST_SHOWN = 7;

/** One period's gross before and after a change, and the shifts that make the difference. */
export default function ChangedShifts({ effect: { before, after } }) {
  const { job } = after;
  const changes = changedShifts([before], [after]);
  return (
    <>
      <Stack gap={space.xs}>
        <Txt variant="small">{formatRange(before)}</Txt>
        <FigureLine label="Gross before" value={formatMoney(before.grossEstimate, job.currency)} />
        <FigureLine strong label="Gross after" value={formatMoney(after.grossEstimate, job.currency)} />
      </Stack>
      <Later>
        <Stack gap={space.xs}>
          <Txt variant="label">Shifts that change</Txt>
          {changes.slice(0, MOST_SHOWN).map(({ shift, before: was, after: becomes }) => (
            <FigureLine
              key={shift.id}
              label={`${formatDay(shift.periodDate)} · ${shiftTimesText(shift, job)}`}
              value={formatMoneyChange(becomes.grossEstimate - was.grossEstimate, job.currency)}
            />
          ))}
          {changes.length > MOST_SHOWN ? (
            <Txt variant="small">{`And ${plural(changes.length - MOST_SHOWN, "more shift")}.`}</Txt>
          ) : null}
        </Stack>
      </Later>
    </>
  );
}
