import { Timestamp, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import type { StaffContext } from './StaffContext';

/** A transaction or a batch. */
interface Writer {
  create(ref: DocumentReference, data: DocumentData): unknown;
}

/** `writer` must also hold the change, so that neither is stored without the other. */
export function writeAuditEntry(
  { firestore, operator, commandName, now }: StaffContext,
  writer: Writer,
  details: DocumentData,
): void {
  writer.create(firestore.collection('staffLog').doc(), {
    operator,
    appliedAt: Timestamp.fromMillis(now),
    command: commandName,
    ...details,
  });
}
