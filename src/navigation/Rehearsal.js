import { Activity, useInsertionEffect } from "react";

function End({ onReached }) {
  // The one kind of effect that runs while hidden.
  useInsertionEffect(() => void onReached(), [onReached]);
  return null;
}

/**
 * Renders a screen unseen, with no effects and in React's idle time. That loads the code, styles and
 * formatters that only a first render would, so that the first real one does not wait for them.
 */
export default function Rehearsal({ onDone, children }) {
  return (
    <Activity mode="hidden">
      {children}
      <End onReached={onDone} />
    </Activity>
  );
}
