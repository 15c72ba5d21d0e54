import { expectRefusal } from '../support/backend';
import { callAsNewUser } from '../support/httpCallable';

it.each([
  ['createGroup', 'a name of 1 character', { name: 'a' }],
  ['createGroup', 'a name of 31 characters', { name: 'a'.repeat(31) }],
  ['renameGroup', 'a name with a line break', { name: 'a\nb' }],
  ['joinGroup', 'a numeric joinCode', { joinCode: 23456789 }],
  ['joinGroup', 'a joinCode of 65 characters', { joinCode: 'A'.repeat(65) }],
  ['leaveGroup', 'a userId', { userId: 'other' }],
  ['listGroupMembers', 'a groupId', { groupId: 'other' }],
  ['rotateJoinCode', 'a joinCode', { joinCode: 'AAAAAAAA' }],
  ['removeGroupMember', 'a path as userId', { userId: 'a/records/b' }],
  ['setAnonymity', 'a string as isAnonymous', { isAnonymous: 'true' }],
  ['reportName', 'the municipality scope', { scope: 'municipality', targetId: '35204' }],
  ['reportName', 'a targetId of 129 characters', { scope: 'group', targetId: 'a'.repeat(129) }],
])('%s refuses %s', async (functionName, _, input) => {
  await expectRefusal(callAsNewUser(functionName, input), 'invalid_argument');
});
