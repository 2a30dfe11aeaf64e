import {
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import { ISTANBUL_TIME_ZONE } from '../../utils/istanbulTime';
import type { DeviceCalendar } from '../calendar';

/** Without an entity type, iOS also demands the reminders permission. `isVisible` exists only on Android. */
async function listWritableCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications && calendar.isVisible !== false);
}

/** Android has no default calendar, only a primary one per account. */
async function findDefaultCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await listWritableCalendars();
  if (Platform.OS === 'ios' && calendars.length > 0) return getDefaultCalendarSync();
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

export const expoCalendar: DeviceCalendar = {
  // Full access, because write-only access cannot find an entry that was already added.
  requestPermission: async () => (await requestCalendarPermissions(false)).granted,
  openSettings: () => Linking.openSettings(),

  async listEntries(from, to) {
    const calendars = await listWritableCalendars();
    const eventLists = await Promise.all(calendars.map((calendar) => calendar.listEvents(from, to)));
    return eventLists.flat().map((event) => ({
      startsAt: new Date(event.startDate),
      location: event.location ?? '',
      notes: event.notes ?? '',
      updateSchedule: ({ startsAt, endsAt, location }) =>
        event.update({ startDate: startsAt, endDate: endsAt, location }),
    }));
  },

  async createEntry({ startsAt, endsAt, ...texts }) {
    const calendar = await findDefaultCalendar();
    await calendar?.createEvent({
      ...texts,
      startDate: startsAt,
      endDate: endsAt,
      timeZone: ISTANBUL_TIME_ZONE,
    });
    return calendar !== undefined;
  },
};
