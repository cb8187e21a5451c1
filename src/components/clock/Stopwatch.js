import { useEffect, useState } from "react";

import { breakMsAt, workedMsAt } from "../../pay/clockRun";
import { formatStopwatch } from "../../utils/hours";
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
    <>
      <Txt role="timer" variant="hero" figures center maxFontSizeMultiplier={1.3}>
        {show(workedMsAt(clock, Math.max(now, clock.breakStartedAt)))}
      </Txt>
      {breakMs > 0 && <Txt variant="small" figures center>{`Unpaid break ${show(breakMs)}`}</Txt>}
    </>
  );
}
