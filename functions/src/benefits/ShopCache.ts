import type { CollectionReference } from 'firebase-admin/firestore';
import { shopSchema, type Shop } from '../../../src/domain/benefits/shop';
import { MINUTE_MS } from '../../../src/domain/dates';
import { CollectionCache, countDocuments } from '../firestore/CollectionCache';
import { parseStaffSnapshots } from '../firestore/parseStaffSnapshots';
import type { ServerContext } from '../runtime/serverContext';

export const SHOP_CACHE_TIME_TO_LIVE_MS = 10 * MINUTE_MS;

async function readShops(collection: CollectionReference): Promise<Shop[]> {
  const { docs } = await collection.get();
  const shops = parseStaffSnapshots('shops', docs, shopSchema);
  return shops.map((shop) => shopSchema.cast(shop, { stripUnknown: true }));
}

/** The prefecture's shops. A hit costs one count query instead of one read per shop. */
export class ShopCache {
  private readonly cache = new CollectionCache<Shop[]>(SHOP_CACHE_TIME_TO_LIVE_MS);

  async listShops({ firestore, now }: ServerContext): Promise<Shop[]> {
    const collection = firestore.collection('shops');
    const documentCount = await countDocuments(collection);
    return this.cache.getValue({ key: 'all', documentCount, now }, () => readShops(collection));
  }
}
