import { normalizeText } from '../../text/normalizeText.ts';

/** Ranks for `findBest`: mixed case before all capitals or none, then more Turkish letters and apostrophes. */
export function rankSpelling(text: string): number[] {
  const isMixedCase = /\p{Lu}/u.test(text) && /\p{Ll}/u.test(text);
  return [Number(isMixedCase), text.match(/[çğıöşüâîûÇĞİÖŞÜ'’]/g)?.length ?? 0];
}

/** `Baba | Ankara` becomes `Baba`. */
export function removeCitySuffix(text: string, cityName: string): string {
  const [, name, suffix] = /^(.+?)\s*[|,–-]\s*(\p{L}+)$/u.exec(text) ?? [];
  return name && suffix && normalizeText(suffix) === normalizeText(cityName) ? name : text;
}
