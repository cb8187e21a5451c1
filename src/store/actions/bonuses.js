// Each resolves to a function that undoes it, or to false if the user says no.

import { validateBonus } from "../../records/bonus";
import { jobById } from "../appStore";
import { assertValid } from "../records";
import { carryOut } from "./carryOut";

/** For a bonus whose effect on its period is on screen. */
export async function saveBonus(bonus, { seen } = {}) {
  const job = jobById(bonus.jobId);
  assertValid(job ? validateBonus(bonus, job.currency) : { jobId: "That job no longer exists." });
  return carryOut({ kind: "records", put: { bonuses: [bonus] }, shown: true, seen });
}

export const deleteBonus = (bonus) => carryOut({ kind: "records", remove: { bonuses: [bonus] } });
