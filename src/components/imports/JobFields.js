import { jobIdFor } from "../../store/actions/imports";
import SelectField from "../forms/SelectField";

// Beyond this, the column is a list of tasks, and is better set to "Not imported".
const MOST_NAMES = 12;

/** Which job each of the file's own names for a job goes to, and which takes the rest. */
export default function JobFields({ reading: { jobNames, answers }, jobs, jobId, onJobChange, onAnswer }) {
  const options = jobs.map(({ id, name }) => ({ value: id, label: name }));
  const names = jobNames.filter(Boolean).slice(0, MOST_NAMES);
  const hasRest = names.length === 0 || names.length < jobNames.length;
  return (
    <>
      {names.map((name) => (
        <SelectField
          key={name}
          label={`Shifts of “${name}” go to`}
          options={[...options, { value: null, label: "Leave out" }]}
          value={jobIdFor(name, answers, jobId, jobs)}
          onChange={(id) => onAnswer({ jobs: { ...answers.jobs, [name]: id } })}
        />
      ))}
      {hasRest && (
        <SelectField
          label={names.length > 0 ? "Other shifts go to" : "Shifts go to"}
          options={options}
          value={jobId}
          onChange={onJobChange}
        />
      )}
    </>
  );
}
