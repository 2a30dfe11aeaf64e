import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { lockRoom } from '../../src/modules/chat/accessRepository.ts';
import { createBlock, createMember, createMembers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMeetupFixture, readCounts, VALID_MEETUP } from './support.ts';

const server = await startTestServer();

async function countLockWaiters(): Promise<number> {
  const { rowCount } = await server.database.$client.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount ?? 0;
}

/** Holds the event's row lock until all requests wait for it, so that they overlap and run in array order. */
async function raceRequests<Response>(
  eventId: string,
  requests: PromiseLike<Response>[],
  runBeforeRelease?: () => Promise<void>,
): Promise<Response[]> {
  const responses: Promise<Response>[] = [];
  await server.database.transaction(async (transaction) => {
    await lockRoom(transaction, eventId);
    for (const request of requests) {
      responses.push(Promise.resolve(request));
      await expect.poll(countLockWaiters, { timeout: 10_000 }).toBe(responses.length);
    }
    await runBeforeRelease?.();
  });
  return Promise.all(responses);
}

describe('concurrent requests', () => {
  it('give the last seat to one of 50 members', async () => {
    const { meetup, path } = await createMeetupFixture(server, { capacity: 3 });
    const members = await createMembers(server, 50);
    const responses = await Promise.all(members.map(({ api }) => api.post(`${path}/join`)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(
      responses.filter(({ status, body }) => status === 409 && body.detail === 'Event is full'),
    ).toHaveLength(49);
    expect(await readCounts(server, meetup.id)).toEqual({ attendeeCount: 3, goingCount: 3 });
  });

  it('count a double join once', async () => {
    const { outsider, meetup, path } = await createMeetupFixture(server, { capacity: 3 });
    const responses = await raceRequests(meetup.id, [
      outsider.api.post(`${path}/join`),
      outsider.api.post(`${path}/join`),
    ]);
    expect(responses.map(({ body }) => body.attendeeCount)).toEqual([3, 3]);
  });

  it('refuse a join that waited for a cancellation', async () => {
    const { host, outsider, meetup, path } = await createMeetupFixture(server);
    const [, join] = await raceRequests(meetup.id, [
      host.api.post(`${path}/cancel`),
      outsider.api.post(`${path}/join`),
    ]);
    expect(join?.body.code).toBe('event_cancelled');
    expect(await readCounts(server, meetup.id)).toEqual({ attendeeCount: 2, goingCount: 2 });
  });

  it('refuse a join that waited for a lower capacity', async () => {
    const { host, outsider, meetup, path } = await createMeetupFixture(server);
    const [, join] = await raceRequests(meetup.id, [
      host.api.patch(path).send({ capacity: 2 }),
      outsider.api.post(`${path}/join`),
    ]);
    expect(join?.body.code).toBe('event_full');
  });

  it('refuse a lower capacity that waited for a join', async () => {
    const { host, outsider, meetup, path } = await createMeetupFixture(server);
    const [, edit] = await raceRequests(meetup.id, [
      outsider.api.post(`${path}/join`),
      host.api.patch(path).send({ capacity: 2 }),
    ]);
    expect(edit?.body.detail).toBe('capacity (2) must be >= attendeeCount (3)');
  });

  it('refuse a join when a block commits during its wait', async () => {
    const { host, outsider, meetup, path } = await createMeetupFixture(server);
    const [join] = await raceRequests(meetup.id, [outsider.api.post(`${path}/join`)], () =>
      createBlock(server, host, outsider),
    );
    expect(join?.status).toBe(404);
  });

  it('keep the count equal to the attendees through joins, leaves and removals', async () => {
    const { host, meetup, path } = await createMeetupFixture(server, { capacity: 6 });
    const members = await createMembers(server, 12);
    const responses = await Promise.all(
      members.flatMap(({ id, api }, index) => [
        api.post(`${path}/join`),
        index % 2 ? api.post(`${path}/leave`) : host.api.delete(`${path}/attendees/${id}`),
        api.post(`${path}/join`),
      ]),
    );

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    const { attendeeCount, goingCount } = await readCounts(server, meetup.id);
    expect(attendeeCount).toBe(goingCount);
  });

  it('create one meetup from five requests with one id', async () => {
    const { api } = await createMember(server);
    const body = { ...VALID_MEETUP, id: randomUUID() };
    await Promise.all(Array.from({ length: 5 }, () => api.post('/events').send(body).expect(201)));
    expect(await server.database.$count(events)).toBe(1);
    expect(await readCounts(server, body.id)).toEqual({ attendeeCount: 1, goingCount: 1 });
  });
});
