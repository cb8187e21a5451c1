// Invented stubs that each hold something awkward: decoys, odd columns, or figures far from their labels.
const { sideBySide, table } = require("../drawStub");
const {
  BOXED,
  CENTRED,
  DARK,
  GAP,
  LEFT,
  MONO,
  RULED,
  SERIF,
  SHADED,
  SMALL,
  TAXES,
  TEAL,
  notes,
  tiles,
} = require("./parts");

const US = { wording: "american", dates: "MM/DD/YYYY" };
const BANDED =
  "th { background: #2563eb; color: white; padding: 8px 9px } td { border-bottom: 1px solid #ddd }";

module.exports = {
  "employer-costs-first": {
    ...US,
    dates: "MMM D, YYYY",
    style: `${SMALL} th { color: #0a8080 }`,
    html:
      `<h2>Earnings Statement</h2><p>Pay period: {start} - {end} Pay Day: {paid}</p>` +
      table(
        "Employer Contributions | Rate | Hours | Current | Year To Date",
        "Workers Compensation | $0.35 | 40.00 | $14.00 | $140.00",
      ) +
      "<h4>Employee Earnings</h4>" +
      table(
        "Description | Rate | Hours | Current | Year To Date",
        "{label} | {¤rate} | {hours} | {¤amount} | {¤ytd}",
        "Gross Earnings | | | {¤gross} | {¤grossYtd}",
      ) +
      TAXES +
      table(
        "Summary | Current | Year To Date",
        "Gross Earnings | {¤gross} | {¤grossYtd}",
        "Net Pay | {¤net} | {¤netYtd}",
        "Total Hours Worked | {paidHours} | ",
      ) +
      table(
        "Sick Policy | Hours",
        "Hours used this period | 0.00",
        "Hours accrued this period | +1.33",
        "Remaining Sick Balance | 24.00",
      ),
  },
  "year-to-date-apart": {
    ...US,
    wording: "coded",
    style: `${SMALL} ${BOXED}`,
    html:
      tiles("PERIOD BEG|{start}", "PERIOD END|{end}", "CHECK DATE|{paid}", "BASE RATE|{baseRate}") +
      sideBySide(
        table(
          ["3>YEAR TO DATE", "Earnings | Hours | Amount"],
          "{label} | {ytdHours} | {ytd}",
          "Gross | | {grossYtd}",
        ),
        table(
          ["4>THIS PAY PERIOD", "Earnings | Hours | Rate | Amount"],
          "{label} | {hours} | {rate} | {amount}",
          "Gross | | | {gross}",
        ),
      ) +
      `${TAXES}<p>NET PAY {net}</p>`,
  },
  "blue-bands": {
    ...US,
    dates: "MMMM DD, YYYY",
    hoursDigits: 0,
    blank: "--",
    style: `${BANDED} body { font-size: 13px }`,
    html:
      sideBySide("<h1>Sample Logistics</h1>", "<h2>PAY STUB</h2>") +
      table("EMPLOYEE | PAY PERIOD | PAY DATE", "Sample Employee | {start} - {end} | {paid}") +
      table("EARNINGS | RATE | HOURS | CURRENT | YTD", "{label} | {¤rate} | {hours} | {¤amount} | {¤ytd}") +
      table("DEDUCTIONS | CURRENT | YTD", "{tax} | {¤taken} | {¤takenYtd}") +
      table("GROSS PAY | TOTAL DEDUCTIONS | NET PAY", "{¤gross} | {¤withheld} | {¤net}"),
  },
  "dotted-leaders": {
    ...US,
    by: "x",
    style: "body { font: 14px monospace } ul { padding: 0 }",
    html:
      notes("SAMPLE FARMS PAYROLL", "Pay Period......: {start} - {end}", "Pay Date........: {paid}") +
      "<ul><li>{label} {sum} ........ {¤amount}</li></ul>" +
      notes(
        "Gross Pay ............ {¤gross}",
        "Total Deductions ..... {¤withheld}",
        "Net Pay .............. {¤net}",
      ),
  },
  "hours-in-label": {
    ...US,
    dates: "M/D/YY",
    named: { regular: "Regular Pay", overtime: "Overtime Pay", extra: "Tips" },
    style: "main { width: 560px }",
    html:
      notes("Employee: Sample Employee", "Pay Period: {start}–{end}", "Pay Date: {paid}") +
      table(
        "Earnings | Amount",
        "Regular Pay ({regularHours} hrs @ {¤regularRate}/hr) | {¤regularPay}",
        "Overtime Pay ({overtimeHours} hrs @ {¤overtimeRate}/hr) | {¤overtimePay}",
        "Tips | {¤extraPay}",
        "Gross Pay | {¤gross}",
      ) +
      table("Deductions | Amount", "{tax} | {¤taken}", "Net Pay | {¤net}"),
  },
  "form-boxes": {
    ...US,
    named: { regular: "Regular" },
    hoursDigits: 0,
    style: `${SERIF} section > div { border: 1px solid; padding: 6px }`,
    html:
      "<h2>Employee Pay Statement</h2>" +
      tiles("Period Start|{start}", "Period End|{end}", "Date Paid|{paid}") +
      tiles("Regular Hours|{regularHours}", "Hourly Rate|{¤regularRate}", "Regular Earnings|{¤regularPay}") +
      tiles("Gross Pay|{¤gross}", "Taxes Withheld|{¤withheld}", "Net Pay|{¤net}"),
  },
  "hours-block": {
    ...US,
    named: { regular: "Regular", overtime: "Overtime", leave: "Vacation" },
    style: BOXED,
    html:
      notes(`Week Beginning {start} ${GAP} Week Ending {end} ${GAP} Pay Date {paid}`) +
      sideBySide(
        table(
          "Time | Hours",
          "Regular | {regularHours}",
          "Overtime | {overtimeHours}",
          "Vacation | {leaveHours}",
          "Total | {paidHours}",
        ),
        table(
          "Earnings | Amount",
          "Regular | {¤regularPay}",
          "Overtime | {¤overtimePay}",
          "Vacation | {¤leavePay}",
          "Gross Pay | {¤gross}",
        ),
        table("Deductions | Amount", "{tax} | {¤taken}", "Net Pay | {¤net}"),
      ),
  },
  "hours-block-above": {
    ...US,
    named: { regular: "Regular", overtime: "Overtime" },
    style: "main { width: 520px } th { background: #eee }",
    html:
      notes("From: {start}", "To: {end}", "Check Date: {paid}") +
      table(
        "Hours | This Period | YTD",
        "Regular | {regularHours} | 912.00",
        "Overtime | {overtimeHours} | 41.50",
      ) +
      table(
        "Earnings | This Period | YTD",
        "Regular | {regularPay} | 19,410.00",
        "Overtime | {overtimePay} | 1,240.10",
        "Total Earnings | {gross} | {grossYtd}",
      ) +
      `${TAXES}<p>Net Pay {net}</p>`,
  },
  "department-column": {
    ...US,
    byWeek: true,
    style: `${SMALL} ${LEFT} ${BOXED}`,
    dates: "MM/DD/YY",
    html:
      notes(`Pay Period {start} - {end} ${GAP} Advice Date {paid}`) +
      table(
        "Earn Code | Description | Dept | Week End | Hours | Rate | Amount",
        "{code} | {label} | 6120 | {to} | {hours} | {rate} | {amount}",
        " | Total Earnings | | | {columnHours} | | {gross}",
      ) +
      `${TAXES}<p>Net Pay {net}</p>`,
  },
  "coded-prefix": {
    ...US,
    capitals: true,
    plain: true,
    style: MONO,
    html:
      notes(`PAY BEGIN {start} ${GAP} PAY END {end} ${GAP} PAID {paid}`) +
      table(
        "EARNINGS | UNITS | RATE | CURRENT | Y.T.D.",
        "{code}-{label} | {hours} | {rate} | {amount} | {ytd}",
        "** GROSS ** | | | {gross} | {grossYtd}",
        "{tax} | | | {taken} | {takenYtd}",
        "** NET ** | | | {net} | {netYtd}",
      ),
  },
  "sign-in-own-column": {
    ...US,
    dates: "D-MMM-YY",
    blank: "-",
    style: `${RULED} th { background: #d9e1f2 }`,
    html:
      table(
        "",
        "Employee Name: | Sample Employee | Pay Date: | {paid}",
        "Pay Period Start: | {start} | Pay Period End: | {end}",
      ) +
      table(
        "Earnings | Hours | 2>Rate | 2>Current | 2>YTD",
        "{label} | {hours} | $ | {rate} | $ | {amount} | $ | {ytd}",
        "Gross Pay | | | | $ | {gross} | $ | {grossYtd}",
      ) +
      table("Deductions | 2>Current", "{tax} | $ | {taken}", "Net Pay | $ | {net}"),
  },
  "no-gross": {
    ...US,
    style: `${SHADED} ${CENTRED}`,
    html:
      table("Pay Period | Pay Date | Employee", "{start}<br>{end} | {paid} | Sample Employee") +
      table("Description | Hours | Rate | Earnings", "{label} | {hours} | {¤rate} | {¤amount}") +
      table("Deductions | Amount", "{tax} | {¤taken}", "Net Pay | {¤net}"),
  },
  "zeros-for-blanks": {
    ...US,
    blank: "0.00",
    sorted: true,
    style: `${SMALL} ${DARK}`,
    html:
      sideBySide(
        notes("Sample Clinic"),
        notes(
          "Pay Date: {paid}",
          "Pay Period Start: {start}",
          "Pay Period End: {end}",
          "Next Pay Date: {printed}",
        ),
      ) +
      sideBySide(
        table(
          ["6>Earnings", " | Rate | Current Hours | Current Amount | YTD Hours | YTD Amount"],
          "{label} | {rate} | {hours} | {amount} | {ytdHours} | {ytd}",
          "Total | | {columnHours} | {gross} | 880.00 | {grossYtd}",
        ),
        table(
          ["3>Taxes", " | Current | YTD"],
          "{tax} | {taken} | {takenYtd}",
          "Total | {withheld} | {withheldYtd}",
        ),
      ) +
      "<p>Net Pay {¤net}</p>",
  },
  "labels-right-aligned": {
    wording: "british",
    dates: "DD/MM/YY",
    style: `${TEAL} td:first-child { text-align: right }`,
    html:
      notes(`Pay Date {paid} ${GAP} Pay Period Week 14 ${GAP} Tax Code 1257L`) +
      table(
        "Payments | Hours | Rate | Amount | Deductions | Amount",
        "{label} | {hours} | {¤rate} | {¤amount} | {tax} | {¤taken}",
        "Total Payments | | | {¤gross} | Total Deductions | {¤withheld}",
      ) +
      table("Year to Date | ", "Gross Pay | {¤grossYtd}", "Tax | {¤withheldYtd}") +
      "<h3>Net Pay {¤net}</h3>",
  },
};
