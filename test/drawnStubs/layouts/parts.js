const { table } = require("../drawStub");

module.exports = {
  RULED: "td, th { border: 1px solid #333 }",
  BOXED: "table { border: 1px solid } th { border-bottom: 1px solid }",
  DARK: "th { background: #1d3f72; color: white }",
  TEAL: "th { background: #1a9e96; color: white }",
  SHADED: "th { background: #ccc } tr:nth-child(odd) td { background: #f0f0f0 }",
  SMALL: "body { font-size: 11px } td, th { padding: 2px 6px }",
  MONO: "body { font: 13px monospace } td, th { padding: 1px 8px; font-weight: normal }",
  SERIF: "body { font-family: serif }",
  LEFT: "td, th { text-align: left }",
  CENTRED: "td, th { text-align: center !important }",
  GAP: "&emsp;&emsp;",
  TAXES: table("Taxes | Current | YTD", "{tax} | {taken} | {takenYtd}"),
  /** Labels in small grey type, each over its value. */
  tiles: (...pairs) =>
    `<section style="margin: 16px 0">${pairs
      .map((pair) => pair.split("|"))
      .map(([label, value]) => `<div><small style="color: #667">${label}</small><br><b>${value}</b></div>`)
      .join("")}</section>`,
  /** Lines of "label: value" text. */
  notes: (...lines) => `<p style="line-height: 1.6">${lines.join("<br>")}</p>`,
};
