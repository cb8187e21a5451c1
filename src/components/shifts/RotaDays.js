import { useState } from "react";

import { useAppStore, useToday } from "../../store/appStore";
import Field from "../forms/Field";
import { useField } from "../forms/useForm";
import MonthGrid from "../ui/MonthGrid";

/** A rota's dates, tapped one by one. */
export default function RotaDays({ form, job }) {
  const { value: dates, error, onChange } = useField(form, "dates");
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const today = useToday(job.timezone);
  const [month, setMonth] = useState((dates[0] ?? today).slice(0, 7));
  const toggle = (date) => {
    const picked = form.getState().values.dates;
    onChange(picked.includes(date) ? picked.filter((other) => other !== date) : [...picked, date].sort());
  };
  return (
    <Field error={error}>
      <MonthGrid
        multiple
        month={month}
        onMonthChange={setMonth}
        weekStart={weekStart}
        today={today}
        selected={dates}
        onPressDay={toggle}
      />
    </Field>
  );
}
