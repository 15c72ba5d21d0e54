import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { JOIN_CODE_LENGTH } from '../../domain/groups/group';
import { findInvitationCode } from '../../domain/groups/invitation';
import { normalizeCode } from '../../domain/input';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { Banner } from '../ui/Banner';
import { CODE_INPUT_PROPS } from '../ui/form/codeInputProps';
import { TextField } from '../ui/form/TextField';
import { ScanInvitationButton } from './ScanInvitationButton';

interface JoinCodeFieldProps {
  /** The last attempt to join. Its error is shown until the code is changed. */
  attempt: { variables: string | undefined; error: unknown };
  onSubmit: () => void;
  onChangeText?: (text: string) => void;
  autoFocus?: boolean;
}

/**
 * The `joinCode` field of the enclosing `FormProvider`, and a notice of what joining shares. A
 * scanned or pasted invitation link fills in its code.
 */
export function JoinCodeField({
  attempt,
  onSubmit,
  onChangeText,
  autoFocus,
}: JoinCodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'joinCode' });
  const { ref, value, onChange } = field;
  const isAttemptedCode = normalizeCode(value) === attempt.variables;
  const failureMessage = useFailureMessage(isAttemptedCode ? attempt.error : null);
  const lengthMessage = t('groups.joinCodeLength', { codeLength: JOIN_CODE_LENGTH });

  function setText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('groups.joinCode')}
        hint={t('groups.joinCodeHint', { codeLength: JOIN_CODE_LENGTH })}
        error={fieldState.invalid ? lengthMessage : failureMessage}
        variant="title"
        value={value}
        onChangeText={(text) => setText(findInvitationCode(text) ?? text)}
        onSubmitEditing={onSubmit}
        {...CODE_INPUT_PROPS}
        autoFocus={autoFocus}
      />
      <ScanInvitationButton onScan={setText} />
      <Banner
        icon={ShieldCheck}
        color="info"
        title={t('groups.privacyTitle')}
        message={t('groups.privacyMessage')}
      />
    </>
  );
}
