import { useState } from "react";

import { space } from "../../constants/tokens";
import { PAST_LISTS, changesIn } from "../../pay/history";
import { formatDate } from "../../utils/dates";
import { describeTermChange } from "../../words/jobWords";
import ChangeSheet from "../forms/ChangeSheet";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";

const TITLES = { schedule: "Schedule history", options: "Options history" };

/** The dated changes of a job's schedule or options, newest first. The latest can be moved or taken back. */
export default function TermHistory({ job, term }) {
  const [sheet, setSheet] = useState(null);
  const [latest, ...earlier] = changesIn(job, PAST_LISTS[term]).reverse();
  if (!latest) return null;

  const entry = (change) => (
    <Stack key={change.from} gap={2}>
      <Txt variant="strong">{`From ${formatDate(change.from)}`}</Txt>
      {describeTermChange(change, job.currency).map((line) => (
        <Txt key={line} variant="small">
          {line}
        </Txt>
      ))}
    </Stack>
  );
  const revert = {
    kind: "job",
    jobId: job.id,
    revert: term,
    seen: { jobs: [{ id: job.id, [PAST_LISTS[term]]: job[PAST_LISTS[term]] }] },
  };
  const move = () => {
    const set = Object.fromEntries(latest.fields.map((field) => [field, job[field]]));
    setSheet({ title: "Change its first day", action: "Apply", term, change: { ...revert, set } });
  };
  const takeBack = () =>
    setSheet({ title: "Take this change back?", action: "Take it back", change: { ...revert, set: {} } });

  return (
    <Fold
      icon="time-outline"
      title={TITLES[term]}
      detail={`As above from ${formatDate(latest.from)}`}
      gap={space.md}
    >
      {entry(latest)}
      <Stack>
        <ActionButton title="Change its first day" variant="outline" compact onPress={move} />
        <ActionButton title="Take this change back" variant="dangerOutline" compact onPress={takeBack} />
      </Stack>
      {earlier.map(entry)}
      {sheet && (
        <ChangeSheet
          {...sheet}
          onDone={(undo) => offerUndo("Job changed", undo)}
          onClose={() => setSheet(null)}
        />
      )}
    </Fold>
  );
}
