import { useMemo } from 'react';
import { isTierReached, listValidTiers } from '../domain/benefits/tier';
import { getTrailingRange, toDateKey } from '../domain/dates';
import { listReachedMilestones, type Milestone } from '../domain/progress/milestones';
import { countGoalDays } from '../domain/progress/stepGoal';
import { isBloodPressureRecord } from '../domain/records/bloodPressure';
import { getRecordDate } from '../domain/records/healthRecord';
import { useUser } from './useAccount';
import { useToday } from './useDeviceStatus';
import { useRecords, useSteps } from './useLocalData';
import { useStepGoal } from './useStepGoal';
import { useTiers } from './useTiers';

/** The phone always holds this many days, so counting them needs no download. */
const COUNTED_DAY_COUNT = 365;

export function useReachedMilestones(): Milestone[] {
  const { pointsBalance, createdAt } = useUser();
  const today = useToday();
  const goal = useStepGoal();
  const { data: tiers = [] } = useTiers();
  const range = getTrailingRange(today, COUNTED_DAY_COUNT);
  const records = useRecords(range);
  const bloodPressureDayCount = useMemo(
    () => new Set(records.filter(isBloodPressureRecord).map(getRecordDate)).size,
    [records],
  );
  // The first health read imports days from before the resident had a goal.
  const signUpDate = toDateKey(createdAt);
  const days = [...useSteps(range).values()].filter(({ date }) => date >= signUpDate);

  return listReachedMilestones({
    tiers: listValidTiers(tiers, today).filter((tier) => isTierReached(tier, pointsBalance)),
    bloodPressureDayCount,
    goalDayCount: countGoalDays(days, goal),
  });
}
