import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { CALENDAR_MAX_TEXT_SCALE } from '../ui/MonthCalendar';

export function StepCalendarLegend({ goal }: { goal: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <View style={[styles.disc, { backgroundColor: colors.primary }]} />
      <AppText variant="caption" color="onSurfaceVariant" maxScale={CALENDAR_MAX_TEXT_SCALE}>
        {t('stepHistory.legend', { goal })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  disc: { width: ICON_SIZE.sm, height: ICON_SIZE.sm, borderRadius: RADIUS.round },
});
