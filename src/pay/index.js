export { estimatePeriods, timeBeforeOvertime } from "./estimate";
export { periodContaining } from "./periods";
