import { createOffer } from '../test/eventFactories';
import { compareOffers } from './offerComparison';

it('compares the cheapest offer with the runner-up, and the others with the cheapest', () => {
  const offers = [
    createOffer({ isCheapest: true }),
    createOffer({ priceMinKurus: 45_000 }),
    createOffer({ priceMinKurus: 52_000 }),
  ];
  expect(compareOffers(offers).map((row) => row.differenceKurus)).toEqual([-5000, 5000, 12_000]);
});

it('compares nothing with a sold-out offer', () => {
  const offers = [
    createOffer({ isCheapest: true }),
    createOffer({ priceMinKurus: 38_000, availability: 'sold_out' }),
  ];
  expect(compareOffers(offers).map((row) => row.differenceKurus)).toEqual([null, null]);
});

it('puts every price range on one scale', () => {
  const offers = [
    createOffer({ priceMinKurus: 100, priceMaxKurus: 300 }),
    createOffer({ priceMinKurus: 200, priceMaxKurus: 500 }),
    createOffer({ priceMinKurus: null }),
  ];
  expect(compareOffers(offers).map((row) => row.range)).toEqual([
    { start: 0, end: 0.5 },
    { start: 0.25, end: 1 },
    null,
  ]);
});
