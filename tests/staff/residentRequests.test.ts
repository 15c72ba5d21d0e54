import { handleFinishDeletions } from '../../functions/src/account/purgeAccount';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { handleIssueCode } from '../../functions/src/transfer/issueCode';
import { DAY_MS } from '../../src/domain/dates';
import { readUser } from '../support/account/testUsers';
import { expectRefusal } from '../support/server/expectRefusal';
import { applyCommand, readCollection } from '../support/staff/staffCommands';
import { CARD_NUMBER, createStaffResident, readMessages } from '../support/staff/staffResident';

let resident;

beforeEach(async () => {
  resident = await createStaffResident();
});

it('closes check-in with cancel-event', async () => {
  await applyCommand(resident, 'cancel-event', 'walk', '--reason', '台風');
  await expectRefusal(
    handleCheckIn(resident, { eventId: 'walk', code: 'WALK25' }),
    'event_cancelled',
  );
});

it('stores a private message with send-message', async () => {
  await applyCommand(
    resident,
    'send-message',
    CARD_NUMBER,
    '--title',
    '回答',
    '--body',
    '確認しました。',
  );
  expect(await readMessages(resident)).toMatchObject([{ title: '回答', body: '確認しました。' }]);
});

describe('schedule-deletion', () => {
  it.each([
    [13, false],
    [14, true],
  ])('after %d days leaves deleted as %s', async (dayCount, expected) => {
    await applyCommand(resident, 'schedule-deletion', CARD_NUMBER);
    await handleFinishDeletions({ ...resident, now: resident.now + dayCount * DAY_MS });
    expect((await readUser(resident)).deleted).toBe(expected);
  });

  it('sends a message from which the resident can cancel', async () => {
    await applyCommand(resident, 'schedule-deletion', CARD_NUMBER);
    expect(await readMessages(resident)).toMatchObject([{ action: 'cancelDeletion' }]);
  });
});

describe('unlock-recovery-code', () => {
  it('resets the wrong PIN count of a locked code', async () => {
    await handleIssueCode(resident, 'recovery', { pin: '2580' });
    const [{ id }] = await readCollection(resident, 'transferCodes');
    await resident.firestore.doc(`transferCodes/${id}`).update({ failedAttemptCount: 5 });

    await applyCommand(resident, 'unlock-recovery-code', CARD_NUMBER);

    expect(await readCollection(resident, 'transferCodes')).toMatchObject([
      { failedAttemptCount: 0 },
    ]);
  });

  it('refuses a resident without a locked code', async () => {
    await expect(applyCommand(resident, 'unlock-recovery-code', CARD_NUMBER)).rejects.toThrow(
      'has no locked recovery code',
    );
  });
});
