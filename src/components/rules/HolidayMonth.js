import { useState } from "react";

import { yearlyReadings } from "../../pay/ruleDays";
import { dayFilter } from "../../pay/rules/listedDays";
import { useAppStore } from "../../store/appStore";
import { addDays, dayOf } from "../../utils/calendar";
import { formatDate } from "../../utils/dates";
import { everyYear } from "../../words/ruleDays";
import Chips from "../forms/Chips";
import MonthGrid from "../ui/MonthGrid";
import { listingOf, withListing } from "./holidayList";

const ONCE = "Just this date";

const nameOf = (listing) => (listing === "once" ? ONCE : everyYear(listing));

/** A tap lists a date or takes it off. The date last listed can then be made to repeat. */
export default function HolidayMonth({ days, today, onChange }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const [month, setMonth] = useState(today.slice(0, 7));
  const [lastDate, setLastDate] = useState(null);

  const isListed = dayFilter(days);
  const dates = Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index));
  const listing = lastDate && listingOf(days, lastDate);
  const listings = lastDate ? ["once", ...yearlyReadings(lastDate)] : [];

  const toggle = (date) => {
    setLastDate(date);
    onChange(withListing(days, date, listingOf(days, date) ? null : "once"));
  };

  return (
    <>
      <MonthGrid
        multiple
        month={month}
        onMonthChange={setMonth}
        weekStart={weekStart}
        today={today}
        selected={dates.filter((date) => isListed?.(dayOf(date)))}
        onPressDay={toggle}
      />
      {listing ? (
        <Chips
          label={`Repeat ${formatDate(lastDate)}`}
          options={listings.map(nameOf).map((name) => ({ value: name, label: name }))}
          value={nameOf(listing)}
          onChange={(name) =>
            onChange(
              withListing(
                days,
                lastDate,
                listings.find((each) => nameOf(each) === name),
              ),
            )
          }
        />
      ) : null}
    </>
  );
}
