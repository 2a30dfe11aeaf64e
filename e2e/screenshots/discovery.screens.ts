import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import type { EventDetail } from '../../src/api/generated';
import { createAccount, createSessionStorage } from '../support/accounts';
import { getApiUrl, requestApi } from '../support/api';
import { findArtist, followArtist, saveFavourite, waitForStoredFavourite } from '../support/discovery';
import { findListedEvent } from '../support/events';
import { cancelMeetup, createMeetup } from '../support/meetups';
import { blockApiAccess } from '../support/network';
import {
  defineScreenshots,
  EMPTY_LIST,
  failRequests,
  scrollToTop,
  stallRequests,
  answerRequests,
  waitForSkeletonRemoval,
} from '../support/screenshots';

defineScreenshots('recommendations and event actions', async ({ openApp, capture, language, t }) => {
  const account = await createAccount('Ece', { language });
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  await followArtist(account, (await findArtist(event.title)).id);
  await saveFavourite(account, event.id);
  const page = await openApp({
    storage: { ...createSessionStorage(account), 'dev.calendar.permission': 'denied' },
  });
  const firstCard = page.getByTestId('recommended-strip').getByRole('button').first();
  await firstCard.waitFor();
  await page.waitForLoadState('networkidle');
  await capture(page, 'discovery-recommended');

  await firstCard.click();
  await page.getByRole('button', { name: t('discovery.calendar.add') }).click();
  await capture(page, 'discovery-calendar-denied');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await scrollToTop(page.getByRole('heading', { name: t('prices.history.title') }));
  await capture(page, 'discovery-price-alert');
  await scrollToTop(page.getByRole('heading', { name: t('discovery.artists.title') }));
  await capture(page, 'discovery-event-artists');
});

defineScreenshots('price alerts off in Settings', async ({ openApp, capture, language, t }) => {
  const account = await createAccount('Ece', { language, notifyPriceAlerts: false });
  const event = await findListedEvent(EXAMPLE_TITLES.allSoldOut);
  const page = await openApp({ path: `/e/${event.id}`, storage: createSessionStorage(account) });
  await scrollToTop(page.getByRole('heading', { name: t('prices.history.title') }));
  await page.getByRole('switch').click();
  await capture(page, 'discovery-price-alert-off');
});

defineScreenshots('search', async ({ openApp, capture }) => {
  const page = await openApp({ path: '/search' });
  const field = page.getByRole('textbox');
  await page.waitForLoadState('networkidle');
  await capture(page, 'discovery-search-intro');
  for (const [query, name] of [
    ['xyzzy', 'empty'],
    ['lodso', 'results'],
    ['zorlu', 'venues'],
  ] as const) {
    await Promise.all([page.waitForResponse(/\/search\?/), field.fill(query)]);
    await field.press('Enter');
    await capture(page, `discovery-search-${name}`);
  }
  await page.getByRole('button', { name: /^Zorlu PSM, / }).click();
  await capture(page, 'discovery-venue');
  await page.goto('/search');
  await page.waitForLoadState('networkidle');
  await capture(page, 'discovery-search-recent');
  await blockApiAccess(page);
  await field.fill('lodos');
  await page.getByRole('alert').waitFor();
  await capture(page, 'discovery-search-offline');
});

defineScreenshots('no favourites', async ({ openApp, capture, language, t }) => {
  await capture(await openApp({ path: '/favourites' }), 'discovery-favourites-visitor');
  const storage = createSessionStorage(await createAccount('Ece', { language }));
  const page = await openApp({ path: '/favourites', storage });
  await page.getByText(t('discovery.favourites.emptyTitle')).waitFor();
  await capture(page, 'discovery-favourites-empty');
});

