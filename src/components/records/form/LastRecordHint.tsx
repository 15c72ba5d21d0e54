import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEntryDateRange } from '../../../domain/entryDates';
import type { RecordType } from '../../../domain/records/healthRecord';
import { toWallClockTime } from '../../../domain/records/recordTime';
import { useRecords } from '../../../hooks/sync/useLocalData';
import { useToday } from '../../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { describeRecord } from '../../../i18n/describeRecord';
import { AppText } from '../../ui/AppText';

export function LastRecordHint({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const recentRecords = useRecords(getEntryDateRange(useToday()));
  const lastRecord = recentRecords.find((record) => record.type === type);
  if (lastRecord === undefined) return null;

  const value = describeRecord(lastRecord, t).valueWithUnit;
  const time = formatter.formatTimestamp(toWallClockTime(lastRecord));
  return (
    <AppText variant="caption" color="onSurfaceVariant" align="center">
      {t('recordForm.lastRecord', { value, time })}
    </AppText>
  );
}
