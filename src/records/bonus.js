import { declareRecord } from "./declare";
import { amount, date, id, idIn, text } from "./fields";
import { LIMITS } from "./validation";

export const BONUS = declareRecord({
  fields: { id, jobId: idIn("jobs"), date, amountMinor: amount(1), note: text(LIMITS.note) },
  indexes: [["jobId", "date"]],
});

export const validateBonus = BONUS.fieldErrors;
