import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTierReached, listValidTiers, type Tier } from '../../domain/benefits/tier';
import { getLocalizedName } from '../../domain/language';
import { useUser } from '../../hooks/account/useAccount';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { CARD_TEXT_COLOR, getTierColors } from '../../theme/tierColors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TierProgressBar } from './TierProgressBar';

function TierMedal({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isReached = isTierReached(tier, useUser());
  const name = getLocalizedName(tier, usePreferences().language);
  const threshold = t('units.pointAmount', { points: tier.minPoints });
  const backgroundColor = isReached
    ? getTierColors(tier.id).shade
    : applyOpacity(colors.onSurfaceVariant, OPACITY.track);
  const align = isLargeText ? undefined : 'center';
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${threshold}, ${t(isReached ? 'tiers.reached' : 'tiers.notReached')}`}
      style={isLargeText ? styles.tierRow : styles.tierColumn}
    >
      <View style={[styles.medal, { backgroundColor }]}>
        {isReached ? (
          <Award color={CARD_TEXT_COLOR} size={ICON_SIZE.lg} />
        ) : (
          <Icon icon={Lock} color="onSurfaceVariant" size="lg" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" align={align}>
          {name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align={align}>
          {threshold}
        </AppText>
      </View>
    </View>
  );
}

/** The progress to the next tier, and every tier that has not expired. */
export function TierOverview({ tiers }: { tiers: Tier[] }): ReactNode {
  const { t } = useTranslation();
  const { progress } = useTierStatus(tiers);
  const validTiers = listValidTiers(tiers, useToday());
  if (validTiers.length === 0) return null;

  return (
    <>
      {progress ? (
        <TierProgressBar progress={progress} />
      ) : (
        <AppText color="onSurfaceVariant">{t('tiers.allReached')}</AppText>
      )}
      <View style={styles.tiers}>
        {validTiers.map((tier) => (
          <TierMedal key={tier.id} tier={tier} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tierColumn: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: SPACING.xs },
  tierRow: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  medal: { padding: SPACING.md, borderRadius: RADIUS.round },
  text: { flexShrink: 1 },
});
