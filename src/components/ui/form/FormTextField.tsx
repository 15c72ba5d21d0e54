import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Bounds } from '../../../domain/validation';
import { useValidationMessage } from '../../../hooks/ui/useValidationMessage';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  name: string;
  /** The schema's limits for this field, which its error message states. */
  bounds?: Bounds;
}

/** A `TextField` bound to the enclosing `FormProvider`. `error` shows when the value is valid. */
export function FormTextField({ name, bounds, error, ...props }: FormTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const validationMessage = useValidationMessage(fieldState.error, bounds);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={validationMessage ?? error}
      {...props}
    />
  );
}
