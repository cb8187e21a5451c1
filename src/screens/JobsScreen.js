import JobRow from "../components/jobs/JobRow";
import NoJobsYet from "../components/jobs/NoJobsYet";
import Page from "../components/ui/Page";
import Txt from "../components/ui/Txt";
import { APP_NAME } from "../constants/disclaimer";
import { useAppStore } from "../store/appStore";

export default function JobsScreen({ navigation }) {
  const jobs = useAppStore((state) => state.jobs);
  const rows = (archived) =>
    jobs.filter((job) => job.archived === archived).map((job) => <JobRow key={job.id} job={job} />);
  const [current, archived] = [rows(false), rows(true)];
  return (
    <Page
      isTab
      tag={APP_NAME}
      title="Jobs"
      action={{
        icon: "add",
        label: "Add job",
        filled: true,
        onPress: () => navigation.navigate("JobEditor"),
      }}
    >
      {current.length > 0 ? current : <NoJobsYet />}
      {archived.length > 0 && <Txt variant="label">Archived</Txt>}
      {archived}
    </Page>
  );
}
