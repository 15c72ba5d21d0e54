import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IssuedCode } from '../../domain/api/transfer';
import {
  newPinSchema,
  PIN_LENGTH,
  TRANSFER_CODE_LIFETIME_DAYS,
  type TransferCodeKind,
} from '../../domain/transfer/transfer';
import { useAccount } from '../../hooks/account/useAccount';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import { issueCode } from '../../services/transfer/issueCode';
import { SubmitFooter } from '../ui/form/SubmitFooter';
import { PinField } from './CredentialFields';
import { RecoveryCodeStatusBanner } from './RecoveryCodeStatusBanner';
import { TransferIntroduction } from './TransferIntroduction';
import { TransferLayout, type TransferHeader } from './TransferLayout';

interface IssueCodeFormProps {
  kind: TransferCodeKind;
  header: TransferHeader;
  onIssued: (issuedCode: IssuedCode) => void;
}

/** A whole screen, on which the resident chooses the PIN of a new code. */
export function IssueCodeForm({ kind, header, onIssued }: IssueCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useSchemaForm(newPinSchema, { pin: '', pinConfirmation: '' });
  const issue = useMutation({
    mutationFn: (pin: string) => issueCode(account, kind, pin),
    onSuccess: (issuedCode) => {
      account.platform.playHaptic('success');
      onIssued(issuedCode);
    },
  });
  const submitForm = form.handleSubmit(({ pin }) => issue.mutate(pin));

  return (
    <TransferLayout
      header={header}
      footer={
        <SubmitFooter
          label={t(`transfer.kinds.${kind}.issue`)}
          mutation={issue}
          onPress={() => void submitForm()}
        />
      }
    >
      {kind === 'recovery' && <RecoveryCodeStatusBanner />}
      <TransferIntroduction
        kind={kind}
        title={t(`transfer.kinds.${kind}.title`)}
        description={t(`transfer.kinds.${kind}.description`, {
          dayCount: TRANSFER_CODE_LIFETIME_DAYS,
        })}
      />
      <FormProvider {...form}>
        <PinField
          name="pin"
          nextName="pinConfirmation"
          label={t('transfer.pin')}
          hint={t('transfer.newPinHint', { pinLength: PIN_LENGTH })}
        />
        <PinField name="pinConfirmation" label={t('transfer.pinConfirmation')} />
      </FormProvider>
    </TransferLayout>
  );
}
