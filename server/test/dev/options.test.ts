import { afterEach, expect, test, vi } from 'vitest';
import { parseDevOptions } from '../../dev/devOptions.ts';

const DATABASE_URL = 'postgres://fuaye@localhost/example';

afterEach(() => vi.useRealTimers());

test('needs no variable', () => {
  expect(parseDevOptions([], {}).config).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: expect.stringMatching(/:4000$/),
  });
});

test('passes the public URL, rate limits and log level through', () => {
  const variables = {
    PUBLIC_URL: 'http://localhost:81',
    READS_PER_MINUTE: '7',
    WRITES_PER_MINUTE: '3',
    LOG_LEVEL: 'debug',
  };
  expect(parseDevOptions([], variables).config).toMatchObject({
    ...variables,
    READS_PER_MINUTE: 7,
    WRITES_PER_MINUTE: 3,
  });
});

test('captures use a database of their own', () => {
  const { config } = parseDevOptions(['--captures-directory', 'captures'], { DATABASE_URL });
  expect(config.DATABASE_URL).toBe(`${DATABASE_URL}_captures`);
});

test('the clock starts at --now and runs on', () => {
  vi.useFakeTimers();
  const { clock } = parseDevOptions(['--now', '2026-09-25T09:00:00Z'], {});
  vi.advanceTimersByTime(90_000);
  expect(clock.getNow()).toEqual(new Date('2026-09-25T09:01:30Z'));
});

test('rejects a --now without a UTC offset', () => {
  expect(() => parseDevOptions(['--now', '2026-09-25T09:00'], {})).toThrow(
    '--now (2026-09-25T09:00) must be',
  );
});
