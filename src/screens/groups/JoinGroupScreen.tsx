import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { JoinCodeField } from '../../components/groups/JoinCodeField';
import { Button } from '../../components/ui/Button';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { joinCodeFormSchema } from '../../domain/groups/group';
import { useAccount } from '../../hooks/account/useAccount';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import { joinGroup } from '../../services/groups/groupActions';

export function JoinGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useToast();
  const form = useSchemaForm(joinCodeFormSchema, { joinCode: '' });
  const join = useMutation({
    mutationFn: (joinCode: string) => joinGroup(account, joinCode),
    onSuccess: () => showToast({ tone: 'success', message: t('groups.joined') }),
  });
  const submitForm = (): void => void form.handleSubmit(({ joinCode }) => join.mutate(joinCode))();

  return (
    <Screen
      header={<StackHeader title={t('groups.joinTitle')} dismissAction="close" />}
      footer={<Button label={t('groups.join')} isBusy={join.isPending} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <JoinCodeField attempt={join} onSubmit={submitForm} autoFocus />
      </FormProvider>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={join.isSuccess} />
    </Screen>
  );
}
