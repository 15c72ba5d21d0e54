import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getDayStart, getNextDayStart, toDateKey } from '../../../domain/dates';
import { getEntryDateRange } from '../../../domain/entryDates';
import type { HealthRecord, RecordType } from '../../../domain/records/healthRecord';
import { getTimeSlot } from '../../../domain/records/recordDays';
import { toWallClockTime } from '../../../domain/records/recordTime';
import { useRecordFieldError } from '../../../hooks/records/useRecordFieldError';
import { useRecordTimeField } from '../../../hooks/records/useRecordTimeField';
import { useToday } from '../../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../../hooks/ui/useFormatter';
import { useScrollIntoView } from '../../../hooks/ui/useScrollIntoView';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { FieldError } from '../../ui/form/FieldError';
import { Icon } from '../../ui/Icon';
import { TIME_SLOT_STYLES } from '../recordTypeStyles';
import { FormRow } from './FormRow';

interface RecordTimeRowProps {
  type: RecordType;
  storedRecord?: HealthRecord;
}

/** States the time of the entry, and expands to its date and time pickers. */
export function RecordTimeRow({ type, storedRecord }: RecordTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { time, localToday, isPicked, pickWallClockTime } = useRecordTimeField(type, storedRecord);
  const { startDate } = getEntryDateRange(useToday());
  const error = useRecordFieldError(`${type}.pickedTime`);
  const [isOpened, setIsOpened] = useState(isPicked);
  const isExpanded = isOpened || error !== undefined;
  const pickersRef = useScrollIntoView((isExpanded && !isPicked) || error !== undefined, error);

  const wallClockTime = toWallClockTime(time);
  const slot = getTimeSlot(time);
  const text = t(`recordForm.timeSummaries.${type}`, {
    date: formatter.formatRelativeDate(toDateKey(wallClockTime), 'monthDay', localToday),
    time: formatter.formatTime(wallClockTime),
    slot: t(`seriesNames.${slot}`),
  });
  const isCheckup = type === 'checkup';
  const pickerProps = { value: wallClockTime, today: localToday, onChange: pickWallClockTime };

  return (
    <>
      <FormRow
        aria-expanded={isExpanded}
        icon={type === 'bp' ? TIME_SLOT_STYLES[slot].icon : Calendar}
        label={`${t('recordForm.changeTime')}, ${text}`}
        text={text}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpened(!isExpanded);
        }}
      >
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="onSurfaceVariant" />
      </FormRow>
      {isExpanded && (
        <View ref={pickersRef} style={styles.pickers}>
          <View style={[styles.fields, !isLargeText && styles.row]}>
            <View style={styles.field}>
              <DateTimeField
                {...pickerProps}
                mode="date"
                label={t(isCheckup ? 'recordForm.checkupDate' : 'recordForm.date')}
                minimum={getDayStart(startDate)}
                maximum={getNextDayStart(localToday) - 1}
              />
            </View>
            {!isCheckup && (
              <View style={styles.field}>
                <DateTimeField {...pickerProps} mode="time" label={t('recordForm.time')} />
              </View>
            )}
          </View>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { flexGrow: 1 },
});
