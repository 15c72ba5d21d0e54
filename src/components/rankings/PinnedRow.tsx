import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../domain/dates';
import type { OwnRank, RankingScope } from '../../domain/rankings/ranking';
import { useRowName } from '../../hooks/publicNames/useRowName';
import { useGapMessage } from '../../hooks/rankings/useGapMessage';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowText } from './RowText';

/** Keeps the pinned row, which does not scroll, from covering the list on a small phone. */
export const PINNED_MAX_TEXT_SCALE = 1.3;

function Figure({ text, color }: { text: string; color?: ColorToken }): ReactNode {
  return (
    <AppText
      variant="bodyStrong"
      color={color}
      maxScale={PINNED_MAX_TEXT_SCALE}
      style={styles.figure}
    >
      {text}
    </AppText>
  );
}

interface PinnedRowProps {
  ownRank: OwnRank;
  scope: RankingScope;
  range: DateRange;
  onPress: () => void;
}

/** In a narrow window the figures share the name's line, so that the gap message has a full one. */
export function PinnedRow({ ownRank, scope, range, onPress }: PinnedRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const getRowName = useRowName(scope);
  const gapMessage = useGapMessage(ownRank, scope, range);
  const stepsText = useFormatter().formatNumber(ownRank.avgSteps);
  const stepsLabel = t('units.stepCount', { count: ownRank.avgSteps });
  // With large text, a long name does not fit between the rank and the steps.
  const isNameOmitted = isLargeText && scope !== 'municipality';
  const name = isNameOmitted ? t(`rankings.ownShortNames.${scope}`) : getRowName(ownRank);
  const rankFigure = <Figure text={t('rankings.rank', { rank: ownRank.rank })} color="primary" />;
  const stepsFigure = <Figure text={stepsText} />;

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
      <RowText
        rank={ownRank.rank}
        texts={isNarrow ? [name, stepsText, gapMessage] : [name, gapMessage, stepsLabel]}
        onPress={onPress}
        style={[styles.row, { backgroundColor: applyOpacity(colors.primary, OPACITY.tintFill) }]}
      >
        {!isNarrow && <View style={styles.rank}>{rankFigure}</View>}
        <View style={styles.fill}>
          <View style={styles.line}>
            {isNarrow && rankFigure}
            <AppText
              variant="bodyStrong"
              maxScale={PINNED_MAX_TEXT_SCALE}
              numberOfLines={3}
              style={styles.fill}
            >
              {name}
            </AppText>
            {isNarrow && stepsFigure}
          </View>
          <AppText variant="caption" color="onSurfaceVariant" maxScale={PINNED_MAX_TEXT_SCALE}>
            {gapMessage}
          </AppText>
        </View>
        {!isNarrow && stepsFigure}
        <Icon icon={ChevronRight} color="onSurfaceVariant" size="sm" />
      </RowText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: -SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rank: { minWidth: SPACING.xxl, alignItems: 'center' },
  fill: { flex: 1 },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
