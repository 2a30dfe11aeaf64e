import { screen, userEvent } from '@testing-library/react-native';
import type { Offer } from '../../api/generated';
import { navigationRef } from '../../navigators/navigationRef';
import { createOffer } from '../../test/eventFactories';
import { renderWithProviders } from '../../test/renderWithProviders';
import { OfferTable } from './OfferTable';

const CHEAPEST = createOffer({ isCheapest: true });

function createBiletixOffer(values: Partial<Offer> = {}) {
  return createOffer({
    siteId: 'biletix',
    siteName: 'Biletix',
    url: 'https://www.biletix.com/etkinlik/A1/TURKIYE/tr',
    ...values,
  });
}

it('shows one badge and "Same price" on both rows of a tie', async () => {
  await renderWithProviders(<OfferTable offers={[CHEAPEST, createBiletixOffer()]} />);
  expect(screen.getAllByText('Cheapest')).toHaveLength(1);
  expect(screen.getAllByText('On sale · Same price')).toHaveLength(2);
});

it('announces the price range, difference and fee of a row', async () => {
  await renderWithProviders(
    <OfferTable
      offers={[
        CHEAPEST,
        createBiletixOffer({ priceMinKurus: 45_050, priceMaxKurus: 150_000, feeStatus: 'included' }),
      ]}
    />,
  );
  expect(
    screen.getByRole('link', { name: 'Biletix, ₺450.50–1,500, On sale · ₺50.50 more, Fee included' }),
  ).toBeOnTheScreen();
});

it('shows the age of an offer that missed the daily refresh', async () => {
  await renderWithProviders(
    <OfferTable offers={[CHEAPEST, createBiletixOffer({ fetchedAt: '2020-03-04T03:10:00Z' })]} />,
  );
  expect(screen.getByText('Updated 4 Mar, 06:10')).toBeOnTheScreen();
});

it.each<[Offer[], RegExp]>([
  [[CHEAPEST], /one site only/],
  [[createOffer({ availability: 'sold_out' })], /Sold out everywhere/],
  [[createOffer({ priceMinKurus: null })], /couldn’t get a current price/],
  [[createOffer({ availability: 'unknown', saleNotice: 'not_yet_on_sale' })], /Sales haven’t opened/],
  [[createOffer({ availability: 'unknown', saleNotice: 'postponed' })], /is postponed/],
  [[], /No site lists this event/],
])('explains a table with nothing to compare (%#)', async (offers, expectedNotice) => {
  await renderWithProviders(<OfferTable offers={offers} />);
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

it('opens the site of a row with one press', async () => {
  const offer = createBiletixOffer();
  await renderWithProviders(<OfferTable offers={[CHEAPEST, offer]} />);
  await userEvent.press(screen.getByRole('link', { name: /^Biletix/ }));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TicketBrowser',
    params: { url: offer.url },
  });
});

it('lists the tiers in a sheet', async () => {
  await renderWithProviders(
    <OfferTable
      offers={[{ ...CHEAPEST, tiers: [{ name: 'Balkon', priceKurus: 40_000, isSoldOut: false }] }]}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Ticket types' }));
  expect(await screen.findByText('Balkon')).toBeOnTheScreen();
});
