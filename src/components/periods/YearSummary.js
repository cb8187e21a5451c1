import { space } from "../../constants/tokens";
import { workedOf } from "../../pay/planned";
import { paidSeconds, sumTotals } from "../../pay/totals";
import { formatMonthDay, formatRange } from "../../utils/dates";
import { formatHours } from "../../utils/hours";
import { formatMoney } from "../../utils/money";
import { plural } from "../../utils/numbers";
import HeroPanel from "../ui/HeroPanel";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import BarChart from "./BarChart";
import GrossSplit from "./GrossSplit";
import PlannedSplit from "./PlannedSplit";
import { groupsWithPay } from "../ui/groupLooks";

const toColumn = (statement) => ({
  key: statement.start,
  parts: groupsWithPay(statement).map(({ pay, tone }) => ({ color: tone, amount: statement[pay] })),
});

const asOne = (statements) => ({
  job: statements.at(-1).job,
  shifts: statements.flatMap(({ shifts }) => shifts),
  bonuses: statements.flatMap(({ bonuses }) => bonuses),
  unplanned: { shifts: statements.flatMap((statement) => workedOf(statement).shifts) },
});

/** The year's total over a bar for each of its periods. */
export default function YearSummary({ year, statements, today }) {
  const { currency } = statements.at(-1).job;
  const total = sumTotals(statements);
  const highest = statements.reduce((a, b) => (b.grossEstimate > a.grossEstimate ? b : a));
  const peak = `Highest: ${formatMoney(highest.grossEstimate, currency)}, ${formatRange(highest)}`;
  return (
    <>
      <HeroPanel testID="year total">
        <Txt variant="small" color="onDark">
          {`${plural(statements.length, "period")} ending in ${year} · ${formatHours(paidSeconds(total))}`}
        </Txt>
        <GrossSplit totals={total} currency={currency} />
        <PlannedSplit statement={asOne(statements)} today={today} />
      </HeroPanel>
      <Panel title="Gross by period" style={{ gap: space.sm }}>
        <Txt variant="small">{peak}</Txt>
        <BarChart
          columns={statements.map(toColumn)}
          description={`Gross of each period, as listed below. ${peak}`}
        />
        <Inline aria-hidden spread>
          <Txt variant="caption">{formatMonthDay(statements[0].start)}</Txt>
          <Txt variant="caption">{formatMonthDay(statements.at(-1).end)}</Txt>
        </Inline>
      </Panel>
    </>
  );
}
