import type { UseQueryOptions } from '@tanstack/react-query';
import type { NoticeList } from '../../domain/api/notices';
import type { Versioned } from '../../domain/api/versioned';
import type { AccountStores } from '../account/AccountStores';
import { reloadUser } from '../account/reloadUser';
import { fetchVersioned } from '../backend/fetchVersioned';
import { PERMANENT_QUERY_NAMES } from '../storage/storageKeys';
import type { SyncEngine } from '../sync/SyncEngine';

const EMPTY_LIST: NoticeList = { notices: [], revision: null };

export function getNoticesQuery(stores: AccountStores): UseQueryOptions<Versioned<NoticeList>> {
  const { backend, user } = stores;
  return {
    queryKey: [PERMANENT_QUERY_NAMES.notices, user.get().id],
    async queryFn({ client, queryKey }) {
      const cachedList = client.getQueryData<Versioned<NoticeList>>(queryKey);
      const list = await fetchVersioned(cachedList, (input) =>
        backend.callFunction('listNotices', input),
      );
      // With an outdated `deletionDueAt`, a new deletion would be shown as cancelled.
      const hasDeletionMessage = list.notices.some(({ action }) => action === 'cancelDeletion');
      if (hasDeletionMessage && list !== cachedList) await reloadUser(stores);
      return list;
    },
    staleTime: 0,
  };
}

/** After each sync, refetches the notices if the overview's revision differs from the copy's. */
export function startNoticeSync(stores: AccountStores, sync: SyncEngine): void {
  const { queryClient, overview } = stores;
  const query = getNoticesQuery(stores);
  sync.store.subscribe(({ isSyncing, failureReason }) => {
    if (isSyncing || failureReason !== null) return;
    const { noticesRevision } = overview.get();
    const cachedRevision = queryClient.getQueryData<NoticeList>(query.queryKey)?.revision;
    if (noticesRevision === cachedRevision) return;
    if (noticesRevision === null && cachedRevision === undefined) {
      queryClient.setQueryData(query.queryKey, EMPTY_LIST);
    } else {
      void queryClient.prefetchQuery(query);
    }
  });
}
