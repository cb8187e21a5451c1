export { timeBeforeOvertime } from "./engine/beforeOvertime";
export { estimatePeriods } from "./engine/estimate";
export { periodContaining } from "./periods";
export { contextDays, datesNeededFor } from "./rules/reach";
