import { useState } from "react";

import ClockPanel from "../components/clock/ClockPanel";
import NoJobsYet from "../components/jobs/NoJobsYet";
import OpenDifferences from "../components/paystubs/OpenDifferences";
import JobEstimate from "../components/periods/JobEstimate";
import OtherJobEstimate from "../components/periods/OtherJobEstimate";
import BackupReminder from "../components/settings/BackupReminder";
import DuePlans from "../components/shifts/DuePlans";
import Later from "../components/ui/Later";
import Page from "../components/ui/Page";
import { APP_NAME } from "../constants/disclaimer";
import { usualJobId, useAppStore } from "../store/appStore";

export default function HomeScreen() {
  const jobs = useAppStore((state) => state.jobs).filter((job) => !job.archived);
  const clockJobId = useAppStore((state) => state.clock?.shift.jobId);
  const usualId = useAppStore(usualJobId);
  // A choice holds until work is recorded at some other job.
  const [choice, setChoice] = useState({});
  const chosenId = choice.usualId === usualId ? choice.id : null;
  const inUse = [clockJobId, chosenId, usualId].map((id) => jobs.find((job) => job.id === id)).find(Boolean);

  return (
    <Page isTab tag={APP_NAME} title="Home">
      {inUse ? (
        <JobEstimate job={inUse}>
          {jobs
            .filter((job) => job !== inUse)
            .map((job) => (
              <OtherJobEstimate key={job.id} job={job} />
            ))}
          <ClockPanel jobs={jobs} job={inUse} onChooseJob={(id) => setChoice({ id, usualId })} />
          <DuePlans />
        </JobEstimate>
      ) : (
        <NoJobsYet />
      )}
      <Later>
        <OpenDifferences />
        <BackupReminder />
      </Later>
    </Page>
  );
}
