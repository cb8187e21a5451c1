import { THEMES } from "../constants/tokens";

const { palette, tones } = THEMES.light;

// Rules and type carry the layout, because printers leave backgrounds out.
export const PRINT_STYLES = `
  @page { margin: 36pt; }
  body {
    margin: 0;
    color: ${palette.text};
    font: 9.5pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1, h2, p { margin: 0; }
  h1, .text { overflow-wrap: anywhere; }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 10pt;
    margin-bottom: 6pt;
    border-bottom: 2pt solid ${palette.navy};
  }
  h1, .gross { color: ${palette.navy}; font-size: 20pt; font-weight: 700; line-height: 1.25; }
  h2 { margin: 18pt 0 2pt; color: ${palette.navy}; font-size: 12pt; break-after: avoid; }
  .dates { font-size: 12pt; }
  .label, th {
    color: ${palette.textSoft};
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.3pt;
    text-transform: uppercase;
  }
  .soft { color: ${palette.textSoft}; font-size: 8.5pt; font-weight: 400; }
  .remark { margin-top: 6pt; padding-left: 6pt; border-left: 2pt solid ${tones.warning.ink}; }
  table { width: 100%; margin-bottom: 4pt; border-collapse: collapse; }
  thead { display: table-header-group; }
  tbody, footer, .together { break-inside: avoid; }
  th, td { padding: 4pt 0; text-align: left; vertical-align: baseline; }
  th { border-bottom: 1pt solid ${palette.outline}; }
  tbody { border-bottom: 0.5pt solid ${palette.border}; }
  .figure { padding-left: 8pt; text-align: right; white-space: nowrap; }
  .whole { white-space: nowrap; }
  .under td { padding-top: 0; }
  .indent { padding-left: 12pt; }
  .strong, .total td { font-weight: 700; }
  .total { border-top: 1pt solid ${palette.navy}; border-bottom: 0; break-before: avoid; }
  .planned { color: ${tones.info.ink}; font-weight: 700; }
  .match { color: ${tones.success.ink}; }
  .mismatch { color: ${tones.danger.ink}; font-weight: 700; }
  .dense { font-size: 8.5pt; }
  footer { margin-top: 18pt; padding-top: 6pt; border-top: 0.5pt solid ${palette.outline}; }
`;
