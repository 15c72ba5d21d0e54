import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/form/FormTextField';
import { UnsavedChangesGuard } from '../../components/ui/form/UnsavedChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { GROUP_NAME_LENGTH_BOUNDS, groupNameSchema } from '../../domain/groups/group';
import { useAccount } from '../../hooks/account/useAccount';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { createGroup, renameGroup } from '../../services/groups/groupActions';

/** Renames the group when the route has `currentName`, and creates one otherwise. */
export function GroupNameScreen({ route }: ScreenProps<'GroupName'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast } = useToast();
  const { currentName } = route.params;
  const isNew = currentName === undefined;

  const form = useSchemaForm(groupNameSchema, { name: currentName ?? '' });
  const save = useMutation({
    mutationFn: (name: string) => (isNew ? createGroup(account, name) : renameGroup(account, name)),
    onSuccess: () =>
      showToast({ tone: 'success', message: t(isNew ? 'groups.created' : 'groups.renamed') }),
  });
  const submitForm = (): void => void form.handleSubmit(({ name }) => save.mutate(name))();
  const failureMessage = useFailureMessage(save.error);
  const title = t(isNew ? 'groups.createTitle' : 'groups.rename');
  const submitLabel = t(isNew ? 'groups.create' : 'common.save');

  return (
    <Screen
      header={<StackHeader title={title} dismissAction="close" />}
      footer={<Button label={submitLabel} isBusy={save.isPending} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label={t('groups.name')}
          hint={t('groups.nameHint', { ...GROUP_NAME_LENGTH_BOUNDS })}
          bounds={GROUP_NAME_LENGTH_BOUNDS}
          error={failureMessage}
          onSubmitEditing={submitForm}
          autoFocus
        />
      </FormProvider>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={save.isSuccess} />
    </Screen>
  );
}
