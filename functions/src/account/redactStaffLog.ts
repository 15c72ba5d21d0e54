import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { writeInBatches } from '../firestore/writeInBatches';

/** Removes the card number and free text. The operator, the time and the command remain. */
export async function redactStaffLog(firestore: Firestore, userId: string): Promise<void> {
  const { docs } = await firestore.collection('staffLog').where('userId', '==', userId).get();
  const removal = FieldValue.delete();
  await writeInBatches(firestore, docs, (batch, { ref }) =>
    batch.update(ref, { cardNumber: removal, reason: removal, title: removal }),
  );
}
