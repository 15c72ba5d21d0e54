import { useFormContext, useWatch } from 'react-hook-form';
import { toDateKey, type DateKey, type EpochMs } from '../../domain/dates';
import type { HealthRecord, RecordType } from '../../domain/records/healthRecord';
import { listTypesSharingTime, type RecordInput } from '../../domain/records/recordInput';
import {
  fromWallClockTime,
  toWallClockTime,
  type RecordTime,
} from '../../domain/records/recordTime';
import { useCurrentRecordTime } from './useCurrentRecordTime';

interface RecordTimeField {
  /** Follows the clock until the resident picks a time, unless a stored record is edited. */
  time: RecordTime;
  /** The date on the phone's own clock. */
  localToday: DateKey;
  isPicked: boolean;
  pickWallClockTime: (wallClockTime: EpochMs) => void;
}

/** Binds the time of `type` in the enclosing record form. */
export function useRecordTimeField(type: RecordType, storedRecord?: HealthRecord): RecordTimeField {
  const { control, getValues, setValue } = useFormContext<RecordInput>();
  const pickedTime = useWatch({ control, name: `${type}.pickedTime` });
  const now = useCurrentRecordTime();
  const { recordedAt, utcOffsetMinutes } = storedRecord ?? now;

  function pickWallClockTime(wallClockTime: EpochMs): void {
    const time = fromWallClockTime(wallClockTime, utcOffsetMinutes);
    for (const sharingType of listTypesSharingTime(getValues(), type)) {
      setValue(`${sharingType}.pickedTime`, time, { shouldDirty: true });
    }
  }

  return {
    time: { recordedAt: pickedTime ?? recordedAt, utcOffsetMinutes },
    localToday: toDateKey(toWallClockTime(now)),
    isPicked: pickedTime !== null,
    pickWallClockTime,
  };
}
