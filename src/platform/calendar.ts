/** What changes when an event moves. */
export interface CalendarSchedule {
  startsAt: Date;
  endsAt: Date;
  location: string;
}

export interface NewCalendarEntry extends CalendarSchedule {
  title: string;
  notes: string;
  url: string;
}

export interface StoredCalendarEntry extends Omit<CalendarSchedule, 'endsAt'> {
  notes: string;
  updateSchedule(schedule: CalendarSchedule): Promise<void>;
}

export interface DeviceCalendar {
  /** Shows the system's dialog if the user has not answered it yet. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** The entries in the range, from every calendar that can be written. */
  listEntries(from: Date, to: Date): Promise<StoredCalendarEntry[]>;
  /** Resolves to false if the phone has no calendar that can be written. */
  createEntry(entry: NewCalendarEntry): Promise<boolean>;
}
