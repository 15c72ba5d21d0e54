import { handleEnterContest } from '../../functions/src/contests/contestEntry';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import { handleReportName } from '../../functions/src/publicNames/reportName';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import { HOUR_MS } from '../../src/domain/dates';
import { createTestUser } from '../support/account/testUsers';
import { createTestGroup, readGroup } from '../support/groups/testGroups';
import { readPublishedRows } from '../support/rankings/storedRankings';
import { setContextTime } from '../support/server/contexts';
import {
  createStaffProject,
  readCollection,
  readWorkbook,
  runStaffOrThrow,
} from '../support/staff/staffCommands';
import { createTemporaryPath } from '../support/staff/temporaryFiles';
import { storeDailySteps } from '../support/steps/storedSteps';

const CARD_NUMBER = '000011112222';

let resident;
let otherResident;

beforeEach(async () => {
  const context = await createStaffProject();
  resident = await createTestUser(context, { id: 'haru', cardNumber: CARD_NUMBER });
  otherResident = await createTestUser(context, { nickname: 'Natsu' });
});

async function syncSteps(user, stepsByDate, source?) {
  for (const [date, steps] of Object.entries(stepsByDate))
    await storeDailySteps(user, date, steps, source);
  await handleAwardPoints(user, { dates: Object.keys(stepsByDate) });
}

function applyCommand(command, subject, ...options) {
  return runStaffOrThrow(
    resident,
    command,
    subject,
    '--reason',
    '確認の結果',
    '--apply',
    ...options,
  );
}

async function readWeekLabels() {
  return (await readPublishedRows(resident, 'individual_week_2027-01-04')).map(
    ({ label }) => label,
  );
}

describe('hide-name and exclude-resident', () => {
  beforeEach(async () => {
    await syncSteps(resident, { '2027-01-08': 90_000 });
    await syncSteps(otherResident, { '2027-01-08': 6000 });
  });

  it('hides a nickname in a published ranking at once', async () => {
    await handleComputeRankings(resident);
    await applyCommand('hide-name', CARD_NUMBER);
    expect(await readWeekLabels()).toEqual([null, 'Natsu']);
  });

  it('hides the name of a group by its id', async () => {
    const { groupId: id } = await createTestGroup(resident);
    await applyCommand('hide-name', id);
    expect((await readGroup(resident, id)).isNameHidden).toBe(true);
  });

  it('omits an excluded resident from the next run', async () => {
    await applyCommand('exclude-resident', CARD_NUMBER);
    await handleComputeRankings(resident);
    expect(await readWeekLabels()).toEqual(['Natsu']);
  });

  it('ranks the resident again after --undo', async () => {
    await applyCommand('exclude-resident', CARD_NUMBER);
    await handleComputeRankings(resident);
    await applyCommand('exclude-resident', CARD_NUMBER, '--undo');
    await handleComputeRankings({ ...resident, now: resident.now + HOUR_MS });
    expect(await readWeekLabels()).toEqual(['Haru', 'Natsu']);
  });

  it('tells an excluded resident the reason', async () => {
    await applyCommand('exclude-resident', CARD_NUMBER);
    expect(await readCollection(resident, 'users/haru/messages')).toMatchObject([
      {
        title: 'ランキングの対象外になりました',
        body: expect.stringContaining('理由：確認の結果'),
      },
    ]);
  });

  it('refuses --undo for a resident who is not excluded', async () => {
    await expect(applyCommand('exclude-resident', CARD_NUMBER, '--undo')).rejects.toThrow(
      'Nothing to change',
    );
  });
});

describe('list-reviews', () => {
  const IMPLAUSIBLE_DAYS = { '2026-12-10': 50_000, '2027-01-07': 99_000, '2027-01-08': 150_000 };
  const NO_IMPLAUSIBLE_DAYS = '50,000 steps since 2026-12-10: 0';

  function listReviews() {
    return runStaffOrThrow(resident, 'list-reviews');
  }

  function reportResident() {
    return handleReportName(otherResident, { scope: 'individual', targetId: 'haru' });
  }

  it('lists a reported name with its card number', async () => {
    await reportResident();
    expect(await listReviews()).toContain(
      'Haru (card 000011112222): reported as "Haru" by 1, last on 2027-01-08',
    );
  });

  it('lists a reported group with its id', async () => {
    const { groupId: id } = await createTestGroup(resident);
    await handleReportName(otherResident, { scope: 'group', targetId: id });
    expect(await listReviews()).toContain(`Morning Walkers (group ${id}): reported`);
  });

  it('moves a hidden name from the reports to the hidden names', async () => {
    await reportResident();
    await applyCommand('hide-name', CARD_NUMBER);
    expect(await listReviews()).toMatch(/reported since 2026-12-10: 0.*Hidden names: 1\s+Haru/s);
  });

  it('lists a resident with three implausible days in 30', async () => {
    await syncSteps(resident, IMPLAUSIBLE_DAYS);
    expect(await listReviews()).toContain('Haru (card 000011112222): 3 days, up to 150,000 steps');
  });

  it.each([
    ['a day of 49,999 steps', { ...IMPLAUSIBLE_DAYS, '2026-12-10': 49_999 }, 'health'],
    [
      'a day 30 days ago',
      { '2026-12-09': 60_000, '2027-01-07': 60_000, '2027-01-08': 60_000 },
      'health',
    ],
    ['typed days', IMPLAUSIBLE_DAYS, 'manual'],
  ])('does not count %s', async (_, stepsByDate, source) => {
    await syncSteps(resident, stepsByDate, source);
    expect(await listReviews()).toContain(NO_IMPLAUSIBLE_DAYS);
  });
});

it("writes a contest's final results", async () => {
  await resident.firestore.doc('contests/winter').set({
    title: '冬の大会',
    startDate: '2027-01-09',
    endDate: '2027-01-10',
    minMemberCount: 1,
    maxMemberCount: 5,
    dailyStepCap: 20_000,
  });
  for (const [owner, name, steps] of [
    [resident, '総務課', 6000],
    [otherResident, '=営業部', 50_000],
  ]) {
    await createTestGroup(owner, [], name);
    await handleEnterContest(owner, { contestId: 'winter' });
    await syncSteps(setContextTime(owner, '2027-01-10T20:00'), { '2027-01-10': steps });
  }
  const finalContext = setContextTime(resident, '2027-01-18T12:00');
  await handleComputeRankings(finalContext);
  const filePath = createTemporaryPath('.xlsx');

  await runStaffOrThrow(finalContext, 'write-contest-results', 'winter', '--output', filePath);

  const { 対抗戦の結果: rows } = await readWorkbook(filePath);
  expect(rows.slice(1, 5).map((cells) => cells.slice(0, 4))).toEqual([
    ['令和9年1月9日〜令和9年1月10日（最終結果）', null, null, null],
    ['順位', 'チーム', '平均歩数（歩/日）', '人数'],
    [1, '=営業部', 10_000, 1],
    [2, '総務課', 3000, 1],
  ]);
});
