import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getContestTitle } from '../../domain/contests/contest';
import { useUser } from '../../hooks/account/useAccount';
import { useContestList } from '../../hooks/contests/useContests';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { Chip } from '../ui/Chip';

/** Links to the resident's group and the current contests, in one line above the ranking. */
export function GroupRankingLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatter();
  const { groupId } = useUser();
  const { data } = useContestList();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon={Users}
        iconColor="cyan"
        label={t(groupId === null ? 'groups.menuPrompt' : 'rankings.ownGroup')}
        onPress={() => navigation.navigate('Group')}
      />
      {data?.current.map(({ contest }) => (
        <Chip
          key={contest.id}
          icon={Flag}
          iconColor="primary"
          label={getContestTitle(contest, language)}
          onPress={() => navigation.navigate('Contest', { contestId: contest.id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACING.sm } });
