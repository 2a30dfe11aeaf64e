import { act, screen, userEvent } from '@testing-library/react-native';
import type { EventCard } from '../../api/generated';
import * as stripContent from '../../components/event/stripContent';
import * as iconButton from '../../components/ui/IconButton';
import * as sectionHeader from '../../components/ui/SectionHeader';
import { queryClient } from '../../services/queryClient';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock, deferResponse, FEED_URL } from '../../test/apiMock';
import { createEventCard } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { FeedScreen } from './FeedScreen';

const [JAZZ, OPERA, ROCK] = ['Jazz', 'Opera', 'Rock'].map((title) => createEventCard({ id: title, title }));

// A card calls getStripContent once per render.
const cardSpy = jest.spyOn(stripContent, 'getStripContent');
const headerSpy = jest.spyOn(sectionHeader, 'SectionHeader');
const buttonSpy = jest.spyOn(iconButton, 'IconButton');

function listRenders() {
  return {
    cards: cardSpy.mock.calls.map(([event]) => event.title),
    headers: headerSpy.mock.calls.map(([props]) => props.title),
    hearts: buttonSpy.mock.calls.flatMap(([props]) => /Jazz|Opera|Rock/.exec(props.label) ?? []),
  };
}

/** Renders Jazz and Opera under one day header, and starts counting once every request has ended. */
async function renderFeed(nextCursor: string | null = null) {
  signInTestMember();
  apiMock.onGet(/\/recommendations/).reply(200, { items: [] });
  apiMock.onGet(FEED_URL).replyOnce(200, { items: [JAZZ, OPERA], nextCursor });
  apiMock.onGet(/states/).reply(200, { items: [] });
  await renderWithProviders(<FeedScreen />);
  await screen.findByText('Opera');
  jest.clearAllMocks();
}

async function refetchFeed(items: (EventCard | undefined)[]) {
  apiMock.onGet(FEED_URL).reply(200, { items, nextCursor: null });
  await act(() => queryClient.refetchQueries({ queryKey: ['feed', 'list'] }));
}

it('re-renders only the card whose event a refetch changed', async () => {
  await renderFeed();
  await refetchFeed([JAZZ, { ...OPERA!, minPriceKurus: 12_300 }]);
  await screen.findByText('from ₺123');

  expect(listRenders()).toEqual({ cards: ['Opera'], headers: [], hearts: ['Opera'] });
});

it('renders only the new card when a refetch moves the others down', async () => {
  await renderFeed();
  await refetchFeed([ROCK, JAZZ, OPERA]);
  await screen.findByText('Rock');

  expect(listRenders()).toEqual({ cards: ['Rock'], headers: [], hearts: ['Rock'] });
});

it("renders only the next page's cards when it loads", async () => {
  const { reply, sendResponse } = deferResponse(200, { items: [ROCK], nextCursor: null });
  apiMock.onGet(/\/events\?.*cursor=/).reply(reply);
  await renderFeed('page-2');
  await act(sendResponse);
  await screen.findByText('Rock');

  expect(listRenders()).toEqual({ cards: ['Rock'], headers: [], hearts: ['Rock'] });
});

it('re-renders only the pressed heart when an event is saved', async () => {
  await renderFeed();
  apiMock.onPut(/favourites/).reply(204);
  apiMock.onGet(/states/).reply(200, { items: [{ eventId: 'Opera', hasPriceAlert: true }] });
  await userEvent.press(screen.getByRole('button', { name: 'Add to favourites: Opera' }));
  await screen.findByRole('button', { name: 'Remove from favourites: Opera' });

  const { hearts, ...rows } = listRenders();
  expect(rows).toEqual({ cards: [], headers: [] });
  expect(new Set(hearts)).toEqual(new Set(['Opera']));
});
