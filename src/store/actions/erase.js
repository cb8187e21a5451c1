import { clearCachedFiles } from "../../device/cachedFiles";
import { cancelAll } from "../../device/reminders";
import { NO_FLAGS, clearFlags } from "../../storage/flags";
import { useAppStore } from "../appStore";
import { whileBusy } from "../busy";
import { withImageChanges } from "../images";
import { confirm } from "../questions";
import { reloadRecords, repository } from "../records";

async function erase() {
  // Files go before the flags, which on a full disk need the room that this makes.
  await clearCachedFiles();
  await withImageChanges(() => repository().deleteAll());
  try {
    await Promise.all([clearFlags(), cancelAll()]);
  } finally {
    useAppStore.setState({ flags: NO_FLAGS, draft: null });
    await reloadRecords();
  }
}

export async function deleteAllData() {
  const agreed = await confirm({
    title: "Delete all data?",
    message: "Every job, shift, rule and paystub on this device will be erased. This can't be undone.",
    input: { kind: "text", label: "Type DELETE to confirm", initial: "", expected: "DELETE" },
    action: "Delete everything",
    danger: true,
  });
  if (!agreed) return false;

  await whileBusy("Deleting everything…", erase);
  return true;
}
