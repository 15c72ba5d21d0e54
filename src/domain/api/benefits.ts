import type { Shop } from '../benefits/shop';
import type { EmptyPayload } from './emptyPayload';

export interface ListShopsResult {
  shops: Shop[];
}

export interface BenefitCallables {
  listShops: { input: EmptyPayload; result: ListShopsResult };
}
