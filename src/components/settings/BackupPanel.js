import { space } from "../../constants/tokens";
import { restoreBackup, saveBackup } from "../../store/actions/backup";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import { showDone } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";

async function restore() {
  if (await restoreBackup()) showDone("Backup restored.");
}

export default function BackupPanel() {
  const run = useAction();
  return (
    <Panel title="Backup" style={{ gap: space.md }}>
      <Txt variant="small">
        One file with all your records and paystub images. It has no password, so keep it somewhere private.
      </Txt>
      <ActionButton
        title="Save a backup"
        icon="download-outline"
        variant="secondary"
        onPress={() => run(saveBackup)}
      />
      <ActionButton
        title="Restore a backup"
        icon="folder-open-outline"
        variant="outline"
        onPress={() => run(restore)}
      />
    </Panel>
  );
}
