import { handleCheckIn } from '../../functions/src/events/checkIn';
import { handleAwardPoints } from '../../functions/src/points/awardPoints';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { readUser } from '../support/account/testUsers';
import { storeEvent } from '../support/events/storeEvent';
import { readPointEntries } from '../support/points/readPointEntries';
import { applyCommand } from '../support/staff/staffCommands';
import { CARD_NUMBER, createStaffResident, readMessages } from '../support/staff/staffResident';

let resident;

beforeEach(async () => {
  resident = await createStaffResident();
});

function adjustPoints(points, reason = '付与もれ') {
  return applyCommand(
    resident,
    'adjust-points',
    CARD_NUMBER,
    `--points=${points}`,
    '--reason',
    reason,
  );
}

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
    expect(await readMessages(resident)).toMatchObject([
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
    await applyCommand(resident, 'add-check-in', CARD_NUMBER, 'walk');
    expect(await readPointEntries(resident)).toMatchObject([
      { reason: 'event', points: 20, title: 'Morning walk' },
    ]);
  });

  it('sends a message that names the event', async () => {
    await applyCommand(resident, 'add-check-in', CARD_NUMBER, 'walk');
    expect(await readMessages(resident)).toMatchObject([
      { body: '事務局が「Morning walk」への参加を登録し、20 pt を追加しました。' },
    ]);
  });

  it('refuses a resident who has checked in', async () => {
    await handleCheckIn(resident, { eventId: 'walk', code: 'WALK25' });
    await expect(applyCommand(resident, 'add-check-in', CARD_NUMBER, 'walk')).rejects.toThrow(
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
    await expect(applyCommand(resident, 'add-check-in', CARD_NUMBER, 'class')).rejects.toThrow(
      expected,
    );
  });
});
