const PAGE_WIDTH = 900;

const cellsOf = (row, tag) =>
  row.split("|").map((cell) => {
    const [, span = 1, text] = cell.trim().match(/^(?:(\d)>)?(.*)$/s);
    return `<${tag} colspan="${span}">${text}</${tag}>`;
  });

/** An HTML table from rows written as "a | b | 2>spans two". The first is its heading, or several. */
function table(heading, ...rows) {
  const headings = [heading].flat().filter(Boolean);
  const lines = [...headings.map((row) => cellsOf(row, "th")), ...rows.map((row) => cellsOf(row, "td"))];
  return `<table>${lines.map((cells) => `<tr>${cells.join("")}</tr>`).join("")}</table>`;
}

const sideBySide = (...parts) => `<section>${parts.map((part) => `<div>${part}</div>`).join("")}</section>`;

const stubPage = (body, style = "") => `<!doctype html><meta charset="utf-8"><style>
  body { margin: 0; padding: 36px; background: white; font: 14px sans-serif }
  section { display: flex; gap: 28px } section > div { flex: 1 1 auto }
  table { width: 100%; margin: 14px 0; border-collapse: collapse; white-space: nowrap }
  td, th { padding: 4px 9px; text-align: right } td:first-child, th:first-child { text-align: left }
  th[colspan]:not([colspan="1"]) { text-align: center } li { list-style: none }
  ${style}</style><main>${body}</main>`;

/** A plain weekly stub. The defaults are the spec's example: ten hours and 220.50. */
function simpleStub({
  period = "01/05/2026 - 01/11/2026",
  payDate = "01/16/2026",
  earnings = ["Regular | 8.00 | 20.00 | 160.00", "Overtime | 2.00 | 30.00 | 60.00", "Bonus | | | 0.50"],
  gross = "220.50",
} = {}) {
  return stubPage(
    `<h2>Sample Employer</h2><p>Sample Employee</p><p>Pay period: ${period}</p><p>Pay date: ${payDate}</p>` +
      table("Earnings | Hours | Rate | Amount", ...earnings, `Gross pay | | | ${gross}`),
  );
}

const asPhoto = (lean) => `html { background: #4a4038 }
  body { transform: perspective(1400px) rotateX(${lean}deg); background: linear-gradient(120deg, #f4f1ea, #b9b5ac); filter: blur(0.45px) }`;

/** Draws a stub's HTML in a Playwright browser, and returns the bytes of a "png", "jpeg" or "pdf". */
async function drawStub(browser, html, format, { scale = 1.5, turn = 0, lean = 0 } = {}) {
  const page = await browser.newPage({
    viewport: { width: PAGE_WIDTH, height: 300 },
    deviceScaleFactor: scale,
  });
  try {
    await page.setContent(html);
    if (format === "pdf") return await page.pdf({ width: PAGE_WIDTH, height: 1200, printBackground: true });
    if (turn) await page.addStyleTag({ content: `body { width: ${PAGE_WIDTH - 72}px; rotate: ${turn}deg }` });
    if (turn) await page.addStyleTag({ content: "html { padding: 320px 90px }" });
    if (lean) await page.addStyleTag({ content: asPhoto(lean) });
    return await page.screenshot({ type: format, fullPage: true });
  } finally {
    await page.close();
  }
}

module.exports = { drawStub, sideBySide, simpleStub, stubPage, table };
