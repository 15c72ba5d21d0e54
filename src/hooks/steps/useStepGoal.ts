import { getSuggestedGoal } from '../../domain/steps/stepGoal';
import { useUser } from '../account/useAccount';
import { useToday } from '../ui/useDeviceStatus';

/** Returns the resident's daily goal, or the suggested one until they choose. */
export function useStepGoal(): number {
  const { dailyStepGoal, birthYear } = useUser();
  const today = useToday();
  return dailyStepGoal ?? getSuggestedGoal(birthYear, today);
}
