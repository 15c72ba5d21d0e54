import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { UnsentEntriesNotice } from '../../components/transfer/UnsentEntriesNotice';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAccount } from '../../hooks/account/useAccount';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useServices } from '../../hooks/ui/useServices';
import { getFailureReason } from '../../services/backend/failure';
import { getSessionEndCause } from '../../services/session/sessionEnd';

/** Erases a revoked account from this phone, after listing any entries that exist only here. */
export function SessionEndedScreen(): ReactNode {
  const { session } = useServices();
  const account = useAccount();
  const { outbox } = useLocalData();
  const hasUnsentEntries = outbox.length > 0 && getSessionEndCause(account) === 'transfer';
  const { mutate: eraseAccount, error } = useMutation({
    mutationFn: () => session.eraseAccount(account),
  });

  useEffect(() => {
    if (!hasUnsentEntries) eraseAccount();
  }, [hasUnsentEntries, eraseAccount]);

  if (hasUnsentEntries && error === null) {
    return <UnsentEntriesNotice entries={outbox} onErase={eraseAccount} />;
  }
  return (
    <Screen>
      {error === null ? (
        <Skeleton blocks={['row', 'card', 'card']} />
      ) : (
        <ErrorState reason={getFailureReason(error)} onRetry={eraseAccount} />
      )}
    </Screen>
  );
}
