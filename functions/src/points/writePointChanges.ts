import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { toDateKey } from '../../../src/domain/dates';
import { sumPoints, type PointEntry } from '../../../src/domain/points/pointEntry';
import { addPointsByFiscalYear } from '../../../src/domain/points/pointTotals';
import { getPointsCollection, getUserRef } from '../firestore/collections';
import type { UserDocument } from '../firestore/userDocument';
import type { ServerContext } from '../runtime/serverContext';
import { readPointsByFiscalYear } from './readPointsByFiscalYear';

interface PointChanges {
  /** The entries that `entries` replaces. */
  storedEntries: PointEntry[];
  entries: PointEntry[];
  /** Other fields to store in the same write of the user document. */
  userFields?: Partial<UserDocument>;
}

/**
 * The only writer of point entries, `pointsBalance`, `pointsByFiscalYear` and `pointsRevision`.
 * Writes only what differs, and returns the updated user. `transaction` must have read `user`:
 * that lock also protects the entries, because every change to them writes the user document.
 */
export async function writePointChanges(
  context: ServerContext,
  transaction: Transaction,
  user: UserDocument,
  { storedEntries, entries, userFields }: PointChanges,
): Promise<UserDocument> {
  const storedTotals = await readPointsByFiscalYear(context, user);
  const removedEntries = storedEntries.filter(
    (stored) => !entries.some(({ id }) => id === stored.id),
  );
  const changedEntries = entries.filter(
    (entry) => !storedEntries.some((stored) => isDeepStrictEqual(stored, entry)),
  );
  const collection = getPointsCollection(context.firestore, user.id);
  for (const { id } of removedEntries) transaction.delete(collection.doc(id));
  for (const entry of changedEntries) transaction.set(collection.doc(entry.id), entry);

  const reversals = storedEntries.map(({ date, points }) => ({ date, points: -points }));
  const differences = [...entries, ...reversals];
  const changedDates = [...removedEntries, ...changedEntries].map(({ date }) => date);
  const changes = {
    ...userFields,
    pointsBalance: user.pointsBalance + sumPoints(differences),
    pointsByFiscalYear: addPointsByFiscalYear(storedTotals, differences),
    ...(changedDates.length > 0 && {
      pointsRevision: user.pointsRevision + 1,
      unconfirmedPointDates: [...new Set([...user.unconfirmedPointDates, ...changedDates])],
    }),
  };
  const updatedUser = { ...user, ...changes };
  if (!isDeepStrictEqual(user, updatedUser)) {
    transaction.update(getUserRef(context.firestore, user.id), changes);
  }
  return updatedUser;
}

/** Adds an entry for today, outside the daily cap. Its `id` must be unused. */
export function addPointEntry(
  context: ServerContext,
  transaction: Transaction,
  user: UserDocument,
  fields: Omit<PointEntry, 'userId' | 'date' | 'awardedOn'>,
): Promise<UserDocument> {
  const today = toDateKey(context.now);
  const entry = { ...fields, userId: user.id, date: today, awardedOn: today };
  const entries = entry.points === 0 ? [] : [entry];
  return writePointChanges(context, transaction, user, { storedEntries: [], entries });
}
