import { object, string } from 'yup';
import { groupNameSchema, MAX_GROUP_MEMBER_COUNT } from '../../../src/domain/groups/group';
import { PERIOD_TYPES } from '../../../src/domain/periods';
import { documentIdSchema } from '../../../src/domain/validation';
import {
  DEFAULT_CALL_COST,
  defineOwnerCallable,
  defineSignedInCallable,
} from '../runtime/callable';
import { handleCheckJoinCode } from './checkJoinCode';
import { handleCreateGroup } from './createGroup';
import { handleGetGroup } from './getGroup';
import { handleJoinGroup } from './joinGroup';
import { handleLeaveGroup } from './leaveGroup';
import { handleListGroupMembers } from './listGroupMembers';
import { handleRemoveGroupMember, handleRenameGroup, handleRotateJoinCode } from './manageGroup';
import { isMemberAlias } from './memberAliases';

/** Leaves room for the spaces and hyphens of a code as it was typed. */
const MAX_JOIN_CODE_INPUT_LENGTH = 64;

const joinCodeInputSchema = object({
  joinCode: string().required().max(MAX_JOIN_CODE_INPUT_LENGTH),
});

export const createGroup = defineSignedInCallable(groupNameSchema, handleCreateGroup);

export const checkJoinCode = defineSignedInCallable(joinCodeInputSchema, handleCheckJoinCode);

export const joinGroup = defineSignedInCallable(
  joinCodeInputSchema,
  handleJoinGroup,
  // A changed membership can make the next member list read every member.
  { estimateCost: () => MAX_GROUP_MEMBER_COUNT },
);

export const leaveGroup = defineOwnerCallable(object(), handleLeaveGroup);

export const getGroup = defineOwnerCallable(object(), handleGetGroup);

export const listGroupMembers = defineSignedInCallable(
  object({ periodType: string().oneOf(PERIOD_TYPES) }),
  handleListGroupMembers,
);

export const renameGroup = defineSignedInCallable(groupNameSchema, handleRenameGroup);

export const rotateJoinCode = defineSignedInCallable(object(), handleRotateJoinCode);

export const removeGroupMember = defineSignedInCallable(
  object({ userId: documentIdSchema }),
  handleRemoveGroupMember,
  {
    estimateCost: ({ userId }) =>
      isMemberAlias(userId) ? MAX_GROUP_MEMBER_COUNT : DEFAULT_CALL_COST,
  },
);
