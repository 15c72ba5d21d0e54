import type { EpochMs } from '../../domain/dates';
import { createHealthRecord, type HealthRecord } from '../../domain/records/healthRecord';
import { listRecordDrafts } from '../../domain/records/recordDrafts';
import type { RecordFields } from '../../domain/records/recordSchema';
import type { RecordTime } from '../../domain/records/recordTime';
import type { PlatformServices } from '../../platform/PlatformServices';
import { createRecordTime } from './recordedDayParts';

/** Returns the records of a submitted form. An edit keeps the id and time zone of `storedRecord`. */
export function createFormRecords(
  { clock, createUuid }: PlatformServices,
  fields: RecordFields,
  storedRecord?: HealthRecord,
): HealthRecord[] {
  const now = clock.getTime();

  function getTime(pickedTime: EpochMs | null): RecordTime {
    const { recordedAt, utcOffsetMinutes } = storedRecord ?? createRecordTime(clock, now);
    // A valid picked time can be later in the current minute or, for a check-up, later today.
    return {
      recordedAt: pickedTime === null ? recordedAt : Math.min(pickedTime, now),
      utcOffsetMinutes,
    };
  }

  return listRecordDrafts(fields, getTime).map((draft) =>
    createHealthRecord({ ...draft, id: storedRecord?.id ?? createUuid() }, now),
  );
}
