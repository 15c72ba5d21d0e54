import { Timestamp } from 'firebase-admin/firestore';
import { getUsersCollection } from '../../functions/src/firestore/collections';
import { getGroupsCollection } from '../../functions/src/groups/groupDocuments';
import { getNameReportsCollection } from '../../functions/src/publicNames/reportName';
import { getDayStart, getTrailingRange, toDateKey, type DateKey } from '../../src/domain/dates';
import type { ModerationFlags } from '../../src/domain/publicNames/publicNames';
import type { StaffContext } from '../runtime/StaffContext';
import { findSubject } from './findSubject';

const REVIEW_DAY_COUNT = 30;
/** About 35 km. It is below 100,000, because a falsified day above that is not ranked anyway. */
const IMPLAUSIBLE_STEP_COUNT = 50_000;
const MIN_IMPLAUSIBLE_DAY_COUNT = 3;

/** Returns the largest group first. */
function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): [string, Item[]][] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    itemsByKey.set(getKey(item), [...(itemsByKey.get(getKey(item)) ?? []), item]);
  }
  return [...itemsByKey].sort(([, first], [, second]) => second.length - first.length);
}

async function listNameReports(context: StaffContext, startDate: DateKey): Promise<string[]> {
  const { docs } = await getNameReportsCollection(context.firestore)
    .where('reportedAt', '>=', Timestamp.fromMillis(getDayStart(startDate)))
    .get();
  const allReports = docs.map((report) => report.data());

  const lines: string[] = [];
  for (const [targetId, reports] of groupByKey(allReports, (report) => report.targetId)) {
    const subject = await findSubject(context, targetId);
    if (subject === undefined || subject.isNameHidden) continue;
    const names = [...new Set(reports.map(({ name }) => `"${name}"`))].join(', ');
    const lastDate = toDateKey(Math.max(...reports.map(({ reportedAt }) => reportedAt.toMillis())));
    lines.push(
      `${subject.description}: reported as ${names} by ${reports.length}, last on ${lastDate}`,
    );
  }
  return lines;
}

async function listImplausibleSteps(context: StaffContext, startDate: DateKey): Promise<string[]> {
  // With `steps` first in the index, the scan skips every ordinary day.
  const { docs } = await context.firestore
    .collectionGroup('dailySteps')
    .where('steps', '>=', IMPLAUSIBLE_STEP_COUNT)
    .where('date', '>=', startDate)
    .orderBy('steps')
    .orderBy('date')
    .get();
  const measuredDays = docs.map((day) => day.data()).filter(({ source }) => source === 'health');

  const lines: string[] = [];
  for (const [userId, days] of groupByKey(measuredDays, (day) => day.userId)) {
    if (days.length < MIN_IMPLAUSIBLE_DAY_COUNT) continue;
    const subject = await findSubject(context, userId);
    if (subject === undefined || subject.isExcludedFromRankings) continue;
    const maxSteps = Math.max(...days.map(({ steps }) => steps)).toLocaleString('en');
    lines.push(`${subject.description}: ${days.length} days, up to ${maxSteps} steps`);
  }
  return lines;
}

async function listFlaggedSubjects(
  context: StaffContext,
  flag: keyof ModerationFlags,
): Promise<string[]> {
  const { firestore } = context;
  const snapshots = await Promise.all(
    [getUsersCollection(firestore), getGroupsCollection(firestore)].map((collection) =>
      collection.where(flag, '==', true).select().get(),
    ),
  );
  const subjects = await Promise.all(
    snapshots.flatMap(({ docs }) => docs.map(({ id }) => findSubject(context, id))),
  );
  return subjects.flatMap((subject) => subject?.description ?? []);
}

export async function listReviews(context: StaffContext): Promise<void> {
  const { startDate } = getTrailingRange(toDateKey(context.now), REVIEW_DAY_COUNT);
  const stepTitle = `${MIN_IMPLAUSIBLE_DAY_COUNT} or more days of ${IMPLAUSIBLE_STEP_COUNT.toLocaleString('en')} steps`;
  const linesByTitle = {
    [`Names reported since ${startDate}`]: await listNameReports(context, startDate),
    [`${stepTitle} since ${startDate}`]: await listImplausibleSteps(context, startDate),
    'Hidden names': await listFlaggedSubjects(context, 'isNameHidden'),
    'Excluded from rankings': await listFlaggedSubjects(context, 'isExcludedFromRankings'),
  };
  for (const [title, lines] of Object.entries(linesByTitle)) {
    context.terminal.printLine([`${title}: ${lines.length}`, ...lines].join('\n  '));
  }
}
