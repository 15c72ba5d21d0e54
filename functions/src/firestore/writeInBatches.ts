import type { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

/** 50 ranking pages are about 0.7 MB, well under the 10 MiB limit of a request. */
const BATCH_SIZE = 50;

/** Commits one batch at a time, so that only one is serialised in memory. */
export async function writeInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    items.slice(startIndex, startIndex + BATCH_SIZE).forEach((item) => addWrite(batch, item));
    await batch.commit();
  }
}

export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (batch, { ref }) => batch.delete(ref));
}
