import { APP_NAME } from "../../constants/disclaimer";
import { prepareFile } from "../../device/exportFiles";
import { pickFile } from "../../device/filePicker";
import { cancelAll } from "../../device/reminders";
import { readImageBytes, storeImageBytes } from "../../device/stubImages";
import { openBackup } from "../../storage/backup/backupReader";
import { BackupRefusal } from "../../storage/backup/backupRefusals";
import { writeBackup } from "../../storage/backup/backupWriter";
import { restoreQuestion, unreadablePicturesQuestion } from "../../words/backupWords";
import { appState } from "../appStore";
import { deviceDate } from "../backupAge";
import { whileBusy } from "../busy";
import { withImageChanges } from "../images";
import { ask, confirm } from "../questions";
import { commit, repository, trySetFlags } from "../records";
import { syncReminder } from "../reminder";
import { handOver } from "./files";

const noteBackup = (savedAt) => trySetFlags({ lastBackupAt: savedAt, unsavedSince: null });

/** Resolves as `handOver` does. */
export async function saveBackup() {
  const savedAt = Date.now();
  const fileName = `${APP_NAME} backup ${deviceDate(savedAt)}.zip`;
  let unpictured;
  async function produce(write) {
    unpictured = await repository().transaction((records) =>
      writeBackup({ records, readImage: readImageBytes, savedAt }, write),
    );
  }
  const file = await whileBusy("Saving your backup…", () =>
    prepareFile({ fileName, mimeType: "application/zip", produce }),
  );

  if (unpictured.length > 0 && !(await confirm(unreadablePicturesQuestion(unpictured, appState().jobs)))) {
    file.discard();
    return false;
  }
  const outcome = await handOver(file, fileName);
  if (outcome) await noteBackup(savedAt);
  return outcome;
}

/** The images come in under new names, so the present records stay whole until the one commit. */
const replaceRecords = ({ tables, imageNames, readImage }) =>
  withImageChanges(async () => {
    const newNames = new Map();
    for (const name of imageNames) newNames.set(name, await storeImageBytes(await readImage(name)));
    const paystubs = tables.paystubs.map((stub) => ({
      ...stub,
      imageName: newNames.get(stub.imageName) ?? null,
    }));
    await commit(async (tx) => {
      await tx.clear();
      for (const [table, records] of Object.entries({ ...tables, paystubs })) await tx.putAll(table, records);
    });
  });

async function restoreFrom(file) {
  const backup = await whileBusy("Checking the backup…", () => openBackup(file, Date.now()));
  const { savedAt, tables, imageNames } = backup;
  const unpictured = tables.paystubs.filter(({ imageName }) => imageName && !imageNames.has(imageName));
  if (!(await confirm(restoreQuestion(deviceDate(savedAt), tables, unpictured)))) return false;

  await whileBusy("Restoring your backup…", () => replaceRecords(backup));
  await noteBackup(savedAt);
  await cancelAll();
  await syncReminder();
  return true;
}

/** Has the user pick a backup, and resolves to whether it was restored. */
export async function restoreBackup() {
  const file = await pickFile();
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
