import escapeHtml from 'escape-html';
import type { Config } from '../../config.ts';
import { renderHtmlPage } from '../../http/htmlPage.ts';
import { accountDeletion } from './documents/accountDeletion.ts';
import { privacy } from './documents/privacy.ts';
import { terms } from './documents/terms.ts';
import {
  LEGAL_DOCUMENT_IDS,
  type LegalDocumentId,
  type LegalLanguage,
  type LegalSection,
  type TranslatedDocument,
} from './legalDocument.ts';

const DOCUMENTS: Record<LegalDocumentId, TranslatedDocument> = {
  terms,
  privacy,
  'account-deletion': accountDeletion,
};

const LABELS = {
  tr: { operator: 'İşletmeci ve iletişim', otherLanguage: 'en', otherLanguageName: 'English' },
  en: { operator: 'Operator and contact', otherLanguage: 'tr', otherLanguageName: 'Türkçe' },
};

const STYLES = `
  h1 + p { font-size: 1.1rem }
  h2 { margin: 32px 0 0; font-size: 1.15rem }
  ul { margin: 0; padding-left: 20px }
  a, li::marker { color: var(--accent) }
  header a, nav a { padding: 10px 0 }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 32px; padding-top: 8px; border-top: 1px solid var(--line) }`;

export function renderLegalPage(
  config: Config,
  documentId: LegalDocumentId,
  language: LegalLanguage,
): string {
  const { title, summary, sections } = DOCUMENTS[documentId][language];
  const { operator, otherLanguage, otherLanguageName } = LABELS[language];
  const email = escapeHtml(config.OPERATOR_EMAIL);
  const links = LEGAL_DOCUMENT_IDS.filter((id) => id !== documentId).map(
    (id) => `<a href="/legal/${id}?language=${language}">${escapeHtml(DOCUMENTS[id][language].title)}</a>`,
  );
  return renderHtmlPage({
    language,
    title,
    styles: STYLES,
    body: `<header><strong>Fuaye</strong><a href="?language=${otherLanguage}" lang="${otherLanguage}">${otherLanguageName}</a></header>
<main>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(summary)}</p>
${sections.map(renderSection).join('\n')}
<h2>${operator}</h2>
<p>${escapeHtml(config.OPERATOR_NAME)}<br><a href="mailto:${email}">${email}</a></p>
</main>
<nav>${links.join('')}</nav>`,
  });
}

function renderSection({ heading, blocks }: LegalSection): string {
  const body = blocks.map((block) =>
    typeof block === 'string'
      ? `<p>${escapeHtml(block)}</p>`
      : `<ul>${block.map((item) => `<li>${escapeHtml(item)}</li>`).join('')}</ul>`,
  );
  return `<h2>${escapeHtml(heading)}</h2>${body.join('')}`;
}
