import type { User } from '../account/user';
import type { DateKey, EpochMs } from '../dates';
import type { Overview } from '../home/overview';
import type { CheckupClaims, PointEntry } from '../points/pointEntry';

export const MAX_AWARD_DATE_COUNT = 31;

export interface AwardPointsInput {
  dates: DateKey[];
  /**
   * The `pointsRevision` of the last result that the client stored. Null after a download of the
   * history: the server then also settles the last 30 days and every check-up. Defaults to the
   * current revision.
   */
  confirmedRevision?: number | null;
  /** The `claimsVersion` of the client's copy of the user. */
  knownClaimsVersion?: string | null;
}

/** The reply to every sync: the current user, and the fields below. */
export interface AwardPointsResult extends Omit<User, 'checkupClaims'> {
  /** Grows every year, so it is omitted when `knownClaimsVersion` is current. */
  checkupClaims?: CheckupClaims;
  /**
   * The dates for which `pointEntries` is complete: the client replaces its entries on them.
   * Contains the server's current date, which is the latest, and every date whose entries changed
   * in this call or after `confirmedRevision`.
   */
  settledDates: DateKey[];
  pointEntries: PointEntry[];
  pointsRevision: number;
  serverTime: EpochMs;
  /** Lacks a field that the server could not read. */
  overview: Partial<Overview>;
}

export interface PointsCallables {
  awardPoints: { input: AwardPointsInput; result: AwardPointsResult };
}
