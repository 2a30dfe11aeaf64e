import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fetchChanges, fetchMessages, postMessage } from '../chat/support.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  blockUser,
  createReportFixture,
  decideTarget,
  fetchQueue,
  fileReports,
  postReport,
} from './support.ts';

const server = await startTestServer();

describe.each(['user', 'event', 'message'] as const)('a report on a %s', (targetType) => {
  it('leaves it visible with two reporters, one of whom reports three times', async () => {
    const { reporters, guest, targets, isContentVisible } = await createReportFixture(server);
    await fileReports([guest, guest, guest, reporters[1]!], targets[targetType]);
    expect(await isContentVisible()).toBe(true);
  });

  it('hides it when three users report at the same time, until it is dismissed', async () => {
    const { reporters, moderator, targets, isContentVisible } = await createReportFixture(server);
    await Promise.all(reporters.map((reporter) => postReport(reporter, targets[targetType]).expect(201)));
    expect(await isContentVisible()).toBe(false);
    await decideTarget(moderator, targets[targetType], 'dismiss');
    expect(await isContentVisible()).toBe(true);
  });

  it('is refused for the author', async () => {
    const { author, targets } = await createReportFixture(server);
    await postReport(author, targets[targetType]).expect(400);
  });

  it('is refused for a user whom the author blocked', async () => {
    const { author, guest, targets } = await createReportFixture(server);
    await blockUser(author, guest);
    await postReport(guest, targets[targetType]).expect(404);
  });

  it('is refused for an unknown id', async () => {
    await postReport(await createMember(server), { targetType, targetId: randomUUID() }).expect(404);
  });

  it("stays in effect after the author's account is deleted", async () => {
    const { author, reporters, moderator, targets, isContentVisible } = await createReportFixture(server);
    await fileReports(reporters, targets[targetType]);
    await author.api.delete('/me').expect(204);
    expect(await isContentVisible()).toBe(false);
    expect((await fetchQueue(moderator)).items).toMatchObject([{ author: null, reportCount: 3 }]);
  });
});

describe('POST /reports', () => {
  it("refuses a message outside the reporter's rooms", async () => {
    const { targets } = await createReportFixture(server);
    await postReport(await createMember(server), targets.message).expect(404);
  });

  it('refuses a system line', async () => {
    const { guest, eventId } = await createReportFixture(server);
    const [joinedLine] = await fetchMessages(guest, eventId);
    await postReport(guest, { targetType: 'message', targetId: joinedLine!.id }).expect(404);
  });

  it('accepts a user whom the reporter has just blocked', async () => {
    const { author, guest, targets } = await createReportFixture(server);
    await blockUser(guest, author);
    await postReport(guest, targets.user).expect(201);
  });

  it.each([{ reason: 'boring' }, { note: 'x'.repeat(501) }, { note: 'a\0b' }])(
    'refuses %#',
    async (values) => {
      const { guest, targets } = await createReportFixture(server);
      await postReport(guest, targets.event, values).expect(400);
    },
  );

  it('updates the open report on a repeat, also after the target was hidden', async () => {
    const { guest, reporters, moderator, targets } = await createReportFixture(server);
    await fileReports(reporters, targets.message);
    await postReport(guest, targets.message, { reason: 'abuse', note: ' Rude ' }).expect(201);
    const { reports } = (await fetchQueue(moderator)).items[0]!;
    expect(reports.filter(({ reporterName }) => reporterName === 'Ece')).toMatchObject([
      { reason: 'abuse', note: 'Rude' },
    ]);
  });

  it('does not count reporters who deleted their accounts', async () => {
    const { targets, isContentVisible } = await createReportFixture(server);
    for (let index = 0; index < 3; index++) {
      const reporter = await createMember(server);
      await fileReports([reporter], targets.event);
      await reporter.api.delete('/me').expect(204);
    }
    expect(await isContentVisible()).toBe(true);
  });

  it('does not count dismissed reports', async () => {
    const { reporters, moderator, targets, isContentVisible } = await createReportFixture(server);
    await fileReports(reporters.slice(0, 2), targets.event);
    await decideTarget(moderator, targets.event, 'dismiss');
    await fileReports(reporters.slice(1), targets.event);
    expect(await isContentVisible()).toBe(true);
  });
});

describe('the author of auto-hidden content', () => {
  const AUTHOR_PATHS = [
    ['user', '/me'],
    ['event', '/events/:id'],
    ['message', '/events/:id/messages'],
  ] as const;

  it.each(AUTHOR_PATHS)('sees that the %s is under review', async (targetType, path) => {
    const { author, eventId, reporters, targets, isContentVisible } = await createReportFixture(server);
    await fileReports(reporters, targets[targetType]);
    expect((await author.api.get(path.replace(':id', eventId)).expect(200)).text).toContain(
      '"hiddenBy":"reports"',
    );
    expect(await isContentVisible(author)).toBe(true);
  });

  it.each(AUTHOR_PATHS)('sees that a moderator has then hidden the %s', async (targetType, path) => {
    const { author, eventId, reporters, moderator, targets } = await createReportFixture(server);
    await fileReports(reporters, targets[targetType]);
    await decideTarget(moderator, targets[targetType], 'hide');
    expect((await author.api.get(path.replace(':id', eventId)).expect(200)).text).toContain(
      '"hiddenBy":"moderator"',
    );
  });

  it("receives the moderator's decision about a message in a catch-up", async () => {
    const { author, eventId, reporters, moderator, targets } = await createReportFixture(server);
    await fileReports(reporters, targets.message);
    const { changeSequence } = await fetchChanges(author, eventId, 0);
    await decideTarget(moderator, targets.message, 'hide');
    expect((await fetchChanges(author, eventId, changeSequence)).items).toMatchObject([
      { hiddenBy: 'moderator' },
    ]);
  });

  it("is withheld from another host's attendee list and chat when reported as a user", async () => {
    const { author, guest, reporters, targets } = await createReportFixture(server);
    const { id } = await createMeetup(server, guest, [author]);
    await fileReports(reporters, targets.user);
    await postMessage(author, id, 'Still here');
    expect((await guest.api.get(`/events/${id}/attendees`)).body.items).toMatchObject([{ id: guest.id }]);
    expect(await fetchMessages(guest, id)).toEqual([]);
  });

  it('cannot restore a meetup by editing it', async () => {
    const { author, eventId, reporters, targets } = await createReportFixture(server);
    await fileReports(reporters, targets.event);
    await author.api.patch(`/events/${eventId}`).send({ title: 'A new title' }).expect(200);
    await server.visitor.get(`/events/${eventId}`).expect(404);
  });
});
