import { useState } from "react";

import { corner, space } from "../../constants/tokens";
import { noteSentences, refusalMessage, sharedWeekRemarks } from "../../words/planWords";
import ActionButton from "../ui/ActionButton";
import Later from "../ui/Later";
import Stack from "../ui/Stack";
import { themedStyles } from "../ui/themedStyles";
import Txt from "../ui/Txt";
import Chips from "./Chips";
import PlanEffects from "./PlanEffects";
import WeekStartQuestion from "./WeekStartQuestion";
import WhenField from "./WhenField";

const HINTS = {
  schedule: "The period before it may be cut short.",
  options: "A period is figured on the options of its first day.",
};

const ASKS_WEEK_START = ["rules", "schedule"];
const CHANGES_AVERAGES = ["rate", "rules"];

function FirstDay({ term, offer, from, error, onChange }) {
  const [lastDate, setLastDate] = useState(null);
  const options = [
    { value: true, label: "From a date" },
    { value: false, label: offer.isNew ? "All shifts" : "Correct a mistake everywhere" },
  ];
  const chooseDated = (isDated) => {
    if (from) setLastDate(from);
    onChange(isDated ? (from ?? lastDate ?? offer.usual ?? offer.date) : null);
  };
  return (
    <>
      <Chips label="From which date?" options={options} value={from !== null} onChange={chooseDated} />
      {from !== null && (
        <WhenField
          label="Starting on"
          hint={HINTS[term]}
          error={error}
          value={from || null}
          onChange={(date) => onChange(date ?? "")}
        />
      )}
    </>
  );
}

/**
 * When one `term` of a previewed change (see `usePlan`) starts, beside each period that the change affects.
 * If no pay depends on the date, there is only a way to set one.
 */
export default function FromWhichDate({ preview, term }) {
  const styles = useStyles();
  const { change, plan, dates } = preview;
  // The question stays put while the records for a new answer load.
  const [offer, setOffer] = useState(dates?.[term]);
  if (dates && dates[term] !== offer) setOffer(dates[term]);
  if (!change) return null;

  const chosen = change.from[term];
  const from = chosen === undefined ? offer?.from : chosen;
  const isAsked = offer !== undefined && from !== undefined;
  const asksWeekStart = change.weekStart !== undefined && ASKS_WEEK_START.includes(term);

  const { effects = [], notes = [], refusal } = plan ?? {};
  const remarks = [
    ...(from && !offer?.isMove && CHANGES_AVERAGES.includes(term) ? sharedWeekRemarks(effects, from) : []),
    ...noteSentences(notes.filter((note) => note.term === term)),
  ];
  const error = refusal && (refusal.term ?? term) === term ? refusalMessage(refusal) : null;

  const setDate = offer && !isAsked && (
    <ActionButton
      title={offer.isMove ? "Set its first day" : "Start on a date"}
      icon="calendar-outline"
      variant="outline"
      compact
      onPress={() => preview.chooseFrom(term, offer.usual ?? offer.date)}
    />
  );
  if (!isAsked && !asksWeekStart && !error && effects.length + remarks.length === 0) return setDate || null;

  return (
    <Later>
      <Stack testID={`first day of ${term}`} gap={space.md} style={styles.box}>
        {isAsked && (
          <FirstDay
            term={term}
            offer={offer}
            from={from}
            error={error}
            onChange={(date) => preview.chooseFrom(term, date)}
          />
        )}
        {asksWeekStart && <WeekStartQuestion value={change.weekStart} onChange={preview.chooseWeekStart} />}
        {error && (!isAsked || from === null) ? (
          <Txt role="alert" variant="small" color="red">
            {error}
          </Txt>
        ) : null}
        {effects.length > 0 && <PlanEffects effects={effects} />}
        {plan && !refusal && effects.length === 0 && <Txt variant="small">No period’s estimate changes.</Txt>}
        {remarks.map((remark) => (
          <Txt key={remark} variant="small" color="warning">
            {remark}
          </Txt>
        ))}
        {setDate}
      </Stack>
    </Later>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  box: {
    padding: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.blue,
    backgroundColor: palette.card,
  },
}));
