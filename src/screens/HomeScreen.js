import ClockPanel from "../components/clock/ClockPanel";
import NoJobsYet from "../components/jobs/NoJobsYet";
import JobEstimate from "../components/periods/JobEstimate";
import BackupReminder from "../components/settings/BackupReminder";
import Page from "../components/ui/Page";
import { APP_NAME } from "../constants/disclaimer";
import { useAppStore } from "../store/appStore";

export default function HomeScreen() {
  const jobs = useAppStore((state) => state.jobs).filter((job) => !job.archived);
  return (
    <Page isTab tag={APP_NAME} title="Home">
      {jobs.length > 0 ? <ClockPanel jobs={jobs} /> : <NoJobsYet />}
      {jobs.map((job) => (
        <JobEstimate key={job.id} job={job} />
      ))}
      <BackupReminder />
    </Page>
  );
}
