import { getSuggestedGoal } from '../domain/progress/stepGoal';
import { useUser } from './useAccount';
import { useToday } from './useDeviceStatus';

/** Returns the resident's daily goal, or the suggested one until they choose. */
export function useStepGoal(): number {
  const { dailyStepGoal, birthYear } = useUser();
  const today = useToday();
  return dailyStepGoal ?? getSuggestedGoal(birthYear, today);
}
