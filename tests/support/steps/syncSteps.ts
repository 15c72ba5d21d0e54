import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { createTestUser } from '../account/testUsers';
import { storeDailySteps } from './storedSteps';

/** Uploads and settles days as a phone's sync does. */
export async function syncSteps(resident, stepsByDate: Record<string, number>, source?) {
  for (const [date, steps] of Object.entries(stepsByDate)) {
    await storeDailySteps(resident, date, steps, source);
  }
  await handleAwardPoints(resident, { dates: Object.keys(stepsByDate) });
}

export async function createSyncedUser(context, stepsByDate = {}, fields = {}) {
  const resident = await createTestUser(context, fields);
  await syncSteps(resident, stepsByDate);
  return resident;
}
