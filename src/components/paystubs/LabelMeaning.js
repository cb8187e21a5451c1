import { meaningsOnOffer } from "../../paystub/check/lineComparison";
import { setLabelMeaning } from "../../store/actions/differences";
import { labelQuestion, meaningName, printedFigures } from "../../words/earningsLineWords";
import SelectField from "../forms/SelectField";
import { useAction } from "../ui/useAction";

/** Asks what a printed label means. The answer is kept with the job. */
export default function LabelMeaning({ line, statement }) {
  const run = useAction();
  const { job, rules } = statement;
  const options = meaningsOnOffer(line, statement).map((value) => ({
    value,
    label: meaningName(value, rules),
  }));
  return (
    <SelectField
      label={labelQuestion(line.label)}
      hint={`${printedFigures(line, job.currency)}. Remembered for this job.`}
      options={line.meaning ? options : [{ value: null, label: "Choose" }, ...options]}
      value={line.meaning ?? null}
      onChange={(meaning) => run(() => setLabelMeaning(job.id, line.label, meaning))}
    />
  );
}
