import { Component } from "react";

import FailureNotice from "./FailureNotice";

/** Catches a rendering error, and offers to start again from the first screen. */
export default class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <FailureNotice
        title="This screen couldn't be shown"
        message={`Your saved records are safe. (${this.state.error.message})`}
        action={{ title: "Back to the start", onPress: () => this.setState({ error: null }) }}
      />
    );
  }
}
