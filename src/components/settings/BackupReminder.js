import { useAppStore } from "../../store/appStore";
import { isBackupDue, lastBackupDate } from "../../store/backupAge";
import { lastBackupSentence } from "../../words/backupWords";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import { useAction } from "../ui/useAction";
import { saveAndTell } from "./backupTaps";

export default function BackupReminder() {
  const isDue = useAppStore(isBackupDue);
  const lastDate = useAppStore(lastBackupDate);
  const run = useAction();
  if (!isDue) return null;
  return (
    <Panel tight>
      <ListRow
        icon="download-outline"
        title="Save a backup"
        detail={`Over a month of records is only on this device. ${lastBackupSentence(lastDate)}`}
        onPress={() => run(saveAndTell)}
      />
    </Panel>
  );
}
