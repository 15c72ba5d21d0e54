import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getContestTitle } from '../../domain/contests/contest';
import { useUser } from '../../hooks/account/useAccount';
import { useContestList } from '../../hooks/contests/useContests';
import { usePhaseLabel } from '../../hooks/contests/usePhaseLabel';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Touchable } from '../ui/Touchable';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress: () => void;
}

function LinkRow({ icon, title, detail, onPress }: LinkRowProps): ReactNode {
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      <Icon icon={icon} color="primary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxScale={FIXED_TEXT_MAX_SCALE}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" size="sm" />
    </Touchable>
  );
}

/** Links to the current contests and the resident's group, above the group ranking. */
export function GroupRankingLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatter();
  const { isLargeText } = useTheme();
  const { groupId } = useUser();
  const getPhaseLabel = usePhaseLabel();
  const statuses = useContestList().data?.current ?? [];
  const openGroup = (): void => navigation.navigate('Group');

  // One row for each contest would leave no ranking row on the first screen. Group lists them too.
  if (isLargeText && statuses.length > 0) {
    return (
      <ListGroup>
        <LinkRow icon={Flag} title={t('contests.groupAndContests')} onPress={openGroup} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {statuses.map(({ contest, participation }) => (
        <LinkRow
          key={contest.id}
          icon={Flag}
          title={getContestTitle(contest, language)}
          detail={getPhaseLabel(contest, participation)}
          onPress={() => navigation.navigate('Contest', { contestId: contest.id })}
        />
      ))}
      <LinkRow
        icon={Users}
        title={t(groupId === null ? 'contests.openGroup' : 'rankings.ownGroup')}
        onPress={openGroup}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
