const overtime = (type, thresholdHours, multiplier, more) => ({ type, thresholdHours, multiplier, ...more });

/** Editable examples. Amounts of money are left for the user to fill in. */
export const STARTING_POINTS = [
  { title: "Over 40 hours a week", rules: [overtime("weeklyOT", 40, 1.5)] },
  { title: "Over 8 a day, double over 12", rules: [overtime("dailyOT", 8, 1.5), overtime("dailyOT", 12, 2)] },
  {
    title: "Seventh day in a row",
    rules: [
      overtime("consecutiveDayOT", 0, 1.5, { dayNumber: 7 }),
      overtime("consecutiveDayOT", 8, 2, { dayNumber: 7 }),
    ],
  },
  { title: "8 and 80", rules: [overtime("dailyOT", 8, 1.5), overtime("periodOT", 80, 1.5)] },
  {
    title: "Evenings",
    rules: [{ type: "timeDiff", name: "Evenings", windowStart: "15:00", windowEnd: "23:00" }],
  },
  {
    title: "Nights",
    rules: [{ type: "timeDiff", name: "Nights", windowStart: "23:00", windowEnd: "07:00" }],
  },
  { title: "Weekends", rules: [{ type: "dayDiff", name: "Weekends", weekdays: [6, 0] }] },
  { title: "Holidays", rules: [{ type: "dateDiff", name: "Holidays", multiplier: 1.5 }] },
  { title: "Charge or lead pay", rules: [{ type: "tagDiff", tag: "Charge" }] },
  {
    title: "Call-back minimum",
    rules: [{ type: "minimumPay", name: "Call-back minimum", thresholdHours: 3, tag: "Call-back" }],
  },
  { title: "Punch rounding", rules: [{ type: "punchRounding", minutes: 15 }] },
  { title: "Automatic meal break", rules: [{ type: "autoBreak", thresholdHours: 6, minutes: 30 }] },
];

export const COMMON_TYPES = ["dailyOT", "weeklyOT", "timeDiff", "dayDiff"];
