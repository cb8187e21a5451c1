import { useState } from "react";

import { raiseOn } from "../../pay/history";
import { formatDate } from "../../utils/dates";
import { formatRate } from "../../utils/money";
import { plural } from "../../utils/numbers";
import Field from "../forms/Field";
import { useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import IconButton from "../ui/IconButton";
import Inline from "../ui/Inline";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";

const ROWS_PER_TAP = 20;

function RateRow({ rate, currency, isCurrent, onOpen, onRemove }) {
  return (
    <Inline>
      <Stack grow>
        <ListRow
          title={rate.from ? `From ${formatDate(rate.from)}` : "Starting rate"}
          detail={isCurrent ? "Today's rate" : null}
          value={rate.rateMinor === null ? "Not entered" : formatRate(rate.rateMinor, currency)}
          onPress={() => onOpen(rate)}
        />
      </Stack>
      {rate.from ? (
        <IconButton
          icon="trash-outline"
          label={`Remove the raise of ${formatDate(rate.from)}`}
          onPress={() => onRemove(rate)}
        />
      ) : null}
    </Inline>
  );
}

function RateRows({ form, today, ...actions }) {
  const { currency, baseRateMinor, rateChanges } = useFormState(form, ({ record }) => ({
    currency: record.currency,
    baseRateMinor: record.baseRateMinor,
    rateChanges: record.rateChanges,
  }));
  const [most, setMost] = useState(ROWS_PER_TAP);
  const rates = [{ from: null, rateMinor: baseRateMinor }, ...rateChanges].reverse();
  const since = raiseOn({ rateChanges }, today)?.from ?? null;
  return (
    <>
      {rates.slice(0, most).map((rate) => (
        <RateRow
          key={rate.from}
          rate={rate}
          currency={currency}
          isCurrent={rate.from === since}
          {...actions}
        />
      ))}
      {rates.length > most && (
        <ActionButton
          title="Show earlier rates"
          variant="outline"
          compact
          onPress={() => setMost(most + ROWS_PER_TAP)}
        />
      )}
    </>
  );
}

/** Every rate that the job has had or will have, newest first. */
export default function RateHistory(props) {
  const count = useFormState(props.form, ({ record }) => record.rateChanges.length);
  const error = useFormState(props.form, ({ shown }) => shown.rates);
  return (
    <Field error={error}>
      <Fold
        icon="time-outline"
        title="Rate history"
        detail={plural(count, "change")}
        gap={0}
        hasError={Boolean(error)}
      >
        <RateRows {...props} />
      </Fold>
    </Field>
  );
}
