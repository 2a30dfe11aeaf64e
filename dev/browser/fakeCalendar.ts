import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceCalendar, NewCalendarEntry } from '../../src/platform/calendar';

const ENTRIES_KEY = 'dev.calendar.entries';
/** Store `denied` under this key to refuse the permission. */
const PERMISSION_KEY = 'dev.calendar.permission';

type JsonEntry = Record<keyof NewCalendarEntry, string>;

async function readEntries(): Promise<JsonEntry[]> {
  return JSON.parse((await AsyncStorage.getItem(ENTRIES_KEY)) ?? '[]') as JsonEntry[];
}

function writeEntries(entries: object[]): Promise<void> {
  return AsyncStorage.setItem(ENTRIES_KEY, JSON.stringify(entries));
}

export const fakeCalendar: DeviceCalendar = {
  requestPermission: async () => (await AsyncStorage.getItem(PERMISSION_KEY)) !== 'denied',
  // Acts as if the user had allowed access there.
  openSettings: () => AsyncStorage.removeItem(PERMISSION_KEY),

  async listEntries(from, to) {
    const entries = await readEntries();
    return entries
      .filter(({ startsAt, endsAt }) => new Date(startsAt) <= to && new Date(endsAt) >= from)
      .map((entry) => ({
        ...entry,
        startsAt: new Date(entry.startsAt),
        updateSchedule: (schedule) =>
          writeEntries(entries.map((other) => (other === entry ? { ...entry, ...schedule } : other))),
      }));
  },

  async createEntry(entry) {
    await writeEntries([...(await readEntries()), entry]);
    return true;
  },
};
