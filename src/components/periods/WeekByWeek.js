import { space } from "../../constants/tokens";
import { weekdayOf } from "../../utils/calendar";
import { formatDay, formatRange, weekdayName } from "../../utils/dates";
import { HOUR_SECONDS, formatExactHours } from "../../utils/hours";
import { formatNumber } from "../../utils/numbers";
import { sharedSentence } from "../../words/weekWords";
import Dot from "../ui/Dot";
import FigureLine from "../ui/FigureLine";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import BarChart from "./BarChart";
import ThresholdMeter from "./ThresholdMeter";

const PARTS = [
  { field: "otherPeriod", label: "Another period", color: "outline" },
  { field: "regular", label: "Regular", color: "regular" },
  { field: "overtime", label: "Overtime", color: "overtime" },
  { field: "banked", label: "Banked", color: "neutral" },
  { field: "leave", label: "Paid leave", color: "leave" },
];

const partsOf = (day) => PARTS.filter(({ field }) => day[field] > 0);

const secondsIn = (day) => partsOf(day).reduce((sum, { field }) => sum + day[field], 0);

const toColumn = (day) => ({
  key: day.date,
  parts: partsOf(day).map(({ field, color }) => ({ color, amount: day[field] })),
  top: secondsIn(day) > 0 && formatNumber(secondsIn(day) / HOUR_SECONDS, 1),
  bottom: `${weekdayName(weekdayOf(day.date), "narrow")}\n${Number(day.date.slice(8))}`,
});

function describeDays(days) {
  const words = (day) =>
    partsOf(day).map(({ field, label }) => `${formatExactHours(day[field])} ${label.toLowerCase()}`);
  const worked = days.filter(secondsIn).map((day) => `${formatDay(day.date)}: ${words(day).join(", ")}`);
  return worked.join(". ") || "No hours";
}

function CountRemarks({ count }) {
  const shared = sharedSentence(count);
  return (
    <>
      {count.threshold !== null && count.counted > 0 && <ThresholdMeter count={count} />}
      {shared ? <Txt variant="small">{shared}</Txt> : null}
    </>
  );
}

function Week({ week, tallest }) {
  const seconds = week.days.reduce((sum, day) => sum + secondsIn(day), 0);
  return (
    <Stack>
      <FigureLine strong label={formatRange(week)} value={formatExactHours(seconds)} />
      {seconds > 0 && (
        <BarChart
          columns={week.days.map(toColumn)}
          leastScale={tallest}
          description={describeDays(week.days)}
        />
      )}
      <CountRemarks count={week} />
    </Stack>
  );
}

/** Each week's days as stacked bars with its count against the threshold, and then the period's and cycles' counts. */
export default function WeekByWeek({ statement: { weeks, longCounts } }) {
  const days = weeks.flatMap((week) => week.days);
  const tallest = Math.max(...days.map(secondsIn));

  return (
    <Panel title="Week by week">
      <Inline wrap gap={space.md}>
        {PARTS.filter(({ field }) => days.some((day) => day[field] > 0)).map(({ label, color }) => (
          <Inline key={label} gap={space.xs}>
            <Dot color={color} />
            <Txt variant="caption">{label}</Txt>
          </Inline>
        ))}
      </Inline>
      {weeks.map((week) => (
        <Week key={week.start} week={week} tallest={tallest} />
      ))}
      {longCounts
        .filter(({ counted }) => counted > 0)
        .map((count, index) => (
          <Stack key={index}>
            <Txt variant="strong">
              {count.span === "cycle" ? `Cycle of ${formatRange(count)}` : "The whole period"}
            </Txt>
            <CountRemarks count={count} />
          </Stack>
        ))}
    </Panel>
  );
}
