import { validateBonus } from "../../records/bonus";
import { jobById } from "../appStore";
import { confirmClosedChanges } from "./closedPeriods";
import { assertValid, commit, repository } from "../records";

export async function saveBonus(bonus) {
  const job = jobById(bonus.jobId);
  assertValid(job ? validateBonus(bonus, job.currency) : { jobId: "That job no longer exists." });
  const old = await repository().get("bonuses", bonus.id);
  if (!(await confirmClosedChanges("bonuses", old, bonus))) return false;
  await commit((tx) => tx.put("bonuses", bonus));
  return true;
}

/** Resolves to a function that undoes the deletion, or to false if the user says no. */
export async function deleteBonus(bonus) {
  if (!(await confirmClosedChanges("bonuses", bonus, null))) return false;
  await commit((tx) => tx.delete("bonuses", bonus.id));
  return () => saveBonus(bonus);
}
