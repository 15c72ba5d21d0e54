import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatBloodPressure,
  isAtOrAboveThreshold,
  type BloodPressure,
} from '../../domain/records/bloodPressure';
import { useThreshold } from '../../hooks/records/useThreshold';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';

/** Renders nothing unless `pressure` is at or above the resident's threshold. */
export function HighMark({ pressure }: { pressure: BloodPressure | null }): ReactNode {
  const { t } = useTranslation();
  const threshold = useThreshold();
  if (pressure === null || !isAtOrAboveThreshold(pressure, threshold)) return null;
  return (
    <AppText variant="captionStrong" color="warning">
      {`▲${t('records.high')}`}
    </AppText>
  );
}

interface PressureValueProps {
  /** Null shows a dash. */
  pressure: BloodPressure | null;
  variant: ComponentProps<typeof AppText>['variant'];
}

export function PressureValue({ pressure, variant }: PressureValueProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant}>{pressure ? formatBloodPressure(pressure) : '–'}</AppText>
      <HighMark pressure={pressure} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
