import type { Tier } from '../benefits/tier';

export type Milestone = { id: string } & (
  | { kind: 'tier'; tier: Tier }
  | { kind: 'bloodPressureDays'; dayCount: number }
  | { kind: 'firstGoalDay' }
);

export interface Achievements {
  /** The tiers that are reached and not expired, lowest first. */
  tiers: Tier[];
  bloodPressureDayCount: number;
  goalDayCount: number;
}

const BLOOD_PRESSURE_DAY_COUNTS = [7, 30];
const KINDS_BY_PRIORITY = ['tier', 'bloodPressureDays', 'firstGoalDay'] as const;

/** Milestones of one kind are listed lowest first. */
export function listReachedMilestones(achievements: Achievements): Milestone[] {
  const milestones: Milestone[] = [];
  for (const tier of achievements.tiers) {
    milestones.push({ id: `tier_${tier.id}`, kind: 'tier', tier });
  }
  for (const dayCount of BLOOD_PRESSURE_DAY_COUNTS) {
    if (achievements.bloodPressureDayCount >= dayCount) {
      milestones.push({ id: `bloodPressureDays${dayCount}`, kind: 'bloodPressureDays', dayCount });
    }
  }
  if (achievements.goalDayCount > 0) milestones.push({ id: 'firstGoalDay', kind: 'firstGoalDay' });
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
