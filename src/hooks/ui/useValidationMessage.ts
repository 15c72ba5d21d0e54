import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Bounds, ValidationCode } from '../../domain/validation';

/** Translates a field's `ValidationCode`. `bounds` fills in the range and length messages. */
export function useValidationMessage(
  error: FieldError | undefined,
  bounds?: Bounds,
): string | undefined {
  const { t } = useTranslation();
  if (error === undefined) return undefined;
  return t(`validation.${error.message as ValidationCode}`, { ...bounds });
}
