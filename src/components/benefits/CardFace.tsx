import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tier } from '../../domain/benefits/tier';
import { formatCode } from '../../domain/input';
import { getLocalizedName } from '../../domain/language';
import { useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { CARD_TEXT_COLOR, getTierColors, SAMPLE_TEXT_COLOR } from '../../theme/tierColors';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { HeaderRow } from '../ui/HeaderRow';
import { CardMotif } from './CardMotif';
import { TierGradient } from './TierGradient';

/** Keeps the card and the clock below it on one small screen, because staff check both. */
const MAX_TEXT_SCALE = 1.25;
/** On a narrower window, the tier's name is smaller, which leaves room for the motif. */
const MIN_WIDE_WINDOW_WIDTH = 360;

interface CardTextProps {
  variant: TextVariant;
  color?: string;
  children: string;
}

function CardText({ color = CARD_TEXT_COLOR, ...props }: CardTextProps): ReactNode {
  const maxScale = props.variant === 'display' ? 1 : MAX_TEXT_SCALE;
  return <AppText maxScale={maxScale} style={{ color }} {...props} />;
}

function CardDetail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.detail}>
      <CardText variant="caption">{label}</CardText>
      <CardText variant="bodyStrong">{value}</CardText>
    </View>
  );
}

function CardHeading({ tier, color }: { tier: Tier; color?: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { nickname } = useUser();
  const nameVariant = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH ? 'title' : 'display';
  const prefecture = getLocalizedName(useServices().config.prefecture, language);
  return (
    <>
      <HeaderRow>
        <CardText variant="bodyStrong" color={color}>
          {t('benefitCard.issuer', { prefecture })}
        </CardText>
        <CardText variant="bodyStrong" color={color}>
          {nickname}
        </CardText>
      </HeaderRow>
      <View style={styles.nameRow}>
        <CardText variant={nameVariant} color={color}>
          {getLocalizedName(tier, language)}
        </CardText>
        <CardMotif />
      </View>
    </>
  );
}

/** Shop staff see it, so it shows no health data. */
export function CardFace({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cardNumber } = useUser();
  return (
    <View style={styles.card}>
      <TierGradient tier={tier} />
      <CardHeading tier={tier} />
      <HeaderRow>
        <CardDetail label={t('benefitCard.cardNumber')} value={formatCode(cardNumber)} />
        <CardDetail
          label={t('benefitCard.validUntil')}
          value={formatter.formatDate(tier.validUntil, 'yearMonthDay')}
        />
      </HeaderRow>
    </View>
  );
}

/** Has no gradient, number or expiry, so that shop staff cannot mistake it for a card. */
export function SampleCardFace({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation();
  const { light, shade } = getTierColors(tier);
  return (
    <View style={[styles.card, styles.sample, { backgroundColor: light, borderColor: shade }]}>
      <CardHeading tier={tier} color={SAMPLE_TEXT_COLOR} />
      <View accessible style={styles.sampleNotice}>
        <View style={styles.sampleLabel}>
          <CardText variant="heading" color={light}>
            {t('benefitCard.sample')}
          </CardText>
        </View>
        <View style={styles.detail}>
          <CardText variant="captionStrong">{t('benefitCard.notReachedTitle')}</CardText>
          <CardText variant="caption">{t('benefitCard.sampleNotice')}</CardText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  detail: { maxWidth: '100%' },
  sample: { borderWidth: 2 * BORDER_WIDTH, borderStyle: 'dashed' },
  sampleNotice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  sampleLabel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: CARD_TEXT_COLOR,
  },
});
