import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDayStart, getNextDayStart } from '../../domain/dates';
import { getEntryDateRange } from '../../domain/entryDates';
import type { RecordInput } from '../../domain/records/recordSchema';
import { useToday } from '../../hooks/useDeviceStatus';
import { useRecordFieldError } from '../../hooks/useRecordFieldError';
import { useServices } from '../../hooks/useServices';
import { Columns } from '../Columns';
import { DateTimeField } from '../form/DateTimeField';
import { FieldError } from '../form/FieldError';

export function RecordTimeFields({ hasTime }: { hasTime: boolean }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { startDate, endDate } = getEntryDateRange(useToday());
  const { field } = useController<RecordInput, 'recordedAt'>({ name: 'recordedAt' });
  const { value, onChange } = field;
  const error = useRecordFieldError('recordedAt');
  return (
    <>
      <Columns>
        <DateTimeField
          mode="date"
          label={t('recordForm.date')}
          value={value}
          minimum={getDayStart(startDate)}
          maximum={getNextDayStart(endDate) - 1}
          // The picker keeps the time of day, which may not have come yet today.
          onChange={(time) => onChange(Math.min(time, clock.getTime()))}
        />
        {hasTime && (
          <DateTimeField
            mode="time"
            label={t('recordForm.time')}
            value={value}
            onChange={onChange}
          />
        )}
      </Columns>
      <FieldError message={error} />
    </>
  );
}
