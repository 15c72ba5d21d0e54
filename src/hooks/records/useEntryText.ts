import { useTranslation } from 'react-i18next';
import type { RecordPoints } from '../../domain/points/recordPoints';
import { isBloodPressureRecord } from '../../domain/records/bloodPressure';
import { getTimeSlot } from '../../domain/records/recordDays';
import { toWallClockTime } from '../../domain/records/recordTime';
import { describePressure, describeRecord } from '../../i18n/describeRecord';
import type { LocalRecord } from '../../services/storage/localDataSelectors';
import { useFormatter } from '../ui/useFormatter';
import { useThreshold } from './useThreshold';

interface EntryText {
  /** For screen readers. Voice control needs it to contain the visible text in its order. */
  label: string;
  details: string[];
  deferredText: string | null;
  stateText: string;
}

export function useEntryText(record: LocalRecord, points: RecordPoints): EntryText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const threshold = useThreshold();
  const { type, pulse, syncState, failureReason } = record;
  const { paidPoints, deferredPoints } = points;
  const { title, valueWithUnit } = describeRecord(record, t);
  const isReading = isBloodPressureRecord(record);
  const slot = getTimeSlot(record);
  const name = isReading ? t(`records.slots.${slot}`) : title;
  // The heading of the morning or evening column shows the name.
  const isInColumn = isReading && slot !== 'daytime';

  const details = [
    isInColumn ? null : name,
    type === 'checkup' ? null : formatter.formatTime(toWallClockTime(record)),
    pulse === null ? null : t('records.pulse', { pulse }),
    record.tookMedication ? t('records.medication') : null,
  ].filter((part) => part !== null);
  const deferredText =
    deferredPoints > 0 ? t('records.deferredPoints', { points: deferredPoints }) : null;
  const state = record.isDeletionFailed ? 'deletionFailed' : syncState;
  const stateText = t(`records.syncStates.${state}`);
  const failureText =
    syncState === 'failed' && failureReason ? t(`failure.${failureReason}`) : null;

  const labelParts = [
    isInColumn ? name : null,
    isReading ? describePressure(record, threshold, t) : valueWithUnit,
    ...details,
    record.note,
    deferredText,
    stateText,
    failureText,
    paidPoints > 0 ? t('units.pointGain', { points: paidPoints }) : null,
  ];
  const label = labelParts.filter(Boolean).join(', ');
  return { label, details, deferredText, stateText };
}
