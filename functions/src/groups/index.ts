import { object, string } from 'yup';
import { groupNameSchema, MAX_GROUP_MEMBER_COUNT } from '../../../src/domain/groups/group';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineOwnerCallable, defineSignedInCallable } from '../runtime/callable';
import { handleCheckJoinCode } from './checkJoinCode';
import { handleCreateGroup } from './createGroup';
import { handleJoinGroup } from './joinGroup';
import { handleLeaveGroup } from './leaveGroup';
import { handleListGroupMembers } from './listGroupMembers';
import { handleRemoveGroupMember, handleRenameGroup, handleRotateJoinCode } from './manageGroup';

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

export const listGroupMembers = defineSignedInCallable(object(), handleListGroupMembers);

export const renameGroup = defineSignedInCallable(groupNameSchema, handleRenameGroup);

export const rotateJoinCode = defineSignedInCallable(object(), handleRotateJoinCode);

export const removeGroupMember = defineSignedInCallable(
  object({ userId: documentIdSchema }),
  handleRemoveGroupMember,
);
