import { useNavigation } from "@react-navigation/native";

import { space } from "../../constants/tokens";
import { isWithin } from "../../utils/calendar";
import ShiftMarks from "../shifts/ShiftMarks";
import ShiftStory from "../shifts/ShiftStory";
import { shiftRowText } from "../shifts/shiftRowText";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Fold from "../ui/Fold";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import BonusRow from "./BonusRow";

/** A period's shifts, each of which opens into its explanation, and its dated bonuses. */
export default function PeriodShifts({ statement, today }) {
  const navigation = useNavigation();
  const { job, shifts, bonuses } = statement;
  const isCurrent = isWithin(today, statement);
  return (
    <Panel title="Shifts" tight>
      {shifts.map((totals) => (
        <Fold
          key={totals.shift.id}
          divided
          gap={space.md}
          {...shiftRowText(totals, job)}
          summary={<ShiftMarks totals={totals} />}
        >
          <ShiftStory totals={totals} job={job} />
          {totals.shift.note ? <Txt variant="small">{`Note: ${totals.shift.note}`}</Txt> : null}
          <ActionButton
            title="Edit shift"
            icon="create-outline"
            variant="secondary"
            compact
            onPress={() => navigation.navigate("ShiftEditor", { shiftId: totals.shift.id })}
          />
        </Fold>
      ))}
      {bonuses.map((bonus) => (
        <BonusRow key={bonus.id} bonus={bonus} currency={job.currency} />
      ))}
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
