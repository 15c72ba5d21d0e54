import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TierProgress } from '../../domain/benefits/tier';
import { getLocalizedName } from '../../domain/language';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function TierProgressBar({ progress }: { progress: TierProgress }): ReactNode {
  const { t } = useTranslation();
  const name = getLocalizedName(progress.nextTier, usePreferences().language);
  return (
    <View style={styles.container}>
      <ProgressBar progress={progress.fraction} color="points" />
      <AppText color="onSurfaceVariant">
        {t('tiers.remaining', { name, points: progress.remainingPoints })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
