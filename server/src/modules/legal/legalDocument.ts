export type LegalLanguage = 'tr' | 'en';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'account-deletion'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface LegalSection {
  heading: string;
  /** A string is a paragraph and an array is a bulleted list. */
  blocks: (string | string[])[];
}

/** All strings are plain text. The page adds the operator's name and address as the last section. */
interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export type TranslatedDocument = Record<LegalLanguage, LegalDocument>;
