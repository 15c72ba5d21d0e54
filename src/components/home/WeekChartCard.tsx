import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTrailingRange, listDates } from '../../domain/dates';
import { useToday } from '../../hooks/useDeviceStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useSteps } from '../../hooks/useLocalData';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { HeaderRow } from '../HeaderRow';
import { StepBarChart } from './StepBarChart';

const DAY_COUNT = 7;

export function WeekChartCard({ goal }: { goal: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const range = getTrailingRange(useToday(), DAY_COUNT);
  const storedDays = useSteps(range);

  const days = listDates(range).map((date) => ({ date, steps: storedDays.get(date)?.steps ?? 0 }));
  const goalDayCount = days.filter(({ steps }) => steps >= goal).length;
  const summary = days
    .map(
      ({ date, steps }) =>
        `${formatter.formatRelativeDate(date)} ${t('units.stepCount', { count: steps })}`,
    )
    .join('; ');

  return (
    <Card>
      <HeaderRow>
        <AppText role="heading" variant="heading">
          {t('home.lastWeek')}
        </AppText>
        {goalDayCount > 0 && (
          <Badge icon={Flame} color="primary" label={t('home.goalDays', { count: goalDayCount })} />
        )}
      </HeaderRow>
      <View accessible role="img" aria-label={summary}>
        <StepBarChart days={days} goal={goal} />
      </View>
    </Card>
  );
}
