import type { Tier } from '../benefits/tier';
import { addDays } from '../dates';
import { getReadingDate, type RecordTime } from '../records/recordTime';
import type { StepReading } from '../steps/dailySteps';
import { isGoalDay, type GoalOwner } from '../steps/stepGoal';

export type Milestone = { id: string } & (
  | { kind: 'tier'; tier: Tier }
  | { kind: 'bloodPressureDays'; dayCount: number }
  | { kind: 'firstGoalDay' }
);

export interface Achievements {
  /** The tiers that are reached and not expired, lowest first. */
  tiers: Tier[];
  bloodPressureDayCount: number;
  hasGoalDay: boolean;
}

/** What has been presented to the resident, on any phone. */
export interface SeenMilestones {
  seenMilestoneIds: string[];
  seenStampCount?: number;
}

const BLOOD_PRESSURE_DAY_COUNTS = [7, 30];
const KINDS_BY_PRIORITY = ['tier', 'bloodPressureDays', 'firstGoalDay'] as const;

export function mergeSeenMilestones(
  first: SeenMilestones,
  second: SeenMilestones,
): Required<SeenMilestones> {
  return {
    seenMilestoneIds: [...new Set([...first.seenMilestoneIds, ...second.seenMilestoneIds])],
    seenStampCount: Math.max(first.seenStampCount ?? 0, second.seenStampCount ?? 0),
  };
}

export function countReadingDays(readings: RecordTime[]): number {
  return new Set(readings.map(getReadingDate)).size;
}

/** Also requires the previous day's goal, so that lowering the goal reaches no milestone. */
export function isMilestoneGoalDay(day: StepReading, owner: GoalOwner): boolean {
  return isGoalDay(day, owner) && isGoalDay({ ...day, date: addDays(day.date, -1) }, owner);
}

/**
 * Lists each kind lowest first. Except for a tier, a milestone in `seenIds` stays reached after
 * its days have left the counted range.
 */
export function listReachedMilestones(achievements: Achievements, seenIds: string[]): Milestone[] {
  const milestones: Milestone[] = [];
  for (const tier of achievements.tiers) {
    milestones.push({ id: `tier_${tier.id}`, kind: 'tier', tier });
  }
  for (const dayCount of BLOOD_PRESSURE_DAY_COUNTS) {
    const id = `bloodPressureDays${dayCount}`;
    if (achievements.bloodPressureDayCount >= dayCount || seenIds.includes(id)) {
      milestones.push({ id, kind: 'bloodPressureDays', dayCount });
    }
  }
  if (achievements.hasGoalDay || seenIds.includes('firstGoalDay')) {
    milestones.push({ id: 'firstGoalDay', kind: 'firstGoalDay' });
  }
  return milestones;
}

/** Returns the highest reached milestone of each kind unless it was seen, most important first. */
export function selectNewMilestones(
  reachedMilestones: Milestone[],
  seenIds: string[],
): Milestone[] {
  return KINDS_BY_PRIORITY.flatMap(
    (kind) => reachedMilestones.findLast((milestone) => milestone.kind === kind) ?? [],
  ).filter(({ id }) => !seenIds.includes(id));
}
