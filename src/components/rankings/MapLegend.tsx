import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';

/** `shades` are colours, from that of the fewest steps to that of the most. */
export function MapLegend({ shades }: { shades: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
        {t('rankings.map.fewer')}
      </AppText>
      {shades.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
        {t('rankings.map.more')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.xl, height: SPACING.md, borderRadius: SPACING.xs },
});
