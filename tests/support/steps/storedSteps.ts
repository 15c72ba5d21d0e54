import { Timestamp } from 'firebase-admin/firestore';
import { getDailyStepsCollection } from '../../../functions/src/firestore/collections';
import type { CallerContext } from '../../../functions/src/runtime/serverContext';
import { type StepSource, calculateDailySteps } from '../../../src/domain/steps/dailySteps';

export async function readDailySteps({ firestore, userId }: CallerContext) {
  return (await getDailyStepsCollection(firestore, userId).get()).docs.map((day) => day.data());
}

export async function storeDailySteps(
  { firestore, userId, now }: CallerContext,
  date: string,
  steps: number,
  source: StepSource = 'health',
) {
  const day = calculateDailySteps({ date, steps, source }, { heightCm: 170, weightKg: null });
  await getDailyStepsCollection(firestore, userId)
    .doc(date)
    .set({ ...day, userId, uploadedAt: Timestamp.fromMillis(now) });
}
