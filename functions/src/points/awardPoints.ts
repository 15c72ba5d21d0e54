import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { AwardPointsInput, AwardPointsResult } from '../../../src/domain/api/points';
import { toDateKey, type DateKey } from '../../../src/domain/dates';
import { sumDeferredPoints } from '../../../src/domain/points/checkupClaims';
import { sumPoints, type PointEntry } from '../../../src/domain/points/pointEntry';
import { settleDays } from '../../../src/domain/points/settlement';
import { getPointsCollection, getUserRef } from '../firestore/collections';
import { toUser, type UserDocument } from '../firestore/userDocument';
import { readOverview } from '../home/readOverview';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import { readSettlementInput } from './readSettlementInput';
import { calculateRankedSteps } from './stepTotals';

interface SettlementResult {
  user: UserDocument;
  settledDates: DateKey[];
  pointEntries: PointEntry[];
}

/** Returns the dates that changed in calls whose replies the client did not store. */
function listMissedDates(user: UserDocument, { confirmedRevision }: AwardPointsInput): DateKey[] {
  const hasMissedReply =
    confirmedRevision !== undefined && confirmedRevision !== user.pointsRevision;
  return hasMissedReply ? user.unconfirmedPointDates : [];
}

/** Writes the difference between the two lists, and returns the date of each write. */
function writeChangedEntries(
  { firestore, userId }: CallerContext,
  transaction: Transaction,
  storedEntries: PointEntry[],
  entries: PointEntry[],
): DateKey[] {
  const points = getPointsCollection(firestore, userId);
  const removedEntries = storedEntries.filter(
    (stored) => !entries.some(({ id }) => id === stored.id),
  );
  const changedEntries = entries.filter(
    (entry) => !storedEntries.some((stored) => isDeepStrictEqual(stored, entry)),
  );
  for (const { id } of removedEntries) transaction.delete(points.doc(id));
  for (const entry of changedEntries) transaction.set(points.doc(entry.id), entry);
  return [...removedEntries, ...changedEntries].map(({ date }) => date);
}

function runSettlement(context: CallerContext, input: AwardPointsInput): Promise<SettlementResult> {
  const { firestore, userId, now } = context;
  const today = toDateKey(now);

  return firestore.runTransaction(async (transaction) => {
    const user = await readCurrentUser(context, transaction);
    const missedDates = listMissedDates(user, input);
    const dates = [...input.dates, ...missedDates, today].filter((date) => date <= today);
    const { days, claims: assignedClaims } = await readSettlementInput(
      context,
      transaction,
      user,
      dates,
    );

    const storedEntries = days.flatMap((day) => day.entries);
    const { entries, claims } = settleDays(days, assignedClaims, { userId, today });
    const changedDates = writeChangedEntries(context, transaction, storedEntries, entries);

    const changes = {
      pointsBalance: user.pointsBalance + sumPoints(entries) - sumPoints(storedEntries),
      deferredPoints: sumDeferredPoints(claims),
      checkupClaims: claims,
      ...calculateRankedSteps(user, days, today),
      lastActiveDate: today,
      ...(changedDates.length > 0 && {
        pointsRevision: user.pointsRevision + 1,
        unconfirmedPointDates: [...new Set([...missedDates, ...changedDates])],
      }),
    };
    const updatedUser = { ...user, ...changes };
    if (!isDeepStrictEqual(user, updatedUser)) {
      transaction.update(getUserRef(firestore, userId), changes);
    }
    return {
      user: updatedUser,
      settledDates: days.map(({ date }) => date),
      pointEntries: entries,
    };
  });
}

export async function handleAwardPoints(
  context: CallerContext,
  input: AwardPointsInput,
): Promise<AwardPointsResult> {
  const { user, settledDates, pointEntries } = await runSettlement(context, input);
  return {
    ...toUser(user),
    settledDates,
    pointEntries,
    pointsRevision: user.pointsRevision,
    serverTime: context.now,
    overview: await readOverview({ ...context, user }),
  };
}
