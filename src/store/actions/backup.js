import moment from "moment";

import { APP_NAME } from "../../constants/disclaimer";
import { pickBackupFile } from "../../device/backupPicker";
import { shareStream } from "../../device/exportFiles";
import { cancelAll } from "../../device/reminders";
import { readImageBytes, storeImageBytes } from "../../device/stubImages";
import { openBackup } from "../../storage/backup/backupReader";
import { BackupRefusal } from "../../storage/backup/backupRefusals";
import { writeBackup } from "../../storage/backup/backupWriter";
import { formatDate } from "../../utils/dates";
import { listInWords, plural } from "../../utils/numbers";
import { whileBusy } from "../busy";
import { settleImages, withImageChanges } from "../images";
import { ask, confirm } from "../questions";
import { commit, repository } from "../records";
import { syncReminder } from "../reminder";

const deviceDate = (instant) => moment(instant).format("YYYY-MM-DD");

export function saveBackup() {
  const savedAt = Date.now();
  const file = { fileName: `${APP_NAME} backup ${deviceDate(savedAt)}.zip`, mimeType: "application/zip" };
  return shareStream(file, (write) =>
    whileBusy("Saving your backup…", () =>
      repository().transaction((tx) =>
        writeBackup({ records: tx, readImage: readImageBytes, savedAt }, write),
      ),
    ),
  );
}

function confirmRestore({ savedAt, tables }) {
  const contents = listInWords(
    ["job", "shift", "paystub"].map((noun) => plural(tables[`${noun}s`].length, noun)),
  );
  return confirm({
    title: "Replace everything with this backup?",
    message:
      `It was saved on ${formatDate(deviceDate(savedAt))}, and holds ${contents}. ` +
      "All the records and settings now on this device will be erased. This can't be undone.",
    action: "Restore backup",
    danger: true,
  });
}

/** The images come in under new names, so the present records stay whole until the one commit. */
async function replaceRecords(backup) {
  await withImageChanges(async () => {
    const newNames = new Map();
    for (const name of backup.imageNames)
      newNames.set(name, await storeImageBytes(await backup.readImage(name)));
    const withNewImage = (stub) => ({ ...stub, imageName: newNames.get(stub.imageName) ?? null });
    await commit(async (tx) => {
      await tx.clear();
      for (const [table, records] of Object.entries(backup.tables))
        await tx.putAll(table, table === "paystubs" ? records.map(withNewImage) : records);
    });
    await cancelAll();
    await settleImages();
  });
}

async function restoreFrom(file) {
  const backup = await whileBusy("Checking the backup…", () => openBackup(file, Date.now()));
  if (!(await confirmRestore(backup))) return false;
  await whileBusy("Restoring your backup…", () => replaceRecords(backup));
  await syncReminder();
  return true;
}

/** Has the user pick a backup, and resolves to whether it was restored. */
export async function restoreBackup() {
  const file = await pickBackupFile();
  if (!file) return false;
  try {
    return await restoreFrom(file);
  } catch (error) {
    if (!(error instanceof BackupRefusal)) throw error;
    const message = `${error.message} Nothing was changed.`;
    await ask({ title: "This file can't be restored", message, choices: [], cancelLabel: "OK" });
    return false;
  } finally {
    await file.close();
  }
}
