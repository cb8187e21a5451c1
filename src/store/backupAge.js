import moment from "moment";

import { DAY_MS } from "../utils/calendar";

const REMIND_AFTER_MS = 30 * DAY_MS;

export const deviceDate = (instant) => moment(instant).format("YYYY-MM-DD");

export const lastBackupDate = ({ flags }) =>
  flags.lastBackupAt === null ? null : deviceDate(flags.lastBackupAt);

/** Whether records have gone a month without being in any backup. */
export function isBackupDue({ flags, jobs, now }) {
  const since = flags.lastBackupAt === null ? jobs[0]?.createdAt : flags.unsavedSince;
  return jobs.length > 0 && since !== null && now - since >= REMIND_AFTER_MS;
}
