import { getRandomBytes } from 'expo-crypto';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

function createUuid(): ReturnType<Crypto['randomUUID']> {
  const bytes = getRandomBytes(UUID_TEMPLATE.length);
  const uuid = UUID_TEMPLATE.replace(/x/g, (_match, index: number) => (bytes[index]! % 16).toString(16));
  return uuid as ReturnType<Crypto['randomUUID']>;
}

/** In a browser expo-crypto calls `crypto.randomUUID`, which a page served over plain HTTP from another host lacks. */
export function installRandomUuid(): void {
  if (globalThis.crypto) globalThis.crypto.randomUUID ??= createUuid;
}
