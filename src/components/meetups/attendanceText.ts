import type { TFunction } from 'i18next';
import type { EventCard } from '../../api/generated';

type Attendance = Pick<EventCard, 'attendeeCount' | 'capacity'>;

export function countFreeSeats({ attendeeCount, capacity }: Attendance): number {
  return (capacity ?? 0) - attendeeCount;
}

export function formatAttendance({ attendeeCount, capacity }: Attendance, t: TFunction): string {
  return t('meetups.attendance.going', { ratio: `${attendeeCount} / ${capacity}` });
}

export function formatFreeSeats(attendance: Attendance, t: TFunction): string {
  const count = countFreeSeats(attendance);
  return count > 0 ? t('meetups.attendance.placesLeft', { count }) : t('meetups.attendance.noPlacesLeft');
}