defineScreenshots('saved favourites', async ({ openApp, capture, language }) => {
  const [account, host] = [await createAccount('Ece', { language }), await createAccount('Deniz')];
  const meetup = await createMeetup(host);
  const concert = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  const play = await findListedEvent(EXAMPLE_TITLES.longTitle);
  for (const { id } of [meetup, concert, play]) await saveFavourite(account, id);
  await cancelMeetup(host, meetup.id);
  // The catalogue has no past event to save.
  const { items } = await requestApi<{ items: EventDetail[] }>('GET', '/favourites', account);
  const json = {
    items: items.map((item) => (item.id === play.id ? { ...item, status: 'past' } : item)),
    nextCursor: null,
  };
  const page = await openApp({
    path: '/favourites',
    storage: createSessionStorage(account),
    preparePage: answerRequests(/\/favourites\?/, json),
  });
  await waitForStoredFavourite(page, account, meetup.id);
  await capture(page, 'discovery-favourites');
  await blockApiAccess(page);
  await page.reload();
  await page.getByRole('alert').waitFor();
  await capture(page, 'discovery-favourites-offline');
});

defineScreenshots('artists', async ({ openApp, capture, language, t }) => {
  const account = await createAccount('Ece', { language });
  const page = await openApp({ path: '/profile', storage: createSessionStorage(account) });
  await capture(page, 'discovery-profile-links');
  await page.getByRole('button', { name: t('discovery.artists.title') }).click();
  await page.getByText(t('discovery.artists.emptyTitle')).waitFor();
  await capture(page, 'discovery-artists-empty');

  const name = EXAMPLE_TITLES.newDate;
  await Promise.all([page.waitForResponse(/\/artists\?q=lodos/), page.getByRole('textbox').fill('lodos')]);
  await page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).click();
  await page.getByText(t('discovery.artists.upcoming')).waitFor();
  await capture(page, 'discovery-artist');
  await page.getByRole('button', { name: t('discovery.artists.followLabel', { name }) }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('textbox').clear();
  await capture(page, 'discovery-artists');
  await page.getByRole('textbox').fill('xyzzy');
  await page.getByRole('button', { name: t('discovery.search.startOver') }).waitFor();
  await capture(page, 'discovery-artists-no-matches');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  defineScreenshots(`discovery ${state} states`, async ({ openApp, capture, language, t }) => {
    const storage = createSessionStorage(await createAccount('Ece', { language }));
    const page = await openApp({
      path: '/search',
      storage,
      preparePage: interceptRequests(new RegExp(`^${getApiUrl()}/(search|favourites|artists|venues)`)),
    });
    await Promise.all([page.waitForRequest(/\/search\?/), page.getByRole('textbox').fill('lodos')]);
    if (state === 'error') await waitForSkeletonRemoval(page);
    await capture(page, `discovery-search-${state}`);
    const artist = await findArtist(EXAMPLE_TITLES.newDate);
    for (const [name, path] of Object.entries({
      favourites: '/favourites',
      artists: '/artists',
      artist: `/artists/${artist.id}`,
    })) {
      await page.goto(path);
      await page
        .getByRole('button', { name: t(state === 'error' ? 'common.retry' : 'common.back') })
        .waitFor();
      await capture(page, `discovery-${name}-${state}`);
    }
  });
}

defineScreenshots('artist without events, and offline', async ({ openApp, capture, t }) => {
  const { id } = await findArtist(EXAMPLE_TITLES.newDate);
  const page = await openApp({
    path: `/artists/${id}`,
    preparePage: answerRequests(/\/artists\/.+\/events/, EMPTY_LIST),
  });
  await page.getByText(t('discovery.noUpcomingEvents')).waitFor();
  await capture(page, 'discovery-artist-empty');
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await capture(page, 'discovery-artist-offline');
});

defineScreenshots('venue without content', async ({ openApp, capture }) => {
  const url = /\/venues\/.+\/events/;
  for (const [state, preparePage] of Object.entries({
    loading: stallRequests(url),
    error: failRequests(url),
    empty: answerRequests(url, EMPTY_LIST),
  })) {
    const page = await openApp({ path: '/search', preparePage });
    await page.getByRole('textbox').fill('zorlu');
    await Promise.all([page.waitForRequest(url), page.getByRole('button', { name: /^Zorlu PSM, / }).click()]);
    if (state !== 'loading') await waitForSkeletonRemoval(page);
    await capture(page, `discovery-venue-${state}`);
  }
});
