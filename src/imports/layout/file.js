import { FIELD_CELLS, HEADINGS } from "../../words/shiftCells";
import { shareOf } from "../cells/text";
import { hasDecimalTimes } from "../rows/times";
import { guessLayout } from "./layout";
import { ownTitles } from "./ownLayout";
import { columnsWith } from "./roles";

const ROLES = [
  ...Object.keys({ ...HEADINGS, ...FIELD_CELLS }),
  ..."times punch breakTime breakPay regularHours overtimeHours allTips person deleted".split(" "),
];

/** What the readers of rows need to know of a file. `at` lists the columns that have each role. */
export function describeFile(table, read, answers) {
  const guessed = guessLayout(table, read);
  const roles = answers.roles ?? guessed.roles;
  const at = Object.fromEntries(ROLES.map((role) => [role, columnsWith(roles, role)]));
  const isWeekdays = ({ values, hasWords }) =>
    hasWords && shareOf(values, (cell) => read.weekday(cell) !== null) > 0.7;
  return {
    ...guessed,
    ...(answers.roles && { roles, ranks: roles.map((role) => (role === "hours" ? 3 : 1)), isUnnamed: false }),
    at,
    read,
    answers,
    columns: table.columns,
    stated: guessed.isOwn ? ownTitles(table.titles) : {},
    decimalTimes: hasDecimalTimes(table, at),
    weekdayColumn: table.columns.find(isWeekdays)?.index,
  };
}
