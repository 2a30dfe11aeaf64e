import { createPriceChartGeometry } from './priceChartGeometry';

function createPoints(prices: (number | null)[]) {
  return prices.map((minPriceKurus, index) => ({
    recordedAt: new Date(index * 1000).toISOString(),
    minPriceKurus,
  }));
}

it('draws a step down for a price drop', () => {
  expect(createPriceChartGeometry(createPoints([50_000, 40_000]), 2000, 200, 132).linePath).toBe(
    'M0 10H100L100 110H200',
  );
});

it('leaves a gap while nothing is on sale', () => {
  expect(createPriceChartGeometry(createPoints([40_000, null, 40_000]), 3000, 300, 132).linePath).toBe(
    'M0 60H100M200 60H300',
  );
});
