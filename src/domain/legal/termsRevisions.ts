import { TERMS_VERSION, type User } from '../account/user';
import type { Language } from '../language';

interface TermsRevision {
  version: number;
  /** One sentence for each change from the previous version. */
  changes: Record<Language, string[]>;
}

/** One entry for each version from 2 to `TERMS_VERSION`, in ascending order. */
export const TERMS_REVISIONS: TermsRevision[] = [];

export function hasAcceptedCurrentTerms({ termsVersion = 1 }: Pick<User, 'termsVersion'>): boolean {
  return termsVersion >= TERMS_VERSION;
}

/** Returns the changes of every version after the accepted one. */
export function listTermsChanges(
  { termsVersion = 1 }: Pick<User, 'termsVersion'>,
  language: Language,
): string[] {
  const newRevisions = TERMS_REVISIONS.filter(({ version }) => version > termsVersion);
  return newRevisions.flatMap(({ changes }) => changes[language]);
}
