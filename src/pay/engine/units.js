import { sameTag } from "../rules/ruleTypes";
import { fraction, sumOf, times } from "./fraction";

export const prepareUnit = (rule, prices) => prices.get("bonus", rule, fraction(rule.perUnitMinor), "units");

/** What each unit rule pays a shift for: its `price`, and the quantity in `hundredths`. */
export function findUnits({ shift, terms }) {
  const quantities = Object.entries(shift.quantities ?? {});
  const hundredthsOf = ({ unit }) =>
    quantities.reduce((sum, [own, count]) => (sameTag(own, unit) ? sum + Math.round(count * 100) : sum), 0);
  return terms.units
    .map((price) => ({ price, hundredths: hundredthsOf(price.rule) }))
    .filter(({ hundredths }) => hundredths > 0);
}

export const payForUnits = (price, hundredths) => times(price.exactRate, fraction(hundredths, 100));

/** A shift's unrounded unit pay that counts as wages, in an average and toward a floor. */
export const unitWagesOf = ({ units }) =>
  sumOf(
    units.filter(({ price }) => !price.rule.outsideAverage),
    ({ price, hundredths }) => payForUnits(price, hundredths),
  );
