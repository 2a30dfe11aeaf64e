import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { expoCalendar } from './expoCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const SCHEDULE = {
  startsAt: new Date('2027-01-15T18:00:00Z'),
  endsAt: new Date('2027-01-15T20:00:00Z'),
  location: 'Zorlu PSM, Koru Sokağı 2',
};
const ENTRY = {
  ...SCHEDULE,
  title: 'Gece Vapuru',
  notes: 'http://localhost/e/1',
  url: 'http://localhost/e/1',
};

function createCalendar(values: object = {}) {
  return { allowsModifications: true, createEvent: jest.fn(), listEvents: async () => [], ...values };
}

/** Rejects any entity type but `event`, as iOS does without the reminders permission. */
function installCalendars(calendars: object[], defaultCalendar?: object) {
  jest.mocked(Calendar.getCalendars).mockImplementation(async (entityType) => {
    if (entityType !== Calendar.EntityTypes.EVENT) throw new Error('REMINDERS permission is required');
    return calendars as Calendar.ExpoCalendar[];
  });
  jest.mocked(Calendar.getDefaultCalendarSync).mockImplementation(() => {
    if (Platform.OS === 'android' || !defaultCalendar) throw new Error('getDefaultCalendar is not available');
    return defaultCalendar as Calendar.ExpoCalendar;
  });
}

it.each([true, false])('reports full access as granted: %s', async (granted) => {
  jest
    .mocked(Calendar.requestCalendarPermissions)
    .mockResolvedValue({ granted } as Calendar.PermissionResponse);
  expect(await expoCalendar.requestPermission()).toBe(granted);
  expect(Calendar.requestCalendarPermissions).toHaveBeenLastCalledWith(false);
});

it('writes to the default calendar on iOS and to the primary visible one on Android', async () => {
  const [defaultCalendar, primaryCalendar] = [createCalendar(), createCalendar({ isPrimary: true })];
  installCalendars(
    [createCalendar({ isPrimary: true, isVisible: false }), defaultCalendar, primaryCalendar],
    defaultCalendar,
  );

  expect(await expoCalendar.createEntry(ENTRY)).toBe(true);
  expect((Platform.OS === 'ios' ? defaultCalendar : primaryCalendar).createEvent).toHaveBeenCalledWith({
    title: ENTRY.title,
    location: ENTRY.location,
    notes: ENTRY.notes,
    url: ENTRY.url,
    startDate: ENTRY.startsAt,
    endDate: ENTRY.endsAt,
    timeZone: 'Europe/Istanbul',
  });
});

it('reports a phone whose calendars are all read-only', async () => {
  installCalendars([createCalendar({ allowsModifications: false })]);
  expect(await expoCalendar.createEntry(ENTRY)).toBe(false);
});

it('lists entries that lack notes and updates their schedule', async () => {
  const event = { startDate: '2027-01-14T18:00:00.000Z', location: null, notes: null, update: jest.fn() };
  installCalendars([createCalendar(), createCalendar({ listEvents: async () => [event] })]);
  const [entry] = await expoCalendar.listEntries(SCHEDULE.startsAt, SCHEDULE.endsAt);
  await entry?.updateSchedule(SCHEDULE);

  expect(entry).toMatchObject({ startsAt: new Date(event.startDate), notes: '', location: '' });
  expect(event.update).toHaveBeenCalledWith({
    startDate: SCHEDULE.startsAt,
    endDate: SCHEDULE.endsAt,
    location: SCHEDULE.location,
  });
});
