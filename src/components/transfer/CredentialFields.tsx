import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PIN_LENGTH,
  TRANSFER_CODE_LENGTH,
  type TransferValidationCode,
} from '../../domain/transfer/transfer';
import { CODE_INPUT_PROPS } from '../ui/form/codeInputProps';
import { TextField, type TextFieldProps } from '../ui/form/TextField';

/** A whole code with its spaces fits a 320 dp phone up to this scale. */
const CODE_MAX_SCALE = 1.4;

type CredentialName = 'code' | 'pin' | 'pinConfirmation';

interface CredentialFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref' | 'error'
> {
  name: CredentialName;
  /** The field that the return key focuses, which the keyboard may be covering. */
  nextName?: CredentialName;
}

function CredentialField({ name, nextName, ...props }: CredentialFieldProps): ReactNode {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const validationCode = fieldState.error?.message as TransferValidationCode | undefined;
  const lengths = { codeLength: TRANSFER_CODE_LENGTH, pinLength: PIN_LENGTH };
  const returnKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    returnKeyType: 'next',
    inputAccessoryViewButtonLabel: t('common.continue'),
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={validationCode && t(`transfer.validation.${validationCode}`, lengths)}
      autoComplete="off"
      autoCorrect={false}
      {...returnKeyProps}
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
      nextName="pin"
      label={t('restore.code')}
      hint={t('restore.codeHint', { codeLength: TRANSFER_CODE_LENGTH })}
      maxScale={CODE_MAX_SCALE}
      {...CODE_INPUT_PROPS}
    />
  );
}
