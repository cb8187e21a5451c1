import { restoreBackup, saveBackup } from "../../store/actions/backup";
import { showDone } from "../ui/toasts";

export async function saveAndTell() {
  if ((await saveBackup()) === "saved") showDone("Backup saved.");
}

export async function restoreAndTell() {
  if (await restoreBackup()) showDone("Backup restored.");
}
