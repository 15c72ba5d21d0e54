import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { CONTROL_HEIGHT, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { RowText } from './RowText';

const AVATAR_COLORS: ColorToken[] = ['blue', 'purple', 'cyan', 'pink', 'points'];
const MAX_MEDAL_RANK = 3;
/** A rank of five digits needs the avatar's width. */
const MAX_RANK_WITH_AVATAR = 9999;
const RANK_MAX_TEXT_SCALE = 1.3;
const LEADING_HIT_SLOP = { left: 120 };
/** Keeps the pinned row, which does not scroll, from covering the list on a small phone. */
export const PINNED_MAX_TEXT_SCALE = 1.3;

export interface RankedRowProps {
  row: RankingRow;
  name: string;
  caption?: string;
  /** Shown in place of the steps, for a row without a rank. */
  status?: string;
  isOwn: boolean;
  isPinned?: boolean;
  hasAvatar?: boolean;
  onPress?: () => void;
}

function getAvatarColor(name: string): ColorToken | undefined {
  return AVATAR_COLORS[(name.charCodeAt(0) + name.length) % AVATAR_COLORS.length];
}

export function RankedRow({
  row,
  name,
  caption,
  status,
  isOwn,
  isPinned = false,
  hasAvatar = !isPinned,
  onPress,
}: RankedRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isLargeText } = useTheme();
  const maxScale = isPinned ? PINNED_MAX_TEXT_SCALE : undefined;
  const isStacked = isLargeText && !isPinned;
  const isAvatarShown = hasAvatar && !isLargeText && row.rank <= MAX_RANK_WITH_AVATAR;
  const isRanked = status === undefined;
  const rankText = isPinned
    ? t('rankings.rank', { rank: row.rank })
    : formatter.formatNumber(row.rank);
  const rankColor = isRanked && row.rank <= MAX_MEDAL_RANK ? 'points' : 'onSurfaceVariant';
  const avatarColor = isRanked && row.label !== null ? getAvatarColor(name) : 'onSurfaceVariant';
  const ownFill = { backgroundColor: applyOpacity(colors.primary, OPACITY.tintFill) };
  const stepsText = isStacked
    ? t('units.stepCount', { count: row.avgSteps })
    : formatter.formatNumber(row.avgSteps);

  return (
    <View style={[styles.line, isOwn && ownFill]}>
      <View aria-hidden style={[styles.line, styles.leading]}>
        <AppText
          variant="bodyStrong"
          color={isOwn ? 'primary' : rankColor}
          align="center"
          maxScale={RANK_MAX_TEXT_SCALE}
          style={[styles.number, styles.rank]}
        >
          {isRanked ? rankText : '–'}
        </AppText>
        {isAvatarShown && <Avatar name={name} color={isOwn ? 'primary' : avatarColor} />}
      </View>
      <RowText
        rank={isRanked ? row.rank : null}
        texts={[name, status ?? stepsText, caption]}
        onPress={onPress}
        hitSlop={LEADING_HIT_SLOP}
        style={[styles.line, styles.content]}
      >
        <View style={styles.details}>
          <View style={!isStacked && [styles.line, styles.nameAndSteps]}>
            <AppText variant="bodyStrong" maxScale={maxScale} numberOfLines={isPinned ? 3 : 0}>
              {name}
            </AppText>
            <AppText
              variant={isStacked ? 'body' : 'bodyStrong'}
              color={isRanked ? 'onSurface' : 'onSurfaceVariant'}
              maxScale={maxScale}
              style={styles.number}
            >
              {status ?? stepsText}
            </AppText>
          </View>
          {caption !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant" maxScale={maxScale}>
              {caption}
            </AppText>
          )}
        </View>
        {isPinned && <Icon icon={ChevronRight} color="onSurfaceVariant" size="sm" />}
      </RowText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { paddingLeft: SPACING.md },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  details: { flex: 1 },
  nameAndSteps: { justifyContent: 'space-between' },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  rank: { minWidth: SPACING.xxl },
});
