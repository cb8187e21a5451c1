import { sameYearly } from "../../pay/ruleDays";
import { formatDate } from "../../utils/dates";
import { wellKnownHolidays } from "../../words/holidayNames";
import { everyYear } from "../../words/ruleDays";
import Chips from "../forms/Chips";
import { useFormState } from "../forms/useForm";
import Fold from "../ui/Fold";
import HolidayMonth from "./HolidayMonth";
import { withYearly, withoutYearly } from "./holidayList";
import { keyOf } from "./ruleForm";
import { dayHint } from "./termLooks";

/** A rule's dates and yearly days: well-known ones at a tap, and any other from a calendar. */
export default function HolidayPicker({ form, place, type, currency, today }) {
  const [datesKey, yearlyKey] = [keyOf(place, "dates"), keyOf(place, "yearly")];
  const days = useFormState(form, ({ values }) => ({ dates: values[datesKey], yearly: values[yearlyKey] }));
  const error = useFormState(form, ({ shown }) => shown[datesKey] ?? shown[yearlyKey]);
  const setDays = ({ dates, yearly }) => form.update({ [datesKey]: dates, [yearlyKey]: yearly });

  const isListed = (entry) => days.yearly.some((own) => sameYearly(own, entry));
  const known = wellKnownHolidays(currency);
  const own = days.yearly.filter((entry) => !known.some((holiday) => sameYearly(holiday.entry, entry)));
  const yearly = [...known, ...own.map((entry) => ({ name: everyYear(entry), entry }))];
  const picked = yearly.filter(({ entry }) => isListed(entry)).map(({ name }) => name);

  const pickYearly = (names) => {
    const { entry } = yearly.find(({ name }) => names.includes(name) !== picked.includes(name));
    setDays(isListed(entry) ? withoutYearly(days, [entry]) : withYearly(days, entry));
  };

  return (
    <>
      <Chips
        multiple
        label="Every year on"
        hint={dayHint(type)}
        error={error}
        options={yearly.map(({ name }) => ({ value: name, label: name }))}
        value={picked}
        onChange={pickYearly}
      />
      <Fold
        icon="calendar-outline"
        tone="info"
        title="Other days"
        detail="Pick any date, once or every year. Easter moves, so pick it each year."
      >
        <HolidayMonth days={days} today={today} onChange={setDays} />
      </Fold>
      {days.dates.length > 0 ? (
        <Chips
          multiple
          label="Once, on (tap to remove)"
          options={days.dates.map((date) => ({ value: date, label: formatDate(date) }))}
          value={days.dates}
          onChange={(dates) => setDays({ ...days, dates })}
        />
      ) : null}
    </>
  );
}
