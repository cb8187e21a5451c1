import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/tokens";
import { entriesOf } from "../../pay/planned";
import { isWithin } from "../../utils/calendar";
import { shiftRowText } from "../../words/shiftRows";
import ShiftMarks from "../ui/ShiftMarks";
import ShiftStory from "../ui/ShiftStory";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import BonusRow from "../ui/BonusRow";

function ShiftFold({ totals, job }) {
  const navigation = useNavigation();
  const { shift } = totals;
  return (
    <Fold divided gap={space.md} {...shiftRowText(totals, job)} summary={<ShiftMarks totals={totals} />}>
      <ShiftStory totals={totals} job={job} />
      {shift.note ? <Txt variant="small">{`Note: ${shift.note}`}</Txt> : null}
      {shift.status !== "open" && (
        <ActionButton
          title="Edit shift"
          icon="create-outline"
          variant="secondary"
          compact
          onPress={() => navigation.navigate("ShiftEditor", { shiftId: shift.id })}
        />
      )}
    </Fold>
  );
}

/** A period's shifts, each of which opens into its explanation, and its dated bonuses. */
export default function PeriodShifts({ statement, today }) {
  const navigation = useNavigation();
  const { job, shifts } = statement;
  const isCurrent = isWithin(today, statement);
  return (
    <Panel title="Shifts" tight>
      {entriesOf(statement).map(({ totals, bonus }) =>
        totals ? (
          <ShiftFold key={totals.shift.id} totals={totals} job={job} />
        ) : (
          <BonusRow key={bonus.id} bonus={bonus} currency={job.currency} />
        ),
      )}
      <Stack gap={space.md} style={{ paddingVertical: space.sm }}>
        {shifts.length === 0 && <Txt variant="small">No shifts in this period yet.</Txt>}
        <Columns>
          <ActionButton
            title="Add shift"
            icon="add"
            variant="outline"
            compact
            onPress={() =>
              navigation.navigate("ShiftEditor", {
                jobId: job.id,
                date: isCurrent ? undefined : statement.start,
              })
            }
          />
          <ActionButton
            title="Add bonus"
            icon="add"
            variant="outline"
            compact
            onPress={() =>
              navigation.navigate("BonusEditor", { jobId: job.id, date: isCurrent ? today : statement.end })
            }
          />
        </Columns>
      </Stack>
    </Panel>
  );
}
