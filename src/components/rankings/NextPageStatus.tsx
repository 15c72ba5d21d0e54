import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NextPage } from '../../hooks/rankings/usePagedRanking';
import { useFailureMessage } from '../../hooks/ui/useFailureMessage';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/form/FieldError';
import { Skeleton } from '../ui/Skeleton';

/** A skeleton while the next page loads. Otherwise a button, below the cause of any failure. */
export function NextPageStatus({ isLoading, error, loadPage }: NextPage): ReactNode {
  const { t } = useTranslation();
  const failureMessage = useFailureMessage(error);
  if (isLoading) return <Skeleton blocks={['row']} />;
  return (
    <>
      <FieldError message={failureMessage} />
      <Button
        variant="secondary"
        label={t(error === null ? 'rankings.showMore' : 'common.retry')}
        onPress={loadPage}
      />
    </>
  );
}
