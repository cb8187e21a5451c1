import { useState } from "react";

import { space } from "../../constants/tokens";
import { changeToMatch } from "../../store/actions/jobFixes";
import { describeFix } from "../../words/explanationWords";
import ChangeSheet from "../forms/ChangeSheet";
import ActionButton from "../ui/ActionButton";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { jobChoicesOf } from "../../paystub/check/explain/explanations";

/** Where a cause may only mean that the job is set up differently from how it pays, offers to change it. */
export default function JobFixes({ cause, statement }) {
  const [fix, setFix] = useState(null);
  const choices = jobChoicesOf(cause);
  if (choices.length === 0) return null;
  return (
    <Stack style={{ paddingBottom: space.md }}>
      <Txt variant="small">If this is how your employer always pays, you can change the job to match.</Txt>
      {choices.map((choice) => (
        <ActionButton
          key={describeFix(choice)}
          title={describeFix(choice)}
          variant="secondary"
          compact
          onPress={() => setFix({ title: describeFix(choice), ...changeToMatch(choice, statement) })}
        />
      ))}
      {fix && (
        <ChangeSheet
          {...fix}
          action="Change the job"
          onDone={(undo) => offerUndo("Job changed.", undo)}
          onClose={() => setFix(null)}
        />
      )}
    </Stack>
  );
}
