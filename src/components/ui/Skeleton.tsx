import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';

const BLOCK_HEIGHTS = { row: 64, card: 160, hero: 340 };

/** Placeholder blocks in the shape of the content that is loading. */
export function Skeleton({ blocks }: { blocks: (keyof typeof BLOCK_HEIGHTS)[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {blocks.map((block, index) => (
        <View
          key={index}
          style={[
            styles.block,
            {
              height: BLOCK_HEIGHTS[block],
              backgroundColor: colors.surfaceVariant,
              opacity: 1 - index / (blocks.length + 1),
            },
          ]}
        >
          {index === 0 && <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  block: { justifyContent: 'center', borderRadius: RADIUS.card },
});
