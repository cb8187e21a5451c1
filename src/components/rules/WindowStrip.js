import { space } from "../../constants/tokens";
import { DAY_MINUTES, minuteOfClock } from "../../utils/calendar";
import { formatClock } from "../../utils/dates";
import TimeStrip from "../ui/TimeStrip";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";

const MARKS = ["00:00", "12:00", "00:00"];

/** A rule's window on a 24-hour day. The rule's sentence says the same in words. */
export default function WindowStrip({ windowStart, windowEnd }) {
  const [opens, closes] = [windowStart, windowEnd].map(minuteOfClock);
  const stretches =
    opens < closes
      ? [[opens, closes]]
      : [
          [0, closes],
          [opens, DAY_MINUTES],
        ];
  const runs = stretches.map(([from, until]) => ({ from, until, color: "differential" }));
  return (
    <Stack aria-hidden gap={space.xs}>
      <TimeStrip start={0} end={DAY_MINUTES} runs={runs} />
      <Inline spread gap={0}>
        {MARKS.map((time, index) => (
          <Txt key={index} variant="caption" maxFontSizeMultiplier={1.2}>
            {formatClock(time)}
          </Txt>
        ))}
      </Inline>
    </Stack>
  );
}
