import { getLocalizedName, type Language } from '../language';
import type { LegalSection } from './LegalSection';
import { getPrivacyPolicy } from './privacyPolicy';
import { getTermsOfUse } from './termsOfUse';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface Operator {
  prefecture: { name: string; nameEn: string };
  contactEmail: string;
}

/** The app and the public web page show the same text. */
export function getLegalSections(
  documentId: LegalDocumentId,
  language: Language,
  { prefecture, contactEmail }: Operator,
): LegalSection[] {
  const getDocument = documentId === 'terms' ? getTermsOfUse : getPrivacyPolicy;
  return getDocument(getLocalizedName(prefecture, language), contactEmail)[language];
}
