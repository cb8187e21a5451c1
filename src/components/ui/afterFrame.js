import { startTransition, useEffect, useState } from "react";

/** Runs `task` once the next frame has been drawn. Returns a function that calls it off. */
export function afterFrame(task) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Follows `value` from `initial`, a drawn frame behind. `useDeferredValue` may catch up before that frame. */
export function useAfterFrame(value, initial = value) {
  const [behind, setBehind] = useState(initial);
  useEffect(() => {
    if (value !== behind) return afterFrame(() => startTransition(() => setBehind(value)));
  }, [value, behind]);
  return behind;
}
