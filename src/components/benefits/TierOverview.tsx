import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTierPoints, isTierReached, type Tier } from '../../domain/benefits/tier';
import { getLocalizedName } from '../../domain/language';
import { useUser } from '../../hooks/account/useAccount';
import { useTierStatus } from '../../hooks/benefits/useTierStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { CARD_TEXT_COLOR } from '../../theme/tierColors';
import { AppText } from '../ui/AppText';
import { HeaderRow } from '../ui/HeaderRow';
import { ProgressBar } from '../ui/ProgressBar';
import { TierGradient } from './TierGradient';

/** Keeps a gap between a tier's name and its state in one row of a small phone. */
const MAX_TILE_TEXT_SCALE = 1.75;

function TierTile({ tier, isNext }: { tier: Tier; isNext: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isReached = isTierReached(tier, useUser());
  const name = getLocalizedName(tier, useFormatter().language);
  const threshold = t('units.pointAmount', { points: tier.minPoints });
  const textStyle = isReached && styles.reachedText;
  const borderColor = isNext ? colors.points : colors.outline;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${threshold}, ${t(isReached ? 'tiers.reached' : 'tiers.notReached')}`}
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        !isReached && [styles.unreachedTile, { borderColor }],
      ]}
    >
      {isReached && <TierGradient tier={tier} />}
      <AppText variant="bodyStrong" maxScale={MAX_TILE_TEXT_SCALE} style={textStyle}>
        {name}
      </AppText>
      <AppText variant="caption" maxScale={MAX_TILE_TEXT_SCALE} style={textStyle}>
        {isReached ? t('tiers.reached') : threshold}
      </AppText>
    </View>
  );
}

function RemainingPoints(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { openTiers, progress } = useTierStatus();
  if (openTiers.length === 0) return null;
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {progress
        ? t('tiers.remaining', {
            name: getLocalizedName(progress.nextTier, language),
            points: progress.remainingPoints,
          })
        : t('tiers.allReached')}
    </AppText>
  );
}

/** The tiers that today's points count towards, and the progress to the next of them. */
export function TierOverview({ balance }: { balance: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useUser();
  const { openTiers, currentTier, progress } = useTierStatus();
  const yearlyTier = openTiers.find(({ fiscalYear }) => fiscalYear);

  return (
    <>
      {yearlyTier ? (
        <View>
          <AppText color="onSurfaceVariant">{t('tiers.totalPoints')}</AppText>
          {balance}
        </View>
      ) : (
        <HeaderRow>
          {balance}
          <RemainingPoints />
        </HeaderRow>
      )}
      {yearlyTier && (
        <View accessible>
          <HeaderRow>
            <AppText color="onSurfaceVariant">
              {t('tiers.yearPoints', { year: yearlyTier.fiscalYear })}
            </AppText>
            <AppText variant="heading">
              {t('units.pointAmount', { points: getTierPoints(yearlyTier, user) })}
            </AppText>
          </HeaderRow>
        </View>
      )}
      {progress && <ProgressBar progress={progress.fraction} color="points" />}
      {yearlyTier && <RemainingPoints />}
      {openTiers.length > 0 && (
        <View style={styles.tiles}>
          {openTiers.map((tier) => (
            <TierTile key={tier.id} tier={tier} isNext={tier === progress?.nextTier} />
          ))}
        </View>
      )}
      {currentTier && !openTiers.includes(currentTier) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('tiers.earlierCard', {
            year: currentTier.fiscalYear,
            name: getLocalizedName(currentTier, formatter.language),
            date: formatter.formatDate(currentTier.validUntil, 'yearMonthDay'),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  wideTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  unreachedTile: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed' },
  reachedText: { color: CARD_TEXT_COLOR },
});
