import { space } from "../../constants/tokens";
import { useAppStore } from "../../store/appStore";
import { lastBackupDate } from "../../store/backupAge";
import { lastBackupSentence } from "../../words/backupWords";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import { restoreAndTell, saveAndTell } from "./backupTaps";

export default function BackupPanel() {
  const lastDate = useAppStore(lastBackupDate);
  const run = useAction();
  return (
    <Panel title="Backup" style={{ gap: space.md }}>
      <Txt variant="small">
        One file with all your records and paystub images. It has no password, so keep it somewhere private.
      </Txt>
      <Txt variant="strong">{lastBackupSentence(lastDate)}</Txt>
      <ActionButton
        title="Save a backup"
        icon="download-outline"
        variant="secondary"
        onPress={() => run(saveAndTell)}
      />
      <ActionButton
        title="Restore a backup"
        icon="folder-open-outline"
        variant="outline"
        onPress={() => run(restoreAndTell)}
      />
    </Panel>
  );
}
