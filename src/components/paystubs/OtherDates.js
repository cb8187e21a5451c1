import { useState } from "react";

import { scheduleFor } from "../../paystub/check/linking";
import { bothDates, describeScheduleFix } from "../../words/stubWords";
import ChangeSheet from "../forms/ChangeSheet";
import Notice from "../ui/Notice";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";

/** Sets a stub's dates beside its period's, and offers the schedule that would make them agree. */
export default function OtherDates({ job, printed, period, onFixed, children = "" }) {
  const [isFixing, setFixing] = useState(false);
  const schedule = scheduleFor(printed, job, period);
  const action = schedule && { title: "Correct the job's schedule", onPress: () => setFixing(true) };
  const advice = schedule
    ? ""
    : "If a date was misread, or its last day belongs to the next paystub, correct it.";
  const done = (undo) => {
    offerUndo("Schedule corrected.", undo);
    onFixed();
  };
  return (
    <>
      <Notice tone="warning" action={action}>
        {[bothDates(printed, period), children, advice].filter(Boolean).join(" ")}
      </Notice>
      {isFixing && schedule && (
        <ChangeSheet
          title="Correct the schedule"
          action="Correct it"
          change={{ kind: "job", jobId: job.id, set: schedule, from: { schedule: null } }}
          onDone={done}
          onClose={() => setFixing(false)}
        >
          <Txt>{describeScheduleFix(schedule)}</Txt>
        </ChangeSheet>
      )}
    </>
  );
}
