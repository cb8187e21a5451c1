import { space } from "../../constants/tokens";
import { isInForce } from "../../pay/rules/ruleTypes";
import { formatDateAs, formatDay, formatRange } from "../../utils/dates";
import { HOUR_SECONDS, formatHours, secondsOf } from "../../utils/hours";
import Dot from "../ui/Dot";
import Inline from "../ui/Inline";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import BarChart from "./BarChart";
import FigureLine from "./FigureLine";
import ThresholdMeter from "./ThresholdMeter";

const PARTS = [
  { field: "otherPeriod", label: "Another period", color: "outline" },
  { field: "regular", label: "Regular", color: "regular" },
  { field: "overtime", label: "Overtime", color: "overtime" },
  { field: "leave", label: "Paid leave", color: "leave" },
];

const partsOf = (day) => PARTS.filter(({ field }) => day[field] > 0);

const secondsIn = (day) => partsOf(day).reduce((sum, { field }) => sum + day[field], 0);

const toColumn = (day) => ({
  key: day.date,
  parts: partsOf(day).map(({ field, color }) => ({ color, amount: day[field] })),
  top: secondsIn(day) > 0 && String(Number((secondsIn(day) / HOUR_SECONDS).toFixed(1))),
  bottom: formatDateAs(day.date, "dd[\n]D"),
});

function describeDays(days) {
  const words = (day) =>
    partsOf(day).map(({ field, label }) => `${formatHours(day[field])} ${label.toLowerCase()}`);
  const worked = days.filter(secondsIn).map((day) => `${formatDay(day.date)}: ${words(day).join(", ")}`);
  return worked.join(". ") || "No hours";
}

/** Each week's days as stacked bars, and its count against the weekly threshold. */
export default function WeekByWeek({ statement: { weeks, rules, end, countedSeconds } }) {
  const days = weeks.flatMap((week) => week.days);
  const tallest = Math.max(...days.map(secondsIn));
  const periodRules = rules.filter((rule) => rule.type === "periodOT" && isInForce(rule, end));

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
      {weeks.map((week) => {
        const seconds = week.days.reduce((sum, day) => sum + secondsIn(day) - day.otherPeriod, 0);
        return (
          <Stack key={week.start}>
            <FigureLine strong label={formatRange(week)} value={formatHours(seconds)} />
            {week.days.some(secondsIn) && (
              <BarChart
                columns={week.days.map(toColumn)}
                leastScale={tallest}
                description={describeDays(week.days)}
              />
            )}
            {week.threshold !== null && week.counted > 0 && <ThresholdMeter name="Weekly count" {...week} />}
            {week.carriedIn > 0 && (
              <Txt variant="small">{`${formatHours(week.carriedIn)} carried in from the previous period.`}</Txt>
            )}
            {week.threshold !== null && week.uncounted > 0 && (
              <Txt variant="small">{`${formatHours(week.uncounted)} of daily overtime is not counted again.`}</Txt>
            )}
          </Stack>
        );
      })}
      {periodRules.length > 0 && (
        <ThresholdMeter
          name="Period count, without other overtime"
          counted={countedSeconds}
          threshold={secondsOf(Math.min(...periodRules.map((rule) => rule.thresholdHours)))}
        />
      )}
    </Panel>
  );
}
