import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import { createTestUser } from '../support/account/testUsers';
import { storeRecord } from '../support/records/storedRecords';
import { BLOOD_PRESSURE, WEIGHT } from '../support/records/testRecords';
import { runStaff, runStaffOrThrow } from '../support/staff/staffCommands';
import { CARD_NUMBER, createStaffResident } from '../support/staff/staffResident';
import { storeDailySteps } from '../support/steps/storedSteps';

let resident;

beforeEach(async () => {
  resident = await createStaffResident();
});

it('explains each day since sign-up without a reading or a note', async () => {
  await storeDailySteps(resident, '2027-01-08', 8200);
  await storeRecord(resident, {
    ...BLOOD_PRESSURE,
    note: 'めまい',
    recordedAt: resident.now - 1,
  });
  await storeRecord(resident, WEIGHT);
  await handleAwardPoints(resident, { dates: [] });

  const output = await runStaffOrThrow(resident, 'show-resident', '００００ 1111-2222');

  expect(output.split('\n')).toEqual([
    'Haru (card 000011112222)',
    'Municipality: 萩市',
    'Signed up: 2027-01-07',
    'Last sync: 2027-01-08',
    'Balance: 15 pt',
    'Fiscal year 2026: 15 pt',
    'Deferred check-up points: 0 pt',
    'Tier: none',
    'Group: none',
    'Recovery code: none',
    '',
    'Points in 2027-01: 15 pt',
    '2027-01-07: 0 pt',
    '      0  no steps received',
    '2027-01-08: 15 pt',
    '     10  8,200 steps',
    '      3  blood pressure record',
    '      2  weight record',
  ]);
});

it('explains the month that --month names', async () => {
  await storeDailySteps(resident, '2026-12-31', 900);
  expect(
    await runStaffOrThrow(resident, 'show-resident', CARD_NUMBER, '--month', '2026-12'),
  ).toContain('900 steps: below 5,000');
});

it('exits with 2 for an unknown card number', async () => {
  expect(await runStaff(resident, 'show-resident', '999999999999')).toEqual({
    exitCode: 2,
    output: expect.stringContaining('No resident has card number 999999999999'),
  });
});

it('lists the user ids for a card number that two residents have', async () => {
  await createTestUser(resident, { id: 'natsu', nickname: 'Natsu', cardNumber: CARD_NUMBER });
  await expect(runStaffOrThrow(resident, 'show-resident', CARD_NUMBER)).rejects.toThrow(
    'haru (Haru), natsu (Natsu)',
  );
});
