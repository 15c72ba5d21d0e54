import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { NameTarget } from '../../../src/domain/api/publicNames';
import { getPublicName, type ModerationFlags } from '../../../src/domain/publicNames/publicNames';
import { getUserRef } from '../firestore/collections';
import { getGroupRef } from '../groups/groupDocuments';
import { getDeletedGroupsCollection } from '../groups/groupHistory';
import { invalidateMemberList } from '../groups/memberListCache';
import type { ServerContext } from '../runtime/serverContext';
import { setRowLabels } from './updateRankingRows';

/** A user, a group or a deleted group. */
interface ModeratedTarget extends Required<ModerationFlags> {
  ref: DocumentReference;
  name: string;
  isAnonymous: boolean;
  /** The group whose member list shows the target. */
  groupId: string | null;
}

/** Adds the caller's own writes, such as an audit entry, to the transaction that sets a flag. */
type WriteAdder = (transaction: Transaction) => void;

/** Returns undefined for an unknown id and for a deleted user. */
export async function findModeratedTarget(
  firestore: Firestore,
  { scope, targetId }: NameTarget,
  transaction?: Transaction,
): Promise<ModeratedTarget | undefined> {
  const refs: DocumentReference[] =
    scope === 'group'
      ? [getGroupRef(firestore, targetId), getDeletedGroupsCollection(firestore).doc(targetId)]
      : [getUserRef(firestore, targetId)];
  const snapshot = (await (transaction ?? firestore).getAll(...refs)).find(({ exists }) => exists);
  if (snapshot === undefined || snapshot.get('deleted')) return undefined;
  return {
    ref: snapshot.ref,
    name: snapshot.get(scope === 'group' ? 'name' : 'nickname'),
    isAnonymous: snapshot.get('isAnonymous') === true,
    isNameHidden: snapshot.get('isNameHidden') === true,
    isExcludedFromRankings: snapshot.get('isExcludedFromRankings') === true,
    groupId: snapshot.get('groupId') ?? null,
  };
}

/** Stores `flags`, and then removes or restores the name in every stored ranking. Idempotent. */
async function setModerationFlags(
  { firestore }: ServerContext,
  nameTarget: NameTarget,
  flags: Partial<ModerationFlags>,
  addWrites?: WriteAdder,
): Promise<void> {
  const { scope, targetId } = nameTarget;
  const label = await firestore.runTransaction(async (transaction) => {
    const target = await findModeratedTarget(firestore, nameTarget, transaction);
    if (target === undefined) throw new Error(`targetId ${targetId} matches no ${scope} target`);

    transaction.update(target.ref, flags);
    if (target.groupId !== null) invalidateMemberList(firestore, transaction, target.groupId);
    addWrites?.(transaction);
    return target.isAnonymous ? null : getPublicName(target.name, { ...target, ...flags });
  });
  await setRowLabels(firestore, targetId, label);
}

export function setNameHidden(
  context: ServerContext,
  target: NameTarget,
  isNameHidden: boolean,
  addWrites?: WriteAdder,
): Promise<void> {
  return setModerationFlags(context, target, { isNameHidden }, addWrites);
}

/** The name changes at once. The next run recomputes the results that are not final. */
export function setExcludedFromRankings(
  context: ServerContext,
  target: NameTarget,
  isExcludedFromRankings: boolean,
  addWrites?: WriteAdder,
): Promise<void> {
  return setModerationFlags(context, target, { isExcludedFromRankings }, addWrites);
}
