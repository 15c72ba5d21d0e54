import type { Notice } from '../notices/notice';
import type { VersionedInput, VersionedResult } from './versioned';

export interface NoticeList {
  /** The resident's notices and private messages, newest first. */
  notices: Notice[];
  /** Equals the overview's `noticesRevision` while this list is current. */
  revision: string | null;
}

export type ListNoticesResult = VersionedResult<NoticeList>;

export interface NoticeCallables {
  listNotices: { input: VersionedInput; result: ListNoticesResult };
}
