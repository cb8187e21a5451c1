import { space } from "../../constants/tokens";
import { paidSeconds } from "../../pay/totals";
import { formatDateAs, formatDay, formatRange } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoney, formatMoneyChange } from "../../utils/money";
import FigureLine from "../periods/FigureLine";
import { shiftTimes } from "../shifts/shiftRowText";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";

/** A period's gross before and after an unsaved change of terms, and the shifts that change. */
export default function TermsPreview({ preview, job }) {
  const { isSample, before, after, changes } = preview;
  const money = (minor) => formatMoney(minor, job.currency);
  const change = (was, becomes) => formatMoneyChange(becomes.grossEstimate - was.grossEstimate, job.currency);
  const day = ({ periodDate }) => (isSample ? formatDateAs(periodDate, "ddd") : formatDay(periodDate));

  return (
    <Panel
      testID="preview"
      title={isSample ? "Preview on a sample week" : "Preview on this period"}
      style={{ gap: space.md }}
    >
      <Txt variant="small">
        {isSample
          ? `This period has no shifts yet, so this is a made-up week of ${formatHours(paidSeconds(before))}, with a long day, an evening, a night and a short tagged shift.`
          : formatRange(before)}
      </Txt>
      <Stack gap={space.xs}>
        <FigureLine label="Gross before" value={money(before.grossEstimate)} />
        <FigureLine strong label="Gross after" value={money(after.grossEstimate)} />
      </Stack>
      <Stack gap={space.xs}>
        <Txt variant="label">{changes.length > 0 ? "Shifts that change" : "No shift changes"}</Txt>
        {changes.map(({ shift, before: was, after: becomes }) => (
          <FigureLine
            key={shift.id}
            label={`${day(shift)} · ${shiftTimes(shift, job.timezone)}`}
            value={change(was, becomes)}
          />
        ))}
      </Stack>
    </Panel>
  );
}
