import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  credentialsSchema,
  MAX_PIN_ATTEMPT_COUNT,
  type TransferCredentials,
} from '../../domain/transfer/transfer';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { useServices } from '../../hooks/ui/useServices';
import { getFailureReason, isConnectionFailure } from '../../services/backend/failure';
import { Button } from '../ui/Button';
import { SubmitFooter } from '../ui/form/SubmitFooter';
import { UnsavedChangesGuard } from '../ui/form/UnsavedChangesGuard';
import { CodeLockedDialog } from './CodeLockedDialog';
import { PinField, TransferCodeField } from './CredentialFields';
import { RefusedCodeBanner } from './RefusedCodeBanner';
import { TransferIntroduction } from './TransferIntroduction';
import { TransferLayout, type TransferHeader } from './TransferLayout';

/** A whole screen. When the restore succeeds, the session replaces the navigator. */
export function RedeemCodeForm({ header }: { header: TransferHeader }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, platform } = useServices();
  const form = useSchemaForm(credentialsSchema, { code: '', pin: '' });
  const restore = useMutation({
    mutationFn: (credentials: TransferCredentials) => session.restoreAccount(credentials),
    onError: () => platform.playHaptic('error'),
  });
  const submitForm = form.handleSubmit((credentials) => restore.mutate(credentials));
  const failureReason = restore.error && getFailureReason(restore.error);

  function openHelp(): void {
    if (restore.isError) restore.reset();
    navigation.navigate('HelpTopic', { topic: 'transfer' });
  }

  return (
    <TransferLayout
      header={header}
      footer={
        <SubmitFooter
          label={t(isConnectionFailure(failureReason) ? 'common.retry' : 'restore.submit')}
          mutation={restore}
          onPress={() => void submitForm()}
        />
      }
    >
      <TransferIntroduction
        kind="transfer"
        title={t('restore.title')}
        description={t('restore.description')}
      />
      <FormProvider {...form}>
        <TransferCodeField />
        <PinField
          name="pin"
          label={t('transfer.pin')}
          hint={t('restore.pinHint', { attemptCount: MAX_PIN_ATTEMPT_COUNT })}
        />
      </FormProvider>
      {failureReason === 'invalid_credentials' && <RefusedCodeBanner />}
      <Button variant="text" label={t('restore.help')} onPress={openHelp} />
      {failureReason === 'code_locked' && (
        <CodeLockedDialog onClose={restore.reset} onOpenHelp={openHelp} />
      )}
      <UnsavedChangesGuard isDirty={form.formState.isDirty} />
    </TransferLayout>
  );
}
