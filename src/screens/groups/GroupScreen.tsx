import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupDetails } from '../../components/groups/GroupDetails';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups';
import { useUser } from '../../hooks/useAccount';
import { useGroup } from '../../hooks/useGroup';
import type { ScreenProps } from '../../navigation/routes';

export function GroupScreen({ navigation }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const { groupId } = useUser();
  const query = useGroup();

  if (groupId === null) {
    const footer = (
      <>
        <Button label={t('groups.joinWithCode')} onPress={() => navigation.navigate('JoinGroup')} />
        <Button
          variant="secondary"
          label={t('groups.createTitle')}
          onPress={() => navigation.navigate('GroupName', {})}
        />
      </>
    );
    return (
      <Screen header={<StackHeader title={t('groups.title')} />} footer={footer}>
        <EmptyState
          icon={Users}
          title={t('groups.introductionTitle')}
          message={t('groups.introduction', { minMemberCount: MIN_RANKED_MEMBER_COUNT })}
        />
      </Screen>
    );
  }

  const isLoaded = query.data !== undefined;
  const settingsButton = isLoaded && (
    <IconButton
      icon={Ellipsis}
      label={t('groups.settings')}
      onPress={() => navigation.navigate('GroupSettings')}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('groups.title')} action={settingsButton} />}
      hasList={isLoaded}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={['card', 'row', 'hero']} />}>
        {(group) => <GroupDetails group={group} />}
      </QueryView>
    </Screen>
  );
}
