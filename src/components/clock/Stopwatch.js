import { useEffect, useState } from "react";

import { breakMsAt, workedMsAt } from "../../pay/clockRun";
import { formatStopwatch } from "../../utils/hours";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";

const show = (ms) => formatStopwatch(Math.floor(ms / 1000));

/** The only thing that redraws each second. It works from the start time, so it survives a kill. */
export default function Stopwatch({ clock }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const breakMs = breakMsAt(clock, now);
  return (
    <Stack gap={0}>
      <Txt role="timer" variant="figure" figures maxFontSizeMultiplier={1.3}>
        {show(workedMsAt(clock, Math.max(now, clock.breakStartedAt)))}
      </Txt>
      {breakMs > 0 && <Txt variant="small" figures>{`Unpaid break ${show(breakMs)}`}</Txt>}
    </Stack>
  );
}
