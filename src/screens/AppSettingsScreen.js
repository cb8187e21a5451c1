import ShiftFilesPanel from "../components/imports/ShiftFilesPanel";
import AboutPanels from "../components/settings/AboutPanels";
import BackupPanel from "../components/settings/BackupPanel";
import PaySettings from "../components/settings/PaySettings";
import ReminderSetting from "../components/settings/ReminderSetting";
import ThemeSetting from "../components/settings/ThemeSetting";
import ActionButton from "../components/ui/ActionButton";
import Page from "../components/ui/Page";
import { useAction } from "../components/ui/useAction";
import { APP_NAME } from "../constants/disclaimer";
import { deleteAllData } from "../store/actions/erase";

export default function AppSettingsScreen() {
  const run = useAction();
  return (
    <Page tag={APP_NAME} title="Settings">
      <PaySettings />
      <ReminderSetting />
      <ThemeSetting />
      <ShiftFilesPanel />
      <BackupPanel />
      <AboutPanels />
      <ActionButton
        title="Delete all data"
        icon="trash-outline"
        variant="dangerOutline"
        onPress={() => run(deleteAllData)}
      />
    </Page>
  );
}
