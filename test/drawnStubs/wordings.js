// What payrolls call their earnings and deductions. A stub takes one name for each kind of pay.
const split = (kinds) =>
  Object.fromEntries(Object.entries(kinds).map(([kind, names]) => [kind, names.split(", ")]));

const WORDINGS = {
  american: split({
    symbol: "$",
    regular: "Regular, Regular Pay, Hourly, Regular Earnings, Hourly Wage, Base Pay, Straight Time",
    overtime: "Overtime, Overtime Pay, OT, Overtime (1.5x), Overtime 1.5, Hourly OT",
    double: "Double Time, Double Overtime, Overtime 2.0",
    leave: "PTO, Vacation, Sick Pay, Holiday, Paid Time Off, Bereavement, Floating Holiday",
    premium: "Night Diff, Shift Differential, Weekend Premium, Shift 2, Charge Pay, On Call, Evening Shift",
    extra: "Bonus, Tips, Commission, Retro Pay, Referral Bonus, Credit Card Tips, Cell Phone Stipend",
    taxes: "Federal Income Tax, Social Security, Medicare, State Tax, Dental",
  }),
  coded: split({
    symbol: "$",
    regular: "REG, REGULAR, REG PAY, RGLR, HOURLY",
    overtime: "OT, OVT, O/T, OVERTIME, OT1.5",
    double: "DT, DBL TIME, OT2",
    leave: "PTO, VAC, SICK, HOL, SCK, BRV",
    premium: "NSD, SHIFT DIF, WKND, EVE DIFF, SD2, CALL",
    extra: "BONUS, TIPS, RETRO, COMM, MISC",
    taxes: "FITW, FICA, MED, SIT, 401K",
  }),
  canadian: split({
    symbol: "$",
    regular: "Regular, Regular Pay, Hourly, Reg Hours",
    overtime: "Overtime, Overtime 1.5, OT 1.5x",
    double: "Overtime 2.0, Double Time",
    leave: "Stat Holiday, Stat Pay, Sick, Vacation Taken",
    premium: "Shift Premium, Night Premium, Weekend Prem",
    extra: "Vacation Pay 4%, Bonus, Gratuities, Retro",
    taxes: "Federal Tax, CPP, EI, Union Dues",
  }),
  british: split({
    symbol: "£",
    regular: "Basic Pay, Basic Hours, Hourly Pay, Standard Rate, Normal Hours, Basic",
    overtime: "Overtime, Overtime x1.5, Time and a Half, O/T 1.5",
    double: "Double Time, Overtime x2",
    leave: "Holiday Pay, Annual Leave, Company Sick Pay, Bank Holiday",
    premium: "Night Allowance, Unsocial Hours, Night Enhancement, Sunday Premium, Shift Uplift",
    extra: "Bonus, Tronc, Back Pay, Commission, Basic Pay Arrears",
    taxes: "PAYE Tax, National Insurance, Pension, Student Loan",
  }),
  australian: split({
    symbol: "$",
    regular: "Ordinary Hours, Base Hourly, Casual Ordinary Hours, Ordinary Time, Permanent Ordinary Hours",
    overtime: "Overtime (1.5x), Overtime 150%, Time and a Half, Overtime - first 2 hours",
    double: "Overtime (2x), Overtime 200%, Double Time",
    leave: "Annual Leave, Personal/Carer's Leave, Public Holiday Not Worked, Sick Leave",
    premium: "Evening Loading, Saturday Penalty, Night Shift Loading, Leading Hand Allowance",
    extra: "Laundry Allowance, Bonus, Back Pay, Meal Allowance",
    taxes: "PAYG Withholding, Study Loan",
  }),
};

module.exports = { WORDINGS };
