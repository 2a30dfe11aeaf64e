import { describe, expect, it } from 'vitest';
import {
  createArtist,
  createBlock,
  createListedEvent,
  createMeetup,
  createMember,
  createOffer,
} from '../support/factories.ts';
import { fetchIds, fetchPagedIds, getIds } from '../support/lists.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStartAfterDays } from './support.ts';

const server = await startTestServer();

async function createMemberAndEvent() {
  const { api } = await createMember(server);
  const { id: eventId } = await createListedEvent(server);
  const fetchStates = async () => (await api.get('/favourites/states').expect(200)).body.items;
  return { api, eventId, path: `/favourites/${eventId}`, fetchStates };
}

describe('favourites', () => {
  it('saves an event once, with its price alert on', async () => {
    const { api, eventId, path, fetchStates } = await createMemberAndEvent();
    await Promise.all([api.put(path).expect(204), api.put(path).expect(204)]);
    expect(await fetchStates()).toEqual([{ eventId, hasPriceAlert: true }]);
  });

  it('accepts a repeated removal', async () => {
    const { api, path, fetchStates } = await createMemberAndEvent();
    await api.put(path);
    await api.delete(path).expect(204);
    await api.delete(path).expect(204);
    expect(await fetchStates()).toEqual([]);
  });

  it("does not list another member's favourites", async () => {
    const { api, path } = await createMemberAndEvent();
    await api.put(path);
    expect(await fetchIds((await createMember(server)).api.get('/favourites'))).toEqual([]);
  });

  it('pages through upcoming events, soonest first, and then past ones, latest first', async () => {
    const { api } = await createMember(server);
    const expected = [
      await createListedEvent(server, { startsAt: getStartAfterDays(-0.1) }),
      await createListedEvent(server, { startsAt: getStartAfterDays(2), status: 'cancelled' }),
      await createListedEvent(server, { startsAt: getStartAfterDays(9), offerCount: 0 }),
      await createListedEvent(server, { startsAt: getStartAfterDays(-1) }),
      await createListedEvent(server, { startsAt: getStartAfterDays(-30), status: 'past' }),
    ];
    for (const { id } of expected) await api.put(`/favourites/${id}`).expect(204);
    expect(await fetchPagedIds(() => api.get('/favourites'))).toEqual(getIds(expected));
  });

  it('lists the same details as GET /events/:id', async () => {
    const { api, eventId, path } = await createMemberAndEvent();
    await createOffer(server, eventId);
    await createArtist(server, 'Lodos', [{ id: eventId }]);
    await api.put(path);
    expect((await api.get('/favourites')).body.items).toEqual([(await api.get(`/events/${eventId}`)).body]);
  });

  it('omits a saved meetup once its host blocks the member', async () => {
    const [member, host] = [await createMember(server), await createMember(server)];
    await member.api.put(`/favourites/${(await createMeetup(server, host)).id}`).expect(204);
    await createBlock(server, host, member);
    expect(await fetchIds(member.api.get('/favourites'))).toEqual([]);
    expect((await member.api.get('/favourites/states')).body.items).toEqual([]);
  });

  it('refuses to save a hidden event', async () => {
    const { api } = await createMember(server);
    const { id } = await createListedEvent(server, { isHidden: true });
    expect((await api.put(`/favourites/${id}`)).body.code).toBe('not_found');
  });
});

describe('PUT /favourites/:eventId/price-alert', () => {
  it('saves the event when enabled', async () => {
    const { api, eventId, path, fetchStates } = await createMemberAndEvent();
    await api.put(`${path}/price-alert`).send({ isEnabled: true }).expect(204);
    expect(await fetchStates()).toEqual([{ eventId, hasPriceAlert: true }]);
  });

  it('does not save the event when disabled', async () => {
    const { api, path, fetchStates } = await createMemberAndEvent();
    await api.put(`${path}/price-alert`).send({ isEnabled: false }).expect(204);
    expect(await fetchStates()).toEqual([]);
  });

  it('stays disabled when the event is saved again', async () => {
    const { api, eventId, path, fetchStates } = await createMemberAndEvent();
    await api.put(path);
    await api.put(`${path}/price-alert`).send({ isEnabled: false });
    await api.put(path);
    expect(await fetchStates()).toEqual([{ eventId, hasPriceAlert: false }]);
  });
});
