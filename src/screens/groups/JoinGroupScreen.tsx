import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormExit } from '../../components/form/FormExit';
import { JoinCodeField } from '../../components/groups/JoinCodeField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { joinCodeFormSchema } from '../../domain/groups';
import { useAccount } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToast } from '../../hooks/useToast';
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
      <FormExit isDirty={form.formState.isDirty} isSaved={join.isSuccess} />
    </Screen>
  );
}
