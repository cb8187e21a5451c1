/** Each rule type as the chooser and the editor name it: its `title`, a `detail`, and the label of its hours. */
export const RULE_KINDS = {
  dailyOT: {
    title: "Daily overtime",
    detail: "More pay past some hours in one day",
    hours: "After hours in a day",
  },
  weeklyOT: {
    title: "Weekly overtime",
    detail: "More pay past some hours in one week",
    hours: "After hours in a week",
  },
  periodOT: {
    title: "Pay period overtime",
    detail: "More pay past some hours in a pay period or a longer cycle",
    hours: "After hours in a pay period",
  },
  consecutiveDayOT: {
    title: "Days in a row",
    detail: "More pay after several days without a day off",
    hours: "After hours on that day",
  },
  rollingOT: {
    title: "Overtime in 24 hours",
    detail: "More pay past some hours within 24 of starting work",
    hours: "After hours in any 24",
  },
  tierOT: {
    title: "Second overtime rate",
    detail: "More pay once a day has had some overtime",
    hours: "After hours of overtime in a day",
  },
  timeDiff: { title: "Time of day differential", detail: "Extra pay between two clock times" },
  dayDiff: { title: "Weekday differential", detail: "Extra pay on some days of the week" },
  dateDiff: { title: "Date differential", detail: "Extra pay on dates that you pick" },
  tagDiff: {
    title: "Tagged shift differential",
    detail: "Extra pay on shifts that you tag, or on part of one",
  },
  restDiff: {
    title: "Rest between shifts",
    detail: "Extra pay until you would have had enough rest",
    hours: "With less rest than",
  },
  splitDiff: {
    title: "Split day differential",
    detail: "Extra pay after a gap of over 1 hour and under 10 in one day",
  },
  spreadDiff: {
    title: "Spread of the day",
    detail: "Extra pay long after the day's first start, gaps included",
    hours: "Hours after the day's first start",
  },
  mealDiff: {
    title: "Late break",
    detail: "Extra pay after too long without a break",
    hours: "After hours without a break",
  },
  minimumPay: {
    title: "Minimum pay for a shift",
    detail: "A short shift or day is topped up",
    hours: "Paid for at least (hours)",
  },
  punchRounding: { title: "Rounded clock times", detail: "Start and end times move to a step" },
  lengthRounding: { title: "Rounded shift length", detail: "A shift's paid time moves to a step" },
  autoBreak: {
    title: "Automatic break",
    detail: "An unpaid break comes off longer shifts",
    hours: "On shifts longer than (hours)",
  },
  roleRate: { title: "Rate for a role", detail: "Another hourly rate in place of your usual one" },
  standbyPay: {
    title: "Pay while on call",
    detail: "By the hour, as a share of your rate, or as a flat amount",
  },
  unitPay: { title: "Pay by the unit", detail: "An amount for each mile, piece or visit" },
  wageFloor: {
    title: "Top-up to a minimum rate",
    detail: "Brings a week's wages and tips up to an hourly rate",
  },
  percentPay: { title: "Percentage of pay", detail: "A share of each pay period's wages, added on top" },
};
