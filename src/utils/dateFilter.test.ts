import { resolveDateFilter } from './dateFilter';

it.each([
  ['tonight', 'Wednesday', '2027-01-13T12:00:00Z', '2027-01-13', '2027-01-13'],
  [
    'tonight',
    '00:30 in Istanbul, still the day before in UTC',
    '2027-01-13T21:30:00Z',
    '2027-01-14',
    '2027-01-14',
  ],
  ['weekend', 'Wednesday', '2027-01-13T12:00:00Z', '2027-01-16', '2027-01-17'],
  ['weekend', 'Saturday', '2027-01-16T12:00:00Z', '2027-01-16', '2027-01-17'],
  ['weekend', 'Sunday', '2027-01-17T12:00:00Z', '2027-01-17', '2027-01-17'],
  ['week', 'Monday in Istanbul, still Sunday in UTC', '2027-01-10T22:00:00Z', '2027-01-11', '2027-01-17'],
  ['week', 'the last days of a year', '2026-12-30T12:00:00Z', '2026-12-30', '2027-01-03'],
] as const)('resolves %s on %s', (preset, _description, now, dateFrom, dateTo) => {
  expect(resolveDateFilter(preset, now)).toEqual({ dateFrom, dateTo });
});
