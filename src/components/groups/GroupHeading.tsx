import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_RANKED_MEMBER_COUNT, type Group } from '../../domain/groups/group';
import { getPeriod } from '../../domain/periods';
import { useUser } from '../../hooks/account/useAccount';
import { useRanking } from '../../hooks/rankings/useRanking';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { InvitationButton, InvitationCard } from './Invitation';

function GroupRank(): ReactNode {
  const { t } = useTranslation();
  const period = getPeriod('week', useToday());
  const { data: ranking } = useRanking({ scope: 'group', period }, 'nearby');
  if (ranking === undefined) return null;

  return (
    <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
      {ranking?.ownRank
        ? t('groups.weekRank', {
            rank: ranking.ownRank.rank,
            rowCount: ranking.rowCount,
            avgSteps: ranking.ownRank.avgSteps,
          })
        : t('groups.awaitingRank')}
    </AppText>
  );
}

interface GroupHeadingProps {
  group: Group;
  memberCount: number;
}

/** The group's name, size and rank, and its invitation. */
export function GroupHeading({ group, memberCount }: GroupHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isOwner = group.ownerUserId === useUser().id;
  const missingMemberCount = MIN_RANKED_MEMBER_COUNT - memberCount;
  const hasEnoughMembers = missingMemberCount <= 0;

  return (
    <>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={isLargeText ? styles.fullWidthText : styles.text}>
          <AppText role="heading" variant="value">
            {group.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
            {t('groups.memberCount', { count: memberCount })}
            {isOwner && ` · ${t('groups.ownerNote')}`}
          </AppText>
          {hasEnoughMembers && !group.isExcludedFromRankings && <GroupRank />}
        </View>
        {hasEnoughMembers && <InvitationButton group={group} />}
      </View>
      {!hasEnoughMembers && (
        <InvitationCard group={group} missingMemberCount={missingMemberCount} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
  fullWidthText: { alignSelf: 'stretch' },
});
