import { useRef } from "react";

import { showError } from "./toasts";

/** Returns `run(task)`, which ignores a second tap while a task is under way and shows a failure as a toast. */
export function useAction() {
  const isBusy = useRef(false);
  return async (task) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await task();
    } catch (error) {
      showError(error);
    } finally {
      isBusy.current = false;
    }
  };
}
