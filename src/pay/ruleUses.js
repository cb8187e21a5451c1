import { isInForce, kindOf, sameTag } from "./rules/ruleTypes";

const distinct = (names) =>
  names.filter((name, index) => name && names.findIndex((other) => other && sameTag(other, name)) === index);

/**
 * What a job's rules look for on a shift, so that a form can ask for that and nothing else. With a
 * `date`, only the rules in force then count. Names that differ only in case are listed once.
 */
export function ruleUses(allRules, date) {
  const rules = allRules.filter((rule) => (date ? isInForce(rule, date) : rule.enabled !== false));
  const ofType = (type) => rules.filter((rule) => rule.type === type);
  const tagsOf = (list) => distinct(list.map(({ tag }) => tag));
  const roles = ofType("roleRate");
  return {
    tags: tagsOf(rules.filter(({ type }) => type !== "roleRate" && type !== "standbyPay")),
    timedTags: tagsOf(ofType("tagDiff")),
    standbyTags: tagsOf(ofType("standbyPay")),
    roles: tagsOf(roles).map((tag) => ({ tag, rateMinor: roles.find((rule) => rule.tag === tag).rateMinor })),
    units: distinct(ofType("unitPay").map(({ unit }) => unit)),
    hasStandby: ofType("standbyPay").length > 0,
    hasOvertime: rules.some((rule) => kindOf(rule) === "overtime"),
    hasAutoBreak: ofType("autoBreak").length > 0,
    needsBreakTimes: ofType("mealDiff").length > 0,
    hasWageFloor: ofType("wageFloor").length > 0,
  };
}
