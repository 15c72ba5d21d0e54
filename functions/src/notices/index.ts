import { object } from 'yup';
import { defineOwnerCallable } from '../runtime/callable';
import { knownVersionSchema } from '../runtime/versionedResult';
import { handleListNotices } from './listNotices';

const LIST_NOTICES_COST = 50;

export const listNotices = defineOwnerCallable(
  object({ knownVersion: knownVersionSchema }),
  handleListNotices,
  { estimateCost: () => LIST_NOTICES_COST },
);
