import type { PreviewPhone } from '../PreviewPhone';

export const PINNED_ROW_LABEL = /^(\S+位|Rank \S+), .*(歩で|位との差|no\.|トップです|In the lead)/;

export function waitForPinnedRow({ page }: PreviewPhone): Promise<void> {
  return page.getByRole('button', { name: PINNED_ROW_LABEL }).waitFor();
}
