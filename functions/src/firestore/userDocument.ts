import { Timestamp } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import type { CreateAccountInput } from '../../../src/domain/api/account';
import type { DateKey, EpochMs } from '../../../src/domain/dates';
import type { StepTotals } from '../../../src/domain/periods';
import type { CheckupClaims } from '../../../src/domain/points/pointEntry';
import { generateCode } from '../codes/generateCode';
import { calculateVersion } from '../runtime/versionedResult';

const CARD_NUMBER_LENGTH = 12;

/** Check `deleted` first: a deleted user's document has none of the profile fields. */
export interface UserDocument extends Omit<User, 'claimsVersion' | 'createdAt' | 'deletionDueAt'> {
  authUid: string;
  termsVersion: number;
  /** Absent when `termsVersion` was accepted at `createdAt`. */
  termsAcceptedAt?: Timestamp;
  createdAt: Timestamp;
  restoredAt: Timestamp | null;
  /** Identifies the redemption that may be repeated; null once the new phone has called. */
  redemptionHash: string | null;
  groupJoinedAt: Timestamp | null;
  stepTotals: StepTotals;
  /** The daily counts for `stepTotals` and contests, copied here so that a sum costs no read. */
  rankedStepsByDate: Record<DateKey, number>;
  /** The municipality at the last sync in each period of `stepTotals`. */
  municipalityIdsByPeriod?: Record<string, string>;
  /** The date of the last sync, or null before the first. */
  lastActiveDate: DateKey | null;
  /** Incremented by each change to the point entries. */
  pointsRevision: number;
  /** The dates whose point entries changed after the last revision that the phone confirmed. */
  unconfirmedPointDates: DateKey[];
  /** The id of the latest private message. */
  lastMessageId?: string;
  /** The times of recent wrong join and check-in codes. */
  failedCodeAttempts: Timestamp[];
  deletionDueAt?: Timestamp;
  deleted: boolean;
  /** Present from the start of a deletion until its last step. */
  isDeletionPending?: true;
}

export function createUserDocument(
  userId: string,
  input: CreateAccountInput,
  now: EpochMs,
): UserDocument {
  return {
    ...input,
    id: userId,
    authUid: userId,
    dailyStepGoal: null,
    seenMilestoneIds: [],
    pointsBalance: 0,
    pointsByFiscalYear: {},
    deferredPoints: 0,
    checkupClaims: {},
    cardNumber: generateCode(CARD_NUMBER_LENGTH, '0123456789'),
    groupId: null,
    groupJoinedAt: null,
    isAnonymous: false,
    isNameHidden: false,
    tokenVersion: 0,
    createdAt: Timestamp.fromMillis(now),
    restoredAt: null,
    redemptionHash: null,
    recoveryCodeStatus: 'none',
    stepTotals: {},
    rankedStepsByDate: {},
    lastActiveDate: null,
    pointsRevision: 0,
    unconfirmedPointDates: [],
    failedCodeAttempts: [],
    deleted: false,
  };
}

/** Independent of the order of keys, which Firestore does not preserve. */
function calculateClaimsVersion(claims: CheckupClaims): string {
  const rows = Object.entries(claims).map(([key, claim]) => [key, Object.entries(claim).sort()]);
  return calculateVersion(rows.sort());
}

export function toUser(document: UserDocument): User {
  return {
    id: document.id,
    pointsBalance: document.pointsBalance,
    pointsByFiscalYear: document.pointsByFiscalYear ?? {},
    deferredPoints: document.deferredPoints,
    checkupClaims: document.checkupClaims,
    claimsVersion: calculateClaimsVersion(document.checkupClaims),
    groupId: document.groupId,
    isNameHidden: document.isNameHidden,
    isExcludedFromRankings: document.isExcludedFromRankings ?? false,
    recoveryCodeStatus: document.recoveryCodeStatus,
    nickname: document.nickname,
    birthYear: document.birthYear,
    sex: document.sex,
    heightCm: document.heightCm,
    municipalityId: document.municipalityId,
    dailyStepGoal: document.dailyStepGoal,
    pastStepGoals: document.pastStepGoals ?? [],
    seenMilestoneIds: document.seenMilestoneIds,
    seenStampCount: document.seenStampCount ?? 0,
    courseStartMunicipalityId: document.courseStartMunicipalityId ?? document.municipalityId,
    bloodPressureTarget: document.bloodPressureTarget ?? null,
    cardNumber: document.cardNumber,
    tokenVersion: document.tokenVersion,
    isAnonymous: document.isAnonymous,
    createdAt: document.createdAt.toMillis(),
    termsVersion: document.termsVersion,
    deletionDueAt: document.deletionDueAt?.toMillis() ?? null,
  };
}
