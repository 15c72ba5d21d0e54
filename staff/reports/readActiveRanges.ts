import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import {
  getDailyStepsCollection,
  getRecordsCollection,
} from '../../functions/src/firestore/collections';
import { getDayStart, toDateKey, type DateKey, type DateRange } from '../../src/domain/dates';

/** Returns the first date with data on or after `startDate`, or null when there is none. */
type DateFinder = (
  firestore: Firestore,
  userId: string,
  startDate: DateKey,
) => Promise<DateKey | null>;

const findStepDate: DateFinder = async (firestore, userId, startDate) => {
  const query = getDailyStepsCollection(firestore, userId).orderBy('date').limit(1);
  let day = (await query.startAt(startDate).get()).docs[0]?.data();
  // A typed day that the resident removed is stored with 0 steps.
  while (day?.steps === 0) day = (await query.startAfter(day.date).get()).docs[0]?.data();
  return day?.date ?? null;
};

const findRecordDate: DateFinder = async (firestore, userId, startDate) => {
  const { docs } = await getRecordsCollection(firestore, userId)
    .orderBy('recordedAt')
    .startAt(Timestamp.fromMillis(getDayStart(startDate)))
    .select('recordedAt')
    .limit(1)
    .get();
  return docs[0] === undefined ? null : toDateKey(docs[0].get('recordedAt').toMillis());
};

async function listDatesWithSteps(
  firestore: Firestore,
  userId: string,
  dates: DateKey[],
): Promise<DateKey[]> {
  const query = getDailyStepsCollection(firestore, userId).where('date', 'in', dates);
  const { docs } = await query.select('steps').get();
  return docs.filter((day) => day.get('steps') > 0).map(({ id }) => id);
}

/**
 * Returns those of 1 to 30 `ranges` in which the resident has steps or a record. It reads about one
 * document per range, not the days in between.
 */
export async function readActiveRanges(
  firestore: Firestore,
  userId: string,
  ranges: DateRange[],
): Promise<Set<DateRange>> {
  // One query decides every range of a resident who has steps each day.
  const startDates = ranges.map(({ startDate }) => startDate);
  const stepDates = await listDatesWithSteps(firestore, userId, startDates);
  const activeRanges = new Set(ranges.filter(({ startDate }) => stepDates.includes(startDate)));

  const sortedRanges = [...ranges].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  for (const findDate of [findStepDate, findRecordDate]) {
    let nextDate: DateKey | null = '';
    for (const range of sortedRanges.filter((candidate) => !activeRanges.has(candidate))) {
      if (nextDate < range.startDate) nextDate = await findDate(firestore, userId, range.startDate);
      if (nextDate === null) break;
      if (nextDate <= range.endDate) activeRanges.add(range);
    }
  }
  return activeRanges;
}
