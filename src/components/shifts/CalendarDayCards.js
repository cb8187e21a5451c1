import { View } from "react-native";

import { paydaysOf } from "../../pay/payday";
import { entriesOf } from "../../pay/planned";
import { isWithin } from "../../utils/calendar";
import { paydayAmount } from "../../words/homeWords";
import Notice from "../ui/Notice";
import Txt from "../ui/Txt";
import EntryRow, { cardRows } from "./EntryRow";

/** What the `ledgers` have on a date: paydays, and entries under their periods. */
export default function CalendarDayCards({ ledgers, date, today }) {
  const paydays = ledgers.flatMap(({ job, statements }) =>
    paydaysOf(job, statements)
      .filter((payday) => payday.date === date)
      .map((payday) => ({ job, payday })),
  );
  const rows = ledgers
    .flatMap(({ statements }) => statements.filter((statement) => isWithin(date, statement)))
    .flatMap((statement) => {
      const entries = entriesOf(statement).filter((entry) => entry.date === date);
      return entries.length > 0 ? cardRows(statement, entries) : [];
    });
  return (
    <>
      {paydays.map(({ job, payday }) => (
        <Notice key={job.id} tone="success">{`Payday at ${job.name}: ${paydayAmount(payday, today)}`}</Notice>
      ))}
      {rows.length === 0 && <Txt color="textSoft">No shifts on this day.</Txt>}
      {rows.length > 0 && (
        <View>
          {rows.map(({ key, ...row }) => (
            <EntryRow key={key} {...row} />
          ))}
        </View>
      )}
    </>
  );
}
