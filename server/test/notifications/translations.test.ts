import { describe, expect, it } from 'vitest';
import {
  notifyArtistEvents,
  notifyEventChanged,
  notifyPriceAlerts,
} from '../../src/modules/notifications/notify.ts';
import { getLocalizer, TRANSLATIONS } from '../../src/modules/notifications/localizer.ts';
import { LANGUAGES } from '../../src/vocabulary.ts';
import { postMessage } from '../chat/support.ts';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer, TEST_NOW as now } from '../support/testServer.ts';
import { fetchLines, fetchNotifications, joinAsNewMember } from './actions.ts';
import { createFollowedArtist, createRoom, createMemberWithFavourite } from './fixtures.ts';

const server = await startTestServer();
const { database } = server;

describe.each(LANGUAGES)('the %s translation', (language) => {
  const { en, [language]: texts } = TRANSLATIONS;
  const PLURAL_SUFFIX = /_[a-z]+$/;
  const listVariables = (text = '') => (text.match(/{{(?!count)\w+}}/g) ?? []).sort();

  it('has every key with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(en).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  it('uses the same variables as English', () => {
    for (const [key, text] of Object.entries(texts))
      expect(listVariables(text), key).toEqual(listVariables(en[key.replace(PLURAL_SUFFIX, '_other')]));
  });
});

describe('rendering', () => {
  it.each([
    [21, '21 новое сообщение'],
    [3, '3 новых сообщения'],
    [11, '11 новых сообщений'],
  ])('selects the Russian plural for %s', (count, expectedText) => {
    expect(getLocalizer('ru').translate('newMessages', { count })).toBe(expectedText);
  });

  it('keeps markup and template syntax in a name as text', async () => {
    const { host, eventId } = await createRoom(server);
    await joinAsNewMember(server, eventId, '<b>$& $t(removed) {{name}}');
    expect(await fetchNotifications(host)).toMatchObject([{ title: '<b>$& $t(removed) {{name}} joined' }]);
  });

  it('shortens a long message without splitting an emoji', async () => {
    const { host, ece, eventId } = await createRoom(server);
    await postMessage(ece, eventId, `a${'🎉'.repeat(300)}`);
    expect(await fetchNotifications(host)).toMatchObject([
      { body: `Sunday walk · Ece: a${'🎉'.repeat(139)}…` },
    ]);
  });

  it('links a single new date to its event', async () => {
    const { follower, eventIds } = await createFollowedArtist(server, 1);
    await notifyArtistEvents(database, { eventIds, now });
    expect(await fetchNotifications(follower)).toMatchObject([
      { title: 'New date: Lodos Quartet', target: { kind: 'event', id: eventIds[0] } },
    ]);
  });

  it('links a tour to the artist and names its first date', async () => {
    const { follower, eventIds, artistId } = await createFollowedArtist(server, 12);
    await notifyArtistEvents(database, { eventIds: eventIds.slice(6), now });
    await notifyArtistEvents(database, { eventIds: eventIds.slice(0, 6), now });
    expect(await fetchNotifications(follower)).toMatchObject([
      {
        title: '12 new dates: Lodos Quartet',
        body: expect.stringContaining('First on Wed 13 Jan · Zorlu PSM'),
        target: { kind: 'artist', id: artistId },
      },
    ]);
  });

  it.each([
    [45_050, 'Price dropped to ₺400 | Gece Vapuru · was ₺450.50'],
    [null, 'Back on sale | Gece Vapuru · from ₺400'],
  ])('describes a price alert with previousPriceKurus %s', async (previousPriceKurus, expectedLine) => {
    const { id: eventId } = await createListedEvent(server);
    const saver = await createMemberWithFavourite(server, eventId);
    await notifyPriceAlerts(database, { alerts: [{ eventId, previousPriceKurus, priceKurus: 40_000 }], now });
    expect(await fetchLines(saver)).toEqual([expectedLine]);
  });

  it.each([
    [['time'], 'Time changed | Gece Vapuru · now Fri 15 Jan, 21:00'],
    [['place'], 'Place changed | Gece Vapuru · now Zorlu PSM'],
    [['place', 'time'], 'Time and place changed | Gece Vapuru · now Fri 15 Jan, 21:00 · Zorlu PSM'],
    [['time', 'cancelled'], 'Event cancelled | Gece Vapuru · Fri 15 Jan, 21:00'],
  ] as const)('describes the changes %j of a listed event', async (changes, expectedLine) => {
    const { id: eventId } = await createListedEvent(server);
    const saver = await createMemberWithFavourite(server, eventId);
    await notifyEventChanged(database, { eventId, changes: [...changes], actorId: null, now });
    expect(await fetchLines(saver)).toEqual([expectedLine]);
  });
});
