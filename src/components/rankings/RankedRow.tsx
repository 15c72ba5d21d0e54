import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { CONTROL_HEIGHT, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { RowContainer } from './RowContainer';

const AVATAR_COLORS: ColorToken[] = ['weight', 'checkup', 'diet', 'bloodPressure', 'points'];
/** A longer rank needs the avatar's width, and a limit on its own, to leave room for the name. */
const MAX_RANK_WITH_AVATAR = 9999;
const RANK_MAX_TEXT_SCALE = 1.3;
/** Keeps the pinned row, which does not scroll, from covering the list on a small phone. */
export const PINNED_MAX_TEXT_SCALE = 1.3;

export interface RankedRowProps {
  row: RankingRow;
  name: string;
  caption?: string;
  isOwn: boolean;
  isPinned?: boolean;
  onPress?: () => void;
}

function getAvatarColor(name: string): ColorToken | undefined {
  return AVATAR_COLORS[(name.charCodeAt(0) + name.length) % AVATAR_COLORS.length];
}

export function RankedRow({
  row,
  name,
  caption,
  isOwn,
  isPinned = false,
  onPress,
}: RankedRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();
  const maxScale = isPinned ? PINNED_MAX_TEXT_SCALE : undefined;
  const isStacked = isLargeText && !isPinned;
  const hasAvatar = !isLargeText && !isPinned && row.rank <= MAX_RANK_WITH_AVATAR;
  const ownFill = { backgroundColor: applyOpacity(colors.primary, OPACITY.tintFill) };

  return (
    <RowContainer
      row={row}
      name={name}
      caption={caption}
      onPress={onPress}
      style={[styles.row, isOwn && ownFill]}
    >
      <AppText
        variant="bodyStrong"
        color={isOwn ? 'primary' : 'onSurfaceVariant'}
        align="center"
        maxScale={RANK_MAX_TEXT_SCALE}
        style={styles.rank}
      >
        {formatter.formatNumber(row.rank)}
      </AppText>
      {hasAvatar && <Avatar name={name} color={isOwn ? 'primary' : getAvatarColor(name)} />}
      <View style={styles.details}>
        <View style={!isStacked && styles.nameAndSteps}>
          <AppText variant="bodyStrong" maxScale={maxScale} numberOfLines={isPinned ? 2 : 0}>
            {name}
          </AppText>
          <AppText
            variant={isStacked ? 'body' : 'bodyStrong'}
            maxScale={maxScale}
            style={styles.steps}
          >
            {isStacked
              ? t('units.stepCount', { count: row.avgSteps })
              : formatter.formatNumber(row.avgSteps)}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" maxScale={maxScale}>
            {caption}
          </AppText>
        )}
      </View>
      {isPinned && <Icon icon={ChevronRight} color="onSurfaceVariant" size="sm" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  rank: { flexShrink: 0, minWidth: SPACING.xxl, fontVariant: ['tabular-nums'] },
  details: { flex: 1 },
  nameAndSteps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  steps: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
