import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import {
  combineDateAndTime,
  getTrailingRange,
  listDates,
  type DateKey,
} from '../../src/domain/dates';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { CHART_DAY_COUNTS } from '../../src/domain/records/chartSeries';
import {
  EMPTY_RECORD_VALUES,
  type HealthRecord,
  type RecordValues,
} from '../../src/domain/records/healthRecord';
import { listNotebookDays } from '../../src/domain/report/notebook';
import { createI18n } from '../../src/i18n/createI18n';
import { Formatter } from '../../src/i18n/Formatter';
import { renderReportHtml } from '../../src/services/report/reportHtml';
import { launchChromium } from '../../scripts/launchChromium';
import { runScript } from '../scripts/processes';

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

function generateRecords(date: DateKey, dayIndex: number): HealthRecord[] {
  const random = seedrandom(date);
  const generateInteger = (min: number, span: number): number => Math.round(min + random() * span);

  function createRecord(hour: number, values: Partial<RecordValues>): HealthRecord {
    const recordedAt = combineDateAndTime(date, { hour, minute: generateInteger(0, 20) });
    const type = values.weightKg === undefined ? 'bp' : 'weight';
    return {
      ...EMPTY_RECORD_VALUES,
      ...values,
      id: randomUUID(),
      type,
      recordedAt,
      updatedAt: recordedAt,
      deleted: false,
    };
  }

  const readingHours = [7, 21];
  if (dayIndex % 6 === 2) readingHours.push(7);
  if (dayIndex % 50 === 40) readingHours.push(14);
  const readings = readingHours.map((hour) =>
    createRecord(hour, {
      systolic: generateInteger(130 - hour / 2 - dayIndex / 50, 14),
      diastolic: generateInteger(80 - hour / 4 - dayIndex / 90, 8),
      pulse: generateInteger(62, 14),
    }),
  );
  return [...readings, createRecord(7, { weightKg: generateInteger(600 - dayIndex / 12, 6) / 10 })];
}

function renderSampleReport(language: Language, dayCount: number): string {
  const { t } = createI18n(language);
  const records = listDates(getTrailingRange(END_DATE, dayCount)).flatMap(generateRecords);
  return renderReportHtml({
    profile: PROFILE,
    range: getTrailingRange(END_DATE, Math.max(dayCount, CHART_DAY_COUNTS[0])),
    days: listNotebookDays(records),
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
