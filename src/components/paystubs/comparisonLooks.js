import { listInWords } from "../../utils/numbers";

export const STATUS_LOOKS = {
  match: { label: "Match", icon: "checkmark-circle", tone: "success" },
  mismatch: { label: "Mismatch", icon: "alert-circle", tone: "danger" },
  missing: { label: "Missing", icon: "remove-circle", tone: "neutral" },
};

/** The whole comparison in one sentence, with the name of its tone. */
export function verdictOf({ lines }) {
  const differing = lines
    .filter(({ status }) => status === "mismatch")
    .map(({ label }) => label.toLowerCase());
  return differing.length === 0
    ? { tone: "success", text: "Every figure entered matches your records." }
    : { tone: "danger", text: `Differs from your records in ${listInWords(differing)}.` };
}
