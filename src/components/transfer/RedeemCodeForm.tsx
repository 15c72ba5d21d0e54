import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  credentialsSchema,
  MAX_PIN_ATTEMPT_COUNT,
  type TransferCredentials,
} from '../../domain/transfer';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { getFailureReason } from '../../services/failure';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FieldError } from '../form/FieldError';
import { FormExit } from '../form/FormExit';
import { IconHalo } from '../IconHalo';
import { Screen } from '../Screen';
import { PinField, TransferCodeField } from './CredentialFields';
import { TransferCard } from './TransferCard';

/** A whole screen. When the restore succeeds, the session replaces the navigator. */
export function RedeemCodeForm({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, platform } = useServices();
  const form = useSchemaForm(credentialsSchema, { code: '', pin: '' });
  const restore = useMutation({
    mutationFn: (credentials: TransferCredentials) => session.restoreAccount(credentials),
    onError: () => platform.playHaptic('error'),
  });
  const submitForm = form.handleSubmit((credentials) => restore.mutate(credentials));
  const failureMessage = useFailureMessage(restore.error);
  const failureReason = restore.error && getFailureReason(restore.error);
  const isRetry = failureReason === 'timeout' || failureReason === 'unreachable';

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldError message={failureMessage} />
          <Button
            label={t(isRetry ? 'common.retry' : 'restore.submit')}
            isBusy={restore.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <TransferCard kind="transfer">
        <AppText color="onSurfaceVariant">{t('restore.description')}</AppText>
      </TransferCard>
      <FormProvider {...form}>
        <TransferCodeField />
        <PinField
          name="pin"
          label={t('transfer.pin')}
          hint={t('restore.pinHint', { attemptCount: MAX_PIN_ATTEMPT_COUNT })}
        />
      </FormProvider>
      <Button
        variant="text"
        label={t('restore.help')}
        onPress={() => navigation.navigate('HelpTopic', { topic: 'transfer' })}
      />
      {failureReason === 'code_locked' && (
        <Dialog
          title={t('failure.code_locked')}
          message={t('restore.lockedMessage', { attemptCount: MAX_PIN_ATTEMPT_COUNT })}
          illustration={<IconHalo icon={LockKeyhole} color="warning" />}
          tint="warning"
          onClose={restore.reset}
        >
          <Button label={t('common.close')} onPress={restore.reset} />
        </Dialog>
      )}
      <FormExit isDirty={form.formState.isDirty} isSaved={false} />
    </Screen>
  );
}
