import { object } from 'yup';
import { defineOwnerCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleListShops } from './listShops';

export const listShops = defineOwnerCallable(
  object({ knownVersion: knownVersionSchema }),
  handleListShops,
);
