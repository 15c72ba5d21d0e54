import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../domain/dates';
import type { OwnRank, RankingScope } from '../../domain/rankings/ranking';
import { useRowName } from '../../hooks/publicNames/useRowName';
import { useGapMessage } from '../../hooks/rankings/useGapMessage';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { RankedRow } from './RankedRow';

interface PinnedRowProps {
  ownRank: OwnRank;
  scope: RankingScope;
  range: DateRange;
  onPress: () => void;
}

export function PinnedRow({ ownRank, scope, range, onPress }: PinnedRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const getRowName = useRowName(scope);
  const gapMessage = useGapMessage(ownRank, scope, range);
  // With large text, a long name does not fit between the rank and the steps.
  const isNameOmitted = isLargeText && scope !== 'municipality';
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
      <RankedRow
        row={ownRank}
        name={isNameOmitted ? t(`rankings.ownShortNames.${scope}`) : getRowName(ownRank)}
        caption={gapMessage}
        isOwn
        isPinned
        onPress={onPress}
      />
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
});
