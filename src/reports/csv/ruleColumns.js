import { sumOf } from "../figures";
import { decimalCell, hoursCell, moneyCell, numberCell } from "./cells";

const QUANTITY_NAMES = { hour: "hours", shift: "shifts", week: "weeks", pay: "on pay of" };

/**
 * A row's shares of rules' lines, by the title of their columns. `units` holds what each title counts. A rule that
 * pays one shift at two rates, or shares its name with a rule in another unit, gets a second title.
 */
function sharesByTitle({ shares }, units) {
  const byTitle = new Map();
  for (const share of shares.filter(({ line }) => line.rule)) {
    const { words, plain, kind } = share.line;
    const unit = kind === "units" ? `quantity (${plain.unit})` : QUANTITY_NAMES[plain.unit];
    let title = words.title;
    for (let count = 2; byTitle.has(title) || (units.get(title) ?? unit) !== unit; count += 1) {
      title = `${words.title} (${count})`;
    }
    units.set(title, unit);
    byTitle.set(title, share);
  }
  return byTitle;
}

/** For each rule that pays any of the rows: its hours or other quantity, its multiplier, its rate and its pay. */
export function ruleColumns(rows) {
  const units = new Map();
  const sharesOf = new Map(rows.map((row) => [row, sharesByTitle(row, units)]));
  return [...units].flatMap(([title, unit]) => {
    const column = (heading, read) => ({
      heading,
      cell: (row) => (sharesOf.get(row).has(title) ? read(sharesOf.get(row).get(title), row.job) : ""),
    });
    const sum = (own, field) =>
      sumOf(
        own.flatMap((row) => sharesOf.get(row).get(title) ?? []),
        field,
      );
    return [
      {
        ...column(`${title}: ${unit}`, ({ quantity }) => decimalCell(quantity)),
        total: (sums) =>
          unit === QUANTITY_NAMES.hour
            ? hoursCell(sum(sums.rows, "seconds"))
            : decimalCell(sum(sums.rows, "quantity")),
      },
      { ...column(`${title}: multiplier`, ({ line }) => numberCell(line.rule.multiplier)), optional: true },
      column(`${title}: rate`, ({ line }) => numberCell(line.plain.rate)),
      {
        ...column(`${title}: pay`, ({ pay }, job) => moneyCell(pay, job.currency)),
        total: (sums) => moneyCell(sum(sums.rows, "pay"), sums.job.currency),
      },
    ];
  });
}
