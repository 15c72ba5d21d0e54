import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNT_INPUT } from '../account/testUsers';
import { PIN } from '../transfer/transferCodes';

export const AUTHENTICATED_INPUTS = {
  acceptTerms: { termsVersion: 1 },
  awardPoints: { dates: ['2027-01-08'], confirmedRevision: 0 },
  cancelDeletion: {},
  checkIn: { eventId: 'walk', code: 'ABCD' },
  checkJoinCode: { joinCode: 'AAAAAAAA' },
  confirmRecoveryCode: { code: 'AAAAAAAAAAAA' },
  createAccount: TEST_ACCOUNT_INPUT,
  createGroup: { name: 'Walkers' },
  deleteAccount: {},
  discardUnusedAccount: {},
  enterContest: { contestId: 'autumn' },
  getAccount: {},
  getContest: { contestId: 'autumn' },
  getRanking: { rankingId: 'individual_week_2027-01-04', pageIndex: 0 },
  getTeamRanking: { contestId: 'autumn', pageIndex: 0 },
  getEvent: { eventId: 'walk' },
  getGroup: {},
  issueRecoveryCode: { pin: PIN },
  issueTransfer: { pin: PIN },
  joinGroup: { joinCode: 'AAAAAAAA' },
  leaveGroup: {},
  listContests: {},
  listEvents: { month: '2027-01' },
  listGroupMembers: {},
  listNotices: {},
  listShops: {},
  removeGroupMember: { userId: 'other' },
  renameGroup: { name: 'Walkers' },
  reportName: { scope: 'group', targetId: 'other', label: 'Walkers' },
  rotateJoinCode: {},
  setAnonymity: { isAnonymous: true },
  withdrawFromContest: { contestId: 'autumn' },
};

export const VALID_INPUTS = {
  ...AUTHENTICATED_INPUTS,
  redeemTransfer: { code: 'AAAAAAAAAAAA', pin: PIN, requestId: randomUUID() },
  resumeTransfer: { code: 'AAAAAAAAAAAA', requestId: randomUUID() },
};
