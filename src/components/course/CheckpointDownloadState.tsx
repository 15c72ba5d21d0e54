import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/account/useAccount';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

/** Replaces the totals since sign-up until the phone has the checkpoint of the evicted months. */
export function CheckpointDownloadState(): ReactNode {
  const account = useAccount();
  const { failureReason } = useStore(account.courseCheckpoint.store);
  if (failureReason === null) return <Skeleton blocks={['card', 'row']} />;
  return (
    <ErrorState reason={failureReason} onRetry={() => void account.courseCheckpoint.update()} />
  );
}
