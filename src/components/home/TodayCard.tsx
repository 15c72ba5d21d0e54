import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHealthStatus } from '../../hooks/useHealthStatus';
import { useTodaySteps } from '../../hooks/useTodaySteps';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../Button';
import { Card } from '../Card';
import { StepMetrics } from '../steps/StepMetrics';
import { StepAwardBadge } from './StepAwardBadge';
import { StepRing } from './StepRing';

export function TodayCard({ goal }: { goal: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useTodaySteps();
  // In every other status, the health banner offers manual entry.
  const offersManualEntry = useHealthStatus() === 'available' && day?.source !== 'health';
  const label = day ? t('home.ringLabel', { steps: day.steps, goal }) : t('home.ringEmptyLabel');

  return (
    <Card tint={day && 'primary'} hasGradient>
      <View style={styles.center}>
        <View accessible role="img" aria-label={label}>
          <StepRing steps={day?.steps} goal={goal} />
        </View>
        {day && <StepAwardBadge day={day} />}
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
  center: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xs },
});
