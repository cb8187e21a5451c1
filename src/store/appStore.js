import { create } from "zustand";

import { NO_FLAGS } from "../storage/flags";
import { localDate } from "../utils/zones";

/**
 * Holds only what stays small however long the app is used. Shifts, bonuses, periods and paystubs
 * are read by date range through `useQuery`.
 */
export const useAppStore = create(() => ({
  repository: null,
  /** Why the records could not be opened: `{ title, message }`. */
  failure: null,
  flags: NO_FLAGS,
  settings: null,
  jobs: [],
  rules: [],
  /** The clock's record, with its open `shift`. */
  clock: null,
  now: Date.now(),
  /** The job being set up, `{ job, rules }`, which the rule editor adds to before it is saved. */
  draft: null,
  question: null,
  /** What to say while work that must not be interrupted is under way. */
  busy: null,
}));

export const appState = useAppStore.getState;

export const jobById = (id) => appState().jobs.find((job) => job.id === id);

export const rulesOf = (jobId, rules = appState().rules) => rules.filter((rule) => rule.jobId === jobId);

export const todayFor = (job) => localDate(Date.now(), job.timezone);

export const useJob = (id) => useAppStore((state) => state.jobs.find((job) => job.id === id));

export const useToday = (timezone) => useAppStore((state) => localDate(state.now, timezone));

/** The job last worked at, or else the first that is not archived. */
export function usualJobId({ jobs, flags } = appState()) {
  const active = jobs.filter((job) => !job.archived);
  return (active.find(({ id }) => id === flags.lastJobId) ?? active[0])?.id;
}
