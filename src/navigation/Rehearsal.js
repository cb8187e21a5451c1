import { Activity, Component, useInsertionEffect } from "react";

function End({ onReached }) {
  // The one kind of effect that runs while hidden.
  useInsertionEffect(() => void onReached(), [onReached]);
  return null;
}

/** A screen that fails is left to say so when it is really opened. */
class Quietly extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/**
 * Renders a screen unseen, with no effects and in React's idle time. That loads the code, styles and
 * formatters that only a first render would, so that the first real one does not wait for them.
 */
export default function Rehearsal({ onDone, children }) {
  return (
    <Activity mode="hidden">
      <Quietly>{children}</Quietly>
      <End onReached={onDone} />
    </Activity>
  );
}
