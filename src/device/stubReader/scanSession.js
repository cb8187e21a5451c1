import { StubRefusal } from "./refusals";
import { discardScan } from "./scanFiles";

/** Owns what one reading creates, so that however it ends, only the kept image is left behind. */
export function startScanSession({ signal, onProgress }) {
  const cleanups = new Map();
  let ended = false;
  let progress = 0;
  let partEnd = 1;
  let onAbort;
  const aborted = new Promise((_, reject) => {
    onAbort = () => reject(new StubRefusal("aborted"));
  });
  aborted.catch(() => {});
  signal?.addEventListener("abort", onAbort);

  // A failed cleanup must not hide the reading's own result.
  const runQuietly = async (cleanup) => {
    try {
      await cleanup();
    } catch (error) {
      console.warn("Could not clean up after reading a paystub", error);
    }
  };
  // Native work cannot be interrupted, so a file may arrive after the session has ended.
  const own = (key, cleanup) => (ended ? runQuietly(cleanup) : cleanups.set(key, cleanup));

  return {
    /** Runs one slow step, and stops waiting for it as soon as the caller aborts. */
    async step(work) {
      if (signal?.aborted) throw new StubRefusal("aborted");
      return Promise.race([work(), aborted]);
    },
    own(resource) {
      own(resource, () => resource.close());
      return resource;
    },
    ownFile: (uri) => own(uri, () => discardScan(uri)),
    keepFile: (uri) => cleanups.delete(uri),
    /** Gives the steps that follow only a share of what remains. */
    beginPart(share) {
      progress = partEnd < 1 ? partEnd : progress;
      partEnd = progress + (1 - progress) * share;
    },
    /** The number of steps is not known ahead, so each one covers a share of what remains of the part. */
    advance(share) {
      progress += (partEnd - progress) * share;
      onProgress?.(progress);
    },
    async end() {
      ended = true;
      signal?.removeEventListener("abort", onAbort);
      await Promise.all([...cleanups.values()].map(runQuietly));
    },
  };
}
