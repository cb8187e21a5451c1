import { jobIn, rulesIn } from "../../pay/plan/terms";
import { useAppStore } from "../appStore";
import { termsOf } from "./plans";

/** A saved job with its rules, or the job being set up. `job` is undefined once it is gone. */
export function useTerms(jobId) {
  const jobs = useAppStore((state) => state.jobs);
  const rules = useAppStore((state) => state.rules);
  const draft = useAppStore((state) => state.draft);
  const terms = termsOf({ jobs, rules, draft });
  return { job: jobIn(terms, jobId), rules: rulesIn(terms, jobId) };
}
