import { useState } from "react";
import { StyleSheet } from "react-native";

import Chips from "../components/forms/Chips";
import NoJobsYet from "../components/jobs/NoJobsYet";
import ShiftCalendar from "../components/shifts/ShiftCalendar";
import ShiftList from "../components/shifts/ShiftList";
import ActionButton from "../components/ui/ActionButton";
import { useAfterFrame } from "../components/ui/afterFrame";
import BlankSlate from "../components/ui/BlankSlate";
import Inline from "../components/ui/Inline";
import Page from "../components/ui/Page";
import Stack from "../components/ui/Stack";
import { APP_NAME } from "../constants/disclaimer";
import { space } from "../constants/tokens";
import { usualJobId, useAppStore, useJob, useToday } from "../store/appStore";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "calendar", label: "Calendar" },
];

export default function ShiftsScreen({ navigation }) {
  const jobs = useAppStore((state) => state.jobs);
  const usualId = useAppStore(usualJobId);
  const [chosenId, setChosenId] = useState(null);
  const [view, setView] = useState("list");
  // Mounted ahead of its first visit, the list is drawn in slices that a tap can interrupt.
  const hasList = useAfterFrame(true, navigation.isFocused());

  const onlyId = jobs.some(({ id }) => id === chosenId) ? chosenId : null;
  const jobIds = onlyId ? [onlyId] : jobs.map(({ id }) => id);
  const jobId = onlyId ?? usualId;
  const today = useToday((useJob(jobId) ?? jobs[0])?.timezone ?? "UTC");

  const add = (date) => navigation.navigate("ShiftEditor", { jobId, date });
  const whenEmpty = jobId ? (
    <Stack gap={space.lg}>
      <BlankSlate
        icon="calendar-outline"
        title="No shifts yet"
        message="Log a shift here, or clock in from Home."
        action={{ title: "Log a shift", icon: "add", onPress: add }}
      />
      <ActionButton
        title="Import shifts"
        icon="download-outline"
        variant="outline"
        onPress={() => navigation.navigate("Import")}
      />
    </Stack>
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
      <Stack style={styles.controls}>
        {jobs.length > 0 && (
          <Inline spread>
            <Chips strip label="Show as" options={VIEWS} value={view} onChange={setView} />
            {jobId && (
              <ActionButton
                compact
                title="Repeat"
                label="Repeat shifts"
                icon="repeat"
                variant="secondary"
                onPress={() => navigation.navigate("Rota", { jobId })}
              />
            )}
          </Inline>
        )}
        {jobs.length > 1 && (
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
        )}
      </Stack>
      {view === "calendar" && jobs.length > 0 ? (
        <ShiftCalendar jobIds={jobIds} today={today} onAdd={jobId ? add : null} />
      ) : (
        hasList && <ShiftList key={String(jobIds)} jobIds={jobIds} today={today} whenEmpty={whenEmpty} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.edge, paddingTop: space.md, paddingBottom: space.xs },
});
