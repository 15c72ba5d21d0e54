import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type { ReportNameInput } from '../../../src/domain/api/publicNames';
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

/** Reads in the transaction, so that no report is stored after the deletion of its target. */
async function findTargetName(
  firestore: Firestore,
  transaction: Transaction,
  { scope, targetId }: ReportNameInput,
): Promise<string | undefined> {
  if (scope === 'group') {
    return (await transaction.get(getGroupRef(firestore, targetId))).data()?.name;
  }
  const user = (await transaction.get(getUserRef(firestore, targetId))).data();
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

    const name = await findTargetName(firestore, transaction, input);
    if (name !== undefined) {
      const report = { ...input, name, reporterId: userId, reportedAt: Timestamp.fromMillis(now) };
      transaction.set(reports.doc(`${input.targetId}_${userId}`), report);
    }
    return {};
  });
}
