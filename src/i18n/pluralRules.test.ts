it.each([
  [1, 'Через 1 день'],
  [2, 'Через 2 дня'],
  [5, 'Через 5 дней'],
  [21, 'Через 21 день'],
])('pluralises %d in Russian on an engine without Intl.PluralRules', (count, expectedText) => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    expect(require('./i18n').i18n.t('event.inDays', { count, lng: 'ru' })).toBe(expectedText);
  });
});
