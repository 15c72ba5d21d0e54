import { scheduleDeletion } from '../../../functions/src/account/scheduleDeletion';
import { readUser } from './testUsers';

/** Schedules the deletion as the staff command does, and returns its time. */
export async function scheduleTestDeletion(resident) {
  const user = await readUser(resident);
  return resident.firestore.runTransaction(async (transaction) =>
    scheduleDeletion(resident, transaction, user),
  );
}
