import type { ListShopsResult } from '../../../src/domain/api/benefits';
import type { VersionedInput } from '../../../src/domain/api/versioned';
import { shopSchema, type Shop } from '../../../src/domain/benefits/shop';
import { MINUTE_MS } from '../../../src/domain/dates';
import { countDocuments } from '../firestore/countDocuments';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import { InstanceCache } from '../runtime/InstanceCache';
import type { ServerContext } from '../runtime/serverContext';
import { toVersionedResult } from '../runtime/versionedResult';

export const SHOP_CACHE_TIME_TO_LIVE_MS = 10 * MINUTE_MS;

const shopCache = new InstanceCache<Shop[]>(SHOP_CACHE_TIME_TO_LIVE_MS);

/** The count reveals an added or removed shop at once. An edit waits for the cache's expiry. */
export async function handleListShops(
  context: ServerContext,
  input: VersionedInput,
): Promise<ListShopsResult> {
  const collection = context.firestore.collection('shops');

  async function readShops(): Promise<Shop[]> {
    const shops = parseStaffSnapshots('shops', (await collection.get()).docs, shopSchema);
    return shops.map((shop) => shopSchema.cast(shop, { stripUnknown: true }));
  }

  const shopCount = await countDocuments(collection);
  const shops = await shopCache.getValue(context, 'all', readShops, shopCount);
  return toVersionedResult({ shops }, input);
}
