import { space } from "../../constants/tokens";
import { correctStart, discardRun } from "../../store/actions/clock";
import { InputError } from "../../store/records";
import { wallClock } from "../../utils/zones";
import { DISCARDED_MESSAGE } from "../../words/clockWords";
import MomentFields from "../forms/MomentFields";
import { readMoment } from "../forms/momentValues";
import { useForm } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import { useAction } from "../ui/useAction";

function readStart(values) {
  const { instant, error, instants } = readMoment(values, "start");
  return { record: instant, errors: error ? { start: error } : {}, repeats: { start: instants } };
}

async function saveStart(form, onDone) {
  form.reveal();
  const { isValid, record } = form.getState();
  try {
    if (isValid && (await correctStart(record))) onDone();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    form.refuse(error.fields);
  }
}

/** Moves the `start` of the running clock, or discards a run that should never have begun. */
export default function StartCorrection({ start, timezone, onDone }) {
  const run = useAction();
  const form = useForm(() => {
    const { date, time } = wallClock(start, timezone);
    return { timezone, startDate: date, startTime: time, startPick: null };
  }, readStart);
  return (
    <Stack gap={space.md}>
      <MomentFields form={form} name="start" label="Start" />
      <Columns minWidth={100}>
        <ActionButton title="Cancel" variant="outline" compact onPress={onDone} />
        <ActionButton title="Save start" compact onPress={() => run(() => saveStart(form, onDone))} />
      </Columns>
      <ActionButton
        title="Discard run"
        icon="trash-outline"
        variant="dangerOutline"
        compact
        onPress={() => run(async () => offerUndo(DISCARDED_MESSAGE, await discardRun()))}
      />
    </Stack>
  );
}
