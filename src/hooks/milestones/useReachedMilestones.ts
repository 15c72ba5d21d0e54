import { useMemo } from 'react';
import { isTierReached, listValidTiers } from '../../domain/benefits/tier';
import { getTrailingRange, toDateKey } from '../../domain/dates';
import {
  countReadingDays,
  isMilestoneGoalDay,
  listReachedMilestones,
  type Milestone,
} from '../../domain/milestones/milestones';
import { isBloodPressureRecord } from '../../domain/records/bloodPressure';
import { useUser } from '../account/useAccount';
import { useTiers } from '../benefits/useTiers';
import { useRecords, useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';
import { useSeenMilestones } from './useSeenMilestones';

/** The phone always holds this many days, so counting them needs no download. */
const COUNTED_DAY_COUNT = 365;

export function useReachedMilestones(): Milestone[] {
  const user = useUser();
  const today = useToday();
  const { seenMilestoneIds } = useSeenMilestones();
  const { data: tiers = [] } = useTiers();
  const range = getTrailingRange(today, COUNTED_DAY_COUNT);
  const records = useRecords(range);
  const bloodPressureDayCount = useMemo(
    () => countReadingDays(records.filter(isBloodPressureRecord)),
    [records],
  );
  // The first health read imports days from before the resident had a goal.
  const signUpDate = toDateKey(user.createdAt);
  const days = [...useSteps(range).values()].filter(({ date }) => date >= signUpDate);

  const achievements = {
    tiers: listValidTiers(tiers, today).filter((tier) => isTierReached(tier, user)),
    bloodPressureDayCount,
    hasGoalDay: days.some((day) => isMilestoneGoalDay(day, user)),
  };
  return listReachedMilestones(achievements, seenMilestoneIds);
}
