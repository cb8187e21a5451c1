import { useState } from "react";

import SelectField from "../components/forms/SelectField";
import RotaEditor from "../components/shifts/RotaEditor";
import Page from "../components/ui/Page";
import { useAppStore } from "../store/appStore";
import { loadUsualShifts } from "../store/queries/shiftLookups";
import { useQuery } from "../store/queries/useQuery";

/** Repeats `shift`, or one of the usual shifts of the job `jobId`. */
export default function RotaScreen({ route }) {
  const { shift } = route.params;
  const [jobs] = useState(useAppStore((state) => state.jobs));
  const [jobId, setJobId] = useState(route.params.jobId);
  const job = jobs.find(({ id }) => id === jobId);
  const { data, isStale } = useQuery(loadUsualShifts, jobId);
  // Kept once read, so that a later read that fails can't take the form away.
  const [usual, setUsual] = useState({});
  if (!isStale && usual.jobId !== jobId) setUsual({ jobId, shifts: data });
  const options = jobs
    .filter(({ id, archived }) => !archived || id === jobId)
    .map(({ id, name }) => ({ value: id, label: name }));

  if (usual.jobId !== jobId) return <Page tag={job.name} title="Repeat shifts" />;
  return (
    <RotaEditor key={jobId} job={job} shift={shift} usual={usual.shifts}>
      {!shift && options.length > 1 && (
        <SelectField label="Job" options={options} value={jobId} onChange={setJobId} />
      )}
    </RotaEditor>
  );
}
