import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { space } from "../../constants/tokens";
import { isLong } from "../../pay/clockRun";
import { clockOut, endBreak, startBreak } from "../../store/actions/clock";
import { useAppStore, useJob } from "../../store/appStore";
import { dropSeconds } from "../../utils/calendar";
import { LONG_RUN_REMARK, SHORT_RUN_MESSAGE, momentText } from "../../words/clockWords";
import { jobTimeText } from "../../words/shiftRows";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import IconButton from "../ui/IconButton";
import Inline from "../ui/Inline";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import StartCorrection from "./StartCorrection";
import Stopwatch from "./Stopwatch";

const WORKING = { label: "On the clock", icon: "radio-button-on", tone: "success" };
const ON_BREAK = { label: "On break", icon: "cafe", tone: "warning" };

export default function RunningClock({ clock }) {
  const navigation = useNavigation();
  const run = useAction();
  const [isCorrecting, setCorrecting] = useState(false);
  const { shift, plan } = clock;
  const job = useJob(shift.jobId);
  const hasRunLong = useAppStore(({ now }) =>
    isLong({ ...shift, start: dropSeconds(shift.start), end: dropSeconds(now) }),
  );
  const since = momentText(shift.start, job);
  const review = () => navigation.navigate("ShiftEditor", { shiftId: shift.id });

  if (clock.stoppedAt !== null) {
    return (
      <Notice tone="warning" action={{ title: "Enter its real times", onPress: review }}>
        {`The run at ${job.name} from ${since} is not counted yet. Fix or discard it to clock in again.`}
      </Notice>
    );
  }

  const isOnBreak = clock.breakStartedAt !== null;
  const stop = async () => {
    const { outcome, undo } = await clockOut();
    if (outcome === "discarded") offerUndo(SHORT_RUN_MESSAGE, undo);
    else review();
  };
  const kept = plan ? [`Planned until ${jobTimeText(plan.end, job)}`, ...shift.tags].join(" · ") : null;

  return (
    <>
      <Inline spread wrap>
        <Stopwatch clock={clock} />
        <Pill {...(isOnBreak ? ON_BREAK : WORKING)} />
      </Inline>
      {isCorrecting ? (
        <StartCorrection start={shift.start} timezone={job.timezone} onDone={() => setCorrecting(false)} />
      ) : (
        <Inline gap={space.md}>
          <Stack grow gap={0}>
            <Txt variant="small">{`Since ${since}`}</Txt>
            {kept && <Txt variant="small">{kept}</Txt>}
          </Stack>
          <IconButton icon="pencil-outline" label="Correct the start" onPress={() => setCorrecting(true)} />
        </Inline>
      )}
      {hasRunLong && <Notice tone="warning">{LONG_RUN_REMARK}</Notice>}
      <Columns>
        <ActionButton
          title={isOnBreak ? "End break" : "Start break"}
          icon="cafe-outline"
          variant="secondary"
          onPress={() => run(isOnBreak ? endBreak : startBreak)}
        />
        <ActionButton title="Clock Out" icon="log-out-outline" variant="danger" onPress={() => run(stop)} />
      </Columns>
    </>
  );
}
