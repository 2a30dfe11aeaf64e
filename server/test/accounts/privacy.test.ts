import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { routes } from '../../src/routes.ts';
import { postMessage } from '../chat/support.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function createLoggedClient() {
  const lines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => lines.push(line) });
  return { client: supertest(createApp({ ...server.context, logger })), getLog: () => lines.join('') };
}

it("no GET route shows another user's Google id, push token or settings, even to a moderator", async () => {
  const host = await createMember(server, { displayName: 'Zeynep', googleSub: 'google-108234' });
  await host.api.patch('/me').send({ pushToken: 'push-5531' }).expect(200);
  const reader = await createMember(server, { isModerator: true });
  const meetup = await createMeetup(server, host, [reader]);
  await postMessage(host, meetup.id, 'Merhaba');

  const bodies: string[] = [];
  for (const { path } of routes.filter((route) => route.method === 'get' && route.path !== '/me'))
    for (const id of [meetup.id, host.id])
      bodies.push((await reader.api.get(path.replace(/:\w+/g, id))).text);

  expect(bodies.join()).toContain('Zeynep');
  expect(bodies.join()).not.toMatch(
    /google-108234|push-5531|"(googleSub|pushToken|homeCity|interests|notify\w+)"/,
  );
});

describe('the log', () => {
  it('holds no ID token, session token or push token', async () => {
    const { client, getLog } = createLoggedClient();
    const idToken = await server.googleIssuer.signIdToken({ sub: 'new' });
    const { token } = (await client.post('/auth/google').send({ idToken }).expect(200)).body;
    await client.patch('/me').auth(token, { type: 'bearer' }).send({ pushToken: 'push-5531' }).expect(200);

    expect(getLog()).toContain('/auth/google');
    for (const secret of [idToken, token, 'push-5531']) expect(getLog()).not.toContain(secret);
  });

  it('holds no message text when storing the message fails', async () => {
    const { client, getLog } = createLoggedClient();
    const host = await createMember(server);
    const meetup = await createMeetup(server, host);
    await server.database.execute(sql`alter table messages add constraint reject_all check (false)`);
    const { status } = await client
      .post(`/events/${meetup.id}/messages`)
      .auth(host.token, { type: 'bearer' })
      .send({ text: 'Kapıda bekliyorum' });
    await server.database.execute(sql`alter table messages drop constraint reject_all`);

    expect(status).toBe(500);
    expect(getLog()).toContain('reject_all');
    expect(getLog()).not.toContain('Kapıda');
  });
});
