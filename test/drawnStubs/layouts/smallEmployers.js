// Invented stubs in the manner of bookkeeping programs, stub generators, apps and spreadsheets.
const { sideBySide, table } = require("../drawStub");
const {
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
const NARROW = "main { width: 380px } body { font-size: 16px }";

module.exports = {
  "printed-twice": {
    ...US,
    clock: true,
    style: "body { font-size: 12px } th { border-bottom: 1px solid }",
    html: (
      `<p>Sample Employee ${GAP} Pay Period: {start} - {end} ${GAP} Pay Date: {paid}</p>` +
      sideBySide(
        table(
          "Earnings and Hours | Qty | Rate | Current | YTD Amount",
          "{label} | {hours} | {rate} | {amount} | {ytd}",
          " | {columnHours} | | {gross} | {grossYtd}",
        ) +
          table(
            "Taxes | Current | YTD Amount",
            "{tax} | -{taken} | -{takenYtd}",
            "Net Pay | {net} | {netYtd}",
          ),
        table("Paid Time Off | Earned | YTD Used | Available", "Sick | 2:37 | 8:00 | 21:10"),
      )
    ).repeat(2),
  },
  "summary-box": {
    ...US,
    blank: "-",
    style: `${SMALL} th { border-bottom: 1px solid }`,
    html:
      sideBySide(
        notes("<b>EMPLOYER</b>", "Sample Bakery"),
        table(
          "PAY PERIOD | ",
          "Period Beginning | {start}",
          "Period Ending: | {end}",
          "Pay Date: | {paid}",
          "Total Hours: | {paidHours}",
        ),
      ) +
      sideBySide(
        table("PAY | Hours | Rate | Current | YTD", "{label} | {hours} | {rate} | {amount} | {ytd}") + TAXES,
        table("DEDUCTIONS | Current | YTD", "Uniform | 5.00 | 40.00") +
          table(
            "SUMMARY | Current | YTD",
            "Total Pay | {¤gross} | {¤grossYtd}",
            "Taxes | {¤withheld} | {¤withheldYtd}",
            "Net Pay | {¤net} | ",
          ),
      ),
  },
  "one-grid": {
    ...US,
    hoursDigits: 0,
    style: `${RULED} ${DARK} ${CENTRED} body { font-size: 12px }`,
    html:
      table(
        "EMPLOYEE NAME | SSN | REPORTING PERIOD | PAY DATE | #",
        "Sample Employee | XXX-XX-0000 | {start} - {end} | {paid} | 1182",
      ) +
      table(
        "INCOME | RATE | HOURS | CURRENT TOTAL | DEDUCTIONS | CURRENT TOTAL | YEAR TO DATE",
        "{label} | {rate} | {hours} | {amount} | {tax} | {taken} | {takenYtd}",
      ) +
      table(
        "YTD GROSS | YTD DEDUCTIONS | YTD NET PAY | CURRENT TOTAL | CURRENT DEDUCTIONS | NET PAY",
        "{grossYtd} | {withheldYtd} | {netYtd} | {gross} | {withheld} | {net}",
      ),
  },
  "gross-wages-row": {
    ...US,
    named: { regular: "GROSS WAGES" },
    hoursDigits: 0,
    style: `${TEAL} ${CENTRED} body { font-size: 12px }`,
    html:
      table("EMPLOYEE ID | CHECK NO. | PAY PERIOD | PAY DATE", "4410 | 6075 | {start}-{end} | {paid}") +
      table(
        "INCOME | RATE | HOURS | CURRENT PAY | DEDUCTIONS | TOTAL | YTD TOTAL",
        "GROSS WAGES | {¤regularRate} | {regularHours} | {¤regularPay} | | | ",
        " | | | | {tax} | {¤taken} | {¤takenYtd}",
      ) +
      table(
        "YTD GROSS | YTD DEDUCTIONS | YTD NET PAY | TOTAL | DEDUCTIONS | NET PAY",
        "{¤grossYtd} | {¤withheldYtd} | {¤netYtd} | {¤gross} | {¤withheld} | {¤net}",
      ),
  },
  "labels-only": {
    ...US,
    dates: "MMMM D, YYYY",
    named: { regular: "Regular", overtime: "Overtime" },
    style: "table { width: 55% }",
    html:
      "<h2>Wage statement</h2><p>Printed {printed}</p>" +
      table(
        "",
        "Pay period: | {start} - {end}",
        "Paid on: | {paid}",
        "Hourly rate: | {¤regularRate}",
        "Regular hours: | {regularHours}",
        "Overtime hours: | {overtimeHours}",
        "Total hours: | {paidHours}",
        "Regular pay: | {¤regularPay}",
        "Overtime pay: | {¤overtimePay}",
        "Gross pay: | {¤gross}",
        "Total deductions: | {¤withheld}",
        "Net pay: | {¤net}",
        "Gross pay YTD: | {¤grossYtd}",
      ),
  },
  "kinds-across": {
    ...US,
    named: { regular: "Regular", overtime: "Overtime", leave: "Holiday" },
    style: RULED,
    html:
      notes(
        "Employee: Sample Employee",
        `Week starting: {start} ${GAP} Week ending: {end} ${GAP} Date paid: {paid}`,
      ) +
      table(
        " | Regular | Overtime | Holiday | Total",
        "Hours | {regularHours} | {overtimeHours} | {leaveHours} | {paidHours}",
        "Rate | {¤regularRate} | {¤overtimeRate} | {¤leaveRate} | ",
        "Earnings | {¤regularPay} | {¤overtimePay} | {¤leavePay} | {¤gross}",
      ) +
      table("Deductions | Amount", "{tax} | {taken}", "Net pay | {¤net}"),
  },
  "register-row": {
    ...US,
    named: { regular: "Reg", overtime: "OT" },
    style: `${RULED} ${SMALL}`,
    html:
      notes("Sample Landscaping payroll", "For the period {start} through {end}", "Check date {paid}") +
      table(
        "Employee | Reg Hours | Reg Rate | Reg Pay | OT Hours | OT Rate | OT Pay | Gross Pay | Taxes | Net Pay",
        "Sample Employee | {regularHours} | {regularRate} | {regularPay} | {overtimeHours} | {overtimeRate} | {overtimePay} | {gross} | {withheld} | {net}",
      ),
  },
  "sums-in-words": {
    ...US,
    dates: "MMM D, YYYY",
    by: "hrs @",
    style: SERIF,
    html:
      "<h2>Sample Diner</h2>" +
      notes("Pay period: {start} to {end}", "Payment date: {paid}") +
      table("Earnings | ", "{label} {sum} | {¤amount}", "<b>Gross earnings</b> | {¤gross}") +
      table("Deductions | ", "{tax} | ({¤taken})", "<b>Take-home pay</b> | {¤net}"),
  },
  "phone-app": {
    ...US,
    dates: "MMM D, YYYY",
    by: "hours ×",
    style: `${NARROW} td { vertical-align: top }`,
    html:
      "<p>9:41</p><h3>Pay details</h3>" +
      tiles("Take home|{¤net}", "Pay day|{paid}") +
      tiles("Pay period|{start} – {end}") +
      table("Gross pay | {¤gross}", "{label}<br><small>{sum}</small> | {¤amount}") +
      table("Taxes | -{¤withheld}", "{tax} | -{¤taken}"),
  },
  "wrapped-labels": {
    ...US,
    style: `${SHADED} ${LEFT} td:first-child { white-space: normal; width: 60px }`,
    html:
      tiles("PAY PERIOD START|{start}", "PAY PERIOD END|{end}", "PAY DATE|{paid}") +
      table(
        "Earning<br>Type | Hours<br>Worked | Hourly<br>Rate | Current<br>Amount | Year to<br>Date",
        "{label} | {hours} | {¤rate} | {¤amount} | {¤ytd}",
        "Total Gross | | | {¤gross} | {¤grossYtd}",
      ) +
      `${TAXES}<p>Net Pay {¤net}</p>`,
  },
  "wrapped-at-top": {
    ...US,
    dates: "YYYY-MM-DD",
    style: `${RULED} td { vertical-align: top } td:first-child { white-space: normal; width: 60px }`,
    html:
      notes("Statement date: {paid}", "Period covered: {start} ~ {end}") +
      table("Item | Rate/Hr | Hrs | This Check | Y-T-D", "{label} | {rate} | {hours} | {amount} | {ytd}") +
      tiles("Gross This Check|{gross}", "Withheld|{withheld}", "Net Check|{net}", "Gross Y-T-D|{grossYtd}"),
  },
  "no-headings": {
    ...US,
    wording: "coded",
    style: MONO,
    html:
      notes(`SAMPLE GARAGE ${GAP} CHK DT {paid}`, "PAY PD {start} THRU {end}") +
      table(
        "",
        "{label} | {hours} | {rate} | {amount}",
        "GROSS | | | {gross}",
        "{tax} | | | {taken}-",
        "NET | | | {net}",
      ),
  },
  "web-cards": {
    ...US,
    dates: "MMM DD, YYYY",
    blank: "—",
    hoursDigits: 1,
    style:
      "th { color: #667; font-size: 11px; letter-spacing: 1px } td { border-top: 1px solid #ddd; padding: 9px }",
    html:
      "<small>{printed}, 2:14 PM</small><h2>Pay stub</h2>" +
      tiles("PAY PERIOD|{start} – {end}", "PAY DATE|{paid}", "PAY FREQUENCY|Biweekly") +
      tiles("GROSS PAY|{¤gross}", "DEDUCTIONS|{¤withheld}", "NET PAY|{¤net}") +
      table(
        "DESCRIPTION | HOURS | RATE | CURRENT | YTD",
        "{label} | {hours} | {¤rate}/hr | {¤amount} | {¤ytd}",
      ) +
      table("DEDUCTIONS | CURRENT | YTD", "{tax} | {¤taken} | {¤takenYtd}"),
  },
  "amount-first": {
    ...US,
    dates: "M/D/YY",
    style: `${SMALL} ${SERIF}`,
    html:
      table(
        "",
        "Check Date: | {paid} | Period Ending: | {end}",
        "Check Number: | 4410 | Date of Hire: | {hired}",
      ) +
      sideBySide(
        table(
          " | This Check | Year to Date",
          "Gross | {gross} | {grossYtd}",
          "{tax} | -{taken} | -{takenYtd}",
        ),
        table(" | Total | Hours | Rate", "{label} | {amount} | {hours} | {rate}"),
      ) +
      `<p>Net Check: {¤net} ${GAP} Total Hours: {paidHours}</p>`,
  },
};
