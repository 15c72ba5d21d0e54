import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHealthStatus } from '../../hooks/steps/useHealthStatus';
import { useTodaySteps } from '../../hooks/steps/useTodaySteps';
import { SPACING } from '../../theme/dimensions';
import { StepMetrics } from '../steps/StepMetrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { GoalCelebration } from './GoalCelebration';
import { StepAwardBadge } from './StepAwardBadge';
import { StepRing } from './StepRing';

export function TodayCard({ goal }: { goal: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useTodaySteps();
  // In every other status, the health banner offers manual entry.
  const offersManualEntry = useHealthStatus() === 'available' && day?.source !== 'health';
  const label = day
    ? t('home.ringLabel', { steps: day.steps, goal })
    : t('home.ringEmptyLabel', { goal });
  const openHistory = (): void => navigation.navigate('StepHistory');

  return (
    <Card tint={day && 'primary'} hasGradient>
      <View style={styles.center}>
        <Touchable label={label} onPress={openHistory}>
          <GoalCelebration isGoalMet={day !== undefined && day.steps >= goal}>
            <StepRing steps={day?.steps} goal={goal} />
          </GoalCelebration>
        </Touchable>
        {day && <StepAwardBadge day={day} />}
      </View>
      <View style={styles.historyButton}>
        <IconButton
          icon={CalendarDays}
          color="onSurfaceVariant"
          label={t('stepHistory.title')}
          onPress={openHistory}
        />
      </View>
      <StepMetrics metrics={day} />
      {offersManualEntry && (
        <Button
          variant="secondary"
          label={t('manualSteps.title')}
          onPress={() => navigation.navigate('ManualSteps')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  historyButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
