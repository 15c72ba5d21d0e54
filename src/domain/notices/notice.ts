import type { EpochMs } from '../dates';
import { getLocalizedName, type Language } from '../language';

export interface NoticeContent {
  title: string;
  titleEn?: string | null;
  body: string;
  bodyEn?: string | null;
  /** Shows a banner on Home until the resident has read it. */
  isUrgent?: boolean | null;
  /** Selects a button below the text. Only a private message has one. */
  action?: 'cancelDeletion';
}

/** A staff notice or a private message, as a resident receives it. */
export interface Notice extends NoticeContent {
  id: string;
  startsAt: EpochMs;
  endsAt?: EpochMs;
  url?: string | null;
  /** Absent for the whole prefecture. */
  municipalityId?: string | null;
  isPrivate?: true;
}

export function isNoticeExpired({ endsAt }: Notice, now: EpochMs): boolean {
  return endsAt !== undefined && now > endsAt;
}

export function getNoticeText(notice: Notice, field: 'title' | 'body', language: Language): string {
  return getLocalizedName({ name: notice[field], nameEn: notice[`${field}En`] }, language);
}
