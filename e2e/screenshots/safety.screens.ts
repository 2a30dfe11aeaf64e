import type { ModerationDecision, QueuePage, SourceRun, SourceStatus } from '../../src/api/generated';
import { createAccount, signInAccount } from '../support/accounts';
import { requestApi } from '../support/api';
import { createRoom, openRoom, postMessage } from '../support/chat';
import { pressButton } from '../support/controls';
import { createMeetup, openEventDetail } from '../support/meetups';
import {
  autoHide,
  blockUser,
  fileReport,
  openMessageMenu,
  openModeration,
  openSetting,
} from '../support/safety';
import {
  answerRequests,
  defineScreenshots,
  failRequests,
  scrollToTop,
  stallRequests,
} from '../support/screenshots';

const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };
const SPAM_TEXT = 'Half-price tickets for sold-out shows, deposit first';

async function fetchQueueItems() {
  const { token } = await signInAccount('dev-moderator');
  return (await requestApi<QueuePage>('GET', '/moderation/cases?limit=100', { token })).items;
}

/** Leaves out the cases of scenarios that run at the same time. */
async function fetchSeededQueue(): Promise<QueuePage> {
  const items = (await fetchQueueItems()).filter(({ author }) => author?.displayName === 'Ucuz Bilet 34');
  return { items, nextCursor: null, totalCount: items.length };
}

async function decideTarget(targetId: string, body: ModerationDecision) {
  const { token } = await signInAccount('dev-moderator');
  const { id } = (await fetchQueueItems()).find((item) => item.targetId === targetId)!;
  await requestApi('POST', `/moderation/cases/${id}/actions`, { token, body });
}

function createSourceStatuses(): SourceStatus[] {
  const counts = { listingCount: 1840, newListingCount: 62, malformedItemCount: 0, failedRequestCount: 0 };
  const startedAt = new Date().toISOString();
  const run: SourceRun = { id: 1, state: 'succeeded', startedAt, durationMs: 412_000, errors: [], ...counts };
  const blockedRun: SourceRun = {
    ...run,
    id: 2,
    state: 'blocked',
    failedRequestCount: 1,
    errors: ['HTTP 403'],
  };
  return [
    { siteId: 'biletix', siteName: 'Biletix', state: 'blocked', runs: [blockedRun, run] },
    { siteId: 'passo', siteName: 'Passo', state: 'stale', runs: [run] },
    { siteId: 'mobilet', siteName: 'Mobilet', state: 'disabled', runs: [] },
    { siteId: 'bubilet', siteName: 'Bubilet', state: 'pending', runs: [] },
  ];
}

defineScreenshots('reporting and blocking', async ({ openApp, t, capture }) => {
  const { eventId, host, guest } = await createRoom();
  await postMessage(host, eventId, SPAM_TEXT);
  const page = await openRoom(openApp, guest, eventId, { preparePage: failRequests(/\/reports$/) });
  await openMessageMenu(page, SPAM_TEXT, t('chat.menu.copy'));
  await capture(page, 'safety-message-menu');
  await pressButton(page, t('safety.report.titles.message'));
  await pressButton(page, t('safety.report.send'));
  await capture(page, 'safety-report-invalid');
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox', { name: t('safety.report.note') }).fill('Asks for money up front.');
  await pressButton(page, t('safety.report.send'));
  await capture(page, 'safety-report-failed');

  await page.goto(`/e/${eventId}`);
  await scrollToTop(page.getByRole('button', { name: t('safety.hostMenu') }));
  await capture(page, 'safety-event-rows');
  await pressButton(page, t('safety.hostMenu'));
  await pressButton(page, t('safety.block.action', { name: 'Deniz' }));
  await capture(page, 'safety-block-confirmation');
});

defineScreenshots('blocked users', async ({ openApp, t, capture }) => {
  const account = await createAccount('Ece');
  const page = await openSetting(openApp, account, t('safety.blocked.title'));
  await capture(page, 'safety-blocked-empty');
  for (const name of ['Bora', 'Şerife Nurgül Büyükçekmeceli', 'Ucuz Bilet 34'])
    await blockUser(account, await createAccount(name));
  await page.getByText('Ucuz Bilet 34').waitFor();
  await capture(page, 'safety-blocked');
  await page.context().setOffline(true);
  await capture(page, 'safety-blocked-offline');
  await page.context().setOffline(false);
  await pressButton(page, `${t('safety.blocked.unblock')}: Bora`);
  await capture(page, 'safety-unblock');
});

