import type { Notice } from '../../domain/notices/notice';
import type { AccountSettings, Setting } from '../account/AccountSettings';

export const READ_NOTICE_KEYS: Setting<string[]> = { key: 'readNoticeKeys', defaultValue: [] };

const MAX_STORED_KEY_COUNT = 200;

/** Includes `startsAt`, so that a notice that staff publish again is unread again. */
export function getNoticeKey({ id, startsAt }: Notice): string {
  return `${id}_${startsAt}`;
}

export function isNoticeRead(notice: Notice, readKeys: string[]): boolean {
  return readKeys.includes(getNoticeKey(notice));
}

export async function markNoticesRead(settings: AccountSettings, notices: Notice[]): Promise<void> {
  const storedKeys = settings.get(READ_NOTICE_KEYS);
  if (notices.every((notice) => isNoticeRead(notice, storedKeys))) return;
  const keys = new Set([...notices.map(getNoticeKey), ...storedKeys]);
  await settings.set(READ_NOTICE_KEYS, [...keys].slice(0, MAX_STORED_KEY_COUNT));
}
