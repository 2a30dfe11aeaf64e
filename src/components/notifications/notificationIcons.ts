import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { NotificationItem, NotificationType } from '../../api/generated';
import type { Tone } from '../../constants/tones';

type NotificationKind = NotificationType | NonNullable<NotificationItem['change']>;

export const NOTIFICATION_ICONS: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  message: { icon: MessageCircle, tone: 'meetup' },
  join: { icon: UserPlus, tone: 'meetup' },
  artist_event: { icon: Music, tone: 'accent' },
  price_alert: { icon: TrendingDown, tone: 'accent' },
  event_changed: { icon: CalendarClock, tone: 'warning' },
  time: { icon: Clock, tone: 'warning' },
  place: { icon: MapPin, tone: 'warning' },
  time_and_place: { icon: CalendarClock, tone: 'warning' },
  meeting_point: { icon: MapPinCheck, tone: 'accent' },
  removed: { icon: UserMinus, tone: 'danger' },
  cancelled: { icon: CalendarX, tone: 'danger' },
  unavailable: { icon: CalendarX, tone: 'danger' },
};