defineScreenshots('account under review', async ({ openApp, t, capture }) => {
  const host = await createAccount('Bora');
  const meetup = await createMeetup(host, {}, [await createAccount('Şerife Nurgül Büyükçekmeceli')]);
  await autoHide({ targetType: 'user', targetId: host.user.id });
  const page = await openEventDetail(openApp, meetup.id, host);
  await page.getByText(t('safety.hiddenAccount.reports.message')).waitFor();
  await capture(page, 'safety-under-review');
  await page.getByRole('button', { name: new RegExp(`^${t('meetups.attendees.title')}`) }).click();
  await capture(page, 'safety-attendee-row');

  await decideTarget(host.user.id, { type: 'hide' });
  await page.goto('/profile');
  await page.getByText(t('safety.hiddenAccount.moderator.message')).waitFor();
  await capture(page, 'safety-account-hidden');
});

defineScreenshots('hidden messages', async ({ openApp, t, capture }) => {
  const host = await createAccount('Bora', { notifyJoins: false });
  const guests = await Promise.all(['Selin', 'Kerem', 'Umut'].map((name) => createAccount(name)));
  const { id: eventId } = await createMeetup(host, {}, guests);
  const removedMessage = await postMessage(host, eventId, SPAM_TEXT);
  const reportedMessage = await postMessage(host, eventId, 'Last two left');
  for (const { id } of [removedMessage, reportedMessage])
    for (const guest of guests) await fileReport(guest, { targetType: 'message', targetId: id });
  await decideTarget(removedMessage.id, { type: 'hide' });
  const page = await openRoom(openApp, host, eventId);
  await page.getByText(t('chat.message.hiddenBy.moderator')).waitFor();
  await capture(page, 'safety-messages-hidden');
  await decideTarget(reportedMessage.id, { type: 'suspend', reason: 'Selling fake tickets' });
});

defineScreenshots('moderation', async ({ openApp, t, capture }) => {
  const page = await openModeration(openApp, t('safety.moderation.title'), {
    preparePage: answerRequests(/\/moderation\/cases(\?|$)/, await fetchSeededQueue()),
  });
  const cards = page.getByRole('article');
  await cards.first().waitFor();
  await capture(page, 'safety-queue-event');
  await scrollToTop(cards.filter({ hasText: 'Moda’da sabah yürüyüşü' }));
  await capture(page, 'safety-queue-message');
  await scrollToTop(cards.filter({ hasText: 'Uyarınca tersledi.' }));
  await capture(page, 'safety-queue-user');
  await page
    .getByRole('button', { name: t('safety.queue.actions.suspend') })
    .last()
    .click();
  await pressButton(page, t('safety.suspension.confirm'));
  await capture(page, 'safety-suspension');

  await page.goto('/settings');
  await pressButton(page, t('safety.moderation.title'));
  await pressButton(page, t('safety.moderation.tabs.history'));
  await capture(page, 'safety-history');
  await pressButton(page, t('safety.moderation.tabs.sources'));
  await capture(page, 'safety-sources');
  await answerRequests(/\/moderation\/sources/, { items: createSourceStatuses() })(page);
  await pressButton(page, t('safety.moderation.tabs.queue'));
  await pressButton(page, t('safety.moderation.tabs.sources'));
  await pressButton(page, t('safety.sources.showRuns'));
  await capture(page, 'safety-sources-problems');
  await page.context().setOffline(true);
  await pressButton(page, t('safety.moderation.tabs.queue'));
  await capture(page, 'safety-queue-offline');
});

for (const [state, prepareRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
  empty: (url: RegExp) => answerRequests(url, EMPTY_PAGE),
})) {
  defineScreenshots(`safety lists ${state}`, async ({ openApp, t, capture }) => {
    const preparePage = prepareRequests(/\/(moderation\/\w+|blocks)(\?|$)/);
    const page = await openModeration(openApp, t('safety.moderation.title'), { preparePage });
    const captureList = async (listName: string) => {
      if (state === 'error') await page.getByText(t('errors.loadFailedTitle')).waitFor();
      await capture(page, `safety-${listName}-${state}`);
    };
    await captureList('queue');
    await pressButton(page, t('safety.moderation.tabs.history'));
    await captureList('history');
    if (state === 'empty') return;
    await pressButton(page, t('safety.moderation.tabs.sources'));
    await captureList('sources');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('safety.blocked.title'));
    await captureList('blocked');
  });
}
