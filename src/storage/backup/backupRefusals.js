import { APP_NAME } from "../../constants/disclaimer";
import { LIMITS_IN_WORDS } from "./backupFormat";

/** A file that cannot be restored. Its message says why. */
export class BackupRefusal extends Error {}

export const foreign = () => new BackupRefusal(`This file is not a backup made by ${APP_NAME}.`);

export const tooLarge = () => new BackupRefusal(`This file is too large. ${LIMITS_IN_WORDS}`);

export const cutShort = () =>
  new BackupRefusal("This backup is cut short or damaged. Copy or download it again.");

export const damaged = (name) =>
  new BackupRefusal(`This backup is damaged (${name}). Try another copy of it.`);

export const newer = () =>
  new BackupRefusal("This backup is from a newer version of the app. Update the app first.");

export const unsound = (problem) =>
  new BackupRefusal(`This backup holds a record that can't be used (${problem}).`);
