// A job as the editor's values, and back.

import { validateJob } from "../../records/job";
import { parseAmount, plainAmount } from "../../utils/money";
import { parseFields } from "../forms/useForm";

export const toJobValues = (job) => ({
  ...job,
  baseRateMinor: plainAmount(job.baseRateMinor, job.currency),
  overtimeMinRateMinor: plainAmount(job.overtimeMinRateMinor, job.currency),
});

export function readJobValues(values) {
  const amount = (text) => parseAmount(text, values.currency);
  const { parsed, errors } = parseFields(values, { baseRateMinor: amount, overtimeMinRateMinor: amount });
  const record = { ...values, ...parsed, name: values.name.trim() };
  return { record, errors: { ...validateJob(record), ...errors } };
}
