import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_RANKED_MEMBER_COUNT, type Group } from '../../domain/groups/group';
import { getPeriod } from '../../domain/periods';
import { useUser } from '../../hooks/account/useAccount';
import { useRanking } from '../../hooks/rankings/useRanking';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { IconTile } from '../ui/IconTile';
import { Quantity } from '../ui/Quantity';

function GroupRank(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const period = getPeriod('week', useToday());
  const { data } = useRanking({ scope: 'group', period }, 'nearby');
  if (data === null || data?.ownRank === null) {
    return <AppText color="onSurfaceVariant">{t('groups.awaitingRank')}</AppText>;
  }
  const ownRank = data?.ownRank;

  return (
    <Columns>
      <View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('rankings.weekRank')}
        </AppText>
        <Quantity
          value={ownRank && t('rankings.rank', { rank: ownRank.rank })}
          unit={data && t('rankings.groupTotal', { rowCount: data.rowCount })}
        />
      </View>
      <View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('groups.dailyAverage')}
        </AppText>
        <Quantity
          value={ownRank && formatter.formatNumber(ownRank.avgSteps)}
          unit={t('units.steps')}
        />
      </View>
    </Columns>
  );
}

export function GroupSummaryCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isOwner = group.ownerUserId === useUser().id;
  const missingMemberCount = MIN_RANKED_MEMBER_COUNT - group.memberCount;

  return (
    <Card tint="primary" hasGradient>
      <View style={styles.heading}>
        {!isLargeText && <IconTile icon={Users} color="primary" />}
        <View style={styles.title}>
          <AppText role="heading" variant="value">
            {group.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('groups.memberCount', { count: group.memberCount })}
            {isOwner && ` · ${t('groups.ownerNote')}`}
          </AppText>
        </View>
      </View>
      {missingMemberCount > 0 ? (
        <AppText>{t('groups.missingMembers', { count: missingMemberCount })}</AppText>
      ) : (
        <GroupRank />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
