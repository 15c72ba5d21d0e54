import { useEffect } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * Validates the whole form at each change after a submit. react-hook-form updates only the changed
 * field's error, but one pressure value can resolve the error of another.
 */
export function useRevalidation<Input extends FieldValues, Output>({
  control,
  formState: { isSubmitted },
  trigger,
}: UseFormReturn<Input, unknown, Output>): void {
  const values = useWatch({ control });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);
}
