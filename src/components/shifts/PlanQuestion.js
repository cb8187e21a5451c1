import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/tokens";
import { confirmPlans, deleteShift } from "../../store/actions/shifts";
import { useAppStore, useJob } from "../../store/appStore";
import { formatDay } from "../../utils/dates";
import { confirmedMessage, deletedMessage } from "../../words/rotaWords";
import { shiftName, shiftTimesText } from "../../words/shiftRows";
import ActionButton from "../ui/ActionButton";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";

const GROWS = { flexGrow: 1, paddingHorizontal: space.sm };

/** One plan whose time has passed, with its three answers. */
export default function PlanQuestion({ plan }) {
  const navigation = useNavigation();
  const run = useAction();
  const job = useJob(plan.jobId);
  const hasSeveralJobs = useAppStore(({ jobs }) => jobs.length > 1);
  if (!job) return null;
  const name = shiftName(plan, job);
  const answer = (title, variant, onPress) => (
    <ActionButton
      compact
      title={title}
      label={`${title}: ${name}`}
      variant={variant}
      style={GROWS}
      onPress={onPress}
    />
  );

  return (
    <Stack testID="plan question">
      <Stack gap={0}>
        <Txt variant="strong">{`${formatDay(plan.periodDate)}${hasSeveralJobs ? ` · ${job.name}` : ""}`}</Txt>
        <Txt variant="small">{shiftTimesText(plan, job)}</Txt>
      </Stack>
      <Inline wrap>
        {answer("Yes", "primary", () =>
          run(async () => offerUndo(confirmedMessage([plan], job), await confirmPlans([plan]))),
        )}
        {answer("Different times", "secondary", () =>
          navigation.navigate("ShiftEditor", { shiftId: plan.id, isWorked: true }),
        )}
        {answer("No", "outline", () =>
          run(async () => offerUndo(deletedMessage([plan], job), await deleteShift(plan))),
        )}
      </Inline>
    </Stack>
  );
}
