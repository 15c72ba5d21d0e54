import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getFailureReason } from '../../services/backend/failure';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh. Without data, it renders the skeleton or the error. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error === null) return skeleton;
  return <ErrorState reason={getFailureReason(query.error)} onRetry={() => void query.refetch()} />;
}
