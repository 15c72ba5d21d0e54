import { getEntryDateRange } from '../../domain/entryDates';
import { useSteps } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';

/** Returns whether any date that the manual entry form accepts has typed steps. */
export function useHasManualSteps(): boolean {
  const days = useSteps(getEntryDateRange(useToday()));
  return [...days.values()].some(({ source }) => source === 'manual');
}
