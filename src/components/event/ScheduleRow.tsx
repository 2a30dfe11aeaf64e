import type { TFunction } from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { MINUTE_MS } from '../../constants/durations';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { isMultiDayEvent } from '../../utils/eventSchedule';
import { countDaysFromToday, isPhoneOnIstanbulTime } from '../../utils/istanbulTime';
import { FactRow } from './FactRow';

function describeCountdown(startsAt: string, t: TFunction): string {
  if (Date.parse(startsAt) <= Date.now()) return t('event.started');
  const dayCount = countDaysFromToday(startsAt);
  if (dayCount > 1) return t('event.inDays', { count: dayCount });
  return t(dayCount === 0 ? 'common.today' : 'common.tomorrow');
}

function describeDuration(startsAt: string, endsAt: string, t: TFunction): string {
  const minuteCount = Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return [hours > 0 && t('event.hoursShort', { hours }), minutes > 0 && t('common.minutesShort', { minutes })]
    .filter(Boolean)
    .join(' ')
    .replace(/ /g, '\u00A0');
}

export function ScheduleRow({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const addToCalendar = useAddToCalendar(event);
  const { startsAt, endsAt } = event;
  const length = isMultiDayEvent(event)
    ? t('event.until', { date: formatDate(event.endsAt, 'dayMonth') })
    : endsAt && describeDuration(startsAt, endsAt, t);

  return (
    <FactRow
      icon={Calendar}
      title={formatDate(startsAt, 'longDateTime')}
      details={[
        event.source === 'listed' && t(`common.categories.${event.category}`),
        event.status === 'scheduled' && describeCountdown(startsAt, t),
        length,
        !isPhoneOnIstanbulTime() && t('common.istanbulTime'),
      ]}
      action={
        event.status === 'scheduled'
          ? { label: t('discovery.calendar.add'), icon: CalendarPlus, onPress: addToCalendar }
          : undefined
      }
    />
  );
}
