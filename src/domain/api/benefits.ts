import type { Shop } from '../benefits/shop';
import type { VersionedInput, VersionedResult } from './versioned';

export type ListShopsResult = VersionedResult<{ shops: Shop[] }>;

export interface BenefitCallables {
  listShops: { input: VersionedInput; result: ListShopsResult };
}
