import type { DocumentData } from 'firebase-admin/firestore';
import { getGroupRef } from '../../functions/src/groups/groupDocuments';
import { findModeratedTarget } from '../../functions/src/publicNames/moderation';
import type { NameTarget } from '../../src/domain/api/publicNames';
import type { ModerationFlags } from '../../src/domain/publicNames/publicNames';
import type { StaffContext } from '../runtime/StaffContext';
import { describeResident, findResident, getAuditIds } from './residents';

/** A resident or a group that staff can hide or exclude. */
interface Subject extends Partial<ModerationFlags> {
  target: NameTarget;
  description: string;
  /** The resident, or the group's owner. A deleted group has none. */
  recipientId: string | undefined;
  auditIds: DocumentData;
}

export async function findSubject(
  context: StaffContext,
  cardNumberOrGroupId: string,
): Promise<Subject | undefined> {
  const user = await findResident(context, cardNumberOrGroupId);
  if (user !== undefined) {
    return {
      isNameHidden: user.isNameHidden,
      isExcludedFromRankings: user.isExcludedFromRankings,
      target: { scope: 'individual', targetId: user.id },
      description: describeResident(user),
      recipientId: user.id,
      auditIds: getAuditIds(user),
    };
  }

  const groupId = cardNumberOrGroupId;
  const target = { scope: 'group', targetId: groupId } as const;
  const group = await findModeratedTarget(context.firestore, target);
  if (group === undefined) return undefined;
  return {
    isNameHidden: group.isNameHidden,
    isExcludedFromRankings: group.isExcludedFromRankings,
    target,
    description: `${group.name} (group ${groupId})`,
    recipientId: (await getGroupRef(context.firestore, groupId).get()).data()?.ownerUserId,
    auditIds: { groupId },
  };
}
