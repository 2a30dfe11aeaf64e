import { matchesConfirmationWord } from './matchesConfirmationWord';

it.each([
  ['sil', 'SİL'],
  ['SIL', 'SİL'],
  [' Sil ', 'SİL'],
  ['löschen', 'LÖSCHEN'],
  ['Loeschen', 'LÖSCHEN'],
  ['удалить', 'УДАЛИТЬ'],
])('%j matches %s', (text, word) => {
  expect(matchesConfirmationWord(text, word)).toBe(true);
});

it.each(['', 'si', 'silme', 'delete'])('%j does not match SİL', (text) => {
  expect(matchesConfirmationWord(text, 'SİL')).toBe(false);
});
