import { describe, expect, it } from 'vitest';
import { createIngestionDriver, createListing } from '../ingestion/support.ts';
import { fetchNotifications, runDispatch } from '../notifications/actions.ts';
import { createListedEvent, createMember, type TestMember } from '../support/factories.ts';
import { connectMember } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createReportFixture,
  decideTarget,
  fetchQueue,
  fileReports,
  postDecision,
  undoAction,
} from './support.ts';

const server = await startTestServer();

async function fetchChanges(member: TestMember) {
  await runDispatch(server);
  return (await fetchNotifications(member)).flatMap(({ change }) => change ?? []);
}

async function createSuspensionFixture() {
  const fixture = await createReportFixture(server);
  await fileReports([fixture.guest], fixture.targets.message);
  return {
    ...fixture,
    suspendAuthor: () => decideTarget(fixture.moderator, fixture.targets.message, 'suspend'),
  };
}

describe('Hide', () => {
  it.each(['user', 'event', 'message'] as const)('withholds a %s until it is undone', async (targetType) => {
    const { guest, moderator, targets, isContentVisible } = await createReportFixture(server);
    await fileReports([guest], targets[targetType]);
    const action = await decideTarget(moderator, targets[targetType], 'hide');
    expect(await isContentVisible()).toBe(false);
    await undoAction(moderator, action);
    expect(await isContentVisible()).toBe(true);
  });

  it('keeps a listed event hidden after the next ingestion', async () => {
    const { ingestListings, ingestNextDay, selectOnlyEvent } = createIngestionDriver(server);
    const moderator = await createMember(server, { isModerator: true });
    await ingestListings(createListing('biletix'));
    const target = { targetType: 'event', targetId: (await selectOnlyEvent()).id } as const;
    await fileReports([await createMember(server)], target);
    await decideTarget(moderator, target, 'hide');
    await ingestNextDay(createListing('biletix', { priceMinKurus: 30_000 }), createListing('passo'));
    expect((await server.visitor.get('/events')).body.items).toEqual([]);
  });
});

describe('Suspend', () => {
  it('refuses the next HTTP request with the reason', async () => {
    const { author, suspendAuthor } = await createSuspensionFixture();
    await suspendAuthor();
    const { body } = await author.api.get('/me').expect(403);
    expect(body).toMatchObject({ code: 'account_suspended', reason: 'Fake tickets' });
  });

  it('closes an open socket', async () => {
    const { author, suspendAuthor } = await createSuspensionFixture();
    const client = await connectMember(server, author);
    await suspendAuthor();
    expect(await client.closeCode).toBeGreaterThanOrEqual(4000);
  });

  it("hides the user's upcoming meetups", async () => {
    const { suspendAuthor } = await createSuspensionFixture();
    await suspendAuthor();
    expect((await server.visitor.get('/events')).body.items).toEqual([]);
  });

  it("clears the attendees' reminders and tells their phones", async () => {
    const { guest, suspendAuthor } = await createSuspensionFixture();
    const client = await connectMember(server, guest);
    expect((await guest.api.get('/reminders')).body.items).toHaveLength(2);
    await suspendAuthor();
    expect(await client.waitForFrame('notifications_changed')).toMatchObject({ cause: 'event_changed' });
    expect((await guest.api.get('/reminders')).body.items).toEqual([]);
  });

  it.each(['user', 'event', 'message'] as const)(
    'from a %s report notifies attendees once',
    async (targetType) => {
      const { guest, reporters, moderator, targets } = await createReportFixture(server);
      await fileReports(reporters, targets[targetType]);
      await decideTarget(moderator, targets[targetType], 'suspend');
      expect(await fetchChanges(guest)).toEqual(['unavailable']);
    },
  );

  it('requires a reason', async () => {
    const { moderator, targets } = await createSuspensionFixture();
    expect((await postDecision(moderator, targets.message, { type: 'suspend', reason: ' ' })).status).toBe(
      400,
    );
  });

  it('is refused for a moderator and for a listed event', async () => {
    const { guest, moderator } = await createReportFixture(server);
    for (const [target, expectedStatus] of [
      [{ targetType: 'user', targetId: moderator.id }, 403],
      [{ targetType: 'event', targetId: (await createListedEvent(server)).id }, 409],
    ] as const) {
      await fileReports([guest], target);
      expect((await postDecision(moderator, target, { type: 'suspend', reason: 'Spam' })).status).toBe(
        expectedStatus,
      );
    }
  });
});

describe('Undo', () => {
  it('lifts a suspension and withdraws its notification', async () => {
    const { author, guest, moderator, suspendAuthor, isContentVisible } = await createSuspensionFixture();
    await undoAction(moderator, await suspendAuthor());
    await author.api.get('/me').expect(200);
    expect([await isContentVisible(), await fetchChanges(guest)]).toEqual([true, []]);
  });

  it('keeps a user suspended while another suspension stands', async () => {
    const { author, guest, moderator, targets, suspendAuthor } = await createSuspensionFixture();
    await fileReports([guest], targets.user);
    await suspendAuthor();
    await undoAction(moderator, await decideTarget(moderator, targets.user, 'suspend', 'Second reason'));
    expect((await author.api.get('/me').expect(403)).body.reason).toBe('Fake tickets');
  });

  it('of a dismissal hides auto-hidden content again', async () => {
    const { reporters, moderator, targets, isContentVisible } = await createReportFixture(server);
    await fileReports(reporters, targets.message);
    await undoAction(moderator, await decideTarget(moderator, targets.message, 'dismiss'));
    expect(await isContentVisible()).toBe(false);
  });

  it('leaves one open report for a user who has reported again', async () => {
    const { guest, moderator, targets } = await createSuspensionFixture();
    const action = await decideTarget(moderator, targets.message, 'dismiss');
    await fileReports([guest], targets.message);
    await undoAction(moderator, action);
    expect((await fetchQueue(moderator)).items).toMatchObject([{ reportCount: 1 }]);
  });

  it('is refused for the suspension of a deleted account', async () => {
    const { author, moderator, suspendAuthor } = await createSuspensionFixture();
    const { id } = await suspendAuthor();
    await author.api.delete('/me').expect(204);
    await moderator.api.post(`/moderation/actions/${id}/undo`).expect(409);
  });

  it.each(['0', '99999999999', 'first'])('refuses the action id %s', async (id) => {
    const moderator = await createMember(server, { isModerator: true });
    await moderator.api.post(`/moderation/actions/${id}/undo`).expect(400);
  });
});

describe('the action log', () => {
  it('records who acted and who undid it, newest first', async () => {
    const { moderator, targets, suspendAuthor } = await createSuspensionFixture();
    await undoAction(
      await createMember(server, { displayName: 'Aslı', isModerator: true }),
      await suspendAuthor(),
    );
    await decideTarget(moderator, targets.message, 'hide');
    expect((await moderator.api.get('/moderation/actions')).body.items).toMatchObject([
      { type: 'hide', moderatorName: 'Moderator', canBeUndone: true, case: { text: 'Cheap tickets' } },
      { type: 'suspend', reason: 'Fake tickets', undoneByName: 'Aslı', canBeUndone: false },
    ]);
  });

  it('records one of two simultaneous decisions', async () => {
    const { moderator } = await createSuspensionFixture();
    const path = `/moderation/cases/${(await fetchQueue(moderator)).items[0]!.id}/actions`;
    const responses = await Promise.all(
      ['hide', 'dismiss'].map((type) => moderator.api.post(path).send({ type })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await moderator.api.get('/moderation/actions')).body.items).toHaveLength(1);
  });
});
