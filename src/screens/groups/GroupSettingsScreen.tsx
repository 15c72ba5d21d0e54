import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/ui/Confirmation';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { formatCode } from '../../domain/input';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useGroup } from '../../hooks/groups/useGroup';
import type { ScreenProps } from '../../navigation/routes';
import { leaveGroup, rotateJoinCode } from '../../services/groups/groupActions';

const ACTIONS = { rotateCode: rotateJoinCode, leave: leaveGroup };

export function GroupSettingsScreen({ navigation }: ScreenProps<'GroupSettings'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id: userId, groupId } = useUser();
  const { data: group, isFetching, isError, refetch } = useGroup();
  const [pendingAction, setPendingAction] = useState<keyof typeof ACTIONS | null>(null);
  const isOwner = group?.ownerUserId === userId;

  useEffect(() => {
    if (groupId === null && pendingAction === null) navigation.popTo('Group');
  }, [groupId, navigation, pendingAction]);

  function openLeaveDialog(): void {
    void refetch();
    setPendingAction('leave');
  }

  /** Depends on `memberCount` and `ownerUserId` only once they have been refetched. */
  function getLeaveMessage(): string {
    if (isFetching || isError) return t('groups.leave.unconfirmed');
    if (!isOwner) return t('groups.leave.asMember');
    return t(group.memberCount === 1 ? 'groups.leave.asLastMember' : 'groups.leave.asOwner');
  }

  function renderDialog(action: keyof typeof ACTIONS): ReactNode {
    const closeDialog = (): void => setPendingAction(null);
    const confirmation = {
      message: action === 'leave' ? getLeaveMessage() : t('groups.rotateCode.message'),
      confirmLabel: t(`groups.${action}.confirm`),
      successMessage: t(`groups.${action}.done`),
      runAction: () => ACTIONS[action](account),
    };
    return (
      <ConfirmationDialog
        title={t(`groups.${action}.title`)}
        confirmation={confirmation}
        onClose={closeDialog}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('groups.settings')} />}>
      {isOwner && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Pencil} color="primary" />}
            title={t('groups.rename')}
            subtitle={group.name}
            onPress={() => navigation.navigate('GroupName', { currentName: group.name })}
          />
          <ListRow
            leading={<IconTile icon={RefreshCw} color="blue" />}
            title={t('groups.rotateCode.action')}
            subtitle={formatCode(group.joinCode)}
            onPress={() => setPendingAction('rotateCode')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon={LogOut} color="error" />}
          title={t('groups.leave.action')}
          titleColor="error"
          onPress={openLeaveDialog}
        />
      </ListGroup>
      {pendingAction !== null && renderDialog(pendingAction)}
    </Screen>
  );
}
