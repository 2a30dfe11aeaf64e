import { LANGUAGES } from './languages';
import { TRANSLATIONS } from './i18n';
import openApiDocument from '../../server/openapi.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out: a singular form may spell it as a word. */
function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{(?!count}})[^}]+}}|<\w+>/g))].sort();
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  it('has every key, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(new Set(texts.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  it('has the placeholders of the English text', () => {
    const mismatches = texts.filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !==
        String(listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')))),
    );
    expect(mismatches).toEqual([]);
  });

  it('shows the count in every plural form that covers several numbers', () => {
    const coversSeveralNumbers = (key: string) =>
      PLURAL_SUFFIX.test(key) && (language === 'ru' || !key.endsWith('_one'));
    const hasCountInEnglish = (key: string) =>
      englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))?.includes('{{count');
    expect(
      texts.filter(
        ([key, text]) => coversSeveralNumbers(key) && hasCountInEnglish(key) && !text.includes('{{count'),
      ),
    ).toEqual([]);
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has every iOS permission string', () => {
    expect(Object.keys(require(`./native/${language}.json`).ios).sort()).toEqual(
      Object.keys(require('./native/en.json').ios).sort(),
    );
  });
});

it('translates every error code of the API', () => {
  expect(Object.keys(TRANSLATIONS.en.errors)).toEqual(
    expect.arrayContaining(openApiDocument.components.schemas.ProblemCode.enum),
  );
});
