import { useState } from "react";

import { showError } from "./toasts";

function oneAtATime() {
  let isBusy = false;
  return async (task) => {
    if (isBusy) return;
    isBusy = true;
    try {
      await task();
    } catch (error) {
      showError(error);
    } finally {
      isBusy = false;
    }
  };
}

/** Returns `run(task)`, which ignores a second tap while a task is under way and shows a failure as a toast. */
export function useAction() {
  const [run] = useState(oneAtATime);
  return run;
}
