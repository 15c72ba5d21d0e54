import { LinearGradient } from 'expo-linear-gradient';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tier } from '../../domain/benefits/tier';
import { formatCode } from '../../domain/input';
import { getLocalizedName } from '../../domain/language';
import { useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { OPACITY } from '../../theme/colors';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { CARD_TEXT_COLOR, getTierColors } from '../../theme/tierColors';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { HeaderRow } from '../ui/HeaderRow';

const MIN_CARD_HEIGHT = 220;
const WATERMARK_SIZE = 180;
/** Keeps the card and the clock below it on one small screen, because staff check both. */
const MAX_TEXT_SCALE = 1.25;

function CardText(props: { variant: TextVariant; children: string }): ReactNode {
  return <AppText maxScale={MAX_TEXT_SCALE} style={styles.text} {...props} />;
}

function CardDetail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.detail}>
      <CardText variant="caption">{label}</CardText>
      <CardText variant="heading">{value}</CardText>
    </View>
  );
}

/** Shop staff see it, so it shows no health data. */
export function CardFace({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { nickname, cardNumber } = useUser();
  const { light, shade } = getTierColors(tier.id);
  return (
    <LinearGradient
      colors={[light, shade, light, shade]}
      locations={[0, 0.42, 0.58, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View aria-hidden style={styles.watermark}>
        <Footprints color={CARD_TEXT_COLOR} size={WATERMARK_SIZE} />
      </View>
      <HeaderRow>
        <View style={styles.brand}>
          <Footprints aria-hidden color={CARD_TEXT_COLOR} size={ICON_SIZE.lg} />
          <CardText variant="heading">{t('common.appName')}</CardText>
        </View>
        <CardText variant="bodyStrong">{nickname}</CardText>
      </HeaderRow>
      <CardText variant="display">{getLocalizedName(tier, formatter.language)}</CardText>
      <HeaderRow>
        <CardDetail label={t('benefitCard.cardNumber')} value={formatCode(cardNumber)} />
        <CardDetail
          label={t('benefitCard.validUntil')}
          value={formatter.formatDate(tier.validUntil, 'yearMonthDay')}
        />
      </HeaderRow>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: MIN_CARD_HEIGHT,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    top: SPACING.xxl,
    right: -SPACING.lg,
    opacity: OPACITY.tintFill,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { maxWidth: '100%' },
  text: { color: CARD_TEXT_COLOR },
});
