import SelectField from "../forms/SelectField";
import { ANSWER_FIELDS } from "./answerFields";

const UNANSWERED = { value: undefined, label: "Choose…" };

/** One of the things that a reading guessed or has to ask. */
export default function AnswerField({ name, reading, today, onAnswer }) {
  const { label, guess, options } = ANSWER_FIELDS[name];
  const isAsked = reading.question?.ask === name;
  return (
    <SelectField
      label={label}
      options={[...(isAsked ? [UNANSWERED] : []), ...options(reading, today)]}
      value={isAsked ? undefined : (guess?.(reading) ?? reading.answers[name])}
      onChange={(value) => onAnswer({ [name]: value })}
    />
  );
}
