import type { Query } from 'firebase-admin/firestore';

/** Costs one read for each 1,000 matches. */
export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
