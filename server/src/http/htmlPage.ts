import escapeHtml from 'escape-html';
import type { Language } from '../vocabulary.ts';

const BASE_STYLES = `
  :root { color-scheme: light dark; --page: #F4FAF8; --text: #0A1F2E; --body: #35505A; --accent: #05735D; --line: #DCE9E5 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #070B26; --text: #FFFFFF; --body: #C3CBF2; --accent: #2DF0C2; --line: #252E62 }
  }
  body { max-width: 40rem; margin: auto; padding: 8px 20px 32px; background: var(--page); color: var(--body); font: 1rem/1.6 system-ui, sans-serif }
  header { display: flex; align-items: center; justify-content: space-between; min-height: 48px }
  header strong { color: var(--accent); font-size: 1.25rem }
  h1, h2 { color: var(--text); line-height: 1.25 }
  h1 { margin: 16px 0 0; font-size: 1.7rem }
  p, li { margin: 8px 0 }`;

interface HtmlPage {
  language: Language;
  /** Plain text. */
  title: string;
  styles: string;
  /** Open Graph properties, as plain text. */
  openGraph?: Record<string, string | null>;
  /** Markup whose text the caller has escaped. */
  body: string;
}

export function renderHtmlPage({ language, title, styles, openGraph = {}, body }: HtmlPage): string {
  const metaTags = Object.entries(openGraph).map(([property, content]) =>
    content ? `<meta property="og:${property}" content="${escapeHtml(content)}">\n` : '',
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Fuaye</title>
${metaTags.join('')}<style>${BASE_STYLES}${styles}</style>
</head>
<body>
${body}
</body>
</html>`;
}
