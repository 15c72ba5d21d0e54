import { COLORS } from '../../theme/colors';

const colors = COLORS.light;

export const REPORT_STYLES = `
  @page { size: A4; margin: 12mm; }
  body {
    margin: 0 1px;
    color: ${colors.onSurface};
    background: ${colors.surface};
    font: 9.5pt/1.3 -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    margin-bottom: 3mm;
    padding-bottom: 1mm;
    border-bottom: 1.5pt solid ${colors.primary};
  }
  h1 { margin: 0; font-size: 18pt; }
  h2 { break-after: avoid; margin: 0 0 1.5mm; padding-top: 4mm; font-size: 11.5pt; }
  section, tr { break-inside: avoid; }
  svg { display: block; width: 100%; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 0.5mm 1mm; border: 0.5pt solid ${colors.outline}; text-align: center; }
  tbody th { font-weight: normal; }
  thead th, .average > * { background: ${colors.surfaceVariant}; font-weight: bold; }
  .profile td { height: 7mm; overflow-wrap: anywhere; }
  /* A month with two readings in each slot fits one page. */
  .days td { padding: 0.3mm 1mm; font-size: 9pt; line-height: 1.05; }
  .notes { break-before: avoid; }
  .notes td { text-align: left; overflow-wrap: anywhere; }
  .high { color: ${colors.bloodPressure}; text-decoration: underline; }
  .note { margin: 1.5mm 0 0; color: ${colors.onSurfaceVariant}; font-size: 8.5pt; }
  .legend { margin: 0; text-align: center; }
  .legend span { margin: 0 2.5mm; }
`;
