import { showDone } from "../ui/toasts";

// The zip code is loaded only by someone who uses it.
const backupActions = () => require("../../store/actions/backup");

export async function saveAndTell() {
  if ((await backupActions().saveBackup()) === "saved") showDone("Backup saved.");
}

export async function restoreAndTell() {
  if (await backupActions().restoreBackup()) showDone("Backup restored.");
}
