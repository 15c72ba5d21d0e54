import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTrailingRange, listDates, type DateRange } from '../../domain/dates';
import { changeGoal, countGoalDays, getGoalOnDate, isGoalDay } from '../../domain/steps/stepGoal';
import { useUser } from '../../hooks/account/useAccount';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { StepBarChart } from '../steps/StepBarChart';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DAY_COUNT = 7;

interface WeekChartCardProps {
  /** Defaults to the seven days that end today. */
  week?: DateRange;
  /** Previews the chart as it would be after saving this goal. */
  draftGoal?: number;
  onOpenHistory?: () => void;
}

export function WeekChartCard({ week, draftGoal, onOpenHistory }: WeekChartCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useUser();
  const today = useToday();
  const range = week ?? getTrailingRange(today, DAY_COUNT);
  const storedDays = useSteps(range);

  const days = listDates(range).map((date) => ({ date, steps: storedDays.get(date)?.steps ?? 0 }));
  const owner = draftGoal === undefined ? user : { ...user, ...changeGoal(user, draftGoal, today) };
  const goal = getGoalOnDate(owner, range.endDate);
  const hasGoalChanged = days.some(({ date }) => getGoalOnDate(owner, date) !== goal);
  const goalDayCount = countGoalDays(days, owner);
  const goalDaysText = t('home.goalDays', { count: goalDayCount });
  const summary = days
    .map(
      ({ date, steps }) =>
        `${formatter.formatRelativeDate(date)} ${t('units.stepCount', { count: steps })}`,
    )
    .join('; ');
  const bars = days.map((day) => ({
    label: day.date === today ? t('common.today') : formatter.formatDate(day.date, 'weekday'),
    steps: day.steps,
    isHighlighted: isGoalDay(day, owner),
  }));
  const chart = <StepBarChart bars={bars} referenceSteps={goal} />;

  return (
    <Card>
      <HeaderRow>
        <AppText role="heading" variant="heading">
          {t(week ? 'weeklySummary.chartTitle' : 'home.lastSevenDays')}
        </AppText>
        {goalDayCount > 0 && <Badge icon={Flame} color="primary" label={goalDaysText} />}
      </HeaderRow>
      {onOpenHistory ? (
        <Touchable role="img" label={summary} onPress={onOpenHistory}>
          {chart}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={summary}>
          {chart}
        </View>
      )}
      <HeaderRow>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(hasGoalChanged ? 'home.newGoalLine' : 'home.goalLine', { goal })}
        </AppText>
        {onOpenHistory && (
          <Touchable
            label={`${t('home.lastSevenDays')}, ${t('stepHistory.title')}`}
            onPress={onOpenHistory}
            style={styles.link}
          >
            <AppText variant="captionStrong" color="primary">
              {t('stepHistory.title')}
            </AppText>
            <Icon icon={ChevronRight} color="primary" size="sm" />
          </Touchable>
        )}
      </HeaderRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the card's height.
  link: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.md },
});
