import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listDates, type DateRange } from '../../domain/dates';
import { getGoalOnDate } from '../../domain/steps/stepGoal';
import { useUser } from '../../hooks/account/useAccount';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { CALENDAR_MAX_TEXT_SCALE } from '../ui/MonthCalendar';

export function StepCalendarLegend({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const user = useUser();
  const [goal, ...otherGoals] = new Set(listDates(range).map((date) => getGoalOnDate(user, date)));
  return (
    <View style={styles.legend}>
      <View style={[styles.disc, { backgroundColor: colors.primary }]} />
      <AppText variant="caption" color="onSurfaceVariant" maxScale={CALENDAR_MAX_TEXT_SCALE}>
        {otherGoals.length === 0
          ? t('stepHistory.legend', { goal })
          : t('stepHistory.changedGoalLegend')}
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
