import { replaceEqualDeep } from "@tanstack/react-query";
import { dequal } from "dequal";
import { createStore } from "zustand";

import { hasErrors } from "../../records/validation";

/** A form's state outside React. Each part of it keeps its identity for as long as it is equal. */
export function createForm(initial, firstRead, showsErrors) {
  let inputs = { values: initial, read: firstRead, isRevealed: showsErrors, refusals: {} };

  const derive = () => {
    const { values, read, isRevealed, refusals } = inputs;
    const reading = read(values);
    return {
      ...reading,
      values,
      shown: { ...refusals, ...(isRevealed && reading.errors) },
      isValid: !hasErrors(reading.errors),
      isChanged: !dequal(values, initial),
    };
  };

  const store = createStore(derive);
  const change = (changes) => {
    inputs = { ...inputs, ...changes };
    store.setState((state) => replaceEqualDeep(state, derive()), true);
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    update: (changes) => change({ values: { ...inputs.values, ...changes }, refusals: {} }),
    reveal: () => change({ isRevealed: true }),
    /** Shows the store's reasons beside their fields, until the next change. */
    refuse: (refusals) => change({ refusals }),
    readWith: (read) => void (read !== inputs.read && change({ read })),
  };
}
