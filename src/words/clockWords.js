import { LONG_SHIFT_HOURS } from "../pay/clockRun";
import { formatDay } from "../utils/dates";
import { formatExactHours } from "../utils/hours";
import { localDate } from "../utils/zones";
import { jobTimeText } from "./shiftRows";

/** "Fri, Jun 5, 9:00am" */
export const momentText = (instant, job) =>
  `${formatDay(localDate(instant, job.timezone))}, ${jobTimeText(instant, job)}`;

export const longRunReason = ({ start, end }) => `It lasts ${formatExactHours((end - start) / 1000)}.`;

export const LONG_RUN_REMARK = `This run is over ${LONG_SHIFT_HOURS} hours, so it is left out of the estimate until you clock out and confirm or correct it.`;

export const SHORT_RUN_MESSAGE = "Discarded a run of under a minute";

export const DISCARDED_MESSAGE = "Discarded the run";
