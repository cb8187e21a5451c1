import { useState } from "react";

import { space } from "../../constants/tokens";
import { confirmPlans } from "../../store/actions/shifts";
import { formatRange } from "../../utils/dates";
import { confirmedMessage } from "../../words/rotaWords";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Panel from "../ui/Panel";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import PlanQuestion from "./PlanQuestion";

const SHOWN_PER_TAP = 10;

/** Asks about plans whose time has passed, oldest first. It draws nothing when there are none. */
export default function DidYouWorkIt({ shifts }) {
  const run = useAction();
  const [shownCount, setShownCount] = useState(1);
  if (shifts.length === 0) return null;
  const dates = { start: shifts[0].periodDate, end: shifts.at(-1).periodDate };
  const confirmAll = async () => offerUndo(confirmedMessage(shifts), await confirmPlans(shifts));

  return (
    <Panel testID="did you work it" title="Did you work it?" style={{ gap: space.md }}>
      {shifts.slice(0, shownCount).map((plan) => (
        <PlanQuestion key={plan.id} plan={plan} />
      ))}
      {shifts.length > 1 && (
        <>
          <Txt variant="small">{`${shifts.length} plans are waiting, ${formatRange(dates)}.`}</Txt>
          <Columns minWidth={110}>
            <ActionButton
              compact
              title={`Yes to all ${shifts.length}`}
              variant="secondary"
              onPress={() => run(confirmAll)}
            />
            {shifts.length > shownCount && (
              <ActionButton
                compact
                title="Show more"
                variant="outline"
                onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
              />
            )}
          </Columns>
        </>
      )}
    </Panel>
  );
}
