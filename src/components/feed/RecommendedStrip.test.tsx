import { screen } from '@testing-library/react-native';
import { usePreferencesStore } from '../../store/preferences';
import { apiMock } from '../../test/apiMock';
import { createEventCard } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RecommendedStrip } from './RecommendedStrip';

const RESPONSE = { items: [{ ...createEventCard(), score: 2.5, reason: 'interest' }] };

it("shows a visitor's recommendations with their reason under a city filter", async () => {
  usePreferencesStore.setState({ interests: ['concert', 'walk'], homeCity: 'Ankara' });
  apiMock.onGet(/\/recommendations\?interest=concert&interest=walk&homeCity=Ankara$/).reply(200, RESPONSE);
  await renderWithProviders(<RecommendedStrip filters={{ city: 'Bursa' }} />);
  expect(await screen.findByText('Your interest: Concert')).toBeOnTheScreen();
});

it('is hidden under any other filter', async () => {
  apiMock.onGet(/\/recommendations/).reply(200, RESPONSE);
  await renderWithProviders(<RecommendedStrip filters={{ priceMaxKurus: 0 }} />);
  expect(screen.queryByText('Recommended')).toBeNull();
});
