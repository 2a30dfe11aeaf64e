import { readFileSync } from 'node:fs';

/** Reads a file that `npm run generate:places` wrote into data/. */
export function readDataFile<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(new URL(`../../../data/${fileName}`, import.meta.url), 'utf8')) as Value;
}
