import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSeason } from '../../domain/home/calendar';
import { useHasManualSteps } from '../../hooks/steps/useHasManualSteps';
import { useHealthStatus } from '../../hooks/steps/useHealthStatus';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { useTodaySteps } from '../../hooks/steps/useTodaySteps';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { SourcesLink } from '../menu/SourcesLink';
import { StepMetrics } from '../steps/StepMetrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { GoalCelebration } from './GoalCelebration';
import { SeasonPicture } from './SeasonPicture';
import { StepAwardBadge } from './StepAwardBadge';
import { StepRing } from './StepRing';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const season = getSeason(useToday());
  const day = useTodaySteps();
  const goal = useStepGoal();
  const healthStatus = useHealthStatus();
  const hasManualSteps = useHasManualSteps();
  // Otherwise the full health banner is shown, which has its own button for manual entry.
  const offersManualEntry =
    (healthStatus === 'available' || hasManualSteps) && day?.source !== 'health';
  const label = day
    ? t('home.ringLabel', { steps: day.steps, goal })
    : t('home.ringEmptyLabel', { goal });

  return (
    <Card tint="primary" hasGradient style={styles.card}>
      <View
        style={[
          styles.ringSection,
          !day && styles.tallRingSection,
          isLargeText && styles.largeTextRingSection,
        ]}
      >
        <SeasonPicture season={season} />
        <Touchable label={label} onPress={() => navigation.navigate('StepHistory')}>
          <GoalCelebration isGoalMet={day !== undefined && day.steps >= goal}>
            <StepRing steps={day?.steps} goal={goal} />
          </GoalCelebration>
        </Touchable>
        {day && (
          <View style={[styles.badgeBackground, { backgroundColor: colors.surface }]}>
            <StepAwardBadge day={day} />
          </View>
        )}
      </View>
      <View style={[styles.metrics, !offersManualEntry && styles.metricsWithoutButton]}>
        <View>
          <StepMetrics metrics={day} isFirstInCard />
          <SourcesLink topic="estimates" />
        </View>
        {offersManualEntry && (
          <Button
            variant="secondary"
            label={t('manualSteps.title')}
            onPress={() => navigation.navigate('ManualSteps')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  ringSection: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingTop: SPACING.lg,
  },
  // A hint of two lines would cover the picture's mountains.
  largeTextRingSection: { paddingBottom: 2 * SPACING.xxl + SPACING.xl },
  tallRingSection: { paddingBottom: SPACING.xxl + SPACING.lg },
  // The badge is translucent, and a long one covers the picture's trees.
  badgeBackground: { maxWidth: '100%', borderRadius: RADIUS.pill },
  metrics: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  metricsWithoutButton: { paddingBottom: SPACING.xs },
});
