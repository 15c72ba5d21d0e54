import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { Button } from '../Button';
import { FieldError } from '../form/FieldError';
import { Skeleton } from '../Skeleton';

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
