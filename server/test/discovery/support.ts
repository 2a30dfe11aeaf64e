import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { TEST_NOW } from '../support/testServer.ts';

export function getStartAfterDays(dayCount: number) {
  return addMilliseconds(TEST_NOW, dayCount * DAY_MS);
}
