import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { EmptyPayload } from '../../../src/domain/api/emptyPayload';
import type { NameTarget, ReportNameInput } from '../../../src/domain/api/publicNames';
import { HOUR_MS } from '../../../src/domain/dates';
import { getCollection, type Collection } from '../firestore/collections';
import { getTargetPagesQuery } from '../rankings/rankingDocuments';
import { readCurrentUser } from '../runtime/currentUser';
import { createRefusal } from '../runtime/refusal';
import type { CallerContext } from '../runtime/serverContext';
import { findModeratedTarget } from './moderation';

const MAX_REPORTS_PER_HOUR = 10;

interface NameReportDocument extends NameTarget {
  /** The name that the reporter saw. */
  name: string;
  reporterId: string;
  reportedAt: Timestamp;
}

export function getNameReportsCollection(firestore: Firestore): Collection<NameReportDocument> {
  return getCollection(firestore, 'nameReports');
}

/** A ranking shows a former name until the next run. */
async function isLabelPublished(
  firestore: Firestore,
  targetId: string,
  label: string,
): Promise<boolean> {
  const { docs: pages } = await getTargetPagesQuery(firestore, targetId).get();
  const rows = pages.flatMap((page) => page.data().rows);
  return rows.some((row) => row.targetId === targetId && row.label === label);
}

/** Stores one report per reporter and target. A target that no longer exists is ignored. */
export function handleReportName(
  context: CallerContext,
  { scope, targetId, label }: ReportNameInput,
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

    // Reading in the transaction prevents a report from being stored after its target's deletion.
    const target = await findModeratedTarget(firestore, { scope, targetId }, transaction);
    if (target === undefined) return {};

    const isFormerName =
      label !== undefined &&
      label !== target.name &&
      (await isLabelPublished(firestore, targetId, label));
    transaction.set(reports.doc(`${targetId}_${userId}`), {
      scope,
      targetId,
      name: isFormerName ? label : target.name,
      reporterId: userId,
      reportedAt: Timestamp.fromMillis(now),
    });
    return {};
  });
}
