import { useAppStore } from "./appStore";

/** Covers the screens with `message` while `work` runs, so that nothing else can be started. */
export async function whileBusy(message, work) {
  useAppStore.setState({ busy: message });
  try {
    // Lets the cover be drawn before work that may hold the thread.
    await new Promise((resolve) => setTimeout(resolve, 0));
    return await work();
  } finally {
    useAppStore.setState({ busy: null });
  }
}
