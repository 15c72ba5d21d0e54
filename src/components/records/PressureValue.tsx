import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatBloodPressure,
  isAtOrAboveThreshold,
  type BloodPressure,
} from '../../domain/records/bloodPressure';
import { useThreshold } from '../../hooks/records/useThreshold';
import { SPACING } from '../../theme/dimensions';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';

interface PressureValueProps {
  /** Null shows a dash. */
  pressure: BloodPressure | null;
  variant: TextVariant;
}

/** A value at or above the resident's threshold is marked in words. */
export function PressureValue({ pressure, variant }: PressureValueProps): ReactNode {
  const { t } = useTranslation();
  const threshold = useThreshold();
  return (
    <View style={styles.row}>
      <AppText variant={variant}>{pressure ? formatBloodPressure(pressure) : '–'}</AppText>
      {pressure && isAtOrAboveThreshold(pressure, threshold) && (
        <AppText variant="captionStrong" color="warning">{`▲${t('records.high')}`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
