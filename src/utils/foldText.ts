/** Folds case, diacritics and the Turkish dotless i, so that `IGDIR`, `ığdır` and `Iğdır` are equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .trim();
}
