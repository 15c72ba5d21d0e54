import type { AccountStatus } from '../account/user';
import type { DateKey } from '../dates';
import type { PointEntry } from '../points/pointEntry';

export const MAX_AWARD_DATE_COUNT = 31;

export interface AwardPointsInput {
  dates: DateKey[];
  /** The `pointsRevision` of the last result that the client stored. */
  confirmedRevision?: number;
}

export interface AwardPointsResult extends AccountStatus {
  /**
   * The dates for which `pointEntries` is complete: the client replaces its entries on them.
   * Contains the server's current date, which is the latest, and every date whose entries changed
   * in this call or after `confirmedRevision`.
   */
  settledDates: DateKey[];
  pointEntries: PointEntry[];
  pointsRevision: number;
}

export interface PointsCallables {
  awardPoints: { input: AwardPointsInput; result: AwardPointsResult };
}
