import type { EpochMs } from '../dates';
import type { SeenMilestones } from '../milestones/milestones';
import type { CheckupClaims } from '../points/pointEntry';
import type { PointTotals } from '../points/pointTotals';
import type { BloodPressure } from '../records/bloodPressure';
import type { StepGoalFields } from '../steps/stepGoal';
import type { Profile } from './profile';

/** Raise it together with an entry in `TERMS_REVISIONS`. Every resident is then asked to accept. */
export const TERMS_VERSION = 1;

/** A deletion that was requested by email waits this long, because the sender is not verified. */
export const DELETION_DELAY_DAYS = 14;

/** The fields that the security rules let the owner update. */
export interface OwnerWritableFields extends Profile, StepGoalFields, SeenMilestones {
  /** The doctor's target for readings at home. Absent or null when there is none. */
  bloodPressureTarget?: BloodPressure | null;
}

export type RecoveryCodeStatus = 'none' | 'active' | 'used' | 'locked';

/** Every sync returns it. */
export interface User extends OwnerWritableFields, PointTotals {
  id: string;
  deferredPoints: number;
  checkupClaims: CheckupClaims;
  /** A hash of `checkupClaims`. Absent in a copy that was stored with version 1. */
  claimsVersion?: string;
  groupId: string | null;
  /** Set by staff to remove the nickname from rankings and member lists. */
  isNameHidden: boolean;
  /** Set by staff to remove the resident from rankings, averages and contests. */
  isExcludedFromRankings?: boolean;
  recoveryCodeStatus: RecoveryCodeStatus;
  /** The resident's municipality at their first sync. */
  courseStartMunicipalityId?: string;
  cardNumber: string;
  tokenVersion: number;
  /** True when the resident chose to appear in rankings without a nickname. */
  isAnonymous: boolean;
  createdAt: EpochMs;
  /** The accepted version of the terms. Absent in a copy that was stored with version 1. */
  termsVersion?: number;
  /** The time of a deletion that staff have scheduled, and that the resident can cancel. */
  deletionDueAt?: EpochMs | null;
}
