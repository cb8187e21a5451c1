import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/tokens";
import { useJob } from "../../store/appStore";
import { clockOut, toggleBreak } from "../../store/actions/clock";
import { formatDay, formatTime } from "../../utils/dates";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Inline from "../ui/Inline";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import Stopwatch from "./Stopwatch";

const WORKING = { label: "On the clock", icon: "radio-button-on", tone: "success" };
const ON_BREAK = { label: "On break", icon: "cafe", tone: "warning" };

export default function RunningClock({ clock }) {
  const navigation = useNavigation();
  const run = useAction();
  const { shift } = clock;
  const job = useJob(shift.jobId);
  const since = `${formatDay(shift.periodDate)}, ${formatTime(shift.start, job.timezone)}`;
  const review = () => navigation.navigate("ShiftEditor", { shiftId: shift.id });

  if (clock.stoppedAt !== null) {
    return (
      <Notice tone="warning" action={{ title: "Enter its real times", onPress: review }}>
        {`The run at ${job.name} from ${since} is not counted yet. Fix or discard it to clock in again.`}
      </Notice>
    );
  }

  const isOnBreak = clock.breakStartedAt !== null;
  return (
    <>
      <Inline spread wrap>
        <Txt variant="heading" style={{ flexShrink: 1 }}>
          {job.name}
        </Txt>
        <Pill {...(isOnBreak ? ON_BREAK : WORKING)} />
      </Inline>
      <Stack gap={space.xs}>
        <Stopwatch clock={clock} />
        <Txt variant="small" center>{`Since ${since}`}</Txt>
      </Stack>
      <Columns>
        <ActionButton
          title={isOnBreak ? "End break" : "Start break"}
          icon="cafe-outline"
          variant="secondary"
          onPress={() => run(toggleBreak)}
        />
        <ActionButton
          title="Clock Out"
          icon="log-out-outline"
          variant="danger"
          onPress={() => run(() => clockOut().then(review))}
        />
      </Columns>
    </>
  );
}
