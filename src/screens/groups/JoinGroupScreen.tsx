import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvitedGroupBanner } from '../../components/groups/InvitedGroupBanner';
import { JoinCodeField } from '../../components/groups/JoinCodeField';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { joinCodeFormSchema } from '../../domain/groups/group';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { joinGroup } from '../../services/groups/groupActions';

interface JoinGroupFormProps {
  invitationCode: string | undefined;
  onOpenGroup: () => void;
}

function JoinGroupForm({ invitationCode, onOpenGroup }: JoinGroupFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { groupId } = useUser();
  const { showToast } = useToast();
  const form = useSchemaForm(joinCodeFormSchema, { joinCode: invitationCode ?? '' });
  const join = useMutation({
    mutationFn: (joinCode: string) => joinGroup(account, joinCode),
    onSuccess: () => showToast({ tone: 'success', message: t('groups.joined') }),
  });
  const submitForm = (): void => void form.handleSubmit(({ joinCode }) => join.mutate(joinCode))();
  const header = <StackHeader title={t('groups.joinTitle')} dismissAction="close" />;

  if (groupId !== null && join.isIdle) {
    const footer = <Button label={t('groups.invited.openOwnGroup')} onPress={onOpenGroup} />;
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          illustration="group"
          title={t('groups.invited.memberTitle')}
          message={t('groups.invited.memberMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('groups.join')} isBusy={join.isPending} onPress={submitForm} />}
    >
      {invitationCode !== undefined && !form.formState.isDirty && (
        <InvitedGroupBanner joinCode={invitationCode} />
      )}
      <FormProvider {...form}>
        <JoinCodeField
          attempt={join}
          onSubmit={submitForm}
          autoFocus={invitationCode === undefined}
        />
      </FormProvider>
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isSaved={join.isSuccess}
        onSaved={onOpenGroup}
      />
    </Screen>
  );
}

export function JoinGroupScreen({ route, navigation }: ScreenProps<'JoinGroup'>): ReactNode {
  const invitationCode = route.params?.joinCode;
  return (
    <JoinGroupForm
      // A second link replaces the parameters of the open screen.
      key={invitationCode}
      invitationCode={invitationCode}
      onOpenGroup={() => navigation.popTo('Group')}
    />
  );
}
