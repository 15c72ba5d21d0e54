import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnRank } from '../../domain/rankings/ownRank';
import type { RankingKey } from '../../domain/rankings/ranking';
import { useRowName } from '../../hooks/publicNames/useRowName';
import { useGapMessage } from '../../hooks/rankings/useGapMessage';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { RankedRow } from './RankedRow';

interface PinnedRowProps {
  rankingKey: RankingKey;
  ownRank: OwnRank;
}

export function PinnedRow({ rankingKey, ownRank }: PinnedRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const getRowName = useRowName(rankingKey.scope);
  const gapMessage = useGapMessage(ownRank);
  // With large text, a long nickname does not fit between the rank and the steps.
  const isNicknameOmitted = isLargeText && rankingKey.scope === 'individual';
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
      <RankedRow
        row={ownRank}
        name={isNicknameOmitted ? t('rankings.you') : getRowName(ownRank)}
        caption={gapMessage}
        isOwn
        isPinned
        onPress={() => navigation.navigate('NearbyRanks', rankingKey)}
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
