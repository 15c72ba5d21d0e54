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
  getAccount: {},
  getEvent: { eventId: 'walk' },
  issueRecoveryCode: { pin: PIN },
  issueTransfer: { pin: PIN },
  joinGroup: { joinCode: 'AAAAAAAA' },
  leaveGroup: {},
  listEvents: { month: '2027-01' },
  listGroupMembers: {},
  listNotices: {},
  listShops: {},
  removeGroupMember: { userId: 'other' },
  renameGroup: { name: 'Walkers' },
  reportName: { scope: 'group', targetId: 'other' },
  rotateJoinCode: {},
  setAnonymity: { isAnonymous: true },
};

export const VALID_INPUTS = {
  ...AUTHENTICATED_INPUTS,
  redeemTransfer: { code: 'AAAAAAAAAAAA', pin: PIN, requestId: randomUUID() },
  resumeTransfer: { code: 'AAAAAAAAAAAA', requestId: randomUUID() },
};
