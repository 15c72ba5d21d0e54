import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { ReportNameInput } from '../../../src/domain/api/community';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import { HOUR_MS } from '../../../src/domain/dates';
import { getCollection, getUserRef, type Collection } from '../firestore/collections';
import { getGroupRef } from '../groups/groupDocuments';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';

const MAX_REPORTS_PER_HOUR = 10;

interface NameReportDocument extends ReportNameInput {
  /** The name at the time of the report. */
  name: string;
  reporterId: string;
  reportedAt: Timestamp;
}

export function getNameReportsCollection(firestore: Firestore): Collection<NameReportDocument> {
  return getCollection(firestore, 'nameReports');
}

async function findTargetName(
  firestore: Firestore,
  { scope, targetId }: ReportNameInput,
): Promise<string | undefined> {
  if (scope === 'group') return (await getGroupRef(firestore, targetId).get()).data()?.name;
  const user = (await getUserRef(firestore, targetId).get()).data();
  return user?.deleted ? undefined : user?.nickname;
}

/** Stores one report per reporter and target. A target that no longer exists is ignored. */
export function handleReportName(
  context: CallerContext,
  input: ReportNameInput,
): Promise<EmptyPayload> {
  const { firestore, userId, now } = context;
  const reports = getNameReportsCollection(firestore);
  const recentReports = reports
    .where('reporterId', '==', userId)
    .where('reportedAt', '>', Timestamp.fromMillis(now - HOUR_MS));

  return firestore.runTransaction(async (transaction) => {
    await readCurrentUser(context, transaction);
    const { count } = (await transaction.get(recentReports.count())).data();
    if (count >= MAX_REPORTS_PER_HOUR) {
      throw createRefusal('rate_limited', `${count} name reports in the last hour`);
    }

    const name = await findTargetName(firestore, input);
    if (name !== undefined) {
      const report = { ...input, name, reporterId: userId, reportedAt: Timestamp.fromMillis(now) };
      transaction.set(reports.doc(`${input.targetId}_${userId}`), report);
    }
    return {};
  });
}
