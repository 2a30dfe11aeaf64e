import { foldText } from './foldText';

/** Ignores casing, accents and surrounding spaces, so `sil` matches `SİL` and `loeschen` matches `LÖSCHEN`. */
export function matchesConfirmationWord(text: string, word: string): boolean {
  return [word, word.replace('Ö', 'OE')].some((spelling) => foldText(spelling) === foldText(text));
}
