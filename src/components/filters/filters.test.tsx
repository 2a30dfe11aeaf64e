import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { MEETUP_CATEGORIES } from '../../constants/categories';
import type { DatePickerProps } from '../../platform/datePicker';
import { FeedScreen } from '../../screens/feed/FeedScreen';
import { DEFAULT_FILTERS, updateFilters, useFiltersStore } from '../../store/filters';
import { usePreferencesStore } from '../../store/preferences';
import { apiMock, FEED_URL, listRequestQueries } from '../../test/apiMock';
import { mockCities } from '../../test/mapScreenSupport';
import { renderWithProviders } from '../../test/renderWithProviders';

function TestDatePicker(props: DatePickerProps) {
  return props.isOpen ? <View testID="date-picker" {...props} /> : null;
}

async function renderFeed() {
  await renderWithProviders(<FeedScreen />, { DatePicker: TestDatePicker });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function openSheet() {
  await renderFeed();
  await pressButton('Filters');
  await screen.findByLabelText('Lowest price');
}

async function expectFeedQuery(query: Record<string, string>) {
  await waitFor(() => expect(listRequestQueries(FEED_URL).at(-1)).toEqual(query));
}

beforeEach(() => {
  mockCities();
  apiMock.onGet(FEED_URL).reply(200, { items: [], nextCursor: null });
  apiMock.onGet(/count.*theatre/).reply(200, { count: 24 });
  apiMock.onGet(/count/).reply(200, { count: 1250 });
});

it('starts on the home city, and offers all of Türkiye when it has no events', async () => {
  usePreferencesStore.setState({ homeCity: 'Ankara' });
  await renderFeed();
  await expectFeedQuery({ city: 'Ankara' });
  await pressButton('Show all of Türkiye');
  await expectFeedQuery({});
});

it('counts the draft, and applies it only on the main button', async () => {
  await openSheet();
  await screen.findByText('Show 1,250 events');
  await pressButton('Theatre');
  await fireEvent.changeText(screen.getByLabelText('Highest price'), '1.250');
  await screen.findByText('Show 24 events');
  expect(useFiltersStore.getState()).toEqual(DEFAULT_FILTERS);
  await pressButton('Show 24 events');
  await expectFeedQuery({ category: 'theatre', priceMaxKurus: '125000' });
});

it('explains a minimum above the maximum and does not apply it', async () => {
  await openSheet();
  await fireEvent.changeText(screen.getByLabelText('Lowest price'), '500');
  await fireEvent.changeText(screen.getByLabelText('Highest price'), '300');
  expect(screen.getByText('The lowest price can’t be above the highest.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show events' })).toBeDisabled();
});

it('uses the Istanbul date of a picked day, and moves the last day along with a later first day', async () => {
  await openSheet();
  await pressButton('Choose dates');
  await pressButton(/^First day/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2099-01-14T22:00:00Z'));
  await pressButton(/^Show .*events$/);
  await expectFeedQuery({ dateFrom: '2099-01-15', dateTo: '2099-01-15' });
});

it('clears every field of the draft with the sheet’s Reset', async () => {
  updateFilters({ categories: ['theatre'], city: 'Ankara', date: 'week', priceMaxKurus: 30_000 });
  await renderFeed();
  await pressButton('Filters, 4 active');
  await screen.findByRole('button', { name: 'City, Ankara' });
  await pressButton('Reset');
  expect(screen.getByRole('button', { name: 'City, All of Türkiye' })).toBeOnTheScreen();
  await pressButton(/^Show .*events$/);
  await expectFeedQuery({});
});

it('removes only the filter whose chip is pressed', async () => {
  updateFilters({ categories: ['theatre', ...MEETUP_CATEGORIES], priceMaxKurus: 0 });
  await renderFeed();
  await pressButton('Remove filter: Meetups');
  await expectFeedQuery({ category: 'theatre', priceMaxKurus: '0' });
});

it('resets from the empty state to the home city', async () => {
  usePreferencesStore.setState({ homeCity: 'İstanbul' });
  updateFilters({ categories: ['theatre'], city: 'Ankara', date: 'weekend' });
  await renderFeed();
  await screen.findByText('No events match these filters');
  await pressButton('Reset');
  await expectFeedQuery({ city: 'İstanbul' });
});

it('finds a city typed without its Turkish letters', async () => {
  await renderFeed();
  await pressButton('Change city, Türkiye');
  await fireEvent.changeText(await screen.findByLabelText('Search cities'), ' ISTAN');
  await userEvent.press(await screen.findByRole('radio'));
  await expectFeedQuery({ city: 'İstanbul' });
});
