import { object } from 'yup';
import type { ListShopsResult } from '../../../src/domain/api/benefits';
import { defineOwnerCallable } from '../runtime/callable';
import { ShopCache } from './ShopCache';

const shopCache = new ShopCache();

export const listShops = defineOwnerCallable(
  object(),
  async (context): Promise<ListShopsResult> => ({ shops: await shopCache.listShops(context) }),
);
