import { FIELD_CELLS, HEADINGS } from "../../words/shiftCells";
import { shareOf } from "../cells/text";
import { hasDayFractions, hasDecimalTimes } from "../rows/times";
import { guessLayout } from "./layout";
import { ownTitles } from "./ownLayout";
import { columnsWith } from "./roles";
import { wordsOf } from "./topics";

const ROLES = [
  ...Object.keys({ ...HEADINGS, ...FIELD_CELLS }),
  ..."times punch breakTime breakPay regularHours overtimeHours allTips person deleted".split(" "),
];

// With an offset, as in "UTC-5", a heading names the user's own zone.
const saysUtc = ({ heading }) => /\butc\b/.test(wordsOf(heading)) && !/\d/.test(heading);

/** What the readers of rows need to know of a file. `at` lists the columns that have each role. */
export function describeFile(table, read, answers) {
  const guessed = guessLayout(table, read);
  const roles = answers.roles ?? guessed.roles;
  const at = Object.fromEntries(ROLES.map((role) => [role, columnsWith(roles, role)]));
  const isWeekdays = ({ values, hasWords }) =>
    hasWords && shareOf(values, (cell) => read.weekday(cell) !== null) > 0.7;
  const isInUtc = [...at.start, ...at.times].some((index) => saysUtc(table.columns[index]));
  return {
    ...guessed,
    ...(answers.roles && { roles, ranks: roles.map((role) => (role === "hours" ? 3 : 1)), isUnnamed: false }),
    at,
    read,
    answers,
    columns: table.columns,
    stated: guessed.isOwn ? ownTitles(table.titles) : { zone: isInUtc ? "UTC" : undefined },
    dayFractions: hasDayFractions(table, at),
    decimalTimes: hasDecimalTimes(table, at),
    weekdayColumn: table.columns.find(isWeekdays)?.index,
  };
}
