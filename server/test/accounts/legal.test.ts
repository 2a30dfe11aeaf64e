import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({
  OPERATOR_NAME: 'Kedi & <Fuaye> A.Ş.',
  OPERATOR_EMAIL: 'kedi@fuaye.example',
});

describe('GET /legal/:document', () => {
  it.each([
    ['terms', 'tr', 'Kullanım Koşulları'],
    ['terms', 'en', 'Terms of Use'],
    ['privacy', 'tr', 'Gizlilik Bildirimi'],
    ['privacy', 'en', 'Privacy Notice'],
    ['account-deletion', 'tr', 'Hesabını Silme'],
    ['account-deletion', 'en', 'Deleting Your Account'],
  ])('serves %s in %s', async (document, language, title) => {
    const { text } = await server.visitor
      .get(`/legal/${document}`)
      .query({ language })
      .expect('Content-Type', /html/);
    expect(text).toContain(`<h1>${title}</h1>`);
  });

  it("shows the operator's name and address as text", async () => {
    const { text } = await server.visitor.get('/legal/privacy');
    expect(text).toContain('Kedi &amp; &lt;Fuaye&gt; A.Ş.<br><a href="mailto:kedi@fuaye.example">');
  });

  it.each([
    ['tr-TR', 'tr'],
    ['de-DE', 'en'],
  ])('answers Accept-Language %s in %s', async (acceptLanguage, expectedLanguage) => {
    const { text } = await server.visitor.get('/legal/terms').set('Accept-Language', acceptLanguage);
    expect(text).toContain(`<html lang="${expectedLanguage}">`);
  });

  it('discloses the hash that is kept for a suspended account', async () => {
    expect((await server.visitor.get('/legal/privacy?language=en')).text).toContain(
      'keyed hash of its Google id',
    );
  });
});
