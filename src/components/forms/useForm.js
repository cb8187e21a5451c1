import { dequal } from "dequal";
import { useState } from "react";

import { hasErrors } from "../../records/validation";

/**
 * A form's values as typed. `read(values)` turns them into `{ record, errors }` on every change;
 * the errors are shown once a save has been tried, or from the start with `showsErrors`.
 */
export function useForm(makeInitial, read, { showsErrors = false } = {}) {
  const [initial] = useState(makeInitial);
  const [values, setValues] = useState(initial);
  const [isRevealed, setRevealed] = useState(showsErrors);
  const [refusals, setRefusals] = useState({});

  const reading = read(values);
  const shown = { ...refusals, ...(isRevealed && reading.errors) };
  const update = (changes) => {
    setValues((current) => ({ ...current, ...changes }));
    setRefusals({});
  };

  return {
    ...reading,
    values,
    shown,
    update,
    isValid: !hasErrors(reading.errors),
    isChanged: !dequal(values, initial),
    reveal: () => setRevealed(true),
    /** Shows the store's reasons beside their fields, until the next change. */
    refuse: setRefusals,
    field: (name) => ({
      value: values[name],
      error: shown[name],
      onChange: (value) => update({ [name]: value }),
    }),
  };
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
