// Which controls a rule's form has, which of them are in view, and which apply as it is filled in.

import { RULE_TYPES, kindOf } from "../../pay/rules/ruleTypes";
import { isSet } from "../../records/validation";

const PER_SHIFT = ["perShiftMinor", "perShiftHours"];

/** The ways to pay, the likeliest first. `extraShare` is a multiplier typed as a percentage on top. */
export function payChoices(type) {
  const { kind, pays } = RULE_TYPES[type];
  return kind === "differential" ? ["extraPerHourMinor", "extraShare", "multiplier", ...PER_SHIFT] : pays;
}

/** Whether the rule can be limited to either weekdays or dates. */
export const hasDayChoice = (type) => RULE_TYPES[type].options.includes("dates");

const isHourly = ({ pay }) => !PER_SHIFT.includes(pay);

const CONDITIONS = {
  exclusive: isHourly,
  notOnOvertime: isHourly,
  oncePerDay: (values) => !isHourly(values),
  lessPayAboveMinor: ({ pay }) => pay === "perShiftMinor",
  outsideAverage: ({ pay }) => pay !== "perShiftHours",
};

/** A field that does not suit the chosen `pay` or `days` is neither shown nor saved, so it contradicts nothing. */
export function applies(field, type, values) {
  if (payChoices(type).includes(field)) return field === values.pay;
  if (hasDayChoice(type) && field === "weekdays") return values.days === "weekdays";
  if (hasDayChoice(type) && (field === "dates" || field === "yearly")) return values.days === "dates";
  return CONDITIONS[field]?.(values) ?? true;
}

const SHARED_CONTROLS = { windowEnd: "windowStart", yearly: "dates", cycleStart: "cycleDays" };

export function controlOf(field, type) {
  const control = SHARED_CONTROLS[field] ?? field;
  return hasDayChoice(type) && (control === "weekdays" || control === "dates") ? "days" : control;
}

/**
 * The controls `inView` and those `folded` away. An option is in view when the rule `shows` it or has a value
 * for it, unless it is a mere switch: the rule's sentence tells of those. A version that another follows has no
 * last day to choose.
 */
export function layoutOf(rule, canEnd = true) {
  const end = canEnd ? ["to"] : [];
  const { terms, options, pays } = RULE_TYPES[rule.type];
  const controls = (fields) => [...new Set(fields.map((field) => controlOf(field, rule.type)))];
  const matters = (field) =>
    rule.shows?.includes(field) || (isSet(rule[field]) && typeof rule[field] !== "boolean");
  const chosen = [...options, ...end].filter(matters);
  const pay = pays.length > 0 ? ["pay"] : [];
  // A differential's options qualify its pay; any other rule's say when it applies.
  const inView = controls(
    kindOf(rule) === "differential" ? [...terms, ...pay, ...chosen] : [...terms, ...chosen, ...pay],
  );
  return {
    inView,
    folded: controls([...options, "name", ...end]).filter((control) => !inView.includes(control)),
  };
}
