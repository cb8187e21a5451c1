// A new currency keeps every amount's face value. Nothing is converted.

import { fitsCurrency, relabelled } from "../../records/relabel";
import { currencyDigits } from "../../utils/money";
import { rulesIn } from "./terms";
import { rowsIn } from "./writes";

export const TABLES_WITH_AMOUNTS = ["shifts", "bonuses", "periods", "paystubs"];

const isRescaled = (job, currency) => currencyDigits(job.currency) !== currencyDigits(currency);

/** Stored amounts change only with the number of decimals, and then all of the job's do. */
export function relabelNeeds(jobs, currency) {
  const jobIds = jobs.filter((job) => isRescaled(job, currency)).map(({ id }) => id);
  return { reach: jobIds.map((jobId) => ({ jobId, from: null })), everyRowOf: jobIds };
}

export function relabelWrites(job, currency, world) {
  const ofJob = (name) => rowsIn(world.stored, name).filter(({ jobId }) => jobId === job.id);
  const tables = {
    jobs: [{ ...job, currency }],
    rules: rulesIn(world, job.id),
    ...Object.fromEntries(TABLES_WITH_AMOUNTS.map((name) => [name, ofJob(name)])),
  };
  const put = relabelled(tables, job.currency, currency);
  return { put, refusal: fitsCurrency(put) ? null : { kind: "decimals", job, currency } };
}
