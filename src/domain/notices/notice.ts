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
