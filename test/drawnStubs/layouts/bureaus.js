// Invented stubs in the manner of the large American payroll bureaus and HR suites.
const { sideBySide, table } = require("../drawStub");
const { BOXED, DARK, GAP, LEFT, MONO, RULED, SERIF, SHADED, SMALL, TAXES, notes, tiles } = require("./parts");

const US = { wording: "american", dates: "MM/DD/YYYY" };

module.exports = {
  "benefits-beside": {
    ...US,
    rateDigits: 4,
    style: `${SMALL} th { border-bottom: 1px solid }`,
    html:
      sideBySide(
        notes("CO. FILE DEPT. CLOCK", "ABC 126543 123456 12345", "Taxable Marital Status: Single"),
        "<h2>Earnings Statement</h2>" +
          table("", "Period Beginning: | {start}", "Period Ending: | {end}", "Pay Date: | {paid}"),
      ) +
      sideBySide(
        table(
          "Earnings | rate | hours/units | this period | year to date",
          "{label} | {rate} | {hours} | {amount} | {ytd}",
          " | 2><b>Gross Pay</b> | <b>{¤gross}</b> | {grossYtd}",
        ) +
          table("Deductions | Statutory | | ", " | {tax} | -{taken} | {takenYtd}", " | Net Pay | {¤net} | ") +
          "<p>Your federal taxable wages this period are {¤taxable}</p>",
        table(
          "Other Benefits and<br>Information | this period | total to date",
          "Group Term Life | 0.51 | 27.00",
          "Sick Hours | 1.50 | 16.00",
          "Vac Hrs | | 40.00",
          "Totl Hrs Worked | {paidHours} | ",
        ),
      ),
  },
  "details-beside": {
    ...US,
    dates: "MM/DD/YY",
    rateDigits: 4,
    hoursDigits: 4,
    plain: true,
    style: "body { font-size: 10px } td, th { padding: 2px 5px }",
    html: sideBySide(
      notes("<b>PERSONAL AND CHECK INFORMATION</b>", "Sample Employee", "Hire Date: {hired}") +
        notes("<b>Pay Period:</b> {start} to {end}", "<b>Check Date:</b> {paid} <b>Check #:</b> 771") +
        table(
          "DESCRIPTION | THIS PERIOD ($) | YTD ($)",
          "Chkg 123 | {net} | {netYtd}",
          "NET PAY | {net} | {netYtd}",
        ),
      table(
        "EARNINGS | DESCRIPTION | HRS/UNITS | RATE | THIS PERIOD ($) | YTD HOURS | YTD ($)",
        " | {label} | {hours} | {rate} | {amount} | {ytdHours} | {ytd}",
        " | Total Hours | {paidHours} | | | 1209.50 | ",
        " | Gross Earnings | | | {gross} | | {grossYtd}",
      ) + table("WITHHOLDINGS | DESCRIPTION | THIS PERIOD ($) | YTD ($)", " | {tax} | {taken} | {takenYtd}"),
    ),
  },
  "summary-first": {
    ...US,
    byWeek: true,
    sorted: true,
    hoursDigits: 0,
    style: `${SMALL} ${RULED} th { background: #ccc }`,
    html:
      table(
        "Name | Company | Employee ID | Pay Period Begin | Pay Period End | Check Date | Check Number",
        "Sample Employee | Sample Hospital | 10442 | {start} | {end} | {paid} | ",
      ) +
      table(
        " | Hours Worked | Gross Pay | Pre Tax Deductions | Employee Taxes | Net Pay",
        "Current | {paidHours} | {gross} | 0.00 | {withheld} | {net}",
        "YTD | 1,204.50 | {grossYtd} | 0.00 | {withheldYtd} | {netYtd}",
      ) +
      sideBySide(
        table(
          ["6>Earnings", "Description | Dates | Hours | Rate | Amount | YTD"],
          "{label} | {from} - {to} | {hours} | {rate} | {amount} | {ytd}",
          "Earnings | | | | {gross} | {grossYtd}",
        ),
        table(["3>Employee Taxes", "Description | Amount | YTD"], "{tax} | {taken} | {takenYtd}"),
      ) +
      table("Absence Plans | Accrued | Reduced | Available", "PTO | 6.15 | 12.00 | 88.20"),
  },
  "two-tier-headings": {
    ...US,
    rateDigits: 6,
    style: `${SMALL} ${SERIF} ${BOXED}`,
    html:
      sideBySide(
        "<b>Sample University</b>",
        table("", "Pay Group: | Biweekly", "Pay Begin Date: | {start}", "Pay End Date: | {end}"),
        table("", "Business Unit: | UNIV1", "Advice #: | 004411", "Advice Date: | {paid}"),
      ) +
      notes("Job Title: Custodian", "Pay Rate: {¤baseRate} Hourly") +
      sideBySide(
        table(
          [
            "6>HOURS AND EARNINGS",
            " | 3>------ Current ------ | 2>--- YTD ---",
            "Description | Rate | Hours | Earnings | Hours | Earnings",
          ],
          "{label} | {rate} | {hours} | {amount} | {ytdHours} | {ytd}",
          "TOTAL: | | {columnHours} | {gross} | 788.00 | {grossYtd}",
        ),
        table(
          ["3>TAXES", "Description | Current | YTD"],
          "{tax} | {taken} | {takenYtd}",
          "TOTAL: | {withheld} | {withheldYtd}",
        ),
      ) +
      table(
        " | TOTAL GROSS | FED TAXABLE GROSS | TOTAL TAXES | NET PAY",
        "Current | {gross} | {taxable} | {withheld} | {net}",
        "YTD | {grossYtd} | {taxableYtd} | {withheldYtd} | {netYtd}",
      ),
  },
  "week-column": {
    ...US,
    byWeek: true,
    sorted: true,
    hoursDigits: 4,
    rateDigits: 4,
    style: `${LEFT} ${SHADED} body { font-size: 12px }`,
    html:
      sideBySide(
        "<h3>Sample Stores</h3>",
        "<b>Pay Statement</b>" +
          table(
            "",
            "Period Start Date | {start}",
            "Period End Date | {end}",
            "Pay Date | {paid}",
            "Document | 88213",
            "Net Pay | {¤net}",
          ),
      ) +
      table("", "Employee Number | 004412 | Pay Rate | {¤baseRate} | Pay Frequency | Biweekly") +
      "<h4>Earnings</h4>" +
      table(
        "Pay Type | Week | Job | Hours | Pay Rate | Current | YTD",
        "{label} | 1 | Clerk | {hours} | {¤rate} | {¤amount} | {¤ytd}",
      ) +
      `<p>Total Hours Worked {paidHours} ${GAP} Total Hours {columnHours}</p>${TAXES}` +
      table(
        " | Gross | FIT Taxable Wages | Taxes | Net Pay",
        "Current | {¤gross} | {¤taxable} | {¤withheld} | {¤net}",
        "YTD | {¤grossYtd} | {¤taxableYtd} | {¤withheldYtd} | {¤netYtd}",
      ),
  },
  "codes-and-names": {
    ...US,
    style: `${SMALL} th { border-bottom: 2px solid }`,
    dates: "MMMM D, YYYY",
    blank: "0.00",
    html:
      table(
        "",
        "Employee ID | 4471 | Fed Taxable Income | {taxable} | Check Date | {paid} | Voucher Number | 20114",
        "Location | 100 | Fed Filing Status | S | Period Beginning | {start} | Net Pay | {net}",
        "Hourly | {¤baseRate} | State Filing Status | S-0 | Period Ending | {end} | Total Hours Worked | {paidHours}",
      ) +
      sideBySide(
        table(
          "Code | Earnings | Rate | Hours | Amount | YTD",
          "{code} | {label} | {rate} | {hours} | {amount} | {ytd}",
          "2>Gross Earnings | | {columnHours} | {gross} | {grossYtd}",
        ) + TAXES,
        table("Deductions | Amount | YTD", "Vision | 4.10 | 41.00", "Parking | 12.00 | 120.00") +
          table("Time Off | Used | Available", "Vacation | 8.00 | 31.20"),
      ),
  },
  "year-first": {
    ...US,
    dates: "M/D/YYYY",
    style: `${BOXED} body { font-size: 12px }`,
    html:
      notes(`Pay Date: {paid} ${GAP} Pay Period: {start} - {end} ${GAP} Pay Rate: {baseRate}`) +
      table(
        [" | 2>YTD | 3>Current", "Earnings | Hours/Units | Amount | Hours/Units | Rate | Amount"],
        "{label} | {ytdHours} | {¤ytd} | {hours} | {rate} | {¤amount}",
        "Total Earnings | | {¤grossYtd} | | | {¤gross}",
      ) +
      table("Taxes | YTD | Current", "{tax} | {¤takenYtd} | {¤taken}", "Net Pay | {¤netYtd} | {¤net}"),
  },
  "totals-lead": {
    ...US,
    dates: "M/D/YYYY",
    rateDigits: 4,
    style: `${RULED} body { font-size: 12px }`,
    html:
      sideBySide(
        notes("Employee #: 5521", "Job Title: Cook"),
        notes(
          "Pay Date: {paid}",
          "Pay Period: {start} - {end}",
          "Deposit Advice #: 99812",
          "Pay Frequency: Bi-Weekly",
        ),
      ) +
      table(
        [
          " | 3>Current<br>{start} - {end} | 2>YTD<br>As of {end}",
          " | Hours/Units | Rate | Amount | Hours/Units | Amount",
        ],
        "<b>Earnings</b> | {columnHours} | | {¤gross} | 912.25 | {¤grossYtd}",
        "&emsp;{label} | {hours} | {rate} | {¤amount} | {ytdHours} | {¤ytd}",
        "<b>Taxable Benefits</b> | | | $1.20 | | $14.40",
        "&emsp;Group Term Life | | | $1.20 | | $14.40",
        "<b>Taxes</b> | | | {¤withheld} | | {¤withheldYtd}",
        "&emsp;{tax} | | | {¤taken} | | {¤takenYtd}",
        "<b>Net Pay</b> | | | {¤net} | | {¤netYtd}",
      ),
  },
  multiples: {
    ...US,
    dates: "DD-MMM-YYYY",
    byWeek: true,
    style: `${DARK} ${RULED} body { font-size: 12px }`,
    html:
      table(
        "Period Type | Period Start Date | Period End Date | Payment Date | Base Rate",
        "Biweekly | {start} | {end} | {paid} | {baseRate}",
      ) +
      table(
        "Summary | Current | Year to Date",
        "Gross Earnings | {gross} | {grossYtd}",
        "Employee Tax Deductions | {withheld} | {withheldYtd}",
        "Net Payment | {net} | {netYtd}",
      ) +
      table(
        "Description | Start Date | End Date | Quantity | Type | Rate | Multiple | Amount",
        "{label} | {from} | {to} | {hours} | Hours | {lineBase} | {times} | {amount}",
      ) +
      TAXES,
  },
  "line-printer": {
    ...US,
    wording: "coded",
    dates: "MM-DD-YY",
    plain: true,
    style: MONO,
    html:
      table("EMP NO | DEPT | PERIOD END | CHECK DATE | CHECK NO", "00412 | 300 | {end} | {paid} | 55120") +
      table(
        "TYPE | HOURS | RATE | AMOUNT | YTD | DEDUCTION | AMOUNT | YTD",
        "{label} | {hours} | {rate} | {amount} | {ytd} | {tax} | {taken} | {takenYtd}",
      ) +
      table("GROSS PAY | DEDUCTIONS | NET PAY | YTD GROSS", "{gross} | {withheld} | {net} | {grossYtd}"),
  },
  "federal-agency": {
    ...US,
    capitals: true,
    plain: true,
    dates: "MM/DD/YY",
    style: `${BOXED} ${SMALL} ${LEFT}`,
    html:
      "<h3>CIVILIAN LEAVE AND EARNINGS STATEMENT</h3>" +
      tiles(
        "1. Pay Period End|{end}",
        "2. Pay Date|{paid}",
        "5. Hourly/Daily Rate|{baseRate}",
        "6. Basic OT Rate|41.20",
        "10. SCD Leave|{hired}",
      ) +
      table(
        " | Current | Year to Date",
        "GROSS PAY | {gross} | {grossYtd}",
        "TAXABLE WAGES | {taxable} | {taxableYtd}",
        "DEDUCTIONS | {withheld} | {withheldYtd}",
        "NET PAY | {net} | {netYtd}",
      ) +
      table(["3>CURRENT EARNINGS", "TYPE | HOURS/DAYS | AMOUNT"], "{label} | {hours} | {amount}") +
      table(["3>DEDUCTIONS", "TYPE | CURRENT | YEAR TO DATE"], "{tax} | {taken} | {takenYtd}") +
      table(
        "TYPE | PRIOR YR BALANCE | ACCRUED PAY PD | USED PAY PD | CURRENT BALANCE",
        "ANNUAL | 120.00 | 6.00 | 8.00 | 144.00",
        "SICK | 80.00 | 4.00 | | 112.00",
      ),
  },
  "hours-apart": {
    ...US,
    style: `${SHADED} body { font-size: 12px }`,
    html:
      notes(`Period Start: {start} ${GAP} Period End: {end} ${GAP} Deposit Date: {paid}`) +
      table(
        [" | | 2>HOURS | 2>DOLLARS", "Earnings | Rate | Current | YTD | Current | YTD"],
        "{label} | {rate} | {hours} | {ytdHours} | {amount} | {ytd}",
        "Gross | | | | {gross} | {grossYtd}",
      ) +
      `${TAXES}<p>Net Pay {net}</p>`,
  },
};
