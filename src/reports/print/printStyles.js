import { THEMES } from "../../constants/tokens";
import { LINE } from "./pages";

const { palette, tones } = THEMES.light;

// Rules and type carry the layout, because printers leave backgrounds out. Heights are as blocks.js counts them.
export const PRINT_STYLES = `
  @page { margin: 36pt; }
  body {
    margin: 0;
    color: ${palette.text};
    font: 9.5pt/${LINE.body}pt -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-text-size-adjust: none;
  }
  .page + .page { page-break-before: always; }
  .running { display: flex; justify-content: space-between; gap: 12pt; margin-bottom: 8pt; white-space: nowrap; }
  .running span:first-child { overflow: hidden; text-overflow: ellipsis; }
  h1, h2, h3, p { margin: 0; }
  h1, h2, .text { overflow-wrap: anywhere; }
  p.text { padding-top: 4pt; }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${palette.navy};
  }
  h1, .gross { color: ${palette.navy}; font-size: 20pt; font-weight: 700; line-height: 25pt; }
  h2 { padding: 16pt 0 2pt; color: ${palette.navy}; font-size: 12pt; }
  h3 { padding-top: 10pt; font-size: 9.5pt; }
  .dates { font-size: 12pt; line-height: 18pt; }
  .label, th {
    color: ${palette.textSoft};
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.3pt;
    text-transform: uppercase;
  }
  .soft { color: ${palette.textSoft}; font-size: 8.5pt; font-weight: 400; line-height: ${LINE.small}pt; }
  p.remark { margin-top: 6pt; padding: 0 0 0 6pt; border-left: 2pt solid ${tones.warning.ink}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3pt 0; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid ${palette.outline}; }
  tbody { border-top: 0.5pt solid ${palette.border}; }
  .figure { padding-left: 8pt; text-align: right; white-space: nowrap; }
  .whole { padding-right: 6pt; white-space: nowrap; }
  .under td { padding: 0; position: relative; top: -2pt; }
  .part { border-top: 0; }
  .part td:first-child { padding-left: 12pt; }
  .group, .total { font-weight: 700; }
  .total { border-top: 1pt solid ${palette.navy}; }
  .match td:last-child { color: ${tones.success.ink}; }
  .mismatch td:last-child { color: ${tones.danger.ink}; font-weight: 700; }
  .dense, .dense + .total { font-size: 8.5pt; }
`;
