import { useNavigation } from "@react-navigation/native";

import { useAppStore } from "../../store/appStore";
import BlankSlate from "../ui/BlankSlate";

export default function NoJobsYet() {
  const navigation = useNavigation();
  const hasArchived = useAppStore((state) => state.jobs.length > 0);
  return (
    <BlankSlate
      icon="briefcase-outline"
      title={hasArchived ? "No current jobs" : "No jobs yet"}
      message="Add a job with its hourly rate and pay schedule, then log shifts to see what each period should pay."
      action={{
        title: hasArchived ? "Add a job" : "Add your first job",
        icon: "add",
        onPress: () => navigation.navigate("JobEditor"),
      }}
    />
  );
}
