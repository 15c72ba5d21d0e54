import { Timestamp } from 'firebase-admin/firestore';
import { dumpFirestore } from '../support/server/dumpFirestore';
import { applyCommand, readCollection, runStaffOrThrow } from '../support/staff/staffCommands';
import { CARD_NUMBER, createStaffResident } from '../support/staff/staffResident';

let resident;

beforeEach(async () => {
  resident = await createStaffResident();
});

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
    await applyCommand(resident, command, ...commandArguments);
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
