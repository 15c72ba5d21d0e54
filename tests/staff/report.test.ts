import { Timestamp } from 'firebase-admin/firestore';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { getDayStart } from '../../src/domain/dates';
import { createTestUser } from '../support/account/testUsers';
import { storeEvent } from '../support/events/storeEvent';
import { parseJapanTime } from '../support/parseJapanTime';
import { storeRecord } from '../support/records/storedRecords';
import { BLOOD_PRESSURE } from '../support/records/testRecords';
import { setContextTime } from '../support/server/contexts';
import { createStaffProject, readWorkbook, runStaffOrThrow } from '../support/staff/staffCommands';
import { createTemporaryPath } from '../support/staff/temporaryFiles';
import { storeDailySteps } from '../support/steps/storedSteps';

// Fiscal year 2026 has three cohorts of ten. Every expected figure is derived from the seed below.

const SUPPRESSED = '10人未満';
const CLAIM = { refId: 'checkup', awardedOn: '2026-06-01', remainingPoints: 0 };
const HAGI_WOMAN = { municipalityId: '35204', sex: 'f', birthYear: 1956 };

let context;
let workbook;

function signUp(date, fields) {
  return createTestUser(context, { createdAt: Timestamp.fromMillis(getDayStart(date)), ...fields });
}

function checkIn(user, eventId, dateTime) {
  return handleCheckIn(setContextTime(user, dateTime), { eventId, code: 'WALK25' });
}

/** Averages 5,000 steps before sign-up, and from 100 to 1,000 more afterwards. */
async function seedActiveWoman(index) {
  const user = await signUp('2026-04-10', {
    ...HAGI_WOMAN,
    pointsBalance: 1200,
    pointsByFiscalYear: { 2026: 1200 },
    checkupClaims: { '2026_specific': CLAIM },
  });
  const increase = 100 * (index + 1);
  await Promise.all([
    storeDailySteps(user, '2026-04-04', 4000),
    storeDailySteps(user, '2026-04-09', 6000),
    storeDailySteps(user, '2026-05-15', 4500 + increase),
    storeDailySteps(user, '2026-07-20', 5500 + increase),
    // None of these five days counts in either average.
    storeDailySteps(user, '2026-04-03', 20_000),
    storeDailySteps(user, '2026-04-10', 30_000),
    storeDailySteps(user, '2026-05-16', 150_000),
    storeDailySteps(user, '2026-06-05', 9000, 'manual'),
    storeDailySteps(user, '2026-08-01', 0, 'manual'),
    storeRecord(setContextTime(user, '2026-12-01T00:00'), BLOOD_PRESSURE),
    checkIn(user, 'walk', '2026-10-03T10:00'),
  ]);
}

/** Three have a dental check-up. One walked for a day, and is excluded from rankings. */
async function seedInactiveWoman(index) {
  const user = await signUp('2026-04-10', {
    ...HAGI_WOMAN,
    isExcludedFromRankings: index === 0,
    checkupClaims: index < 3 ? { '2026_dental': CLAIM } : {},
  });
  if (index > 0) return;
  await storeDailySteps(user, '2026-04-09', 1000);
  await storeDailySteps(user, '2026-04-11', 99_000);
}

/** Signed up a year earlier, has no baseline, and earned 500 of 1,450 pt after the year ended. */
async function seedEarlierMan() {
  const user = await signUp('2025-05-01', {
    municipalityId: '35203',
    sex: 'm',
    birthYear: 1981,
    pointsBalance: 1450,
    pointsByFiscalYear: { 2025: 900, 2026: 50, 2027: 500 },
    checkupClaims: { '2025_cancer': CLAIM },
  });
  await storeDailySteps(user, '2026-05-01', 7000);
  await storeRecord(setContextTime(user, '2027-04-01T00:00'), BLOOD_PRESSURE);
  await checkIn(user, 'walk', '2026-10-03T10:00');
  await checkIn(user, 'class', '2026-11-07T10:00');
}

async function writeReport(reportContext, fiscalYear = '2026') {
  const filePath = createTemporaryPath('.xlsx');
  await runStaffOrThrow(
    reportContext,
    'write-report',
    '--fiscal-year',
    fiscalYear,
    '--output',
    filePath,
  );
  return readWorkbook(filePath);
}

function getFigures(rows, label) {
  return rows.find((cells) => cells[1] === label).slice(2);
}

