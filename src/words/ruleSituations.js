// Everyday situations in a worker's words, the commonest first. Each is a starting point to edit: amounts of
// money are left blank, and none says what the law requires.

const overtime = (type, thresholdHours, multiplier, more) => ({ type, thresholdHours, multiplier, ...more });

/**
 * `also` holds other words that people search for. Beside its terms, a rule can have `pay`, the way to pay that
 * the form opens on, and `shows`, the options to put in view.
 */
const situation = (title, detail, also, ...rules) => ({ title, detail, also, rules });

export const SITUATIONS = [
  situation(
    "Over 40 hours a week",
    "Overtime once the week's hours pass a limit",
    "weekly overtime ot time and a half forty 35 37.5 38 44 48",
    overtime("weeklyOT", 40, 1.5),
  ),
  situation(
    "Over 8 hours a day",
    "Overtime once a day's hours pass a limit",
    "daily overtime ot time and a half eight 10 12 long shift",
    overtime("dailyOT", 8, 1.5),
  ),
  situation(
    "Nights",
    "Extra pay for night hours",
    "night shift differential premium allowance graveyard overnight third noc unsocial hours enhancement",
    { type: "timeDiff", name: "Nights", windowStart: "23:00", windowEnd: "07:00" },
  ),
  situation(
    "Evenings",
    "Extra pay for evening hours",
    "evening shift differential premium swing second afternoon late pm unsocial hours",
    { type: "timeDiff", name: "Evenings", windowStart: "15:00", windowEnd: "23:00" },
  ),
  situation(
    "Weekends",
    "Extra pay on Saturday and Sunday",
    "weekend differential premium penalty rates enhancement unsocial hours",
    { type: "dayDiff", name: "Weekends", weekdays: [6, 0] },
  ),
  situation(
    "Holidays",
    "Extra pay for working on a holiday",
    "holiday pay bank public stat statutory federal christmas thanksgiving easter new year double time",
    { type: "dateDiff", name: "Holidays", multiplier: 1.5 },
  ),
  situation(
    "On call",
    "Pay for each hour that you must be reachable",
    "oncall standby stand by pager availability",
    { type: "standbyPay" },
  ),
  situation(
    "Charge or lead pay",
    "Extra pay on shifts that you tag",
    "nurse supervisor preceptor trainer training float acting higher duties keyholder hazard",
    { type: "tagDiff", tag: "Charge" },
  ),
  situation(
    "Automatic meal break",
    "An unpaid break comes off longer shifts",
    "auto lunch deduction deducted dinner",
    { type: "autoBreak", thresholdHours: 6, minutes: 30 },
  ),
  situation(
    "8 and 80",
    "Overtime past 8 hours a day or 80 a pay period",
    "8/80 eight eighty hospital nurse biweekly fortnight",
    overtime("dailyOT", 8, 1.5),
    overtime("periodOT", 80, 1.5),
  ),
  situation(
    "Over 8 a day, double over 12",
    "Overtime that rises on very long days",
    "daily double time doubletime california",
    overtime("dailyOT", 8, 1.5),
    overtime("dailyOT", 12, 2),
  ),
  situation(
    "Call-back minimum",
    "Called in, and paid for at least some hours",
    "callback called back in out callout recall on call",
    {
      type: "minimumPay",
      name: "Call-back minimum",
      thresholdHours: 3,
      tag: "Call-back",
      shows: ["multiplier"],
    },
  ),
  situation(
    "Mileage",
    "An amount for each mile or kilometre",
    "miles km kilometers driving travel car fuel petrol gas reimbursement expenses",
    { type: "unitPay", name: "Mileage", unit: "mile", outsideAverage: true },
  ),
  situation(
    "Missed lunch",
    "Extra pay when a meal break is late or missed",
    "meal penalty premium no break skipped delayed worked through dinner",
    {
      type: "mealDiff",
      name: "Missed lunch",
      thresholdHours: 5,
      minutes: 30,
      perShiftHours: 1,
      oncePerDay: true,
    },
  ),
  situation("Split shift", "Extra pay for a day worked in two parts", "broken shift allowance premium gap", {
    type: "splitDiff",
    pay: "perShiftMinor",
    oncePerDay: true,
    shows: ["lessPayAboveMinor"],
  }),
  situation(
    "Clopening or short rest",
    "Extra pay when shifts are too close together",
    "clopen close open turnaround quick return rest between shifts back to back",
    { type: "restDiff", name: "Short rest", thresholdHours: 10, multiplier: 1.5, overnightOnly: true },
  ),
  situation(
    "Sleep-in",
    "A flat amount for sleeping at work",
    "sleepover sleep over sleepin overnight care on call standby flat allowance",
    { type: "standbyPay", name: "Sleep-in", pay: "perShiftMinor" },
  ),
  situation(
    "Holiday pay as a percentage",
    "A share of your pay, added each pay period",
    "rolled up vacation pay percent annual leave accrual in lieu of benefits 12.07 4%",
    { type: "percentPay", name: "Holiday pay" },
  ),
  situation(
    "A second role",
    "Another hourly rate on shifts that you mark",
    "different rate two roles position job code dual trainee server bartender",
    { type: "roleRate" },
  ),
  situation(
    "Punch rounding",
    "Clock times move to a step, such as 15 minutes",
    "round quarter hour 7 minute rule time clock tenth",
    { type: "punchRounding", minutes: 15 },
  ),
  situation(
    "Sundays",
    "A higher rate on one day of the week",
    "sunday saturday premium penalty double time weekend",
    { type: "dayDiff", name: "Sundays", weekdays: [0], multiplier: 1.5 },
  ),
  situation(
    "Short shift minimum",
    "Sent home early, but paid for at least some hours",
    "reporting show up pay guarantee guaranteed minimum engagement three hour rule",
    { type: "minimumPay", thresholdHours: 3 },
  ),
  situation(
    "Tips topped up to a minimum",
    "A top-up when wages and tips fall short in a week",
    "tip credit tipped minimum wage make up server floor guarantee",
    { type: "wageFloor" },
  ),
  situation(
    "Pay per piece, visit or delivery",
    "An amount for each one that you count",
    "piece rate piecework stop drop parcel room unit commission item",
    { type: "unitPay", unit: "piece" },
  ),
  situation(
    "Seventh day in a row",
    "Overtime after six days with no day off",
    "7th consecutive day straight california",
    overtime("consecutiveDayOT", 0, 1.5, { dayNumber: 7 }),
    overtime("consecutiveDayOT", 8, 2, { dayNumber: 7 }),
  ),
  situation(
    "Sixth day in a week",
    "Overtime on an extra day, in a row or not",
    "6th day off rest day worked",
    overtime("consecutiveDayOT", 0, 1.5, { dayNumber: 6, anyOrder: true }),
  ),
  situation(
    "Overtime over several weeks",
    "Hours are counted over a repeating cycle",
    "averaging agreement 28 days four weeks work period roster rota firefighter police 7k",
    { type: "periodOT", cycleDays: 28, multiplier: 1.5 },
  ),
  situation(
    "Double time after some overtime",
    "The first overtime hours of a day pay less than the rest",
    "first two three hours tier thereafter award",
    overtime("tierOT", 2, 2),
  ),
  situation(
    "Holidays worked as overtime",
    "Those hours don't count toward the week's overtime",
    "holiday pay bank public premium day",
    overtime("dailyOT", 0, 1.5, { name: "Holiday overtime", dates: [], shows: ["dates"] }),
  ),
  situation(
    "Higher overtime on Sundays",
    "Overtime pays more on certain days",
    "sunday weekend double time",
    overtime("weeklyOT", 40, 2, { weekdays: [0] }),
  ),
  situation(
    "Mandatory overtime",
    "Overtime pays more on shifts that you tag",
    "mandated forced ordered held over holdover",
    overtime("dailyOT", 8, 2, { tag: "Mandated" }),
  ),
  situation(
    "Over 8 hours in any 24",
    "Overtime counted from when you start work",
    "rolling 24 hour workday nevada",
    overtime("rollingOT", 8, 1.5),
  ),
  situation(
    "Long spread of hours",
    "Extra pay when a day's first start and last end are far apart",
    "span spreadover 10 hours new york",
    { type: "spreadDiff", thresholdHours: 10, pay: "perShiftMinor", oncePerDay: true },
  ),
  situation("Casual loading", "A percentage on top of every hour", "per diem prn agency bank staff uplift", {
    type: "dayDiff",
    name: "Casual loading",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    multiplier: 1.25,
    shows: ["notOnOvertime"],
  }),
  situation(
    "An allowance for each shift",
    "A flat amount on shifts that you tag",
    "pickup pick up extra shift bonus incentive uniform laundry tool meal allowance stipend",
    { type: "tagDiff", tag: "Allowance", pay: "perShiftMinor" },
  ),
  situation(
    "Guaranteed hours a day",
    "A short day is topped up, however many shifts it has",
    "daily guarantee minimum day rate",
    { type: "minimumPay", thresholdHours: 8, perDay: true },
  ),
  situation(
    "Paid in whole steps",
    "A shift's length rounds, such as up to the half hour",
    "rounding round duration total hours quarter",
    { type: "lengthRounding", minutes: 15, mode: "up" },
  ),
];
