import { getLocales } from 'expo-localization';
import type { Language } from '../api/generated';

export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ru: 'Русский',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of the phone's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode as Language);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}
