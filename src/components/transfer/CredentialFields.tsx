import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PIN_LENGTH,
  TRANSFER_CODE_LENGTH,
  type TransferValidationCode,
} from '../../domain/transfer';
import { CODE_INPUT_PROPS } from '../form/codeInputProps';
import { TextField, type TextFieldProps } from '../form/TextField';

interface CredentialFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref' | 'error'
> {
  name: 'code' | 'pin' | 'pinConfirmation';
}

function CredentialField({ name, ...props }: CredentialFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const validationCode = fieldState.error?.message as TransferValidationCode | undefined;
  const lengths = { codeLength: TRANSFER_CODE_LENGTH, pinLength: PIN_LENGTH };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={validationCode && t(`transfer.validation.${validationCode}`, lengths)}
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Bound to the enclosing `FormProvider`. */
export function PinField(props: CredentialFieldProps): ReactNode {
  return <CredentialField keyboardType="number-pad" secureTextEntry {...props} />;
}

/** Bound to `code` in the enclosing `FormProvider`. */
export function TransferCodeField(): ReactNode {
  const { t } = useTranslation();
  return (
    <CredentialField
      name="code"
      label={t('restore.code')}
      hint={t('restore.codeHint', { codeLength: TRANSFER_CODE_LENGTH })}
      {...CODE_INPUT_PROPS}
    />
  );
}
