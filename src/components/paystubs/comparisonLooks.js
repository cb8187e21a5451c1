import { STATUS_NAMES } from "../../words/comparisonWords";

const SETTLED = { icon: "checkmark-circle", tone: "success" };
const NEUTRAL = { icon: "remove-circle", tone: "neutral" };

const LOOKS = {
  match: SETTLED,
  repaid: SETTLED,
  explained: SETTLED,
  mismatch: { icon: "alert-circle", tone: "danger" },
  otherDates: { icon: "calendar", tone: "warning" },
};

/** A Pill's props for a figure's status. */
export const statusLook = (status) => ({ label: STATUS_NAMES[status], ...(LOOKS[status] ?? NEUTRAL) });

/** The tone of a whole comparison. */
export const toneOf = ({ state }) =>
  ({ open: "danger", asked: "warning", otherDates: "warning" })[state] ?? "success";
