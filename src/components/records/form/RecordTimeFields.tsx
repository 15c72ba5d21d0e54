import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayStart, getNextDayStart, getYear, toDateKey } from '../../../domain/dates';
import { getEntryDateRange } from '../../../domain/entryDates';
import type { RecordType } from '../../../domain/records/healthRecord';
import type { RecordInput } from '../../../domain/records/recordSchema';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { useToday } from '../../../hooks/ui/useDeviceStatus';
import { useServices } from '../../../hooks/ui/useServices';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { RowError } from './RowError';

/** Wide enough for the longest Japanese value beside the field's icon. */
const MIN_FIELD_WIDTHS = { date: 136, dateWithYear: 196, time: 104 };

export function RecordTimeFields({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { clock } = useServices().platform;
  const { startDate, endDate } = getEntryDateRange(useToday());
  const { field } = useController<RecordInput, 'recordedAt'>({ name: 'recordedAt' });
  const { value, onChange } = field;
  const showsYear = getYear(toDateKey(value)) !== getYear(endDate);
  const isCheckup = type === 'checkup';
  const error = useRecordFieldError('recordedAt');
  return (
    <>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <View style={!isLargeText && (showsYear ? styles.dateWithYear : styles.date)}>
          <DateTimeField
            mode="date"
            label={t(isCheckup ? 'recordForm.checkupDate' : 'recordForm.date')}
            value={value}
            minimum={getDayStart(startDate)}
            maximum={getNextDayStart(endDate) - 1}
            // The picker keeps the time of day, which may not have come yet today.
            onChange={(time) => onChange(Math.min(time, clock.getTime()))}
          />
        </View>
        {!isCheckup && (
          <View style={!isLargeText && styles.time}>
            <DateTimeField
              mode="time"
              label={t('recordForm.time')}
              value={value}
              onChange={onChange}
            />
          </View>
        )}
      </View>
      {error !== undefined && <RowError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  date: { flexGrow: 3, flexBasis: MIN_FIELD_WIDTHS.date },
  dateWithYear: { flexGrow: 3, flexBasis: MIN_FIELD_WIDTHS.dateWithYear },
  time: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTHS.time },
});
