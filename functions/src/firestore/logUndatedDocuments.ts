import type { Query } from 'firebase-admin/firestore';
import type { Schema } from 'yup';
import { HOUR_MS } from '../../../src/domain/dates';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { countDocuments } from './countDocuments';
import { parseStaffSnapshots } from './parseStaffSnapshots';

const auditCache = new InstanceCache<unknown>(HOUR_MS);

/**
 * A staff document without its timestamps matches no date query, so only a full scan can log it.
 * The scan runs at most hourly, and only if `datedQuery` omits a document of the collection.
 */
export async function logUndatedDocuments(
  context: ServerContext,
  collectionName: string,
  datedQuery: Query,
  schema: Schema,
): Promise<void> {
  const collection = context.firestore.collection(collectionName);
  await auditCache.getValue(context, collectionName, async () => {
    const [documentCount, datedCount] = await Promise.all(
      [collection, datedQuery].map(countDocuments),
    );
    if (datedCount === documentCount) return;
    parseStaffSnapshots(collectionName, (await collection.get()).docs, schema);
  });
}
