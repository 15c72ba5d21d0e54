import { callAsNewUser } from '../../support/server/callFunction';
import { expectRefusal } from '../../support/server/expectRefusal';

it.each([
  ['awardPoints', 'a string as dates', { dates: '2027-01-08' }],
  ['awardPoints', 'an impossible date', { dates: ['2027-02-30'] }],
  ['awardPoints', '32 dates', { dates: Array(32).fill('2027-01-08') }],
  ['awardPoints', 'a supplied time', { dates: [], now: 0 }],
  ['listEvents', 'month 13', { month: '2027-13' }],
  ['listEvents', 'a date', { month: '2027-01-08' }],
  ['listEvents', 'year 0', { month: '0000-01' }],
  ['listEvents', 'a number', { month: 202701 }],
  ['checkIn', 'a path as eventId', { eventId: 'walk/notes/1', code: 'WALK25' }],
  ['checkIn', 'an oversized eventId', { eventId: 'a'.repeat(129), code: 'WALK25' }],
  ['checkIn', 'an oversized code', { eventId: 'walk', code: 'A'.repeat(65) }],
  ['checkIn', 'a numeric code', { eventId: 'walk', code: 123456 }],
  ['checkIn', 'a null code', { eventId: 'walk', code: null }],
  ['checkIn', 'a lone surrogate in eventId', { eventId: 'walk\ud800', code: 'WALK25' }],
  ['joinGroup', 'a lone surrogate in joinCode', { joinCode: 'AAAAAAA\udc00' }],
  [
    'awardPoints',
    '1,000 nested arrays',
    { dates: JSON.parse('['.repeat(1000) + ']'.repeat(1000)) },
  ],
  ['awardPoints', 'an object without a toString method', { dates: [{ toString: 1 }] }],
  ['awardPoints', 'a constructor field', { dates: [], constructor: 1 }],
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
])('%s refuses %s with invalid_argument', async (functionName, _, input) => {
  await expectRefusal(callAsNewUser(functionName, input), 'invalid_argument');
});
