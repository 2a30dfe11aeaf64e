import { LANGUAGES, type Language, type LocalizedText } from '../vocabulary.ts';

/** Falls back from `language` to Turkish, English and then any other language. */
export function selectText(
  texts: LocalizedText,
  language: Language,
): { text: string; language: Language } | null {
  for (const candidate of [language, ...LANGUAGES]) {
    const text = texts[candidate];
    if (text) return { text, language: candidate };
  }
  return null;
}
