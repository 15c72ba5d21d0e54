import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContestCards } from '../../components/contests/ContestCards';
import { GroupDetails } from '../../components/groups/GroupDetails';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { MIN_RANKED_MEMBER_COUNT } from '../../domain/groups/group';
import { useUser } from '../../hooks/account/useAccount';
import { useGroup } from '../../hooks/groups/useGroup';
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
          illustration="group"
          title={t('groups.introductionTitle')}
          message={t('groups.introduction', { minMemberCount: MIN_RANKED_MEMBER_COUNT })}
        />
        <ContestCards />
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
