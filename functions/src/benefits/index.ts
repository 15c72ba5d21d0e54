import { object } from 'yup';
import { defineOwnerCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleListShops } from './listShops';

/** The reply with 1,000 shops costs as much as this many reads. */
const LIST_SHOPS_COST = 150;

export const listShops = defineOwnerCallable(
  object({ knownVersion: knownVersionSchema }),
  handleListShops,
  { estimateCost: () => LIST_SHOPS_COST },
);
