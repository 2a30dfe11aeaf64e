import { load } from 'cheerio';
import { describe, expect, it } from 'vitest';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function fetchPage(path: string) {
  return load((await server.visitor.get(path).set('Accept-Language', 'en').expect(200)).text);
}

describe('GET /e/:id', () => {
  it('describes the event in Open Graph tags, in Istanbul time', async () => {
    const { id } = await createListedEvent(server, { imageUrls: ['https://cdn.example/poster.jpg'] });
    const page = await fetchPage(`/e/${id}`);
    expect(page('meta[property="og:image"]').attr('content')).toBe('https://cdn.example/poster.jpg');
    expect(page('meta[property="og:description"]').attr('content')).toMatch(
      /January 15, 2027.*21:00 · Zorlu PSM, İstanbul/,
    );
  });

  it('links to the event in the app, also when a messenger appended a parameter', async () => {
    const { id } = await createListedEvent(server);
    expect((await fetchPage(`/e/${id}?fbclid=abc`))('a').attr('href')).toBe(`fuaye://e/${id}`);
  });

  it('keeps markup in a title as text', async () => {
    const title = '"><script>alert(1)</script>';
    const { id } = await createListedEvent(server, { title: { tr: title } });
    const page = await fetchPage(`/e/${id}`);
    expect([page('h1').text(), page('meta[property="og:title"]').attr('content')]).toEqual([title, title]);
  });

  it('answers 404 for a hidden event', async () => {
    const { id } = await createListedEvent(server, { isHidden: true });
    expect((await server.visitor.get(`/e/${id}`)).status).toBe(404);
  });
});
