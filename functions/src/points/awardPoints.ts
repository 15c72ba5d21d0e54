import { isDeepStrictEqual } from 'node:util';
import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { isInRange, toDateKey } from '../../../src/domain/dates';
import { getEntryDateRange } from '../../../src/domain/entryDates';
import { sumPoints, type PointEntry } from '../../../src/domain/points/pointEntry';
import { calculateStepPoints } from '../../../src/domain/points/stepPoints';
import { getDailyStepsCollection, getPointsCollection, getUserRef } from '../firestore/collections';
import { toAccountStatus } from '../firestore/userDocument';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { readStepTotals } from './stepTotals';

export function handleAwardPoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<AwardPointsResult> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);
  const dates = [...new Set([...input.dates, today])];
  const awardRange = getEntryDateRange(today);
  const settledDates = dates.filter((date) => isInRange(date, awardRange)).sort();
  const points = getPointsCollection(firestore, userId);
  const dailySteps = getDailyStepsCollection(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    const [stepTotals, daySnapshots, entrySnapshots] = await Promise.all([
      readStepTotals(context, transaction, user.stepTotals, dates),
      transaction.getAll(...settledDates.map((date) => dailySteps.doc(date))),
      Promise.all(settledDates.map((date) => transaction.get(points.where('date', '==', date)))),
    ]);
    const storedEntries = entrySnapshots.flatMap(({ docs }) => docs.map((entry) => entry.data()));
    const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));

    for (const day of daySnapshots.flatMap((snapshot) => snapshot.data() ?? [])) {
      const id = `${day.date}_steps`;
      const storedEntry = entriesById.get(id);
      const entry: PointEntry = {
        id,
        userId,
        date: day.date,
        reason: 'steps',
        refId: null,
        points: calculateStepPoints(day),
        awardedOn: storedEntry?.awardedOn ?? today,
      };
      if (entry.points <= (storedEntry?.points ?? 0)) continue;
      entriesById.set(id, entry);
      transaction.set(points.doc(id), entry);
    }

    const pointEntries = [...entriesById.values()];
    const changes = {
      pointsBalance: user.pointsBalance + sumPoints(pointEntries) - sumPoints(storedEntries),
      stepTotals,
      lastActiveDate: today,
    };
    const updatedUser = { ...user, ...changes };
    if (!isDeepStrictEqual(user, updatedUser)) {
      transaction.update(getUserRef(firestore, userId), changes);
    }
    return { ...toAccountStatus(updatedUser), settledDates, pointEntries };
  });
}
