import type { DayPart } from '../../domain/records/recordTime';
import { selectRecordedDayParts } from '../../services/records/recordedDayParts';
import { useLocalData } from '../sync/useLocalData';
import { useCurrentRecordTime } from './useCurrentRecordTime';

/** Returns which of morning and evening have a reading today. The day changes at 03:00. */
export function useRecordedDayParts(): DayPart[] {
  return selectRecordedDayParts(useLocalData(), useCurrentRecordTime());
}
