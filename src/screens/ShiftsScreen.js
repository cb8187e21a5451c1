import { useState } from "react";
import { StyleSheet, View } from "react-native";

import NoJobsYet from "../components/jobs/NoJobsYet";
import ShiftList from "../components/shifts/ShiftList";
import BlankSlate from "../components/ui/BlankSlate";
import Chips from "../components/forms/Chips";
import Page from "../components/ui/Page";
import { APP_NAME } from "../constants/disclaimer";
import { space } from "../constants/tokens";
import { usualJobId, useAppStore } from "../store/appStore";

export default function ShiftsScreen({ navigation }) {
  const jobs = useAppStore((state) => state.jobs);
  const usualId = useAppStore(usualJobId);
  const [chosenId, setChosenId] = useState(null);
  const onlyId = jobs.some(({ id }) => id === chosenId) ? chosenId : null;
  const jobIds = onlyId ? [onlyId] : jobs.map(({ id }) => id);

  const jobId = onlyId ?? usualId;
  const add = () => navigation.navigate("ShiftEditor", { jobId });
  const whenEmpty = jobId ? (
    <BlankSlate
      icon="calendar-outline"
      title="No shifts yet"
      message="Log a shift here, or clock in from Home."
      action={{ title: "Log a shift", icon: "add", onPress: add }}
    />
  ) : (
    <NoJobsYet />
  );

  return (
    <Page
      isTab
      scrolls={false}
      tag={APP_NAME}
      title="Shifts"
      action={jobId && { icon: "add", label: "Add shift", filled: true, onPress: add }}
    >
      {jobs.length > 1 && (
        <View style={styles.filter}>
          <Chips
            strip
            label="Show shifts of"
            options={[
              { value: null, label: "All jobs" },
              ...jobs.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={onlyId}
            onChange={setChosenId}
          />
        </View>
      )}
      <ShiftList key={String(jobIds)} jobIds={jobIds} whenEmpty={whenEmpty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.edge, paddingTop: space.md, paddingBottom: space.xs },
});
