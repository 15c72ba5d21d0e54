import { Timestamp } from 'firebase-admin/firestore';
import { handleFinishDeletions } from '../../functions/src/account/purgeAccount';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import { handleIssueCode } from '../../functions/src/transfer/issueCode';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { createTestUser, readUser } from '../support/account/testUsers';
import { storeEvent } from '../support/events/storeEvent';
import { readPointEntries } from '../support/points/readPointEntries';
import { storeRecord } from '../support/records/storedRecords';
import { BLOOD_PRESSURE, WEIGHT } from '../support/records/testRecords';
import { dumpFirestore } from '../support/server/dumpFirestore';
import { expectRefusal } from '../support/server/expectRefusal';
import {
  createStaffProject,
  readCollection,
  runStaff,
  runStaffOrThrow,
} from '../support/staff/staffCommands';
import { storeDailySteps } from '../support/steps/storedSteps';

const CARD_NUMBER = '000011112222';

let resident;

beforeEach(async () => {
  const context = await createStaffProject();
  const createdAt = Timestamp.fromMillis(context.now - DAY_MS);
  resident = await createTestUser(context, { id: 'haru', cardNumber: CARD_NUMBER, createdAt });
  await storeEvent(context, { id: 'walk' });
});

function applyCommand(...commandArguments) {
  return runStaffOrThrow(resident, ...commandArguments, '--apply');
}

function adjustPoints(points, reason = '付与もれ') {
  return applyCommand('adjust-points', CARD_NUMBER, `--points=${points}`, '--reason', reason);
}

function readMessages() {
  return readCollection(resident, 'users/haru/messages');
}

describe.each([
  ['cancel-event', ['walk', '--reason', '台風'], { eventId: 'walk', reason: '台風' }],
  ['adjust-points', [CARD_NUMBER, '--points=5', '--reason', '訂正'], { userId: 'haru', points: 5 }],
  ['add-check-in', [CARD_NUMBER, 'walk'], { userId: 'haru', eventId: 'walk' }],
  [
    'send-message',
    [CARD_NUMBER, '--title', '回答', '--body', '本文'],
    { userId: 'haru', title: '回答' },
  ],
  ['hide-name', [CARD_NUMBER, '--reason', '実名'], { userId: 'haru', reason: '実名', undo: false }],
  [
    'exclude-resident',
    [CARD_NUMBER, '--reason', '不正'],
    { userId: 'haru', reason: '不正', undo: false },
  ],
  ['schedule-deletion', [CARD_NUMBER], { userId: 'haru', dueDate: '2027-01-22' }],
])('%s', (command, commandArguments, details) => {
  it('changes nothing without --apply', async () => {
    const documents = await dumpFirestore(resident.firestore);
    await runStaffOrThrow(resident, command, ...commandArguments);
    expect(await dumpFirestore(resident.firestore)).toEqual(documents);
  });

  it('logs who applied what and when', async () => {
    await applyCommand(command, ...commandArguments);
    expect(await readCollection(resident, 'staffLog')).toMatchObject([
      {
        operator: 'sato@office',
        appliedAt: Timestamp.fromMillis(resident.now),
        command,
        ...details,
      },
    ]);
  });
});

describe('show-resident', () => {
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
});

describe('adjust-points', () => {
  it('changes the balance and the yearly total', async () => {
    await adjustPoints(100);
    await adjustPoints(-40);
    expect(await readUser(resident)).toMatchObject({
      pointsBalance: 60,
      pointsByFiscalYear: { 2026: 60 },
    });
  });

  it('gives the next sync an entry with the reason', async () => {
    await adjustPoints(100);
    const { pointEntries } = await handleAwardPoints(resident, { dates: [] });
    expect(pointEntries).toMatchObject([{ reason: 'adjustment', points: 100, title: '付与もれ' }]);
  });

  it('sends a message with the reason', async () => {
    await adjustPoints(1000);
    expect(await readMessages()).toMatchObject([
      { body: '事務局が 1,000 pt を追加しました。\n理由：付与もれ' },
    ]);
  });

  it('refuses to overdraw', async () => {
    await adjustPoints(100);
    await expect(adjustPoints(-101)).rejects.toThrow('has only 100 pt');
  });

  it('refuses the same adjustment twice in a day', async () => {
    await adjustPoints(100);
    await expect(adjustPoints(100)).rejects.toThrow('already made today');
  });
});

