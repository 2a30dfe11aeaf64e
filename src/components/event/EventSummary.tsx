import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api/generated';
import { CATEGORY_ICONS } from '../../constants/categories';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Tag } from '../ui/Tag';
import { ScheduleRow } from './ScheduleRow';
import { VenueRow } from './VenueRow';

const LONG_TITLE_LENGTH = 44;

const STATUS_BANNERS = {
  cancelled: { icon: CalendarX, tone: 'danger' },
  past: { icon: Hourglass, tone: 'neutral' },
  hidden: { icon: EyeOff, tone: 'warning' },
  removed: { icon: EyeOff, tone: 'danger' },
} as const;

/** The top of Event detail: category, title, status, date and venue. */
export function EventSummary({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { status, category } = event;
  const statusKey = event.hiddenBy === 'moderator' ? 'removed' : status;
  const costNote = t(event.listedEventId ? 'event.ticketNotIncluded' : 'common.free');

  return (
    <>
      {event.source === 'user' && (
        <Tag
          icon={CATEGORY_ICONS[category]}
          tone="meetup"
          label={`${t(`common.categories.${category}`)} · ${costNote}`}
          style={tw`mb-2`}
        />
      )}
      <AppText
        role="heading"
        variant={event.title.length > LONG_TITLE_LENGTH ? 'heading' : 'screenTitle'}
        style={tw`pb-2`}
      >
        {event.title}
      </AppText>
      {statusKey !== 'scheduled' && (
        <Banner
          {...STATUS_BANNERS[statusKey]}
          title={t(`event.status.${statusKey}`)}
          message={t(`event.statusMessages.${event.source}.${statusKey}`)}
          style={tw`mb-2`}
        />
      )}
      <ScheduleRow event={event} />
      <VenueRow event={event} />
    </>
  );
}
