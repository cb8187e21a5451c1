import FromWhichDate from "../forms/FromWhichDate";
import { TERM_FIELDS } from "./jobForm";
import { useJobPlan } from "./JobPlan";

/** The first day and the effects of an edit to one of the job's terms, while there is one. */
export default function TermChange({ term }) {
  const preview = useJobPlan();
  const isEdited = TERM_FIELDS[term].some((field) => preview.change?.set[field] !== undefined);
  return isEdited ? <FromWhichDate preview={preview} term={term} /> : null;
}