beforeAll(async () => {
  context = await createStaffProject(parseJapanTime('2027-04-10T12:00'));
  const tiers = [
    { name: 'ブロンズ', minPoints: 300 },
    { name: 'シルバー', minPoints: 1000 },
    { name: '年間', minPoints: 100, fiscalYear: 2026 },
    { name: '翌年', minPoints: 100, fiscalYear: 2027 },
  ];
  await Promise.all([
    ...tiers.map((tier) =>
      context.firestore.collection('tiers').add({ ...tier, validUntil: '2028-03-31' }),
    ),
    storeEvent(setContextTime(context, '2026-10-03T10:00'), {
      id: 'walk',
      title: '散歩',
      points: 0,
    }),
    storeEvent(setContextTime(context, '2026-11-07T10:00'), {
      id: 'class',
      title: '教室',
      points: 0,
    }),
    signUp('2026-04-10', { ...HAGI_WOMAN, deleted: true }),
    signUp('2027-04-01', HAGI_WOMAN),
  ]);
  for (const seedResident of [seedActiveWoman, seedInactiveWoman, seedEarlierMan]) {
    await Promise.all(Array.from({ length: 10 }, (_, index) => seedResident(index)));
  }
  workbook = await writeReport(context);
});

it.each([
  ['登録者', '県全体', [1_342_059, 30, 30 / 1_342_059, 20]],
  ['登録者', '萩市', [44_626, 20, 20 / 44_626, 20]],
  ['登録者', '40歳代', ['―', 10, '―', SUPPRESSED]],
  ['登録者', '女性', ['―', 20, '―', 20]],
  [
    '月別利用者',
    '県全体',
    [11, 20, 10, 10, ...Array(4).fill(SUPPRESSED), 10, ...Array(3).fill(SUPPRESSED)],
  ],
  ['継続率', '県全体', [20, 0.5, 20, 0.5, 20, SUPPRESSED, 10, 1]],
  // The differences have a standard error of 95.74, and t(9) is 2.262.
  ['歩数の変化', '県全体', [10, 5000, 5550, 550, 333, 767]],
  ['歩数の変化', '70歳代', [10, 5000, 5550, 550, 333, 767]],
  ['歩数の変化', '男性', Array(6).fill(SUPPRESSED)],
  ['特典カード', '県全体', [10, 10 / 30, 20, 20 / 30, 10, 10 / 30]],
  ['健診・血圧', '県全体', [13, 13 / 30, 10, SUPPRESSED, SUPPRESSED, SUPPRESSED, 10, 10 / 30]],
  ['イベント参加', '県全体', [20, 20 / 30, 30]],
  ['イベント参加', '山口市', [10, 1, 20]],
  ['イベント別', '散歩', ['萩市', 20, null]],
  ['概要', '変化（歩/日）', [550]],
])('computes sheet %s, row %s', (sheetName, label, expected) => {
  expect(getFigures(workbook[sheetName], label)).toEqual(expected);
});

it('names the prefecture and the fiscal year', () => {
  expect(workbook['概要'][0][0]).toBe('山口県 さんポイント 令和8年度 実績報告');
});

it.each([
  '比較対照群がありません',
  '登録前の歩数は最大6日分です',
  '削除されたアカウントは含みません',
])('states the limit %s', (limit) => {
  expect(workbook['注記'].flat()).toContain(limit);
});

describe('on a day within the fiscal year', () => {
  let interimWorkbook;

  beforeAll(async () => {
    interimWorkbook = await writeReport(setContextTime(context, '2026-07-20T12:00'));
  });

  it('marks the unfinished month', () => {
    expect(getFigures(interimWorkbook['月別利用者'], '内訳')).toEqual([
      '4月',
      '5月',
      '6月',
      '7月（途中）',
    ]);
  });

  it("omits that day's steps", () => {
    expect(getFigures(interimWorkbook['歩数の変化'], '県全体')).toEqual([
      10, 5000, 5050, 50, -167, 267,
    ]);
  });

  it('omits a retention window that has not ended', () => {
    expect(getFigures(interimWorkbook['継続率'], '県全体').slice(0, 3)).toEqual([
      20,
      0.5,
      SUPPRESSED,
    ]);
  });
});

it('refuses a fiscal year that has not started', async () => {
  await expect(writeReport(context, '2028')).rejects.toThrow('starts on 2028-04-01');
});
