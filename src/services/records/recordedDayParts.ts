import { getTrailingRange, toDateKey, type EpochMs } from '../../domain/dates';
import {
  listRecordedDayParts,
  type DayPart,
  type RecordTime,
} from '../../domain/records/recordTime';
import type { Clock } from '../../platform/PlatformServices';
import type { LocalData } from '../storage/localData';
import { selectRecords } from '../storage/localDataSelectors';

export function createRecordTime(clock: Clock, recordedAt: EpochMs = clock.getTime()): RecordTime {
  return { recordedAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(recordedAt) };
}

/** Returns which of morning and evening have a blood pressure reading on the day of `time`. */
export function selectRecordedDayParts(data: LocalData, time: RecordTime): DayPart[] {
  const records = selectRecords(data, getTrailingRange(toDateKey(time.recordedAt), 2));
  return listRecordedDayParts(records, time);
}
