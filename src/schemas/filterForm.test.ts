import { DEFAULT_FILTERS } from '../store/filters';
import { createFilterForm, parseFilterForm, parsePrice } from './filterForm';

function parseRange(priceMin: string, priceMax: string) {
  return parseFilterForm({ ...createFilterForm(DEFAULT_FILTERS), priceMin, priceMax });
}

it.each(['1250', '1.250', '1 250', '1,250', '1\u202F250', ' ₺1.250 ', '1250 TL', '1250,00', '1250,'])(
  'reads %j as 1250 lira',
  (text) => expect(parsePrice(text)).toBe(125_000),
);

it.each(['1.250,50', '1,250.50', '1250,5', '1250.5'])('reads the kuruş of %j', (text) =>
  expect(parsePrice(text)).toBe(125_050),
);

it.each(['abc', '-5', '1.25.0', '0.500', '1e3', '12 50'])('refuses %j', (text) =>
  expect(parsePrice(text)).toBe('invalidPrice'),
);

it('refuses an amount that the server would refuse', () => {
  expect(parsePrice('10.000.001')).toBe('priceTooHigh');
});

it('reports a minimum above the maximum', () => {
  expect(parseRange('1.250', '300')).toEqual({ filters: null, errors: { priceMin: 'minAboveMax' } });
});

it('treats a lone minimum of 0 as no price filter', () => {
  expect(parseRange('0', '').filters).toEqual(DEFAULT_FILTERS);
});

it('reads back the prices of a form that it created', () => {
  const filters = { ...DEFAULT_FILTERS, priceMinKurus: 5, priceMaxKurus: 125_050 };
  expect(parseFilterForm(createFilterForm(filters)).filters).toEqual(filters);
});
