import { load } from 'cheerio/slim';
import { normalizeText } from '../../../text/normalizeText.ts';

/** PostgreSQL rejects NUL and lone surrogates; the others are invisible. */
const INVALID_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Control}\p{Surrogate}\u200B\uFEFF]/gu;
/** What lower-casing `İ` without the Turkish locale produces. */
const DOUBLE_DOTTED_I = 'i\u0307';
const BLOCK_SELECTOR = 'p, div, h1, h2, h3, h4, h5, h6, ul, ol, table, blockquote';
const MAX_HTML_LENGTH = 100_000;

export function cleanLine(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, '')
    .replaceAll(DOUBLE_DOTTED_I, 'i')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Keeps line breaks, with at most one blank line in a row. */
export function cleanParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Text without tags keeps its own line breaks. */
export function convertHtmlToText(html = ''): string {
  const source = html.slice(0, MAX_HTML_LENGTH);
  const $ = load(/<(p|br|div|li)\b/i.test(source) ? source.replace(/\s+/g, ' ') : source, null, false);
  $('script, style').remove();
  $('br').replaceWith('\n');
  $('li, tr').append('\n');
  $(BLOCK_SELECTOR).prepend('\n\n').append('\n\n');
  return cleanParagraphs($.text());
}

export function convertMarkdownToText(markdown = ''): string {
  return convertHtmlToText(markdown)
    .replace(/!\[[^[\]]*\]\([^()]*\)/g, '')
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/^#{1,6} |\*{2,3}|__/gm, '');
}

export function createSlug(text: string): string {
  return normalizeText(text).replaceAll(' ', '-');
}
