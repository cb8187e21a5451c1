import { createContext, useContext, useLayoutEffect, useState } from "react";
import { createStore, useStore } from "zustand";

/**
 * A `[Provider, useValue]` pair for what changes with each keystroke. A context with a new value has React
 * search the whole form for its readers; here the value stays put, and they subscribe.
 */
export function sharedValue() {
  const StoreContext = createContext(null);

  function Provider({ value, children }) {
    const [store] = useState(() => createStore(() => value));
    useLayoutEffect(() => store.setState(value, true), [store, value]);
    return <StoreContext value={store}>{children}</StoreContext>;
  }

  return [Provider, (select) => useStore(useContext(StoreContext), select)];
}
