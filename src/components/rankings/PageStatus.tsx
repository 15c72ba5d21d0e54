import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/form/FieldError';
import { Skeleton } from '../ui/Skeleton';

/** Stands in for a page that is loading, or states why it failed to load. */
export function PageStatus({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const failureMessage = useFailureMessage(error);
  if (failureMessage === undefined) return <Skeleton blocks={['row']} />;
  return (
    <>
      <FieldError message={failureMessage} />
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
