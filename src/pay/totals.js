/** The pay groups in the order shown, with the fields of a total that hold each one's pay and time. */
export const PAY_GROUPS = [
  { key: "regular", label: "Regular", pay: "regularPay", seconds: "regularSeconds" },
  { key: "overtime", label: "Overtime", pay: "otPay", seconds: "otSeconds" },
  { key: "differential", label: "Differentials", pay: "diffPay" },
  { key: "leave", label: "Paid leave", pay: "leavePay", seconds: "leaveSeconds" },
  { key: "tips", label: "Tips", pay: "tips" },
  { key: "bonus", label: "Bonuses", pay: "bonus" },
];

/** Time that is in no group's hours, and never among the hours compared with a paystub. */
export const TIME_APART = [
  { key: "standby", label: "On call", seconds: "standbySeconds" },
  { key: "banked", label: "Overtime worked and banked", seconds: "bankedSeconds" },
];

const FIELDS = [
  ...[...PAY_GROUPS, ...TIME_APART].flatMap(({ pay, seconds }) => [pay, seconds]).filter(Boolean),
  "cashTips",
  "tipOut",
  "grossEstimate",
];

const NOTHING = { shift: null, detail: null, ...Object.fromEntries(FIELDS.map((field) => [field, 0])) };

/** The figures of a shift, or of several. `tips` includes `cashTips` and has had `tipOut` taken off. */
export const emptyTotals = () => ({ ...NOTHING });

/** What a shift's tips come to: those on the paycheck and in cash, less those passed on. */
export const tipsOf = (shift) =>
  (shift.tipsMinor ?? 0) + (shift.cashTipsMinor ?? 0) - (shift.tipOutMinor ?? 0);

export function sumTotals(list) {
  const sum = emptyTotals();
  for (const field of FIELDS) sum[field] = list.reduce((total, totals) => total + totals[field], 0);
  return sum;
}

/** The time that a paycheck pays by the hour. */
export const paidSeconds = (totals) => totals.regularSeconds + totals.otSeconds + totals.leaveSeconds;

export const workedSeconds = (totals) => totals.regularSeconds + totals.otSeconds + totals.bankedSeconds;

/** The gross that a paystub would show: cash tips are not on it, and tip-out does not come off it. */
export const paycheckGross = (totals) => totals.grossEstimate - totals.cashTips + totals.tipOut;

export const sameTotals = (a, b) => FIELDS.every((field) => a[field] === b[field]);
