import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import { createTestUser } from '../account/testUsers';
import { storeEvent } from '../events/storeEvent';
import { createStaffProject, readCollection } from './staffCommands';

export const CARD_NUMBER = '000011112222';

/** Returns the user `haru`, who signed up yesterday, in a new project with the running event `walk`. */
export async function createStaffResident() {
  const context = await createStaffProject();
  await storeEvent(context, { id: 'walk' });
  const createdAt = Timestamp.fromMillis(context.now - DAY_MS);
  return createTestUser(context, { id: 'haru', cardNumber: CARD_NUMBER, createdAt });
}

export function readMessages(resident) {
  return readCollection(resident, `users/${resident.userId}/messages`);
}
