import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { NoticeList } from '../../domain/api/notices';
import { MINUTE_MS } from '../../domain/dates';
import { isNoticeExpired, type Notice } from '../../domain/notices/notice';
import { getNoticesQuery } from '../../services/notices/noticesQuery';
import { isNoticeRead, markNoticesRead, READ_NOTICE_KEYS } from '../../services/notices/readState';
import { useAccount, useSetting } from '../account/useAccount';
import { useNow } from '../ui/useDeviceStatus';

interface NoticeGroups {
  /** Urgent ones first, then newest first. */
  unread: Notice[];
  read: Notice[];
}

/** Omits the notices that have expired since the copy was fetched. */
function useNoticeGroups(list: NoticeList | undefined, readKeys: string[]): NoticeGroups {
  const now = useNow(MINUTE_MS);
  const notices = (list?.notices ?? []).filter((notice) => !isNoticeExpired(notice, now));
  const unread = notices.filter((notice) => !isNoticeRead(notice, readKeys));
  return {
    unread: [
      ...unread.filter(({ isUrgent }) => isUrgent),
      ...unread.filter(({ isUrgent }) => !isUrgent),
    ],
    read: notices.filter((notice) => isNoticeRead(notice, readKeys)),
  };
}

/** Sends no request: each sync keeps the copy current. */
export function useUnreadNotices(): Notice[] {
  const { data } = useQuery({ ...getNoticesQuery(useAccount()), enabled: false });
  return useNoticeGroups(data, useSetting(READ_NOTICE_KEYS)).unread;
}

/** Marks the notices as read. The groups keep the read state that applied at mount. */
export function useNoticeList(): NoticeGroups & { query: UseQueryResult<NoticeList> } {
  const account = useAccount();
  const { settings, platform } = account;
  const query = useQuery(getNoticesQuery(account));
  const [initialReadKeys] = useState(() => settings.get(READ_NOTICE_KEYS));

  useEffect(() => {
    markNoticesRead(settings, query.data?.notices ?? []).catch((error: unknown) =>
      platform.crashReporter.reportError(error),
    );
  }, [settings, platform, query.data]);
  return { ...useNoticeGroups(query.data, initialReadKeys), query };
}
