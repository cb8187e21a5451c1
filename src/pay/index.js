export { estimatePeriods, timeBeforeOvertime } from "./engine/estimate";
export { periodContaining } from "./periods";
