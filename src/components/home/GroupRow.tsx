import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useAccount';
import { usePhaseLabel } from '../../hooks/contests/usePhaseLabel';
import { useOverview } from '../../hooks/home/useOverview';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** The resident's group with its contest, or an invitation to join one. */
export function GroupRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = useUser();
  const { group, contest } = useOverview();
  const getPhaseLabel = usePhaseLabel();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';

  function getTitle(): string {
    if (groupId === null) return t('contests.home.joinTitle');
    return group?.id === groupId ? group.name : t('rankings.ownGroup');
  }

  function getSubtitle(): string {
    if (groupId === null) return t('contests.openGroup');
    if (contest?.groupId !== groupId) return t('contests.home.noContest');
    const { rank } = contest;
    const name = rank === null ? t('contests.title') : t('contests.home.rank', { rank });
    return [name, getPhaseLabel(contest)].join(separator);
  }

  return (
    <ListRow
      leading={<IconTile icon={Users} color="cyan" />}
      title={getTitle()}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Group')}
    />
  );
}
