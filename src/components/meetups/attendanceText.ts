import type { TFunction } from 'i18next';
import type { EventCard } from '../../api/generated';

type Attendance = Pick<EventCard, 'attendeeCount' | 'capacity'>;

export function countFreeSeats({ attendeeCount, capacity }: Attendance): number {
  return (capacity ?? 0) - attendeeCount;
}

export function formatAttendance(
  { attendeeCount, capacity, status }: Attendance & Pick<EventCard, 'status'>,
  t: TFunction,
): string {
  const isOver = status === 'past' || status === 'cancelled';
  return t(isOver ? 'meetups.attendance.joined' : 'meetups.attendance.going', {
    ratio: `${attendeeCount} / ${capacity}`,
  });
}

export function formatFreeSeats(attendance: Attendance, t: TFunction): string {
  const count = countFreeSeats(attendance);
  return count > 0 ? t('meetups.attendance.placesLeft', { count }) : t('meetups.attendance.noPlacesLeft');
}
