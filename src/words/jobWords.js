export const FREQUENCY_NAMES = {
  weekly: "Weekly",
  biweekly: "Every two weeks",
  fourWeekly: "Every four weeks",
  semimonthly: "Twice a month",
  monthly: "Monthly",
};
