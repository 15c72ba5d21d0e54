import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { applyOpacity, OPACITY, type ColorToken } from '../../theme/colors';
import { CONTROL_HEIGHT, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { HeaderRow } from '../ui/HeaderRow';
import { RowText } from './RowText';

const AVATAR_COLORS: ColorToken[] = ['blue', 'purple', 'cyan', 'pink', 'points'];
const MAX_MEDAL_RANK = 3;
/** A rank of five digits needs the avatar's width. */
const MAX_RANK_WITH_AVATAR = 9999;
const LEADING_HIT_SLOP = { left: 120 };

export interface RankedRowProps {
  row: RankingRow;
  name: string;
  caption?: string;
  /** Shown in place of the steps, for a row without a rank. */
  status?: string;
  isOwn: boolean;
  hasAvatar?: boolean;
  onPress?: () => void;
}

function getRankColor({ row, status, isOwn }: RankedRowProps): ColorToken {
  if (isOwn) return 'primary';
  return status === undefined && row.rank <= MAX_MEDAL_RANK ? 'points' : 'onSurfaceVariant';
}

function getAvatarColor({ row, name, status, isOwn }: RankedRowProps): ColorToken | undefined {
  if (isOwn) return 'primary';
  if (status !== undefined || row.label === null) return 'onSurfaceVariant';
  return AVATAR_COLORS[(name.charCodeAt(0) + name.length) % AVATAR_COLORS.length];
}

/** The rank, the name and the steps side by side. In a narrow window, the avatar is omitted. */
function InlineRow(props: RankedRowProps): ReactNode {
  const { row, name, caption, status, hasAvatar = true, onPress } = props;
  const formatter = useFormatter();
  const isAvatarShown = !useIsNarrowWindow() && hasAvatar && row.rank <= MAX_RANK_WITH_AVATAR;
  const isRanked = status === undefined;
  const stepsText = status ?? formatter.formatNumber(row.avgSteps);

  return (
    <View style={styles.line}>
      <View aria-hidden style={[styles.line, styles.leading]}>
        <AppText
          variant="bodyStrong"
          color={getRankColor(props)}
          align="center"
          style={[styles.number, styles.rank]}
        >
          {isRanked ? formatter.formatNumber(row.rank) : '–'}
        </AppText>
        {isAvatarShown && <Avatar name={name} color={getAvatarColor(props)} />}
      </View>
      <RowText
        rank={isRanked ? row.rank : null}
        texts={[name, caption, stepsText]}
        onPress={onPress}
        hitSlop={LEADING_HIT_SLOP}
        style={[styles.line, styles.content]}
      >
        <View style={styles.details}>
          <RowName name={name} caption={caption} />
        </View>
        <AppText
          variant="bodyStrong"
          color={isRanked ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.number}
        >
          {stepsText}
        </AppText>
      </RowText>
    </View>
  );
}

/** The rank and the steps above the name, which has the row's full width. */
function StackedRow(props: RankedRowProps): ReactNode {
  const { row, name, caption, status, onPress } = props;
  const { t } = useTranslation();
  const isRanked = status === undefined;
  const stepsText = status ?? t('units.stepCount', { count: row.avgSteps });

  return (
    <RowText
      rank={isRanked ? row.rank : null}
      texts={[stepsText, name, caption]}
      onPress={onPress}
      style={styles.stack}
    >
      <HeaderRow>
        <AppText variant="bodyStrong" color={getRankColor(props)}>
          {isRanked ? t('rankings.rank', { rank: row.rank }) : '–'}
        </AppText>
        <AppText color={isRanked ? 'onSurface' : 'onSurfaceVariant'} style={styles.number}>
          {stepsText}
        </AppText>
      </HeaderRow>
      <RowName name={name} caption={caption} />
    </RowText>
  );
}

function RowName({ name, caption }: Pick<RankedRowProps, 'name' | 'caption'>): ReactNode {
  return (
    <>
      <AppText variant="bodyStrong" isInColumn>
        {name}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </>
  );
}

export function RankedRow(props: RankedRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const ownFill = { backgroundColor: applyOpacity(colors.primary, OPACITY.tintFill) };
  return (
    <View style={props.isOwn && ownFill}>
      {isLargeText ? <StackedRow {...props} /> : <InlineRow {...props} />}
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
  stack: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  details: { flex: 1 },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  rank: { minWidth: SPACING.xxl },
});
