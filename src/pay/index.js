export { estimatePeriods, timeBeforeOvertime } from "./engine/estimate";
export { periodContaining } from "./periods";
export { contextDays, datesNeededFor } from "./rules/reach";
