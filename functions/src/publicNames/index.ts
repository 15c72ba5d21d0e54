import { boolean, object, string } from 'yup';
import { GROUP_NAME_LENGTH_BOUNDS, MAX_GROUP_MEMBER_COUNT } from '../../../src/domain/groups/group';
import { NAME_SCOPES } from '../../../src/domain/publicNames/publicNames';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineSignedInCallable } from '../runtime/callable';
import { handleReportName } from './reportName';
import { handleSetAnonymity } from './setAnonymity';

/** In UTF-16 code units, of which a code point has at most two. */
const MAX_LABEL_LENGTH = 2 * GROUP_NAME_LENGTH_BOUNDS.max;

export const setAnonymity = defineSignedInCallable(
  object({ isAnonymous: boolean().required() }),
  handleSetAnonymity,
  // Each change discards the group's member list, which the next viewer reads again.
  { estimateCost: () => MAX_GROUP_MEMBER_COUNT },
);

export const reportName = defineSignedInCallable(
  object({
    scope: string().required().oneOf(NAME_SCOPES),
    targetId: documentIdSchema,
    label: string().max(MAX_LABEL_LENGTH),
  }),
  handleReportName,
);
