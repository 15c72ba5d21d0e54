import {
  DIET_ITEMS,
  listActiveRecords,
  type DietItem,
  type HealthRecord,
} from '../records/healthRecord';
import { sumPoints, type PointEntry } from './pointEntry';
import { POINTS_PER_DIET_ITEM, RECORD_POINTS } from './pointValues';
import { isSameDayDeletion } from './sameDayDeletion';

/** A record type or diet item that earns points once a day. */
interface DailyAward {
  type: 'bp' | 'weight' | 'diet';
  dietItem?: DietItem;
  maxPoints: number;
}

export interface AssignedAward extends DailyAward {
  recordId: string;
  points: number;
}

const DAILY_AWARDS: DailyAward[] = [
  { type: 'bp', maxPoints: RECORD_POINTS.bp },
  { type: 'weight', maxPoints: RECORD_POINTS.weight },
  ...DIET_ITEMS.map((dietItem): DailyAward => ({
    type: 'diet',
    dietItem,
    maxPoints: POINTS_PER_DIET_ITEM,
  })),
];

function isEligibleRecord(record: HealthRecord, { type, dietItem }: DailyAward): boolean {
  return dietItem ? (record.dietItems ?? []).includes(dietItem) : record.type === type;
}

function isEntryForAward(entry: PointEntry, { type, dietItem }: DailyAward): boolean {
  return dietItem ? (entry.dietItems ?? []).includes(dietItem) : entry.reason === type;
}

export function isDailyAwardEntry({ reason }: PointEntry): boolean {
  return DAILY_AWARDS.some(({ type }) => type === reason);
}

/** Returns whether `record` is eligible for an award that none of its day's entries pays. */
export function hasUnpaidAward(record: HealthRecord, dayEntries: PointEntry[]): boolean {
  return DAILY_AWARDS.some(
    (award) =>
      isEligibleRecord(record, award) && !dayEntries.some((entry) => isEntryForAward(entry, award)),
  );
}

/** Assigns `award` to the record that it paid, or else with 0 points to the earliest eligible one. */
function assignAward(
  award: DailyAward,
  records: HealthRecord[],
  storedEntries: PointEntry[],
): AssignedAward | null {
  const entry = storedEntries.find((storedEntry) => isEntryForAward(storedEntry, award));
  const owner = records.find(({ id }) => id === entry?.refId);
  if (entry && owner) {
    const isRetained = owner.deleted
      ? !isSameDayDeletion(owner, entry.awardedOn)
      : isEligibleRecord(owner, award);
    const points = Math.min(entry.points, award.maxPoints);
    if (isRetained) return { ...award, recordId: owner.id, points };
  }

  const firstRecord = listActiveRecords(records).find((record) => isEligibleRecord(record, award));
  return firstRecord ? { ...award, recordId: firstRecord.id, points: 0 } : null;
}

/**
 * Returns the blood pressure, weight and diet awards of one day's `records`. Points that are
 * already paid stay, and new ones are added until the total reaches `pointLimit`.
 */
export function calculateDailyAwards(
  records: HealthRecord[],
  storedEntries: PointEntry[],
  pointLimit: number,
): AssignedAward[] {
  const awards = DAILY_AWARDS.flatMap((award) => assignAward(award, records, storedEntries) ?? []);
  for (const award of awards) {
    award.points = Math.min(award.maxPoints, award.points + pointLimit - sumPoints(awards));
  }
  return awards.filter(({ points }) => points > 0);
}
