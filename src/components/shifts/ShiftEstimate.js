import { formatDay, formatRange } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoneyChange } from "../../utils/money";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import ShiftStory from "../ui/ShiftStory";

/** The edited shift's real share of its period, and what it does to the shifts around it. */
export default function ShiftEstimate({ preview: { statement, totals, knockOns } }) {
  const { job } = statement;
  const pushed = knockOns.filter(({ before, after }) => after.otSeconds > before.otSeconds);
  return (
    <Panel title="How this shift is paid">
      <ShiftStory totals={totals} job={job} />
      {pushed.map(({ shift, before, after }) => (
        <Notice key={shift.id}>
          {`This pushes ${formatHours(after.otSeconds - before.otSeconds)} of ${formatDay(shift.periodDate)} into overtime ` +
            `(${formatMoneyChange(after.grossEstimate - before.grossEstimate, job.currency)} on that shift).`}
        </Notice>
      ))}
      <Txt variant="small">{`Part of the period ${formatRange(statement)}.`}</Txt>
    </Panel>
  );
}
