import { MINUTE_MS } from '../../domain/dates';
import type { DayPart } from '../../domain/records/recordTime';
import { createRecordTime, selectRecordedDayParts } from '../../services/records/recordedDayParts';
import { useLocalData } from '../sync/useLocalData';
import { useNow } from '../ui/useDeviceStatus';
import { useServices } from '../ui/useServices';

/** Returns which of morning and evening have a reading today. The day changes at 03:00. */
export function useRecordedDayParts(): DayPart[] {
  const { clock } = useServices().platform;
  return selectRecordedDayParts(useLocalData(), createRecordTime(clock, useNow(MINUTE_MS)));
}
