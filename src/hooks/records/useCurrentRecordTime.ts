import { MINUTE_MS } from '../../domain/dates';
import type { RecordTime } from '../../domain/records/recordTime';
import { createRecordTime } from '../../services/records/recordedDayParts';
import { useNow } from '../ui/useDeviceStatus';
import { useServices } from '../ui/useServices';

/** Returns the current time with the phone's time zone, updated every minute. */
export function useCurrentRecordTime(): RecordTime {
  return createRecordTime(useServices().platform.clock, useNow(MINUTE_MS));
}
