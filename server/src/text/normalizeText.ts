/**
 * Folds case, diacritics and punctuation, for matching and search.
 * İ, I and ı all become i, so `IŞIK`, `Işık` and `isik` are equal. Apostrophes join: `90'lar` is `90lar`.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('ı', 'i')
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}
