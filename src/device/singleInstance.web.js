// Long enough for a page that is being reloaded to let go.
const WAIT_MS = 2000;

let isHeld = false;

/** Only one tab can have the database open. This one keeps the claim until it closes. */
export async function claimRecords() {
  isHeld ||= await new Promise((resolve) => {
    const hold = () => new Promise(() => resolve(true));
    navigator.locks
      .request("records", { signal: AbortSignal.timeout(WAIT_MS) }, hold)
      .catch(() => resolve(false));
  });
  return isHeld;
}
