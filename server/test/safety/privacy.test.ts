import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { routes } from '../../src/routes.ts';
import { startServer } from '../../src/server.ts';
import { postMessage } from '../chat/support.ts';
import { connectDevice } from '../notifications/actions.ts';
import { createMember } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { blockUser, createReportFixture, decideTarget, fileReports, postReport } from './support.ts';

const server = await startTestServer();

const PRIVATE_FIELDS =
  /"(googleSub|pushToken|notify\w+|interests|homeCity|language|isModerator|suspensionReason)"/;

describe('responses', () => {
  it("hold no other user's Google id, push token or settings, on any GET route or frame", async () => {
    const { author, guest, moderator: viewer, eventId, targets } = await createReportFixture(server);
    await author.api.patch('/me').send({ pushToken: 'push-5531' }).expect(200);
    await viewer.api.post(`/events/${eventId}/join`).expect(200);
    await viewer.api.put(`/favourites/${eventId}`).expect(204);
    const device = await connectDevice(server, viewer);
    await postMessage(author, eventId, 'Hello');
    await blockUser(viewer, await createMember(server));
    for (const target of Object.values(targets)) await fileReports([guest], target);
    await decideTarget(viewer, targets.message, 'dismiss');

    const bodies = [JSON.stringify([await device.collectPushes(), device.listFrames('message')])];
    for (const { method, path } of routes) {
      if (method === 'get' && path !== '/me')
        bodies.push((await viewer.api.get(path.replace(/:\w+/, eventId))).text);
    }

    expect(bodies.filter((body) => body.includes(author.id)).length).toBeGreaterThan(6);
    const text = bodies.join('\n');
    expect(text).not.toMatch(PRIVATE_FIELDS);
    for (const secret of [author.googleSub, guest.googleSub, 'push-5531']) expect(text).not.toContain(secret);
  });
});

describe('logs', () => {
  it.each([false, true])('hold no token, text or position when writes fail is %s', async (shouldFail) => {
    const { guest, eventId, targets } = await createReportFixture(server);
    const lines: string[] = [];
    const context = {
      ...server.context,
      logger: pino({ level: 'trace' }, { write: (line) => lines.push(line) }),
    };
    const loggedServer = await startServer(context, createApp(context));
    onTestFinished(() => loggedServer.stop());
    const url = `http://127.0.0.1:${loggedServer.port}`;
    // PostgreSQL quotes the refused row in the detail of a check violation.
    for (const table of shouldFail ? ['messages', 'reports'].map((name) => sql.identifier(name)) : []) {
      await server.database.execute(
        sql`alter table ${table} add constraint refuse_all check (false) not valid`,
      );
      onTestFinished(
        async () =>
          void (await server.database.execute(sql`alter table ${table} drop constraint refuse_all`)),
      );
    }

    const headers = { Authorization: `Bearer ${guest.token}`, 'Content-Type': 'application/json' };
    for (const [path, body] of Object.entries({
      [`/events/${eventId}/messages`]: { text: 'secret text' },
      '/reports': { ...targets.message, reason: 'spam', note: 'secret note' },
    })) {
      const { status } = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
      expect(status).toBe(shouldFail ? 500 : 201);
    }
    const client = await connectMember({ url }, guest);
    await client.requestReply({
      type: 'propose_point',
      eventId,
      lat: 40.98765,
      lng: 29.03456,
      note: 'secret point',
    });

    const log = lines.join('');
    expect(log).toContain('/reports');
    expect(log).not.toContain(guest.token);
    expect(log).not.toMatch(/secret|40\.98765|29\.03456/);
  });
});

describe('account deletion', () => {
  it.each(['author', 'guest'] as const)("leaves no moderation row with the %s's id or name", async (role) => {
    const fixture = await createReportFixture(server);
    const { guest, moderator, targets } = fixture;
    const { id, displayName, api } = fixture[role];
    for (const target of Object.values(targets))
      await postReport(guest, target, { note: 'Deniz insulted me, Ece' }).expect(201);
    await decideTarget(moderator, targets.user, 'suspend', 'Deniz sells fake tickets');

    await api.delete('/me').expect(204);

    const { rows } = await server.database.execute(sql`select item::text from reports item
      union all select item::text from moderation_cases item union all select item::text from moderation_actions item`);
    expect(rows).toHaveLength(7);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${id}|${displayName}`));
  });
});
