import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayPart } from '../../../domain/records/recordTime';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { TIME_SLOT_STYLES } from '../recordTypeStyles';

interface DayPartColumnProps {
  dayPart: DayPart;
  entries: ReactElement[];
  /** Offered while the column is empty. */
  onAdd?: () => void;
}

/** The morning or evening readings of a day card. */
export function DayPartColumn({ dayPart, entries, onAdd }: DayPartColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`records.slots.${dayPart}`);

  const placeholder = onAdd ? (
    <Touchable
      label={`${title}, ${t('records.addReading')}`}
      onPress={() => onAdd()}
      style={[styles.addButton, { borderColor: colors.outline }]}
    >
      <Icon icon={Plus} color="primary" />
      <AppText variant="bodyStrong" color="primary">
        {t('records.addReading')}
      </AppText>
    </Touchable>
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
          {title}
        </AppText>
      </View>
      {entries.length > 0 ? entries : placeholder}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  emptyText: { paddingVertical: SPACING.xs },
  addButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
});
