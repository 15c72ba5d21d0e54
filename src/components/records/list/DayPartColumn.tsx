import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EVENING_START_HOUR,
  getDayPart,
  getMissedMorningTime,
  type DayPart,
  type RecordTime,
} from '../../../domain/records/recordTime';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { TIME_SLOT_STYLES } from '../recordTypeStyles';

/** An Add button, or the start of the evening while a new reading would not be an evening one. */
function ReadingPlaceholder({ dayPart, now }: { dayPart: DayPart; now: RecordTime }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const style = [styles.placeholder, { borderColor: useTheme().colors.outline }];

  if (dayPart === 'evening' && getDayPart(now) !== 'evening') {
    return (
      <View style={style}>
        <AppText color="onSurfaceVariant">
          {t('records.eveningStart', { hour: EVENING_START_HOUR })}
        </AppText>
      </View>
    );
  }

  const readingTime = dayPart === 'morning' ? getMissedMorningTime(now) : null;
  return (
    <Touchable
      label={`${t(`records.slots.${dayPart}`)}, ${t('records.addReading')}`}
      onPress={() => navigation.navigate('AddRecord', { type: 'bp', readingTime })}
      style={style}
    >
      <Icon icon={Plus} color="primary" />
      <AppText variant="bodyStrong" color="primary">
        {t('records.addReading')}
      </AppText>
    </Touchable>
  );
}

interface DayPartColumnProps {
  dayPart: DayPart;
  entries: ReactElement[];
  now: RecordTime;
  canAddReading: boolean;
}

/** The morning or evening readings of a day card. */
export function DayPartColumn({
  dayPart,
  entries,
  now,
  canAddReading,
}: DayPartColumnProps): ReactNode {
  const { t } = useTranslation();
  const emptyState = canAddReading ? (
    <ReadingPlaceholder dayPart={dayPart} now={now} />
  ) : (
    <AppText color="onSurfaceVariant" style={styles.emptyText}>
      {t('records.noReading')}
    </AppText>
  );

  return (
    <View style={styles.column}>
      <View style={styles.title}>
        <Icon {...TIME_SLOT_STYLES[dayPart]} size="sm" />
        <AppText variant="captionStrong" color="onSurfaceVariant">
          {t(`records.slots.${dayPart}`)}
        </AppText>
      </View>
      {entries.length > 0 ? entries : emptyState}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  emptyText: { paddingVertical: SPACING.xs },
  placeholder: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
});
