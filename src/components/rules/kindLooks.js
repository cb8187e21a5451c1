import { kindOf } from "../../pay/rules/ruleTypes";

export const KIND_LOOKS = {
  overtime: { label: "Overtime", icon: "flash-outline", tone: "overtime" },
  differential: { label: "Differentials", icon: "moon-outline", tone: "differential" },
  other: { label: "Other pay", icon: "wallet-outline", tone: "differential" },
  adjustment: { label: "Paid time", icon: "timer-outline", tone: "info" },
};

// A rule's colour is that of the pay group that it pays into.
const TYPE_LOOKS = {
  dayDiff: { icon: "calendar-clear-outline" },
  dateDiff: { icon: "sparkles-outline" },
  tagDiff: { icon: "pricetag-outline" },
  restDiff: { icon: "bed-outline" },
  splitDiff: { icon: "git-branch-outline" },
  spreadDiff: { icon: "resize-outline" },
  mealDiff: { icon: "restaurant-outline" },
  minimumPay: { icon: "trending-up-outline", tone: "differential" },
  autoBreak: { icon: "cafe-outline" },
  roleRate: { icon: "people-outline", tone: "regular" },
  standbyPay: { icon: "call-outline" },
  unitPay: { icon: "speedometer-outline", tone: "bonus" },
  wageFloor: { icon: "trending-up-outline" },
};

export const lookOf = (rule) => ({ ...KIND_LOOKS[kindOf(rule)], ...TYPE_LOOKS[rule.type] });
