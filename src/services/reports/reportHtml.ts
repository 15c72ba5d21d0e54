import escapeHtml from 'escape-html';
import type { Report } from './Report';
import { renderCells } from './reportCells';
import { renderDayTables } from './reportDayTables';
import { REPORT_STYLES } from './reportStyles';
import { renderBloodPressureSummary, renderWeightSummary } from './reportSummaries';

/** The app does not know the resident's real name, so its cell is left blank for handwriting. */
function renderProfile({ profile, t }: Report): string {
  const headings = renderCells('th', [
    t('profile.birthYear'),
    t('profile.sex'),
    t('profile.height'),
  ]);
  const cells = renderCells('td', [
    String(profile.birthYear),
    t(`profile.sexes.${profile.sex}`),
    `${profile.heightCm} ${t('units.cm')}`,
  ]);
  return `
    <table class="profile">
      <thead>
        <tr>
          <th colspan="2">${t('report.name')}</th>
          <th colspan="2">${t('profile.nickname')}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        <tr><td colspan="2"></td><td colspan="2">${escapeHtml(profile.nickname)}</td>${cells}</tr>
      </tbody>
    </table>`;
}

/** Returns a self-contained document: it loads nothing, so it prints offline. */
export function renderReportHtml(report: Report): string {
  const { range, formatter, t } = report;
  const period = formatter.formatDateRange(range, 'yearMonthDay');
  return `<!DOCTYPE html>
    <html lang="${formatter.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${t('report.title')}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <header><h1>${t('report.title')}</h1><strong>${period}</strong></header>
        ${renderProfile(report)}
        <p class="note">${t('report.sourceNote')}</p>
        ${renderBloodPressureSummary(report)}
        ${renderWeightSummary(report)}
        ${renderDayTables(report)}
      </body>
    </html>`;
}
