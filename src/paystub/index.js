export { explainDifference } from "./check/explain/search";
