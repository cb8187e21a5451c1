import { useNavigation } from "@react-navigation/native";

import { workedOf } from "../../pay/planned";
import { formatDay } from "../../utils/dates";
import { shiftRowText, shiftTimesText } from "../../words/shiftRows";
import BonusRow from "../ui/BonusRow";
import ListRow from "../ui/ListRow";
import JobFixes from "./JobFixes";

/** What one cause is about: its shifts or bonus, and the change to the job that it suggests, if any. */
export default function CauseDetails({ cause, statement }) {
  const navigation = useNavigation();
  const { job, shifts } = workedOf(statement);
  // A shift that is cut at the period's first midnight belongs to the period before.
  const textOf = (shift) => {
    const totals = shifts.find((each) => each.shift.id === shift.id);
    return totals
      ? shiftRowText(totals, job)
      : { title: formatDay(shift.periodDate), detail: shiftTimesText(shift, job) };
  };
  return (
    <>
      <JobFixes cause={cause} statement={statement} />
      {cause.shifts.map((shift) => (
        <ListRow
          key={shift.id}
          divided
          {...textOf(shift)}
          onPress={() => navigation.navigate("ShiftEditor", { shiftId: shift.id })}
        />
      ))}
      {cause.bonus && <BonusRow bonus={cause.bonus} currency={job.currency} />}
    </>
  );
}
