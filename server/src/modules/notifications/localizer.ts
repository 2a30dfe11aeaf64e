import { createInstance } from 'i18next';
import { createPriceFormatter } from '../../text/priceFormatter.ts';
import { LANGUAGES, type Language } from '../../vocabulary.ts';
import { de } from './locales/de.ts';
import { en } from './locales/en.ts';
import { es } from './locales/es.ts';
import { fr } from './locales/fr.ts';
import { ru } from './locales/ru.ts';
import { tr } from './locales/tr.ts';

export const TRANSLATIONS: Record<Language, Record<string, string>> = { tr, en, de, fr, es, ru };

type StripPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type TranslationKey = StripPluralSuffix<keyof typeof en>;

export interface Localizer {
  language: Language;
  translate: (key: TranslationKey, values?: Record<string, string | number>) => string;
  formatDay(instant: Date): string;
  formatTime(instant: Date): string;
  formatDayAndTime(instant: Date): string;
  formatPrice(priceKurus: number): string;
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  // The output is plain text, never HTML.
  interpolation: { escapeValue: false },
});

function createLocalizer(language: Language): Localizer {
  const locale = language === 'en' ? 'en-GB' : language;
  const timeZone = 'Europe/Istanbul';
  const dayFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { timeZone, hour: '2-digit', minute: '2-digit' });
  return {
    language,
    translate: (key, values) => i18n.t(key, { ...values, lng: language }),
    formatDay: (instant) => dayFormat.format(instant),
    formatTime: (instant) => timeFormat.format(instant),
    formatDayAndTime: (instant) => `${dayFormat.format(instant)}, ${timeFormat.format(instant)}`,
    formatPrice: createPriceFormatter(locale),
  };
}

const localizers = Object.fromEntries(LANGUAGES.map((language) => [language, createLocalizer(language)]));

export function getLocalizer(language: Language): Localizer {
  return localizers[language]!;
}
