import { act, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../navigators/navigationRef';
import { queryClient } from '../../services/queryClient';
import { apiMock, FEED_URL } from '../../test/apiMock';
import { createEventCard } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { FeedScreen } from './FeedScreen';

const PAGE = { items: [createEventCard({ offerCount: 4 })], nextCursor: null };

it('shows the lowest price and the number of sites under a day header', async () => {
  apiMock.onGet(FEED_URL).reply(200, PAGE);
  await renderWithProviders(<FeedScreen />);

  expect(await screen.findByText('Thursday, 15 January 2099')).toBeOnTheScreen();
  expect(screen.getByText('Compare 4 sites')).toBeOnTheScreen();
  expect(screen.getByText('from ₺400')).toBeOnTheScreen();
});

it('opens Event detail from a card', async () => {
  apiMock.onGet(FEED_URL).reply(200, PAGE);
  await renderWithProviders(<FeedScreen />);
  await userEvent.press(await screen.findByText('Gece Vapuru'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'event-1' },
  });
});

it('loads the feed when Retry is pressed after a failure', async () => {
  apiMock.onGet(FEED_URL).replyOnce(500, { code: 'internal_error' }).onGet(FEED_URL).reply(200, PAGE);
  await renderWithProviders(<FeedScreen />);
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Gece Vapuru')).toBeOnTheScreen();
});

it('keeps the cards and shows the Offline banner when a refetch gets no response', async () => {
  apiMock.onGet(FEED_URL).replyOnce(200, PAGE).onGet(FEED_URL).networkError();
  await renderWithProviders(<FeedScreen />);
  await screen.findByText('Gece Vapuru');
  await act(() => queryClient.refetchQueries({ queryKey: ['feed', 'list'] }));

  expect(await screen.findByText(/^Offline\s*$/)).toBeOnTheScreen();
  expect(screen.getByText('Gece Vapuru')).toBeOnTheScreen();
});
