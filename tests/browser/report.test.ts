import { launchChromium } from '../../scripts/launchChromium';
import { getTrailingRange, listDates } from '../../src/domain/dates';
import { getThreshold } from '../../src/domain/records/bloodPressure';
import { createRecordPeriod } from '../../src/domain/records/recordPeriod';
import { createI18n } from '../../src/i18n/createI18n';
import { Formatter } from '../../src/i18n/Formatter';
import { renderReportHtml } from '../../src/services/reports/reportHtml';
import { TEST_ACCOUNT_INPUT } from '../support/account/testUsers';
import { parseJapanTime } from '../support/parseJapanTime';
import { createTestRecord } from '../support/records/testRecords';

const TODAY = '2027-01-08';
const RECORDS = [
  createReading('2027-01-07T07:00', 140, 90, 70),
  createReading('2027-01-08T07:05', 130, 80, 60),
  createReading('2027-01-08T21:30', 120, 70, null),
  createTestRecord(parseJapanTime('2027-01-07T07:00'), { type: 'weight', weightKg: 65 }),
  createTestRecord(parseJapanTime('2027-01-08T07:00'), { type: 'weight', weightKg: 64.2 }),
];

let browser;
let page;

function createReading(japanTime, systolic, diastolic, pulse) {
  return createTestRecord(parseJapanTime(japanTime), { type: 'bp', systolic, diastolic, pulse });
}

function openReport({ records = RECORDS, nickname = 'Haru', dayCount = 30, target = null } = {}) {
  const { t } = createI18n('en');
  return page.setContent(
    renderReportHtml({
      profile: { ...TEST_ACCOUNT_INPUT, nickname },
      ...createRecordPeriod(records, getTrailingRange(TODAY, dayCount)),
      threshold: getThreshold(target),
      t,
      formatter: new Formatter('en', t, TODAY),
    }),
  );
}

function readRow(heading) {
  return page.locator(`tbody tr:has(th:text-is("${heading}")) td`).allTextContents();
}

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

it.each(['<b>x</b>', '=1+1'])('shows the nickname %s as text', async (nickname) => {
  await openReport({ nickname });

  expect(await page.locator('.profile td').allTextContents()).toContain(nickname);
});

it.each([
  ['Morning', ['135/85', '65', '2', '1']],
  ['Evening', ['120/70', '–', '1', '0']],
  ['Overall', ['130/80', '65', '3', '1']],
  ['Fri 8', ['7:05', '130/80', '60', '21:30', '120/70', '–', '64.2']],
  ['Average', ['', '135/85', '65', '', '120/70', '–', '64.6']],
])('fills the row %s with %j', async (heading, expected) => {
  await openReport();

  expect(await readRow(heading)).toEqual(expected);
});

it('shows the first and latest weight, the change, the average and the BMI', async () => {
  await openReport();

  const cells = page.locator('section:has(h2:text-is("Weight (kg)")) td');
  expect(await cells.allTextContents()).toEqual(['65.0', '64.2', '−0.8', '64.6', '22.2']);
});

it('rounds the weights 64.2 and 64.25 half up before it subtracts them', async () => {
  const [firstWeight, lastWeight] = RECORDS.slice(-2);
  await openReport({
    records: [
      { ...firstWeight, weightKg: 64.2 },
      { ...lastWeight, weightKg: 64.25 },
    ],
  });

  const cells = page.locator('section:has(h2:text-is("Weight (kg)")) td');
  expect((await cells.allTextContents()).slice(0, 3)).toEqual(['64.2', '64.3', '+0.1']);
});

it('lists a reading at 0:30 as the evening of the previous date', async () => {
  await openReport({ records: [createReading('2027-01-08T00:30', 120, 70, 60)] });

  expect(await readRow('Thu 7')).toEqual(['', '', '', '0:30', '120/70', '60', '–']);
});

it('shows a note as text', async () => {
  await openReport({ records: [{ ...RECORDS[0], note: '<img src=x> & dizzy' }] });

  expect(await readRow('Note')).toEqual(['7:00 <img src=x> & dizzy']);
});

it('names the time slots in which medicine was recorded', async () => {
  await openReport({ records: [{ ...RECORDS[0], tookMedication: true }] });

  expect((await readRow('Thu 7')).at(-2)).toBe('Morning');
});

it('cites the source of the guide value', async () => {
  await openReport();

  expect(await page.locator('body').textContent()).toContain(
    'Source of the guide: Japanese Society of Hypertension',
  );
});

describe('with a target of 125/75', () => {
  beforeEach(() => openReport({ target: { systolic: 125, diastolic: 75 } }));

  it('counts the readings at or above it', async () => {
    expect(await readRow('Morning')).toEqual(['135/85', '65', '2', '2']);
  });

  it('labels its lines as the doctor’s target', async () => {
    expect(await page.locator('.legend').first().textContent()).toContain(
      'Doctor’s target 125/75 mmHg',
    );
  });
});

it.each(['bp', 'weight'])('draws one chart when every record has the type %s', async (type) => {
  await openReport({ records: RECORDS.filter((record) => record.type === type) });

  expect(await page.locator('svg').count()).toBe(1);
});

it.each([
  [30, 30],
  [365, 52],
])('plots %i days of readings as %i points a line', async (dayCount, expected) => {
  const dates = listDates(getTrailingRange(TODAY, dayCount));
  const records = dates.map((date) => createReading(`${date}T07:00`, 128, 82, 68));

  await openReport({ records, dayCount });

  expect(
    await page
      .locator('polyline')
      .first()
      .evaluate(({ points }) => points.length),
  ).toBe(expected);
});
