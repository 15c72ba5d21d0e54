import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFailureMessage } from '../../../hooks/ui/useFailureMessage';
import { FIXED_TEXT_MAX_SCALE } from '../../../theme/typography';
import { Button, type ButtonProps } from '../Button';
import { FieldError } from './FieldError';

interface SubmitFooterProps extends Omit<ButtonProps, 'isBusy'> {
  mutation: Pick<UseMutationResult, 'error' | 'isPending' | 'reset'>;
}

/** A submit button, with the cause of the last failure above it. */
export function SubmitFooter({ mutation, onPress, ...buttonProps }: SubmitFooterProps): ReactNode {
  const { error, isPending, reset } = mutation;
  const failureMessage = useFailureMessage(error);

  // On a small phone, the message and the keyboard together would cover the form.
  useEffect(() => {
    if (error === null) return;
    const subscription = Keyboard.addListener('keyboardDidShow', reset);
    return () => subscription.remove();
  }, [error, reset]);

  return (
    <>
      <FieldError message={failureMessage} maxScale={FIXED_TEXT_MAX_SCALE} />
      <Button
        {...buttonProps}
        isBusy={isPending}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      />
    </>
  );
}
