import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import type { FavouriteState } from '../../api/generated';
import { navigationRef } from '../../navigators/navigationRef';
import { signInTestMember } from '../../test/accountFactories';
import { apiMock, deferResponse } from '../../test/apiMock';
import { createEventCard, createEventDetail } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { EventListCard } from '../event/EventListCard';
import { FavouriteList } from './FavouriteList';
import { PriceAlertSwitch } from './PriceAlertSwitch';

const EVENT = createEventDetail();
const SAVE_LABEL = 'Add to favourites: Gece Vapuru';
const REMOVE_LABEL = 'Remove from favourites: Gece Vapuru';

/** Returns the list that GET /favourites/states answers with. */
function mockStates(items: FavouriteState[] = []) {
  apiMock.onGet(/\/favourites\/states/).reply(() => [200, { items: [...items] }]);
  return items;
}

describe('the heart', () => {
  it('fills before the server answers and empties when the request fails', async () => {
    signInTestMember();
    mockStates();
    const { reply, sendResponse } = deferResponse(500, { code: 'internal_error' });
    apiMock.onPut().reply(reply);
    await renderWithProviders(<EventListCard event={EVENT} />);
    await userEvent.press(screen.getByLabelText(SAVE_LABEL));
    expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();

    await act(async () => sendResponse());
    expect(await screen.findByLabelText(SAVE_LABEL)).toBeOnTheScreen();
  });

  it('does not re-render another row', async () => {
    signInTestMember();
    const states = mockStates([{ eventId: 'event-2', hasPriceAlert: true }]);
    apiMock.onPut().reply(204);
    const recordRender = jest.fn();
    await renderWithProviders(
      <>
        <EventListCard event={EVENT} />
        <Profiler id="other" onRender={recordRender}>
          <EventListCard event={createEventCard({ id: 'event-2', title: 'Son Perde' })} />
        </Profiler>
      </>,
    );
    await screen.findByLabelText('Remove from favourites: Son Perde');
    recordRender.mockClear();
    states.push({ eventId: EVENT.id, hasPriceAlert: true });
    await userEvent.press(screen.getByLabelText(SAVE_LABEL));
    await waitFor(() => expect(apiMock.history.get).toHaveLength(2));

    expect(await screen.findByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
    expect(recordRender).not.toHaveBeenCalled();
  });

  it('asks a visitor to sign in and sends nothing', async () => {
    await renderWithProviders(<EventListCard event={EVENT} />);
    await userEvent.press(screen.getByLabelText(SAVE_LABEL));
    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
    expect(apiMock.history).toHaveLength(0);
  });
});

it('lists past favourites under their own heading and marks cancelled ones', async () => {
  signInTestMember();
  mockStates();
  const items = [
    createEventDetail({ status: 'cancelled' }),
    createEventDetail({ id: 'event-2', title: 'Son Perde', status: 'past' }),
  ];
  apiMock.onGet(/\/favourites\?/).reply(200, { items, nextCursor: null });
  await renderWithProviders(<FavouriteList />);
  await screen.findByText('Son Perde');

  const texts = screen.getAllByText(/^(Upcoming|Gece Vapuru|Cancelled|Past|Son Perde)$/);
  expect(texts.map((text) => text.children[0])).toEqual([
    'Upcoming',
    'Gece Vapuru',
    'Cancelled',
    'Past',
    'Son Perde',
  ]);
});

it('shows the price alert as off until the account setting is turned on too', async () => {
  const member = signInTestMember({ notifyPriceAlerts: false });
  mockStates([{ eventId: EVENT.id, hasPriceAlert: true }]);
  apiMock.onPatch(/\/me/).reply(200, { ...member, notifyPriceAlerts: true });
  apiMock.onPut(/\/price-alert/).reply(204);
  await renderWithProviders(<PriceAlertSwitch event={EVENT} />);
  expect(screen.getByText('Price alerts are off in Settings')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('switch', { checked: false }));
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});
