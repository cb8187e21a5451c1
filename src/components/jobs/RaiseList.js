import { useState } from "react";

import { withRaise } from "../../pay/history";
import { formatDate } from "../../utils/dates";
import { formatRate } from "../../utils/money";
import FigureLine from "../ui/FigureLine";
import ActionButton from "../ui/ActionButton";
import Field from "../forms/Field";
import IconButton from "../ui/IconButton";
import Inline from "../ui/Inline";
import Stack from "../ui/Stack";
import RaiseSheet from "./RaiseSheet";

/** A job's dated changes of rate. */
export default function RaiseList({ currency, today, value: raises, onChange }) {
  const [isAdding, setAdding] = useState(false);
  const add = (raise) => {
    setAdding(false);
    onChange(withRaise(raises, raise));
  };
  return (
    <Field label={raises.length > 0 ? "Raises" : null}>
      {raises.map((raise) => (
        <Inline key={raise.from}>
          <Stack grow>
            <FigureLine
              label={`From ${formatDate(raise.from)}`}
              value={formatRate(raise.rateMinor, currency)}
            />
          </Stack>
          <IconButton
            icon="trash-outline"
            label={`Remove the raise of ${formatDate(raise.from)}`}
            onPress={() => onChange(raises.filter((other) => other !== raise))}
          />
        </Inline>
      ))}
      <ActionButton
        title="Add a raise"
        icon="trending-up"
        variant="outline"
        compact
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <RaiseSheet currency={currency} today={today} onAdd={add} onClose={() => setAdding(false)} />
      )}
    </Field>
  );
}
