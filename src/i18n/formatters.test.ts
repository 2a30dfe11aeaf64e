import { getFormatters } from './formatters';

const CONCERT_START = '2027-01-15T18:00:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T21:30:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['tr', '15 Ocak Cum, 21:00'],
  ['en', 'Fri 15 January, 21:00'],
  ['de', 'Fr., 15. Januar, 21:00'],
  ['fr', 'Ven. 15 janvier, 21:00'],
  ['es', 'Vie. 15 de enero, 21:00'],
  ['ru', 'Пт, 15 января, 21:00'],
] as const)('formats Istanbul time in %s', (language, expectedText) => {
  expect(getFormatters(language).formatDate(CONCERT_START, 'longDateTime')).toBe(expectedText);
});

it('counts days from midnight in Istanbul', () => {
  expect(getFormatters('en').formatDay('2027-01-11T18:00:00Z', 'longDay')).toBe('Today');
});

it.each([
  ['tr', 125_050, '₺1.250,50'],
  ['en', 145_000, '₺1,450'],
  ['de', 145_000, '1.450\u00A0₺'],
] as const)('formats a price in %s', (language, kurus, expectedText) => {
  expect(getFormatters(language).formatPrice(kurus)).toBe(expectedText);
});
