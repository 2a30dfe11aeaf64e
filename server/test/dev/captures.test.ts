import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/databaseAdmin.ts';
import { events } from '../../src/db/schema/events.ts';
import { offers } from '../../src/db/schema/offers.ts';
import { createDatabaseUrl, startDevEnvironment } from './support.ts';

const SOLR_DOCUMENT = {
  id: 'TEST1',
  sname: 'Erciyes Üçlüsü',
  svenue: 'Kadir Has Kongre Merkezi',
  city: ['Kayseri'],
  start: '2026-11-27T18:00:00Z',
  status: 's01_onsale',
  category: 'MUSIC',
  image_url: 'test.avif',
};
const MANIFEST = [{ method: 'GET', host: 'www.biletix.com', path: '/solr/tr/select/', file: 'solr.json' }];

const directory = await mkdtemp(join(tmpdir(), 'fuaye-captures-'));
await writeFile(join(directory, 'manifest.json'), JSON.stringify(MANIFEST));
await writeFile(
  join(directory, 'solr.json'),
  JSON.stringify({ response: { numFound: 1, docs: [SOLR_DOCUMENT] } }),
);
const server = await startDevEnvironment(createDatabaseUrl(), [
  '--captures-directory',
  directory,
  '--now',
  '2026-09-25T09:00:00Z',
]);

afterAll(async () => {
  await server.stop();
  await dropDatabase(server.context.config.DATABASE_URL);
  await rm(directory, { recursive: true });
});

test('ingests the recorded responses at the recorded time', async () => {
  const { body } = await server.api.get('/events?category=concert').expect(200);
  expect(body.items).toMatchObject([{ title: 'Erciyes Üçlüsü', startsAt: '2026-11-27T18:00:00.000Z' }]);
});

test('keeps the real offer and image URLs', async () => {
  expect(await server.database.select().from(offers)).toMatchObject([
    { url: 'https://www.biletix.com/performance/TEST1/001/TURKIYE/tr' },
  ]);
  expect(await server.database.select({ imageUrls: events.imageUrls }).from(events)).toContainEqual({
    imageUrls: ['https://www.biletix.com/static/images/live/event/eventimages/test.avif'],
  });
});

test('answers 404 for a path that the manifest lacks', async () => {
  await server.api.get('/dev/sites/www.biletix.com/robots.txt').expect(404);
});

test('names a directory without a manifest', async () => {
  const args = ['--captures-directory', join(directory, 'missing')];
  await expect(startDevEnvironment(createDatabaseUrl(), args)).rejects.toThrow(
    'must hold a valid manifest.json',
  );
});
