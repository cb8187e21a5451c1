import { replaceEqualDeep } from "@tanstack/react-query";
import { useDeferredValue, useLayoutEffect, useState, useSyncExternalStore } from "react";

import { createForm } from "./formStore";

/**
 * A form's values as typed. `read(values)` turns them into `{ record, errors }` on every change; the
 * errors are `shown` once a save has been tried, or from the start with `showsErrors`. The caller is
 * not redrawn by typing: each part subscribes to what it shows.
 */
export function useForm(makeInitial, read, { showsErrors = false } = {}) {
  const [form] = useState(() => createForm(makeInitial(), read, showsErrors));
  useLayoutEffect(() => form.readWith(read), [form, read]);
  return form;
}

/** Selects once for each state, and keeps what it last returned while that is equal. */
function stableSelection() {
  let last = {};
  return (state, select) => {
    if (state !== last.state || select !== last.select) {
      last = { state, select, selected: replaceEqualDeep(last.selected, select(state)) };
    }
    return last.selected;
  };
}

/** A part of `{ values, record, errors, shown, isValid, isChanged }`. Redraws only when that part differs. */
export function useFormState(form, select) {
  const [selection] = useState(stableSelection);
  return useSyncExternalStore(form.subscribe, () => selection(form.getState(), select));
}

/** The same, drawn after the keystroke that changed it. */
export const useFormPreview = (form, select) => useDeferredValue(useFormState(form, select));

/** A control's `value`, `error` and `onChange`. */
export function useField(form, name, errorName = name) {
  const value = useFormState(form, ({ values }) => values[name]);
  const error = useFormState(form, ({ shown }) => shown[errorName]);
  return { value, error, onChange: (next) => form.update({ [name]: next }) };
}

/** Runs a parser on each named text. A text that does not parse has an error, and no value. */
export function parseFields(values, parsers) {
  const parsed = {};
  const errors = {};
  for (const [name, parse] of Object.entries(parsers)) {
    const { value = null, error } = parse(values[name]);
    parsed[name] = value;
    if (error) errors[name] = error;
  }
  return { parsed, errors };
}
