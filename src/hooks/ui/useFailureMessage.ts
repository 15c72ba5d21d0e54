import { useTranslation } from 'react-i18next';
import { getFailureReason } from '../../services/backend/failure';

/** Returns the translated cause of a query or mutation error, or undefined when `error` is null. */
export function useFailureMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error === null ? undefined : t(`failure.${getFailureReason(error)}`);
}
