import { launchChromium } from '../../scripts/launchChromium';
import { getTrailingRange, listDates } from '../../src/domain/dates';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { getThreshold } from '../../src/domain/records/bloodPressure';
import { CHART_DAY_COUNTS } from '../../src/domain/records/chartSeries';
import { createRecordPeriod } from '../../src/domain/records/recordPeriod';
import { createI18n } from '../../src/i18n/createI18n';
import { Formatter } from '../../src/i18n/Formatter';
import { renderReportHtml } from '../../src/services/reports/reportHtml';
import { runScript } from '../scripts/processes';
import { generateRecords } from '../seed/generateRecords';

const OUTPUT_DIRECTORY = 'screenshots';
const END_DATE = '2027-01-08';
const SAMPLE_DAY_COUNTS = [1, 30, 365];
const PROFILE = {
  nickname: 'はる',
  birthYear: 1958,
  sex: 'f',
  heightCm: 158,
  municipalityId: '35204',
} as const;

function renderSampleReport(language: Language, dayCount: number): string {
  const { t } = createI18n(language);
  const records = listDates(getTrailingRange(END_DATE, dayCount)).flatMap((date) =>
    generateRecords(date, END_DATE),
  );
  const range = getTrailingRange(END_DATE, Math.max(dayCount, CHART_DAY_COUNTS[0]));
  return renderReportHtml({
    ...createRecordPeriod(records, range),
    profile: PROFILE,
    threshold: getThreshold(null),
    t,
    formatter: new Formatter(language, t, END_DATE),
  });
}

runScript(async () => {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const language of LANGUAGES) {
    for (const dayCount of SAMPLE_DAY_COUNTS) {
      const path = `${OUTPUT_DIRECTORY}/report-${language}-${dayCount}.pdf`;
      await page.setContent(renderSampleReport(language, dayCount));
      await page.pdf({ path, preferCSSPageSize: true });
      console.log(path);
    }
  }
  await browser.close();
});