describe('add-check-in', () => {
  it('awards the points of an event that has ended', async () => {
    resident.now += DAY_MS;
    await applyCommand('add-check-in', CARD_NUMBER, 'walk');
    expect(await readPointEntries(resident)).toMatchObject([
      { reason: 'event', points: 20, title: 'Morning walk' },
    ]);
  });

  it('sends a message that names the event', async () => {
    await applyCommand('add-check-in', CARD_NUMBER, 'walk');
    expect(await readMessages()).toMatchObject([
      { body: '事務局が「Morning walk」への参加を登録し、20 pt を追加しました。' },
    ]);
  });

  it('refuses a resident who has checked in', async () => {
    await handleCheckIn(resident, { eventId: 'walk', code: 'WALK25' });
    await expect(applyCommand('add-check-in', CARD_NUMBER, 'walk')).rejects.toThrow(
      'already checked in',
    );
  });

  it.each([
    ['has not started', (now) => ({ id: 'class', startsAt: now + MINUTE_MS })],
    ['is cancelled', (now) => ({ id: 'class', cancelledAt: now })],
    ['Field points of event class is invalid', () => ({ id: 'class', points: '20' })],
    ['No event has the id class', () => ({ id: 'other' })],
  ])('refuses with "%s"', async (expected, createFields) => {
    await storeEvent(resident, createFields(resident.now));
    await expect(applyCommand('add-check-in', CARD_NUMBER, 'class')).rejects.toThrow(expected);
  });
});

it('closes check-in with cancel-event', async () => {
  await applyCommand('cancel-event', 'walk', '--reason', '台風');
  await expectRefusal(
    handleCheckIn(resident, { eventId: 'walk', code: 'WALK25' }),
    'event_cancelled',
  );
});

it('stores a private message with send-message', async () => {
  await applyCommand('send-message', CARD_NUMBER, '--title', '回答', '--body', '確認しました。');
  expect(await readMessages()).toMatchObject([{ title: '回答', body: '確認しました。' }]);
});

describe('schedule-deletion', () => {
  it.each([
    [13, false],
    [14, true],
  ])('after %d days leaves deleted as %s', async (dayCount, expected) => {
    await applyCommand('schedule-deletion', CARD_NUMBER);
    await handleFinishDeletions({ ...resident, now: resident.now + dayCount * DAY_MS });
    expect((await readUser(resident)).deleted).toBe(expected);
  });

  it('sends a message from which the resident can cancel', async () => {
    await applyCommand('schedule-deletion', CARD_NUMBER);
    expect(await readMessages()).toMatchObject([{ action: 'cancelDeletion' }]);
  });
});

describe('unlock-recovery-code', () => {
  it('resets the wrong PIN count of a locked code', async () => {
    await handleIssueCode(resident, 'recovery', { pin: '2580' });
    const [{ id }] = await readCollection(resident, 'transferCodes');
    await resident.firestore.doc(`transferCodes/${id}`).update({ failedAttemptCount: 5 });

    await applyCommand('unlock-recovery-code', CARD_NUMBER);

    expect(await readCollection(resident, 'transferCodes')).toMatchObject([
      { failedAttemptCount: 0 },
    ]);
  });

  it('refuses a resident without a locked code', async () => {
    await expect(applyCommand('unlock-recovery-code', CARD_NUMBER)).rejects.toThrow(
      'has no locked recovery code',
    );
  });
});
