import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import type { EventCard } from '../../api/generated';
import type { Tone } from '../../constants/tones';
import type { Formatters } from '../../i18n/formatters';

export interface StripContent {
  tone: Tone;
  icon: LucideIcon;
  label: string;
  value?: string;
  /** The lowest price, which the strip shows after "from". */
  isLowestPrice?: boolean;
  previousPrice?: string;
}

/** What the tinted strip at the bottom of an event's card says. */
export function getStripContent(event: EventCard, t: TFunction, { formatPrice }: Formatters): StripContent {
  if (event.status === 'cancelled')
    return { tone: 'danger', icon: CalendarX, label: t('event.status.cancelled') };
  if (event.status === 'past') return { tone: 'neutral', icon: Hourglass, label: t('event.status.past') };
  if (event.status === 'hidden') return { tone: 'warning', icon: EyeOff, label: t('event.hiddenFromOthers') };

  if (event.source === 'user') {
    const isFull = event.attendeeCount >= (event.capacity ?? 0);
    const note = t(event.listedEventId ? 'event.ticketNotIncluded' : 'event.freeMeetup');
    return {
      tone: 'meetup',
      icon: Users,
      label: isFull ? t('event.fullMeetup') : note,
      value: `${event.attendeeCount} / ${event.capacity}`,
    };
  }

  if (event.offerCount === 0) return { tone: 'neutral', icon: Ticket, label: t('prices.noOffers') };
  const label =
    event.offerCount > 1 ? t('prices.compareSites', { count: event.offerCount }) : t('prices.oneSite');
  if (event.minPriceKurus === null)
    return {
      tone: 'neutral',
      icon: Ticket,
      label,
      value: t(event.isSoldOut ? 'prices.soldOut' : 'prices.noPriceYet'),
    };
  if (event.minPriceKurus === 0) return { tone: 'accent', icon: Ticket, label, value: t('common.free') };

  const previousPrice =
    event.previousMinPriceKurus === null ? undefined : formatPrice(event.previousMinPriceKurus);
  return {
    tone: 'accent',
    icon: previousPrice ? TrendingDown : Ticket,
    label,
    value: formatPrice(event.minPriceKurus),
    isLowestPrice: true,
    previousPrice,
  };
}
