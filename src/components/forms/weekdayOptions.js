import { WEEKDAY_NAMES } from "../../utils/dates";

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));
