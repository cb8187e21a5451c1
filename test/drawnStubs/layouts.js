// Invented stubs in the manner of common payroll systems. `truth` is pay date, period start and end,
// regular, overtime and total hours, and gross in minor units.
const { sideBySide, stubPage, table } = require("./drawStub");

const RULED = "td, th { border: 1px solid #333 }";
const DARK_HEADINGS = "th { background: #1d3f72; color: white }";
const SHADED = "th { background: #ccc } tr:nth-child(odd) td { background: #f0f0f0 }";
const TAXES = [
  "Federal Income Tax | 142.10 | 1,421.00",
  "Social Security | 96.10 | 961.00",
  "Medicare | 22.48 | 224.80",
];

const LAYOUTS = {
  nurse: {
    truth: ["2026-03-20", "2026-03-01", "2026-03-14", 68, 6, 86, 432000],
    html: stubPage(
      "<h3>Sample Hospital</h3>" +
        table(
          "Name | Employee ID | Pay Period Begin | Pay Period End | Check Date",
          "Sample Employee | 10442 | 03/01/2026 | 03/14/2026 | 03/20/2026",
        ) +
        table(
          " | Gross Pay | Employee Taxes | Net Pay",
          "Current | 4,320.00 | 820.00 | 3,500.00",
          "YTD | 25,110.00 | 4,900.00 | 20,210.00",
        ) +
        table(
          "Description | Dates | Hours | Rate | Amount | YTD Hours | YTD Amount",
          "Night Differential | 03/01/2026 - 03/14/2026 | 36.00 | 5.00 | 180.00 | 200.00 | 1,000.00",
          "Regular | 03/01/2026 - 03/07/2026 | 40.00 | 45.00 | 1,800.00 | | ",
          "Regular | 03/08/2026 - 03/14/2026 | 28.00 | 45.00 | 1,260.00 | 440.00 | 19,800.00",
          "Overtime | 03/01/2026 - 03/07/2026 | 4.00 | 67.50 | 270.00 | 20.00 | 1,350.00",
          "Double Time | 03/01/2026 - 03/07/2026 | 2.00 | 90.00 | 180.00 | 4.00 | 360.00",
          "Holiday | | | | | 24.00 | 1,080.00",
          "PTO | 03/08/2026 - 03/14/2026 | 12.00 | 45.00 | 540.00 | 24.00 | 1,080.00",
          "Weekend Shift | 03/01/2026 - 03/14/2026 | 24.00 | 3.75 | 90.00 | 120.00 | 440.00",
          "Earnings | | | | 4,320.00 | | 25,110.00",
        ) +
        sideBySide(
          table("Taxes | Amount | YTD", ...TAXES),
          table("Absence Plans | Accrued | Used | Available", "PTO | 6.15 | 12.00 | 88.20"),
        ),
      `${SHADED} body { font-size: 12px }`,
    ),
  },
  "two-tier-headings": {
    truth: ["2026-05-22", "2026-05-03", "2026-05-16", 72, 3.5, 83.5, 187550],
    html: stubPage(
      sideBySide(
        "<b>Sample University</b>",
        table("", "Pay Begin Date: | 05/03/2026", "Pay End Date: | 05/16/2026"),
        table("", "Advice #: | 004411", "Advice Date: | 05/22/2026"),
      ) +
        sideBySide(
          table(
            " | | Current | | YTD | ",
            "Description | Rate | Hours | Earnings | Hours | Earnings",
            "Regular Pay | 22.000000 | 72.00 | 1,584.00 | 720.00 | 15,840.00",
            "Overtime | 33.000000 | 3.50 | 115.50 | 12.00 | 396.00",
            "Sick Leave | 22.000000 | 8.00 | 176.00 | 16.00 | 352.00",
            "Vacation | | | 0.00 | 40.00 | 880.00",
            "TOTAL: | | 83.50 | 1,875.50 | 788.00 | 17,468.00",
          ),
          table("Description | Current | YTD", ...TAXES, "TOTAL: | 260.68 | 2,606.80"),
        ) +
        table(
          " | TOTAL GROSS | FED TAXABLE GROSS | TOTAL TAXES | NET PAY",
          "Current | 1,875.50 | 1,790.00 | 260.68 | 1,614.82",
          "YTD | 17,468.00 | 16,900.00 | 2,606.80 | 14,861.20",
        ),
      "body { font: 11px serif } table { border: 1px solid } td, th { padding: 2px 6px }",
    ),
  },
  "printed-twice": {
    truth: ["2026-02-13", "2026-01-26", "2026-02-08", 76.5, 2.25, 78.75, 159750],
    html: stubPage(
      (
        "<p>Sample Employee &emsp;&emsp; Pay Period: 01/26/2026 - 02/08/2026 &emsp;&emsp; Pay Date: 02/13/2026</p>" +
        sideBySide(
          table(
            "Earnings and Hours | Qty | Rate | Current | YTD Amount",
            "Hourly | 76:30 | 20.00 | 1,530.00 | 4,590.00",
            "Overtime (x1.5) hourly | 2:15 | 30.00 | 67.50 | 67.50",
            " | 78:45 | | 1,597.50 | 4,657.50",
          ) + table("Taxes | Current | YTD Amount", ...TAXES, "Net Pay | 1,336.82 | 3,900.10"),
          table("Paid Time Off | Earned | YTD Used | Available", "Sick | 2:37 | 8:00 | 21:10"),
        )
      ).repeat(2),
      "body { font-size: 12px } th { border-bottom: 1px solid }",
    ),
  },
  british: {
    truth: ["2026-04-10", null, "2026-04-05", 37.5, 4, 41.5, 55245],
    html: stubPage(
      table(
        "Employee No | Employee Name | Week Ending | Payment Date | National Insurance Number",
        "17 | Sample Employee | 05/04/2026 | 10/04/2026 | QQ123456C",
      ) +
        sideBySide(
          table(
            "Payments | Units | Rate | Amount",
            "Basic Pay | 37.50 | 12.7000 | 476.25",
            "Overtime | 4.00 | 19.0500 | 76.20",
          ),
          table("Deductions | Amount", "PAYE Tax | 62.10", "National Insurance | 24.84"),
        ) +
        sideBySide(
          table("This Period | ", "Total Gross Pay | 552.45", "Gross for Tax | 530.00"),
          table("Year To Date | ", "Total Gross Pay TD | 9,410.00", "Tax Paid TD | 1,020.00"),
        ) +
        "<h3>Net Pay £465.51</h3>",
      DARK_HEADINGS,
    ),
  },
  australian: {
    truth: ["2026-06-09", "2026-06-01", "2026-06-07", 30.4, 2, 40, 123000],
    html: stubPage(
      "<p>Sample Employer Pty Ltd, ABN 00 000 000 000</p><p>Pay Period: 1 Jun 2026 - 7 Jun 2026 &emsp; Payment Date: 9 Jun 2026 &emsp; Total Earnings: $1,230.00 &emsp; Net Pay: $1,010.00</p>" +
        table(
          "SALARY & WAGES | | RATE | THIS PAY | YTD",
          "Ordinary Hours | 30.4000 | $30.0000 | $912.00 | $41,040.00",
          "Overtime Hours (exempt from super) | 2.0000 | $45.0000 | $90.00 | $900.00",
          "Annual Leave | 7.6000 | $30.0000 | $228.00 | $2,280.00",
          " | | TOTAL | $1,230.00 | $44,220.00",
        ) +
        table("TAX | THIS PAY | YTD", "PAYG | $220.00 | $7,900.00") +
        table("LEAVE | ACCRUED | USED | BALANCE", "Annual Leave in Hours | 2.9231 | 7.6000 | 61.2000"),
      SHADED,
    ),
  },
  canadian: {
    truth: ["2026-07-24", "2026-07-05", "2026-07-18", 70, null, 77.5, 193440],
    html: stubPage(
      "<h3>STATEMENT OF EARNINGS AND DEDUCTIONS</h3>" +
        table(
          "",
          "PAY START DATE: | 2026/07/05 | PAYMENT DATE: | 2026/07/24",
          "PAY END DATE: | 2026/07/18 | | ",
        ) +
        table(
          "EARNINGS | RATE | CURRENT HRS/UNITS | CURRENT AMOUNT | YTD HRS/UNITS | YTD AMOUNT",
          "REGULAR | 24.0000 | 70.00 | 1680.00 | 980.00 | 23520.00",
          "STAT HOL | 24.0000 | 7.50 | 180.00 | 30.00 | 720.00",
          "VAC PAY 4% | | | 74.40 | | 969.60",
          "TOTAL EARNINGS | | | 1934.40 | | 25209.60",
        ) +
        table(
          "DEDUCTIONS | CURRENT AMOUNT | YTD AMOUNT",
          "CPP | 107.09 | 1390.00",
          "EI | 31.72 | 413.00",
          "NET PAY | 1795.59 | ",
        ),
      "body { font: 13px monospace }",
    ),
  },
  european: {
    truth: ["2026-04-02", "2026-03-01", "2026-03-31", 151.5, 6, 157.5, 264825],
    html: stubPage(
      "<h2>Payslip</h2><p>Period 01.03.2026 – 31.03.2026</p><p>Date paid 02.04.2026</p>" +
        table(
          "Description | Hours | Rate | Amount",
          "Normal hours | 151,50 | 16,50 | 2.499,75 €",
          "Overtime 150% | 6,00 | 24,75 | 148,50 €",
          "Gross pay | | | 2 648,25 €",
          "Income tax | | | -410,00 €",
          "Net pay | | | 2.238,25 €",
        ),
    ),
  },
  generator: {
    truth: ["2026-08-21", "2026-08-10", "2026-08-16", 40, null, 40, 74000],
    html: stubPage(
      table(
        "EMPLOYEE NAME | SSN | REPORTING PERIOD | PAY DATE | #",
        "Sample Employee | XXX-XX-0000 | 08/10/2026 - 08/16/2026 | 08/21/2026 | 1182",
      ) +
        table(
          "INCOME | RATE | HOURS | CURRENT PAY | DEDUCTIONS | TOTAL | YTD TOTAL",
          "GROSS EARNINGS | 18.50 | 40 | 740.00 | FICA-MEDICARE | 10.73 | 354.09",
          " | | | | FEDERAL TAX | 61.20 | 2,019.60",
        ) +
        table(
          "YTD GROSS | YTD DEDUCTIONS | YTD NET PAY | TOTAL | DEDUCTIONS | NET PAY",
          "24,420.00 | 2,373.69 | 22,046.31 | 740.00 | 71.93 | 668.07",
        ),
      `${RULED} ${DARK_HEADINGS} td, th { text-align: center !important; font-size: 12px }`,
    ),
  },
  "labels-only": {
    truth: ["2026-09-18", "2026-09-01", "2026-09-15", 81.25, 3, 84.25, 145775],
    html: stubPage(
      "<h2>Wage statement</h2><p>Printed 10/02/2026</p>" +
        table(
          "",
          "Pay period: | September 1 - 15, 2026",
          "Paid on: | Friday, September 18, 2026",
          "Hourly rate: | $17.00",
          "Regular hours: | 81.25",
          "Overtime hours: | 3.00",
          "Total hours: | 84.25",
          "Regular pay: | $1,381.25",
          "Overtime pay: | $76.50",
          "Gross pay: | $1,457.75",
          "Total deductions: | $210.00",
          "Net pay: | $1,247.75",
          "Gross pay YTD: | $24,100.00",
        ),
      "table { width: 55% }",
    ),
  },
  "details-beside": {
    truth: ["2026-10-09", "2026-09-20", "2026-10-03", 61.37, 1.12, 62.49, 102133],
    html: stubPage(
      sideBySide(
        "<p><b>PERSONAL AND CHECK INFORMATION</b><br>Sample Employee<br>Hire Date: 03/02/21<br><b>Pay Period:</b> 09/20/26 to 10/03/26<br><b>Check Date:</b> 10/09/26 <b>Check #:</b> 771</p>" +
          table(
            "DESCRIPTION | THIS PERIOD ($) | YTD ($)",
            "Check Amount | 0.00 | 0.00",
            "Net Pay | 760.65 | 15,020.11",
          ),
        table(
          "DESCRIPTION | HRS/UNITS | RATE | THIS PERIOD ($) | YTD HOURS | YTD ($)",
          "Server | 61.3700 | 11.0000 | 675.07 | 1200.50 | 13205.50",
          "Overtime | 1.1200 | 16.5000 | 18.48 | 9.00 | 148.50",
          "Credit Card Tips | | | 327.78 | | 6400.00",
          "Total Hours | 62.4900 | | | 1209.50 | ",
          "Gross Earnings | | | 1021.33 | | 19754.00",
        ) + table("WITHHOLDINGS | THIS PERIOD ($) | YTD ($)", ...TAXES),
      ),
      "body { font-size: 10px } td, th { padding: 2px 5px }",
    ),
  },
};

module.exports = { LAYOUTS };
