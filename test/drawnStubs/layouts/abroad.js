// Invented payslips in the manner of Canadian, British, Irish, Australian and New Zealand payrolls.
const { sideBySide, table } = require("../drawStub");
const { BOXED, DARK, GAP, LEFT, MONO, RULED, SHADED, SMALL, TEAL, notes, tiles } = require("./parts");

const UK = { wording: "british", dates: "DD/MM/YYYY" };
const AU = { wording: "australian", dates: "DD/MM/YYYY" };

module.exports = {
  canadian: {
    wording: "canadian",
    dates: "YYYY/MM/DD",
    capitals: true,
    plain: true,
    rateDigits: 4,
    style: MONO,
    html:
      "<h3>STATEMENT OF EARNINGS AND DEDUCTIONS</h3>" +
      table("", "PAY START DATE: | {start} | PAYMENT DATE: | {paid}", "PAY END DATE: | {end} | | ") +
      table(
        "EARNINGS | RATE | CURRENT<br>HRS/UNITS | CURRENT<br>AMOUNT | YTD<br>HRS/UNITS | YTD<br>AMOUNT",
        "{label} | {rate} | {hours} | {amount} | {ytdHours} | {ytd}",
        "TOTAL EARNINGS | | | {gross} | | {grossYtd}",
        "LESS TAXABLE BENEFITS | | | 0.00 | | 0.00",
        "TOTAL GROSS | | | {gross} | | {grossYtd}",
      ) +
      table("DEDUCTIONS | CURRENT AMOUNT | YTD AMOUNT", "{tax} | {taken} | {takenYtd}", "NET PAY | {net} | "),
  },
  "canadian-cheque": {
    wording: "canadian",
    dates: "DD-MM-YYYY",
    style: `${SMALL} ${BOXED}`,
    html:
      notes(`Cheque Date: {paid} ${GAP} For Pay Period: {start} To {end}`) +
      table(
        "Type | Hours | Rate | Period | YTD | Type | Period | YTD",
        "{label} | {hours} | {rate} | {amount} | {ytd} | {tax} | {taken} | {takenYtd}",
      ) +
      table(
        "Summary | Gross Pay | Deductions | Net Pay",
        "Current | {gross} | {withheld} | {net}",
        "Year-to-date | {grossYtd} | {withheldYtd} | {netYtd}",
      ) +
      notes("EI Insurable Hours {paidHours}", "Vacation owed 412.10"),
  },
  "british-boxes": {
    ...UK,
    rateDigits: 4,
    plain: true,
    style: DARK,
    html:
      table(
        "Employee No | Employee Name | Process Date | National Insurance Number",
        "17 | Sample Employee | {paid} | QQ123456C",
      ) +
      sideBySide(
        table("Payments | Units | Rate | Amount", "{label} | {hours} | {rate} | {amount}"),
        table("Deductions | Amount", "{tax} | {taken}"),
      ) +
      sideBySide(
        notes("Sample Employee", "1 Sample Road"),
        table(
          "This Period | ",
          "Total Gross Pay | {gross}",
          "Gross for Tax | {taxable}",
          "Earnings for NI | {gross}",
        ),
        table(
          "Year To Date | ",
          "Total Gross Pay TD | {grossYtd}",
          "Gross for Tax TD | {taxableYtd}",
          "Tax Paid TD | {withheldYtd}",
        ),
      ) +
      `<p>Tax Code: 1257L ${GAP} Tax Period: 14 ${GAP} <b>Net Pay {net}</b></p>`,
  },
  "health-service": {
    ...UK,
    dates: "DD MMM YYYY",
    rateDigits: 4,
    plain: true,
    style: `${SMALL} ${BOXED} ${LEFT} th { background: #cfe2f3 }`,
    html:
      tiles("SAL/WAGE|29970.00", "INC. DATE|{hired}", "STANDARD HRS.|37.5", "TAX CODE|1257L") +
      sideBySide(
        table(
          ["5>PAY AND ALLOWANCES", "DESCRIPTION | WKD/EARNED | PAID/DUE | RATE | AMOUNT"],
          "{label} | {hours} | {hours} | {rate} | {amount}",
        ),
        table(["3>DEDUCTIONS", "DESCRIPTION | AMOUNT | BALANCE C/F"], "{tax} | {taken} | "),
      ) +
      sideBySide(
        "<b>Year To Date Balances</b>" +
          tiles("GROSS PAY|{grossYtd}", "TAXABLE PAY|{taxableYtd}") +
          tiles("NI LETTER|A", "TAX PAID|{withheldYtd}"),
        "<b>This Period Summary</b>" +
          tiles("TAXABLE PAY|{taxable}", "TOTAL PAYMENTS|{gross}") +
          tiles("PERIOD END DATE|{end}", "TOTAL DEDUCTIONS|{withheld}") +
          tiles("PAY DATE|{paid}", "NET PAY|{net}"),
      ),
  },
  "three-panels": {
    ...UK,
    dates: "D MMMM YYYY",
    by: "hours at",
    style: `${TEAL} body { font-size: 11px }`,
    html:
      "<h3>Sample Employee: payslip for week ending {end}</h3>" +
      sideBySide(
        table("Employee Details | ", "Works number | 31", "Tax code | 1257L", "NI table | A"),
        table("Payments | ", "{label} ({sum}) | {¤amount}", "Total | {¤gross}"),
        table("Deductions | ", "{tax} | {¤taken}", "Total | {¤withheld}"),
      ) +
      sideBySide(
        table("This Week | ", "Taxable gross pay | {¤taxable}", "Net pay | {¤net}"),
        table("Year to Date | ", "Taxable gross pay | {¤taxableYtd}", "Tax | {¤withheldYtd}"),
        "<h3>{¤net}</h3>Paid {paid}",
      ),
  },
  irish: {
    ...UK,
    symbol: "€",
    style: `${RULED} ${SMALL}`,
    html:
      tiles(
        "EMP. NAME|Sample Employee",
        "FREQUENCY|W",
        "PPS NUMBER|0000000A",
        "PAY PERIOD|23",
        "PAYMENT DATE|{paid}",
      ) +
      table(
        [
          "4>PAYMENT DETAILS | 3>DEDUCTION DETAILS",
          "DESCRIPTION | T/N | HOURS | VALUE | DESCRIPTION | THIS PERIOD | BALANCE",
        ],
        "{label} | T | {hours} | {amount} | {tax} | {taken} | {takenYtd}",
      ) +
      sideBySide(
        table(
          "CUMULATIVE DETAILS | ",
          "GROSS PAY | {grossYtd}",
          "TAX CREDIT | 1,634.62",
          "TAX PAID | {withheldYtd}",
        ),
        table("TAX/PRSI DETAILS | ", "PRSI CODE | A1", "TOTAL INS WKS | 23"),
        tiles("GROSS PAY|{gross}") + tiles("TOTAL DEDS|{withheld}") + tiles("NETT PAY|{net}"),
      ),
  },
  "unheaded-hours": {
    ...AU,
    dates: "D MMM YYYY",
    hoursDigits: 4,
    rateDigits: 4,
    style: SHADED,
    html:
      notes("Sample Employer Pty Ltd, ABN 00 000 000 000", "Annual Salary: $59,280.00") +
      `<p>Pay Period: {start} - {end} ${GAP} Payment Date: {paid} ${GAP} Total Earnings: {¤gross}</p>` +
      table(
        "SALARY & WAGES | | RATE | THIS PAY | YTD",
        "{label} | {hours} | {¤rate} | {¤amount} | {¤ytd}",
        " | | TOTAL | {¤gross} | {¤grossYtd}",
      ) +
      table("TAX | THIS PAY | YTD", "{tax} | {¤taken} | {¤takenYtd}") +
      table("LEAVE | ACCRUED | USED | BALANCE", "Annual Leave in Hours | 2.9231 | 7.6000 | 61.2000"),
  },
  "type-column": {
    ...AU,
    dates: "D/MM/YYYY",
    style: "th { border-bottom: 1px solid } body { font-size: 12px }",
    html:
      sideBySide(
        notes("Sample Employee", "Hourly Rate: {¤baseRate}", "Pay Period From: {start} To: {end}"),
        notes("Payment Date: {paid}", "GROSS PAY: {¤gross}", "NET PAY: {¤net}"),
      ) +
      table(
        "DESCRIPTION | HOURS | CALC. RATE | AMOUNT | YTD | TYPE",
        "{label} | {hours} | {¤rate} | {¤amount} | {¤ytd} | Wages",
        "{tax} | | | -{¤taken} | -{¤takenYtd} | Tax",
        "Holiday Leave Accrual | 2.92 | | | 61.20 | Entitlements",
        "Superannuation Guarantee | | | $141.45 | $2,410.00 | Superannuation Expenses",
      ),
  },
  "new-zealand": {
    ...AU,
    dates: "ddd D MMM YYYY",
    style: `${LEFT} th { background: #eee }`,
    html:
      notes("IRD number 000-000-000", "Tax code M") +
      table("", "Pay period | {start} to {end}", "Pay day | {paid}") +
      table(
        "Earnings | Quantity | Units | Rate | Total",
        "{label} | {hours} | hours | {¤rate} | {¤amount}",
        "Total Gross Earnings | | | | {¤gross}",
      ) +
      table("Deductions | ", "PAYE | {¤withheld}", "Take Home Pay | {¤net}") +
      table("Leave Balances | ", "Annual leave available | 64.00 hours", "Sick leave available | 5.00 days"),
  },
  "decimal-comma": {
    ...UK,
    dates: "DD.MM.YYYY",
    locale: "de-DE",
    html:
      "<h2>Payslip</h2><p>Period {start} – {end}</p><p>Date paid {paid}</p>" +
      table(
        "Wage type | Description | Number | Rate | Amount",
        "{code} | {label} | {hours} | {rate} | {amount} €",
        " | Gross pay | | | {gross} €",
        " | {tax} | | | -{taken} €",
        " | Net pay | | | {net} €",
      ),
  },
};
