// Layouts that no rule was tuned on. They are drawn with `--set-aside` and scored, and never replayed.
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

module.exports = {
  "school-district": {
    ...US,
    capitals: true,
    rateDigits: 3,
    style: `${SMALL} ${RULED}`,
    html:
      table(
        "Employee Name | Emp No | Advice No | Period From | Period To | Advice Date",
        "Sample Employee | 8841 | V20931 | {start} | {end} | {paid}",
      ) +
      sideBySide(
        table("Pay Type | Rate | Days/Hrs | Current | YTD", "{label} | {rate} | {hours} | {amount} | {ytd}"),
        table("Deduction | Employee | YTD | Employer", "{tax} | {taken} | {takenYtd} | 0.00"),
      ) +
      sideBySide(
        table("Leave | Beginning | Earned | Used | Balance", "SICK | 41.00 | 4.00 | 0.00 | 45.00"),
        table(
          "Advice Totals | Current | YTD",
          "Taxable Pay | {taxable} | {taxableYtd}",
          "Gross Pay | {gross} | {grossYtd}",
          "Deductions | {withheld} | {withheldYtd}",
          "Net Pay | {net} | {netYtd}",
        ),
      ),
  },
  "staffing-agency": {
    ...US,
    byWeek: true,
    dates: "M/D/YYYY",
    style: `${LEFT} ${SHADED} body { font-size: 12px }`,
    html:
      notes("<b>Sample Staffing</b>", `Check Date {paid} ${GAP} Check Number 66120`) +
      table(
        "Week Worked | Customer | Type | Hours | Pay Rate | Total Pay",
        "{to} | Sample Foods | {label} | {hours} | {¤rate} | {¤amount}",
      ) +
      TAXES +
      table(
        "Gross Amt. | Total Taxes | Net Amt. | YTD Gross",
        "{¤gross} | {¤withheld} | {¤net} | {¤grossYtd}",
      ),
  },
  restaurant: {
    ...US,
    dates: "MMM D, YYYY",
    style: "th { color: #c2410c; border-bottom: 2px solid } body { font-size: 13px }",
    html:
      sideBySide(
        "<h2>Sample Grill</h2>",
        notes("Check date: {paid}", "Pay period: {start} - {end}", "Net pay: {¤net}"),
      ) +
      table(
        "Earning | Job | Rate | Hours | Amount | YTD Hours | YTD Amount",
        "{label} | Line Cook | {¤rate} | {hours} | {¤amount} | {ytdHours} | {¤ytd}",
        "Totals | | | {columnHours} | {¤gross} | | {¤grossYtd}",
      ) +
      TAXES,
  },
  "state-warrant": {
    ...US,
    wording: "coded",
    dates: "MM/DD/YY",
    plain: true,
    style: `${MONO} ${BOXED}`,
    html:
      notes(
        "STATEMENT OF EARNINGS AND DEDUCTIONS",
        `AGY/UNIT 041-220 ${GAP} PAY PERIOD {start}-{end} ${GAP} ISSUE DATE {paid}`,
      ) +
      table(
        " | GROSS PAY | TAXABLE GROSS | DEDUCTIONS | NET PAY",
        "CURRENT | {gross} | {taxable} | {withheld} | {net}",
        "YEAR-TO-DATE | {grossYtd} | | | ",
      ) +
      table(
        "EARNINGS | DAYS | HOURS | GROSS | DEDUCTIONS | AMOUNT",
        "{label} | | {hours} | {amount} | {tax} | {taken}",
      ),
  },
  "coloured-generator": {
    ...US,
    hoursDigits: 0,
    style: `${TEAL} ${CENTRED} td { background: #eef8f7 } body { font-size: 12px }`,
    html:
      "<h2>EARNINGS STATEMENT</h2>" +
      table(
        "Employee Info | SSN | Pay Date | Pay Period | Pay Schedule",
        "Sample Employee | XXX-XX-0000 | {paid} | {start}<br>to {end} | Weekly",
      ) +
      table(
        "Earnings | Rate | Hours | Total | YTD | Taxes / Deductions | Current | YTD",
        "{label} | {¤rate} | {hours} | {¤amount} | {¤ytd} | {tax} | {¤taken} | {¤takenYtd}",
      ) +
      table(
        "YTD Gross | YTD Taxes / Deductions | YTD Net Pay | Gross | Taxes / Deductions | Net Pay",
        "{¤grossYtd} | {¤withheldYtd} | {¤netYtd} | {¤gross} | {¤withheld} | {¤net}",
      ),
  },
  "household-employer": {
    ...US,
    dates: "MMMM Do, YYYY",
    named: { regular: "Regular", overtime: "Overtime" },
    style: SERIF,
    html:
      "<h2>Pay receipt</h2>" +
      notes("Work dates: {start} to {end}", "Date of payment: {paid}") +
      notes(
        "Regular: {regularHours} hours x {¤regularRate} per hour = {¤regularPay}",
        "Overtime: {overtimeHours} hours x {¤overtimeRate} per hour = {¤overtimePay}",
        "Total gross wages: {¤gross}",
      ) +
      "<ul><li>{tax}: {¤taken}</li></ul><p>Net wages paid: {¤net}</p>",
  },
  "union-hall": {
    ...US,
    wording: "coded",
    dates: "MM.DD.YYYY",
    style: `${SMALL} ${BOXED}`,
    html:
      tiles("Employee|Sample Employee", "Period Begin|{start}", "Period End|{end}", "Check Dt|{paid}") +
      sideBySide(
        table(
          "Job | Pay ID | Hours | Rate | Amount",
          "24-118 | {label} | {hours} | {rate} | {amount}",
          " | Total | {columnHours} | | {gross}",
        ),
        table(
          "Fringes | Hours | Rate | Amount",
          "Annuity | 40.00 | 3.10 | 124.00",
          "Training | 40.00 | 0.65 | 26.00",
        ),
      ) +
      `${TAXES}<p>Gross {gross} ${GAP} Net {net}</p>`,
  },
  "british-agency": {
    wording: "british",
    dates: "DD-MMM-YY",
    style: `${DARK} ${RULED} body { font-size: 12px }`,
    html:
      table(
        "Ref | Name | Tax Week | Week Ending | Pay Date",
        "5120 | Sample Employee | 12 | {end} | {paid}",
      ) +
      sideBySide(
        table(
          "Pay Element | Time | Rate (£) | Value (£)",
          "{label} | {hours} | {rate} | {amount}",
          "Total Pay | | | {gross}",
        ),
        table("Deductions | Value (£)", "{tax} | {taken}", "Total Deductions | {withheld}"),
        table("Totals to Date | ", "Gross Pay | {grossYtd}", "Tax | {withheldYtd}"),
      ) +
      "<h3>NET PAY £{net}</h3>",
  },
  "australian-cloud": {
    wording: "australian",
    dates: "DD/MM/YYYY",
    hoursDigits: 3,
    rateDigits: 4,
    style: "th { background: #e3e8ee } body { font-size: 12px }",
    html:
      sideBySide(
        notes("Sample Care Pty Ltd", "ABN: 00 000 000 000"),
        table(
          "",
          "Period Starting: | {start}",
          "Period Ending: | {end}",
          "Date Paid: | {paid}",
          "Base Pay Rate: | {¤baseRate} Per Hour",
          "Hours Paid: | {paidHours}",
          "Gross Earnings: | {¤gross}",
          "Net Payment: | {¤net}",
          "Super Payments: | $118.20",
        ),
      ) +
      table(
        "Pay Slip Components | Hours/Units | Rate | This Pay | Year To Date",
        "<b>Wages and Earnings</b> | | | | ",
        "{label} | {hours} | {¤rate} | {¤amount} | {¤ytd}",
        " | | | <b>{¤gross}</b> | {¤grossYtd}",
        "<b>Taxes</b> | | | | ",
        "{tax} | | | {¤taken} | {¤takenYtd}",
        "<b>Superannuation Breakdown</b> | | | | ",
        "SG | | | $118.20 | $2,010.00",
      ),
  },
  "canadian-bilingual": {
    wording: "canadian",
    dates: "YYYY-MM-DD",
    style: `${SMALL} ${RULED}`,
    html:
      table(
        "Period start<br>Début de période | Period end<br>Fin de période | Pay date<br>Date de paie",
        "{start} | {end} | {paid}",
      ) +
      table(
        "Earnings<br>Gains | Hours<br>Heures | Rate<br>Taux | Amount<br>Montant | YTD<br>Cumulatif",
        "{label} | {hours} | {rate} | {amount} | {ytd}",
      ) +
      table("Deductions<br>Retenues | Amount<br>Montant | YTD<br>Cumulatif", "{tax} | {taken} | {takenYtd}") +
      table(
        "Gross pay<br>Paie brute | Deductions<br>Retenues | Net pay<br>Paie nette",
        "{gross} | {withheld} | {net}",
      ),
  },
  "deductions-first": {
    ...US,
    dates: "DD MMM YYYY",
    blank: "N/A",
    style: `${SERIF} ${SHADED} body { font-size: 13px }`,
    html:
      notes("Payroll advice for Sample Employee", `Pay cycle: {start} - {end} ${GAP} Issued: {paid}`) +
      sideBySide(
        table("Withholdings | Amount", "{tax} | {¤taken}", "Total withheld | {¤withheld}"),
        table(
          "Compensation | Unit Rate | Units | Earned",
          "{label} | {¤rate} | {hours} | {¤amount}",
          "Total compensation | | | {¤gross}",
        ),
      ) +
      "<p>Amount deposited: {¤net}</p>",
  },
  "cheque-with-voucher": {
    ...US,
    dates: "M/D/YYYY",
    style: `${SMALL} th { text-decoration: underline }`,
    html:
      sideBySide(
        notes("Sample Hardware", "PAY TO THE ORDER OF Sample Employee"),
        notes("No. 10442", "DATE {paid}", "$ ****{net}", "VOID AFTER 90 DAYS"),
      ) +
      `<hr><p>Sample Employee ${GAP} Period: {start} thru {end}</p>` +
      table(
        "Wages | Hrs | Rate | Curr Amt | YTD Amt | Withholding | Curr Amt | YTD Amt",
        "{label} | {hours} | {rate} | {amount} | {ytd} | {tax} | {taken} | {takenYtd}",
        "Totals | | | {gross} | {grossYtd} | | {withheld} | {withheldYtd}",
      ) +
      "<p>Net {net}</p>",
  },
};
