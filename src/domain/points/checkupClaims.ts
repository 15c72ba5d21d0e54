import { getFiscalYear, isInRange, type DateKey } from '../dates';
import {
  CHECKUP_KINDS,
  getRecordDate,
  listActiveRecords,
  type CheckupKind,
  type HealthRecord,
} from '../records/healthRecord';
import type { CheckupClaim, CheckupClaims } from './pointEntry';
import { RECORD_POINTS } from './pointValues';
import { isSameDayDeletion } from './sameDayDeletion';

function getClaimKey(record: HealthRecord): string {
  return `${getFiscalYear(getRecordDate(record))}_${record.checkupKind}`;
}

/** A deleted record has no kind, but the key of its claim still does. */
export function findClaimedKind(
  claims: CheckupClaims,
  recordId: string | null,
): CheckupKind | undefined {
  const claimKey = Object.keys(claims).find((key) => claims[key]?.refId === recordId);
  return CHECKUP_KINDS.find((kind) => claimKey?.endsWith(kind));
}

export function findClaim(claims: CheckupClaims, recordId: string): CheckupClaim | undefined {
  return Object.values(claims).find(({ refId }) => refId === recordId);
}

/** A claim whose record is not in `records` counts as unchanged. */
function isClaimOutdated(key: string, claim: CheckupClaim, records: HealthRecord[]): boolean {
  const record = records.find(({ id }) => id === claim.refId);
  if (record === undefined) return false;
  return record.deleted ? isSameDayDeletion(record, claim.awardedOn) : getClaimKey(record) !== key;
}

export function hasOutdatedClaim(claims: CheckupClaims, records: HealthRecord[]): boolean {
  return Object.entries(claims).some(([key, claim]) => isClaimOutdated(key, claim, records));
}

/**
 * Gives each unclaimed kind and fiscal year to its earliest check-up. A check-up whose kind or
 * fiscal year was edited keeps its claim and `remainingPoints`, unless the new key is claimed.
 */
export function assignClaims(
  storedClaims: CheckupClaims,
  records: HealthRecord[],
  { today, firstEntryDate }: { today: DateKey; firstEntryDate: DateKey },
): CheckupClaims {
  const claims = Object.fromEntries(
    Object.entries(storedClaims).filter(([key, claim]) => !isClaimOutdated(key, claim, records)),
  );
  const earningRange = { startDate: firstEntryDate, endDate: today };
  const checkups = listActiveRecords(records).filter(
    (record) => record.type === 'checkup' && isInRange(getRecordDate(record), earningRange),
  );

  for (const checkup of checkups) {
    const storedClaim = findClaim(storedClaims, checkup.id);
    if (storedClaim) claims[getClaimKey(checkup)] ??= storedClaim;
  }
  for (const checkup of checkups) {
    claims[getClaimKey(checkup)] ??= {
      refId: checkup.id,
      awardedOn: today,
      remainingPoints: RECORD_POINTS.checkup,
    };
  }
  return claims;
}

/** Returns the ids of the check-ups that have a claim in `storedClaims` and none in `claims`. */
export function listReleasedRecordIds(
  storedClaims: CheckupClaims,
  claims: CheckupClaims,
): string[] {
  return Object.values(storedClaims)
    .map(({ refId }) => refId)
    .filter((refId) => findClaim(claims, refId) === undefined);
}

export function sumDeferredPoints(claims: CheckupClaims): number {
  return Object.values(claims).reduce((total, claim) => total + claim.remainingPoints, 0);
}
